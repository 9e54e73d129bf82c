import { createSurface, type Surface } from '../layers/surface';
import { transformPositions, type Matrix } from '../math/transform';
import type { Vec3 } from '../math/vector';
import { faceCount, vertexCount } from '../mesh/mesh';
import { getById } from './access';
import { backdropOf } from './backdrop';
import type { ImageReader, Material } from './material';
import { compositeOf } from './paint';
import type { Project } from './project';

export interface PlacedSurface {
  readonly surface: Surface;
  readonly matrix: Matrix;
}

/** For drawing only: its vertices are not in spatial order. */
export interface Batch {
  readonly surface: Surface;
  /** Where the surface's own origin lies in the world. */
  readonly origin: Vec3;
}

/** Past this, a surface is worth a draw call of its own. */
const MOST_VERTICES = 2000;

/** Whether a surface looks the same in a batch: its paint must fold into one layer. */
export function canBatch(project: Project, surface: Surface, readImage: ImageReader): boolean {
  const { mesh, layers } = surface;
  if (vertexCount(mesh) > MOST_VERTICES) return false;
  const [{ blend, opacity, visible }] = layers;
  const isOnePlainLayer = layers.length === 1 && blend === 'normal' && opacity === 100 && visible;
  return isOnePlainLayer || !backdropOf(project, surface, readImage).varies;
}

/** Joins small surfaces into one, so that thousands of objects take a few draw calls. */
export function batchSurfaces(
  project: Project,
  items: readonly PlacedSurface[],
  readImage: ImageReader,
): Batch {
  const meshes = items.map(({ surface }) => surface.mesh);
  const total = (count: (mesh: Surface['mesh']) => number): number =>
    meshes.reduce((sum, mesh) => sum + count(mesh), 0);
  const has = (name: 'uvs' | 'tints' | 'hardEdges'): boolean => meshes.some((mesh) => mesh[name] !== null);
  const [vertices, faces, corners] = [
    total(vertexCount),
    total(faceCount),
    total((mesh) => mesh.corners.length),
  ];
  const joined = {
    positions: new Float32Array(vertices * 3),
    faceStarts: new Uint32Array(faces + 1),
    corners: new Uint32Array(corners),
    uvs: has('uvs') ? new Float32Array(corners * 2) : null,
    tints: has('tints') ? new Uint8Array(corners * 4).fill(255) : null,
    hardEdges: has('hardEdges') ? new Uint8Array(corners) : null,
    slots: new Uint16Array(faces),
  };
  const colors = new Uint8Array(vertices * 4);
  const slots = new SharedSlots();
  const origin: Vec3 = [items[0].matrix[12], items[0].matrix[13], items[0].matrix[14]];
  let [vertex, face, corner] = [0, 0, 0];
  for (const { surface, matrix } of items) {
    const { mesh } = surface;
    const nearby = matrix.map((value, index) =>
      index >= 12 && index < 15 ? value - origin[index - 12] : value,
    );
    joined.positions.set(transformPositions(nearby, mesh.positions), vertex * 3);
    if (mesh.uvs) joined.uvs?.set(mesh.uvs, corner * 2);
    if (mesh.tints) joined.tints?.set(mesh.tints, corner * 4);
    if (mesh.hardEdges) joined.hardEdges?.set(mesh.hardEdges, corner);

    // Over a backdrop of one colour, the material's colour folds into the paint, and its finish alone tells it apart.
    const { offset, gain } = compositeOf(project, surface, readImage);
    const end = vertex + vertexCount(mesh);
    colors.set(gain ? surface.layers[0].colors : offset, vertex * 4);
    if (!gain) for (let at = vertex; at < end; at++) colors[at * 4 + 3] = 255;
    const shared = surface.materialIds.map((id) =>
      slots.slotFor(getById(project.materials, id), gain !== null),
    );

    for (let own = 0, count = faceCount(mesh); own < count; own++) {
      joined.slots[face] = shared[mesh.slots ? mesh.slots[own] : 0];
      joined.faceStarts[++face] = corner + mesh.faceStarts[own + 1];
    }
    for (let own = 0, count = mesh.corners.length; own < count; own++)
      joined.corners[corner++] = vertex + mesh.corners[own];
    vertex = end;
  }
  return { surface: createSurface(joined, slots.materialIds, 'batch', colors), origin };
}

class SharedSlots {
  readonly materialIds: string[] = [];
  private readonly slots = new Map<string, number>();

  slotFor(
    { id, baseColor, roughness, metallic, alphaCutoff, texture }: Material,
    showsColor: boolean,
  ): number {
    const needsAll = showsColor || alphaCutoff !== null || texture !== null;
    const key = needsAll
      ? JSON.stringify([roughness, metallic, baseColor, alphaCutoff, texture])
      : `${roughness} ${metallic}`;
    const slot = this.slots.get(key) ?? this.materialIds.push(id) - 1;
    this.slots.set(key, slot);
    return slot;
  }
}
