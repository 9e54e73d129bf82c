import { RUN_SHIFT, type VertexSet } from '../mesh/vertex-set';
import { blendChannel, blendSlope, isShown } from './blend';
import type { PaintLayer } from './layer';

/** What lies under Base, as sRGB r, g, b, a bytes: one colour for the whole mesh, or one per vertex. */
export interface Backdrop {
  readonly colors: Uint8Array;
  readonly varies: boolean;
}

/**
 * The layers flattened for drawing, as sRGB r, g, b, a bytes per vertex (a is unused). A pixel's colour is
 * `offset + gain x backdrop`, which keeps a texture's detail under the paint. Over a backdrop of one colour
 * there is no `gain`, and `offset` is the colour itself.
 */
export interface Composite {
  readonly backdrop: Backdrop;
  readonly offset: Uint8Array;
  readonly gain: Uint8Array | null;
}

/** Unrounded colours and gains of a short run of vertices: r, g, b each, colours from 0 to 255. */
export interface Accumulator {
  readonly colors: Float32Array;
  readonly gains: Float32Array | null;
}

export const RUN_LENGTH = 1024;

export function createAccumulator(withGains: boolean): Accumulator {
  const size = RUN_LENGTH * 3;
  return { colors: new Float32Array(size), gains: withGains ? new Float32Array(size) : null };
}

const PLAIN_SCRATCH = createAccumulator(false);
const GAIN_SCRATCH = createAccumulator(true);

export function createComposite(layers: readonly PaintLayer[], backdrop: Backdrop): Composite {
  const size = layers[0].colors.length;
  const composite = {
    backdrop,
    offset: new Uint8Array(size),
    gain: backdrop.varies ? new Uint8Array(size) : null,
  };
  recomposite(composite, layers, 0, size / 4);
  return composite;
}

export function recomposite(
  composite: Composite,
  layers: readonly PaintLayer[],
  start: number,
  end: number,
): void {
  const sums = composite.gain ? GAIN_SCRATCH : PLAIN_SCRATCH;
  const shown = layers.filter(isShown);
  for (let first = start; first < end; first += RUN_LENGTH) {
    const last = Math.min(end, first + RUN_LENGTH);
    loadBackdrop(sums, composite.backdrop, first, last);
    for (const layer of shown) accumulate(sums, layer, first, last);
    store(composite, sums, first, last);
  }
}

export function recompositeSet(composite: Composite, layers: readonly PaintLayer[], set: VertexSet): void {
  for (const run of set.runs) {
    const bits = set.bits[run];
    const start = run << RUN_SHIFT;
    recomposite(composite, layers, start + 31 - Math.clz32(bits & -bits), start + 32 - Math.clz32(bits));
  }
}

export function loadBackdrop(
  { colors, gains }: Accumulator,
  backdrop: Backdrop,
  start: number,
  end: number,
): void {
  const source = backdrop.colors;
  const step = backdrop.varies ? 4 : 0;
  for (let i = 0, size = (end - start) * 3, at = start * step; i < size; i += 3, at += step) {
    colors[i] = source[at];
    colors[i + 1] = source[at + 1];
    colors[i + 2] = source[at + 2];
  }
  gains?.fill(1, 0, (end - start) * 3);
}

/** Lays one layer over the run of vertices that the accumulator holds. */
export function accumulate(
  { colors, gains }: Accumulator,
  layer: PaintLayer,
  start: number,
  end: number,
): void {
  const { blend, colors: paint } = layer;
  const mask = layer.mask?.enabled ? layer.mask.values : null;
  const perAlpha = layer.opacity / 25_500 / (mask ? 255 : 1);
  for (let vertex = start; vertex < end; vertex++) {
    const at = vertex * 4;
    const alpha = paint[at + 3];
    if (alpha === 0) continue;
    const coverage = alpha * perAlpha * (mask ? mask[vertex] : 1);
    for (let channel = 0, i = (vertex - start) * 3; channel < 3; channel++, i++) {
      const below = colors[i];
      const color = paint[at + channel];
      colors[i] =
        below + ((blend === 'normal' ? color : blendChannel(blend, below, color)) - below) * coverage;
      if (gains) gains[i] *= 1 + (blendSlope(blend, below, color) - 1) * coverage;
    }
  }
}

function store(
  { backdrop, offset, gain }: Composite,
  { colors, gains }: Accumulator,
  start: number,
  end: number,
): void {
  const size = (end - start) * 3;
  if (!gain || !gains) {
    for (let i = 0, at = start * 4; i < size; i += 3, at += 4) {
      offset[at] = colors[i] + 0.5;
      offset[at + 1] = colors[i + 1] + 0.5;
      offset[at + 2] = colors[i + 2] + 0.5;
    }
    return;
  }
  const under = backdrop.colors;
  for (let i = 0, at = start * 4; i < size; at++) {
    for (let channel = 0; channel < 3; channel++, i++, at++) {
      // Overlay can be steeper than bytes can say. The line is flattened, and still passes through the vertex's colour.
      const color = colors[i];
      let slope = gains[i] < 1 ? gains[i] : 1;
      if (slope * under[at] > color) slope = color / under[at];
      const byte = (slope * 255 + 0.5) | 0;
      const rest = color - (byte * under[at]) / 255;
      gain[at] = byte;
      offset[at] = rest > 0 ? rest + 0.5 : 0;
    }
  }
}

/** Every vertex's unlit colour, as opaque sRGB r, g, b, a bytes. */
export function flatten(layers: readonly PaintLayer[], backdrop: Backdrop): Uint8Array {
  const size = layers[0].colors.length;
  const offset = new Uint8Array(size).fill(255);
  recomposite({ backdrop, offset, gain: null }, layers, 0, size / 4);
  return offset;
}
