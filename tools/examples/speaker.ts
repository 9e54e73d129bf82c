import type { Mesh } from '@sculpt/core/mesh/mesh';
import type { Project } from '@sculpt/core/project/project';

import { ball, box, FACING, hoop, joined, moved, puck, tube, turned } from './forms';
import { CREAM, INK, ORANGE, RED, SLATE, TEAL, WHITE, YELLOW } from './palette';
import { newStudio, partsOf } from './studio';

const facing = (mesh: Mesh): Mesh => moved(mesh, [0, 0, 0], FACING);

/** A cabinet made from a cube with Bevel, Inset and Extrude, and fittings that modifiers repeat. */
export function speaker(): Project {
  const studio = newStudio('Speaker');
  const part = partsOf(studio);

  part('Cabinet', box([1.1, 1.6, 0.85]), ORANGE, { at: [0, 1.8, 0] })
    .bevel(0.14, 4)
    .tool('inset', { amount: 0.03, count: 1 }, ([, , z]) => z > 0.849)
    .tool('extrude', { amount: -0.12, count: 1 }, ([x, , z]) => z > 0.849 && Math.abs(x) < 0.94);
  part('Front', box([0.92, 1.42, 0.03]), CREAM, { at: [0, 1.8, 0.73], roughness: 0.8 });

  for (const [name, y, size] of [
    ['Woofer', 1.55, 0.68],
    ['Tweeter', 2.7, 0.3],
  ] as const) {
    // prettier-ignore
    const cone = turned([[size, 0], [size, 0.16], [size * 0.86, 0.2], [size * 0.78, 0.12], [size * 0.35, 0.02], [size * 0.1, 0.02]], 16);
    part(`${name} cone`, facing(cone), INK, { at: [0, y, 0.76] }).subsurf();
    part(`${name} rim`, facing(hoop(size, 0.04 + size * 0.07)), TEAL, { at: [0, y, 0.85] }).subsurf(1);
    part(`${name} dome`, ball(size * 0.34, size * 0.34, 0.15), RED, { at: [0, y, 0.8], roughness: 0.25 });
  }
  part('Knobs', facing(puck(0.11, 0.08)), RED, { at: [-0.36, 0.6, 0.82] })
    .subsurf()
    .array(3, [0.36, 0, 0]);
  part('Screws', moved(ball(0.055, 0.055, 0.03, 4), [0.76, 1.26, 0]), SLATE, { at: [0, 1.8, 0.76] })
    .mirror(0)
    .mirror(1);
  part('Vents', box([0.04, 0.04, 0.42]), CREAM, { at: [1.09, 0.75, 0] })
    .bevel(0.03, 3)
    .array(4, [0, 0.2, 0]);
  part('Feet', moved(puck(0.2, 0.12), [0.72, 0.12, 0.48]), INK)
    .mirror(0)
    .mirror(2)
    .subsurf();

  const head = moved(ball(0.17, 0.125, 0.1), [0, 0, 0], [0, 0, 25]);
  const stem = moved(puck(0.04, 0.32), [0.125, 0.33, 0]);
  const beam = tube(
    [
      [0.085, 0.62, 0],
      [0.585, 0.72, 0],
    ],
    0.075,
  );
  const pieces = [head, stem, beam, ...[head, stem].map((mesh) => moved(mesh, [0.42, 0.09, 0]))];
  const notes = { ...joined(pieces.map((mesh) => [mesh, WHITE])), tints: null };
  part('High notes', notes, YELLOW, { at: [0.75, 3.7, 0], degrees: [0, 25, -12] });
  part('Low notes', moved(notes, [0, 0, 0], [0, 0, 0], [0.75, 0.75, 0.75]), TEAL, {
    at: [-0.6, 3.75, 0.6],
    degrees: [0, 25, 14],
  });
  return studio.project;
}
