import { deleteSelection, prepareTool } from '@sculpt/core/editing/mesh-tools';
import { ToolSession } from '@sculpt/core/editing/tool-session';
import { Refusal } from '@sculpt/core/errors/refusal';
import { finish } from '@sculpt/core/jobs/job';
import { createLayer } from '@sculpt/core/layers/layer';
import type { Surface } from '@sculpt/core/layers/surface';
import { dot, vectorAt, type Vec3 } from '@sculpt/core/math/vector';
import { faceAreaVector } from '@sculpt/core/mesh/face-measures';
import { faceCount, vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { SelectionMemory } from '@sculpt/core/modeling/selection/memory';
import { elementCount, selectOnly, type ElementKind } from '@sculpt/core/modeling/selection/selection';
import { TOOLS, type ToolId } from '@sculpt/core/modeling/tools/tools';
import { updateSurface } from '@sculpt/core/project/access';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { largestDifference } from '../support/layers';
import { expectSolid, expectSoundSurface, pointsOf, volumeOf } from '../support/mesh-checks';
import { asTriangles, messy, sheet } from '../support/meshes-to-brush';
import { editorWith } from '../support/projects';
import { seededRandom } from '../support/random';

const IDS = Object.keys(TOOLS) as ToolId[];
const SOLIDS = [createShape('cube'), createShape('cylinder'), quadSphere(3), asTriangles(quadSphere(2))];

const step = fc.record({
  id: fc.constantFrom(...IDS),
  seed: fc.nat(),
  density: fc.constantFrom(0.05, 0.3, 0.6, 1),
  share: fc.constantFrom(0.1, 0.3, 0.6),
  count: fc.integer({ min: 1, max: 4 }),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;
type Bench = ReturnType<typeof editorWith>;

function randomSelection(mesh: Mesh, kind: ElementKind, { seed, density }: Step) {
  const random = seededRandom(seed);
  const all = [...Array(elementCount(mesh, kind)).keys()];
  return selectOnly(mesh, kind, [seed % all.length, ...all.filter(() => random() < density)]);
}

/** False when the tool found nothing to do. */
async function use({ editor, objectId, surface }: Bench, chosen: Step) {
  const { id, share, count } = chosen;
  const selection = randomSelection(
    surface().mesh,
    id === 'bevel' || id === 'loopCut' ? 'edge' : 'face',
    chosen,
  );
  try {
    const tool = finish(prepareTool(editor.project, objectId, id, selection));
    const session = new ToolSession(tool, { editor, selections: new SelectionMemory() });
    const amount = id === 'extrude' ? share / 5 : share * tool.range.max;
    await session.show({ amount, count: id === 'subdivide' ? Math.min(count, 2) : count });
    session.commit();
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.message === TOOLS[id].hint) return false;
    throw error;
  }
}

const ramp = ([x, y, z]: Vec3) => 128 + 60 * x + 40 * y + 20 * z;

/** Every value is a linear function of the place, which any sound interpolation keeps. */
function withRamps({ mesh, layers, ...rest }: Surface): Surface {
  const values = Uint8Array.from(pointsOf(mesh), (point) => Math.round(ramp(point)));
  const colors = Uint8Array.from([...values].flatMap((value) => [value, 255 - value, 7, 255]));
  const corners = [...mesh.corners];
  const uvs = Float32Array.from(corners.flatMap((vertex) => vectorAt(mesh.positions, vertex).slice(0, 2)));
  const tints = Uint8Array.from(corners.flatMap((vertex) => [values[vertex], 0, 0, 255]));
  const top = { ...createLayer('top', 'Top', colors), mask: { values, enabled: true } };
  return { ...rest, mesh: { ...mesh, uvs, tints }, layers: [...layers, top], sculptMask: values.slice() };
}

function painted(mesh: Mesh) {
  const bench = editorWith(mesh);
  bench.editor.apply('Paint', (project) => updateSurface(project, bench.objectId, withRamps));
  return bench;
}

it('keeps a solid closed and outward through any tools in turn, and undoes each exactly', async () => {
  const steps = fc.array(step, { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(fc.constantFrom(...SOLIDS), steps, async (mesh, sequence) => {
    const bench = painted(mesh);
    const past: Surface[] = [];
    for (const chosen of sequence) {
      const before = structuredClone(bench.surface());
      if (vertexCount(before.mesh) > 400 || !(await use(bench, chosen))) continue;
      past.push(before);
      expectSoundSurface(bench.surface());
      expectSolid(bench.surface().mesh);
    }
    for (const before of past.reverse()) {
      await bench.editor.undo();
      expect(bench.surface()).toEqual(before);
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 60 });
}, 60_000);

it('leaves paint, masks, UVs and tints where they were on a flat mesh, and folds no face over', async () => {
  const flat = step.filter(({ id }) => id !== 'extrude');
  const property = fc.asyncProperty(
    fc.constantFrom(sheet(3), asTriangles(sheet(3))),
    flat,
    async (grid, chosen) => {
      const bench = painted(grid);
      await use(bench, chosen);
      const { mesh, layers, sculptMask } = bench.surface();
      const wanted = withRamps({ ...bench.surface(), layers: [] });
      expect(largestDifference(layers[1].colors, wanted.layers[0].colors)).toBeLessThanOrEqual(2);
      expect(largestDifference(layers[1].mask!.values, wanted.sculptMask)).toBeLessThanOrEqual(2);
      expect(largestDifference(sculptMask, wanted.sculptMask)).toBeLessThanOrEqual(2);
      expect(largestDifference(mesh.tints!, wanted.mesh.tints!)).toBeLessThanOrEqual(2);
      expect(largestDifference(mesh.uvs!, wanted.mesh.uvs!)).toBeLessThan(1e-5);
      for (let face = 0; face < faceCount(mesh); face++)
        expect(dot(faceAreaVector(mesh, face), [0, 0, 1])).toBeGreaterThan(-1e-7);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 200 });
}, 60_000);

it('gives new faces the material, the UV island and the paint of the faces they come from', async () => {
  const cube = createShape('cube');
  const islands = cube.uvs!.map((value, i) => (i % 2 === 0 ? value + 10 * (i >> 3) : value));
  const property = fc.asyncProperty(step, async (chosen) => {
    const bench = editorWith({ ...cube, uvs: islands, slots: Uint16Array.of(0, 1, 2, 3, 4, 5) });
    bench.surface().layers[0].colors.fill(200);
    await use(bench, chosen);
    const { mesh, layers } = bench.surface();
    expect(new Set(layers[0].colors)).toEqual(new Set([200]));
    mesh.slots!.forEach((slot, face) => {
      for (let corner = mesh.faceStarts[face]; corner < mesh.faceStarts[face + 1]; corner++)
        expect(Math.abs(mesh.uvs![corner * 2] - 10 * slot - 0.5)).toBeLessThan(0.5001);
    });
    if (chosen.id !== 'extrude' && chosen.id !== 'bevel' && chosen.id !== 'inset')
      expect(volumeOf(mesh)).toBeCloseTo(8, 4);
  });
  await fc.assert(property, { seed: 8, numRuns: 60 });
});

it('bears holes, fins, flipped faces and faces of no area', async () => {
  const property = fc.asyncProperty(fc.nat(20), step, async (seed, chosen) => {
    const bench = painted(messy(seed));
    await use(bench, { ...chosen, count: 2 });
    const doomed = randomSelection(bench.surface().mesh, 'face', { ...chosen, density: 0.2 });
    bench.editor.apply('Delete', (project) => finish(deleteSelection(bench.objectId, doomed)(project)));
    const { mesh } = bench.surface();
    expect(mesh.positions.every((value) => Math.abs(value) < 1e3)).toBe(true);
    expect(new Set(mesh.corners).size).toBe(vertexCount(mesh));
  });
  await fc.assert(property, { seed: 9, numRuns: 30 });
}, 60_000);
