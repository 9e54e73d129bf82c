import { stage, type Job } from '../jobs/job';
import { remapSurface } from '../layers/remap';
import type { Surface } from '../layers/surface';
import { boundsOf, longestSide } from '../math/bounds';
import { clamp } from '../math/vector';
import { edgesOf, findEdges } from '../mesh/edges';
import { gatherPositions, vertexCount, type Mesh } from '../mesh/mesh';
import { Connectivity } from '../modeling/connectivity';
import { sizeOf } from '../modeling/modifiers/size';
import { seamOf } from '../modeling/seam';
import { convert, selectOnly, type Selection } from '../modeling/selection/selection';
import type { ToolResult } from '../modeling/tools/builder';
import { deleteElements } from '../modeling/tools/delete';
import type { ToolPlan, ToolSettings } from '../modeling/tools/plan';
import { planTool, TOOLS, type ToolId } from '../modeling/tools/tools';
import { getMeshObject, updateSurface } from '../project/access';
import { checkNewMeshSize } from '../project/limits';
import type { MeshObject, Project } from '../project/project';
import { readyToShow, type SlowEdit } from './slow-edit';

export interface ToolOutcome {
  readonly project: Project;
  readonly mesh: Mesh;
  /** The faces that the tool moved or made, or else its new edges. */
  readonly selection: Selection;
  /** The project with the tool's amount multiplied by `ratio`. Only the shape follows, which makes it quick. */
  stretched(ratio: number): Project;
}

/** A tool that is ready to run on one selection, with any settings. */
export interface PreparedTool {
  readonly id: ToolId;
  /** The largest amount before the result would cross over itself. */
  readonly limit: number;
  /** The amounts that a slider offers, and its step. */
  readonly range: { readonly min: number; readonly max: number; readonly step: number };
  readonly defaults: ToolSettings;
  /** The nearest settings that the tool accepts. */
  clamp(settings: ToolSettings): ToolSettings;
  run(settings: ToolSettings): Job<ToolOutcome>;
}

export function* prepareTool(
  project: Project,
  objectId: string,
  id: ToolId,
  selection: Selection,
): Job<PreparedTool> {
  const tool = TOOLS[id];
  const object = getMeshObject(project, objectId);
  const { mesh } = object.surface;
  const plan = yield* planOn(object, id, selection);

  const reach = Math.min(plan.limit, spanOf(mesh.positions));
  const step = 10 ** Math.floor(Math.log10(reach / 50));
  const onStep = (amount: number): number => Number((Math.floor(amount / step + 1e-9) * step).toPrecision(6));
  const selected = gatherPositions(mesh.positions, convert(mesh, selection, 'vertex').members);
  const canBeNegative = tool.amount?.canBeNegative === true;
  const clampSettings = ({ amount, count }: ToolSettings): ToolSettings => ({
    amount: clamp(amount, canBeNegative ? -plan.limit : 0, plan.limit),
    count: clamp(Math.round(count), 1, tool.count?.most ?? 1),
  });

  function* run(wanted: ToolSettings): Job<ToolOutcome> {
    const settings = clampSettings(wanted);
    if (tool.amount && settings.amount === 0) return { project, mesh, selection, stretched: () => project };
    checkGrowth(project, object, plan.growth(settings.count));
    const rounds = tool.count?.repeats ? settings.count : 1;
    const progressAfter = (round: number): number => (0.8 * (4 ** round - 1)) / (4 ** rounds - 1);
    let made = yield* stage(0, progressAfter(1), carryOut(object.surface, plan.build(settings)));
    for (let round = 1; round < rounds; round++) {
      const again = runAgain({ ...object, surface: made.surface }, id, made.selection, settings);
      made = yield* stage(progressAfter(round), progressAfter(round + 1), again);
    }
    const { surface, positionsAt } = made;
    const withMesh = (shaped: Mesh): Project =>
      updateSurface(project, objectId, () => ({ ...surface, mesh: shaped }));
    return {
      project: yield* stage(0.8, 1, readyToShow(withMesh(surface.mesh), objectId)),
      mesh: surface.mesh,
      selection: made.selection,
      stretched: (ratio) => withMesh({ ...surface.mesh, positions: positionsAt(ratio) }),
    };
  }

  return {
    id,
    limit: plan.limit,
    range: { min: canBeNegative ? -onStep(reach) : 0, max: onStep(reach), step },
    defaults: { amount: Number(Math.min(reach / 3, spanOf(selected) / 4).toPrecision(1)), count: 1 },
    clamp: clampSettings,
    run,
  };
}

export function deleteSelection(objectId: string, selection: Selection): SlowEdit {
  return function* (project) {
    const { surface } = getMeshObject(project, objectId);
    const { rebuild } = yield* stage(0, 0.3, deleteElements(surface.mesh, selection));
    const remapped = yield* stage(0.3, 1, remapSurface(surface, rebuild));
    return updateSurface(project, objectId, () => remapped.surface);
  };
}

function* planOn(
  { surface: { mesh }, modifiers }: MeshObject,
  id: ToolId,
  selection: Selection,
): Job<ToolPlan> {
  yield* stage(0, 0.2, findEdges(mesh));
  const input = { links: new Connectivity(mesh), selection, seam: seamOf(mesh.positions, modifiers) };
  return yield* stage(0.2, 1, planTool(id, input));
}

interface Made {
  readonly surface: Surface;
  readonly selection: Selection;
  positionsAt(ratio: number): Float32Array;
}

function* runAgain(object: MeshObject, id: ToolId, selection: Selection, settings: ToolSettings): Job<Made> {
  const plan = yield* stage(0, 0.1, planOn(object, id, selection));
  return yield* stage(0.1, 1, carryOut(object.surface, plan.build(settings)));
}

function* carryOut(old: Surface, build: Job<ToolResult>): Job<Made> {
  const { rebuild, restPositions, selectedFaces, selectedEdges } = yield* stage(0, 0.5, build);
  const { surface, order } = yield* stage(0.5, 0.85, remapSurface(old, rebuild));
  const { mesh } = surface;
  const { edgeOfCorner } = yield* stage(0.85, 1, findEdges(mesh));
  return {
    surface,
    selection:
      selectedFaces.length > 0
        ? selectOnly(mesh, 'face', selectedFaces)
        : selectOnly(
            mesh,
            'edge',
            selectedEdges.map((corner) => edgeOfCorner[corner]),
          ),
    positionsAt: (ratio) => stretch(gatherPositions(restPositions, order), mesh.positions, ratio),
  };
}

function stretch(rest: Float32Array, moved: Float32Array, ratio: number): Float32Array {
  for (let i = 0, size = rest.length; i < size; i++) rest[i] += (moved[i] - rest[i]) * ratio;
  return rest;
}

/** In a mesh of quads, each new vertex brings a face. */
function checkGrowth(project: Project, object: MeshObject, growth: number): void {
  const { mesh } = object.surface;
  const size = sizeOf(mesh);
  checkNewMeshSize(project, object, {
    faces: size.faces + growth,
    corners: size.corners + 4 * growth,
    vertices: () => vertexCount(mesh) + growth,
    edges: () => edgesOf(mesh).count + 2 * growth,
  });
}

function spanOf(positions: Float32Array): number {
  return longestSide(boundsOf(positions)) || 1;
}
