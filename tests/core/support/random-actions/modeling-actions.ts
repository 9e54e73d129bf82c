import { deleteSelection, prepareTool } from '@sculpt/core/editing/mesh-tools';
import { mirrorLoss, putMirror } from '@sculpt/core/editing/mirror-edits';
import { addModifier, moveModifier, removeModifier, setModifier } from '@sculpt/core/editing/modifier-edits';
import { beginSelectionMove, pivotOf, placementMatrix } from '@sculpt/core/editing/selection-move';
import * as solids from '@sculpt/core/editing/solid-edits';
import { subdivideObject } from '@sculpt/core/editing/subdivide-edit';
import { ToolSession } from '@sculpt/core/editing/tool-session';
import { finish } from '@sculpt/core/jobs/job';
import { Connectivity } from '@sculpt/core/modeling/connectivity';
import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import { createArray, createMirror, createSmooth } from '@sculpt/core/modeling/modifiers/settings';
import { edgeLoops, edgeRings } from '@sculpt/core/modeling/selection/loops';
import { SelectionMemory } from '@sculpt/core/modeling/selection/memory';
import { pickElement, pickInBox } from '@sculpt/core/modeling/selection/picking';
import { convert, selectAll, selectOnly } from '@sculpt/core/modeling/selection/selection';
import { TOOLS, type ToolId } from '@sculpt/core/modeling/tools/tools';
import { meshObjects } from '@sculpt/core/project/access';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import type { Actions, Artist } from './artist';

const KINDS = ['vertex', 'edge', 'face'] as const;
const OPERATIONS = ['combine', 'cut', 'intersect'] as const;

/** By taps, a box, a loop, a ring or Select all. */
function select(a: Artist) {
  const sight = a.look(a.mesh());
  const { mesh } = sight;
  const tapped = (kind = a.pick(KINDS)) => {
    const taps = Array.from({ length: a.pick([1, 1, 2, 5]) }, sight.spot);
    const elements = taps.flatMap((tap) => pickElement(sight, kind, tap) ?? []);
    return selectOnly(mesh, kind, elements);
  };
  const selection = a.pick([
    tapped,
    tapped,
    () => convert(mesh, tapped('face'), a.pick(KINDS)),
    () => pickInBox(sight, a.pick(KINDS), sight.spot(), sight.spot()),
    () => edgeLoops(mesh, tapped('edge')),
    () => edgeRings(new Connectivity(mesh), tapped('edge')),
    () => selectAll(mesh, a.pick(KINDS)),
  ])();
  a.noted(`${selection.members.length} of ${selection.kind}`);
  // The app offers nothing to do with an empty selection.
  a.pick(Array.from(selection.members));
  return { ...sight, selection };
}

async function useTool(a: Artist) {
  const { objectId, selection } = select(a);
  const id = a.noted(a.pick(Object.keys(TOOLS) as ToolId[]));
  const tool = finish(prepareTool(a.project, objectId, id, selection));
  const amount = () => tool.range.min + (tool.range.max - tool.range.min) * a.fraction();
  const count = id === 'subdivide' ? 1 : a.pick([1, 1, 2, 3]);
  const settings = a.noted({ amount: a.chance() ? tool.defaults.amount : amount(), count });
  a.affordable(finish(tool.run(settings)).project);
  const session = new ToolSession(tool, { editor: a.editor, selections: new SelectionMemory() });
  await session.show(settings);
  if (a.chance(0.3)) await session.sketch({ amount: amount(), count });
  a.pick([() => session.commit(), () => session.commit(), () => a.editor.settle(), () => session.cancel()])();
}

function moveSelection(a: Artist) {
  const target = select(a);
  const pivot = pivotOf(target.mesh, target);
  const move = beginSelectionMove(a.editor, 'Move', target);
  const factors = a.noted(a.chance(0.1) ? ([1, 0, 1] as const) : a.factors());
  move.show(placementMatrix({ offset: a.vector(target.size / 5), degrees: a.vector(45), factors }, pivot));
  if (a.chance(0.8)) move.commit();
  else move.cancel();
}

