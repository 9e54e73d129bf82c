import { setLayer } from '@sculpt/core/editing/layer-edits';
import {
  addModifier,
  applyModifier,
  moveModifier,
  removeModifier,
  setModifier,
} from '@sculpt/core/editing/modifier-edits';
import { finish } from '@sculpt/core/jobs/job';
import { paintArrays } from '@sculpt/core/layers/remap';
import { boundsOf } from '@sculpt/core/math/bounds';
import { IDENTITY_MATRIX, transformPoint } from '@sculpt/core/math/transform';
import { triangleCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import { createArray, createMirror, createSmooth } from '@sculpt/core/modeling/modifiers/settings';
import { sizeOf, stackSizes, trianglesOf } from '@sculpt/core/modeling/modifiers/size';
import { evaluate, evaluatedSurface, evaluatePart, liveCopies } from '@sculpt/core/project/evaluate';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expectSolid, expectSoundSurface, pointsOf, volumeOf } from '../support/mesh-checks';
import { seededRandom } from '../support/random';
import { meshFrom, movedBy, objectWith, placesOf, randomlyPainted, randomSolid } from '../support/surfaces';

const subsurf = (levels: number): Modifier => ({ id: 'subsurf', type: 'subsurf', enabled: true, levels });
const array = (count: number): Modifier => ({
  id: 'array',
  type: 'array',
  enabled: true,
  count,
  offset: [0, 3, 1],
});
const everyKind = () => [createMirror('mirror', 0), subsurf(1), array(2), createSmooth('smooth')];
const stacks = fc.shuffledSubarray(everyKind(), { minLength: 1 });

function painted(seed: number, modifiers: Modifier[]) {
  const random = seededRandom(seed);
  const solid = movedBy(randomSolid(random), [2, 0, 0]);
  return objectWith(solid, randomlyPainted(solid, random), structuredClone(modifiers));
}

function write(
  context: ReturnType<typeof objectWith>,
  array: 'positions' | 'colors' | 'layerMask',
  value: number,
) {
  const { editor, objectId } = context;
  const draft = editor.editVertices(
    'Write',
    array === 'positions' ? { objectId, array } : { objectId, array, layerId: 'top' },
  );
  draft.preserve(0, 4);
  draft.array[3] = value;
  draft.announce([0, 4]);
  draft.commit();
}

test('any stack keeps a solid solid, has the predicted size, applies as it looks, and undoes exactly', async () => {
  const property = fc.asyncProperty(fc.nat(), stacks, async (seed, modifiers) => {
    const { editor, run, at, object, source, shown } = painted(seed, modifiers);
    const before = structuredClone(editor.project);
    const [original, result] = [source(), shown()];
    expectSoundSurface(result);
    expectSolid(result.mesh);
    const predicted = stackSizes(sizeOf(original.mesh), modifiers).at(-1)!;
    expect([vertexCount(result.mesh), triangleCount(result.mesh)]).toEqual([
      predicted.vertices(),
      trianglesOf(predicted),
    ]);
    run(applyModifier(at(modifiers.at(-1)!.id)));
    expect(object().modifiers).toEqual([]);
    expect(source()).toEqual(result);
    const others = [original, result].flatMap((surface) => [surface.mesh.positions, ...paintArrays(surface)]);
    expect([source().mesh.positions, ...paintArrays(source())].some((own) => others.includes(own))).toBe(
      false,
    );
    await editor.undo();
    expect(editor.project).toEqual(before);
  });
  await fc.assert(property, { seed: 6, numRuns: 12 });
});

