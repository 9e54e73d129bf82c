import { rotate } from '../math/rotation';
import { add, clamp, cross, dot, length, normalize, scale } from '../math/vector';
import type { Axis, Vec2, Vec3 } from '../math/vector';
import type { HandleRig } from './motion';
import type { Sight } from './sight';

/** An axis; the dot in the middle, which is free of the axes; or the ring that turns about the line of sight. */
export type HandlePart = Axis | 'free' | 'view';

export interface PlacedHandle {
  readonly part: HandlePart;
  /** In screen points: one point for the dot, two for an arm, many for a ring. */
  readonly path: readonly Vec2[];
}

/** In screen points. */
export const RING_RADIUS = 68;
const VIEW_RING_RADIUS = 104;
const ARM = { start: 22, shortest: 56, longest: 88 };
const GRAB_RADIUS = 22;

/** An arm that points at the viewer has no direction to be dragged in. */
const LEAST_SLANT = 0.15;
const RING_STEPS = 48;
const AXES = [0, 1, 2] as const;

export function axisOf({ orientation }: HandleRig, axis: Axis): Vec3 {
  const unit: Vec3 = [Number(axis === 0), Number(axis === 1), Number(axis === 2)];
  return orientation ? rotate(orientation, unit) : unit;
}

/** Two directions across `axis`: the one nearest to the viewer, and a quarter turn on from it. */
export function ringBasis(sight: Sight, axis: Vec3): [Vec3, Vec3] {
  const side = cross(axis, sight.toViewer);
  const onward = normalize(length(side) > 1e-6 ? side : cross(axis, sight.up));
  return [cross(onward, axis), onward];
}

/** The last is drawn on top. */
export function layOutHandles(sight: Sight, rig: HandleRig): PlacedHandle[] {
  const dot: PlacedHandle = { part: 'free', path: [sight.center] };
  if (rig.kind !== 'rotate') return [...AXES.flatMap((axis) => arm(sight, rig, axis)), dot];
  const rings = AXES.map((axis) => ({ part: axis, path: ring(sight, axisOf(rig, axis), RING_RADIUS) }));
  return [{ part: 'view', path: ring(sight, sight.toViewer, VIEW_RING_RADIUS) }, ...rings, dot];
}

/** The handle that a finger at `point` takes. */
export function handleAt(handles: readonly PlacedHandle[], point: Vec2): PlacedHandle | null {
  let best: { handle: PlacedHandle; score: number } | null = null;
  for (const handle of handles) {
    const { path } = handle;
    const gap = Math.min(...path.map((end, i) => gapToSegment(point, path[Math.max(0, i - 1)], end)));
    if (gap > GRAB_RADIUS) continue;
    // Rings seen from the side cross the dot, and two arms may overlap: then the nearer tip is meant.
    const tipGap = path.length === 2 ? gapToSegment(point, path[1], path[1]) : 0;
    const score = path.length === 1 ? gap - GRAB_RADIUS : gap + tipGap / 4;
    if (!best || score < best.score) best = { handle, score };
  }
  return best?.handle ?? null;
}

function arm(sight: Sight, rig: HandleRig, axis: Axis): PlacedHandle[] {
  const [x, y] = sight.project(axisOf(rig, axis));
  const slant = Math.hypot(x, y);
  if (slant < LEAST_SLANT) return [];
  const at = (reach: number): Vec2 => [
    sight.center[0] + (x / slant) * reach,
    sight.center[1] + (y / slant) * reach,
  ];
  const reach = ARM.shortest + (ARM.longest - ARM.shortest) * Math.min(1, slant);
  return [{ part: axis, path: [at(ARM.start), at(reach)] }];
}

/** The half that is nearer to the viewer, or all of a ring that faces the viewer. */
function ring(sight: Sight, axis: Vec3, radius: number): Vec2[] {
  const [front, onward] = ringBasis(sight, axis);
  const steps = Math.abs(dot(axis, sight.toViewer)) > 0.97 ? RING_STEPS : RING_STEPS / 2;
  return Array.from({ length: steps + 1 }, (_, step): Vec2 => {
    const angle = ((step - steps / 2) / RING_STEPS) * 2 * Math.PI;
    const [x, y] = sight.project(add(scale(front, Math.cos(angle)), scale(onward, Math.sin(angle))));
    return [sight.center[0] + x * radius, sight.center[1] + y * radius];
  });
}

function gapToSegment([x, y]: Vec2, [fromX, fromY]: Vec2, [toX, toY]: Vec2): number {
  const [runX, runY] = [toX - fromX, toY - fromY];
  const along = clamp(((x - fromX) * runX + (y - fromY) * runY) / (runX * runX + runY * runY || 1), 0, 1);
  return Math.hypot(x - fromX - runX * along, y - fromY - runY * along);
}
