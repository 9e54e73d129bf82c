import { inChunks, stage, type Job } from '../../jobs/job';
import { byteOfLinear } from '../../math/color';
import type { Vec3 } from '../../math/vector';
import { CHUNK, type LooseMesh } from '../../mesh/weld/loose-mesh';
import type { Look } from './materials';

/** One primitive in its final pose, with a row per point. */
export interface Piece {
  readonly look: Look;
  readonly corners: Uint32Array;
  readonly points: Float32Array;
  readonly normals: Float32Array | null;
  readonly uvs: Float32Array | null;
  /** Linear r, g, b. */
  readonly colors: Float32Array | null;
}

/** Joins a mesh's primitives into one, with a slot for each of `looks`. */
export function* assemble(pieces: readonly Piece[], looks: readonly Look[]): Job<LooseMesh> {
  const corners = pieces.length === 1 ? pieces[0].corners : yield* stage(0, 0.4, joinCorners(pieces));
  const points = (yield* joinRows(pieces, 3, (piece) => piece.points)) ?? new Float32Array(0);
  const normals = yield* joinRows(pieces, 3, (piece) => piece.normals);
  const uvs = yield* joinRows(pieces, 2, (piece) => piece.uvs);
  const faces = corners.length / 3;
  const isColored = pieces.some(({ colors }) => colors);
  const isTextured = looks.some(({ material }) => material.texture);
  const tints = isColored
    ? yield* stage(
        0.4,
        0.7,
        colorBytes(pieces, () => [1, 1, 1], 255),
      )
    : null;
  const isPaintTheTint = pieces.every(
    ({ colors, look }) => colors && look.factor.every((value) => value === 1),
  );
  let paint = isColored && !isTextured ? tints : null;
  if (paint && !isPaintTheTint)
    paint = yield* stage(
      0.7,
      1,
      colorBytes(pieces, (look) => look.factor, 0),
    );
  return {
    points,
    faceStarts: yield* stage(1, 1, triangleStarts(faces)),
    corners,
    uvs: uvs && { values: uvs, rows: corners },
    normals: normals && { values: normals, rows: corners },
    // With no normals, glTF asks for no smoothing.
    smoothingGroups: normals ? null : 'none',
    slots: looks.length > 1 ? slotsOf(pieces, looks, faces) : null,
    paint,
    tints,
  };
}

const pointCount = (pieces: readonly Piece[]): number =>
  pieces.reduce((total, { points }) => total + points.length / 3, 0);

function* triangleStarts(faces: number): Job<Uint32Array> {
  const starts = new Uint32Array(faces + 1);
  yield* inChunks(faces + 1, 4 * CHUNK, (start, end) => {
    for (let face = start; face < end; face++) starts[face] = face * 3;
  });
  return starts;
}

function* joinCorners(pieces: readonly Piece[]): Job<Uint32Array> {
  const joined = new Uint32Array(pieces.reduce((total, { corners }) => total + corners.length, 0));
  let firstCorner = 0;
  let firstPoint = 0;
  for (const { corners, points } of pieces) {
    const [to, shift] = [firstCorner, firstPoint];
    yield* inChunks(corners.length, 4 * CHUNK, (start, end) => {
      for (let i = start; i < end; i++) joined[to + i] = corners[i] + shift;
    });
    firstCorner += corners.length;
    firstPoint += points.length / 3;
  }
  return joined;
}

/** A piece that lacks the attribute gets zeros. Null when all do. */
function* joinRows(
  pieces: readonly Piece[],
  width: number,
  rowsOf: (piece: Piece) => Float32Array | null,
): Job<Float32Array | null> {
  if (pieces.length === 1 || !pieces.some(rowsOf)) return rowsOf(pieces[0]);
  const joined = new Float32Array(pointCount(pieces) * width);
  let at = 0;
  for (const piece of pieces) {
    joined.set(rowsOf(piece) ?? [], at);
    at += (piece.points.length / 3) * width;
    yield 0.4;
  }
  return joined;
}

function slotsOf(pieces: readonly Piece[], looks: readonly Look[], faces: number): Uint16Array {
  const slots = new Uint16Array(faces);
  const slotOf = new Map(looks.map((look, slot) => [look, slot]));
  let face = 0;
  for (const { look, corners } of pieces)
    slots.fill(slotOf.get(look) ?? 0, face, (face += corners.length / 3));
  return slots;
}

/** Opaque sRGB bytes per point. Every byte of a piece with no colours is `blank`. */
function* colorBytes(
  pieces: readonly Piece[],
  factorOf: (look: Look) => Vec3,
  blank: number,
): Job<Uint8Array> {
  const bytes = new Uint8Array(pointCount(pieces) * 4).fill(blank);
  let firstPoint = 0;
  for (const { colors, look, points } of pieces) {
    const [red, green, blue] = factorOf(look);
    const first = firstPoint;
    firstPoint += points.length / 3;
    if (!colors) continue;
    yield* inChunks(points.length / 3, CHUNK / 4, (start, end) => {
      for (let i = start * 3, to = (first + start) * 4; i < end * 3; i += 3) {
        bytes[to++] = byteOfLinear(colors[i] * red);
        bytes[to++] = byteOfLinear(colors[i + 1] * green);
        bytes[to++] = byteOfLinear(colors[i + 2] * blue);
        bytes[to++] = 255;
      }
    });
  }
  return bytes;
}