test('after any writes and undos, the cached result equals a fresh one', async () => {
  const changes = fc.array(fc.constantFrom('positions', 'colors', 'layerMask', 'undo', 'opacity'), {
    minLength: 3,
    maxLength: 5,
  });
  const property = fc.asyncProperty(fc.nat(), stacks, changes, async (seed, modifiers, steps) => {
    const context = painted(seed, modifiers);
    const { editor, objectId, object, shown } = context;
    // Moved vertices keep their numbers in the cache, while a fresh result may sort them differently.
    const rows = ({ mesh, layers }: ReturnType<typeof shown>) =>
      Array.from(
        mesh.corners,
        (v) =>
          `${mesh.positions.subarray(v * 3, v * 3 + 3)} ${layers[1].colors.subarray(v * 4, v * 4 + 4)} ${layers[1].mask?.values[v]} ${layers[1].opacity}`,
      ).join();
    for (const [index, step] of steps.entries()) {
      shown();
      if (step === 'undo') await editor.undo();
      else if (step === 'opacity')
        editor.apply('', setLayer({ objectId, layerId: 'top' }, { opacity: index }));
      else write(context, step, step === 'positions' ? 1.5 + index / 10 : 40 * index);
    }
    expect(rows(shown()) === rows(evaluatedSurface(structuredClone(object())))).toBe(true);
  });
  await fc.assert(property, { seed: 7, numRuns: 12 });
});

test('each change redoes only what it reaches', () => {
  const context = painted(1, everyKind());
  const { editor, objectId, at, object, shown } = context;
  const first = shown();
  expect(evaluatedSurface({ ...object(), name: 'Renamed' })).toBe(first);

  write(context, 'positions', 2.5);
  const moved = shown();
  expect(moved.mesh.positions).not.toEqual(first.mesh.positions);
  expect(moved.mesh.corners).toBe(first.mesh.corners);
  expect(moved.layers).toBe(first.layers);

  editor.apply('Fade', setLayer({ objectId, layerId: 'top' }, { opacity: 12 }));
  const faded = shown();
  expect(faded.layers[1].opacity).toBe(12);
  expect(faded.layers[1].colors).toBe(first.layers[1].colors);
  expect(faded.mesh).toBe(moved.mesh);

  write(context, 'colors', 99);
  expect(shown().layers[1].colors).not.toEqual(first.layers[1].colors);
  expect(shown().layers[0].colors).toBe(first.layers[0].colors);

  editor.apply('Factor', setModifier(at('smooth'), { factor: 1 }));
  expect(shown().mesh.corners).toBe(first.mesh.corners);
});

test('the job fills the cache with rising progress, and a part of the stack leaves it alone', () => {
  const { object, shown } = painted(2, everyKind());
  const job = evaluate(object());
  const progress: number[] = [];
  let step = job.next();
  for (; !step.done; step = job.next()) progress.push(step.value as number);
  expect(progress.every((value, i) => value >= (progress[i - 1] ?? 0) - 1e-9 && value <= 1 + 1e-9)).toBe(
    true,
  );
  const cage = finish(
    evaluatePart(
      object(),
      object().modifiers.filter(({ type }) => type !== 'subsurf'),
    ),
  );
  expect(vertexCount(cage.mesh)).toBe(vertexCount(object().surface.mesh) * 4);
  expect(shown()).toBe(step.value);
});

test('with nothing at work, the source itself shows', () => {
  const unready: Modifier = { id: 'remesh', type: 'remesh', enabled: true, resolution: 64, result: null };
  const { source, shown, run, at } = painted(3, [subsurf(0), { ...array(2), enabled: false }, unready]);
  expect(shown()).toBe(source());
  expect(() => run(applyModifier(at('remesh')))).toThrow('Remesh has no result to apply yet.');
});

test('a saved result stands for the stack up to it', () => {
  const result = { surface: objectWith(quadSphere(3)).source(), madeFrom: '' };
  const remesh: Modifier = { id: 'remesh', type: 'remesh', enabled: true, resolution: 64, result };
  const { shown } = objectWith(createShape('cube'), {}, [subsurf(2), remesh, array(3)]);
  expect(vertexCount(shown().mesh)).toBe(56 * 3);
});

