import { finish } from '@sculpt/core/jobs/job';
import type { Rgb } from '@sculpt/core/math/color';
import { rotationOfDegrees } from '@sculpt/core/math/rotation';
import { matrixOf, transformPositions } from '@sculpt/core/math/transform';
import { add, cross, normalize, scale, subtract, type Vec2, type Vec3 } from '@sculpt/core/math/vector';
import { faceCount, faceVertices, type Mesh, NO_ATTRIBUTES, packFaces } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { orderSpatially } from '@sculpt/core/mesh/spatial-order';

export const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

/** Turns something that stands on Y to face the front. */
export const FACING: Vec3 = [90, 0, 0];

export function moved(mesh: Mesh, position: Vec3, degrees: Vec3 = [0, 0, 0], size: Vec3 = [1, 1, 1]): Mesh {
  const matrix = matrixOf({ position, rotation: rotationOfDegrees(degrees), scale: size });
  return { ...mesh, positions: transformPositions(matrix, mesh.positions) };
}

export function box(halfSize: Vec3): Mesh {
  return moved(createShape('cube'), [0, 0, 0], [0, 0, 0], halfSize);
}

export function ball(x: number, y = x, z = x, cuts = 8): Mesh {
  return moved({ ...quadSphere(cuts), uvs: null }, [0, 0, 0], [0, 0, 0], [x, y, z]);
}

/** A skin over loops of points, which run counter-clockwise seen from the last, with a cap at each end. */
function skin(loops: readonly (readonly Vec3[])[]): Mesh {
  const sides = loops[0].length;
  const loopAt = (loop: number): number[] => upTo(sides).map((side) => loop * sides + side);
  const walls = upTo(loops.length - 1).flatMap((loop) => {
    const [low, high] = [loopAt(loop), loopAt(loop + 1)];
    return upTo(sides).map((side) => [
      low[side],
      low[(side + 1) % sides],
      high[(side + 1) % sides],
      high[side],
    ]);
  });
  const faces = packFaces([loopAt(0).reverse(), ...walls, loopAt(loops.length - 1)]);
  return finish(orderSpatially({ ...NO_ATTRIBUTES, ...faces, positions: Float32Array.from(loops.flat(2)) }))
    .mesh;
}

function circle(sides: number, radius: number): Vec2[] {
  return upTo(sides).map((side) => {
    const angle = (2 * Math.PI * side) / sides;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
}

/** A cage turned around Y from a profile of radius and height, bottom first. */
export function turned(profile: readonly Vec2[], sides = 12): Mesh {
  return skin(profile.map(([radius, y]) => circle(sides, radius).map(([z, x]) => [x, y, z])));
}

/** A cage that smooths into a round-edged disc on Y. */
export function puck(radius: number, half: number): Mesh {
  const inner = Math.max(radius - half, radius * 0.6);
  // prettier-ignore
  return turned([[inner * 0.7, -half], [inner, -half], [radius, -half], [radius, half], [inner, half], [inner * 0.7, half]]);
}

/** A ring around Y. */
export function hoop(radius: number, thickness: number): Mesh {
  const { positions, ...torus } = createShape('torus');
  const reshaped = positions.map((value, index) => {
    const first = index - (index % 3);
    const middle = index % 3 === 1 ? 0 : value / Math.hypot(positions[first], positions[first + 2]);
    return middle * radius + (value - middle * 0.75) * (thickness / 0.3);
  });
  return { ...torus, uvs: null, positions: reshaped };
}

/** A cage along a path that never heads straight along Z. */
export function tube(path: readonly Vec3[], radius: number): Mesh {
  return skin(
    path.map((point, index) => {
      const along = normalize(subtract(path[index + 1] ?? point, path[index - 1] ?? point));
      const side = normalize(cross(along, [0, 0, 1]));
      const up = cross(along, side);
      return circle(8, radius).map(([a, b]) => add(point, add(scale(side, a), scale(up, b))));
    }),
  );
}

/** A cushion-like cage that faces the front. Its outline runs counter-clockwise around the origin. */
export function cutout(outline: readonly Vec2[], half: number): Mesh {
  const loop = (share: number, z: number): Vec3[] => outline.map(([x, y]) => [x * share, y * share, z]);
  return skin([loop(0.3, -half), loop(1, -half * 0.6), loop(1, half * 0.6), loop(0.3, half)]);
}

export function star(radius: number): Mesh {
  const points = circle(10, radius).map(([y, x], index): Vec2 =>
    index % 2 ? [-x * 0.36, y * 0.36] : [-x, y],
  );
  return cutout(points, radius * 0.24);
}

/** One mesh of many coloured pieces, for something that has to move as a whole. */
export function joined(pieces: readonly (readonly [Mesh, Rgb])[]): Mesh {
  const positions: number[] = [];
  const faces: number[][] = [];
  const tints: number[] = [];
  for (const [mesh, color] of pieces) {
    const first = positions.length / 3;
    for (const face of upTo(faceCount(mesh)))
      faces.push(faceVertices(mesh, face).map((vertex) => first + vertex));
    mesh.corners.forEach(() => tints.push(...color, 255));
    positions.push(...mesh.positions);
  }
  const arrays = { positions: Float32Array.from(positions), tints: Uint8Array.from(tints) };
  return finish(orderSpatially({ ...NO_ATTRIBUTES, ...packFaces(faces), ...arrays })).mesh;
}
