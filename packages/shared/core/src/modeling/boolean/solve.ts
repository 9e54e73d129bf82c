import type { Manifold, ManifoldToplevel } from 'manifold-3d';
import { notAllowed } from '../../errors/refusal';
import { wait, type Job } from '../../jobs/job';
import { faceCount, type MeshGeometry } from '../../mesh/mesh';
import { firstTriangleOf, triangleVertices } from '../../mesh/triangulate';
import type { BooleanModifier } from '../modifiers/modifier';

const METHODS = { combine: 'add', cut: 'subtract', intersect: 'intersect' } as const;

/** One side of a boolean, in the space of the result. */
export interface Party {
  readonly name: string;
  readonly mesh: MeshGeometry;
}

/** A closed mesh of triangles. */
export interface Solution {
  readonly positions: Float32Array;
  readonly triangles: Uint32Array;
  /** The face that each triangle lies in, counting on from the first party's through the second's. */
  readonly faces: Uint32Array;
}

/** The library's memory never shrinks, so each boolean has an instance of its own, and all of it goes with that. */
export function* solve(first: Party, second: Party, operation: BooleanModifier['operation']): Job<Solution> {
  const { createManifold } = yield* wait(import('./generated/manifold.js'));
  const library = yield* wait(createManifold());
  library.setup();
  yield 0.05;
  const own = toManifold(library, first, 0);
  yield 0.35;
  const other = toManifold(library, second, faceCount(first.mesh));
  yield 0.6;
  const result = own[METHODS[operation]](other);
  // The work is put off until the first question.
  result.isEmpty();
  yield 0.9;
  const { vertProperties, triVerts, faceID } = result.getMesh();
  return { positions: vertProperties, triangles: triVerts, faces: faceID };
}

function toManifold(library: ManifoldToplevel, { name, mesh }: Party, firstFace: number): Manifold {
  const triVerts = triangleVertices(mesh);
  // Edges between faces of different numbers are kept, and with them the vertices that hold paint.
  const faceID = new Uint32Array(triVerts.length / 3);
  for (let face = 0, count = faceCount(mesh); face < count; face++)
    faceID.fill(firstFace + face, firstTriangleOf(mesh, face), firstTriangleOf(mesh, face + 1));
  if (isInsideOut(mesh.positions, triVerts)) {
    triVerts.reverse();
    faceID.reverse();
  }
  try {
    return new library.Manifold(
      new library.Mesh({ numProp: 3, vertProperties: mesh.positions, triVerts, faceID }),
    );
  } catch (error) {
    if (!(error instanceof library.ManifoldError)) throw error;
    throw notAllowed(
      `“${name}” is not a clean solid.`,
      'Some of its faces point inward, or meet three at an edge. Remesh it first.',
    );
  }
}

/** As a mesh is under a negative scale. */
function isInsideOut(positions: Float32Array, triangles: Uint32Array): boolean {
  let volume = 0;
  for (let at = 0, size = triangles.length; at < size; at += 3) {
    const a = triangles[at] * 3;
    const b = triangles[at + 1] * 3;
    const c = triangles[at + 2] * 3;
    const shadow =
      (positions[b] - positions[a]) * (positions[c + 1] - positions[a + 1]) -
      (positions[b + 1] - positions[a + 1]) * (positions[c] - positions[a]);
    volume += shadow * (positions[a + 2] + positions[b + 2] + positions[c + 2] - 3 * positions[2]);
  }
  return volume < 0;
}
