/**
 * A welded polygon mesh. A corner is one use of a vertex by a face; faces wind counter-clockwise seen from
 * outside. Vertices are in spatial order (see `spatial-order.ts`) and every one is used by a face.
 * Only `positions` is ever written in place, so meshes may share their other arrays.
 */
export interface Mesh {
  /** x, y, z per vertex. */
  readonly positions: Float32Array;
  /** Face f owns the corners from `faceStarts[f]` up to `faceStarts[f + 1]`. */
  readonly faceStarts: Uint32Array;
  /** The vertex of each corner. */
  readonly corners: Uint32Array;
  /** u, v per corner, with (0, 0) at the image's top left. */
  readonly uvs: Float32Array | null;
  /** sRGB r, g, b, a per corner, which multiplies the backdrop. */
  readonly tints: Uint8Array | null;
  /** The material slot of each face. Null means slot 0. */
  readonly slots: Uint16Array | null;
  /** Per corner, 1 where the edge to the face's next corner is hard. Faces that share an edge agree. */
  readonly hardEdges: Uint8Array | null;
}

export type MeshGeometry = Pick<Mesh, 'positions' | 'faceStarts' | 'corners'>;

/** Start and end pairs of vertex numbers, ends excluded. They may come in any order, and overlap. */
export type VertexRanges = readonly number[];

export const NO_ATTRIBUTES = { uvs: null, tints: null, slots: null, hardEdges: null } as const;

export const vertexCount = (mesh: MeshGeometry): number => mesh.positions.length / 3;
export const faceCount = (mesh: MeshGeometry): number => mesh.faceStarts.length - 1;
export const triangleCount = (mesh: MeshGeometry): number => mesh.corners.length - 2 * faceCount(mesh);

export function faceVertices({ faceStarts, corners }: MeshGeometry, face: number): number[] {
  return Array.from(corners.subarray(faceStarts[face], faceStarts[face + 1]));
}

export function packFaces(faces: readonly (readonly number[])[]): Pick<Mesh, 'faceStarts' | 'corners'> {
  const faceStarts = new Uint32Array(faces.length + 1);
  faces.forEach((face, index) => (faceStarts[index + 1] = faceStarts[index] + face.length));
  const corners = new Uint32Array(faceStarts[faces.length]);
  faces.forEach((face, index) => corners.set(face, faceStarts[index]));
  return { faceStarts, corners };
}

export function uniformFaceStarts(faces: number, sides: number): Uint32Array {
  const starts = new Uint32Array(faces + 1);
  for (let face = 0; face <= faces; face++) starts[face] = face * sides;
  return starts;
}

export function gatherPositions(positions: Float32Array, vertices: Uint32Array): Float32Array {
  const count = vertices.length;
  const gathered = new Float32Array(count * 3);
  for (let i = 0; i < count; i++) {
    const at = vertices[i] * 3;
    gathered[i * 3] = positions[at];
    gathered[i * 3 + 1] = positions[at + 1];
    gathered[i * 3 + 2] = positions[at + 2];
  }
  return gathered;
}
