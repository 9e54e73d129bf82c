import type { Job } from '../../jobs/job';
import { writeGlb } from '../gltf/write-glb';
import { writeObj, writeSds } from '../obj/write-obj';
import type { ByteSink } from '../project/bytes';
import { writeStl } from '../stl/write-stl';
import { writeUsdz } from '../usdz/write-usdz';
import type { ExportSource } from './scene';

export interface ModelFormat {
  readonly extension: string;
  readonly mimeType: string;
  write(source: ExportSource, sink: ByteSink): Job<void>;
}

/** A longer extension comes before one that it ends in. */
export const MODEL_FORMATS = {
  SDS: { extension: '.sds.obj', mimeType: 'model/obj', write: writeSds },
  OBJ: { extension: '.obj', mimeType: 'model/obj', write: writeObj },
  STL: { extension: '.stl', mimeType: 'model/stl', write: writeStl },
  GLB: { extension: '.glb', mimeType: 'model/gltf-binary', write: writeGlb },
  USDZ: { extension: '.usdz', mimeType: 'model/vnd.usdz+zip', write: writeUsdz },
} as const satisfies Record<string, ModelFormat>;
