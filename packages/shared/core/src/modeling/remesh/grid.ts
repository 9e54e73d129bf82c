import { notAllowed } from '../../errors/refusal';
import { inChunks, stage, type Job } from '../../jobs/job';
import { boundsOf, longestSide } from '../../math/bounds';
import { IDENTITY_TRANSFORM, matrixOf, type Matrix } from '../../math/transform';
import { lerp, type Vec3 } from '../../math/vector';
import type { MeshGeometry } from '../../mesh/mesh';
import { triangulating } from '../../mesh/triangulate';

const CHUNK = 32_768;

/** Nodes a voxel apart, centred on a mesh. In its space node (i, j, k) is at i, j, k, and the outermost are outside. */
export interface Grid {
  /** Even along each axis, so that a layer of cells straddles the middle. */
  readonly nodes: Vec3;
  readonly fromMesh: Matrix;
  readonly toMesh: Matrix;
  /** Only the +X half is sampled, and the other is its reflection. */
  readonly isMirrored: boolean;
}

export function tooThin(): Error {
  return notAllowed(
    'This mesh is too thin to remesh.',
    'No part of it is a voxel thick. Raise the resolution, or extrude it first.',
  );
}

export function gridAround({ positions }: MeshGeometry, resolution: number, isMirrored: boolean): Grid {
  const bounds = boundsOf(positions);
  const voxel = longestSide(bounds) / resolution;
  if (!(voxel > 0)) throw tooThin();
  const byAxis = (value: (axis: number) => number): Vec3 => [value(0), value(1), value(2)];
  const middle = lerp(bounds.min, bounds.max, 0.5);
  const nodes = byAxis((axis) => 2 * Math.ceil((bounds.max[axis] - bounds.min[axis]) / voxel / 2 + 0.75));
  const origin = byAxis(
    (axis) => (isMirrored && axis === 0 ? 0 : middle[axis]) - ((nodes[axis] - 1) / 2) * voxel,
  );
  const placing = (position: Vec3, size: number): Matrix =>
    matrixOf({ ...IDENTITY_TRANSFORM, position, scale: [size, size, size] });
  return {
    nodes,
    isMirrored,
    fromMesh: placing(
      byAxis((axis) => -origin[axis] / voxel),
      1 / voxel,
    ),
    toMesh: placing(origin, voxel),
  };
}

/**
 * The vertices that a remesh makes, per squared unit of resolution: one for each grid line that a face crosses.
 * Faces buried in other parts make none, so for overlapping parts it is too high.
 */
export function* vertexYield(mesh: MeshGeometry): Job<number> {
  const { positions, corners } = mesh;
  const triangles = yield* stage(0, 0.4, triangulating(mesh));
  let shadows = 0;
  const measure = inChunks(triangles.length / 3, CHUNK, (start, end) => {
    for (let at = start * 3; at < end * 3; at += 3) {
      const a = corners[triangles[at]] * 3;
      const b = corners[triangles[at + 1]] * 3;
      const c = corners[triangles[at + 2]] * 3;
      const bx = positions[b] - positions[a];
      const by = positions[b + 1] - positions[a + 1];
      const bz = positions[b + 2] - positions[a + 2];
      const cx = positions[c] - positions[a];
      const cy = positions[c + 1] - positions[a + 1];
      const cz = positions[c + 2] - positions[a + 2];
      shadows +=
        (Math.abs(by * cz - bz * cy) + Math.abs(bz * cx - bx * cz) + Math.abs(bx * cy - by * cx)) / 2;
    }
  });
  yield* stage(0.4, 1, measure);
  return shadows / longestSide(boundsOf(positions)) ** 2 || 0;
}
