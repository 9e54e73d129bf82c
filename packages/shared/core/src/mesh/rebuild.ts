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
  /** May be null only when the old mesh has no tints, and its UVs are absent or given in `blendedUvs`. */
  readonly cornerWeights: Weights | null;
  /** What the corner weights make of the UVs, from an operation so regular that it can skip listing them. */
  readonly blendedUvs?: Float32Array | null;
  /** The old face whose material each new face takes. */
  readonly faceSources: Uint32Array;
  /**
   * Per new corner, the old corner whose edge its edge continues, or `NEW_SMOOTH_EDGE` or `NEW_HARD_EDGE`.
   * It may be empty when every edge is smooth.
   */
  readonly edgeSources: Int32Array;
  /** True when the vertices have inherited the old mesh's spatial order, and need no sorting. */
  readonly isOrdered?: boolean;
}

/** The numbers from 0 up to `count`. */
export function countingUp(count: number): Uint32Array {
  const numbers = new Uint32Array(count);
  for (let i = 0; i < count; i++) numbers[i] = i;
  return numbers;
}

/** Each new element is a plain copy of one old one. */
export function copyWeights(sources: Uint32Array): Weights {
  return {
    starts: countingUp(sources.length + 1),
    sources,
    shares: new Float32Array(sources.length).fill(1),
  };
}

export function emptyWeights(rows: number, entries: number): Weights {
  return {
    starts: new Uint32Array(rows + 1),
    sources: new Uint32Array(entries),
    shares: new Float32Array(entries),
  };
}

/** A new array of the same type: `head`, then `tail`. */
export function extended<Values extends Uint32Array | Int32Array | Float32Array>(
  head: Values,
  tail: readonly number[],
): Values {
  const values = new (head.constructor as new (size: number) => Values)(head.length + tail.length);
  values.set(head);
  values.set(tail, head.length);
  return values;
}
