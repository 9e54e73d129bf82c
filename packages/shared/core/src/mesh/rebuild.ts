import type { MeshGeometry } from './mesh';

/** Row i, from `starts[i]` up to `starts[i + 1]`, lists the old elements that new element i blends. Its shares sum to 1. */
export interface Weights {
  readonly starts: Uint32Array;
  readonly sources: Uint32Array;
  readonly shares: Float32Array;
}

export const NEW_SMOOTH_EDGE = -1;
export const NEW_HARD_EDGE = -2;

/**
 * What every change of topology returns: the new geometry, in any vertex order, and where each part of it came
 * from. `remapSurface` carries everything else over.
 */
export interface Rebuild extends MeshGeometry {
  readonly vertexWeights: Weights;
  /** May be null only when the old mesh has no UVs and no tints. */
  readonly cornerWeights: Weights | null;
  /** The old face whose material each new face takes. */
  readonly faceSources: Uint32Array;
  /** Per new corner, the old corner whose edge its edge continues, or `NEW_SMOOTH_EDGE` or `NEW_HARD_EDGE`. */
  readonly edgeSources: Int32Array;
}
