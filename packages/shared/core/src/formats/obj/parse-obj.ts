import { inChunks, stage, type Job } from '../../jobs/job';
import type { Indexed } from '../../mesh/weld/loose-mesh';
import { checkLimit } from '../../project/limits';
import { quoted } from '../model/refusals';
import { pointColors, type ListedColors, type PolypaintLine } from './colors';
import { faultAt, gapAt, HASH, lineEnd, SPACE, textOf, wordEnd } from './lines';
import { Outline } from './outline';
import { MOST_NUMBERS, readCorners, readNumbers, type Corners, type NumberNotes } from './records';

const SLICE_BYTES = 65_536;
/** No name is this long, and a line of some other kind of file may be. */
const LONGEST_STATEMENT = 1024;

/** An OBJ's lists, with every corner checked to lie within them. Row 0 of the UVs and normals stands for none. */
export interface ParsedObj {
  readonly points: Float64Array;
  readonly colors: Uint8Array | null;
  readonly faceStarts: Uint32Array;
  readonly corners: Uint32Array;
  readonly uvs: Indexed | null;
  readonly normals: Indexed | null;
  readonly outline: Outline;
}

export function* parseObj(bytes: Uint8Array): Job<ParsedObj> {
  const parser = new Parser(bytes);
  for (let at = 0; at < bytes.length;) {
    at = parser.readLines(at, Math.min(bytes.length, at + SLICE_BYTES));
    checkLimit('triangles', parser.corners.size - 2 * parser.faces);
    yield (0.95 * at) / bytes.length;
  }
  return yield* stage(0.95, 1, parser.finish());
}

type List = Uint32Array | Float32Array | Float64Array;

function withRoom<Values extends List>(list: Values, length: number): Values {
  if (length <= list.length) return list;
  const longer = new (list.constructor as new (length: number) => Values)(Math.max(length, list.length * 2));
  longer.set(list);
  return longer;
}

const emptyNotes = (): NumberNotes => ({ count: 0, badAt: -1, pointAt: -1, commaAt: -1 });

class Parser {
  readonly corners: Corners = {
    points: new Uint32Array(0),
    uvs: new Uint32Array(0),
    normals: new Uint32Array(0),
    size: 0,
    pointCount: 0,
    uvCount: 0,
    normalCount: 0,
    earlyPoint: 0,
    earlyPointAt: 0,
    hasEarlyRows: false,
  };
  faces = 0;
  private readonly bytes: Uint8Array;
  private readonly outline = new Outline();
  private readonly listed: ListedColors = { values: new Float32Array(0), highest: 0 };
  private readonly polypaint: PolypaintLine[] = [];
  private readonly pointNotes = emptyNotes();
  private readonly otherNotes = emptyNotes();
  private points = new Float64Array(0);
  private uvs = new Float32Array(0);
  private normals = new Float32Array(0);
  private faceStarts = new Uint32Array(1);
  private pointsBeforeLastFace = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  /** Reads the lines that start before `end`, and returns where the next one starts. */
  readLines(at: number, end: number): number {
    const { bytes } = this;
    this.makeRoom(at, end);
    while (at < end) {
      const byte = bytes[at];
      if (byte <= 32) {
        at++;
        continue;
      }
      const second = bytes[at + 1];
      // 118 is v, 102 f, 116 t and 110 n.
      if (byte === 118 && (second === 32 || this.isBlank(at + 1))) at = this.readPoint(at + 1);
      else if (byte === 102 && (second === 32 || this.isBlank(at + 1))) at = this.readFace(at + 1);
      else if (byte === 118 && second === 116 && this.isBlank(at + 2)) at = this.readUv(at + 2);
      else if (byte === 118 && second === 110 && this.isBlank(at + 2)) at = this.readNormal(at + 2);
      else at = this.readOther(at);
    }
    return at;
  }

  *finish(): Job<ParsedObj> {
    const { bytes, corners, outline, pointNotes } = this;
    const { pointCount, earlyPoint, size } = corners;
    outline.endRun(this.faces);
    if (earlyPoint > pointCount)
      throw faultAt(bytes, corners.earlyPointAt, `uses vertex ${earlyPoint} of ${pointCount}`);
    if (pointNotes.commaAt >= 0 && pointNotes.pointAt >= 0)
      throw faultAt(
        bytes,
        pointNotes.commaAt,
        'has a comma in a number, while other numbers have a decimal point',
      );
    return {
      points: this.points.subarray(0, pointCount * 3),
      colors: yield* pointColors(bytes, pointCount, this.listed, this.polypaint),
      faceStarts: this.faceStarts.subarray(0, this.faces + 1),
      corners: corners.points.subarray(0, size),
      uvs: yield* this.indexed(this.uvs, 2, corners.uvCount, corners.uvs.subarray(0, size)),
      normals: yield* this.indexed(this.normals, 3, corners.normalCount, corners.normals.subarray(0, size)),
      outline,
    };
  }

