import { levelOf } from '../../brush/coverage';
import type { Ink } from '../../brush/inks';
import type { PaintSettings } from '../../brush/settings';
import { clamp } from '../../math/vector';
import { firstBits, RUN_SIZE } from '../../mesh/vertex-set';
import { replaceById, updateSurface } from '../../project/access';
import type { Edit } from '../editor';
import { editLayers } from '../layer-edits';
import { mediumFor } from './paint-target';

/** Paints a whole layer, or its mask, as a brush of this strength would. */
export function fill(
  objectId: string,
  settings: Pick<PaintSettings, 'layerId' | 'color' | 'mask' | 'strength'>,
): Edit {
  return editLayers(objectId, (layers) =>
    replaceById(layers, settings.layerId, (layer) => {
      const { ink } = mediumFor(layer, { ...settings, brush: 'brush' }) as { ink: Ink };
      const strength = clamp(settings.strength, 0, 1);
      if (settings.mask && layer.mask)
        return { ...layer, mask: { ...layer.mask, values: inked(layer.mask.values, 1, ink, strength) } };
      return { ...layer, colors: inked(layer.colors, 4, ink, strength) };
    }),
  );
}

function inked(before: Uint8Array, stride: number, ink: Ink, strength: number): Uint8Array {
  if (strength === 0) return before;
  const values = before.slice();
  const count = before.length / stride;
  const coverage = new Uint8Array(RUN_SIZE).fill(levelOf(strength));
  for (let start = 0; start < count; start += RUN_SIZE) {
    const size = Math.min(RUN_SIZE, count - start);
    const run = { start, before: before.subarray(start * stride, (start + size) * stride), coverage };
    ink(values, run, firstBits(size));
  }
  return values;
}

export function clearSculptMask(objectId: string): Edit {
  return editSculptMask(objectId, (mask) =>
    mask.some((value) => value !== 0) ? new Uint8Array(mask.length) : mask,
  );
}

export function invertSculptMask(objectId: string): Edit {
  return editSculptMask(objectId, (mask) => mask.map((value) => 255 - value));
}

function editSculptMask(objectId: string, change: (mask: Uint8Array) => Uint8Array): Edit {
  return (project) =>
    updateSurface(project, objectId, (surface) => ({ ...surface, sculptMask: change(surface.sculptMask) }));
}
