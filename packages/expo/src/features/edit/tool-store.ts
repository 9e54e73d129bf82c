import { prepareTool } from '@sculpt/core/editing/mesh-tools';
import { ToolSession } from '@sculpt/core/editing/tool-session';
import { Refusal } from '@sculpt/core/errors/refusal';
import { JobCancelled, runJob } from '@sculpt/core/jobs/run-job';
import type { ToolSettings } from '@sculpt/core/modeling/tools/plan';
import { type ToolId, TOOLS } from '@sculpt/core/modeling/tools/tools';
import { create } from 'zustand';

import { showFailure } from '../../store/dialogs';
import { jobClock } from '../../store/jobs';
import { getEditor, useOpenProject } from '../../store/open-project';
import { getSubject, selections, setKind, showHint } from './edit-store';

interface ToolState {
  id: ToolId | null;
  /** Null while the tool is still looking at the selection. */
  session: ToolSession | null;
  settings: ToolSettings;
  /** Null unless the work takes long enough to show. */
  progress: number | null;
  /** Why the last settings were refused. */
  obstacle: string | null;
}

const IDLE: ToolState = {
  id: null,
  session: null,
  settings: { amount: 0, count: 1 },
  progress: null,
  obstacle: null,
};

export const useTool = create<ToolState>(() => IDLE);

let preparing = new AbortController();
/** Settles once the latest settings are shown, refused or overtaken. */
let showing: Promise<void> = Promise.resolve();

export async function startTool(id: ToolId): Promise<void> {
  const editor = getEditor();
  editor.settle();
  const subject = getSubject();
  if (!subject) return;
  preparing.abort();
  const { signal } = (preparing = new AbortController());
  const { project } = editor;
  const onProgress = (progress: number): void => {
    if (!signal.aborted) useTool.setState({ id, progress });
  };
  try {
    const job = prepareTool(project, subject.objectId, id, subject.selection);
    const tool = await runJob(job, { clock: jobClock, signal, onProgress });
    if (signal.aborted) return;
    if (editor.project !== project) return cancelTool();
    // New loops enclose no faces, so they could not stay selected as faces.
    if (id === 'loopCut' && subject.selection.kind === 'face') setKind('edge');
    const session = new ToolSession(tool, { editor, selections, clock: jobClock, onProgress });
    useTool.setState({ ...IDLE, id, session });
    adjustTool(tool.defaults);
  } catch (error) {
    if (error instanceof JobCancelled) return;
    cancelTool();
    if (error instanceof Refusal && error.message === TOOLS[id].hint) showHint(error.message);
    else showFailure(error);
  }
}

/** While a slider is still moving, a `sketch` is enough. */
export function adjustTool(change: Partial<ToolSettings>, how: 'show' | 'sketch' = 'show'): void {
  const { session, settings: before } = useTool.getState();
  if (!session?.isOpen) return cancelTool();
  const settings = session.tool.clamp({ ...before, ...change });
  const update = (state: Partial<ToolState>): void => {
    if (useTool.getState().session === session) useTool.setState(state);
  };
  update({ settings, obstacle: null });
  showing = session[how](settings).then(
    (isShown) => (isShown ? update({ progress: null }) : undefined),
    (error: unknown) => {
      if (error instanceof Refusal)
        return update({ progress: null, obstacle: `${error.message} ${error.detail ?? ''}` });
      cancelTool();
      showFailure(error);
    },
  );
}

export async function applyTool(): Promise<void> {
  const { session } = useTool.getState();
  for (let awaited; awaited !== showing;) await (awaited = showing);
  const now = useTool.getState();
  if (!session || now.session !== session || now.obstacle) return;
  session.commit();
  cancelTool();
}

export function cancelTool(): void {
  const { session } = useTool.getState();
  preparing.abort();
  useTool.setState(IDLE);
  session?.cancel();
}

// An undo or another edit has ended the preview.
useOpenProject.subscribe(() => {
  if (useTool.getState().session?.isOpen === false) cancelTool();
});
