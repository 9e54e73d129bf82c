import { add, dot, length, scale, subtract, type Vec3 } from '../../../math/vector';
import { NEW_SMOOTH_EDGE } from '../../../mesh/rebuild';
import type { Offshoot } from '../offshoots';
import { arcPoint } from './arc';

/** A new vertex at a junction, with its move from the old one per unit of amount. */
export interface Knot extends Offshoot {
  readonly step: Vec3;
}

/** The hole that a junction leaves: each bevelled edge's profile, then the knots that lead on to the next one's. */
export interface Hole {
  readonly arcs: readonly (readonly Knot[])[];
  /** Each begins with the end of its arc, and ends with the start of the next. */
  readonly sectors: readonly (readonly Knot[])[];
  readonly arcEdge: number;
  readonly sectorEdge: number;
}

export interface Patching {
  readonly normal: Vec3;
  addKnot(beside: Knot, step: Vec3): Knot;
  addFace(knots: readonly Knot[], edges: readonly number[]): void;
}

export function patchHole(hole: Hole, patching: Patching): void {
  const rim = new Map<Knot, { next: Knot; edge: number }>();
  const addToRim = (knots: readonly Knot[], edge: number): void =>
    knots.slice(1).forEach((next, index) => rim.set(knots[index], { next, edge }));
  hole.arcs.forEach((arc, index) => {
    addToRim(arc, hole.arcEdge);
    addToRim(hole.sectors[index], hole.sectorEdge);
  });
  const outlines = hole.arcs.length < 3 ? bridge(hole) : dome(hole, [...rim.keys()], patching);
  for (const outline of outlines) {
    const knots = outline.filter((knot, index) => knot !== outline[(index + 1) % outline.length]);
    if (knots.length < 3) continue;
    const edges = knots.map((knot, index) => {
      const side = rim.get(knot);
      return side?.next === knots[(index + 1) % knots.length] ? side.edge : NEW_SMOOTH_EDGE;
    });
    patching.addFace(knots, edges);
  }
}

type Outline = readonly Knot[];

/** Joins two profiles segment by segment. A single profile tapers to the knot that faces it. */
function bridge({ arcs, sectors }: Hole): Outline[] {
  const [near] = arcs;
  const facing = sectors[0].length >> 1;
  const far = arcs.length === 2 ? [...arcs[1]].reverse() : near.map(() => sectors[0][facing]);
  const sides = arcs.length === 2 ? sectors : [sectors[0].slice(0, facing + 1), sectors[0].slice(facing)];
  return [...near.slice(1).map((knot, index) => [near[index], knot, far[index + 1], far[index]]), ...sides];
}

/** Rounds the corner with arcs from the rim to one top. On a box's corner they all lie on a sphere. */
function dome({ arcs }: Hole, rim: Outline, { normal, addKnot }: Patching): Outline[] {
  const segments = arcs[0].length - 1;
  if (segments === 1) return [rim];
  const ends = arcs.flatMap((arc) => [arc[0], arc[segments]]);
  const depth = ends.reduce((sum, { step }) => sum + depthOfBall(step, normal), 0) / ends.length;
  const centre = scale(rim.map(({ step }) => step).reduce(add), 1 / rim.length);
  const top = addKnot(rim[0], subtract(centre, scale(normal, dot(centre, normal) + depth)));
  const rings = Math.ceil(segments / 2);
  const ribs = rim.map((knot) => {
    const offset = subtract(knot.step, top.step);
    const drop = dot(offset, normal);
    const across = subtract(offset, scale(normal, drop));
    const slope = Math.min(1, Math.abs(drop) / (length(across) || 1));
    const peak = add(top.step, scale(across, (1 + slope * slope) / 2));
    const rib = [knot];
    for (let ring = 1; ring < rings; ring++)
      rib.push(addKnot(knot, arcPoint(knot.step, peak, top.step, 2 * Math.atan(slope), ring / rings)));
    return [...rib, top];
  });
  return ribs.flatMap((rib, index) => {
    const next = ribs[(index + 1) % ribs.length];
    return rib.slice(1).map((inner, ring) => [rib[ring], next[ring], next[ring + 1], inner]);
  });
}

/** How far below the old vertex lies the top of a ball that is centred under it and touches the surface at `step`. */
function depthOfBall(step: Vec3, normal: Vec3): number {
  const drop = -dot(step, normal);
  const cosine = drop / (length(step) || 1);
  return drop / (1 + Math.sqrt(Math.max(0, 1 - cosine * cosine)));
}
