import { Inflate, strFromU8 } from 'fflate';
import type { Job } from '../../../jobs/job';
import { viewOf } from '../../../math/bytes';
import { settled, type ByteSource } from '../bytes';
import { damaged } from '../damaged';
import { crc32 } from './crc';
import {
  DEFLATED,
  DIRECTORY_ENTRY,
  END,
  END_64,
  END_64_LOCATOR,
  FULL_16,
  FULL_32,
  LOCAL_HEADER,
  STORED,
} from './records';

const READ_AHEAD = 32 * 1024;
const STORED_PIECE = 512 * 1024;
/** Deflate can swell a piece a thousandfold, so these stay small. */
const DEFLATED_PIECE = 4 * 1024;
const MOST_SWELLING = 1032;
const MOST_ENTRIES = 2_000_000;
const CUT_SHORT = 'The file is cut short or damaged.';

export interface ZipEntry {
  readonly name: string;
  readonly size: number;
  readonly crc: number;
  readonly method: number;
  readonly isEncrypted: boolean;
  readonly packedSize: number;
  readonly position: number;
}

/** Reads a zip by its directory alone, so data descriptors and local sizes do not matter. */
export class ZipReader {
  private readonly source: ByteSource;
  private window: Uint8Array = new Uint8Array(0);
  private windowStart = 0;

  constructor(source: ByteSource) {
    this.source = source;
  }

  /** Stops early once `isEnough` says so. */
  *entries(isEnough?: (found: ReadonlyMap<string, ZipEntry>) => boolean): Job<Map<string, ZipEntry>> {
    const { start, count } = yield* this.directory();
    if (count > MOST_ENTRIES) throw damaged('The zip holds too many entries.');
    const found = new Map<string, ZipEntry>();
    for (let index = 0, position = start; index < count && !isEnough?.(found); index++) {
      const fixed = yield* this.record(DIRECTORY_ENTRY, position);
      const nameSize = fixed.getUint16(28, true);
      const rest = yield* this.range(position + DIRECTORY_ENTRY.size, nameSize + fixed.getUint16(30, true));
      const entry = parseEntry(fixed, rest.subarray(0, nameSize), viewOf(rest.subarray(nameSize)));
      if (found.has(entry.name)) throw damaged(`The zip holds ${entry.name} twice.`);
      found.set(entry.name, entry);
      position += DIRECTORY_ENTRY.size + rest.length + fixed.getUint16(32, true);
      if (index % 64 === 63) yield index / count;
    }
    return found;
  }

  /** The entry's checked bytes, in a buffer of their own. */
  *unpack(entry: ZipEntry): Job<Uint8Array<ArrayBuffer>> {
    const { name, size, packedSize, method } = entry;
    if (entry.isEncrypted) throw damaged('The zip is protected by a password.');
    if (method !== STORED && method !== DEFLATED)
      throw damaged('The zip uses a compression other than Deflate.');
    const header = yield* this.record(LOCAL_HEADER, entry.position);
    const start =
      entry.position + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
    const isPossible = method === STORED ? size === packedSize : size <= packedSize * MOST_SWELLING;
    if (!isPossible || start + packedSize > this.source.size) throw damaged(`${name} has the wrong size.`);

    const bytes = new Uint8Array(size);
    let filled = 0;
    let crc = 0;
    const take = (piece: Uint8Array): void => {
      bytes.set(piece, filled);
      filled += piece.length;
      crc = crc32(piece, crc);
    };
    const inflater = method === DEFLATED ? new Inflate(take) : null;
    const step = inflater ? DEFLATED_PIECE : STORED_PIECE;
    for (let done = 0; done < packedSize; done += step) {
      const piece = yield* this.range(start + done, Math.min(step, packedSize - done));
      try {
        if (inflater) inflater.push(piece, done + step >= packedSize);
        else take(piece);
      } catch {
        throw damaged(`${name} is damaged.`);
      }
      yield done / packedSize;
    }
    if (filled !== size || crc !== entry.crc) throw damaged(`${name} is damaged.`);
    return bytes;
  }

  private *directory(): Job<{ start: number; count: number }> {
    const position = (yield* this.findEnd(1024)) ?? (yield* this.findEnd(END.size + FULL_16));
    if (position === null) throw damaged('The file is cut short, or is not a project.');
    const end = yield* this.record(END, position);
    const [count, start] = [end.getUint16(10, true), end.getUint32(16, true)];
    if (count !== FULL_16 && start !== FULL_32) return { start, count };
    const locator = yield* this.record(END_64_LOCATOR, position - END_64_LOCATOR.size);
    const wide = yield* this.record(END_64, getUint64(locator, 8));
    return { start: getUint64(wide, 48), count: getUint64(wide, 32) };
  }

  private *findEnd(reach: number): Job<number | null> {
    const start = Math.max(0, this.source.size - reach);
    const tail = viewOf(yield* this.range(start, this.source.size - start));
    for (let at = tail.byteLength - END.size; at >= 0; at--)
      if (tail.getUint32(at, true) === END.signature) return start + at;
    return null;
  }

  private *record({ signature, size }: { signature: number; size: number }, position: number): Job<DataView> {
    const view = viewOf(yield* this.range(position, size));
    if (view.getUint32(0, true) !== signature) throw damaged(CUT_SHORT);
    return view;
  }

  private *range(position: number, length: number): Job<Uint8Array> {
    if (position < 0 || position + length > this.source.size) throw damaged(CUT_SHORT);
    if (position < this.windowStart || position + length > this.windowStart + this.window.length) {
      const wanted = Math.min(Math.max(length, READ_AHEAD), this.source.size - position);
      this.window = yield* settled(this.source.read(position, wanted));
      this.windowStart = position;
      if (this.window.length < length) throw damaged(CUT_SHORT);
    }
    const at = position - this.windowStart;
    return this.window.subarray(at, at + length);
  }
}

function parseEntry(fixed: DataView, nameBytes: Uint8Array, extras: DataView): ZipEntry {
  // Some Windows tools write backslashes.
  const name = strFromU8(nameBytes, true).replace(/\\/g, '/');
  if (/^\/|(^|\/)\.\.(\/|$)/.test(name)) throw damaged('The zip has an entry that points outside it.');
  const wide = wideValues(extras);
  const [size, packedSize, position] = [24, 20, 42].map((at) => {
    const value = fixed.getUint32(at, true);
    return value === FULL_32 ? (wide.shift() ?? value) : value;
  });
  const isEncrypted = (fixed.getUint16(8, true) & 1) === 1;
  const [method, crc] = [fixed.getUint16(10, true), fixed.getUint32(16, true)];
  return { name, size, packedSize, position, isEncrypted, method, crc };
}

/** The values of the zip64 extra field. */
function wideValues(extras: DataView): number[] {
  for (let at = 0; at + 4 <= extras.byteLength; at += 4 + extras.getUint16(at + 2, true)) {
    if (extras.getUint16(at, true) !== 1) continue;
    const length = Math.min(extras.getUint16(at + 2, true), extras.byteLength - at - 4) >> 3;
    return Array.from({ length }, (_, index) => getUint64(extras, at + 4 + index * 8));
  }
  return [];
}

function getUint64(view: DataView, at: number): number {
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}
