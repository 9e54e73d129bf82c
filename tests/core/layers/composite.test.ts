import { createComposite, flatten } from '@sculpt/core/layers/composite';
import { createLayer, type PaintLayer } from '@sculpt/core/layers/layer';
import { describe, expect, test } from 'vitest';
import { largestDifference, randomBackdrop, randomLayer } from '../support/layers';
import { seededRandom } from '../support/random';

const FORMULAS = {
  normal: (_b, c) => c,
  multiply: (b, c) => b * c,
  screen: (b, c) => 1 - (1 - b) * (1 - c),
  overlay: (b, c) => (b < 0.5 ? 2 * b * c : 1 - 2 * (1 - b) * (1 - c)),
  add: (b, c) => Math.min(1, b + c),
};

function byFormula(layers: PaintLayer[], backdrop: Uint8Array) {
  return Array.from(backdrop, (byte, at) => {
    if (at % 4 === 3) return 255;
    const vertex = at >> 2;
    let below = byte / 255;
    for (const { visible, colors, opacity, mask, blend } of layers) {
      if (!visible) continue;
      const amount =
        (colors[vertex * 4 + 3] / 255) * (opacity / 100) * (mask?.enabled ? mask.values[vertex] / 255 : 1);
      below = below * (1 - amount) + FORMULAS[blend](below, colors[at] / 255) * amount;
    }
    return below * 255;
  });
}

function drawn({ offset, gain }, backdrop: Uint8Array) {
  return Array.from(backdrop, (byte, at) => (at % 4 === 3 ? 255 : offset[at] + (gain[at] * byte) / 255));
}

const VERTICES = 1500;
const white = { colors: Uint8Array.of(255, 255, 255, 255), varies: false };

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('seed %i', (seed) => {
  test('flattening follows the blend formulas, and so does what is drawn at each vertex', () => {
    const random = seededRandom(seed);
    const layers = [0, 1, 2, 3, 4].map((i) =>
      randomLayer(`${i}`, VERTICES, random, { visible: random() < 0.8 }),
    );
    const backdrop = randomBackdrop(VERTICES, random);
    const expected = byFormula(layers, backdrop.colors);
    expect(largestDifference(flatten(layers, backdrop), expected)).toBeLessThan(0.51);
    expect(
      largestDifference(drawn(createComposite(layers, backdrop), backdrop.colors), expected),
    ).toBeLessThan(0.51);
  });

  test('Normal, Multiply and Screen hold for every pixel of a texture, not only the one at the vertex', () => {
    const random = seededRandom(seed);
    const modes = ['normal', 'multiply', 'screen', 'normal'] as const;
    const layers = modes.map((blend) => randomLayer(blend, VERTICES, random, { blend }));
    const composite = createComposite(layers, randomBackdrop(VERTICES, random));
    const pixels = randomBackdrop(VERTICES, random).colors;
    expect(largestDifference(drawn(composite, pixels), byFormula(layers, pixels))).toBeLessThan(1.01);
  });
});

test('half-covering black over white is 128', () => {
  const black = { ...createLayer('a', 'Base', Uint8Array.of(0, 0, 0, 255)), opacity: 50 };
  expect([...flatten([black], white)]).toEqual([128, 128, 128, 255]);
});

test('grey multiplied over red is dark red', () => {
  const red = createLayer('a', 'Base', Uint8Array.of(255, 0, 0, 255));
  const grey: PaintLayer = {
    ...createLayer('b', 'Shade', Uint8Array.of(128, 128, 128, 255)),
    blend: 'multiply',
  };
  expect([...flatten([red, grey], white)]).toEqual([128, 0, 0, 255]);
});
