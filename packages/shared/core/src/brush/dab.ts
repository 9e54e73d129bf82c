import type { Vec3 } from '../math/vector';
import type { MeshGeometry, VertexRanges } from '../mesh/mesh';
import type { Symmetry } from './settings';

/**
 * One touch of a brush. Places are in the mesh's own space. Lengths and normals are in stretched space, which is
 * that space with the object's scale applied, so that the brush is round however the object is scaled.
 */
export interface Dab {
  readonly center: Vec3;
  /** A unit vector on the viewer's side of the surface. */
  readonly normal: Vec3;
  /** -1 where the surface is seen from behind, or else 1. */
  readonly side: number;
  readonly radius: number;
  readonly strength: number;
  /** Which of the object's live copies was touched. */
  readonly copy: number;
  /** How far Grab has been dragged, in the mesh's own space. */
  readonly drag: Vec3;
}

/** What a brush works on. */
export interface Workpiece {
  readonly mesh: MeshGeometry;
  /** The size of the object's scale on each axis. */
  readonly stretch: Vec3;
  readonly symmetry: Symmetry;
  /** Call it before writing to these vertices. */
  preserve(start: number, end: number): void;
}

/** A brush during one stroke. */
export interface Tool {
  /** Applies a dab and its mirrored twins. */
  dab(dab: Dab): void;
  /** Updates what is derived from the dabs since the last call, and returns what they changed. */
  flush(): VertexRanges;
  /** The stroke is being kept. */
  end(): void;
}

export const times = (a: Vec3, b: Vec3): Vec3 => [a[0] * b[0], a[1] * b[1], a[2] * b[2]];
export const over = (a: Vec3, b: Vec3): Vec3 => [a[0] / b[0], a[1] / b[1], a[2] / b[2]];

/** The signs that turn a dab into each of its twins, starting with the dab itself. */
export function mirrorsOf(symmetry: Symmetry): Vec3[] {
  const signs = (axis: number): number[] => (symmetry[axis] ? [1, -1] : [1]);
  return signs(0).flatMap((x) => signs(1).flatMap((y) => signs(2).map((z): Vec3 => [x, y, z])));
}