test('Array repeats paint and UVs, and its first copies stand clear of each other', () => {
  const { editor, objectId, source, shown } = painted(4, []);
  editor.apply('Add', addModifier(objectId, createArray('array', source())));
  const twice = (values: ArrayLike<number> | null) => [...Array.from(values!), ...Array.from(values!)];
  expect([...shown().layers[1].colors]).toEqual(twice(source().layers[1].colors));
  expect([...shown().mesh.uvs!]).toEqual(twice(source().mesh.uvs));
  const copy = boundsOf(shown().mesh.positions.subarray(source().mesh.positions.length));
  expect(copy.min[0]).toBeGreaterThan(boundsOf(source().mesh.positions).max[0]);
});

test('Smooth moves a vertex toward the middles of its edges, and leaves borders alone', () => {
  const once = (factor: number): Modifier[] => [{ ...createSmooth('smooth'), iterations: 1, factor }];
  expect(volumeOf(objectWith(createShape('cube'), {}, once(1)).shown().mesh)).toBeCloseTo(8 * (2 / 3) ** 3);
  const points = [
    [0, 0, 4],
    [1, 0, 0],
    [0, 1, 0],
    [-1, 0, 0],
    [0, -1, 0],
  ] as const;
  const tent = meshFrom(points, [
    [0, 1, 2],
    [0, 2, 3],
    [0, 3, 4],
    [0, 4, 1],
  ]);
  expect(pointsOf(objectWith(tent, {}, once(0.5)).shown().mesh)).toEqual([[0, 0, 3], ...points.slice(1)]);
});

test('the live copies of the source are the result', () => {
  const { object, source, shown } = painted(5, [
    array(3),
    createMirror('mirror', 1),
    { ...createMirror('off', 2), enabled: false },
  ]);
  const copies = liveCopies(object());
  expect([copies.length, copies[0]]).toEqual([6, IDENTITY_MATRIX]);
  const points = copies.flatMap((copy) =>
    pointsOf(source().mesh).map((point) => transformPoint(copy, point)),
  );
  expect(placesOf(shown().mesh)).toEqual(placesOf(meshFrom(points, [])));
});

test('modifiers are reordered and removed, and Apply keeps those that are off or later', () => {
  const { editor, run, at, object, source } = painted(6, everyKind());
  const ids = () => object().modifiers.map(({ id }) => id);
  const vertices = vertexCount(source().mesh);
  editor.apply('Move', moveModifier(at('array'), 1));
  editor.apply('Off', setModifier(at('mirror'), { enabled: false }));
  expect(() => run(applyModifier(at('mirror')))).toThrow('Turn Mirror on to apply it.');
  run(applyModifier(at('array')));
  expect([ids(), vertexCount(source().mesh)]).toEqual([['mirror', 'subsurf', 'smooth'], vertices * 2]);
  editor.apply('Remove', removeModifier(at('subsurf')));
  expect(ids()).toEqual(['mirror', 'smooth']);
});

test('settings outside their range are refused', () => {
  const { editor, at } = painted(7, everyKind());
  expect(() => editor.apply('', setModifier(at('subsurf'), { levels: 5 }))).toThrow(
    'Levels must be a whole number from 0 to 4.',
  );
  expect(() => editor.apply('', setModifier(at('array'), { count: 2.5 }))).toThrow('Count must be');
  expect(() => editor.apply('', setModifier(at('array'), { offset: [0, NaN, 0] }))).toThrow('Offset must be');
  expect(() => editor.apply('', setModifier(at('smooth'), { factor: -1 }))).toThrow('Factor must be');
});

test('a stack past the limits is refused, and the project stays as it was', () => {
  const { editor, objectId, at } = objectWith(createShape('sphere'), {}, [
    subsurf(3),
    { ...array(2), enabled: false },
  ]);
  const before = editor.project;
  for (const edit of [
    setModifier(at('subsurf'), { levels: 4 }),
    setModifier(at('array'), { enabled: true }),
    addModifier(objectId, createMirror('mirror', 0)),
  ]) {
    expect(() => editor.apply('', edit)).toThrow('This is too large.');
  }
  expect(editor.project).toBe(before);
});
