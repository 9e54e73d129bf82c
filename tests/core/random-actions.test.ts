import { expect, test } from 'vitest';
import { projectWith } from './support/projects';
import { EDITS, runRandomActions } from './support/random-actions/run';
import { lightShapes } from './support/random-actions/scene-actions';

/** Past the fewest, runs go on only until every edit has changed something. */
const SEEDS = { fewest: 4, most: 20 };
const MOST_FACES = 2000;
const STEPS = 120;

test('random edits, with undo, redo, saving and reopening, leave a valid project and true caches', async () => {
  const untried = new Set(Object.keys(EDITS).filter((name) => name !== 'eyedropper'));
  for (let seed = 0; seed < (untried.size > 0 ? SEEDS.most : SEEDS.fewest); seed++) {
    const shapes = lightShapes();
    await runRandomActions(projectWith(shapes[seed % shapes.length]), seed, STEPS, MOST_FACES, untried);
  }
  expect([...untried], 'edits that never changed anything').toEqual([]);
});
