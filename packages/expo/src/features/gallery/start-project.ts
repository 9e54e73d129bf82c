import { sourceOf } from '@sculpt/core/formats/project/bytes';
import { type Job, stage, wait } from '@sculpt/core/jobs/job';
import { createShape, type Shape } from '@sculpt/core/mesh/shapes';
import { meshObjects, unusedName } from '@sculpt/core/project/access';
import { createProject, withMesh } from '@sculpt/core/project/create';
import { evaluate } from '@sculpt/core/project/evaluate';
import type { Project } from '@sculpt/core/project/project';
import { prepareMesh } from '@sculpt/core/spatial/prepare';
import type { StoredProject } from '@sculpt/core/storage/library';

import { readBundled } from '../../lib/bundled-files';
import { newId } from '../../lib/ids';
import { goToTab } from '../../lib/navigation';
import { askToKeepStorage } from '../../lib/storage-claim';
import { runWithProgress } from '../../store/jobs';
import { setMode } from '../../store/workspace';
import { library, now, refreshListings } from '../saving/library';
import { beginSession, endSession, useSaving } from '../saving/session';
import type { Example } from './examples';
import { SHAPE_NAMES } from './shape-names';

/** Does in slices what the Editor's first frame would otherwise do all at once. */
export function* prepareMeshes(project: Project): Job<void> {
  const meshes = meshObjects(project).filter(({ visible }) => visible);
  for (const [index, object] of meshes.entries()) {
    const at = (part: number): number => (index + part) / meshes.length;
    const { mesh } = yield* stage(at(0), at(0.5), evaluate(object));
    yield* stage(at(0.5), at(1), prepareMesh(mesh));
  }
}

function* readied(load: Job<StoredProject>): Job<StoredProject> {
  const stored = yield* stage(0, 0.6, load);
  yield* stage(0.6, 1, prepareMeshes(stored.file.project));
  return stored;
}

let isOpening = false;

/** Says whether it opened. Any failure has been shown. */
async function open(title: string, load: Job<StoredProject>): Promise<boolean> {
  // The second half of a double tap can arrive before the progress dialog does.
  if (isOpening) return false;
  isOpening = true;
  try {
    if (!(await endSession())) return false;
    askToKeepStorage();
    const stored = await runWithProgress(title, readied(load));
    if (stored) beginSession(stored);
    else void refreshListings();
    return stored !== undefined;
  } finally {
    isOpening = false;
  }
}

/** Stores a new project, with " copy" if its name is taken, and opens it in the Editor. */
export function addAndOpen(project: Project, thumbnail: Uint8Array | null = null): Promise<boolean> {
  return open('Saving the project', library.add(project, thumbnail));
}

export async function openStored(fileName: string): Promise<boolean> {
  if (useSaving.getState().session?.slot.fileName !== fileName)
    return open('Opening the project', library.open(fileName));
  goToTab('Editor');
  return true;
}

export function startShape(shape: Shape, stem = SHAPE_NAMES[shape]): Promise<boolean> {
  function* make(): Job<StoredProject> {
    const name = unusedName(yield* stage(0, 0, library.list()), stem);
    const project = createProject(newId(), name, now());
    return yield* library.add(withMesh(project, SHAPE_NAMES[shape], createShape(shape), newId));
  }
  return open('Making the project', make());
}

/** Opens a fresh copy, so that the example itself never changes. */
export async function startExample({ file, mode }: Example): Promise<boolean> {
  function* copy(): Job<StoredProject> {
    return yield* library.import(sourceOf(yield* wait(readBundled(file))));
  }
  const isOpen = await open('Opening the example', copy());
  if (isOpen) setMode(mode);
  return isOpen;
}