  private *indexed(
    values: Float32Array,
    width: number,
    count: number,
    rows: Uint32Array,
  ): Job<Indexed | null> {
    if (count === 0) return null;
    yield* inChunks(this.corners.hasEarlyRows ? rows.length : 0, 4 * SLICE_BYTES, (start, end) => {
      for (let corner = start; corner < end; corner++) {
        if (rows[corner] <= count) continue;
        rows[corner] = 0;
        this.outline.leftOut.add('brokenReferences');
      }
    });
    return { values: values.subarray(0, (count + 1) * width), rows };
  }

  /** Allows for the most that these lines could hold, so that the loops need no checks. */
  private makeRoom(start: number, end: number): void {
    const { bytes, corners } = this;
    let last = lineEnd(bytes, end);
    // The last line runs on for as long as one of its pieces ends in a backslash.
    while (last < bytes.length && this.isWrapped(last)) last = lineEnd(bytes, last + 1);
    const words = ((last - start) >> 1) + 2;
    this.points = withRoom(this.points, corners.pointCount * 3 + words + MOST_NUMBERS);
    this.uvs = withRoom(this.uvs, (corners.uvCount + 1) * 2 + 2 * words + MOST_NUMBERS);
    this.normals = withRoom(this.normals, (corners.normalCount + 1) * 3 + 2 * words + MOST_NUMBERS);
    this.faceStarts = withRoom(this.faceStarts, this.faces + words);
    corners.points = withRoom(corners.points, corners.size + words);
    corners.uvs = withRoom(corners.uvs, corners.size + words);
    corners.normals = withRoom(corners.normals, corners.size + words);
  }

  private isWrapped(lineBreak: number): boolean {
    let at = lineBreak - 1;
    while (this.bytes[at] <= SPACE && lineBreak - at < LONGEST_STATEMENT) at--;
    return at + gapAt(this.bytes, at) > lineBreak;
  }

  private isBlank(at: number): boolean {
    return !(this.bytes[at] > 32) || gapAt(this.bytes, at) > 0;
  }

  private readPoint(start: number): number {
    const { bytes, points, corners, pointNotes: notes } = this;
    const first = corners.pointCount * 3;
    const end = readNumbers(bytes, start, points, first, notes);
    if (notes.badAt >= 0) {
      const word = textOf(bytes, notes.badAt, wordEnd(bytes, notes.badAt + 1));
      throw faultAt(bytes, notes.badAt, `has ${quoted(word)} where a finite number should be`);
    }
    if (notes.count < 3)
      throw faultAt(bytes, start, this.shortLine(end, 'a vertex with fewer than three numbers'));
    if (notes.count >= 6)
      this.keepColor(corners.pointCount * 4, points[first + 3], points[first + 4], points[first + 5]);
    corners.pointCount++;
    return end;
  }

  private keepColor(at: number, red: number, green: number, blue: number): void {
    const { listed } = this;
    const values = (listed.values = withRoom(listed.values, at + 4));
    values[at] = red;
    values[at + 1] = green;
    values[at + 2] = blue;
    values[at + 3] = 1;
    if (red > listed.highest || green > listed.highest || blue > listed.highest)
      listed.highest = Math.max(red, green, blue);
  }

  private readUv(start: number): number {
    const { uvs, otherNotes: notes } = this;
    const first = ++this.corners.uvCount * 2;
    const end = readNumbers(this.bytes, start, uvs, first, notes);
    // OBJ measures v from the image's bottom.
    uvs[first + 1] = notes.count > 1 ? 1 - uvs[first + 1] : 1;
    return end;
  }

  private readNormal(start: number): number {
    const { normals, otherNotes: notes } = this;
    const first = ++this.corners.normalCount * 3;
    const end = readNumbers(this.bytes, start, normals, first, notes);
    if (notes.count < 3) normals.fill(0, first, first + 3);
    return end;
  }

  private readFace(start: number): number {
    const { bytes, corners } = this;
    const first = corners.size;
    const end = readCorners(bytes, start, corners);
    this.pointsBeforeLastFace = corners.pointCount;
    if (corners.size - first >= 3) {
      this.faceStarts[++this.faces] = corners.size;
      return end;
    }
    if (end === bytes.length)
      throw faultAt(bytes, start, this.shortLine(end, 'a face with fewer than three corners'));
    // Some exporters write a loose edge as a face of two corners.
    this.outline.leftOut.add('pointsAndLines');
    corners.uvs.fill(0, first, corners.size);
    corners.normals.fill(0, first, corners.size);
    corners.size = first;
    return end;
  }

  private shortLine(end: number, what: string): string {
    return end === this.bytes.length ? `has ${what}. The file seems cut short` : `has ${what}`;
  }

  private readOther(start: number): number {
    const { bytes } = this;
    const gap = gapAt(bytes, start);
    if (gap > 0) return start + gap;
    const end = lineEnd(bytes, start);
    if (bytes[start] === HASH && bytes[start + 1] === 77 && textOf(bytes, start, start + 5) === '#MRGB') {
      let first = start + 5;
      while (first < end && bytes[first] <= SPACE) first++;
      this.polypaint.push({ start: first, end, firstPoint: this.pointsBeforeLastFace });
    } else this.outline.read(textOf(bytes, start, Math.min(end, start + LONGEST_STATEMENT)), this.faces);
    return end;
  }
}
