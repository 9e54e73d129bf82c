import { MODEL_FORMATS, type ModelFormat } from '@sculpt/core/formats/export/model-formats';
import type { ExportSource } from '@sculpt/core/formats/export/scene';
import { leakingObjects, writeStl } from '@sculpt/core/formats/stl/write-stl';

import { textureSize } from '../../lib/texture-size';
import { confirm } from '../../store/dialogs';
import { readImage } from '../../store/image-pixels';
import { runWithProgress } from '../../store/jobs';
import { getEditor, getProject } from '../../store/open-project';
import { useWorkspace } from '../../store/workspace';
import { shareFile } from '../saving/share-file';
import { imagePixels } from '../viewport/capture';

type FormatName = keyof typeof MODEL_FORMATS;

/** The open project at the playhead, with any edit in progress finished. */
export function currentSource(): ExportSource {
  getEditor().settle();
  return {
    project: getProject(),
    frame: useWorkspace.getState().frame,
    readImage,
    decodeImage: (image) => imagePixels(image, textureSize(image)),
  };
}

export function exportModel(
  name: FormatName,
  write: ModelFormat['write'] = MODEL_FORMATS[name].write,
): Promise<boolean> {
  const source = currentSource();
  return shareFile({
    ...MODEL_FORMATS[name],
    name: source.project.name,
    title: `Exporting ${name}`,
    write: (output) => write(source, (bytes) => output.write(bytes)),
  });
}

/** Asks first about a model that would not print. */
export async function exportStl(longestSide: number): Promise<boolean> {
  const leaking = await runWithProgress('Checking the model', leakingObjects(currentSource()));
  if (!leaking || (leaking.length > 0 && !(await acceptsLeaks(leaking)))) return false;
  return exportModel('STL', (source, sink) => writeStl(source, sink, longestSide));
}

function acceptsLeaks([first, ...others]: readonly string[]): Promise<boolean> {
  const subject = others.length === 0 ? `“${first}” has` : `“${first}” and ${others.length} more have`;
  return confirm({
    title: "This model isn't watertight.",
    message: `${subject} holes, or faces that don't meet cleanly. A slicer may need to repair it before printing.`,
    action: 'Export anyway',
  });
}
