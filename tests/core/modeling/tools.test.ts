import { deleteSelection } from '@sculpt/core/editing/mesh-tools';
import { finish } from '@sculpt/core/jobs/job';
import { length } from '@sculpt/core/math/vector';
import { faceAreaVector } from '@sculpt/core/mesh/face-measures';
import { faceCount, vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { createMirror } from '@sculpt/core/modeling/modifiers/settings';
import { selectAll, selectNone, selectOnly, type Selection } from '@sculpt/core/modeling/selection/selection';
import { TOOLS, type ToolId } from '@sculpt/core/modeling/tools/tools';
import { getMeshObject } from '@sculpt/core/project/access';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import type { Project } from '@sculpt/core/project/project';
import { describe, expect, it } from 'vitest';
import { expectSolid, expectSoundMesh, facesOf, pointsOf, volumeOf } from '../support/mesh-checks';
import { meshFrom, sheet } from '../support/meshes-to-brush';
import { prepare, runTool, selectWhere } from '../support/modeling';
import { projectWith } from '../support/projects';

const cube = createShape('cube');
const plane = createShape('plane');
const top = selectWhere(cube, 'face', ([, y]) => y > 0);
const counts = (mesh: Mesh) => [vertexCount(mesh), faceCount(mesh)];
const areaOf = (mesh: Mesh, faces: Selection) =>
  [...faces.members].reduce((area, face) => area + length(faceAreaVector(mesh, face)) / 2, 0);
const onlyObject = (project: Project) => getMeshObject(project, project.objects[0].id);

function without(mesh: Mesh, selection: Selection) {
  const project = projectWith(mesh);
  return onlyObject(finish(deleteSelection(project.objects[0].id, selection)(project))).surface.mesh;
}

describe('Extrude', () => {
  it('lifts a face, keeps it selected, and leaves a cube crisp', () => {
    const { mesh, selection } = runTool(cube, 'extrude', top, { amount: 0.5 });
    expectSolid(mesh);
    expect([...counts(mesh), volumeOf(mesh)]).toEqual([12, 10, expect.closeTo(10)]);
    expect(selection).toEqual(selectWhere(mesh, 'face', ([, y]) => y === 1.5));
    expect(mesh.hardEdges?.includes(0)).toBe(false);
  });

  it('moves a patch around a corner as one, each face by the full distance', () => {
    const faces = [...top.members, ...selectWhere(cube, 'face', ([x]) => x > 0).members];
    const { mesh } = runTool(cube, 'extrude', selectOnly(cube, 'face', faces), { amount: 1 });
    expectSolid(mesh);
    expect([...counts(mesh), volumeOf(mesh)]).toEqual([14, 12, expect.closeTo(18)]);
  });

  it('sinks a pocket with a negative distance', () => {
    const inset = runTool(cube, 'inset', top, { amount: 0.5 });
    const { mesh } = runTool(inset.mesh, 'extrude', inset.selection, { amount: -1 });
    expectSolid(mesh);
    expect(volumeOf(mesh)).toBeCloseTo(7);
  });

  it.each([0.5, -0.5])('makes a solid of a loose sheet at %f', (amount) => {
    const { mesh } = runTool(plane, 'extrude', selectAll(plane, 'face'), { amount });
    expectSolid(mesh);
    expect(volumeOf(mesh)).toBeCloseTo(2);
  });

  it('carries a surface on past its border edges', () => {
    const { mesh, selection } = runTool(plane, 'extrude', selectAll(plane, 'edge'), { amount: 0.5 });
    expectSoundMesh(mesh);
    expect(facesOf(mesh).map((_, face) => faceAreaVector(mesh, face)[2] > 0)).toEqual(Array(5).fill(true));
    expect(areaOf(mesh, selectAll(mesh, 'face'))).toBeCloseTo(9);
    expect(selection).toEqual(selectWhere(mesh, 'edge', ([x]) => Math.abs(x) > 1.4));
  });
});

describe('Inset', () => {
  it('draws a patch in as one', () => {
    const grid = sheet(4);
    const { mesh, selection } = runTool(
      grid,
      'inset',
      selectWhere(grid, 'face', ([x]) => x >= 0),
      { amount: 0.25 },
    );
    expect(counts(mesh)).toEqual([25 + 12, 16 + 12]);
    expect(areaOf(mesh, selection)).toBeCloseTo(0.5 * 1.5);
    expect(areaOf(mesh, selectAll(mesh, 'face'))).toBeCloseTo(4);
  });

  it('stops before the face turns over', () => {
    const { mesh, selection } = runTool(cube, 'inset', top, { amount: 5 });
    expectSolid(mesh);
    expect(areaOf(mesh, selection)).toBeCloseTo(0.04 ** 2, 6);
  });

  it('stops before the waist of a concave face closes', () => {
    // prettier-ignore
    const outline = [[-4, -4], [0, -0.2], [4, -4], [4, 4], [0, 0.2], [-4, 4]];
    const bow = meshFrom(
      outline.map(([x, y]) => [x, y, 0]),
      [[0, 1, 2, 3, 4, 5]],
    );
    const { mesh } = runTool(bow, 'inset', selectAll(bow, 'face'), { amount: 5 });
    const waist = pointsOf(mesh).filter(([x]) => Math.abs(x) < 1e-6);
    expect(waist.map(([, y]) => y).sort((a, b) => a - b)).toEqual(
      [-0.2, -0.004, 0.004, 0.2].map((y) => expect.closeTo(y, 4)),
    );
  });
});

describe('Loop cut', () => {
  it.each([1, 2, 20])('goes round a cube %i times, and selects the loops', (count) => {
    const { mesh, selection } = runTool(cube, 'loopCut', selectOnly(cube, 'edge', [0]), { count });
    expectSolid(mesh);
    expect([...counts(mesh), volumeOf(mesh)]).toEqual([8 + 4 * count, 6 + 4 * count, expect.closeTo(8)]);
    expect(selection.members).toHaveLength(4 * count);
  });

  it("stops at a cylinder's caps, which gain corners", () => {
    const cylinder = createShape('cylinder');
    const rimEdge = selectWhere(cylinder, 'edge', ([, y]) => y > 0).members[0];
    const { mesh } = runTool(cylinder, 'loopCut', selectOnly(cylinder, 'edge', [rimEdge]), { count: 3 });
    expectSolid(mesh);
    expect(
      facesOf(mesh)
        .map((face) => face.length)
        .filter((sides) => sides !== 4),
    ).toEqual([27, 27]);
  });

  it('makes a grid where rings cross', () => {
    const { mesh } = runTool(cube, 'loopCut', selectAll(cube, 'edge'), { count: 3 });
    expectSolid(mesh);
    expect(counts(mesh)).toEqual([98, 96]);
  });
});

describe('Subdivide faces', () => {
  it('splits only the selected faces, level by level', () => {
    const { mesh, selection } = runTool(cube, 'subdivide', top, { count: 3 });
    expectSolid(mesh);
    expect([...counts(mesh), volumeOf(mesh)]).toEqual([4 + 81, 5 + 64, expect.closeTo(8)]);
    expect(selection).toEqual(selectWhere(mesh, 'face', ([, y]) => y === 1));
  });

  it('refuses a result past the limits before building it', () => {
    const sphere = quadSphere(40);
    const run = prepare(sphere, 'subdivide', selectAll(sphere, 'face')).run({ amount: 1, count: 4 });
    expect(() => run.next()).toThrow('This is too large.');
  });
});

describe('Delete', () => {
  it('takes the faces that hold the selection, and the vertices left unused', () => {
    expect(counts(without(cube, top))).toEqual([8, 5]);
    expect(counts(without(cube, selectOnly(cube, 'edge', [0])))).toEqual([8, 4]);
    const opened = without(cube, selectOnly(cube, 'vertex', [0]));
    expectSoundMesh(opened);
    expect(counts(opened)).toEqual([7, 3]);
  });

  it('never leaves an empty mesh', () => {
    expect(() => without(plane, selectOnly(plane, 'vertex', [0]))).toThrow('A mesh needs at least one face.');
  });
});

describe('under a Mirror modifier', () => {
  const halved = runTool(
    cube,
    'loopCut',
    selectWhere(cube, 'edge', ([, y, z]) => y > 0 && z > 0),
  ).mesh;
  const half = without(
    halved,
    selectWhere(halved, 'vertex', ([x]) => x < 0),
  );
  const halfTop = selectWhere(half, 'face', ([, y]) => y > 0);

  it.each(['extrude', 'inset', 'bevel'] as const)('%s gives what it gives on the whole', (id) => {
    const settings = { amount: 0.3, count: 3 };
    const { project } = runTool(half, id, halfTop, settings, [createMirror('mirror', 0)]);
    const { mesh } = evaluatedSurface(onlyObject(project));
    expectSolid(mesh);
    const whole = runTool(cube, id, top, settings).mesh;
    expect(volumeOf(mesh)).toBeCloseTo(volumeOf(whole), 5);
    expect(pointsOf(mesh).filter(([x]) => x !== 0)).toHaveLength(vertexCount(whole));
  });
});

it.each(Object.keys(TOOLS) as ToolId[])('%s says what to select', (id) => {
  for (const selection of [
    selectNone(cube, 'face'),
    selectNone(cube, 'edge'),
    selectOnly(cube, 'vertex', [0]),
  ])
    expect(() => prepare(cube, id, selection)).toThrow(TOOLS[id].hint);
});
