import { mat4, quat } from 'gl-matrix';
import type { Job } from '../../jobs/job';
import {
  IDENTITY_MATRIX,
  IDENTITY_TRANSFORM,
  isMirroring,
  matrixOf,
  multiply,
  type Matrix,
  type Transform,
} from '../../math/transform';
import { dot, length, scale as scaled, vectorAt, type Vec3 } from '../../math/vector';
import { checkLimit } from '../../project/limits';
import { quoted, unreadable } from '../model/refusals';
import { floatsOf, readAccessor } from './accessors';
import type { GltfFile } from './gltf-file';
import type { Item } from './schema';

/** The cosine between two axes that rounding in a file's matrix can explain. */
const MOST_SKEW = 1e-5;

export interface PlacedNode {
  readonly index: number;
  readonly node: Item<'nodes'>;
  readonly parent: PlacedNode | null;
  readonly world: Matrix;
  readonly visible: boolean;
}

/** The nodes that no other has as a child. */
export function topNodes(file: GltfFile): number[] {
  const all = Array.from({ length: file.count('nodes') }, (_, index) => index);
  const children = new Set(all.flatMap((index) => file.item('nodes', index).children ?? []));
  return all.filter((index) => !children.has(index));
}

/** Every node under `roots`, parents first. One that has two parents is placed under both. */
export function* placeNodes(file: GltfFile, roots: readonly number[]): Job<PlacedNode[]> {
  const placed: PlacedNode[] = [];
  const seen = new Set<number>();
  const waiting = [...new Set(roots)]
    .reverse()
    .map((index) => ({ index, parent: null as PlacedNode | null }));
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    const { index, parent } = next;
    const node = file.item('nodes', index);
    for (let above = seen.has(index) ? parent : null; above; above = above.parent) {
      if (above.index === index)
        throw unreadable(`Its node ${quoted(node.name || `${index}`)} contains itself.`);
    }
    seen.add(index);
    checkLimit('objects', placed.length - seen.size);
    const local = node.matrix ?? compose(node.translation, node.rotation, node.scale);
    const world = parent ? multiply(parent.world, local) : local;
    const visible = (parent?.visible ?? true) && node.extensions?.KHR_node_visibility?.visible !== false;
    const own = { index, node, parent, world, visible };
    placed.push(own);
    for (const child of [...new Set(node.children ?? [])].reverse())
      waiting.push({ index: child, parent: own });
    yield Math.min(1, placed.length / file.count('nodes'));
  }
  return placed;
}

type Numbers = ArrayLike<number> | null | undefined;

function compose(translation: Numbers, rotation: Numbers, scale: Numbers): Matrix {
  if (!translation && !rotation && !scale) return IDENTITY_MATRIX;
  return matrixOf({
    position: translation ? vectorAt(translation, 0) : [0, 0, 0],
    rotation: rotation ? [...vectorAt(rotation, 0), rotation[3]] : [0, 0, 0, 1],
    scale: scale ? vectorAt(scale, 0) : [1, 1, 1],
  });
}

/** The world matrix of each copy of a node's mesh: one, unless the node is instanced. */
export function* instancesOf(file: GltfFile, { node, world }: PlacedNode): Job<Matrix[]> {
  const attributes = node.extensions?.EXT_mesh_gpu_instancing?.attributes ?? {};
  const counts = Object.values(attributes).map((at) => file.item('accessors', at).count);
  if (counts.length === 0) return [world];
  const count = Math.min(...counts);
  checkLimit('objects', count);
  function* column(name: string, width: number): Job<(instance: number) => Numbers> {
    if (attributes[name] === undefined) return () => null;
    const elements = yield* readAccessor(file, attributes[name]);
    if (elements.width !== width) throw unreadable(`The ${name} of its instances has the wrong type.`);
    const values = yield* floatsOf(elements, width);
    return (instance) => values.subarray(instance * width, (instance + 1) * width);
  }
  const [translation, rotation, scale] = [
    yield* column('TRANSLATION', 3),
    yield* column('ROTATION', 4),
    yield* column('SCALE', 3),
  ];
  const matrices: Matrix[] = [];
  for (let i = 0; i < count; i++) {
    matrices.push(multiply(world, compose(translation(i), rotation(i), scale(i))));
    yield i / count;
  }
  return matrices;
}

/** Null when the matrix shears or flattens, which no position, rotation and scale can. */
export function decompose(matrix: Matrix): Transform | null {
  const position = vectorAt(matrix, 4);
  if (matrix.every((value, i) => i >= 12 || value === IDENTITY_MATRIX[i]))
    return { ...IDENTITY_TRANSFORM, position };
  const columns = [0, 4, 8].map((at): Vec3 => [matrix[at], matrix[at + 1], matrix[at + 2]]);
  const sizes = columns.map(length);
  if (isMirroring(matrix)) {
    const diagonal = columns.map((column, axis) => column[axis] / sizes[axis]);
    sizes[diagonal.indexOf(Math.min(...diagonal))] *= -1;
  }
  const axes = columns.map((column, axis) => scaled(column, 1 / sizes[axis]));
  if (!axes.every((axis, i) => Math.abs(dot(axis, axes[(i + 1) % 3])) <= MOST_SKEW)) return null;
  const turn = quat.fromMat3([0, 0, 0, 1], axes.flat());
  const [x, y, z, w] = quat.normalize(turn, turn);
  return { position, rotation: [x, y, z, w], scale: vectorAt(sizes, 0) };
}

/** A camera's place and aim, without the scale of the nodes above it. */
export function aimOf(matrix: Matrix): Transform {
  const position = vectorAt(matrix, 4);
  const ahead: Vec3 = [-matrix[8], -matrix[9], -matrix[10]];
  const aim = mat4.targetTo([], [0, 0, 0], ahead, [matrix[4], matrix[5], matrix[6]]) as number[];
  return { position, rotation: decompose(aim)?.rotation ?? [0, 0, 0, 1], scale: [1, 1, 1] };
}
