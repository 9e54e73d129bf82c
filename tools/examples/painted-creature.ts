import { addMask } from '@sculpt/core/editing/layer-edits';
import { fill } from '@sculpt/core/editing/strokes/whole-surface';
import type { Rgb } from '@sculpt/core/math/color';
import { add, type Vec2, type Vec3 } from '@sculpt/core/math/vector';
import type { Project } from '@sculpt/core/project/project';
import { raycast } from '@sculpt/core/spatial/raycast';

import { addTopLayer, type Gesture, paint, sculpt, type Side } from './brushwork';
import { ball, moved } from './forms';
import { CREAM, INK, ORANGE, PINK, WHITE } from './palette';
import { newStudio, type Part, partsOf } from './studio';

const FRONT: Side = [0, 0];
const RIGHT: Side = [90, 0];
const BELOW: Side = [0, -35];
const BACK: Side = [180, 0];
const RUST: Rgb = [196, 104, 84];
const COCOA: Rgb = [92, 48, 44];

// prettier-ignore
function shape(body: Part): void {
  const grab = (from: Side, start: Vec2, end: Vec2, radius: number): void => sculpt(body, 'grab', { from, path: [start, end], radius });
  // Ears, drawn out in stages and then hollowed.
  grab(FRONT, [0.55, 0.83], [0.72, 1.2], 0.56);
  grab(FRONT, [0.71, 1.18], [0.82, 1.48], 0.42);
  sculpt(body, 'push', { from: FRONT, path: [[0.6, 0.92], [0.72, 1.2]], radius: 0.2, strength: 0.5 });
  // Haunches, feet and paws.
  grab(FRONT, [0.72, -0.68], [0.86, -0.8], 0.8);
  sculpt(body, 'inflate', { from: BELOW, path: [[0.45, -0.3]], radius: 0.4, times: 5 });
  sculpt(body, 'inflate', { from: FRONT, path: [[0.68, -0.28], [0.5, -0.42]], radius: 0.22, times: 2 });
  // The muzzle and the tail.
  sculpt(body, 'pull', { from: FRONT, path: [[0.08, 0.05]], radius: 0.34, times: 2 });
  grab([0, -89], [0, -0.87], [0, -1.42], 0.5);
  grab(BACK, [0, -0.52], [0, -0.1], 0.55);
}

// prettier-ignore
function colorIn(body: Part): void {
  body.edit(fill(body.id, { layerId: body.object.surface.layers[0].id, color: ORANGE, mask: null, strength: 1 }));
  const pale: Gesture[] = [
    { from: FRONT, path: [[0, -0.5], [0, -0.66]], radius: 0.44, times: 8 },
    { from: FRONT, path: [[0, -0.02], [0.16, -0.02]], radius: 0.27, times: 8 },
    { from: BELOW, path: [[0.54, -0.38]], radius: 0.25, times: 8 },
    { from: FRONT, path: [[0.6, -0.42]], radius: 0.16, times: 8 },
    { from: BACK, path: [[0, -0.12]], radius: 0.34, times: 8 },
  ];

  const bib = addTopLayer(body, { name: 'Pale fur' });
  for (const gesture of pale) paint(body, { ...bib, color: CREAM }, gesture);

  const stripes = addTopLayer(body, { name: 'Stripes', blend: 'multiply', opacity: 70 });
  const stripe = (from: Side, path: Vec2[], radius = 0.085): void => paint(body, { ...stripes, color: RUST }, { from, path, radius, times: 2 });
  stripe([0, 50], [[0, 0.7], [0, -0.26]]);
  stripe([0, 50], [[0.22, 0.6], [0.19, -0.12]], 0.075);
  for (const y of [0.3, 0.02, -0.26, -0.54]) {
    stripe(RIGHT, [[0.6, y + 0.05], [0, y + 0.03], [-1.1, y - 0.06]]);
    if (y > -0.2) stripe(BACK, [[0, y + 0.1], [0.8, y + 0.05]]);
  }
  stripe(FRONT, [[0.8, 1.42]], 0.26);
  body.edit(addMask(stripes));
  paint(body, { ...stripes, color: WHITE, mask: 'hide' }, { from: FRONT, path: [[0, 0.1], [0.42, 0.1], [0.52, -0.6], [0, -0.6]], radius: 0.5, times: 4 });

  const glow = addTopLayer(body, { name: 'Sunlight', blend: 'screen', opacity: 35 });
  paint(body, { ...glow, color: [255, 214, 120] }, { from: FRONT, path: [[0, 0.4]], radius: 0.9 });

  const blush = addTopLayer(body, { name: 'Blush', opacity: 90 });
  paint(body, { ...blush, color: [255, 104, 110] }, { from: FRONT, path: [[0.58, 0.04]], radius: 0.2, times: 2 });
  paint(body, { ...blush, color: PINK }, { from: FRONT, path: [[0.58, 0.92], [0.71, 1.18]], radius: 0.15, times: 4 });

  const smile = addTopLayer(body, { name: 'Smile' });
  const lip: Vec2[] = [[0, 0.08], [0, 0], [0.04, -0.05], [0.1, -0.065], [0.16, -0.04], [0.19, 0.01]];
  paint(body, { ...smile, color: COCOA }, { from: FRONT, path: lip, radius: 0.04, strength: 0.9 });
}

/** A sphere sculpted with the brushes, and painted in named layers with a mask and blend modes. */
export function paintedCreature(): Project {
  const studio = newStudio('Painted creature');
  const part = partsOf(studio, { at: [0, 1.1, 0], roughness: 0.2 });
  const body = part('Creature', ball(1, 1, 1, 80), WHITE, { roughness: 0.75 });
  shape(body);
  colorIn(body);

  const onFace = (x: number, y: number, lift: number): Vec3 => {
    const hit = raycast(body.object.surface.mesh, { origin: [x, y, 5], direction: [0, 0, -1] });
    if (!hit) throw new Error(`The creature has no face at ${x}, ${y}.`);
    return add(hit.point, [0, 0, lift]);
  };
  part('Eyes', moved(ball(0.125, 0.155, 0.07), onFace(0.36, 0.3, 0), [-16, 22, 0]), INK).mirror();
  part('Glints', moved(ball(0.042, 0.042, 0.02, 4), onFace(0.35, 0.37, 0.07), [-16, 22, 0]), WHITE).mirror();
  part('Nose', moved(ball(0.075, 0.052, 0.05), onFace(0, 0.12, 0)), COCOA);
  return studio.project;
}
