import { stage, type Job } from '../../jobs/job';
import {
  IDENTITY_MATRIX,
  IDENTITY_TRANSFORM,
  isMirroring,
  type Matrix,
  type Transform,
} from '../../math/transform';
import { clamp, length, vectorAt } from '../../math/vector';
import { checkLimit, limitOf } from '../../project/limits';
import type { Lens } from '../../project/project';
import { unreadable } from '../model/refusals';
import { notFinite, type ImportedScene } from '../model/scene';
import { COMPONENTS, FLOAT, readAccessor } from './accessors';
import { openContainer } from './container';
import { jointMatrices } from './deform';
import { GltfFile } from './gltf-file';
import { MeshBuilder, type Pose } from './meshes';
import { aimOf, decompose, instancesOf, placeNodes, topNodes, type PlacedNode } from './nodes';
import { hasTriangles, statedTriangles } from './primitives';
import { parseItem, type Primitive } from './schema';

/** One copy of a mesh in the scene. */
interface Showing {
  readonly placed: PlacedNode;
  readonly mesh: number;
  readonly primitives: readonly Primitive[];
  readonly world: Matrix;
  readonly triangles: number;
}

export function* readGltf(bytes: Uint8Array, type: 'glb' | 'gltf', scene: ImportedScene): Job<void> {
  const file = new GltfFile(yield* stage(0, 0.05, openContainer(bytes, type)));
  const nodes = yield* stage(0.05, 0.08, sceneNodes(file));
  if (file.count('animations') > 0) scene.leftOut.add('animation');
  if (file.count('scenes') > 1) scene.leftOut.add('otherScenes');
  if (nodes.some(({ node }) => node.extensions?.KHR_lights_punctual)) scene.leftOut.add('lights');

  const showings = yield* stage(0.08, 0.1, listShowings(file, nodes, scene));
  const total = showings.reduce((sum, { triangles }) => sum + triangles + 1, 0);
  const builder = new MeshBuilder(file, scene);
  const jointsOf = jointReader(file, nodes);
  let done = 0.1;
  for (const showing of showings) {
    const { placed, mesh, world, triangles } = showing;
    const name = placed.node.name || file.item('meshes', mesh).name || scene.name;
    if (!world.every(Number.isFinite)) throw notFinite(name);
    const joints = isSkinned(showing) ? yield* stage(done, done, jointsOf(placed.node.skin ?? 0)) : null;
    const { pose, transform } = splitPose(file, showing, joints);
    const share = (0.9 * (triangles + 1)) / total;
    const built = yield* stage(done, done + share, builder.build(mesh, pose, name));
    if (built)
      scene.place(built.welded, { name, transform, materialIds: built.materialIds, visible: placed.visible });
    yield (done += share);
  }
  for (const placed of nodes) addCamera(file, placed, scene);
}

/** The default scene. A file with no scenes shows all its nodes, and one with no nodes all its meshes. */
function* sceneNodes(file: GltfFile): Job<PlacedNode[]> {
  if (file.count('scenes') > 0) {
    const scene = file.root.scene ?? 0;
    if (typeof scene !== 'number' || !Number.isInteger(scene) || scene < 0)
      throw unreadable('Its scene is not valid.');
    return yield* placeNodes(file, file.item('scenes', scene).nodes ?? []);
  }
  if (file.count('nodes') > 0) return yield* placeNodes(file, topNodes(file));
  checkLimit('objects', file.count('meshes'));
  return Array.from({ length: file.count('meshes') }, (_, mesh) => {
    return {
      index: mesh,
      node: parseItem('nodes', mesh, { mesh }),
      parent: null,
      world: IDENTITY_MATRIX,
      visible: true,
    };
  });
}

