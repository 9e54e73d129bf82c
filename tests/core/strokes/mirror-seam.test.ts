import { SCULPT_BRUSHES } from '@sculpt/core/brush/settings';
import { putMirror } from '@sculpt/core/editing/mirror-edits';
import { beginSelectionMove, placementMatrix, UNMOVED } from '@sculpt/core/editing/selection-move';
import { IDENTITY_MATRIX } from '@sculpt/core/math/transform';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { createMirror } from '@sculpt/core/modeling/modifiers/settings';
import { expect, test } from 'vitest';
import { isClosed } from '../support/mesh-checks';
import { selectWhere } from '../support/modeling';
import { sculpting, stroke } from '../support/strokes';
import { objectWith } from '../support/surfaces';

test.each(SCULPT_BRUSHES)('%s keeps the seam closed after a vertex was moved across it', (brush) => {
  const { editor, objectId, run, source, shown } = objectWith(quadSphere(12));
  run(putMirror(objectId, createMirror('mirror', 0)));
  const selection = selectWhere(source().mesh, 'vertex', ([x, , z]) => x > 0 && x < 0.2 && z < -0.9);
  const move = beginSelectionMove(editor, 'Move', { objectId, toWorld: IDENTITY_MATRIX, selection });
  move.show(placementMatrix({ ...UNMOVED, offset: [-0.3, 0, 0] }, [0, 0, 0]));
  move.commit();
  expect(source().mesh.positions.some((value, at) => at % 3 === 0 && value < -0.1)).toBe(true);

  stroke(editor, sculpting(brush, { radius: 60 }), [
    [220, 180],
    [240, 220],
  ]);
  expect(isClosed(shown().mesh)).toBe(true);
});
