import { remeshObject } from '@sculpt/core/editing/solid-edits';
import { edgesOf } from '@sculpt/core/mesh/edges';
import { faceCount, vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { fillColor, pairOf } from '../core/support/solids';
import { assert, assertEqual, check } from './support/check';

const isClosed = (mesh: Mesh) => edgesOf(mesh).uses.every((faces) => faces === 2);

check('a boolean runs without WebAssembly, and keeps paint', async () => {
  const pair = pairOf(quadSphere(8), createShape('cube'), { position: [1.2, 0, 0], scale: [1, 2, 2] });
  fillColor(pair.object().surface.layers[0].colors, [200, 0, 0, 255]);
  await pair.addBoolean('cut');
  const { mesh, layers } = pair.shown();
  assert(isClosed(mesh));
  assertEqual(Math.max(...mesh.positions.filter((_, at) => at % 3 === 0)).toFixed(4), '0.2000');
  assert(layers[0].colors.includes(200));
});

check('a remeshed torus is closed and keeps its hole', async () => {
  const pair = pairOf(createShape('torus'), createShape('cube'));
  await pair.run(remeshObject(pair.objectId, 40));
  const { mesh } = pair.object().surface;
  assert(isClosed(mesh) && faceCount(mesh) > 3000);
  assertEqual(vertexCount(mesh), faceCount(mesh));
});
