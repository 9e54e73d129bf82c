import { inChunks, stage, type Job } from '../../jobs/job';
import type { Vec3 } from '../../math/vector';
import { faceCount, vertexCount, type Mesh } from '../../mesh/mesh';
import { copyWeights, countingUp, type Rebuild } from '../../mesh/rebuild';
import type { ArrayModifier } from './modifier';
import type { Outcome } from './operation';

const CHUNK = 131_072;

export function* arrayMesh(mesh: Mesh, { count, offset }: ArrayModifier): Job<Outcome> {
  const move = (positions: Float32Array): Job<Float32Array> => placeCopies(positions, count, offset);
  const [vertices, faces, corners] = [vertexCount(mesh), faceCount(mesh), mesh.corners.length];
  const faceStarts = new Uint32Array(faces * count + 1);
  yield* stage(0, 0.1, repeatShifted(mesh.faceStarts.subarray(1), corners, faceStarts.subarray(1)));
  const newCorners = new Uint32Array(corners * count);
  yield* stage(0.1, 0.5, repeatShifted(mesh.corners, vertices, newCorners));
  const positions = yield* stage(0.5, 0.9, move(mesh.positions));
  const repeated = (size: number): Uint32Array => repeat(countingUp(size), new Uint32Array(size * count));
  const cornerSources = repeated(mesh.tints || mesh.hardEdges ? corners : 0);
  const vertexSources = repeated(vertices);
  const faceSources = repeated(faces);
  yield 0.93;
  const blendedUvs = mesh.uvs && repeat(mesh.uvs, new Float32Array(mesh.uvs.length * count));
  yield 0.96;
  const made: Rebuild = {
    positions,
    faceStarts,
    corners: newCorners,
    vertexWeights: copyWeights(vertexSources),
    cornerWeights: mesh.tints && copyWeights(cornerSources),
    blendedUvs,
    faceSources,
    edgeSources: new Int32Array(cornerSources.buffer),
    isOrdered: true,
  };
  return { made, move };
}

function repeat<Values extends Uint32Array | Float32Array>(values: Values, filled: Values): Values {
  for (let at = 0; at < filled.length; at += values.length) filled.set(values, at);
  return filled;
}

/** Fills `filled` with copies of `values`, each `shift` higher than the one before. */
function repeatShifted(values: Uint32Array, shift: number, filled: Uint32Array): Job<void> {
  const size = values.length;
  filled.set(values);
  return inChunks(filled.length - size, 4 * CHUNK, (start, end) => {
    for (let i = start; i < end; i++) filled[i + size] = filled[i] + shift;
  });
}

function* placeCopies(source: Float32Array, count: number, [x, y, z]: Vec3): Job<Float32Array> {
  const size = source.length;
  const positions = new Float32Array(size * count);
  yield* inChunks(positions.length, 3 * CHUNK, (start, end) => {
    for (let to = start; to < end; to += 3) {
      const from = to % size;
      const copy = (to - from) / size;
      positions[to] = source[from] + x * copy;
      positions[to + 1] = source[from + 1] + y * copy;
      positions[to + 2] = source[from + 2] + z * copy;
    }
  });
  return positions;
}
