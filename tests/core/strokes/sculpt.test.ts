import { subdivisionsNeeded } from '@sculpt/core/brush/detail';
import type { SculptSettings } from '@sculpt/core/brush/settings';
import type { ProjectEditor } from '@sculpt/core/editing/editor';
import { ringsAt } from '@sculpt/core/editing/strokes/aim';
import { beginStroke } from '@sculpt/core/editing/strokes/stroke';
import { clearSculptMask, invertSculptMask } from '@sculpt/core/editing/strokes/whole-surface';
import { distance, scale, vectorAt, type Vec2, type Vec3 } from '@sculpt/core/math/vector';
import { toScreen, worldPerPoint } from '@sculpt/core/math/view';
import { vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { BORDER, topologyOf } from '@sculpt/core/mesh/topology';
import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import { updateMeshObject } from '@sculpt/core/project/access';
import type { MeshObject } from '@sculpt/core/project/project';
import { restTreeOf } from '@sculpt/core/spatial/copies';
import { treeOf } from '@sculpt/core/spatial/tree';
import { describe, expect, it } from 'vitest';
import { pointsOf } from '../support/mesh-checks';
import { moved, sheet, thinSlab } from '../support/meshes-to-brush';
import { editorWith } from '../support/projects';
import { MIDDLE, samplesAlong, sculpting, startStroke, stroke, viewFrom } from '../support/strokes';

const ACROSS: Vec2[] = [
  [120, 200],
  [280, 200],
];
const UNIT = worldPerPoint(viewFrom(), [0, 0, 0]);
const X = [true, false, false] as const;

const heights = (mesh: Mesh) => pointsOf(mesh).map(([, , z]) => z);
const peak = (mesh: Mesh) => Math.max(...heights(mesh));

function sculpted(mesh: Mesh, settings: SculptSettings, points = ACROSS) {
  stroke(editorWith(mesh).editor, settings, points);
  return mesh;
}

function change(editor: ProjectEditor, fields: Partial<MeshObject>) {
  editor.apply('Change', (project) =>
    updateMeshObject(project, project.objects[0].id, (object) => ({ ...object, ...fields })),
  );
}

describe('at their defaults', () => {
  it('Pull raises an even ridge, and Push sinks the same', () => {
    const ridge = sculpted(sheet(100), sculpting('pull'));
    const crest = pointsOf(ridge).flatMap(([x, y, z]) => (y === 0 && Math.abs(x) < 0.3 ? [z] : []));
    expect(Math.min(...crest) / (36 * UNIT)).toBeGreaterThan(0.25);
    expect(Math.max(...crest) / Math.min(...crest)).toBeLessThan(1.01);
    expect(heights(sculpted(sheet(100), sculpting('push'))).map((z) => 0 - z)).toEqual(heights(ridge));
  });

  it('Grab keeps what it took under the pointer', () => {
    const mesh = quadSphere(32);
    const taken = pointsOf(mesh).findIndex(([, , z]) => z === 1);
    sculpted(mesh, sculpting('grab'), [MIDDLE, [250, 100], [390, 150]]);
    const [x, y] = toScreen(viewFrom(), vectorAt(mesh.positions, taken));
    expect(Math.hypot(x - 390, y - 150)).toBeLessThan(0.01);
  });

  it('Clay lays one even layer per stroke, and builds up', () => {
    const mesh = sheet(80);
    const once = peak(sculpted(mesh, sculpting('clay'), [...ACROSS, ...ACROSS, ...ACROSS]));
    expect(once / (36 * UNIT)).toBeCloseTo(0.16, 2);
    expect(peak(sculpted(mesh, sculpting('clay')))).toBeGreaterThan(once * 1.6);
  });

  it('Crease cuts a narrow line, and inverted raises one', () => {
    const depthAt = (mesh: Mesh, y: number) =>
      pointsOf(mesh).reduce((best, point) =>
        distance([point[0], point[1], 0], [0, y, 0]) < distance([best[0], best[1], 0], [0, y, 0])
          ? point
          : best,
      )[2];
    const cut = sculpted(sheet(100), sculpting('crease'));
    expect(depthAt(cut, 0) / (32 * UNIT)).toBeLessThan(-0.15);
    expect(depthAt(cut, 16 * UNIT) / depthAt(cut, 0)).toBeLessThan(0.15);
    expect(peak(sculpted(sheet(100), sculpting('crease', { invert: true })))).toBeCloseTo(
      -depthAt(cut, 0),
      2,
    );
  });

  it.each(['smooth', 'flatten'] as const)('%s lowers a narrow ridge', (brush) => {
    const mesh = sculpted(sheet(80), sculpting('pull', { radius: 12, strength: 1 }), [
      [170, 200],
      [230, 200],
    ]);
    const before = peak(mesh);
    expect(peak(sculpted(mesh, sculpting(brush)))).toBeLessThan(before * 0.7);
  });

  it('Inflate thickens both sides of a thin part', () => {
    const all = heights(sculpted(thinSlab(32), sculpting('inflate')));
    expect(Math.max(...all)).toBeGreaterThan(0.06);
    expect(Math.min(...all)).toBeLessThan(-0.05);
  });
});

it('makes one dab of a tap, and nothing off the model', () => {
  const mesh = sheet(40);
  const { editor, objectId } = editorWith(mesh);
  const scene = { objectId, view: viewFrom(), frame: 0 };
  expect(beginStroke(editor, scene, sculpting('pull'), { point: [5, 5], pressure: 1 })).toBeNull();
  stroke(editor, sculpting('pull', { strength: 1 }), [MIDDLE]);
  expect(peak(mesh)).toBeCloseTo(0.08 * 36 * UNIT, 6);
  expect(editor.nextLabel('undo')).toBe('Pull');
});

it.each([
  [0.5, 0.5],
  [0, 0.1],
])('takes a pressure of %d as %d, where its toggle is on', (pressure, factor) => {
  const tapped = (changes: Partial<SculptSettings>) => {
    const mesh = sheet(40);
    startStroke(
      editorWith(mesh).editor,
      sculpting('pull', changes),
      samplesAlong([MIDDLE], 1, [pressure]),
    ).finish();
    return peak(mesh);
  };
  expect(tapped({ pressureStrength: true }) / tapped({})).toBeCloseTo(factor, 5);
  expect(tapped({ pressureSize: true }) / tapped({})).toBeCloseTo(factor, 5);
});

it.each(['pull', 'clay', 'crease', 'inflate'] as const)(
  '%s does not add up on the plane of symmetry',
  (brush) => {
    const down: Vec2[] = [
      [200, 140],
      [200, 260],
    ];
    const [alone, mirrored] = [{}, { symmetry: X }].map((more) =>
      sculpted(sheet(60), sculpting(brush, more), down),
    );
    const gaps = pointsOf(alone).map((point, vertex) =>
      distance(point, vectorAt(mirrored.positions, vertex)),
    );
    expect(Math.max(...gaps)).toBeLessThan(1e-3);
  },
);

it('keeps open borders where they are under Smooth', () => {
  const mesh = sheet(20);
  const before = pointsOf(mesh);
  sculpted(mesh, sculpting('smooth', { radius: 200, strength: 1 }), [...ACROSS, ...ACROSS]);
  const isBorder = (_: Vec3, vertex: number) => topologyOf(mesh).kinds[vertex] === BORDER;
  expect(pointsOf(mesh).filter(isBorder)).toEqual(before.filter(isBorder));
});

it.each(['pull', 'push', 'clay', 'crease', 'flatten'] as const)(
  '%s spares the far side of a thin part',
  (brush) => {
    const mesh = thinSlab(32);
    const before = pointsOf(mesh);
    const isFar = (_: Vec3, vertex: number) => before[vertex][2] < 0;
    const after = pointsOf(
      sculpted(mesh, sculpting(brush), [
        [150, 200],
        [250, 200],
      ]),
    );
    expect(after).not.toEqual(before);
    expect(after.filter(isFar)).toEqual(before.filter(isFar));
  },
);

it('pulls a sheet toward the viewer from behind too', () => {
  const mesh = sheet(40);
  stroke(editorWith(mesh).editor, sculpting('pull'), ACROSS, viewFrom([0, 0, -4]));
  expect(Math.min(...heights(mesh))).toBeLessThan(-0.05);
});

describe.each(['pull', 'smooth', 'grab', 'clay', 'crease', 'flatten', 'inflate'] as const)('%s', (brush) => {
  const path: Vec2[] = [
    [180, 180],
    [240, 215],
  ];
  const gapTo = (expected: Mesh, mesh: Mesh, size: Vec3) =>
    Math.max(...mesh.positions.map((value, i) => Math.abs(value * size[i % 3] - expected.positions[i])));
  const scaled = (size: Vec3) => {
    const mesh = quadSphere(24);
    return { ...mesh, positions: mesh.positions.map((value, i) => value * size[i % 3]) };
  };

  it('is round in the world under uneven and mirrored scale', () => {
    const size: Vec3 = [-2, 1, 0.5];
    const mesh = scaled([1 / size[0], 1, 1 / size[2]].map(Math.abs) as unknown as Vec3);
    const { editor, object } = editorWith(mesh);
    change(editor, { transform: { ...object().transform, scale: size } });
    stroke(
      editor,
      sculpting(brush),
      path.map(([x, y]) => [400 - x, y]),
    );
    expect(gapTo(sculpted(quadSphere(24), sculpting(brush), path), mesh, [2, 1, 0.5])).toBeLessThan(4e-3);
  });

  it.each([1e-6, 1e6])('does the same on a mesh of size %d', (size) => {
    const mesh = scaled([size, size, size]);
    stroke(editorWith(mesh).editor, sculpting(brush), path, viewFrom([0, 0, 4 * size]));
    expect(
      gapTo(sculpted(quadSphere(24), sculpting(brush), path), mesh, scale([1, 1, 1], 1 / size)),
    ).toBeLessThan(1e-4);
  });

  it('leaves what is masked', () => {
    const mesh = quadSphere(24);
    const { editor, objectId } = editorWith(mesh);
    editor.apply('Invert', invertSculptMask(objectId));
    stroke(editor, sculpting(brush), path);
    expect(mesh.positions).toEqual(quadSphere(24).positions);
    editor.apply('Clear', clearSculptMask(objectId));
    stroke(editor, sculpting(brush), path);
    expect(mesh.positions).not.toEqual(quadSphere(24).positions);
  });

  it('keeps a Mirror seam closed, from the copy', () => {
    const mesh = moved(sheet(30), ([x, y]) => [(x + 1) / 2, y, 0.3 * Math.cos(x + 1 + y)]);
    const before = pointsOf(mesh);
    const { editor } = editorWith(mesh);
    change(editor, { modifiers: [{ id: 'mirror', type: 'mirror', enabled: true, axis: 0 }] });
    stroke(editor, sculpting(brush, { strength: 1 }), [
      [180, 180],
      [260, 230],
    ]);
    expect(
      pointsOf(mesh).some((point, vertex) => before[vertex][0] === 0 && `${point}` !== `${before[vertex]}`),
    ).toBe(true);
    expect(pointsOf(mesh).map(([x]) => Math.sign(x))).toEqual(before.map(([x]) => Math.sign(x)));
  });
});

it('masks fully with one stroke, and unmasks', () => {
  const { editor, surface } = editorWith(sheet(40));
  stroke(editor, sculpting('mask'), ACROSS);
  expect(Math.max(...surface().sculptMask)).toBe(255);
  stroke(editor, sculpting('mask', { invert: true, radius: 60 }), ACROSS);
  expect(Math.max(...surface().sculptMask)).toBe(0);
});

it('maps a hit on an Array copy back, and rings it where it was touched', () => {
  const mesh = sheet(40);
  const { editor, objectId } = editorWith(mesh);
  const array: Modifier = { id: 'array', type: 'array', enabled: true, count: 2, offset: [3, 0, 0] };
  change(editor, { modifiers: [array] });
  const view = viewFrom([3.5, 0, 4], { target: [3.5, 0, 0] });
  const rings = ringsAt(
    editor.project,
    { objectId, view, frame: 0 },
    sculpting('pull', { symmetry: X }),
    MIDDLE,
  );
  expect(rings.map(({ center }) => Number(center[0].toFixed(6)))).toEqual([3.5, 2.5]);
  stroke(editor, sculpting('pull'), [MIDDLE], view);
  expect(
    pointsOf(mesh)
      .find(([, , z]) => z === peak(mesh))
      ?.slice(0, 2),
  ).toEqual([0.5, 0]);
});

it('finishes a stroke that another edit interrupts', () => {
  const mesh = sheet(40);
  const { editor, objectId } = editorWith(mesh);
  const open = startStroke(editor, sculpting('pull'), samplesAlong([ACROSS[0]]));
  open.extend({ point: ACROSS[1], pressure: 1 });
  editor.apply('Invert', invertSculptMask(objectId));
  expect(open.isOpen).toBe(false);
  expect(mesh.positions).toEqual(sculpted(sheet(40), sculpting('pull')).positions);
});

it('suggests detail for light cages only', () => {
  expect(subdivisionsNeeded(createShape('sphere'))).toBe(0);
  expect(subdivisionsNeeded(createShape('cube'))).toBe(6);
  expect(subdivisionsNeeded(createShape('torus'))).toBe(2);
  expect(subdivisionsNeeded(moved(sheet(2), () => [0, 0, 0]))).toBe(0);
});

it('holds a mesh ready to sculpt in at most 120 bytes a vertex', () => {
  const mesh = quadSphere(64);
  const { positions, corners, faceStarts } = mesh;
  const restCopy = positions;
  const arrays = [
    positions,
    corners,
    faceStarts,
    restCopy,
    editorWith(mesh).surface().sculptMask,
    normalsOf(mesh),
    treeOf(mesh).nodes,
    ...Object.values(topologyOf(mesh)),
  ];
  expect(
    arrays.reduce((bytes, array) => bytes + array.buffer.byteLength, 0) / vertexCount(mesh),
  ).toBeLessThan(120);
});

it('brings the rest copy up to date after an undo without copying the whole mesh', async () => {
  const mesh = sheet(80);
  const { editor } = editorWith(mesh);
  stroke(editor, sculpting('pull'), [MIDDLE]);
  const rest = restTreeOf(mesh).mesh.positions;
  rest[2] = 7;
  await editor.undo();
  expect(restTreeOf(mesh).mesh.positions).toEqual(mesh.positions.map((value, at) => (at === 2 ? 7 : value)));
});

it.each(['pull', 'smooth'] as const)('%s moves a plain run exactly as it moves a listed one', (brush) => {
  const [plain, listed] = [false, true].map((isMasked) => {
    const mesh = quadSphere(48);
    const { editor, surface } = editorWith(mesh);
    // One masked vertex puts its whole run on the list.
    for (let vertex = 0; isMasked && vertex < vertexCount(mesh); vertex += 32)
      surface().sculptMask[vertex] = 1;
    stroke(editor, sculpting(brush, { radius: 80, symmetry: [false, false, false] }), [MIDDLE]);
    return pointsOf(mesh).filter((_, vertex) => vertex % 32 !== 0);
  });
  expect(listed).toEqual(plain);
  expect(plain).not.toEqual(pointsOf(quadSphere(48)).filter((_, vertex) => vertex % 32 !== 0));
});
