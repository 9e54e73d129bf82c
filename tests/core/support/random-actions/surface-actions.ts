import { restTreeOf } from '@sculpt/core/spatial/copies';
import { PAINT_BRUSHES, SCULPT_BRUSHES, type BrushSettings } from '@sculpt/core/brush/settings';
import * as layers from '@sculpt/core/editing/layer-edits';
import { beginOpacityDrag } from '@sculpt/core/editing/opacity-drag';
import { ringsAt } from '@sculpt/core/editing/strokes/aim';
import { sampleColor } from '@sculpt/core/editing/strokes/sample-color';
import { beginStroke } from '@sculpt/core/editing/strokes/stroke';
import { clearSculptMask, fill, invertSculptMask } from '@sculpt/core/editing/strokes/whole-surface';
import { finish } from '@sculpt/core/jobs/job';
import { flatten } from '@sculpt/core/layers/composite';
import { BLEND_MODES } from '@sculpt/core/layers/layer';
import { mergeDown, mergeVisible } from '@sculpt/core/layers/merge';
import { backdropOf } from '@sculpt/core/project/backdrop';
import type { MeshObject } from '@sculpt/core/project/project';
import { expect } from 'vitest';
import { largestDifference } from '../layers';
import { painting, sculpting } from '../strokes';
import type { Actions, Artist } from './artist';

function brushSettings(a: Artist) {
  return {
    radius: a.pick([1, 200, a.between(10, 120), a.between(10, 120), a.between(10, 120)]),
    strength: a.fraction(),
    symmetry: [a.chance(), a.chance(0.2), a.chance(0.2)] as const,
    pressureSize: a.chance(),
    pressureStrength: a.chance(),
  };
}

function paintSettings(a: Artist, object: MeshObject) {
  const { layerId } = a.layer(object);
  const isMasked = object.surface.layers.some(({ id, mask }) => id === layerId && mask);
  return painting(layerId, a.pick(['brush', ...PAINT_BRUSHES]), {
    ...brushSettings(a),
    color: a.color(),
    mask: a.chance(isMasked ? 0.5 : 0.05) ? a.pick(['hide', 'reveal'] as const) : null,
    visibleOnly: a.chance(),
  });
}

/** It ends with a lift, is taken back, or is cut short by whatever comes next. */
function stroke(a: Artist, object: MeshObject, settings: BrushSettings) {
  const scene = a.look(object);
  const [x, y] = scene.spot();
  const sample = (reach: number) => ({
    point: [x + a.between(-reach, reach), y + a.between(-reach, reach)] as const,
    pressure: a.fraction(),
  });
  const rings = ringsAt(a.project, scene, a.noted(settings), [x, y]);
  expect(rings.flatMap(({ center, normal, radius }) => [...center, ...normal, radius])).not.toContain(NaN);
  if (settings.kind === 'sculpt')
    expect(
      largestDifference(restTreeOf(scene.mesh).mesh.positions, scene.mesh.positions),
      'the rest copy',
    ).toBe(0);
  const open = beginStroke(a.editor, scene, settings, sample(0));
  if (!open) return;
  for (let left = a.whole(0, 3); left > 0; left--) {
    open.extend(sample(Math.min(80, settings.radius * 3)));
    open.advance(() => a.chance(0.2));
  }
  a.pick([() => open.finish(), () => open.finish(), () => a.editor.settle(), () => open.cancel()])();
}

function merge(a: Artist, isDown: boolean) {
  const object = a.mesh();
  const before = object.surface.layers;
  const backdrop = backdropOf(a.project, object.surface, a.editor.readImage);
  const job = isDown ? mergeDown(before, a.layer(object).layerId, backdrop) : mergeVisible(before, backdrop);
  const merged = finish(job).layers;
  expect(largestDifference(flatten(before, backdrop), flatten(merged, backdrop))).toBeLessThan(2);
  a.apply(layers.editLayers(object.id, () => merged));
}

export const SURFACE_ACTIONS: Actions = {
  sculpt: [
    14,
    (a) =>
      stroke(a, a.mesh(), sculpting(a.pick(SCULPT_BRUSHES), { ...brushSettings(a), invert: a.chance() })),
  ],
  paint: [12, (a, object = a.mesh()) => stroke(a, object, paintSettings(a, object))],
  fill: [2, (a, object = a.mesh()) => a.apply(fill(object.id, paintSettings(a, object)))],
  eyedropper: [
    1,
    (a, scene = a.look(a.mesh())) =>
      expect(sampleColor(a.editor, scene, scene.spot()) ?? []).not.toContain(NaN),
  ],
  sculptMask: [1, (a) => a.apply(a.pick([clearSculptMask, invertSculptMask])(a.mesh().id))],
  addLayer: [
    4,
    (a) => a.apply(a.pick([layers.addLayer, layers.duplicateLayer])(a.layer(), a.editor.newId())),
  ],
  deleteLayer: [1, (a) => a.apply(layers.deleteLayer(a.layer()))],
  moveLayer: [1, (a) => a.apply(layers.moveLayer(a.layer(), a.whole(0, 4)))],
  setLayer: [
    3,
    (a) => {
      const settings = { blend: a.pick(BLEND_MODES), visible: a.chance(0.8), alphaLock: a.chance(0.3) };
      a.apply(layers.setLayer(a.layer(), { ...settings, name: a.name() }));
    },
  ],
  opacity: [
    1,
    (a) => {
      const drag = beginOpacityDrag(a.editor, a.layer());
      drag.show(a.fraction() * 100);
      drag.finish(a.fraction() * 100);
    },
  ],
  addMask: [2, (a) => a.apply(layers.addMask(a.layer()))],
  changeMask: [1, (a) => a.apply(a.pick([layers.invertMask, layers.deleteMask])(a.layer()))],
  enableMask: [
    1,
    (a, { id: objectId, surface } = a.mesh()) => {
      const { id: layerId, mask } = a.pick(surface.layers.filter((layer) => layer.mask));
      a.apply(layers.enableMask({ objectId, layerId }, !mask?.enabled));
    },
  ],
  mergeDown: [1, (a) => merge(a, true)],
  mergeVisible: [1, (a) => merge(a, false)],
};
