import type { Project } from '@sculpt/core/project/project';

import { ball, cutout, FACING, hoop, moved, star, turned } from './forms';
import { CREAM, ORANGE, PINK, RED, SKY, SLATE, TEAL, YELLOW } from './palette';
import { newStudio, partsOf } from './studio';

/** One fin that two Mirrors make four, and one porthole that an Array repeats. */
export function spacecraft(): Project {
  const studio = newStudio('Spacecraft');
  const loose = partsOf(studio);
  const part = partsOf(studio, { at: [0, 2.6, 0], degrees: [0, 22, -20] });

  // prettier-ignore
  const hull = turned([[0.3, -1.2], [0.55, -1.2], [0.62, -1.1], [0.92, -0.45], [0.94, 0.45], [0.74, 1.05], [0.68, 1.15], [0.3, 1.15]]);
  part('Hull', hull, CREAM).subsurf();
  // prettier-ignore
  const nose = turned([[0.4, 1.03], [0.76, 1.03], [0.76, 1.1], [0.55, 1.55], [0.16, 2], [0.03, 2.1]]);
  part('Nose', nose, RED, { roughness: 0.3 }).subsurf();
  part('Collar', moved(hoop(0.7, 0.06), [0, 1.05, 0]), YELLOW).subsurf(1);
  part('Portholes', moved(hoop(0.26, 0.075), [0, 0.4, 0.87], FACING), TEAL).array(2, [0, -0.72, 0]);
  part('Glass', moved(ball(0.26, 0.26, 0.12), [0, 0.4, 0.85]), SKY, { roughness: 0.15 }).array(
    2,
    [0, -0.72, 0],
  );
  // prettier-ignore
  const fin = cutout([[-0.5, 0.85], [-0.6, -0.2], [-0.05, -0.25], [0.3, -0.95], [0.5, -1], [0.55, -0.1], [0.2, 0.5]], 0.12);
  part('Fins', moved(fin, [0.78, -0.85, 0.78], [0, -45, 0]), RED, { roughness: 0.3 })
    .mirror(0)
    .mirror(2)
    .subsurf();
  part('Engine', moved(hoop(0.42, 0.1), [0, -1.25, 0]), SLATE).array(2, [0, -0.16, 0]);
  // prettier-ignore
  const flame = turned([[0.02, -1.5], [0.12, -1.15], [0.44, -0.6], [0.5, -0.25], [0.25, 0]], 8);
  part('Flame', moved(flame, [0, -1.35, 0]), ORANGE, { roughness: 1 }).subsurf();
  part('Flame core', moved(flame, [0, -1.38, 0.21], [-6, 0, 0], [0.62, 0.68, 0.62]), YELLOW, {
    roughness: 1,
  }).subsurf();

  loose('Planet', ball(0.36), PINK, { at: [-1.3, 4.2, 0.2] });
  loose('Planet ring', moved(hoop(0.56, 0.08), [0, 0, 0], [0, 0, 0], [1, 0.3, 1]), CREAM, {
    at: [-1.3, 4.2, 0.2],
    degrees: [22, 0, 18],
  });
  loose('Big star', star(0.42), YELLOW, { at: [1.3, 1.1, -0.2], degrees: [0, 25, -15] }).subsurf();
  loose('Small star', star(0.26), YELLOW, { at: [-1.5, 3.05, 0.5], degrees: [0, 25, 20] }).subsurf();
  return studio.project;
}
