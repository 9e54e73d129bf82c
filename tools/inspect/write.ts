import { MODEL_FORMATS, type ModelFormat } from '@sculpt/core/formats/export/model-formats';
import type { OpenedFile } from '@sculpt/core/formats/open-file';
import { joinBytes } from '@sculpt/core/formats/project/bytes';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { runJob } from '@sculpt/core/jobs/run-job';
import type { ImageAsset, ImagePixels } from '@sculpt/core/project/material';
import type { Project } from '@sculpt/core/project/project';
import { decode as decodeJpeg } from 'jpeg-js';
import { writeFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

type Encoder = (opened: OpenedFile) => Uint8Array | Promise<Uint8Array>;

const decoded = new WeakMap<Uint8Array, ImagePixels>();

/** pngjs refuses the padding that some GLB files leave after an image's last chunk. */
function decodePng(file: Buffer): PNG {
  return PNG.sync.read(file.subarray(0, file.lastIndexOf('IEND') + 8));
}

function readImage({ mimeType, bytes }: ImageAsset): ImagePixels {
  let pixels = decoded.get(bytes);
  if (!pixels) {
    const { width, height, data } =
      mimeType === 'image/png' ? decodePng(Buffer.from(bytes)) : decodeJpeg(bytes);
    decoded.set(bytes, (pixels = { width, height, rgba: data }));
  }
  return pixels;
}

/** A model file with the Export sheet's defaults. */
export async function exportModel(
  { write }: Pick<ModelFormat, 'write'>,
  project: Project,
  frame = project.frameStart,
): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const decodeImage = async (image: ImageAsset): Promise<ImagePixels> => readImage(image);
  await runJob(write({ project, frame, readImage, decodeImage }, (piece) => void pieces.push(piece)));
  return joinBytes(pieces);
}

/** By the ending of the file's name. The first that fits is taken. */
const ENCODERS: Readonly<Record<string, Encoder>> = {
  '.sculpt': ({ project, thumbnail }) =>
    projectToBytes({ project, thumbnail, modifiedAt: new Date().toISOString() }),
  ...Object.fromEntries(
    Object.values(MODEL_FORMATS).map((format): [string, Encoder] => [
      format.extension,
      ({ project }) => exportModel(format, project),
    ]),
  ),
};

export function writerFor(path: string): (opened: OpenedFile) => Promise<void> {
  const endings = Object.keys(ENCODERS);
  const ending = endings.find((candidate) => path.toLowerCase().endsWith(candidate));
  if (!ending) throw new Error(`OUT must end in one of ${endings.join(', ')}.`);
  return async (opened) => writeFile(path, await ENCODERS[ending](opened));
}
