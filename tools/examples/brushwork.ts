import type { BrushSettings, PaintSettings, SculptBrush } from '@sculpt/core/brush/settings';
import { transformOf, uprightOrbit, worldDirection } from '@sculpt/core/draw/orbit';
import { addLayer, type LayerAddress, type LayerSettings, setLayer } from '@sculpt/core/editing/layer-edits';
import { beginStroke } from '@sculpt/core/editing/strokes/stroke';
import { invert, type Matrix, matrixOf } from '@sculpt/core/math/transform';
import { add, type Vec2 } from '@sculpt/core/math/vector';
import type { View } from '@sculpt/core/math/view';

import type { Part } from './studio';

const POINTS_PER_UNIT = 100;
const HALF_VIEW = 3;
const DISTANCE = 10;

/** Degrees around the part and above it. */
export type Side = readonly [yaw: number, elevation: number];

export interface Gesture {
  readonly from: Side;
  /** Rightwards and upwards from the part's origin, in its units, like the radius. */
  readonly path: readonly Vec2[];
  readonly radius: number;
  readonly strength?: number;
  /** Going over paint again gives it a firmer edge. */
  readonly times?: number;
}

function viewOf({ object }: Part, [yaw, elevation]: Side): View {
  const turn = uprightOrbit((yaw * Math.PI) / 180, (-elevation * Math.PI) / 180);
  const position = add(object.transform.position, worldDirection(turn, [0, 0, DISTANCE]));
  const worldToCamera = invert(matrixOf(transformOf({ ...turn, position }))) as Matrix;
  const projection = matrixOf({
    position: [0, 0, -1],
    rotation: [0, 0, 0, 1],
    scale: [1 / HALF_VIEW, 1 / HALF_VIEW, -1 / DISTANCE],
  });
  const size = 2 * HALF_VIEW * POINTS_PER_UNIT;
  return { worldToCamera, projection, width: size, height: size };
}

type Brush<Settings = BrushSettings> = Settings extends BrushSettings
  ? Omit<Settings, 'radius' | 'strength' | 'symmetry' | 'pressureSize' | 'pressureStrength'>
  : never;

function stroke(part: Part, brush: Brush, { from, path, radius, strength = 1, times = 1 }: Gesture): void {
  const feel = { symmetry: [true, false, false], pressureSize: false, pressureStrength: false } as const;
  const settings = { ...brush, ...feel, strength, radius: radius * POINTS_PER_UNIT };
  const [first, ...rest] = path.map(([x, y]) => ({
    point: [(HALF_VIEW + x) * POINTS_PER_UNIT, (HALF_VIEW - y) * POINTS_PER_UNIT] as const,
    pressure: 1,
  }));
  for (let time = 0; time < times; time++) {
    const made = beginStroke(
      part.editor,
      { objectId: part.id, view: viewOf(part, from), frame: 0 },
      settings,
      first,
    );
    if (!made) throw new Error(`A ${brush.brush} stroke from ${path[0]} misses ${part.object.name}.`);
    rest.forEach((sample) => made.extend(sample));
    made.finish();
  }
}

/** With X symmetry, as is all brushwork here. */
export function sculpt(part: Part, brush: SculptBrush, gesture: Gesture): void {
  stroke(part, { kind: 'sculpt', brush, invert: false }, gesture);
}

export function paint(
  part: Part,
  ink: Pick<PaintSettings, 'layerId' | 'color'> & Partial<Pick<PaintSettings, 'mask'>>,
  gesture: Gesture,
): void {
  stroke(part, { kind: 'paint', brush: 'brush', mask: null, visibleOnly: false, ...ink }, gesture);
}

export function addTopLayer(part: Part, settings: LayerSettings): LayerAddress {
  const { layers } = part.object.surface;
  const added = { objectId: part.id, layerId: part.editor.newId() };
  part
    .edit(addLayer({ ...added, layerId: layers[layers.length - 1].id }, added.layerId))
    .edit(setLayer(added, settings));
  return added;
}
