import { prepareTool } from '@sculpt/core/editing/mesh-tools';
import { ToolSession } from '@sculpt/core/editing/tool-session';
import { finish } from '@sculpt/core/jobs/job';
import { boundsOf } from '@sculpt/core/math/bounds';
import { edgesOf } from '@sculpt/core/mesh/edges';
import { faceCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { createShape } from '@sculpt/core/mesh/shapes';
import { SelectionMemory } from '@sculpt/core/modeling/selection/memory';
import { selectWhere } from '../core/support/modeling';
import { editorWith } from '../core/support/projects';
import { assert, assertEqual, assertNear, check } from './support/check';

check('each modeling tool works on the result of the last, and undo takes them all back', async () => {
  const cube = createShape('cube');
  const { editor, objectId, surface } = editorWith(cube);
  const selections = new SelectionMemory();
  let selection = selectWhere(cube, 'face', ([, y]) => y > 0);
  const steps = [
    ['inset', 0.4, 1, 12],
    ['extrude', 1, 1, 16],
    ['subdivide', 0, 1, 21],
    ['loopCut', 0, 2, 61],
    ['bevel', 0.02, 2, null],
  ] as const;
  for (const [id, amount, count, vertices] of steps) {
    const session = new ToolSession(finish(prepareTool(editor.project, objectId, id, selection)), {
      editor,
      selections,
    });
    await session.show({ amount, count });
    session.commit();
    const { mesh } = surface();
    const edges = edgesOf(mesh);
    if (vertices) assertEqual(vertexCount(mesh), vertices);
    assert(
      edges.uses.every((uses) => uses === 2),
      `${id} leaves the mesh closed`,
    );
    assertEqual(vertexCount(mesh) - edges.count + faceCount(mesh), 2);
    selection = selections.recall(mesh, 'edge');
  }
  assertNear(boundsOf(surface().mesh.positions).max[1], 2, 0.01);
  while (editor.nextLabel('undo')) await editor.undo();
  assertEqual(surface().mesh, cube);
});
