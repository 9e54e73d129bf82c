import type { Surface } from '../layers/surface';
import type { MeshObject, Project, SceneObject } from './project';

interface Identified {
  readonly id: string;
}

/** A list this long is indexed, or looking up each object's material in a large scene would take quadratic time. */
const LONG_LIST = 64;
const knownPlaces = new WeakMap<readonly Identified[], Map<string, number>>();

export function findById<Item extends Identified>(
  items: readonly Item[],
  id: string | null,
): Item | undefined {
  if (items.length < LONG_LIST || id === null) return items.find((item) => item.id === id);
  const places = knownPlaces.get(items) ?? new Map(items.map((item, place) => [item.id, place]));
  knownPlaces.set(items, places);
  const known = items[places.get(id) ?? -1];
  return known?.id === id ? known : items.find((item) => item.id === id);
}

export function getById<Item extends Identified>(items: readonly Item[], id: string): Item {
  const item = findById(items, id);
  if (!item) throw new Error(`Nothing has the id ${id}.`);
  return item;
}

export function replaceById<Item extends Identified>(
  items: readonly Item[],
  id: string,
  change: (item: Item) => Item,
): Item[] {
  const old = getById(items, id);
  return items.map((item) => (item === old ? change(item) : item));
}

export function removeById<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function moveById<Item extends Identified>(items: readonly Item[], id: string, index: number): Item[] {
  const others = removeById(items, id);
  return [...others.slice(0, index), getById(items, id), ...others.slice(index)];
}

/** `stem`, or the first of "stem 2", "stem 3" and so on that no item has. */
export function unusedName(items: readonly { readonly name: string }[], stem: string): string {
  const taken = new Set(items.map(({ name }) => name));
  let name = stem;
  for (let count = 2; taken.has(name); count++) name = `${stem} ${count}`;
  return name;
}

export function meshObjects(project: Project): MeshObject[] {
  return project.objects.filter((object) => object.kind === 'mesh');
}

export function getMeshObject(project: Project, id: string): MeshObject {
  const object = getById(project.objects, id);
  if (object.kind !== 'mesh') throw new Error(`${object.name} is not a mesh.`);
  return object;
}

export function updateObject(
  project: Project,
  id: string,
  change: (object: SceneObject) => SceneObject,
): Project {
  return { ...project, objects: replaceById(project.objects, id, change) };
}

export function updateMeshObject(
  project: Project,
  id: string,
  change: (object: MeshObject) => MeshObject,
): Project {
  return updateObject(project, id, () => change(getMeshObject(project, id)));
}

export function updateSurface(project: Project, id: string, change: (surface: Surface) => Surface): Project {
  return updateMeshObject(project, id, (object) => ({ ...object, surface: change(object.surface) }));
}
