import type { Vec3 } from '../math/vector';
import { sidesOf } from './modifiers/mirror-plane';
import type { Modifier } from './modifiers/modifier';

/** Per vertex, a bit for each axis whose Mirror plane it lies on. */
export type Seam = Uint8Array;

export function seamOf(positions: Float32Array, modifiers: readonly Modifier[]): Seam {
  const count = positions.length / 3;
  const seam = new Uint8Array(count);
  for (const modifier of modifiers) {
    if (modifier.type !== 'mirror' || !modifier.enabled) continue;
    const sides = sidesOf(positions, modifier.axis);
    const bit = 1 << modifier.axis;
    for (let vertex = 0; vertex < count; vertex++) if (sides[vertex] === 0) seam[vertex] |= bit;
  }
  return seam;
}

/** A step without its parts across the planes named in `bits`. */
export function alongPlanes(step: Vec3, bits: number): Vec3 {
  return bits === 0 ? step : [bits & 1 ? 0 : step[0], bits & 2 ? 0 : step[1], bits & 4 ? 0 : step[2]];
}
