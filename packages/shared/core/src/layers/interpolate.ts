import { inChunks, type Job } from '../jobs/job';
import { wordsOf } from '../math/bytes';
import type { Weights } from '../mesh/rebuild';

const CHUNK = 32_768;

/** New element i takes row `order[i]` of the weights, or row i when there is no order. */
export interface Blend extends Weights {
  readonly order: Uint32Array | null;
}

type Kernel<Values> = (old: Values, blended: Values, blend: Blend, start: number, end: number) => void;

function* run<Values>(kernel: Kernel<Values>, old: Values, blended: Values, blend: Blend): Job<Values> {
  yield* inChunks(blend.starts.length - 1, CHUNK, (start, end) => kernel(old, blended, blend, start, end));
  return blended;
}

/** Colour is weighted by alpha, so that paint gets no dark fringe from its transparent neighbours. */
export function* blendColors(old: Uint8Array, blend: Blend): Job<Uint8Array> {
  const words = wordsOf(old);
  const blended = new Int32Array(blend.starts.length - 1);
  if (!isBlank(words)) yield* run(mixColors, words, blended, blend);
  return new Uint8Array(blended.buffer);
}

export function* blendBytes(old: Uint8Array, blend: Blend): Job<Uint8Array> {
  const blended: Uint8Array = new Uint8Array(blend.starts.length - 1);
  return isBlank(old) ? blended : yield* run(mixBytes, old, blended, blend);
}

export function blendUvs(old: Float32Array, blend: Blend): Job<Float32Array> {
  return run(mixUvs, old, new Float32Array((blend.starts.length - 1) * 2), blend);
}

function isBlank(values: Int32Array | Uint8Array): boolean {
  for (let i = 0, count = values.length; i < count; i++) if (values[i] !== 0) return false;
  return true;
}

function mixColors(old: Int32Array, blended: Int32Array, blend: Blend, start: number, end: number): void {
  const { starts, sources, shares, order } = blend;
  for (let element = start; element < end; element++) {
    const row = order === null ? element : order[element];
    const first = starts[row];
    const last = starts[row + 1];
    const lead = old[sources[first]];
    let i = first + 1;
    let other = lead;
    while (i < last && (other = old[sources[i]]) === lead) i++;
    if (i === last) {
      if (lead !== 0) blended[element] = lead;
      continue;
    }
    if (last - first === 2 && (lead ^ other) >>> 24 === 0 && shares[first] === 0.5) {
      // The middle of an edge at one alpha: the mean of all four bytes at once, rounded up.
      blended[element] = (lead | other) - (((lead ^ other) & 0xfefefe) >> 1);
      continue;
    }
    let red = 0;
    let green = 0;
    let blue = 0;
    let alpha = 0;
    for (i = first; i < last; i++) {
      const color = old[sources[i]];
      const weight = shares[i] * (color >>> 24);
      red += (color & 255) * weight;
      green += ((color >> 8) & 255) * weight;
      blue += ((color >> 16) & 255) * weight;
      alpha += weight;
    }
    if (alpha === 0) continue;
    blended[element] =
      (red / alpha + 0.5) |
      ((green / alpha + 0.5) << 8) |
      ((blue / alpha + 0.5) << 16) |
      ((alpha + 0.5) << 24);
  }
}

function mixBytes(old: Uint8Array, blended: Uint8Array, blend: Blend, start: number, end: number): void {
  const { starts, sources, shares, order } = blend;
  for (let element = start; element < end; element++) {
    const row = order === null ? element : order[element];
    let sum = 0.5;
    for (let i = starts[row], last = starts[row + 1]; i < last; i++) sum += old[sources[i]] * shares[i];
    blended[element] = sum;
  }
}

function mixUvs(old: Float32Array, blended: Float32Array, blend: Blend, start: number, end: number): void {
  const { starts, sources, shares } = blend;
  for (let corner = start; corner < end; corner++) {
    let u = 0;
    let v = 0;
    for (let i = starts[corner], last = starts[corner + 1]; i < last; i++) {
      const at = sources[i] * 2;
      const share = shares[i];
      u += old[at] * share;
      v += old[at + 1] * share;
    }
    blended[corner * 2] = u;
    blended[corner * 2 + 1] = v;
  }
}