/** Also checks the limits, before any mesh is decoded. */
function* listShowings(file: GltfFile, nodes: readonly PlacedNode[], scene: ImportedScene): Job<Showing[]> {
  const showings: Showing[] = [];
  let total = 0;
  for (const [at, placed] of nodes.entries()) {
    const { mesh, skin } = placed.node;
    if (typeof mesh !== 'number') continue;
    const all = file.item('meshes', mesh).primitives ?? [];
    const primitives = all.filter(hasTriangles);
    if (primitives.length < all.length) scene.leftOut.add('pointsAndLines');
    if (primitives.length === 0) continue;
    if (typeof skin === 'number') scene.leftOut.add('bones');
    if (primitives.some(({ targets }) => targets?.length)) scene.leftOut.add('morphs');
    let triangles = 0;
    for (const primitive of primitives) {
      triangles += statedTriangles(file, primitive);
      if (triangles > limitOf('triangles')) yield* checkCounts(file, primitive);
      yield at / nodes.length;
    }
    for (const world of yield* instancesOf(file, placed)) {
      checkLimit('objects', showings.push({ placed, mesh, primitives, world, triangles }));
      checkLimit('triangles', (total += triangles));
    }
  }
  return showings;
}

/** A huge count that the file has no bytes for is damage, and should not be told as a model that is too large. */
function* checkCounts(file: GltfFile, { indices, attributes }: Primitive): Job<void> {
  const at = indices ?? attributes.POSITION;
  const view = file.find('bufferViews', file.item('accessors', at).bufferView);
  if (view && !view.extensions) yield* readAccessor(file, at);
}

function isSkinned({ placed, primitives }: Showing): boolean {
  return (
    typeof placed.node.skin === 'number' &&
    primitives.some(({ attributes }) => attributes.JOINTS_0 !== undefined)
  );
}

function jointReader(file: GltfFile, nodes: readonly PlacedNode[]): (skin: number) => Job<Matrix[]> {
  const worlds = new Map(nodes.map(({ index, world }) => [index, world]));
  const skins = new Map<number, Matrix[]>();
  return function* (skin) {
    // A skeleton need not be in the scene that its mesh is in.
    if (!file.item('skins', skin).joints.every((joint) => worlds.has(joint))) {
      for (const { index, world } of yield* placeNodes(file, topNodes(file)))
        if (!worlds.has(index)) worlds.set(index, world);
    }
    const worldOf = (joint: number): Matrix => {
      const world = worlds.get(joint);
      if (!world) throw unreadable(`Its skins[${skin}] has a joint that is missing or contains itself.`);
      return world;
    };
    const matrices = skins.get(skin) ?? (yield* jointMatrices(file, skin, worldOf));
    skins.set(skin, matrices);
    return matrices;
  };
}

/**
 * Divides a node's place between the object's transform and its points. A quantised mesh is baked because its
 * node only undoes the quantising: its own axes would be thousands of units long, and start at a corner.
 */
function splitPose(
  file: GltfFile,
  { placed, mesh, primitives, world }: Showing,
  joints: Matrix[] | null,
): { pose: Pose; transform: Transform } {
  const weights = placed.node.weights ?? file.item('meshes', mesh).weights ?? [];
  const bake = (baked: Matrix, transform: Transform): ReturnType<typeof splitPose> => {
    return { pose: { weights, joints, baked, isInsideOut: isMirroring(world) }, transform };
  };
  if (joints) return bake(world, IDENTITY_TRANSFORM);
  const { componentType, normalized } = file.item('accessors', primitives[0].attributes.POSITION);
  const isQuantised = componentType !== FLOAT;
  const transform = isQuantised ? null : decompose(world);
  if (transform) return { pose: { weights, joints, baked: null, isInsideOut: false }, transform };
  const position = vectorAt(world, 4);
  const reach = length(vectorAt(world, 0)) * (normalized ? 1 : COMPONENTS[componentType].one);
  if (isQuantised && length(position) < 2 * reach) return bake(world, IDENTITY_TRANSFORM);
  return bake([...world.slice(0, 12), 0, 0, 0, 1], { ...IDENTITY_TRANSFORM, position });
}

function addCamera(file: GltfFile, { node, world, visible }: PlacedNode, scene: ImportedScene): void {
  const { name, perspective, orthographic } = file.find('cameras', node.camera) ?? {};
  let lens: Lens;
  if (perspective)
    lens = { kind: 'perspective', fieldOfView: clamp((perspective.yfov * 180) / Math.PI, 1, 170) };
  else if (orthographic?.ymag) lens = { kind: 'orthographic', height: 2 * Math.abs(orthographic.ymag) };
  else return;
  const transform = aimOf(world);
  scene.add({
    kind: 'camera',
    id: scene.newId(),
    name: node.name || name || 'Camera',
    visible,
    transform,
    keyframes: [],
    lens,
  });
}
