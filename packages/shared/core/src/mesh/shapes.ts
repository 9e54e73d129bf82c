import { finish } from '../jobs/job';
import { normalize, type Vec2, type Vec3 } from '../math/vector';
import { NO_ATTRIBUTES, packFaces, uniformFaceStarts, type Mesh } from './mesh';
import { orderSpatially } from './spatial-order';

export const SHAPES = ['cube', 'sphere', 'cylinder', 'plane', 'torus'] as const;
export type Shape = (typeof SHAPES)[number];

/** Every shape is centred, about two units across, and exactly symmetric in X. */
export function createShape(shape: Shape): Mesh {
  return { cube, sphere: () => quadSphere(64), cylinder, plane, torus }[shape]();
}

/** A sphere of 6 x `cuts`² quads, with no poles. */
export function quadSphere(cuts: number): Mesh {
  // Equal angles give more even quads than equal steps along the cube.
  const warp = (step: number): number => Math.tan((step * Math.PI) / 4);
  return cubeGrid(cuts, ([x, y, z]) => normalize([warp(x), warp(y), warp(z)]));
}

function cube(): Mesh {
  const mesh = cubeGrid(1, (point) => point);
  return { ...mesh, hardEdges: new Uint8Array(mesh.corners.length).fill(1) };
}

/** Each side's outward, rightward and upward directions. */
// prettier-ignore
const CUBE_SIDES: readonly (readonly [Vec3, Vec3, Vec3])[] = [
  [[0, 0, 1], [1, 0, 0], [0, 1, 0]], [[0, 0, -1], [-1, 0, 0], [0, 1, 0]],
  [[1, 0, 0], [0, 0, -1], [0, 1, 0]], [[-1, 0, 0], [0, 0, 1], [0, 1, 0]],
  [[0, 1, 0], [1, 0, 0], [0, 0, -1]], [[0, -1, 0], [1, 0, 0], [0, 0, 1]],
];
// prettier-ignore
const QUAD: readonly Vec2[] = [[0, 0], [1, 0], [1, 1], [0, 1]];

/** A cube with each side cut into a grid, and a whole image on each side. */
function cubeGrid(cuts: number, place: (point: Vec3) => Vec3): Mesh {
  const row = cuts + 1;
  const quads = 6 * cuts * cuts;
  const positions = new Float32Array((quads + 2) * 3);
  const corners = new Uint32Array(quads * 4);
  const uvs = new Float32Array(quads * 8);
  const rimVertices = new Map<string, number>();
  let vertices = 0;
  let corner = 0;
  for (const [out, right, up] of CUBE_SIDES) {
    const grid = new Uint32Array(row * row).map((_, index) => {
      const across = (2 * (index % row) - cuts) / cuts;
      const along = (2 * Math.floor(index / row) - cuts) / cuts;
      const on = (axis: number): number => out[axis] + right[axis] * across + up[axis] * along;
      const point: Vec3 = [on(0), on(1), on(2)];
      if (Math.abs(across) === 1 || Math.abs(along) === 1) {
        const shared = rimVertices.get(point.join());
        if (shared !== undefined) return shared;
        rimVertices.set(point.join(), vertices);
      }
      positions.set(place(point), vertices * 3);
      return vertices++;
    });
    for (let quad = 0; quad < cuts * cuts; quad++) {
      for (let side = 0; side < 4; side++, corner++) {
        const column = (quad % cuts) + QUAD[side][0];
        const line = ((quad / cuts) | 0) + QUAD[side][1];
        corners[corner] = grid[line * row + column];
        uvs[corner * 2] = column / cuts;
        uvs[corner * 2 + 1] = 1 - line / cuts;
      }
    }
  }
  const faceStarts = uniformFaceStarts(quads, 4);
  return finish(orderSpatially({ ...NO_ATTRIBUTES, positions, faceStarts, corners, uvs })).mesh;
}

interface Corner {
  readonly vertex: number;
  readonly uv: Vec2;
  readonly hard?: boolean;
}

function cage(points: readonly Vec3[], faces: readonly (readonly Corner[])[]): Mesh {
  const corners = faces.flat();
  const mesh: Mesh = {
    ...NO_ATTRIBUTES,
    ...packFaces(faces.map((face) => face.map(({ vertex }) => vertex))),
    positions: Float32Array.from(points.flat()),
    uvs: Float32Array.from(corners.flatMap(({ uv }) => uv)),
    hardEdges: corners.some(({ hard }) => hard)
      ? Uint8Array.from(corners, ({ hard }) => (hard ? 1 : 0))
      : null,
  };
  return finish(orderSpatially(mesh)).mesh;
}

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

/** Sine and cosine of `step` parts of a turn, rounded so that mirrored points match exactly. */
function turn(step: number, steps: number): Vec2 {
  const angle = (step / steps) * 2 * Math.PI;
  return [Number(Math.sin(angle).toFixed(9)) + 0, Number(Math.cos(angle).toFixed(9)) + 0];
}

/** Stands upright and faces the front, so that a new plane is seen at once. */
function plane(): Mesh {
  return cage(
    QUAD.map(([x, y]) => [x * 2 - 1, y * 2 - 1, 0]),
    [QUAD.map(([u, v], vertex) => ({ vertex, uv: [u, 1 - v] }))],
  );
}

function cylinder(): Mesh {
  const sides = 24;
  const rim = upTo(sides).map((step) => turn(step, sides));
  const wall = upTo(sides).map((step) =>
    QUAD.map(([across, up], side): Corner => {
      const vertex = up * sides + ((step + across) % sides);
      return { vertex, uv: [(step + across) / sides, 1 - up], hard: side % 2 === 0 };
    }),
  );
  const cap = (first: number): Corner[] =>
    rim.map(([x, z], step) => ({ vertex: first + step, uv: [(x + 1) / 2, (z + 1) / 2], hard: true }));
  const points = [-1, 1].flatMap((y) => rim.map(([x, z]): Vec3 => [x, y, z]));
  return cage(points, [...wall, cap(0).reverse(), cap(sides)]);
}

function torus(): Mesh {
  const [rings, sides, radius, thickness] = [32, 16, 0.75, 0.3];
  const cells = upTo(rings * sides).map((index): Vec2 => [Math.floor(index / sides), index % sides]);
  const points = cells.map(([ring, side]): Vec3 => {
    const [x, z] = turn(ring, rings);
    const [rise, reach] = turn(side, sides);
    return [x * (radius + thickness * reach), thickness * rise, z * (radius + thickness * reach)];
  });
  const faces = cells.map(([ring, side]) =>
    QUAD.map(([across, up]): Corner => {
      const vertex = ((ring + across) % rings) * sides + ((side + up) % sides);
      return { vertex, uv: [(ring + across) / rings, 1 - (side + up) / sides] };
    }),
  );
  return cage(points, faces);
}
