import { edgesOf } from '../../mesh/edges';
import { faceCount, vertexCount, type MeshGeometry } from '../../mesh/mesh';
import type { Modifier } from './modifier';
import { savedSurfaceOf } from './stack';

/** The counts of a mesh that need not exist. The first two are functions, since they may cost an edge table. */
export interface MeshSize {
  readonly vertices: () => number;
  readonly edges: () => number;
  readonly faces: number;
  readonly corners: number;
}

export function sizeOf(mesh: MeshGeometry): MeshSize {
  return {
    vertices: () => vertexCount(mesh),
    edges: () => edgesOf(mesh).count,
    faces: faceCount(mesh),
    corners: mesh.corners.length,
  };
}

export const trianglesOf = ({ faces, corners }: MeshSize): number => corners - 2 * faces;

export function subdividedSize(size: MeshSize, levels: number): MeshSize {
  if (levels <= 0) return size;
  const once = {
    vertices: (): number => size.vertices() + size.edges() + size.faces,
    edges: (): number => size.edges() * 2 + size.corners,
    faces: size.corners,
    corners: size.corners * 4,
  };
  return subdividedSize(once, levels - 1);
}

/**
 * The size of the source, and after each enabled modifier. Mirror counts its seam twice, so that no stroke can
 * take a project past a limit by opening it.
 */
export function stackSizes(source: MeshSize, modifiers: readonly Modifier[]): MeshSize[] {
  const sizes = [source];
  for (const modifier of modifiers) {
    if (modifier.enabled) sizes.push(sizeAfter(sizes[sizes.length - 1], modifier));
  }
  return sizes;
}

function sizeAfter(size: MeshSize, modifier: Modifier): MeshSize {
  if (modifier.type === 'subsurf') return subdividedSize(size, modifier.levels);
  if (modifier.type === 'mirror') return timesOver(size, 2);
  if (modifier.type === 'array') return timesOver(size, modifier.count);
  const saved = savedSurfaceOf(modifier);
  return saved ? sizeOf(saved.mesh) : size;
}

function timesOver({ vertices, edges, faces, corners }: MeshSize, copies: number): MeshSize {
  return {
    vertices: () => vertices() * copies,
    edges: () => edges() * copies,
    faces: faces * copies,
    corners: corners * copies,
  };
}

/** A stack that passes through no more corners than this is worked out within a frame or two on a phone. */
const LIGHT_CORNERS = 40_000;

export function isLight(source: MeshSize, modifiers: readonly Modifier[]): boolean {
  return stackSizes(source, modifiers).every(({ corners }) => corners <= LIGHT_CORNERS);
}
