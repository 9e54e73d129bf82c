import { RUN_SHIFT, RUN_SIZE, type VertexSet } from '../mesh/vertex-set';
import {
  accumulate,
  BATCH_SIZE,
  batchOf,
  createAccumulator,
  type Accumulator,
  type Backdrop,
  type Batch,
} from './accumulate';
import type { PaintLayer } from './layer';

export type { Backdrop };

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

const PLAIN_SCRATCH = createAccumulator(false);
const GAIN_SCRATCH = createAccumulator(true);
const PICKS = new Uint32Array(BATCH_SIZE);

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
  for (let first = start; first < end; first += BATCH_SIZE)
    recompositeBatch(composite, layers, batchOf(first, Math.min(end, first + BATCH_SIZE)));
}

export function recompositeSet(
  composite: Composite,
  layers: readonly PaintLayer[],
  { runs, bits }: VertexSet,
): void {
  const picks = PICKS;
  let count = 0;
  for (let i = 0, size = runs.length; i < size; i += 1) {
    if (count + RUN_SIZE > BATCH_SIZE) {
      recompositeBatch(composite, layers, { base: 0, picks, count });
      count = 0;
    }
    for (let vertex = runs[i] << RUN_SHIFT, left = bits[runs[i]]; left !== 0; vertex += 1, left >>>= 1)
      if (left & 1) picks[count++] = vertex;
  }
  if (count > 0) recompositeBatch(composite, layers, { base: 0, picks, count });
}

function recompositeBatch(composite: Composite, layers: readonly PaintLayer[], batch: Batch): void {
  const sums = composite.gain ? GAIN_SCRATCH : PLAIN_SCRATCH;
  accumulate(sums, composite.backdrop, layers, batch);
  store(composite, sums, batch);
}

function store({ backdrop, offset, gain }: Composite, { colors, gains }: Accumulator, batch: Batch): void {
  const { base, picks, count } = batch;
  if (!gain || !gains) {
    for (let pick = 0, i = 0; pick < count; pick += 1, i += 3) {
      const at = (base + picks[pick]) * 4;
      offset[at] = colors[i] + 0.5;
      offset[at + 1] = colors[i + 1] + 0.5;
      offset[at + 2] = colors[i + 2] + 0.5;
    }
    return;
  }
  const under = backdrop.colors;
  for (let pick = 0, i = 0; pick < count; pick += 1) {
    for (let at = (base + picks[pick]) * 4, end = at + 3; at < end; at += 1, i += 1) {
      // Overlay can be steeper than bytes can say. The line is flattened, and still passes through the vertex's colour.
      const color = colors[i];
      const below = under[at];
      let slope = gains[i];
      if (slope > 1) slope = 1;
      if (slope * below > color) slope = color / below;
      const byte = (slope * 255 + 0.5) | 0;
      const rest = color - (byte * below) / 255;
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
