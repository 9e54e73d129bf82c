import { stage, type Job } from '../jobs/job';
import { clamp } from '../math/vector';
import { vertexCount, type MeshGeometry } from '../mesh/mesh';
import type { BooleanModifier, RemeshModifier } from '../modeling/modifiers/modifier';
import { checkSettings, MODIFIER_RANGES } from '../modeling/modifiers/settings';
import { vertexYield } from '../modeling/remesh/grid';
import { remesh } from '../modeling/remesh/remesh';
import { paintOn } from '../modeling/solid';
import { getMeshObject, meshObjects, updateMeshObject } from '../project/access';
import { evaluate } from '../project/evaluate';
import type { Project } from '../project/project';
import {
  addModifier,
  applyModifier,
  removeModifier,
  setModifier,
  type ModifierAddress,
  type StackEdit,
} from './modifier-edits';
import { checkNotCircular, inputsOf, operandIds } from './results/inputs';
import { sizeCheckFor } from './results/make';
import { refreshObject } from './results/refresh';
import type { SlowEdit } from './slow-edit';

/** A remesh starts out at the count that the mesh has, within these. */
const SUGGESTED_VERTICES = { min: 25_000, max: 400_000 };

export interface RemeshForecast {
  readonly resolution: number;
  verticesAt(resolution: number): number;
}

/** A resolution to start from, and about how many vertices each one gives. */
export function* forecastRemesh(mesh: MeshGeometry): Job<RemeshForecast> {
  const perSquare = yield* vertexYield(mesh);
  const wanted = clamp(vertexCount(mesh), SUGGESTED_VERTICES.min, SUGGESTED_VERTICES.max);
  const { min, max } = MODIFIER_RANGES.resolution;
  return {
    resolution: clamp(Math.round(Math.sqrt(wanted / perSquare)), min, max),
    verticesAt: (resolution) => Math.round(perSquare * resolution ** 2),
  };
}

/** Replaces an object's mesh with a remesh of it as it shows, so its enabled modifiers are applied too. */
export function remeshObject(objectId: string, resolution: number): SlowEdit {
  return function* (base) {
    checkSettings({ resolution });
    const project = yield* stage(0, 0.1, refreshObject(base, objectId));
    const object = getMeshObject(project, objectId);
    const shown = yield* stage(0.1, 0.15, evaluate(object));
    const baked = {
      ...object,
      surface: shown,
      modifiers: object.modifiers.filter(({ enabled }) => !enabled),
    };
    const solid = yield* stage(0.15, 0.95, remesh(shown.mesh, resolution, sizeCheckFor(project, baked)));
    const surface = { ...shown, ...(yield* stage(0.95, 1, paintOn(solid, shown))), mesh: solid.mesh };
    return updateMeshObject(project, objectId, () => ({ ...baked, surface }));
  };
}

export function addRemesh(objectId: string, id: string): SlowEdit {
  return function* (project) {
    const { mesh } = yield* stage(0, 0.05, evaluate(getMeshObject(project, objectId)));
    const { resolution } = yield* stage(0.05, 0.1, forecastRemesh(mesh));
    const modifier: RemeshModifier = { id, type: 'remesh', enabled: true, resolution, result: null };
    return yield* stage(0.1, 1, refreshObject(addModifier(objectId, modifier)(project), objectId));
  };
}

/** Turns the Remesh on, so that its result is always of its resolution. */
export function setResolution(address: ModifierAddress, resolution: number): SlowEdit {
  return (project) =>
    refreshObject(
      setModifier(address, { resolution, enabled: true })(project),
      address.objectId,
      address.modifierId,
    );
}

export function createBoolean(id: string): BooleanModifier {
  return { id, type: 'boolean', enabled: true, operation: 'cut', operandId: null, result: null };
}

export function setOperation(address: ModifierAddress, operation: BooleanModifier['operation']): SlowEdit {
  return (project) =>
    refreshObject(setModifier(address, { operation })(project), address.objectId, address.modifierId);
}

/** Turns the Boolean on and hides the operand, which would cover the result. */
export function setOperand(address: ModifierAddress, operandId: string): SlowEdit {
  return function* (project) {
    const { object, operand: last } = inputsOf(project, address);
    checkNotCircular(project, object, getMeshObject(project, operandId));
    const chosen = setVisible(setModifier(address, { operandId, enabled: true })(project), operandId, false);
    return yield* refreshObject(released(chosen, last?.id), address.objectId, address.modifierId);
  };
}

/** Removes a Boolean, and brings its operand back into view. */
export function removeBoolean(address: ModifierAddress): StackEdit {
  return (project) => released(removeModifier(address)(project), inputsOf(project, address).operand?.id);
}

function released(project: Project, operandId: string | undefined): Project {
  const used = meshObjects(project).flatMap(({ modifiers }) => operandIds(modifiers));
  return operandId === undefined || used.includes(operandId) ? project : setVisible(project, operandId, true);
}

function setVisible(project: Project, id: string, visible: boolean): Project {
  return updateMeshObject(project, id, (object) => ({ ...object, visible }));
}

/** Applies a modifier, after bringing the results that it bakes up to date. */
export function applyUpToDate(address: ModifierAddress): SlowEdit {
  return function* (base) {
    const project = yield* stage(0, 0.5, refreshObject(base, address.objectId, address.modifierId));
    return yield* stage(0.5, 1, applyModifier(address)(project));
  };
}
