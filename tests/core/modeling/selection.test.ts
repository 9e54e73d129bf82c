import { IDENTITY_MATRIX, IDENTITY_TRANSFORM, matrixOf } from '@sculpt/core/math/transform';
import { vectorAt, type Vec2, type Vec3 } from '@sculpt/core/math/vector';
import { toScreen, type View } from '@sculpt/core/math/view';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { edgeLoops } from '@sculpt/core/modeling/selection/loops';
import { pickElement, pickInBox, tappedCopy } from '@sculpt/core/modeling/selection/picking';
import { convert, selectAll, selectOnly, toggled } from '@sculpt/core/modeling/selection/selection';
import { mat4 } from 'gl-matrix';
import { describe, expect, it } from 'vitest';
import { moved, sheet } from '../support/meshes-to-brush';
import { selectWhere } from '../support/modeling';

const cube = createShape('cube');
const view: View = {
  worldToCamera: mat4.lookAt([], [0, 0, 8], [0, 0, 0], [0, 1, 0]) as number[],
  projection: mat4.perspective([], 0.7, 0.5, 0.1, 100) as number[],
  width: 400,
  height: 800,
};
const sight = { mesh: cube, toWorld: IDENTITY_MATRIX, view };
const at = (point: Vec3, right = 0, down = 0): Vec2 => [
  toScreen(view, point)[0] + right,
  toScreen(view, point)[1] + down,
];

describe('a selection', () => {
  it('converts down to every part, and up to what is whole', () => {
    const face = selectOnly(cube, 'face', [2]);
    const vertices = convert(cube, face, 'vertex');
    expect([vertices.members.length, convert(cube, face, 'edge').members.length]).toEqual([4, 4]);
    expect(convert(cube, vertices, 'face')).toEqual(face);
    const three = toggled(vertices, vertices.members[0]);
    expect([
      convert(cube, three, 'edge').members.length,
      convert(cube, three, 'face').members.length,
    ]).toEqual([2, 0]);
  });

  it('grows an edge into its loop: through a grid, along a border, and round a cap', () => {
    const grid = sheet(4);
    const cylinder = createShape('cylinder');
    const loops = [
      [grid, selectWhere(grid, 'edge', ([x]) => x === 0)],
      [cylinder, selectWhere(cylinder, 'edge', ([, y]) => y > 0)],
    ] as const;
    for (const [mesh, loop] of loops)
      for (const edge of loop.members)
        expect(edgeLoops(mesh, selectOnly(mesh, 'edge', [edge]))).toEqual(loop);
    const onBorder = selectWhere(grid, 'edge', ([x]) => x === 1).members[0];
    expect(edgeLoops(grid, selectOnly(grid, 'edge', [onBorder])).members).toHaveLength(16);
    expect(edgeLoops(cube, selectOnly(cube, 'edge', [0])).members).toHaveLength(1);
  });
});

describe('a tap', () => {
  it('finds a vertex or an edge a fingertip away, and nothing further off the mesh', () => {
    expect(vectorAt(cube.positions, pickElement(sight, 'vertex', at([1, 1, 1], 14, -14))!)).toEqual([
      1, 1, 1,
    ]);
    const topFront = selectWhere(cube, 'edge', ([, y, z]) => y > 0 && z > 0).members[0];
    expect(pickElement(sight, 'edge', at([0.3, 1, 1], 0, -18))).toBe(topFront);
    for (const kind of ['vertex', 'edge', 'face'] as const)
      expect(pickElement(sight, kind, at([0, 1, 1], 0, -30))).toBeNull();
  });

  it('takes the face under it, or the one that it just missed', () => {
    const front = selectWhere(cube, 'face', ([, , z]) => z > 0).members[0];
    expect(pickElement(sight, 'face', at([0.2, 0.1, 1]))).toBe(front);
    expect(pickElement(sight, 'face', at([0, 1, 1], 0, -10))).toBe(front);
  });

  it('prefers a visible vertex to a nearer hidden one', () => {
    const slab = moved(cube, ([x, y, z]) => [x, y, z * 0.3]);
    const vertex = pickElement({ ...sight, mesh: slab }, 'vertex', at([1, 1, -0.3]))!;
    expect(vectorAt(slab.positions, vertex)).toEqual([1, 1, expect.closeTo(0.3)]);
    const sphere = quadSphere(32);
    for (let x = -0.9; x < 0.9; x += 0.13) {
      const picked = pickElement({ ...sight, mesh: sphere }, 'vertex', at([x, 0.2, 0]))!;
      expect(sphere.positions[picked * 3 + 2]).toBeGreaterThan(0);
    }
  });

  it('reaches a hidden vertex when no visible one is near, and else one of the tapped face', () => {
    expect(vectorAt(cube.positions, pickElement(sight, 'vertex', at([1, 1, -1]))!)).toEqual([1, 1, -1]);
    expect(vectorAt(cube.positions, pickElement(sight, 'vertex', at([0.2, -0.2, 1]))!)).toEqual([1, -1, 1]);
  });

  it('follows the object, and lands on the copy that was tapped', () => {
    const toWorld = matrixOf({ ...IDENTITY_TRANSFORM, position: [0, 2, 0], scale: [-0.5, 0.5, 0.5] });
    const copy = { ...sight, toWorld };
    expect(tappedCopy([sight, copy], at([0, 2, 0.5]))).toBe(copy);
    expect(vectorAt(cube.positions, pickElement(copy, 'vertex', at([0.5, 2.5, 0.5]))!)).toEqual([-1, 1, 1]);
  });
});

it('a box takes what lies wholly in it, on the far side too', () => {
  expect(pickInBox(sight, 'face', [400, 400], [0, 0])).toEqual(selectWhere(cube, 'face', ([, y]) => y > 0));
  expect(pickInBox(sight, 'vertex', [0, 0], [400, 800])).toEqual(selectAll(cube, 'vertex'));
});
