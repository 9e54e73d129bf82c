import { Refusal } from '@sculpt/core/errors/refusal';
import { readModel } from '@sculpt/core/formats/read-model';
import { runJob } from '@sculpt/core/jobs/run-job';
import { boundsOf } from '@sculpt/core/math/bounds';
import { triangleCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { meshObjects } from '@sculpt/core/project/access';
import { strToU8 } from 'fflate';

import { fileBytes } from '../../tools/hermes/text';
import { CUBE_POINTS, CUBE_TRIANGLES, cubeObj, GltfWriter, pngHeader } from '../core/support/model-files';
import draco from './generated/draco.glb';
import meshopt from './generated/meshopt.glb';
import { assertEqual, assertNear, check } from './support/check';

async function open(bytes: Uint8Array) {
  let ids = 0;
  const { project } = await runJob(readModel(bytes, 'model', { newId: () => `${++ids}`, createdAt: '' }));
  const [{ name, surface }] = meshObjects(project);
  return { project, name, surface, counts: [vertexCount(surface.mesh), triangleCount(surface.mesh)] };
}

check('an OBJ keeps its name and colours', async () => {
  const { name, surface, counts } = await open(
    strToU8(`o Würfel\r\n${cubeObj((point) => [...point, '1e0 .5 0'])}`),
  );
  assertEqual([name, counts], ['Würfel', [8, 12]]);
  assertEqual(surface.layers[0].colors.subarray(0, 4), [255, 128, 0, 255]);
});

check('a textured glTF and its GLB are the same', async () => {
  const writer = new GltfWriter();
  const baseColorTexture = { index: writer.texture(pngHeader(4, 2)) };
  const material = writer.add('materials', { pbrMetallicRoughness: { baseColorTexture } });
  const attributes = { TEXCOORD_0: writer.accessor(Array<number>(16).fill(0.25), 2) };
  writer.show(writer.primitive(CUBE_POINTS, CUBE_TRIANGLES, { material, attributes }));
  const { project, surface, counts } = await open(writer.glb());
  assertEqual([counts, project.images[0].width, surface.mesh.uvs?.[71]], [[8, 12], 4, 0.25]);
  assertEqual((await open(strToU8(writer.gltf()))).project, project);
});

for (const [format, file] of Object.entries({ draco, meshopt })) {
  check(`${format} is decoded`, async () => {
    const { surface, counts } = await open(fileBytes(file));
    assertEqual(counts, [6 * 48 * 48 + 2, 12 * 48 * 48]);
    boundsOf(surface.mesh.positions).max.forEach((reach) => assertNear(reach, 1, 0.001));
  });
}

check('a refusal names the line', async () => {
  const error = await open(strToU8('v 0 0 0\nf 1 1 2\n')).catch((thrown: unknown) => thrown);
  assertEqual(error instanceof Refusal && error.detail, 'Line 2 uses vertex 2 of 1.');
});
