import { inChunks, type Job } from '../../jobs/job';
import { cornersInside, type Occupancy } from './occupancy';
import { DOUBLED_FACE, EDGES, MIRRORED_EDGE, PATCH_COUNT, PATCH_OF_EDGE } from './patches';

const ROWS_PER_CHUNK = 256;

/** The quads between the nodes inside and those outside, with no positions yet. */
export interface Net {
  readonly vertexCount: number;
  /** Four vertices for each quad. */
  readonly corners: Uint32Array;
  /** Row r owns the quads from `rowStarts[r]` up to `rowStarts[r + 1]`. */
  readonly rowStarts: Uint32Array;
  /** Per quad, the grid edge that it crosses, as `3 * x + axis`. They rise along each row. */
  readonly crossed: Uint16Array;
  /** In a mirrored grid, each vertex's twin on the +X side. It is itself on the plane, and -1 on that side. */
  readonly twins: Int32Array;
}

interface Weave {
  readonly occupancy: Occupancy;
  readonly net: Net;
  /** Per cell of this layer and the last: 256 times its first vertex, plus its case. */
  readonly cells: Uint32Array;
  vertices: number;
  quads: number;
}

/** `quadCount` is the number of grid edges with one end inside. */
export function* weaveNet(occupancy: Occupancy, quadCount: number): Job<Net> {
  const [width, height, depth] = occupancy.grid.nodes;
  const net: Net = {
    vertexCount: 0,
    corners: new Uint32Array(quadCount * 4),
    rowStarts: new Uint32Array(height * depth + 1).fill(quadCount),
    crossed: new Uint16Array(quadCount),
    // A vertex has at least three quads.
    twins: new Int32Array(Math.ceil((quadCount * 4) / 3)).fill(-1),
  };
  const weave = { occupancy, net, cells: new Uint32Array(2 * width * height), vertices: 0, quads: 0 };
  yield* inChunks(height * (depth - 1) - 1, ROWS_PER_CHUNK, (start, end) => {
    for (let row = start; row < end; row++) weaveRow(weave, row);
  });
  return { ...net, vertexCount: weave.vertices, twins: net.twins.slice(0, weave.vertices) };
}

/** Looks at 32 cells at a time for those with corners both inside and outside. */
function weaveRow(weave: Weave, row: number): void {
  const { words, wordsPerRow, grid } = weave.occupancy;
  const layer = wordsPerRow * grid.nodes[1];
  weave.net.rowStarts[row] = weave.quads;
  let someBefore = 0;
  let allBefore = 0;
  for (let word = 0, at = row * wordsPerRow; word < wordsPerRow; word++, at++) {
    const a = words[at];
    const b = words[at + wordsPerRow];
    const c = words[at + layer];
    const d = words[at + layer + wordsPerRow];
    const some = a | b | c | d;
    const all = a & b & c & d;
    let mixed =
      (someBefore | (someBefore >>> 1) | (some << 31)) & ~(allBefore & ((allBefore >>> 1) | (all << 31)));
    for (; mixed !== 0; mixed &= mixed - 1) weaveCell(weave, row, word * 32 - 1 - Math.clz32(mixed & -mixed));
    someBefore = some;
    allBefore = all;
  }
}

function weaveCell(weave: Weave, row: number, x: number): void {
  const { occupancy, cells, net } = weave;
  const { 0: width, 1: height } = occupancy.grid.nodes;
  const inside = cornersInside(occupancy, row, x);
  const layer = width * height;
  const cell = (row * width + x) % (2 * layer);
  const kind = caseOf(occupancy, row, x, inside);
  cells[cell] = weave.vertices * 256 + kind;
  weave.vertices += PATCH_COUNT[kind];
  if (occupancy.grid.isMirrored && 2 * x >= width - 2) pairUp(weave, cell, cell + width - 2 - 2 * x);

  const toLastLayer = cell < layer ? layer : -layer;
  for (let axis = 0; axis < 3; axis++) {
    if (((inside ^ (inside >> (1 << axis))) & 1) === 0) continue;
    const backU = axis === 0 ? -width : axis === 1 ? toLastLayer : -1;
    const backV = axis === 0 ? toLastLayer : axis === 1 ? -1 : -width;
    const at = weave.quads * 4;
    const turn = inside & 1 ? 0 : 2;
    net.corners[at] = vertexOn(cells[cell + backU + backV], 4 * axis + 3);
    net.corners[at + 1 + turn] = vertexOn(cells[cell + backV], 4 * axis + 2);
    net.corners[at + 2] = vertexOn(cells[cell], 4 * axis);
    net.corners[at + 3 - turn] = vertexOn(cells[cell + backU], 4 * axis + 1);
    net.crossed[weave.quads++] = 3 * x + axis;
  }
}

/**
 * Two cells whose patches both pass twice through the face between them would share an edge four times over.
 * Both then take the opposite case, which crosses the same edges with two patches.
 */
function caseOf(occupancy: Occupancy, row: number, x: number, inside: number): number {
  const face = DOUBLED_FACE[inside];
  if (face < 0) return inside;
  const step = face & 1 ? 1 : -1;
  const rowStep = face < 2 ? 0 : face < 4 ? step : step * occupancy.grid.nodes[1];
  const beyond = cornersInside(occupancy, row + rowStep, face < 2 ? x + step : x);
  return DOUBLED_FACE[beyond] === (face ^ 1) ? 255 - inside : inside;
}

function vertexOn(cell: number, edge: number): number {
  return (cell >>> 8) + PATCH_OF_EDGE[(cell & 255) * EDGES + edge];
}

function pairUp({ cells, net }: Weave, cell: number, reflection: number): void {
  const kind = cells[cell] & 255;
  for (let edge = 0, left = PATCH_COUNT[kind]; left > 0 && edge < EDGES; edge++) {
    if (PATCH_OF_EDGE[kind * EDGES + edge] >= PATCH_COUNT[kind]) continue;
    const twin = vertexOn(cells[reflection], MIRRORED_EDGE[edge]);
    if (net.twins[twin] < 0) left--;
    net.twins[twin] = vertexOn(cells[cell], edge);
  }
}

/** Makes the -X half the exact reflection of the other in the plane at `planeX`. */
export function reflect({ twins, vertexCount }: Net, positions: Float32Array, planeX: number): void {
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const twin = twins[vertex];
    if (twin < 0) continue;
    positions[vertex * 3] = twin === vertex ? planeX : 2 * planeX - positions[twin * 3];
    positions[vertex * 3 + 1] = positions[twin * 3 + 1];
    positions[vertex * 3 + 2] = positions[twin * 3 + 2];
  }
}
