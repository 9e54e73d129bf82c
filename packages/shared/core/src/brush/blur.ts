import type { Topology } from '../mesh/topology';
import type { Footprint } from './footprint';

/** Going the whole way to the neighbours' mean would let a grid of quads flip back and forth. */
const LARGEST_SHARE = 0.85;

/** Moves each vertex's bytes its weight's share of the way to its neighbours' mean. */
export type Blur = (values: Uint8Array, footprint: Footprint, topology: Topology) => void;

export const blurLevels: Blur = (values, { vertices, weights, count }, { neighbourStarts, neighbours }) => {
  const blurred = new Uint8Array(count);
  for (let i = 0; i < count; i++) {
    const vertex = vertices[i];
    const first = neighbourStarts[vertex];
    const end = neighbourStarts[vertex + 1];
    let change = 0;
    for (let slot = first; slot < end; slot++) change += values[neighbours[slot]] - values[vertex];
    blurred[i] = values[vertex] + (change * weights[i] * LARGEST_SHARE) / (end - first || 1) + 0.5;
  }
  for (let i = 0; i < count; i++) values[vertices[i]] = blurred[i];
};

/** Colours count by their alpha, so transparent vertices leave no dark fringe. */
export function colorBlur(isAlphaLocked: boolean): Blur {
  return (values, { vertices, weights, count }, { neighbourStarts, neighbours }) => {
    const words = new Int32Array(values.buffer, values.byteOffset, values.length / 4);
    const blurred = new Int32Array(count);
    for (let i = 0, largest = LARGEST_SHARE, locked = isAlphaLocked; i < count; i++) {
      const vertex = vertices[i];
      const own = words[vertex];
      const first = neighbourStarts[vertex];
      const end = neighbourStarts[vertex + 1];
      const ownAlpha = own >>> 24;
      blurred[i] = own;
      let slot = first;
      while (slot < end && words[neighbours[slot]] === own) slot++;
      if (slot === end || (locked && ownAlpha === 0)) continue;
      let r = 0;
      let g = 0;
      let b = 0;
      let a = 0;
      for (slot = first; slot < end; slot++) {
        const other = words[neighbours[slot]];
        const alpha = other >>> 24;
        r += (other & 255) * alpha;
        g += ((other >> 8) & 255) * alpha;
        b += ((other >> 16) & 255) * alpha;
        a += alpha;
      }
      const each = (weights[i] * largest) / (end - first);
      const kept = (1 - weights[i] * largest) * ownAlpha;
      const alpha = kept + a * each;
      if (alpha === 0) continue;
      blurred[i] =
        (((own & 255) * kept + r * each) / alpha + 0.5) |
        (((((own >> 8) & 255) * kept + g * each) / alpha + 0.5) << 8) |
        (((((own >> 16) & 255) * kept + b * each) / alpha + 0.5) << 16) |
        ((locked ? ownAlpha : alpha + 0.5) << 24);
    }
    for (let i = 0; i < count; i++) words[vertices[i]] = blurred[i];
  };
}
