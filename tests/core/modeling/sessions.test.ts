import { prepareTool } from '@sculpt/core/editing/mesh-tools';
import { beginSelectionMove, pivotOf, placementMatrix } from '@sculpt/core/editing/selection-move';
import { ToolSession } from '@sculpt/core/editing/tool-session';
import { finish } from '@sculpt/core/jobs/job';
import type { JobClock } from '@sculpt/core/jobs/run-job';
import { IDENTITY_MATRIX, IDENTITY_TRANSFORM, matrixOf } from '@sculpt/core/math/transform';
import type { Vec3 } from '@sculpt/core/math/vector';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { createShape } from '@sculpt/core/mesh/shapes';
import { createMirror } from '@sculpt/core/modeling/modifiers/settings';
import { SelectionMemory } from '@sculpt/core/modeling/selection/memory';
import { selectAll } from '@sculpt/core/modeling/selection/selection';
import type { ToolId } from '@sculpt/core/modeling/tools/tools';
import { updateMeshObject } from '@sculpt/core/project/access';
import { describe, expect, it } from 'vitest';
import { largestDifference } from '../support/layers';
import { pointsOf, volumeOf } from '../support/mesh-checks';
import { moved, sheet } from '../support/meshes-to-brush';
import { selectWhere } from '../support/modeling';
import { editorWith } from '../support/projects';

function open(id: ToolId, clock?: JobClock) {
  const bench = editorWith(createShape('cube'));
  const { editor, objectId } = bench;
  const mesh = () => bench.surface().mesh;
  const selections = new SelectionMemory();
  const top = selectWhere(mesh(), 'face', ([, y]) => y > 0);
  selections.remember(mesh(), top);
  const tool = finish(prepareTool(editor.project, objectId, id, top));
  return { editor, mesh, top, selections, session: new ToolSession(tool, { editor, selections, clock }) };
}

describe('a tool session', () => {
  it('is one undo step, across which the selection comes and goes', async () => {
    const { editor, mesh, top, selections, session } = open('extrude');
    await session.show({ amount: 2, count: 1 });
    await session.sketch({ amount: 3, count: 1 });
    await session.show({ amount: 1, count: 1 });
    session.commit();
    expect([volumeOf(mesh()), editor.nextLabel('undo')]).toEqual([expect.closeTo(12), 'Extrude']);
    await editor.undo();
    expect([selections.recall(mesh(), 'face'), editor.nextLabel('undo')]).toEqual([top, null]);
    await editor.redo();
    expect(selections.recall(mesh(), 'face')).toEqual(selectWhere(mesh(), 'face', ([, y]) => y === 2));
  });

  it('leaves nothing behind when it is cancelled, or applied at zero', async () => {
    for (const [amount, end] of [
      [0.3, 'cancel'],
      [0, 'commit'],
    ] as const) {
      const { editor, mesh, session } = open('inset');
      await session.show({ amount, count: 1 });
      session[end]();
      expect([vertexCount(mesh()), editor.nextLabel('undo')]).toEqual([8, null]);
    }
  });

  it.each(['extrude', 'inset', 'bevel'] as const)(
    'sketches the very shape that %s then builds',
    async (id) => {
      const { mesh, session } = open(id);
      await session.show({ amount: 0.2, count: 3 });
      const { corners } = mesh();
      await session.sketch({ amount: 0.7, count: 3 });
      const sketched = mesh();
      await session.show({ amount: 0.7, count: 3 });
      expect(sketched.corners).toBe(corners);
      expect(largestDifference(sketched.positions.toSorted(), mesh().positions.toSorted())).toBeLessThan(
        1e-6,
      );
    },
  );

  it('drops a slow result that newer settings have overtaken', async () => {
    let time = 0;
    const { mesh, session } = open('loopCut', { now: () => (time += 100), pause: () => Promise.resolve() });
    const shown = [session.show({ amount: 0, count: 9 }), session.show({ amount: 0, count: 1 })];
    expect(await Promise.all(shown)).toEqual([false, true]);
    expect(vertexCount(mesh())).toBe(8 + 8 + 2);
  });
});

describe('moving the selection', () => {
  const by = (position: Vec3) => matrixOf({ ...IDENTITY_TRANSFORM, position });

  it('works in world space, from where it began, and undoes exactly', async () => {
    const { editor, objectId, surface } = editorWith(createShape('cube'));
    const { mesh } = surface();
    const before = mesh.positions.slice();
    const selection = selectWhere(mesh, 'face', ([, y]) => y > 0);
    const toWorld = matrixOf({ ...IDENTITY_TRANSFORM, position: [5, 5, 5], scale: [2, 2, 2] });
    const move = beginSelectionMove(editor, 'Move', { objectId, toWorld, selection });
    move.show(by([9, 9, 9]));
    move.show(by([0, 2, 0]));
    move.commit();
    expect([pivotOf(mesh, { selection, toWorld }), volumeOf(mesh)]).toEqual([[5, 9, 5], expect.closeTo(12)]);
    await editor.undo();
    expect(mesh.positions).toEqual(before);
  });

  it('scales, rotates and then moves about its own middle', () => {
    const { editor, objectId, surface } = editorWith(createShape('cube'));
    const { mesh } = surface();
    const target = {
      objectId,
      toWorld: IDENTITY_MATRIX,
      selection: selectWhere(mesh, 'face', ([, y]) => y > 0),
    };
    const typed = placementMatrix(
      { offset: [0, 1, 0], degrees: [0, 90, 0], factors: [3, 1, 0.5] },
      pivotOf(mesh, target),
    );
    beginSelectionMove(editor, 'Transform', target).show(typed);
    const top = pointsOf(mesh).filter(([, y]) => y > 0);
    expect(top.map((point) => point.map(Math.abs))).toEqual(Array(4).fill([0.5, 2, 3]));
    expect(pivotOf(mesh, target)).toEqual([0, 2, 0]);
  });

  it("keeps a Mirror's seam on its plane", () => {
    const { editor, objectId, surface } = editorWith(moved(sheet(1), ([x, y, z]) => [x + 1, y, z]));
    const modifiers = [createMirror('mirror', 0)];
    editor.apply('Mirror', (project) =>
      updateMeshObject(project, objectId, (object) => ({ ...object, modifiers })),
    );
    const selection = selectAll(surface().mesh, 'vertex');
    beginSelectionMove(editor, 'Move', { objectId, toWorld: IDENTITY_MATRIX, selection }).show(by([1, 0, 2]));
    expect(new Set(pointsOf(surface().mesh).map(([x, , z]) => `${x} ${z}`))).toEqual(new Set(['0 2', '3 2']));
  });

  it('refuses a move past what a mesh can hold, and changes nothing', () => {
    const { editor, objectId, surface } = editorWith(createShape('cube'));
    const selection = selectAll(surface().mesh, 'vertex');
    const move = beginSelectionMove(editor, 'Move', { objectId, toWorld: IDENTITY_MATRIX, selection });
    expect(() => move.show(by([1e39, 0, 0]))).toThrow('too far');
    expect(volumeOf(surface().mesh)).toBeCloseTo(8);
  });
});
