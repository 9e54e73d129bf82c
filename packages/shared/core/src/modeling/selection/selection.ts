import { edgesOf } from '../../mesh/edges';
import { faceCount, vertexCount, type MeshGeometry } from '../../mesh/mesh';

export type ElementKind = 'vertex' | 'edge' | 'face';

/** Elements of one kind on one topology. Edges are numbered as `edgesOf` numbers them. */
export interface Selection {
  readonly kind: ElementKind;
  /** Per element, 1 when it is selected. */
  readonly flags: Uint8Array;
  /** The selected elements, rising. */
  readonly members: Uint32Array;
}

export function elementCount(mesh: MeshGeometry, kind: ElementKind): number {
  return kind === 'vertex' ? vertexCount(mesh) : kind === 'edge' ? edgesOf(mesh).count : faceCount(mesh);
}

export function fromFlags(kind: ElementKind, flags: Uint8Array): Selection {
  const count = flags.length;
  const members = new Uint32Array(count);
  let found = 0;
  for (let element = 0; element < count; element++) if (flags[element] === 1) members[found++] = element;
  return { kind, flags, members: members.slice(0, found) };
}

export function selectNone(mesh: MeshGeometry, kind: ElementKind): Selection {
  return { kind, flags: new Uint8Array(elementCount(mesh, kind)), members: new Uint32Array(0) };
}

export function selectAll(mesh: MeshGeometry, kind: ElementKind): Selection {
  return fromFlags(kind, new Uint8Array(elementCount(mesh, kind)).fill(1));
}

export function selectOnly(mesh: MeshGeometry, kind: ElementKind, elements: ArrayLike<number>): Selection {
  return including(selectNone(mesh, kind), elements);
}

export function including(selection: Selection, elements: ArrayLike<number>): Selection {
  const flags = selection.flags.slice();
  for (let i = 0, count = elements.length; i < count; i++) flags[elements[i]] = 1;
  return fromFlags(selection.kind, flags);
}

export function toggled(selection: Selection, element: number): Selection {
  const flags = selection.flags.slice();
  flags[element] ^= 1;
  return fromFlags(selection.kind, flags);
}

/** Going to a smaller kind takes every part of what is selected. Going to a larger takes what is wholly selected. */
export function convert(mesh: MeshGeometry, selection: Selection, kind: ElementKind): Selection {
  if (selection.kind === kind) return selection;
  if (selection.members.length === 0) return selectNone(mesh, kind);
  if (kind === 'face') return facesWith(mesh, selection, 'every');
  const flags = new Uint8Array(elementCount(mesh, kind));
  if (selection.kind === 'face') flagPartsOfFaces(mesh, selection.members, partOfCorner(mesh, kind), flags);
  else if (kind === 'vertex') flagEnds(edgesOf(mesh).ends, selection.members, flags);
  else flagEdgesBetween(edgesOf(mesh).ends, selection.flags, flags);
  return fromFlags(kind, flags);
}

/** The faces that have some, or every one, of their vertices or edges selected. */
export function facesWith(mesh: MeshGeometry, selection: Selection, need: 'some' | 'every'): Selection {
  if (selection.kind === 'face') return selection;
  const { faceStarts } = mesh;
  const parts = partOfCorner(mesh, selection.kind);
  const chosen = selection.flags;
  const count = faceCount(mesh);
  const flags = new Uint8Array(count);
  const decisive = need === 'some' ? 1 : 0;
  for (let face = 0; face < count; face++) {
    const end = faceStarts[face + 1];
    let corner = faceStarts[face];
    while (corner < end && chosen[parts[corner]] !== decisive) corner++;
    if (corner < end === (decisive === 1)) flags[face] = 1;
  }
  return fromFlags('face', flags);
}

function partOfCorner(mesh: MeshGeometry, kind: 'vertex' | 'edge'): Uint32Array {
  return kind === 'vertex' ? mesh.corners : edgesOf(mesh).edgeOfCorner;
}

function flagPartsOfFaces(
  { faceStarts }: MeshGeometry,
  faces: Uint32Array,
  parts: Uint32Array,
  flags: Uint8Array,
): void {
  for (let i = 0, count = faces.length; i < count; i++) {
    const end = faceStarts[faces[i] + 1];
    for (let corner = faceStarts[faces[i]]; corner < end; corner++) flags[parts[corner]] = 1;
  }
}

function flagEnds(ends: Uint32Array, edges: Uint32Array, flags: Uint8Array): void {
  for (let i = 0, count = edges.length; i < count; i++) {
    flags[ends[edges[i] * 2]] = 1;
    flags[ends[edges[i] * 2 + 1]] = 1;
  }
}

function flagEdgesBetween(ends: Uint32Array, vertices: Uint8Array, flags: Uint8Array): void {
  for (let edge = 0, count = flags.length; edge < count; edge++)
    flags[edge] = vertices[ends[edge * 2]] & vertices[ends[edge * 2 + 1]];
}
