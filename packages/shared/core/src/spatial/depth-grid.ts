/** In cells; a power of two. */
const SIDE = 128;
/** A face that covers more cells than this is kept in one list that every question reads. */
const MOST_CELLS = 256;
/** Faces overlap by this share of their size, so that no point shows between two of them. */
const OVERLAP = 1e-9;

function grown<Values extends Float64Array | Int32Array>(values: Values, needed: number): Values {
  const larger = new (values.constructor as new (size: number) => Values)(2 * needed);
  larger.set(values);
  return larger;
}

/**
 * Faces on a screen, sorted into cells. A point is x and y in cells, then a nearness that is linear on screen.
 * The cells wrap around, so the grid has no edge.
 */
export class DepthGrid {
  points = new Float64Array(3 * 4096);
  /** Set once a point has a nearness of NaN. */
  hasPointsTooNear = false;
  /** Points start at 1, 4, 7 and so on, which leaves 0 and every multiple of 3 free to mean none. */
  private pointsEnd = 1;
  /** Per cell, where its newest entry starts, or 0. */
  private readonly heads = new Int32Array(SIDE * SIDE);
  /** The same for the list of wide faces. */
  private wide = 0;
  /** An entry is where a face starts in `faces`, then where the cell's next entry starts. */
  private entries = new Int32Array(2 * 16_384);
  private entriesEnd = 2;
  /** Where each of a face's four corners starts in `points`. */
  private faces = new Int32Array(4 * 4096);
  private facesEnd = 0;

  get isEmpty(): boolean {
    return this.facesEnd === 0;
  }

  /** Makes room for points, and returns where the first starts. */
  addPoints(count: number): number {
    const start = this.pointsEnd;
    this.pointsEnd += count * 3;
    if (this.pointsEnd > this.points.length) this.points = grown(this.points, this.pointsEnd);
    return start;
  }

  /** Adds `count` faces, each as four places in `points`: the triangles a, b, c and a, c, d. */
  addFaces(corners: Int32Array, count: number): void {
    if (this.facesEnd + count * 4 > this.faces.length)
      this.faces = grown(this.faces, this.facesEnd + count * 4);
    this.faces.set(corners.subarray(0, count * 4), this.facesEnd);
    const { points, heads, faces } = this;
    const side = SIDE;
    const wrap = side - 1;
    const most = MOST_CELLS;
    let { entries, entriesEnd } = this;
    let room = entries.length - 2 * most;
    const end = this.facesEnd + count * 4;
    for (let face = this.facesEnd; face < end; face += 4) {
      const a = faces[face];
      const b = faces[face + 1];
      const c = faces[face + 2];
      const d = faces[face + 3];
      let left = points[a];
      let right = left;
      let next = points[b];
      if (next < left) left = next;
      else right = next;
      if ((next = points[c]) < left) left = next;
      else if (next > right) right = next;
      if ((next = points[d]) < left) left = next;
      else if (next > right) right = next;
      let top = points[a + 1];
      let bottom = top;
      if ((next = points[b + 1]) < top) top = next;
      else bottom = next;
      if ((next = points[c + 1]) < top) top = next;
      else if (next > bottom) bottom = next;
      if ((next = points[d + 1]) < top) top = next;
      else if (next > bottom) bottom = next;
      if (entriesEnd > room) {
        entries = this.entries = grown(entries, entries.length);
        room = entries.length - 2 * most;
      }
      if (!((right - left + 2) * (bottom - top + 2) <= most)) {
        entries[entriesEnd] = face;
        entries[entriesEnd + 1] = this.wide;
        this.wide = entriesEnd;
        entriesEnd += 2;
        // One more entry, in any cell, does no harm.
        left = right = top = bottom = 0;
      }
      const firstColumn = left | 0;
      const lastColumn = right | 0;
      const lastRow = bottom | 0;
      let row = top | 0;
      do {
        const line = (row & wrap) * side;
        let column = firstColumn;
        do {
          const cell = line + (column & wrap);
          entries[entriesEnd] = face;
          entries[entriesEnd + 1] = heads[cell];
          heads[cell] = entriesEnd;
          entriesEnd += 2;
          column += 1;
        } while (column <= lastColumn);
        row += 1;
      } while (row <= lastRow);
    }
    this.entriesEnd = entriesEnd;
    this.facesEnd = end;
  }

  /** Whether a face that does not use the point lies over it, with a nearness above `nearness`. */
  covers(point: number, nearness: number): boolean {
    const { points, entries, faces } = this;
    const x = points[point];
    const y = points[point + 1];
    const side = SIDE;
    let entry = this.heads[(y & (side - 1)) * side + (x & (side - 1))];
    for (let { wide } = this; entry + wide > 0; entry = entries[entry + 1]) {
      if (entry < 1) {
        entry = wide;
        wide = 0;
      }
      const face = entries[entry];
      const a = faces[face];
      const b = faces[face + 1];
      const c = faces[face + 2];
      const d = faces[face + 3];
      // Most faces have the point as a corner, or lie wholly to one side of it.
      if (a === point || b === point || c === point || d === point) continue;
      if (
        points[a] > x
          ? points[b] > x && points[c] > x && points[d] > x
          : points[a] < x && points[b] < x && points[c] < x && points[d] < x
      )
        continue;
      if (
        points[a + 1] > y
          ? points[b + 1] > y && points[c + 1] > y && points[d + 1] > y
          : points[a + 1] < y && points[b + 1] < y && points[c + 1] < y && points[d + 1] < y
      )
        continue;
      if (nearnessAt(points, a, b, c, x, y) > nearness || nearnessAt(points, a, c, d, x, y) > nearness)
        return true;
    }
    return false;
  }
}

/** A triangle's nearness at x, y, or NaN when that is outside it. */
function nearnessAt(points: Float64Array, a: number, b: number, c: number, x: number, y: number): number {
  const ax = points[a] - x;
  const ay = points[a + 1] - y;
  const bx = points[b] - x;
  const by = points[b + 1] - y;
  const cx = points[c] - x;
  const cy = points[c + 1] - y;
  const u = bx * cy - by * cx;
  const v = cx * ay - cy * ax;
  const w = ax * by - ay * bx;
  const area = u + v + w;
  const least = -OVERLAP * area * area;
  if (u * area < least || v * area < least || w * area < least || area * area < 1e-18) return NaN;
  return (points[a + 2] * u + points[b + 2] * v + points[c + 2] * w) / area;
}
