import { expect, test } from '@jest/globals';

import { readHex } from '../../packages/expo/src/components/color-text';
import { formatNumber, readNumber } from '../../packages/expo/src/components/number-text';
import { SHORTCUTS } from '../../packages/expo/src/features/shortcuts/shortcuts';
import { chordOf } from '../../packages/expo/src/lib/chords';

test.each([
  ['-2,5', -2.5],
  ['−2.5', -2.5],
  [' .5 ', 0.5],
  ['3.', 3],
  ['1e-3', 0.001],
  ['90°', 90],
])('"%s" is a number', (text, value) => {
  expect(readNumber(text, { unit: '°' })).toEqual({ value });
});

test.each(['', '-', '1,2,3', '1.000,5', '0x10', 'Infinity', '1e99', '12 apples'])(
  '"%s" is refused',
  (text) => {
    expect(readNumber(text, {})).toHaveProperty('error');
  },
);

test('a refusal says what would be taken', () => {
  const percent = { min: 0, max: 100, integer: true };
  expect(readNumber('101', percent)).toEqual({ error: 'Enter 0 to 100.' });
  expect(readNumber('1,000', percent)).toEqual({ error: 'Enter a whole number.' });
  expect(readNumber('-1', { min: 0 })).toEqual({ error: 'Enter 0 or more.' });
});

test('numbers show without float noise, and small ones keep their digits', () => {
  expect([Math.fround(0.1), -1e-9, 0.000123, 1234.56789].map(formatNumber)).toEqual([
    '0.1',
    '0',
    '0.000123',
    '1234.568',
  ]);
});

test('hex colours are read with or without their mark', () => {
  expect(readHex('#ff8800')).toEqual({ value: [255, 136, 0] });
  expect(readHex('F80')).toEqual({ value: [255, 136, 0] });
  expect(readHex('ff88')).toHaveProperty('error');
});

test('chords follow the letter on the key, and the place of a digit', () => {
  expect(chordOf({ code: 'KeyW', character: 'z', ctrlKey: true })).toBe('Mod+Z');
  expect(chordOf({ code: 'KeyZ', character: 'я', metaKey: true, shiftKey: true })).toBe('Mod+Shift+Z');
  expect(chordOf({ code: 'Digit1', character: '&' })).toBe('1');
  expect(chordOf({ code: 'BracketLeft', character: 'ü' })).toBe('[');
});

test("Android's back button, key 4, is not the digit", () => {
  expect(chordOf({ code: '4', character: '' })).toBe('Unidentified');
});

test('no two shortcuts share a chord', () => {
  const chords = Object.values(SHORTCUTS).flatMap(({ keys }) => keys);
  expect(chords).toEqual([...new Set(chords)]);
});
