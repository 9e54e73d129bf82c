import { notAllowed } from '../errors/refusal';
import { stage, type Job } from '../jobs/job';
import { remapSurface } from '../layers/remap';
import type { Surface } from '../layers/surface';
import type { Axis } from '../math/vector';
import { findAsymmetry, type Asymmetry } from '../modeling/modifiers/asymmetry';
import { halveMesh } from '../modeling/modifiers/halve';
import { hasSeam } from '../modeling/modifiers/mirror';
import { straddles } from '../modeling/modifiers/mirror-plane';
import type { MirrorModifier, Modifier } from '../modeling/modifiers/modifier';
import { findById, getById, getMeshObject, replaceById, updateMeshObject } from '../project/access';
import { evaluatePart } from '../project/evaluate';
import type { MeshObject, Project } from '../project/project';
import type { SlowEdit } from './slow-edit';

/**
 * What `putMirror` would lose with the half that it cuts away, which the app asks about first. `materials` means
 * that a texture or a second material lies across the plane, which is not compared.
 */
export function* mirrorLoss(
  project: Project,
  objectId: string,
  mirror: MirrorModifier,
): Job<Asymmetry | 'materials' | null> {
  const surface = yield* stage(0, 0.2, sourceFor(getMeshObject(project, objectId), mirror));
  const { mesh, materialIds } = surface;
  if (!straddles(mesh.positions, mirror.axis)) return null;
  yield 0.2;
  const asymmetry = yield* stage(0.2, 1, findAsymmetry(surface, mirror.axis));
  const isTextured = materialIds.some((id) => getById(project.materials, id).texture !== null);
  return asymmetry ?? (isTextured || mesh.slots || mesh.tints ? 'materials' : null);
}

/**
 * Adds a Mirror, or turns the one with its id to another axis. A source that straddles the plane is cut to its
 * positive half, so that it does not overlap its reflection.
 */
export function putMirror(objectId: string, mirror: MirrorModifier): SlowEdit {
  return function* (project) {
    const object = getMeshObject(project, objectId);
    const whole = yield* stage(0, 0.1, sourceFor(object, mirror));
    const isCut = straddles(whole.mesh.positions, mirror.axis);
    yield 0.1;
    const surface = isCut ? yield* stage(0.1, 1, halve(whole, mirror.axis)) : whole;
    const modifiers = findById(object.modifiers, mirror.id)
      ? replaceById(object.modifiers, mirror.id, () => mirror)
      : withMirror(object.modifiers, mirror, isCut);
    return updateMeshObject(project, objectId, () => ({ ...object, surface, modifiers }));
  };
}

/** A source that is half of something gets its other half back when its Mirror turns away. */
function* sourceFor(object: MeshObject, mirror: MirrorModifier): Job<Surface> {
  const mirrors = object.modifiers.filter((modifier) => modifier.type === 'mirror');
  if (mirrors.some(({ id, axis }) => axis === mirror.axis && id !== mirror.id))
    throw notAllowed('Another Mirror has that axis.');
  const old = findById(mirrors, mirror.id);
  if (!old || old.axis === mirror.axis) return object.surface;
  const isHalf = yield* stage(0, 0.2, hasSeam(object.surface.mesh, old.axis));
  // A new modifier has no cached result, so the arrays are the source's own.
  return isHalf ? yield* stage(0.2, 1, evaluatePart(object, [{ ...old, enabled: true }])) : object.surface;
}

function* halve(surface: Surface, axis: Axis): Job<Surface> {
  const rebuild = yield* stage(0, 0.6, halveMesh(surface.mesh, axis));
  return (yield* stage(0.6, 1, remapSurface(surface, rebuild))).surface;
}

/** It goes before whatever would otherwise see an open half. */
function withMirror(modifiers: readonly Modifier[], mirror: MirrorModifier, isCut: boolean): Modifier[] {
  const needsWhole = ({ type }: Modifier): boolean =>
    isCut ? type !== 'mirror' : type === 'subsurf' || type === 'smooth';
  const found = modifiers.findIndex(needsWhole);
  const index = found < 0 ? modifiers.length : found;
  return [...modifiers.slice(0, index), mirror, ...modifiers.slice(index)];
}
