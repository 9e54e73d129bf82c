import { notAllowed } from '../../errors/refusal';
import { stage, type Job } from '../../jobs/job';
import type { Surface } from '../../layers/surface';
import { vertexCount } from '../../mesh/mesh';
import { booleanOf, checkBooleanSize, needsCollar } from '../../modeling/boolean/boolean';
import { joinMaterials, joinPaint } from '../../modeling/boolean/join';
import type { Modifier, SavedResult } from '../../modeling/modifiers/modifier';
import { sizeOf, stackSizes, trianglesOf } from '../../modeling/modifiers/size';
import { remesh, type SizeCheck } from '../../modeling/remesh/remesh';
import { paintOn, type Solid } from '../../modeling/solid';
import { updateObject } from '../../project/access';
import { evaluate, evaluatePart } from '../../project/evaluate';
import { checkLimit, checkNewMeshSize } from '../../project/limits';
import type { MeshObject, Project } from '../../project/project';
import { haveSameShape } from './fingerprint';
import { checkNotCircular, worksOf, type Inputs } from './inputs';

/** Up to these sizes a phone takes about half a second, so a result is made again unasked. */
const QUICK = {
  booleanTriangles: 3000,
  remeshTriangles: 60_000,
  remeshVertices: 30_000,
  repaintVertices: 300_000,
};

/** How a result was made, so that new paint can follow the same way. Undo keeps no `SavedResult` alive. */
const recipes = new WeakMap<SavedResult, { readonly solid: Solid; readonly hasCollar: boolean }>();

export function* makeResult(project: Project, inputs: Inputs, madeFrom: string): Job<SavedResult> {
  const { object, earlier, operand } = inputs;
  if (operand) {
    checkNotCircular(project, object, operand);
    checkBooleanSize(inputTriangles(inputs));
  }
  const own = yield* stage(0, 0.05, evaluatePart(object, earlier));
  const other = operand && (yield* stage(0.05, 0.1, evaluate(operand)));
  const hasCollar = other !== null && needsCollar(own, other);
  const last = recipeFor(inputs, madeFrom);
  const solid =
    last && (last.hasCollar || !hasCollar)
      ? last.solid
      : yield* stage(0.1, 0.95, makeSolid(project, inputs, own, other));
  const source = other ? joinPaint(own, other) : own;
  checkLimit('layers', source.layers.length);
  const paint = yield* stage(0.95, 1, paintOn(solid, source));
  const materialIds = other ? joinMaterials(own, other) : own.materialIds;
  const result = { madeFrom, surface: { ...paint, mesh: solid.mesh, materialIds } };
  recipes.set(result, last?.solid === solid ? last : { solid, hasCollar });
  return result;
}

function recipeFor({ modifier: { result } }: Inputs, madeFrom: string): ReturnType<typeof recipes.get> {
  return result && haveSameShape(result.madeFrom, madeFrom) ? recipes.get(result) : undefined;
}

function makeSolid(project: Project, inputs: Inputs, own: Surface, other: Surface | null): Job<Solid> {
  const { object, modifier, operand, placement } = inputs;
  if (modifier.type === 'remesh') {
    const later = object.modifiers.slice(object.modifiers.indexOf(modifier) + 1);
    return remesh(
      own.mesh,
      modifier.resolution,
      sizeCheckFor(project, { ...object, surface: own, modifiers: later }),
    );
  }
  if (!operand || !other) throw new Error('A Boolean needs an operand.');
  if (!placement) throw notAllowed('An object with a scale of 0 has no inside.');
  return booleanOf({
    target: { name: object.name, surface: own },
    operand: { name: operand.name, surface: other },
    placement,
    operation: modifier.operation,
  });
}

/** Refuses a new mesh for `object`, under its modifiers, that the project has no room for. */
export function sizeCheckFor(project: Project, object: MeshObject): SizeCheck {
  const withObject = updateObject(project, object.id, () => object);
  return (size) => checkNewMeshSize(withObject, object, size);
}

function inputTriangles({ object, earlier, operand }: Inputs): number {
  const after = ({ surface }: MeshObject, modifiers: readonly Modifier[]): number =>
    trianglesOf(stackSizes(sizeOf(surface.mesh), modifiers).slice(-1)[0]);
  return after(object, earlier) + (operand ? after(operand, operand.modifiers) : 0);
}

export function isQuickToMake(inputs: Inputs, madeFrom: string): boolean {
  const { type, result } = inputs.modifier;
  // Undo can take a new material away again, so a result gains one only in an undo step of its own.
  const materials = worksOf(inputs).flatMap(({ start }) => start.materialIds);
  if (!result || !materials.every((id) => result.surface.materialIds.includes(id))) return false;
  const vertices = vertexCount(result.surface.mesh);
  const last = recipeFor(inputs, madeFrom);
  if (last && (type === 'remesh' || last.hasCollar)) return vertices <= QUICK.repaintVertices;
  if (type === 'boolean') return inputTriangles(inputs) <= QUICK.booleanTriangles;
  return inputTriangles(inputs) <= QUICK.remeshTriangles && vertices <= QUICK.remeshVertices;
}
