import { ProjectEditor } from '@sculpt/core/editing/editor';
import { mirrorLoss, putMirror } from '@sculpt/core/editing/mirror-edits';
import { addModifier, applyModifier } from '@sculpt/core/editing/modifier-edits';
import { subdivideObject } from '@sculpt/core/editing/subdivide-edit';
import { finish } from '@sculpt/core/jobs/job';
import { boundsOf } from '@sculpt/core/math/bounds';
import { faceCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { createShape } from '@sculpt/core/mesh/shapes';
import {
  createArray,
  createMirror,
  createSmooth,
  createSubsurf,
} from '@sculpt/core/modeling/modifiers/settings';
import { meshObjects } from '@sculpt/core/project/access';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import { countingIds, projectWith } from '../core/support/projects';
import { assert, assertEqual, assertNear, check } from './support/check';

check('a painted cube subdivides to the known values, and keeps its paint', () => {
  const project = projectWith(createShape('cube'));
  const [{ id, surface }] = meshObjects(project);
  surface.layers[0].colors.fill(200);
  const { mesh, layers } = meshObjects(finish(subdivideObject(id, 'smooth')(project)))[0].surface;
  assertEqual([vertexCount(mesh), faceCount(mesh)], [26, 24]);
  assertNear(Math.min(...mesh.positions.map(Math.abs).filter(Boolean)), 5 / 9);
  assert(layers[0].colors.every((byte) => byte === 200));
});

check('a stack of every free modifier is built, applied and undone', async () => {
  const editor = new ProjectEditor(projectWith(createShape('cube')), { newId: countingIds('new') });
  const object = () => meshObjects(editor.project)[0];
  const { id, surface } = object();
  const mirror = createMirror('mirror', 0);
  assertEqual(finish(mirrorLoss(editor.project, id, mirror)), null);
  editor.apply('Mirror', (project) => finish(putMirror(id, mirror)(project)));
  for (const modifier of [
    createSubsurf('subsurf', surface),
    createArray('array', surface),
    createSmooth('smooth'),
  ])
    editor.apply('Add', addModifier(id, modifier));
  const shown = evaluatedSurface(object());
  assert(evaluatedSurface(object()) === shown);
  assertEqual(faceCount(shown.mesh), 10 * 16 * 2);
  const { min, max } = boundsOf(shown.mesh.positions);
  assertNear(min[0] + max[0], 2.5);
  editor.apply('Apply', (project) => finish(applyModifier({ objectId: id, modifierId: 'smooth' })(project)));
  assertEqual(object().surface, shown);
  await editor.undo();
  assertEqual([vertexCount(object().surface.mesh), object().modifiers.length], [8, 4]);
});
