import { add, cross, dot, normalize, scale, subtract, vectorAt, type Vec3 } from '../math/vector';
import { edgesOf, type Edges } from '../mesh/edges';
import { faceNormal, measuredOnce } from '../mesh/face-measures';
import type { Mesh } from '../mesh/mesh';

/**
 * Corners around one vertex, counter-clockwise seen from outside. An open fan begins at its first corner's own
 * edge, and ends at the edge that arrives at its last corner.
 */
export interface Fan {
  readonly corners: readonly number[];
  readonly isClosed: boolean;
}

/** Walks a mesh from corner to corner. A corner also stands for the edge that leaves it. */
export class Connectivity {
  readonly mesh: Mesh;
  readonly edges: Edges;
  readonly normal: (face: number) => Vec3;

  constructor(mesh: Mesh) {
    this.mesh = mesh;
    this.edges = edgesOf(mesh);
    this.normal = measuredOnce(mesh, faceNormal);
  }

  face(corner: number): number {
    return this.edges.faceOfCorner[corner];
  }

  edge(corner: number): number {
    return this.edges.edgeOfCorner[corner];
  }

  vertex(corner: number): number {
    return this.mesh.corners[corner];
  }

  point(corner: number): Vec3 {
    return vectorAt(this.mesh.positions, this.mesh.corners[corner]);
  }

  sides(face: number): number {
    return this.mesh.faceStarts[face + 1] - this.mesh.faceStarts[face];
  }

  cornersOf(face: number): number[] {
    const { faceStarts } = this.mesh;
    const corners: number[] = [];
    for (let corner = faceStarts[face], end = faceStarts[face + 1]; corner < end; corner++)
      corners.push(corner);
    return corners;
  }

  next(corner: number): number {
    const face = this.edges.faceOfCorner[corner];
    return corner + 1 < this.mesh.faceStarts[face + 1] ? corner + 1 : this.mesh.faceStarts[face];
  }

  previous(corner: number): number {
    const face = this.edges.faceOfCorner[corner];
    return (corner > this.mesh.faceStarts[face] ? corner : this.mesh.faceStarts[face + 1]) - 1;
  }

  /** The corner that runs the other way along the same edge, or -1 unless just two faces meet there, wound alike. */
  twin(corner: number): number {
    const { edgeOfCorner, uses, sides } = this.edges;
    const edge = edgeOfCorner[corner];
    if (uses[edge] !== 2) return -1;
    const other = sides[edge * 2] + sides[edge * 2 + 1] - corner;
    return this.mesh.corners[other] === this.mesh.corners[corner] ? -1 : other;
  }

  isBorder(corner: number): boolean {
    return this.edges.uses[this.edge(corner)] === 1;
  }

  isHard(corner: number): boolean {
    return this.mesh.hardEdges?.[corner] === 1;
  }

  /** The fan that holds `corner`, through the faces flagged in `within` or through all. */
  fan(corner: number, within?: Uint8Array): Fan {
    const isInside = (other: number): boolean => other >= 0 && (!within || within[this.face(other)] === 1);
    const corners = [corner];
    for (let at = this.twin(this.previous(corner)); isInside(at); at = this.twin(this.previous(at))) {
      if (at === corner) return { corners, isClosed: true };
      corners.push(at);
    }
    const before: number[] = [];
    for (let at = this.twin(corner); isInside(at); at = this.twin(this.next(at))) before.push(this.next(at));
    return { corners: before.reverse().concat(corners), isClosed: false };
  }

  /** The unit direction from a corner to the next. */
  ahead(corner: number): Vec3 {
    return normalize(subtract(this.point(this.next(corner)), this.point(corner)));
  }

  /** The unit direction from a corner to the one before. */
  behind(corner: number): Vec3 {
    return normalize(subtract(this.point(this.previous(corner)), this.point(corner)));
  }

  /** The unit direction from a corner's edge into its face. */
  inward(corner: number): Vec3 {
    return normalize(cross(this.normal(this.face(corner)), this.ahead(corner)));
  }

  /** The mean of a fan's face normals, by the angle that each face has there. */
  fanNormal({ corners }: Fan): Vec3 {
    let sum: Vec3 = [0, 0, 0];
    for (const corner of corners) {
      const angle = angleBetween(this.ahead(corner), this.behind(corner));
      sum = add(sum, scale(this.normal(this.face(corner)), angle));
    }
    return normalize(sum);
  }
}

/** In radians, between two unit directions. */
export function angleBetween(a: Vec3, b: Vec3): number {
  const cosine = dot(a, b);
  return cosine >= 1 ? 0 : cosine <= -1 ? Math.PI : Math.acos(cosine);
}

/** Whether a path that meets a vertex along these two unit directions, both pointing away, turns by over 35°. */
export function turnsSharply(a: Vec3, b: Vec3): boolean {
  return dot(a, b) > -0.82;
}

/** The step that goes one unit along each of two unit directions, as the corner of a picture frame does. */
export function mitre(a: Vec3, b: Vec3): Vec3 {
  return scale(add(a, b), 1 / Math.max(1 + dot(a, b), 0.002));
}
