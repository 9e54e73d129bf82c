import {
  addLayer,
  addMask,
  deleteLayer,
  duplicateLayer,
  editLayers,
  invertMask,
  moveLayer,
  setLayer,
} from '@sculpt/core/editing/layer-edits';
import { beginOpacityDrag } from '@sculpt/core/editing/opacity-drag';
import { createComposite } from '@sculpt/core/layers/composite';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { compositeOf } from '@sculpt/core/project/paint';
import { expect, test } from 'vitest';
import { largestDifference, randomLayer } from '../support/layers';
import { editorWith } from '../support/projects';
import { seededRandom } from '../support/random';

function setUp() {
  const context = editorWith(quadSphere(4));
  const { editor, objectId, surface } = context;
  const at = (index: number) => ({ objectId, layerId: surface().layers[index].id });
  const names = () => surface().layers.map(({ name }) => name);
  editor.apply('Add layer', addLayer(at(0), 'first'));
  editor.apply('Add layer', addLayer(at(1), 'second'));
  return { ...context, at, names };
}

test('new layers are transparent and go above the chosen one', () => {
  const { editor, at, names, surface } = setUp();
  editor.apply('Add layer', addLayer(at(0), 'third'));
  expect(names()).toEqual(['Base', 'Layer 3', 'Layer 1', 'Layer 2']);
  expect(surface().layers[1].colors).toEqual(new Uint8Array(98 * 4));
});

test('Base cannot be deleted, moved or masked, and nothing moves under it', () => {
  const { editor, at, names } = setUp();
  expect(() => editor.apply('', deleteLayer(at(0)))).toThrow("Base can't be deleted.");
  expect(() => editor.apply('', moveLayer(at(0), 2))).toThrow("Base can't be moved.");
  expect(() => editor.apply('', addMask(at(0)))).toThrow("Base can't be masked.");
  editor.apply('Move layer', moveLayer(at(2), 0));
  expect(names()).toEqual(['Base', 'Layer 2', 'Layer 1']);
});

test('a duplicate has its own paint and mask', () => {
  const { editor, at, surface } = setUp();
  editor.apply('', addMask(at(1)));
  editor.apply('', duplicateLayer(at(1), 'copy'));
  editor.apply('', invertMask(at(2)));
  const [, original, copy] = surface().layers;
  expect(copy.name).toBe('Layer 1 copy');
  expect(copy.colors).not.toBe(original.colors);
  expect([original.mask!.values[0], copy.mask!.values[0]]).toEqual([255, 0]);
});

test('opacity stays a whole percentage, and a blank name is not taken', () => {
  const { editor, at, surface } = setUp();
  editor.apply('', setLayer(at(1), { opacity: 140, name: '  ' }));
  editor.apply('', setLayer(at(2), { opacity: 33.4 }));
  expect(surface().layers.slice(1)).toMatchObject([{ opacity: 100, name: 'Layer 1' }, { opacity: 33 }]);
});

test('the 65th layer is refused', () => {
  const { editor, at, surface } = setUp();
  while (surface().layers.length < 64) editor.apply('', addLayer(at(0), editor.newId()));
  expect(() => editor.apply('', addLayer(at(0), 'extra'))).toThrow('too large');
  expect(surface().layers).toHaveLength(64);
});

test('an opacity drag previews closely, ends exactly and is one undo step', async () => {
  const { editor, objectId, at, surface } = setUp();
  const random = seededRandom(4);
  editor.apply(
    '',
    editLayers(objectId, (layers) => [...layers, randomLayer('top', 98, random, { opacity: 60 })]),
  );
  const error = () => {
    const shown = compositeOf(editor.project, surface(), editor.readImage);
    return largestDifference(shown.offset, createComposite(surface().layers, shown.backdrop).offset);
  };
  const drag = beginOpacityDrag(editor, at(3));
  for (const opacity of [0, 25, 60, 100, 83]) {
    drag.show(opacity);
    expect(error()).toBeLessThanOrEqual(1);
  }
  drag.finish(83);
  expect([surface().layers[3].opacity, error()]).toEqual([83, 0]);
  await editor.undo();
  expect(surface().layers[3].opacity).toBe(60);
});
