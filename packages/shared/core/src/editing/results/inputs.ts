import { notAllowed } from '../../errors/refusal';
import { IDENTITY_MATRIX, invert, matrixOf, multiply, type Matrix } from '../../math/transform';
import type { BooleanModifier, Modifier, RemeshModifier } from '../../modeling/modifiers/modifier';
import { workOf } from '../../modeling/modifiers/stack';
import { getById, getMeshObject, meshObjects } from '../../project/access';
import { poseAt } from '../../project/pose';
import type { MeshObject, Project } from '../../project/project';
import type { ModifierAddress } from '../modifier-edits';

export type SlowModifier = BooleanModifier | RemeshModifier;

const isSlow = (modifier: Modifier): modifier is SlowModifier => 'result' in modifier;

/** What a Boolean's or a Remesh's result is made from. */
export interface Inputs {
  readonly object: MeshObject;
  readonly modifier: SlowModifier;
  /** The modifiers before it. */
  readonly earlier: readonly Modifier[];
  readonly operand: MeshObject | null;
  /** From the operand's space to the object's, as they stand at the first frame. Null if either is flattened. */
  readonly placement: Matrix | null;
}

export function inputsOf(project: Project, { objectId, modifierId }: ModifierAddress): Inputs {
  const object = getMeshObject(project, objectId);
  const modifier = getById(object.modifiers, modifierId);
  if (!isSlow(modifier)) throw new Error(`A ${modifier.type} modifier saves no result.`);
  const earlier = object.modifiers.slice(0, object.modifiers.indexOf(modifier));
  const [operandId] = operandIds([modifier]);
  if (!operandId) return { object, modifier, earlier, operand: null, placement: IDENTITY_MATRIX };
  const operand = getMeshObject(project, operandId);
  const [own, other] = [object, operand].map((placed) => matrixOf(poseAt(placed, project.frameStart)));
  const toOwn = invert(own);
  return { object, modifier, earlier, operand, placement: toOwn && invert(other) && multiply(toOwn, other) };
}

/** The stored surface and the modifiers that give the object's side, and the operand's if there is one. */
export function worksOf({ object, earlier, operand }: Inputs): ReturnType<typeof workOf>[] {
  return [workOf(object.surface, earlier), ...(operand ? [workOf(operand.surface, operand.modifiers)] : [])];
}

export function operandIds(modifiers: readonly Modifier[]): string[] {
  return modifiers.flatMap((modifier) => (modifier.type === 'boolean' && modifier.operandId) || []);
}

/** Booleans that are off count too, since anyone can turn them on. */
export function checkNotCircular(project: Project, object: MeshObject, operand: MeshObject): void {
  const reached = new Set([operand.id]);
  for (const id of reached)
    operandIds(getMeshObject(project, id).modifiers).forEach((next) => reached.add(next));
  if (!reached.has(object.id)) return;
  throw notAllowed(
    `“${operand.name}” is made from “${object.name}”.`,
    'A Boolean cannot use an object whose own Booleans lead back to it. Apply or remove those first.',
  );
}

/** The enabled Booleans and Remeshes that show in some objects, each after those that it is made from. */
export function resultsInOrder(project: Project, objects = meshObjects(project)): ModifierAddress[] {
  const addresses: ModifierAddress[] = [];
  const seen = new Set<string>();
  const visit = ({ id: objectId, modifiers }: MeshObject): void => {
    if (seen.has(objectId)) return;
    seen.add(objectId);
    for (const modifier of modifiers) {
      if (!modifier.enabled || !isSlow(modifier)) continue;
      operandIds([modifier]).forEach((id) => visit(getMeshObject(project, id)));
      addresses.push({ objectId, modifierId: modifier.id });
    }
  };
  objects.forEach(visit);
  return addresses;
}