function modifierOf(a: Artist, type?: Modifier['type']) {
  const everyOne = meshObjects(a.project).flatMap(({ id, modifiers }) =>
    modifiers.map((modifier) => ({ objectId: id, modifierId: modifier.id, modifier })),
  );
  const chosen = a.pick(everyOne.filter(({ modifier }) => !type || modifier.type === type));
  a.noted(chosen.modifier.type);
  return chosen;
}

function mirror(a: Artist, objectId: string, id: string) {
  const modifier = createMirror(id, a.noted(a.pick([0, 0, 1, 2] as const)));
  finish(mirrorLoss(a.project, objectId, modifier));
  return a.applySlowly(objectId, putMirror(objectId, modifier));
}

function tune(a: Artist) {
  const at = modifierOf(a);
  const { objectId, modifierId, modifier } = at;
  switch (modifier.type) {
    case 'mirror':
      return mirror(a, objectId, modifierId);
    case 'subsurf':
      return a.apply(setModifier(at, { levels: a.whole(0, 2) }));
    case 'array':
      return a.drag(() => setModifier(at, { count: a.whole(2, 3), offset: a.vector(2) }));
    case 'smooth':
      return a.drag(() => setModifier(at, { iterations: a.whole(1, 20), factor: a.fraction() }));
    case 'boolean':
      return a.applySlowly(objectId, solids.setOperation(at, a.pick(OPERATIONS)));
    case 'remesh':
      return a.applySlowly(objectId, solids.setResolution(at, a.whole(16, 20)));
  }
}

export const MODELING_ACTIONS: Actions = {
  subdivide: [
    3,
    (a, { id } = a.mesh()) => a.applySlowly(id, subdivideObject(id, a.pick(['smooth', 'flat'] as const))),
  ],
  tool: [12, useTool],
  moveSelection: [4, moveSelection],
  deleteSelection: [
    2,
    (a, { objectId, selection } = select(a)) => a.applySlowly(objectId, deleteSelection(objectId, selection)),
  ],
  addMirror: [2, (a) => mirror(a, a.mesh().id, a.editor.newId())],
  addModifier: [
    4,
    (a, object = a.mesh(), id = a.editor.newId()) => {
      const subsurf = { id, type: 'subsurf', enabled: true, levels: 1 } as const;
      const modifier = a.pick([subsurf, createArray(id, evaluatedSurface(object)), createSmooth(id)]);
      a.apply(addModifier(object.id, a.noted(modifier)));
    },
  ],
  addBoolean: [3, (a) => a.apply(addModifier(a.mesh().id, solids.createBoolean(a.editor.newId())))],
  setOperand: [
    4,
    (a, at = modifierOf(a, 'boolean')) => {
      const operand = a.pick(meshObjects(a.project).filter(({ id }) => id !== at.objectId));
      return a.applySlowly(at.objectId, solids.setOperand(at, operand.id));
    },
  ],
  addRemesh: [
    1,
    (a, objectId = a.mesh().id, id = a.editor.newId()) =>
      a.applySlowly(objectId, (project) => {
        const remesh = { id, type: 'remesh', enabled: true, resolution: 16, result: null } as const;
        return solids.setResolution({ objectId, modifierId: id }, 16)(addModifier(objectId, remesh)(project));
      }),
  ],
  remesh: [1, (a, { id } = a.mesh()) => a.applySlowly(id, solids.remeshObject(id, 16))],
  tuneModifier: [4, tune],
  toggleModifier: [3, (a, at = modifierOf(a)) => a.apply(setModifier(at, { enabled: !at.modifier.enabled }))],
  moveModifier: [2, (a) => a.apply(moveModifier(modifierOf(a), a.whole(0, 3)))],
  removeModifier: [
    1,
    (a, at = modifierOf(a)) =>
      a.apply((at.modifier.type === 'boolean' ? solids.removeBoolean : removeModifier)(at)),
  ],
  applyModifier: [3, (a, at = modifierOf(a)) => a.applySlowly(at.objectId, solids.applyUpToDate(at))],
};
