import { notAllowed } from '../errors/refusal';
import { inChunks, type Job } from '../jobs/job';
import { accumulate, BATCH_SIZE, batchOf, createAccumulator, type Backdrop } from './accumulate';
import { coverageAt } from './blend';
import type { BlendMode, PaintLayer } from './layer';

export interface Merged {
  readonly layers: readonly PaintLayer[];
  /** True when a texture or colour border showed through paint that will now hold it only at vertex detail. */
  readonly flattensDetail: boolean;
}

const plain = (byte: number): Backdrop => ({ colors: Uint8Array.of(byte, byte, byte, 255), varies: false });

/** Modes that merge with themselves exactly on any backdrop, each with the colour over which it shows unchanged. */
const NEUTRAL: Partial<Record<BlendMode, Backdrop>> = { multiply: plain(255), screen: plain(0) };

export function* mergeDown(layers: readonly PaintLayer[], layerId: string, backdrop: Backdrop): Job<Merged> {
  const index = layers.findIndex(({ id }) => id === layerId);
  if (index < 1) throw notAllowed('Base has no layer below it.');
  const pair = layers.slice(index - 1, index + 1);
  if (!pair.every(({ visible }) => visible)) throw notAllowed('Show both layers to merge them.');
  return yield* merge(layers, pair, backdrop);
}

export function* mergeVisible(layers: readonly PaintLayer[], backdrop: Backdrop): Job<Merged> {
  const visible = layers.filter((layer) => layer.visible);
  if (visible.length < 2) throw notAllowed('Merge Visible needs two visible layers.');
  return yield* merge(layers, visible, backdrop);
}

/**
 * Replaces `group` with one layer, in the place of its lowest, that gives the same picture. With B the colour
 * below the group, T the colour above it and a its coverage, that layer has alpha a and colour B + (T - B) / a.
 */
function* merge(
  layers: readonly PaintLayer[],
  group: readonly PaintLayer[],
  backdrop: Backdrop,
): Job<Merged> {
  const [lowest] = group;
  const sharedMode = group.every(({ blend }) => blend === lowest.blend) ? lowest.blend : null;
  const neutral = sharedMode && NEUTRAL[sharedMode];
  const under = neutral ? [] : layers.slice(0, layers.indexOf(lowest));
  const mayFlatten = backdrop.varies && !neutral;
  const sums = createAccumulator(mayFlatten);
  const colors = new Uint8Array(lowest.colors.length);
  let flattensDetail = false;

  yield* inChunks(colors.length / 4, BATCH_SIZE, (start, end) => {
    accumulate(sums, neutral || backdrop, under, batchOf(start, end));
    const below = sums.colors.slice();
    const uncovered = new Float32Array(end - start).fill(1);
    for (const layer of group) {
      if (sums.gains && layer.blend !== 'normal')
        flattensDetail ||= coversDetail(layer, sums.gains, start, end);
      accumulate(sums, null, [layer], batchOf(start, end));
      uncover(uncovered, layer, start, end);
    }
    solveColors(colors.subarray(start * 4, end * 4), below, sums.colors, uncovered);
  });

  const merged: PaintLayer = {
    ...lowest,
    blend: neutral ? lowest.blend : 'normal',
    opacity: 100,
    colors,
    mask: null,
  };
  const kept = layers.filter((layer) => layer === lowest || !group.includes(layer));
  return { layers: kept.map((layer) => (layer === lowest ? merged : layer)), flattensDetail };
}

function coversDetail(layer: PaintLayer, gains: Float32Array, start: number, end: number): boolean {
  for (let vertex = start, i = 0; vertex < end; vertex++, i += 3) {
    if (coverageAt(layer, vertex) * (gains[i] + gains[i + 1] + gains[i + 2]) > 1 / 255) return true;
  }
  return false;
}

function uncover(uncovered: Float32Array, layer: PaintLayer, start: number, end: number): void {
  const { colors } = layer;
  for (let vertex = start; vertex < end; vertex++) {
    if (colors[vertex * 4 + 3] !== 0) uncovered[vertex - start] *= 1 - coverageAt(layer, vertex);
  }
}

function solveColors(
  out: Uint8Array,
  below: Float32Array,
  above: Float32Array,
  uncovered: Float32Array,
): void {
  for (let vertex = 0, count = uncovered.length; vertex < count; vertex++) {
    const alpha = ((1 - uncovered[vertex]) * 255 + 0.5) | 0;
    if (alpha === 0) continue;
    for (let channel = 0, i = vertex * 3; channel < 3; channel++, i++) {
      const color = below[i] + ((above[i] - below[i]) * 255) / alpha;
      out[vertex * 4 + channel] = color < 0 ? 0 : color > 255 ? 255 : color + 0.5;
    }
    out[vertex * 4 + 3] = alpha;
  }
}
