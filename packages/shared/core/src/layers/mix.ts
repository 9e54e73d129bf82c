import { wordsOf } from '../math/bytes';
import { firstBits, RUN_SIZE } from '../mesh/vertex-set';
import type { Composite } from './composite';

/** The picture `share` of the way from one composite to another over the same backdrop. */
export function mixComposites(from: Composite, to: Composite, share: number): Composite {
  const gain = from.gain && to.gain && mixBytes(from.gain, to.gain, share);
  return { backdrop: from.backdrop, offset: mixBytes(from.offset, to.offset, share), gain };
}

function mixBytes(from: Uint8Array, to: Uint8Array, share: number): Uint8Array {
  const mixed = from.slice();
  const words = wordsOf(mixed);
  const mix = { out: words, from: words, to: wordsOf(to) };
  const shares = new Uint8Array(RUN_SIZE).fill(Math.round(share * 255));
  for (let start = 0, count = words.length; start < count; start += RUN_SIZE)
    mixRun(mix, start, shares, firstBits(count - start));
  return mixed;
}

/** A vertex's four bytes are one word in each. */
export interface Mix {
  readonly out: Int32Array;
  readonly from: Int32Array;
  readonly to: Int32Array;
}

/** Mixes the vertices from `start` on that have a bit in `members`, each by its share of 255, two bytes at a time. */
export function mixRun({ out, from, to }: Mix, start: number, shares: Uint8Array, members: number): void {
  for (let i = 0, left = members; left !== 0; i += 1, left >>>= 1) {
    for (; !(left & 1); left >>>= 1) i += 1;
    const at = start + i;
    const a = from[at];
    const b = to[at];
    const share = shares[i];
    const toward = share + (share >> 7);
    const away = 256 - toward;
    const even = (a & 0xff00ff) * away + (b & 0xff00ff) * toward + 0x800080;
    const odd = ((a >> 8) & 0xff00ff) * away + ((b >> 8) & 0xff00ff) * toward + 0x800080;
    out[at] = ((even >> 8) & 0xff00ff) | (odd & 0xff00ff00);
  }
}
