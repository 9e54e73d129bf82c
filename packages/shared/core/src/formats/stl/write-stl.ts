import { strToU8 } from 'fflate';
import { inChunks, stage, type Job } from '../../jobs/job';
import { viewOf } from '../../math/bytes';
import { isMirroring, type Matrix } from '../../math/transform';
import { findEdges } from '../../mesh/edges';
import { triangleCount, type Mesh } from '../../mesh/mesh';
import { triangulating } from '../../mesh/triangulate';
import { forEachPart, gatherParts, placedPositions, standUp } from '../export/scene';
import type { ExportSource, Part } from '../export/scene';
import { settled, type ByteSink } from '../project/bytes';

/** The longest side, in millimetres. */
export const STL_SIZE = { initial: 100, min: 1, max: 10_000 } as const;

const Y_UP_TO_Z_UP: Matrix = [1, 0, 0, 0, 0, 0, 1, 0, 0, -1, 0, 0, 0, 0, 0, 1];
const TITLE = 'Binary STL in millimetres, Z up';
const TITLE_SIZE = 80;
const TRIANGLE_SIZE = 50;
const TRIANGLES_PER_PIECE = 8192;

type Scene = Pick<ExportSource, 'project' | 'frame'>;

/** The visible objects as one binary STL that stands on the print bed. */
export function* writeStl(scene: Scene, sink: ByteSink, longestSide: number = STL_SIZE.initial): Job<void> {
  const gathered = yield* stage(0, 0.1, gatherParts(scene));
  const parts = yield* stage(0.1, 0.15, standUp(gathered, longestSide, Y_UP_TO_Z_UP));
  const header = new Uint8Array(TITLE_SIZE + 4);
  header.set(strToU8(TITLE.padEnd(TITLE_SIZE)));
  const count = parts.reduce((sum, { surface }) => sum + triangleCount(surface.mesh), 0);
  viewOf(header).setUint32(TITLE_SIZE, count, true);
  yield* settled(sink(header));
  yield* stage(
    0.15,
    1,
    forEachPart(parts, (part) => writePart(part, sink)),
  );
}

/** The names of the visible objects that do not enclose a volume. */
export function* leakingObjects(scene: Scene): Job<string[]> {
  const parts = yield* stage(0, 0.3, gatherParts(scene));
  const closed = yield* stage(
    0.3,
    1,
    forEachPart(parts, ({ surface }) => isWatertight(surface.mesh)),
  );
  return parts.filter((_, index) => !closed[index]).map(({ object }) => object.name);
}

/** Every edge has two faces, which run along it in opposite directions. */
function* isWatertight(mesh: Mesh): Job<boolean> {
  const { corners } = mesh;
  const { count, uses, sides } = yield* findEdges(mesh);
  let leaks = 0;
  yield* inChunks(count, 131_072, (start, end) => {
    for (let edge = start; edge < end; edge++)
      if (uses[edge] !== 2 || corners[sides[edge * 2]] === corners[sides[edge * 2 + 1]]) leaks++;
  });
  return leaks === 0;
}

function* writePart(part: Part, sink: ByteSink): Job<void> {
  const { mesh } = part.surface;
  const triangles = yield* stage(0, 0.1, triangulating(mesh));
  const positions = yield* stage(0.1, 0.15, placedPositions(part));
  const count = triangleCount(mesh);
  for (let start = 0; start < count; start += TRIANGLES_PER_PIECE) {
    const run = triangles.subarray(start * 3, (start + TRIANGLES_PER_PIECE) * 3);
    yield* settled(sink(encode(positions, mesh.corners, run, isMirroring(part.matrix))));
    yield 0.15 + (0.85 * start) / count;
  }
}

/** Every second record starts in the middle of a word. It is written two bytes late, and moved back. */
function encode(
  positions: Float32Array,
  corners: Uint32Array,
  triangles: Uint32Array,
  isMirrored: boolean,
): Uint8Array {
  const count = triangles.length / 3;
  const floats = new Float32Array(Math.ceil((count * TRIANGLE_SIZE) / 4));
  const halves = new Uint16Array(floats.buffer);
  const [second, third] = isMirrored ? [2, 1] : [1, 2];
  const { sqrt } = Math;
  for (let triangle = 0; triangle < count; triangle++) {
    const a = corners[triangles[triangle * 3]] * 3;
    const b = corners[triangles[triangle * 3 + second]] * 3;
    const c = corners[triangles[triangle * 3 + third]] * 3;
    const half = triangle * 25;
    const at = (half + 1) >> 1;
    const x = (floats[at + 3] = positions[a]);
    const y = (floats[at + 4] = positions[a + 1]);
    const z = (floats[at + 5] = positions[a + 2]);
    const bx = (floats[at + 6] = positions[b]) - x;
    const by = (floats[at + 7] = positions[b + 1]) - y;
    const bz = (floats[at + 8] = positions[b + 2]) - z;
    const cx = (floats[at + 9] = positions[c]) - x;
    const cy = (floats[at + 10] = positions[c + 1]) - y;
    const cz = (floats[at + 11] = positions[c + 2]) - z;
    const nx = by * cz - bz * cy;
    const ny = bz * cx - bx * cz;
    const nz = bx * cy - by * cx;
    const length = sqrt(nx * nx + ny * ny + nz * nz) || 1;
    floats[at] = nx / length;
    floats[at + 1] = ny / length;
    floats[at + 2] = nz / length;
    if ((triangle & 1) === 0) continue;
    halves.copyWithin(half, half + 1, half + 25);
    halves[half + 24] = 0;
  }
  return new Uint8Array(floats.buffer, 0, count * TRIANGLE_SIZE);
}
