import { SCULPT_BRUSHES } from '@sculpt/core/brush/settings';
import { sampleColor } from '@sculpt/core/editing/strokes/sample-color';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { editorWith } from '../core/support/projects';
import { MIDDLE, painting, sculpting, stroke, viewFrom } from '../core/support/strokes';
import { assert, assertEqual, check } from './support/check';

const PATH = [MIDDLE, [260, 180]] as const;
const symmetry = [true, false, false] as const;

for (const brush of SCULPT_BRUSHES) {
  check(`${brush} makes a step that undoes`, async () => {
    const mesh = quadSphere(16);
    const { editor } = editorWith(mesh);
    stroke(editor, sculpting(brush, { symmetry }), PATH);
    assert(editor.nextLabel('undo') !== null, 'The stroke changed nothing');
    assertEqual(normalsOf(mesh), normalsOf({ ...mesh, positions: mesh.positions.slice() }));
    await editor.undo();
    assertEqual(mesh.positions, quadSphere(16).positions);
  });
}

check('paint covers what is seen, and blurs and erases', () => {
  const { editor, surface } = editorWith(quadSphere(32));
  const { id } = surface().layers[0];
  const seen = () => sampleColor(editor, { view: viewFrom(), frame: 0 }, MIDDLE);
  const bare = seen();
  stroke(editor, painting(id, 'brush', { symmetry }), PATH);
  assertEqual(seen(), [0, 0, 255]);
  stroke(editor, painting(id, 'blur'), PATH);
  assertEqual(editor.nextLabel('undo'), 'Blur');
  stroke(editor, painting(id, 'eraser'), PATH);
  assertEqual(seen(), bare);
});
