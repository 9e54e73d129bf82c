import type { Job } from '../../../jobs/job';
import { viewOf } from '../../../math/bytes';
import { settled, type ByteSink } from '../bytes';
import { crc32 } from './crc';
import { DIRECTORY_ENTRY, END, END_64, END_64_LOCATOR, FULL_16, LOCAL_HEADER, STORED } from './records';

/** Small enough that a phone's blocking write stays far inside one frame. */
const PIECE = 256 * 1024;
const FIRST_OF_JANUARY_1980 = 0x21;
/** An extra field's id that zip readers do not know, and so skip. */
const PADDING_FIELD = 0x1986;

export interface NewEntry {
  /** ASCII. */
  readonly name: string;
  readonly size: number;
  readonly crc: number;
  /** Asked again after every pause. */
  bytes(): Uint8Array;
}

type Listing = Omit<NewEntry, 'bytes'>;

/** Writes a zip of stored entries, without seeking. Its jobs yield only to pause: their numbers mean nothing. */
export class ZipWriter {
  private readonly sink: ByteSink;
  private readonly listed: { entry: Listing; position: number }[] = [];
  private piece = new Uint8Array(PIECE);
  private filled = 0;
  private position = 0;

  constructor(sink: ByteSink) {
    this.sink = sink;
  }

  *add(entry: NewEntry): Job<void> {
    this.listed.push({ entry, position: this.position });
    const header = record(LOCAL_HEADER, entry.name);
    describe(viewOf(header), 4, entry);
    yield* this.put(header.length, () => header);
    yield* this.put(entry.size, entry.bytes);
  }

  /** Starts the content on a multiple of `alignment` bytes, by padding the header with an extra field. */
  *addAligned(name: string, pieces: readonly Uint8Array[], alignment: number): Job<void> {
    let [size, crc] = [0, 0];
    for (const piece of pieces) {
      for (let at = 0; at < piece.length; at += PIECE) {
        crc = crc32(piece.subarray(at, at + PIECE), crc);
        yield 0;
      }
      size += piece.length;
    }
    this.listed.push({ entry: { name, size, crc }, position: this.position });
    const header = record(LOCAL_HEADER, name);
    const spare = (alignment - ((this.position + header.length + 4) % alignment)) % alignment;
    const padding = new Uint8Array(4 + spare);
    viewOf(padding).setUint16(0, PADDING_FIELD, true);
    viewOf(padding).setUint16(2, spare, true);
    describe(viewOf(header), 4, { name, size, crc });
    viewOf(header).setUint16(28, padding.length, true);
    for (const piece of [header, padding, ...pieces]) yield* this.put(piece.length, () => piece);
  }

  *close(): Job<void> {
    const start = this.position;
    for (const { entry, position } of this.listed) {
      const header = record(DIRECTORY_ENTRY, entry.name);
      const view = viewOf(header);
      view.setUint16(4, 20, true);
      describe(view, 6, entry);
      view.setUint32(42, position, true);
      yield* this.put(header.length, () => header);
    }
    for (const end of endRecords(this.listed.length, start, this.position - start))
      yield* this.put(end.length, () => end);
    yield* settled(this.sink(this.piece.slice(0, this.filled)));
  }

  private *put(size: number, bytes: () => Uint8Array): Job<void> {
    for (let done = 0; done < size;) {
      if (this.filled === PIECE) {
        yield* settled(this.sink(this.piece));
        this.piece = new Uint8Array(PIECE);
        this.filled = 0;
      }
      const count = Math.min(size - done, PIECE - this.filled);
      this.piece.set(bytes().subarray(done, done + count), this.filled);
      this.filled += count;
      this.position += count;
      done += count;
      yield 0;
    }
  }
}

function record({ signature, size }: { signature: number; size: number }, name = ''): Uint8Array {
  const bytes = new Uint8Array(size + name.length);
  viewOf(bytes).setUint32(0, signature, true);
  for (let i = 0; i < name.length; i++) bytes[size + i] = name.charCodeAt(i);
  return bytes;
}

/** The fields that a local header and a directory entry share. */
function describe(view: DataView, at: number, { name, size, crc }: Listing): void {
  view.setUint16(at, 20, true);
  view.setUint16(at + 4, STORED, true);
  view.setUint16(at + 8, FIRST_OF_JANUARY_1980, true);
  view.setUint32(at + 10, crc, true);
  view.setUint32(at + 14, size, true);
  view.setUint32(at + 18, size, true);
  view.setUint16(at + 22, name.length, true);
}

/** A project stays under 4 GB, but its entries can outnumber the plain record's 16 bits. */
function endRecords(count: number, start: number, size: number): Uint8Array[] {
  const end = record(END);
  viewOf(end).setUint16(8, Math.min(count, FULL_16), true);
  viewOf(end).setUint16(10, Math.min(count, FULL_16), true);
  viewOf(end).setUint32(12, size, true);
  viewOf(end).setUint32(16, start, true);
  if (count < FULL_16) return [end];
  const wide = record(END_64);
  const wideFields = { 4: END_64.size - 12, 12: 45 | (45 << 16), 24: count, 32: count, 40: size, 48: start };
  for (const [at, value] of Object.entries(wideFields)) viewOf(wide).setUint32(Number(at), value, true);
  const locator = record(END_64_LOCATOR);
  viewOf(locator).setUint32(8, start + size, true);
  viewOf(locator).setUint32(16, 1, true);
  return [wide, locator, end];
}
