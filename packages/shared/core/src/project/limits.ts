import { Refusal } from '../errors/refusal';
import type { Surface } from '../layers/surface';
import { sizeOf, stackSizes, trianglesOf, type MeshSize } from '../modeling/modifiers/size';
import { savedSurfaceOf } from '../modeling/modifiers/stack';
import { meshObjects } from './access';
import type { MeshObject, Project } from './project';

const MEGABYTE = 1024 * 1024;

const LIMITS = {
  modelFileBytes: { most: 256 * MEGABYTE, words: 'A model file can be up to 256 MB.' },
  projectBytes: { most: 1024 * MEGABYTE, words: 'A project can hold up to 1 GB of data.' },
  vertices: { most: 2_000_000, words: 'A project can hold up to 2 million vertices.' },
  triangles: { most: 4_000_000, words: 'A project can hold up to 4 million triangles.' },
  objects: { most: 10_000, words: 'A project can hold up to 10,000 objects.' },
  layers: { most: 64, words: 'A mesh can have up to 64 layers.' },
  imageSide: { most: 8192, words: 'An image can be up to 8,192 px a side.' },
} as const;

export type Limit = keyof typeof LIMITS;

export function limitOf(limit: Limit): number {
  return LIMITS[limit].most;
}

/** Call it before the memory is taken. */
export function checkLimit(limit: Limit, amount: number): void {
  if (amount > limitOf(limit)) throw new Refusal('too-large', 'This is too large.', LIMITS[limit].words);
}

/** Every edit passes through this, so that the app can always open what it saved. */
export function checkProjectLimits(project: Project): void {
  const meshes = meshObjects(project);
  checkLimit('objects', project.objects.length);
  for (const { surface } of meshes) checkLimit('layers', surface.layers.length);
  for (const { width, height } of project.images) checkLimit('imageSide', Math.max(width, height));
  checkCounts(meshes, ({ surface }) => sizeOf(surface.mesh));
  checkLimit('projectBytes', projectBytes(project));
}

/** False after an edit that only moves, keys, names or recolours things. It is far quicker than the check. */
export function mayHaveGrown(before: Project, after: Project): boolean {
  if (after.images !== before.images || after.objects.length !== before.objects.length) return true;
  return after.objects.some((object, place) => {
    const old = before.objects[place];
    if (object === old || object.kind !== 'mesh') return false;
    return old.kind !== 'mesh' || object.surface !== old.surface || object.modifiers !== old.modifiers;
  });
}

/** Refuses an object's mesh of `size` before it is built. */
export function checkNewMeshSize(project: Project, object: MeshObject, size: MeshSize): void {
  checkCounts(meshObjects(project), (other) => (other === object ? size : sizeOf(other.surface.mesh)));
  const growth = size.corners / object.surface.mesh.corners.length - 1;
  checkLimit('projectBytes', projectBytes(project) + growth * surfaceBytes(object.surface));
}

/** An object counts as the largest mesh in its stack. Triangles come first, as they are the quicker to predict. */
function checkCounts(meshes: readonly MeshObject[], sourceSize: (object: MeshObject) => MeshSize): void {
  const stacks = meshes.map((object) => stackSizes(sourceSize(object), object.modifiers));
  const total = (count: (size: MeshSize) => number): number =>
    sum(stacks, (sizes) => sizes.reduce((most, size) => Math.max(most, count(size)), 0));
  checkLimit('triangles', total(trianglesOf));
  checkLimit(
    'vertices',
    total((size) => size.vertices()),
  );
}

function projectBytes(project: Project): number {
  const surfaces = meshObjects(project).flatMap(storedSurfaces);
  return sum(surfaces, surfaceBytes) + sum(project.images, ({ bytes }) => bytes.length);
}

export function storedSurfaces({ surface, modifiers }: MeshObject): Surface[] {
  return [surface, ...modifiers.flatMap((modifier) => savedSurfaceOf(modifier) ?? [])];
}

function surfaceBytes({ mesh, layers, sculptMask }: Surface): number {
  const meshArrays: (ArrayBufferView | null)[] = Object.values(mesh);
  const arrays = [...meshArrays, sculptMask, ...layers.flatMap(({ colors, mask }) => [colors, mask?.values])];
  return sum(arrays, (array) => array?.byteLength ?? 0);
}

function sum<Item>(items: readonly Item[], amount: (item: Item) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
}
