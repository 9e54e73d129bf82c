import { cross, dot, normalize, subtract, type Vec3 } from '../../math/vector';

/** A tool stops this far along the way to a collision, so that no face is left without area. */
const SAFE_SHARE = 0.98;
/** In a face of more corners than this, only the reflex ones are tried against every edge. */
const FEW_CORNERS = 16;
const SLACK = 1e-6;

/** A corner of a face that a tool shrinks: at an amount t it is at `point + t * step`. */
export interface Mover {
  readonly point: Vec3;
  readonly step: Vec3;
}

export const AT_REST: Vec3 = [0, 0, 0];

/** A mover in its face's plane. */
interface Flat {
  readonly x: number;
  readonly y: number;
  readonly dx: number;
  readonly dy: number;
}

/** The largest amount at which no edge of the face has reversed, and no corner has run into an edge. */
export function clearance(movers: readonly Mover[], normal: Vec3): number {
  const right = normalize(cross(normal, Math.abs(normal[0]) < 0.7 ? [1, 0, 0] : [0, 1, 0]));
  const up = cross(normal, right);
  const flats = movers.map(({ point, step }): Flat => {
    const offset = subtract(point, movers[0].point);
    return { x: dot(offset, right), y: dot(offset, up), dx: dot(step, right), dy: dot(step, up) };
  });
  const count = flats.length;
  let first = Infinity;
  for (let i = 0; i < count; i++) {
    const corner = flats[i];
    const after = flats[(i + 1) % count];
    first = Math.min(first, reversal(corner, after));
    const triesAll = count <= FEW_CORNERS || isReflex(flats[(i + count - 1) % count], corner, after);
    for (let edge = 1; edge < count - 1; edge += triesAll ? 1 : count - 3)
      first = Math.min(first, collision(corner, flats[(i + edge) % count], flats[(i + edge + 1) % count]));
  }
  return first * SAFE_SHARE;
}

function isReflex(before: Flat, corner: Flat, after: Flat): boolean {
  const [ax, ay, bx, by] = [corner.x - before.x, corner.y - before.y, after.x - corner.x, after.y - corner.y];
  return ax * by - ay * bx < -0.01 * Math.abs(ax * bx + ay * by);
}

function reversal(from: Flat, to: Flat): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const closing = x * (from.dx - to.dx) + y * (from.dy - to.dy);
  return closing > 0 ? (x * x + y * y) / closing : Infinity;
}

/** When the corner first lies on the edge. The area of the triangle that they make is quadratic in the amount. */
function collision(corner: Flat, from: Flat, to: Flat): number {
  const edge = relative(to, from);
  const point = relative(corner, from);
  const a = edge.dx * point.dy - edge.dy * point.dx;
  const b = edge.x * point.dy + edge.dx * point.y - edge.y * point.dx - edge.dy * point.x;
  const c = edge.x * point.y - edge.y * point.x;
  const discriminant = b * b - 4 * a * c;
  if (discriminant < 0) return Infinity;
  const q = -(b + (b < 0 ? -1 : 1) * Math.sqrt(discriminant)) / 2;
  return Math.min(ifOnEdge(point, edge, q / a), ifOnEdge(point, edge, c / q));
}

function relative(a: Flat, origin: Flat): Flat {
  return { x: a.x - origin.x, y: a.y - origin.y, dx: a.dx - origin.dx, dy: a.dy - origin.dy };
}

function ifOnEdge(point: Flat, edge: Flat, amount: number): number {
  const x = edge.x + edge.dx * amount;
  const y = edge.y + edge.dy * amount;
  const along = ((point.x + point.dx * amount) * x + (point.y + point.dy * amount) * y) / (x * x + y * y);
  return amount > 0 && along >= -SLACK && along <= 1 + SLACK ? amount : Infinity;
}
