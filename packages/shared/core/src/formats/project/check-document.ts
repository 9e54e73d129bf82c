import { stage, type Job } from '../../jobs/job';
import type { Surface } from '../../layers/surface';
import { checkLimit } from '../../project/limits';
import type { MeshObject, Project, SceneObject } from '../../project/project';
import { damaged } from './damaged';
import { documentSchema, NO_ENTRY, OBJECT_SCHEMAS, parsed, type Stored } from './schema';

interface Size {
  vertices: number;
  triangles: number;
  bytes: number;
}

/** An entry's size in bytes. */
type SizeOf = (name: string) => number;

/** Checks the schema, ids, references, array lengths and limits, with no need of any array's content. */
export function* checkedDocument(
  json: unknown,
  version: number,
  sizeOf: SizeOf,
): Job<Stored<Project> & { modifiedAt: string }> {
  const objectSchema = OBJECT_SCHEMAS[version];
  if (!objectSchema) throw damaged(`There is no format ${version}.`);
  const document = parsed(documentSchema, json);
  checkLimit('objects', document.objects.length);
  const objects: Stored<SceneObject>[] = [];
  for (const [index, object] of document.objects.entries()) {
    objects.push(parsed(objectSchema, object, ['objects', index]));
    yield index / document.objects.length;
  }
  const project = { ...document, objects };
  yield* stage(1, 1, checkConsistency(project, sizeOf));
  return project;
}

function* checkConsistency(project: Stored<Project>, sizeOf: SizeOf): Job<void> {
  const materials = uniqueIds(project.materials, 'materials');
  const images = uniqueIds(project.images, 'images');
  uniqueIds(project.objects, 'objects');
  uniqueIds(project.references, 'references');
  const imageUsers = [...project.references, ...project.materials.flatMap(({ texture }) => texture ?? [])];
  if (imageUsers.some(({ imageId }) => !images.has(imageId)))
    throw damaged('An image that it uses is missing.');

  const total: Size = { vertices: 0, triangles: 0, bytes: 0 };
  for (const { bytes, width, height } of project.images) {
    checkLimit('imageSide', Math.max(width, height));
    total.bytes += sizeOf(bytes);
  }
  for (const object of project.objects) {
    if (object.kind !== 'mesh') continue;
    uniqueIds(object.modifiers, 'modifiers');
    for (const surface of surfacesOf(object)) {
      if (!surface.materialIds.every((id) => materials.has(id)))
        throw damaged(`A material of ${object.name} is missing.`);
      const size = measure(surface, sizeOf);
      total.bytes += size.bytes;
      if (surface !== object.surface) continue;
      total.vertices += size.vertices;
      total.triangles += size.triangles;
    }
    yield 0;
  }
  checkLimit('vertices', total.vertices);
  checkLimit('triangles', total.triangles);
  checkLimit('projectBytes', total.bytes);
}

function surfacesOf({ surface, modifiers }: Stored<MeshObject>): Stored<Surface>[] {
  const results = modifiers.flatMap((modifier) => ('result' in modifier && modifier.result?.surface) || []);
  return [surface, ...results];
}

function uniqueIds(items: readonly { id: string }[], what: string): Set<string> {
  const ids = new Set(items.map(({ id }) => id));
  if (ids.size < items.length) throw damaged(`Two ${what} have the same id.`);
  return ids;
}

function measure({ mesh, layers, sculptMask }: Stored<Surface>, sizeOf: SizeOf): Size {
  checkLimit('layers', layers.length);
  uniqueIds(layers, 'layers');
  if (layers[0].mask) throw damaged('A Base layer has a mask.');
  const countOf = (name: string, width: number): number => Math.floor(sizeOf(name) / width);
  const vertices = countOf(mesh.positions, 12);
  const faces = Math.max(0, countOf(mesh.faceStarts, 4) - 1);
  const corners = countOf(mesh.corners, 4);
  checkLimit('vertices', vertices);
  if (corners < faces * 3) throw damaged('A face has fewer than three corners.');

  let bytes = 0;
  const expect = (name: string | null | undefined, size: number): void => {
    if (typeof name !== 'string') return;
    if (name !== NO_ENTRY && sizeOf(name) !== size) throw damaged(`${name} has the wrong length.`);
    bytes += size;
  };
  expect(mesh.positions, vertices * 12);
  expect(mesh.faceStarts, (faces + 1) * 4);
  expect(mesh.corners, corners * 4);
  expect(mesh.uvs, corners * 8);
  expect(mesh.tints, corners * 4);
  expect(mesh.slots, faces * 2);
  expect(mesh.hardEdges, corners);
  expect(sculptMask, vertices);
  for (const { colors, mask } of layers) {
    expect(colors, vertices * 4);
    expect(mask?.values, vertices);
  }
  return { vertices, triangles: corners - 2 * faces, bytes };
}
