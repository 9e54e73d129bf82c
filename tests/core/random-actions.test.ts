import { expect, test } from 'vitest';
import { projectWith } from './support/projects';
import { EDITS, runRandomActions } from './support/random-actions/run';
import { lightShapes } from './support/random-actions/scene-actions';

const SEEDS = 5;
const STEPS = 200;

test('random edits, with undo, redo, saving and reopening, leave a valid project and true caches', async () => {
  const untried = new Set(Object.keys(EDITS));
  for (let seed = 0; seed < SEEDS; seed++) {
    const shapes = lightShapes();
    const { effective } = await runRandomActions(projectWith(shapes[seed % shapes.length]), seed, STEPS);
    effective.forEach((name) => untried.delete(name));
  }
  expect([...untried], 'edits that never changed anything').toEqual(['eyedropper']);
});
