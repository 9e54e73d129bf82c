const SIDE_BITS = 7;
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
  private pointsEnd = 0;
  /** Per cell, where its newest entry starts, or 0. The cell after the last is for wide faces. */
  private readonly heads = new Int32Array((1 << (2 * SIDE_BITS)) + 1);
  /** An entry is where a face starts in `faces`, then where the cell's next entry starts. */
  private entries = new Int32Array(2 * 16_384);
  private entriesEnd = 2;
  /** Where each of a face's four corners starts in `points`. */
  private faces = new Int32Array(4 * 4096);
  private facesEnd = 0;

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
    const bits = SIDE_BITS;
    const wrap = (1 << bits) - 1;
    const most = MOST_CELLS;
    let { entries, entriesEnd } = this;
    let room = entries.length - 2 * most;
    const end = this.facesEnd + count * 4;
    for (let face = this.facesEnd; face < end; face += 4) {
      let left = points[faces[face]];
      let top = points[faces[face] + 1];
      let right = left;
      let bottom = top;
      for (let corner = face + 1; corner < face + 4; corner++) {
        const at = faces[corner];
        const x = points[at];
        const y = points[at + 1];
        if (x < left) left = x;
        else if (x > right) right = x;
        if (y < top) top = y;
        else if (y > bottom) bottom = y;
      }
      if (entriesEnd > room) {
        entries = this.entries = grown(entries, entries.length);
        room = entries.length - 2 * most;
      }
      if (!((right - left + 2) * (bottom - top + 2) <= most)) {
        entries[entriesEnd] = face;
        entries[entriesEnd + 1] = heads[1 << (2 * bits)];
        heads[1 << (2 * bits)] = entriesEnd;
        entriesEnd += 2;
        continue;
      }
      for (let row = top | 0, lastRow = bottom | 0, lastColumn = right | 0; row <= lastRow; row++) {
        for (let column = left | 0, line = (row & wrap) << bits; column <= lastColumn; column++) {
          const cell = line | (column & wrap);
          entries[entriesEnd] = face;
          entries[entriesEnd + 1] = heads[cell];
          heads[cell] = entriesEnd;
          entriesEnd += 2;
        }
      }
    }
    this.entriesEnd = entriesEnd;
    this.facesEnd = end;
  }

  /** Whether a face that does not use the point lies over it, with a nearness above `nearness`. */
  covers(point: number, nearness: number): boolean {
    const { points, heads, entries, faces } = this;
    const x = points[point];
    const y = points[point + 1];
    const wrap = (1 << SIDE_BITS) - 1;
    let entry = heads[((y & wrap) << SIDE_BITS) | (x & wrap)];
    for (let wide = heads[1 << (2 * SIDE_BITS)]; entry !== 0 || wide !== 0; entry = entries[entry + 1]) {
      if (entry === 0) {
        entry = wide;
        wide = 0;
      }
      const face = entries[entry];
      const a = faces[face];
      const b = faces[face + 1];
      const c = faces[face + 2];
      const d = faces[face + 3];
      if (a === point || b === point || c === point || d === point) continue;
      const ax = points[a] - x;
      const bx = points[b] - x;
      const cx = points[c] - x;
      const dx = points[d] - x;
      if (ax > 0 ? bx > 0 && cx > 0 && dx > 0 : ax < 0 && bx < 0 && cx < 0 && dx < 0) continue;
      const ay = points[a + 1] - y;
      const by = points[b + 1] - y;
      const cy = points[c + 1] - y;
      const dy = points[d + 1] - y;
      if (ay > 0 ? by > 0 && cy > 0 && dy > 0 : ay < 0 && by < 0 && cy < 0 && dy < 0) continue;
      if (nearnessAt(points, a, b, c, bx * cy - by * cx, cx * ay - cy * ax, ax * by - ay * bx) > nearness)
        return true;
      if (nearnessAt(points, a, c, d, cx * dy - cy * dx, dx * ay - dy * ax, ax * cy - ay * cx) > nearness)
        return true;
    }
    return false;
  }
}

/** A triangle's nearness where its corners have these weights, or NaN when that is outside it. */
function nearnessAt(
  points: Float64Array,
  a: number,
  b: number,
  c: number,
  u: number,
  v: number,
  w: number,
): number {
  const area = u + v + w;
  const least = -OVERLAP;
  if (!(u / area >= least && v / area >= least && w / area >= least) || area * area < 1e-18) return NaN;
  return (points[a + 2] * u + points[b + 2] * v + points[c + 2] * w) / area;
}
