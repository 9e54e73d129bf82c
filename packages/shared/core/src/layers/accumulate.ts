import { wordsOf } from '../math/bytes';
import { countingUp } from '../mesh/rebuild';
import { blendChannel, blendSlope, isShown } from './blend';
import { BLEND_MODES, type PaintLayer } from './layer';

/** What lies under Base, as sRGB r, g, b, a bytes: one colour for the whole mesh, or one per vertex. */
export interface Backdrop {
  readonly colors: Uint8Array;
  readonly varies: boolean;
}

/** Unrounded colours and gains of a batch of vertices: r, g, b each, colours from 0 to 255. */
export interface Accumulator {
  readonly colors: Float32Array;
  readonly gains: Float32Array | null;
}

export const BATCH_SIZE = 1024;

/** At most `BATCH_SIZE` vertices: `base` plus each of the first `count` picks. */
export interface Batch {
  readonly base: number;
  readonly picks: Uint32Array;
  readonly count: number;
}

const CONSECUTIVE = countingUp(BATCH_SIZE);

export const batchOf = (start: number, end: number): Batch => ({
  base: start,
  picks: CONSECUTIVE,
  count: end - start,
});

export function createAccumulator(withGains: boolean): Accumulator {
  const size = BATCH_SIZE * 3;
  return { colors: new Float32Array(size), gains: withGains ? new Float32Array(size) : null };
}

/** Lays layers over a backdrop or, without one, over what the accumulator already holds. */
export function accumulate(
  { colors, gains }: Accumulator,
  backdrop: Backdrop | null,
  layers: readonly PaintLayer[],
  { base, picks, count }: Batch,
): void {
  const shown = layers.filter(isShown);
  const paints = shown.map((layer) => wordsOf(layer.colors));
  const masks = shown.map(({ mask }) => (mask?.enabled ? mask.values : null));
  const perAlphas = shown.map(({ opacity }) => opacity / 25_500);
  const modes = shown.map(({ blend }) => BLEND_MODES.indexOf(blend));
  const hasMasks = masks.some((mask) => mask !== null);
  const isSolid = (layer: PaintLayer): boolean =>
    layer.blend === 'normal' && layer.opacity === 100 && !layer.mask?.enabled;
  // Where the topmost solid layer is opaque, nothing under it shows.
  const topSolid = shown.map(isSolid).lastIndexOf(true);
  const solid = topSolid > 0 ? paints[topSolid] : null;
  const under = backdrop ? backdrop.colors : colors;
  const step = backdrop?.varies ? 4 : 0;
  const depth = shown.length;
  // Their places in `BLEND_MODES`: numbers compare far faster than names.
  const normal = 0;
  const multiply = 1;
  const screen = 2;
  const overlay = 3;
  for (let pick = 0, to = 0; pick < count; pick += 1, to += 3) {
    const vertex = base + picks[pick];
    const from = backdrop ? vertex * step : to;
    let r = under[from];
    let g = under[from + 1];
    let b = under[from + 2];
    let gainR = 1;
    let gainG = 1;
    let gainB = 1;
    for (let layer = solid && solid[vertex] >>> 24 > 254 ? topSolid : 0; layer < depth; layer += 1) {
      const paint = paints[layer][vertex];
      const coverage =
        (paint >>> 24) *
        (hasMasks ? (perAlphas[layer] * (masks[layer]?.[vertex] ?? 255)) / 255 : perAlphas[layer]);
      // Every value is set before any branch: Hermes copies the others around on each turn of the loop.
      const mode = modes[layer];
      const red = paint & 255;
      const green = (paint >> 8) & 255;
      const blue = (paint >> 16) & 255;
      const kept = 1 - coverage;
      const share = coverage / 255;
      if (coverage <= 0) continue;
      if (mode <= normal) {
        r = r * kept + red * coverage;
        g = g * kept + green * coverage;
        b = b * kept + blue * coverage;
        gainR *= kept;
        gainG *= kept;
        gainB *= kept;
      } else if (mode <= multiply) {
        r *= kept + red * share;
        g *= kept + green * share;
        b *= kept + blue * share;
        if (!gains) continue;
        gainR *= kept + red * share;
        gainG *= kept + green * share;
        gainB *= kept + blue * share;
      } else if (mode <= screen) {
        r += (255 - r) * red * share;
        g += (255 - g) * green * share;
        b += (255 - b) * blue * share;
        if (!gains) continue;
        gainR *= 1 - red * share;
        gainG *= 1 - green * share;
        gainB *= 1 - blue * share;
      } else {
        if (gains) {
          gainR *= 1 + (blendSlope(mode > overlay, r, red) - 1) * coverage;
          gainG *= 1 + (blendSlope(mode > overlay, g, green) - 1) * coverage;
          gainB *= 1 + (blendSlope(mode > overlay, b, blue) - 1) * coverage;
        }
        r += (blendChannel(mode > overlay, r, red) - r) * coverage;
        g += (blendChannel(mode > overlay, g, green) - g) * coverage;
        b += (blendChannel(mode > overlay, b, blue) - b) * coverage;
      }
    }
    colors[to] = r;
    colors[to + 1] = g;
    colors[to + 2] = b;
    if (!gains) continue;
    gains[to] = backdrop ? gainR : gains[to] * gainR;
    gains[to + 1] = backdrop ? gainG : gains[to + 1] * gainG;
    gains[to + 2] = backdrop ? gainB : gains[to + 2] * gainB;
  }
}
