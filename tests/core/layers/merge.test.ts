import { finish } from '@sculpt/core/jobs/job';
import { flatten } from '@sculpt/core/layers/composite';
import { BLEND_MODES, createLayer } from '@sculpt/core/layers/layer';
import { mergeDown, mergeVisible } from '@sculpt/core/layers/merge';
import { expect, test } from 'vitest';
import { largestDifference, randomBackdrop, randomLayer } from '../support/layers';
import { seededRandom } from '../support/random';

const VERTICES = 2500;
const PAIRS = BLEND_MODES.flatMap((lower) => BLEND_MODES.map((upper) => [lower, upper] as const));

test.each(PAIRS)('merging %s under %s keeps the picture', (lower, upper) => {
  const random = seededRandom(lower.length * 31 + upper.charCodeAt(0));
  const layers = [
    randomLayer('base', VERTICES, random, { mask: null }),
    randomLayer('lower', VERTICES, random, { blend: lower }),
    randomLayer('upper', VERTICES, random, { blend: upper }),
    randomLayer('top', VERTICES, random, { blend: 'screen' }),
  ];
  const backdrop = randomBackdrop(VERTICES, random);
  const merged = finish(mergeDown(layers, 'upper', backdrop));

  expect(merged.layers.map(({ id }) => id)).toEqual(['base', 'lower', 'top']);
  expect(merged.layers[1]).toMatchObject({ opacity: 100, mask: null });
  expect(largestDifference(flatten(merged.layers, backdrop), flatten(layers, backdrop))).toBeLessThanOrEqual(
    1,
  );

  const isExactAnywhere = lower === upper && ['normal', 'multiply', 'screen'].includes(lower);
  expect(merged.flattensDetail).toBe(!isExactAnywhere);
  expect(merged.layers[1].blend).toBe(isExactAnywhere ? lower : 'normal');
  if (!isExactAnywhere) return;
  const other = randomBackdrop(VERTICES, random);
  const [before, after] = [layers.slice(1, 3), merged.layers.slice(1, 2)];
  expect(largestDifference(flatten(after, other), flatten(before, other))).toBeLessThanOrEqual(1);
});

test.each([1, 2, 3, 4, 5, 6])('Merge Visible keeps the picture and every hidden layer (seed %i)', (seed) => {
  const random = seededRandom(seed);
  const layers = [0, 1, 2, 3, 4].map((i) =>
    randomLayer(`${i}`, VERTICES, random, { visible: i % 3 !== seed % 3 }),
  );
  const backdrop = randomBackdrop(VERTICES, random);
  const merged = finish(mergeVisible(layers, backdrop)).layers;

  expect(merged.filter(({ visible }) => visible).map(({ id }) => id)).toEqual([
    layers.find(({ visible }) => visible)!.id,
  ]);
  expect(merged.filter(({ visible }) => !visible)).toEqual(layers.filter(({ visible }) => !visible));
  expect(largestDifference(flatten(merged, backdrop), flatten(layers, backdrop))).toBeLessThanOrEqual(1);
});

test('no detail is flattened where opaque paint already hides the texture', () => {
  const random = seededRandom(9);
  const base = createLayer('base', 'Base', new Uint8Array(VERTICES * 4).fill(255));
  const shade = randomLayer('shade', VERTICES, random, { blend: 'overlay' });
  expect(finish(mergeDown([base, shade], 'shade', randomBackdrop(VERTICES, random))).flattensDetail).toBe(
    false,
  );
});

test('merges that make no sense are refused with a reason', () => {
  const random = seededRandom(1);
  const layers = [randomLayer('base', 4, random), randomLayer('top', 4, random, { visible: false })];
  const backdrop = randomBackdrop(4, random);
  expect(() => finish(mergeDown(layers, 'base', backdrop))).toThrow('Base has no layer below it.');
  expect(() => finish(mergeDown(layers, 'top', backdrop))).toThrow('Show both layers');
  expect(() => finish(mergeVisible(layers, backdrop))).toThrow('two visible layers');
});
