import type { PaintSettings } from '@sculpt/core/brush/settings';
import { addLayer, addMask, setLayer } from '@sculpt/core/editing/layer-edits';
import { createComposite } from '@sculpt/core/layers/composite';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { compositeOf } from '@sculpt/core/project/paint';
import { createTexture } from '@sculpt/core/project/material';
import { describe, expect, it } from 'vitest';
import { largestDifference } from '../support/layers';
import { editorWith } from '../support/projects';
import { fillRandomBytes, seededRandom } from '../support/random';
import { painting, samplesAlong, startStroke } from '../support/strokes';

const THERE_AND_BACK = samplesAlong(
  [
    [140, 190],
    [260, 200],
    [150, 215],
  ],
  5,
);

/** Three layers of noise over a texture, which is decoded once `texture.isReady`. */
function noisyCanvas(isReady: boolean) {
  const texture = { isReady };
  const pixels = { width: 2, height: 1, rgba: Uint8Array.of(255, 128, 0, 255, 0, 200, 40, 255) };
  const { editor, objectId, surface } = editorWith(quadSphere(32), {
    readImage: () => (texture.isReady ? pixels : null),
  });
  editor.apply('Texture', (project) => ({
    ...project,
    images: [
      { id: 'image', role: 'texture', mimeType: 'image/png', bytes: pixels.rgba, width: 2, height: 1 },
    ],
    materials: project.materials.map((material) => ({ ...material, texture: createTexture('image') })),
  }));
  editor.apply('Add', addLayer({ objectId, layerId: surface().layers[0].id }, 'middle'));
  editor.apply('Mask', addMask({ objectId, layerId: 'middle' }));
  editor.apply('Add', addLayer({ objectId, layerId: 'middle' }, 'top'));
  editor.apply('Blend', setLayer({ objectId, layerId: 'top' }, { blend: 'screen' }));
  surface().layers.forEach(({ colors }, seed) => fillRandomBytes(colors, seededRandom(seed + 1)));
  const composite = () => compositeOf(editor.project, surface(), editor.readImage);
  const bytes = ({ offset, gain } = composite()) => Uint8Array.from([...offset, ...gain!]);
  const exact = () => bytes(createComposite(surface().layers, composite().backdrop));
  return { editor, texture, shown: () => bytes(), exact };
}

const BRUSHES: Record<string, PaintSettings> = {
  brush: painting('middle', 'brush'),
  'faint brush': painting('middle', 'brush', { strength: 0.3 }),
  eraser: painting('middle', 'eraser'),
  mask: painting('middle', 'brush', { mask: 'hide' }),
};

describe.each(Object.entries(BRUSHES))('wet paint from the %s', (_, settings) => {
  it('looks as it will when it has dried', () => {
    const { editor, shown, exact } = noisyCanvas(true);
    const before = shown();
    const stroke = startStroke(editor, settings, THERE_AND_BACK);
    const wet = shown();
    stroke.finish();
    expect(largestDifference(before, wet)).toBeGreaterThan(30);
    expect(largestDifference(wet, shown())).toBeLessThanOrEqual(3);
    expect(largestDifference(shown(), exact())).toBe(0);
  });

  it('ends the same when a texture is decoded during the stroke', () => {
    const [early, late] = [true, false].map((isReady) => {
      const { editor, texture, shown } = noisyCanvas(isReady);
      const stroke = startStroke(editor, settings, THERE_AND_BACK.slice(0, 4));
      texture.isReady = true;
      for (const sample of THERE_AND_BACK.slice(4)) {
        stroke.extend(sample);
        stroke.advance();
      }
      stroke.finish();
      return shown();
    });
    expect(largestDifference(early, late)).toBe(0);
  });
});
