import type { Surface } from '../../layers/surface';
import type { Axis, Vec3 } from '../../math/vector';

interface Common {
  readonly id: string;
  readonly enabled: boolean;
}

/** A slow modifier's output, kept in the project so that it opens fast and draws for everyone. */
export interface SavedResult {
  readonly surface: Surface;
  /** A fingerprint of what it was made from, which tells when it is out of date. */
  readonly madeFrom: string;
}

export interface MirrorModifier extends Common {
  readonly type: 'mirror';
  readonly axis: Axis;
}

export interface SubsurfModifier extends Common {
  readonly type: 'subsurf';
  readonly levels: number;
}

export interface ArrayModifier extends Common {
  readonly type: 'array';
  /** The source included. */
  readonly count: number;
  /** From each copy to the next, in the object's own units. */
  readonly offset: Vec3;
}

export interface SmoothModifier extends Common {
  readonly type: 'smooth';
  readonly iterations: number;
  readonly factor: number;
}

export interface BooleanModifier extends Common {
  readonly type: 'boolean';
  readonly operation: 'combine' | 'cut' | 'intersect';
  readonly operandId: string | null;
  readonly result: SavedResult | null;
}

export interface RemeshModifier extends Common {
  readonly type: 'remesh';
  /** Voxels along the longest side. */
  readonly resolution: number;
  readonly result: SavedResult | null;
}

export type Modifier =
  MirrorModifier | SubsurfModifier | ArrayModifier | SmoothModifier | BooleanModifier | RemeshModifier;
