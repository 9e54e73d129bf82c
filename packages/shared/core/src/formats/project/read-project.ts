import { finish, stage, type Job } from '../../jobs/job';
import type { PaintLayer } from '../../layers/layer';
import type { Surface } from '../../layers/surface';
import { vertexCount, type Mesh } from '../../mesh/mesh';
import type { Modifier } from '../../modeling/modifiers/modifier';
import { FORMAT_VERSION } from '../../project/format-version';
import { checkLimit, checkProjectLimits } from '../../project/limits';
import type { ImageAsset } from '../../project/material';
import type { Project, SceneObject } from '../../project/project';
import { imageSizeOf } from '../image-size';
import { openArchive, readDocument, readThumbnail } from './archive';
import { ArrayLoader } from './array-loader';
import { sourceOf, type ByteSource } from './bytes';
import { checkedDocument } from './check-document';
import { checkFaces, checkFinite } from './check-surface';
import type { ProjectFile } from './project-file';
import { NO_ENTRY, type Stored } from './schema';

/** Reads a project of any format up to `newestFormat`, or throws a `Refusal` that names the cause. */
export function* readProject(source: ByteSource, newestFormat = FORMAT_VERSION): Job<ProjectFile> {
  const archive = yield* stage(0, 0.02, openArchive(source));
  const { version, json } = yield* stage(0.02, 0.04, readDocument(archive, newestFormat));
  const checking = checkedDocument(json, version, (name) => archive.get(name).size);
  const { modifiedAt, ...stored } = yield* stage(0.04, 0.1, checking);
  const thumbnail = yield* stage(0.1, 0.1, readThumbnail(archive));
  const project = yield* stage(0.1, 1, loadProject(stored, new ArrayLoader(archive, source.size)));
  checkProjectLimits(project);
  return { project, modifiedAt, thumbnail };
}

/** The whole file at once, for tools and tests. */
export function projectFromBytes(bytes: Uint8Array): ProjectFile {
  return finish(readProject(sourceOf(bytes)));
}

function* loadProject(stored: Stored<Project>, arrays: ArrayLoader): Job<Project> {
  const images: ImageAsset[] = [];
  for (const image of stored.images) {
    const bytes = yield* arrays.shared(Uint8Array, image.bytes);
    // A decoder goes by the image's own header, whatever the document says.
    const { width, height } = imageSizeOf(bytes) ?? image;
    checkLimit('imageSide', Math.max(width, height));
    images.push({ ...image, bytes });
  }
  const kinds = new Map<string | null, string>(stored.objects.map(({ id, kind }) => [id, kind]));
  const objects: SceneObject[] = [];
  for (const object of stored.objects) {
    object.keyframes.sort((a, b) => a.frame - b.frame);
    if (object.kind === 'camera') {
      objects.push(object);
      continue;
    }
    const surface = yield* loadSurface(object.surface, arrays);
    const modifiers: Modifier[] = [];
    for (const modifier of object.modifiers) {
      // A pointer to an object that is gone costs nothing to drop, so it does not count as damage.
      const isOrphan =
        modifier.type === 'boolean' &&
        modifier.operandId !== null &&
        kinds.get(modifier.operandId) !== 'mesh';
      modifiers.push(yield* loadModifier(isOrphan ? { ...modifier, operandId: null } : modifier, arrays));
    }
    objects.push({ ...object, surface, modifiers });
  }
  const activeCameraId = kinds.get(stored.activeCameraId) === 'camera' ? stored.activeCameraId : null;
  return { ...stored, activeCameraId, objects, images };
}

function* loadModifier(modifier: Stored<Modifier>, arrays: ArrayLoader): Job<Modifier> {
  if (!('result' in modifier)) return modifier;
  const { result } = modifier;
  return {
    ...modifier,
    result: result && { ...result, surface: yield* loadSurface(result.surface, arrays) },
  };
}

function* loadSurface(stored: Stored<Surface>, arrays: ArrayLoader): Job<Surface> {
  const mesh: Mesh = {
    positions: yield* arrays.own(Float32Array, stored.mesh.positions),
    faceStarts: yield* arrays.shared(Uint32Array, stored.mesh.faceStarts),
    corners: yield* arrays.shared(Uint32Array, stored.mesh.corners),
    uvs: yield* arrays.optional(Float32Array, stored.mesh.uvs),
    tints: yield* arrays.optional(Uint8Array, stored.mesh.tints),
    slots: yield* arrays.optional(Uint16Array, stored.mesh.slots),
    hardEdges: yield* arrays.optional(Uint8Array, stored.mesh.hardEdges),
  };
  const layers: PaintLayer[] = [];
  for (const layer of stored.layers) {
    const colors = yield* arrays.own(Uint8Array, layer.colors);
    const mask = layer.mask && { ...layer.mask, values: yield* arrays.own(Uint8Array, layer.mask.values) };
    layers.push({ ...layer, colors, mask });
  }
  const sculptMask =
    stored.sculptMask === NO_ENTRY
      ? new Uint8Array(vertexCount(mesh))
      : yield* arrays.own(Uint8Array, stored.sculptMask);
  const surface = { ...stored, mesh, layers, sculptMask };
  for (const check of [checkFaces, checkFinite])
    yield* stage(arrays.progress, arrays.progress, check(surface));
  return surface;
}
