import { wordsOf } from '../math/bytes';
import type { Composite } from './composite';

/** The picture `share` of the way from one composite to another over the same backdrop. */
export function mixComposites(from: Composite, to: Composite, share: number): Composite {
  const gain = from.gain && to.gain && mixBytes(from.gain, to.gain, share);
  return { backdrop: from.backdrop, offset: mixBytes(from.offset, to.offset, share), gain };
}

function mixBytes(from: Uint8Array, to: Uint8Array, share: number): Uint8Array {
  const mixed = from.slice();
  const words = new Int32Array(mixed.buffer);
  const targets = wordsOf(to);
  const toward = Math.round(share * 256);
  for (let i = 0, count = words.length, between = mixWords; i < count; i++) {
    const a = words[i];
    const b = targets[i];
    if (a !== b) words[i] = between(a, b, toward);
  }
  return mixed;
}

/** Mixes a vertex's four bytes as one word, two at a time. `toward` runs from 0, for `a`, to 256, for `b`. */
export function mixWords(a: number, b: number, toward: number): number {
  const away = 256 - toward;
  const even = (a & 0xff00ff) * away + (b & 0xff00ff) * toward + 0x800080;
  const odd = ((a >> 8) & 0xff00ff) * away + ((b >> 8) & 0xff00ff) * toward + 0x800080;
  return ((even >> 8) & 0xff00ff) | (odd & 0xff00ff00);
}
