import { clamp, distance, type Vec3 } from '@sculpt/core/math/vector';
import { faceCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { createShape } from '@sculpt/core/mesh/shapes';
import { edgeLoops } from '@sculpt/core/modeling/selection/loops';
import { selectAll, selectOnly } from '@sculpt/core/modeling/selection/selection';
import { describe, expect, it } from 'vitest';
import {
  expectSolid,
  expectSoundMesh,
  facesOf,
  isSymmetric,
  pointsOf,
  volumeOf,
} from '../support/mesh-checks';
import { asTriangles, sheet } from '../support/meshes-to-brush';
import { prepare, runTool, selectWhere } from '../support/modeling';

const cube = createShape('cube');
const oneEdge = selectWhere(cube, 'edge', ([x, y]) => x > 0 && y > 0);
const topRim = selectWhere(cube, 'edge', ([, y]) => y > 0);
const SEGMENTS = [1, 2, 3, 4, 7, 10];
const amount = 0.4;

/** What a quarter circle of radius 1, in so many chords, leaves of the unit square. */
const cutArea = (segments: number) => 1 - (segments / 2) * Math.sin(Math.PI / 2 / segments);

describe('Bevel on a cube', () => {
  it.each(SEGMENTS)('rounds one edge in %i segments', (count) => {
    const { mesh } = runTool(cube, 'bevel', oneEdge, { amount, count });
    expectSolid(mesh);
    expect([vertexCount(mesh), faceCount(mesh)]).toEqual([8 + 2 * count, 6 + count]);
    expect(volumeOf(mesh)).toBeCloseTo(8 - 2 * amount ** 2 * cutArea(count), 5);
  });

  it.each(SEGMENTS)('mitres an edge loop in %i segments', (count) => {
    const { mesh } = runTool(cube, 'bevel', topRim, { amount, count });
    expectSolid(mesh);
    expect([vertexCount(mesh), faceCount(mesh)]).toEqual([8 + 4 * count, 6 + 4 * count]);
    const angle = (step: number) => (step / count) * (Math.PI / 2);
    const side = (step: number) => 2 - 2 * amount * (1 - Math.cos(angle(step)));
    let volume = 4 * (2 - amount);
    for (let step = 0; step < count; step++) {
      const height = amount * (Math.sin(angle(step + 1)) - Math.sin(angle(step)));
      volume += (height / 3) * (side(step) ** 2 + side(step) * side(step + 1) + side(step + 1) ** 2);
    }
    expect(volumeOf(mesh)).toBeCloseTo(volume, 5);
  });

  it('chamfers all edges, and stays flat-shaded', () => {
    const { mesh } = runTool(cube, 'bevel', selectAll(cube, 'edge'), { amount, count: 1 });
    expectSolid(mesh);
    expect([vertexCount(mesh), faceCount(mesh)]).toEqual([24, 26]);
    expect(volumeOf(mesh)).toBeCloseTo(8 - 6 * amount ** 2 * (2 - 2 * amount) - (20 / 3) * amount ** 3, 5);
    expect(mesh.hardEdges?.includes(0)).toBe(false);
  });

  it.each(SEGMENTS)('puts every vertex on the rounded box, in %i segments', (count) => {
    const { mesh } = runTool(cube, 'bevel', selectAll(cube, 'face'), { amount, count });
    expectSolid(mesh);
    const core = 1 - amount;
    for (const point of pointsOf(mesh)) {
      const nearest = point.map((value) => clamp(value, -core, core)) as unknown as Vec3;
      expect(distance(point, nearest)).toBeCloseTo(amount, 5);
    }
    const rounded = 8 * core ** 3 + 24 * core ** 2 * amount + 6 * core * Math.PI * amount ** 2;
    expect(volumeOf(mesh)).toBeLessThan(rounded + (4 / 3) * Math.PI * amount ** 3);
    if (count === 10) expect(volumeOf(mesh)).toBeCloseTo(rounded + (4 / 3) * Math.PI * amount ** 3, 1);
  });

  it('closes up whichever of its edges are bevelled', () => {
    for (let bits = 1; bits < 4096; bits += 11) {
      const edges = [...Array(12).keys()].filter((edge) => bits & (1 << edge));
      const { mesh } = runTool(cube, 'bevel', selectOnly(cube, 'edge', edges), {
        amount,
        count: 1 + (bits % 3),
      });
      expectSolid(mesh);
      expect(volumeOf(mesh)).toBeLessThan(8);
      expect(mesh.positions.every((value) => Math.abs(value) < 1 + 1e-6)).toBe(true);
    }
  });

  it('stops before the bevels cross', () => {
    expect(prepare(cube, 'bevel', oneEdge).limit).toBeCloseTo(1.96);
    expect(prepare(cube, 'bevel', selectAll(cube, 'edge')).limit).toBeCloseTo(0.98);
    const { mesh } = runTool(cube, 'bevel', selectAll(cube, 'edge'), { amount: 50, count: 10 });
    expectSolid(mesh);
    expect(volumeOf(mesh)).toBeCloseTo((4 / 3) * Math.PI, 0);
  });

  it('gives the same shape when the cube is made of triangles', () => {
    const split = asTriangles(cube);
    const sharp = [0, 1, 2].flatMap((axis) =>
      [-1, 1].flatMap((a) =>
        [-1, 1].flatMap((b) => [
          ...selectWhere(split, 'edge', (point) => point[axis] === a && point[(axis + 1) % 3] === b).members,
        ]),
      ),
    );
    const settings = { amount, count: 3 };
    const { mesh } = runTool(split, 'bevel', selectOnly(split, 'edge', sharp), settings);
    expectSolid(mesh);
    expect(volumeOf(mesh)).toBeCloseTo(
      volumeOf(runTool(cube, 'bevel', selectAll(cube, 'edge'), settings).mesh),
      5,
    );
  });

  it('fills a concave edge in', () => {
    const halved = runTool(
      cube,
      'loopCut',
      selectWhere(cube, 'edge', ([, y, z]) => y > 0 && z > 0),
    ).mesh;
    const stepped = runTool(
      halved,
      'extrude',
      selectWhere(halved, 'face', ([x, y]) => x >= 0 && y > 0),
      { amount: 1 },
    ).mesh;
    const inner = selectWhere(stepped, 'edge', ([x, y]) => x === 0 && y === 1);
    const { mesh } = runTool(stepped, 'bevel', inner, { amount, count: 4 });
    expectSolid(mesh);
    expect(volumeOf(mesh)).toBeCloseTo(10 + 2 * amount ** 2 * cutArea(4), 5);
  });
});

describe('Bevel elsewhere', () => {
  it("rounds a cylinder's rim with quads, and keeps its symmetry", () => {
    const cylinder = createShape('cylinder');
    const rim = selectWhere(cylinder, 'edge', ([, y]) => y > 0);
    const loop = edgeLoops(cylinder, selectOnly(cylinder, 'edge', [rim.members[0]]));
    const { mesh } = runTool(cylinder, 'bevel', loop, { amount: 0.2, count: 4 });
    expectSolid(mesh);
    expect(facesOf(mesh).filter((face) => face.length === 4)).toHaveLength(24 * 5);
    expect(isSymmetric({ ...mesh, positions: mesh.positions.map((value) => Math.round(value * 1e4)) })).toBe(
      true,
    );
  });

  it('runs out to the border of an open mesh, and keeps a flat one flat', () => {
    const grid = sheet(4);
    const { mesh } = runTool(grid, 'bevel', selectAll(grid, 'edge'), { amount: 0.1, count: 3 });
    expectSoundMesh(mesh);
    expect(pointsOf(mesh).every(([x, y, z]) => Math.max(Math.abs(x), Math.abs(y)) <= 1 && z === 0)).toBe(
      true,
    );
  });

  it('asks for other edges when only a border is selected', () => {
    const plane = createShape('plane');
    expect(() => prepare(plane, 'bevel', selectAll(plane, 'edge'))).toThrow('Select edges between faces');
  });
});
