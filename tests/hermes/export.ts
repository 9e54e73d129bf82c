import { MODEL_FORMATS, type ModelFormat } from '@sculpt/core/formats/export/model-formats';
import { joinBytes } from '@sculpt/core/formats/project/bytes';
import { readModel } from '@sculpt/core/formats/read-model';
import { runJob } from '@sculpt/core/jobs/run-job';
import { boundsOf } from '@sculpt/core/math/bounds';
import { meshObjects } from '@sculpt/core/project/access';
import { unzipSync } from 'fflate';

import { pixelsOf, stlPoints, texturedSheet } from '../core/support/export-scenes';
import { countingIds } from '../core/support/projects';
import { assertEqual, check } from './support/check';

async function exported({ write }: ModelFormat) {
  const pixels = pixelsOf(16, () => [255, 128, 0, 255]);
  const source = {
    project: texturedSheet(),
    frame: 0,
    readImage: () => pixels,
    decodeImage: async () => pixels,
  };
  const pieces: Uint8Array[] = [];
  await runJob(write(source, (piece) => void pieces.push(piece)));
  return joinBytes(pieces);
}

for (const [name, images] of [
  ['OBJ', 0],
  ['SDS', 0],
  ['GLB', 2],
] as const) {
  check(`writes ${name} that reads back`, async () => {
    const options = { newId: countingIds(), createdAt: '2027-01-01T00:00:00.000Z' };
    const { project } = await runJob(readModel(await exported(MODEL_FORMATS[name]), 'sheet', options));
    const { positions } = meshObjects(project)[0].surface.mesh;
    assertEqual([positions.length, boundsOf(positions).max, project.images.length], [24, [3, 1, 0], images]);
  });
}

check('writes STL at its size', async () => {
  assertEqual(boundsOf(stlPoints(await exported(MODEL_FORMATS.STL))).max.map(Math.round), [50, 0, 33]);
});

check('writes USDZ with its baked paint', async () => {
  const names = Object.keys(unzipSync(await exported(MODEL_FORMATS.USDZ)));
  assertEqual(names, ['model.usda', 'textures/1.png', 'textures/2.png']);
});
