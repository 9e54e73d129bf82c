import { add, distance, dot, scale, subtract, type Vec3 } from '../../math/vector';
import { faceTriangles } from '../../mesh/triangulate';
import type { Connectivity } from '../connectivity';
import type { MeshBuilder, Mix, NewCorner } from './builder';

/** Past this, searching all of a face's triangles for each of its corners would take quadratic time. */
const MOST_SIDES_SEARCHED = 32;
/** Of the amount: a fit so close that no other face need be tried. */
const EXACT = 1e-6;

/** A new vertex on or near the old surface, which takes the paint and texture found there. */
export interface Offshoot {
  readonly vertex: number;
  readonly position: Vec3;
  /** The corner whose face it is nearest to. */
  readonly home: number;
  readonly mix: Mix;
}

interface Fit {
  readonly mix: Mix;
  /** How far the mixed place is from the one asked for. */
  readonly miss: number;
}

/** Splits new vertices off old ones without shifting the picture on the surface. */
export class Offshoots {
  private readonly links: Connectivity;
  private readonly builder: MeshBuilder;
  private readonly amount: number;

  constructor(links: Connectivity, builder: MeshBuilder, amount: number) {
    this.links = links;
    this.builder = builder;
    this.amount = amount;
  }

  /** The point `amount` steps from the vertex that all of `corners` share, over one of their faces. */
  add(corners: readonly number[], step: Vec3): Offshoot {
    const rest = this.links.point(corners[0]);
    const position = add(rest, scale(step, this.amount));
    let home = corners[0];
    let best = this.fit(home, position);
    for (let i = 1; i < corners.length && best.miss > this.amount * EXACT; i++) {
      const fit = this.fit(corners[i], position);
      if (fit.miss < best.miss) [home, best] = [corners[i], fit];
    }
    return { vertex: this.builder.addVertex(position, best.mix, rest), position, home, mix: best.mix };
  }

  /** The point as a corner of a face that is textured like the face of `side`, a corner of the same old vertex. */
  corner({ vertex, position, home, mix }: Offshoot, side: number, edge: number): NewCorner {
    return { vertex, edge, mix: this.looksAlike(home, side) ? mix : this.fit(side, position).mix };
  }

  private looksAlike(a: number, b: number): boolean {
    const { uvs, tints } = this.links.mesh;
    return a === b || (sameValues(uvs, 2, a, b) && sameValues(tints, 4, a, b));
  }

  /** Mixes as the face's own triangles do when they are drawn. */
  private fit(corner: number, position: Vec3): Fit {
    const triangles = this.trianglesNear(corner);
    let best: Fit = { mix: [corner, 1], miss: Infinity };
    for (let i = 0; i < triangles.length; i += 3) {
      const fit = fitTriangle(this.links, triangles[i], triangles[i + 1], triangles[i + 2], position);
      if (fit && fit.miss < best.miss) best = fit;
    }
    return best;
  }

  private trianglesNear(corner: number): ArrayLike<number> {
    const { links } = this;
    const { mesh } = links;
    const face = links.face(corner);
    const sides = links.sides(face);
    if (sides <= MOST_SIDES_SEARCHED) return faceTriangles(mesh, face);
    const first = mesh.faceStarts[face];
    const round = (share: number): number => first + ((corner - first + Math.floor(sides * share)) % sides);
    return [corner, round(1 / 3), round(2 / 3)];
  }
}

function sameValues(values: ArrayLike<number> | null, stride: number, a: number, b: number): boolean {
  for (let i = 0; values && i < stride; i++)
    if (values[a * stride + i] !== values[b * stride + i]) return false;
  return true;
}

function fitTriangle(links: Connectivity, a: number, b: number, c: number, position: Vec3): Fit | null {
  const origin = links.point(a);
  const toB = subtract(links.point(b), origin);
  const toC = subtract(links.point(c), origin);
  const offset = subtract(position, origin);
  const bb = dot(toB, toB);
  const bc = dot(toB, toC);
  const cc = dot(toC, toC);
  const area = bb * cc - bc * bc;
  if (!(area > 1e-12 * bb * cc)) return null;
  const alongB = (cc * dot(offset, toB) - bc * dot(offset, toC)) / area;
  const alongC = (bb * dot(offset, toC) - bc * dot(offset, toB)) / area;
  const shareA = Math.max(0, 1 - alongB - alongC);
  const total = shareA + Math.max(0, alongB) + Math.max(0, alongC);
  const shareB = Math.max(0, alongB) / total;
  const shareC = Math.max(0, alongC) / total;
  const miss = distance(offset, add(scale(toB, shareB), scale(toC, shareC)));
  return { mix: [a, shareA / total, b, shareB, c, shareC], miss };
}
