import type { Vec3 } from '../math/vector';
import type { Ray } from '../math/view';
import type { Tree } from './tree';

/** Stands in for a direction's zero, which would make the slab test divide zero by zero. */
const HAIR = 1e-200;

/** For `searchTree`: how far along the ray it may first meet a node's faces. */
export function gapAlongRay({ nodes }: Tree, { origin, direction }: Ray): (at: number) => number {
  const { 0: x, 1: y, 2: z } = origin;
  const { 0: perX, 1: perY, 2: perZ } = direction.map((step) => 1 / (step || HAIR));
  const { 0: slackX, 1: slackY, 2: slackZ } = [Math.abs(perX), Math.abs(perY), Math.abs(perZ)];
  // The side of the box that the ray meets first, and last, on each axis.
  const { 0: inX, 1: inY, 2: inZ } = [perX > 0 ? 0 : 3, perY > 0 ? 1 : 4, perZ > 0 ? 2 : 5];
  const { 0: outX, 1: outY, 2: outZ } = [3 - inX, 5 - inY, 7 - inZ];
  return (at) => {
    const boxes = nodes;
    const reach = boxes[at + 6];
    const padX = reach * slackX;
    const padY = reach * slackY;
    const padZ = reach * slackZ;
    let enter = (boxes[at + inX] - x) * perX - padX;
    let leave = (boxes[at + outX] - x) * perX + padX;
    let next = (boxes[at + inY] - y) * perY - padY;
    if (next > enter) enter = next;
    next = (boxes[at + outY] - y) * perY + padY;
    if (next < leave) leave = next;
    next = (boxes[at + inZ] - z) * perZ - padZ;
    if (next > enter) enter = next;
    next = (boxes[at + outZ] - z) * perZ + padZ;
    if (next < leave) leave = next;
    return enter <= leave && leave >= 0 ? enter : Infinity;
  };
}

/** For `searchTree`: the squared distance from a point to a node's faces. */
export function gapFromPoint({ nodes }: Tree, point: Vec3): (at: number) => number {
  const { 0: x, 1: y, 2: z } = point;
  return (at) => {
    const boxes = nodes;
    const reach = boxes[at + 6];
    let dx = boxes[at] - x;
    let dy = boxes[at + 1] - y;
    let dz = boxes[at + 2] - z;
    if (dx < 0) dx = x - boxes[at + 3];
    if (dy < 0) dy = y - boxes[at + 4];
    if (dz < 0) dz = z - boxes[at + 5];
    dx = dx > reach ? dx - reach : 0;
    dy = dy > reach ? dy - reach : 0;
    dz = dz > reach ? dz - reach : 0;
    return dx * dx + dy * dy + dz * dz;
  };
}
