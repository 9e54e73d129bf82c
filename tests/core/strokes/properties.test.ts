import {
  PAINT_BRUSHES,
  SCULPT_BRUSHES,
  type BrushSettings,
  type Symmetry,
} from '@sculpt/core/brush/settings';
import { addLayer, addMask, setLayer } from '@sculpt/core/editing/layer-edits';
import { beginStroke } from '@sculpt/core/editing/strokes/stroke';
import { createComposite } from '@sculpt/core/layers/composite';
import type { Vec2 } from '@sculpt/core/math/vector';
import type { Mesh } from '@sculpt/core/mesh/mesh';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { compositeOf } from '@sculpt/core/project/paint';
import { treeOf } from '@sculpt/core/spatial/tree';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pointsOf } from '../support/mesh-checks';
import { VARIED_MESHES } from '../support/meshes-to-brush';
import { editorWith } from '../support/projects';
import { fillRandomBytes, seededRandom } from '../support/random';
import { MIDDLE, painting, samplesAlong, sculpting, startStroke, viewFrom } from '../support/strokes';

const SEEDED = { seed: 4, numRuns: 6 };
const VIEW = viewFrom([1, 1.5, 3.5]);

const BRUSHES: Record<string, BrushSettings> = Object.fromEntries([
  ...SCULPT_BRUSHES.map((brush) => [brush, sculpting(brush)]),
  ...PAINT_BRUSHES.map((brush) => [brush, painting('top', brush)]),
  ['hide', painting('top', 'brush', { mask: 'hide' })],
  ['blur mask', painting('top', 'blur', { mask: 'hide' })],
]);

const coordinate = fc.integer({ min: 40, max: 360 });
const paths = fc
  .array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 3 })
  .map((points): Vec2[] => [MIDDLE, ...points]);
const options = fc.record({
  radius: fc.integer({ min: 25, max: 120 }),
  symmetry: fc.tuple(fc.boolean(), fc.boolean(), fc.boolean()),
  pressureSize: fc.boolean(),
  pressureStrength: fc.boolean(),
});

/** A mesh under a masked Overlay layer of noise. Each mirrored pair of vertices has the same noise. */
function layered(mesh: Mesh, hasTints = false) {
  const tints = hasTints ? fillRandomBytes(new Uint8Array(mesh.corners.length * 4), seededRandom(1)) : null;
  const scene = editorWith({ ...mesh, tints });
  const { editor, objectId, surface } = scene;
  const top = { objectId, layerId: 'top' };
  editor.apply('Add', addLayer({ objectId, layerId: surface().layers[0].id }, 'top'));
  editor.apply('Mask', addMask(top));
  editor.apply('Blend', setLayer(top, { blend: 'overlay', opacity: 80 }));
  const { colors, mask } = surface().layers[1];
  pointsOf(mesh).forEach(([x, y, z], vertex) => {
    const random = seededRandom(Math.round(Math.abs(x) * 7e3 + Math.abs(y) * 5e4 + Math.abs(z) * 3e5));
    fillRandomBytes(colors.subarray(vertex * 4, vertex * 4 + 4), random);
    if (random() < 0.3) colors[vertex * 4 + 3] = 0;
    mask!.values[vertex] = random() * 256;
  });
  const composite = () => compositeOf(editor.project, surface(), editor.readImage);
  /** Each array that a stroke can change, with its values per vertex. */
  const arrays = () =>
    [
      [surface().mesh.positions, 3],
      [normalsOf(surface().mesh), 3],
      [surface().sculptMask, 1],
      [colors, 4],
      [mask!.values, 1],
      [composite().offset, 4],
    ] as const;
  const snapshot = () => arrays().map(([array]) => Buffer.from(array.slice().buffer).toString('latin1'));
  return { ...scene, top, colors, composite, arrays, snapshot };
}

function expectDerivedToBeFresh({ surface, composite }: ReturnType<typeof layered>) {
  const { mesh, layers } = surface();
  const fresh = { ...mesh, positions: mesh.positions.slice() };
  const same = (a: ArrayLike<number> | null, b: ArrayLike<number> | null) =>
    expect(`${a}` === `${b}`).toBe(true);
  same(normalsOf(mesh), normalsOf(fresh));
  same(treeOf(mesh).nodes, treeOf(fresh).nodes);
  const { offset, gain } = createComposite(layers, composite().backdrop);
  same(composite().offset, offset);
  same(composite().gain, gain);
}

