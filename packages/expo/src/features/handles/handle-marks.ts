import type { HandlePart, PlacedHandle } from '@sculpt/core/handles/layout';
import type { HandleKind } from '@sculpt/core/handles/motion';
import type { Vec2 } from '@sculpt/core/math/vector';

import { AXIS_COLORS, colors } from '../../lib/theme';
import type { Mark } from '../../three/screen-marks';

/** In screen points. */
const SIZES = { line: 2.25, tip: 10, dot: 11, outline: 1.5 };

/** While a handle is held it is the only one shown, so that the others hide nothing. */
export function marksOf(handles: readonly PlacedHandle[], kind: HandleKind, held: HandlePart | null): Mark[] {
  return handles
    .filter(({ part }) => held === null || part === held)
    .flatMap(({ part, path }) => {
      const own = typeof part === 'number' ? AXIS_COLORS[part] : colors.surface;
      const marks = shapesOf(path, kind, part === held ? colors.accent : own);
      return [...marks.map((mark) => ({ ...mark, color: colors.outline, padding: SIZES.outline })), ...marks];
    });
}

function shapesOf(path: readonly Vec2[], kind: HandleKind, color: string): Mark[] {
  const [start, end] = [path[0], path[path.length - 1]];
  if (path.length === 1) {
    return [
      { from: start, to: start, radius: SIZES.dot, shape: kind === 'scale' ? 'square' : 'round', color },
    ];
  }
  const lines = path.slice(1).map((to, i): Mark => ({ from: path[i], to, radius: SIZES.line, color }));
  if (kind === 'rotate') return lines;
  // The tip has no length of its own, only the arm's direction.
  const to: Vec2 = [end[0] + (end[0] - start[0]) / 100, end[1] + (end[1] - start[1]) / 100];
  const tip: Mark =
    kind === 'move'
      ? { from: end, to, radius: SIZES.tip + 1, shape: 'pointed', color }
      : { from: end, to, radius: SIZES.tip - 1, shape: 'square', color };
  return [...lines, tip];
}
