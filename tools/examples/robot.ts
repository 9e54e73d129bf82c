import type { Project } from '@sculpt/core/project/project';

import { ball, box, FACING, hoop, moved, puck, tube } from './forms';
import { CREAM, INK, PINK, RED, SKY, SLATE, TEAL, YELLOW } from './palette';
import { newStudio, partsOf } from './studio';

/** Light cages, rounded, doubled and repeated by live modifiers. */
export function robot(): Project {
  const studio = newStudio('Robot');
  const part = partsOf(studio);

  part('Head', box([1, 0.76, 0.72]), TEAL, { at: [0, 2.72, 0] })
    .bevel(0.22)
    .mirror()
    .subsurf(3);
  part('Face', box([0.76, 0.5, 0.5]), INK, { at: [0, 2.7, 0.27], roughness: 0.3 })
    .bevel(0.13)
    .subsurf(3);
  part('Eyes', moved(ball(0.115, 0.17, 0.05), [0.33, 0, 0]), SKY, { at: [0, 2.8, 0.77] }).mirror();
  part('Cheeks', moved(ball(0.09, 0.055, 0.03), [0.5, 0, 0]), PINK, { at: [0, 2.53, 0.755] }).mirror();
  // prettier-ignore
  const smile = tube([[-0.2, 0.1, 0], [-0.185, 0.075, 0], [-0.1, -0.02, 0], [0.1, -0.02, 0], [0.185, 0.075, 0], [0.2, 0.1, 0]], 0.036);
  part('Smile', smile, SKY, { at: [0, 2.48, 0.77] }).subsurf();
  part('Ears', moved(puck(0.32, 0.13), [1.05, 0, 0], [0, 0, 90]), YELLOW, { at: [0, 2.7, 0] })
    .mirror()
    .subsurf();
  part('Spring', hoop(0.07, 0.04), CREAM, { at: [0, 3.5, 0] }).array(5, [0.012, 0.075, 0]);
  part('Bulb', ball(0.19), RED, { at: [0.07, 3.98, 0], roughness: 0.25 });
  part('Neck', puck(0.36, 0.12), SLATE, { at: [0, 1.92, 0] }).subsurf();

  part('Body', box([0.74, 0.62, 0.56]), RED, { at: [0, 1.26, 0] })
    .bevel(0.2)
    .mirror()
    .subsurf(3);
  part('Panel', box([0.48, 0.38, 0.3]), CREAM, { at: [0, 1.27, 0.31] })
    .bevel(0.08)
    .subsurf();
  part('Buttons', moved(puck(0.085, 0.04), [0, 0, 0], FACING), YELLOW, { at: [-0.24, 1.42, 0.63] })
    .subsurf()
    .array(3, [0.24, 0, 0]);
  part('Grille', box([0.03, 0.1, 0.03]), SLATE, { at: [-0.26, 1.12, 0.6] })
    .bevel(0.02, 2)
    .array(5, [0.13, 0, 0]);

  // prettier-ignore
  const arm = tube([[0.66, 0, 0], [0.9, -0.04, 0], [1.16, -0.22, 0.06], [1.26, -0.44, 0.14], [1.28, -0.56, 0.18]], 0.12);
  part('Shoulders', moved(ball(0.2), [0.76, 0, 0]), YELLOW, { at: [0, 1.54, 0] }).mirror();
  part('Arms', arm, CREAM, { at: [0, 1.54, 0] })
    .mirror()
    .subsurf();
  // prettier-ignore
  const claw = tube([[-0.1, -0.24, 0], [-0.13, -0.21, 0], [-0.24, -0.04, 0], [-0.13, 0.17, 0], [0.13, 0.17, 0], [0.24, -0.04, 0], [0.13, -0.21, 0], [0.1, -0.24, 0]], 0.1);
  part('Claws', moved(claw, [1.3, 0, 0], [-15, 0, 6]), TEAL, { at: [0, 0.86, 0.22] })
    .mirror()
    .subsurf();
  part('Legs', moved(hoop(0.11, 0.07), [0.37, 0, 0]), CREAM, { at: [0, 0.36, 0] })
    .mirror()
    .array(3, [0, 0.12, 0]);
  part('Feet', moved(box([0.3, 0.17, 0.42]), [0.41, 0, 0], [0, 8, 0]), TEAL, { at: [0, 0.17, 0.1] })
    .bevel(0.12)
    .mirror()
    .subsurf();
  return studio.project;
}
