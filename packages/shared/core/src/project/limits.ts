import { Refusal } from '../errors/refusal';
import type { Surface } from '../layers/surface';
import { triangleCount, vertexCount } from '../mesh/mesh';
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
  checkLimit(
    'vertices',
    sum(meshes, ({ surface }) => vertexCount(surface.mesh)),
  );
  checkLimit(
    'triangles',
    sum(meshes, ({ surface }) => triangleCount(surface.mesh)),
  );
  checkLimit('projectBytes', projectBytes(project));
}

export function projectBytes(project: Project): number {
  const surfaces = meshObjects(project).flatMap(storedSurfaces);
  return sum(surfaces, surfaceBytes) + sum(project.images, ({ bytes }) => bytes.length);
}

function storedSurfaces({ surface, modifiers }: MeshObject): Surface[] {
  const results = modifiers.flatMap((modifier) => ('result' in modifier && modifier.result) || []);
  return [surface, ...results.map((result) => result.surface)];
}

function surfaceBytes({ mesh, layers, sculptMask }: Surface): number {
  const meshArrays: (ArrayBufferView | null)[] = Object.values(mesh);
  const arrays = [...meshArrays, sculptMask, ...layers.flatMap(({ colors, mask }) => [colors, mask?.values])];
  return sum(arrays, (array) => array?.byteLength ?? 0);
}

function sum<Item>(items: readonly Item[], amount: (item: Item) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
}
