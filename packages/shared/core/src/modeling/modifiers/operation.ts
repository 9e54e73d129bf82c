import type { Job } from '../../jobs/job';
import type { Mesh } from '../../mesh/mesh';
import type { Rebuild } from '../../mesh/rebuild';

/** What a modifier, or one level of it, does to one topology. */
export interface Outcome {
  /** The new topology, or only new positions when the vertices merely move. */
  readonly made: Rebuild | Float32Array;
  /** The positions of `made` for other input positions, or null when those call for another topology. */
  readonly move: (positions: Float32Array) => Job<Float32Array | null>;
}

export type Operation = (mesh: Mesh) => Job<Outcome>;