describe.each(Object.entries(BRUSHES))('%s', (_, brush) => {
  it('does not depend on the event rate', () => {
    fc.assert(
      fc.property(paths, options, (path, chosen) => {
        const [few, many] = [1, 23].map((events) => {
          const scene = layered(quadSphere(12));
          const samples = samplesAlong(path, events, [0.4, 0.9, 0.6, 1]);
          startStroke(scene.editor, { ...brush, ...chosen }, samples, VIEW).finish();
          return scene.arrays().flatMap(([array]) => [...array]);
        });
        expect(few.findIndex((value, i) => Math.abs(value - many[i]) > 1e-5)).toBe(-1);
      }),
      SEEDED,
    );
  });

  it('does not depend on how its work is sliced', () => {
    fc.assert(
      fc.property(paths, options, (path, chosen) => {
        const [whole, sliced] = [false, true].map((isSliced) => {
          const { editor, objectId, snapshot } = layered(quadSphere(12));
          const [first, ...rest] = samplesAlong(path);
          const stroke = beginStroke(
            editor,
            { objectId, view: VIEW, frame: 0 },
            { ...brush, ...chosen },
            first,
          )!;
          rest.forEach((sample) => stroke.extend(sample));
          while (isSliced && stroke.advance(() => true));
          stroke.finish();
          return snapshot().join();
        });
        expect(whole === sliced).toBe(true);
      }),
      SEEDED,
    );
  });

  it('keeps a symmetric mesh exactly symmetric', () => {
    fc.assert(
      fc.property(paths, options, (path, chosen) => {
        const mesh = quadSphere(12);
        const points = pointsOf(mesh);
        const places = new Map(points.map((point, vertex) => [`${point}`, vertex]));
        const { editor, arrays } = layered(mesh);
        const symmetry: Symmetry = [true, chosen.symmetry[1], chosen.symmetry[2]];
        for (let pass = 0; pass < 2; pass++)
          startStroke(editor, { ...brush, ...chosen, symmetry }, samplesAlong(path), VIEW).finish();
        for (const axis of [0, 1, 2].filter((axis) => symmetry[axis])) {
          const twins = points.map((point) =>
            places.get(`${point.map((value, i) => (i === axis ? -value : value))}`)!,
          );
          for (const [array, stride] of arrays()) {
            const odd = array.findIndex((value, i) => {
              const twin = array[twins[Math.floor(i / stride)] * stride + (i % stride)];
              return value !== (stride === 3 && i % 3 === axis ? -twin : twin);
            });
            expect(odd).toBe(-1);
          }
        }
      }),
      SEEDED,
    );
  });

  it.each(Object.entries(VARIED_MESHES))('undoes, redoes and cancels exactly on a %s', async (name, make) => {
    const [[path, chosen]] = fc.sample(fc.tuple(paths, options), { seed: name.length, numRuns: 1 });
    const settings = { ...brush, ...chosen };
    const scene = layered(make(), name.length % 2 === 0);
    const { editor, snapshot } = scene;
    const before = snapshot().join();
    startStroke(editor, settings, samplesAlong(path, 3), VIEW).finish();
    const after = snapshot().join();
    expect(scene.arrays().every(([array]) => array.every(Number.isFinite))).toBe(true);
    expectDerivedToBeFresh(scene);
    if (after === before) return expect(editor.nextLabel('undo')).toBe('Blend');
    await editor.undo();
    expect(snapshot().join() === before).toBe(true);
    startStroke(editor, { ...settings, radius: 60 }, samplesAlong(path, 2), VIEW).cancel();
    expect(snapshot().join() === before).toBe(true);
    expectDerivedToBeFresh(scene);
    await editor.redo();
    expect(snapshot().join() === after).toBe(true);
    expectDerivedToBeFresh(scene);
  });

  it('announces all that it changes, and little else', () => {
    const scene = layered(quadSphere(48));
    const shown = scene.arrays().map(([array]) => array.slice());
    const sizes: number[] = [];
    scene.editor.subscribe((change) => {
      if (change.kind !== 'vertices') return;
      let size = 0;
      for (let i = 0; i < change.ranges.length; i += 2) {
        const [start, end] = change.ranges.slice(i, i + 2);
        size += end - start;
        scene
          .arrays()
          .forEach(([array, stride], index) =>
            shown[index].set(array.subarray(start * stride, end * stride), start * stride),
          );
      }
      sizes.push(size);
    });
    startStroke(scene.editor, { ...brush, radius: 30 }, samplesAlong([MIDDLE, [260, 230]], 20)).finish();
    scene.arrays().forEach(([array], index) => expect(`${array}` === `${shown[index]}`).toBe(true));
    expect(sizes.length).toBeGreaterThan(5);
    expect(Math.max(...sizes)).toBeLessThan(600);
  });
});

it('never changes alpha under Alpha Lock, nor the colour of what is transparent', () => {
  fc.assert(
    fc.property(paths, options, fc.constantFrom('brush', 'blur'), (path, chosen, brush) => {
      const { editor, top, colors } = layered(quadSphere(12));
      editor.apply('Lock', setLayer(top, { alphaLock: true }));
      const before = colors.slice();
      startStroke(
        editor,
        painting('top', brush, { ...chosen, radius: 60 }),
        samplesAlong(path),
        VIEW,
      ).finish();
      expect(colors).not.toEqual(before);
      const isLocked = (i: number) => i % 4 === 3 || before[i | 3] === 0;
      expect(colors.findIndex((value, i) => isLocked(i) && value !== before[i])).toBe(-1);
    }),
    { ...SEEDED, numRuns: 20 },
  );
});
