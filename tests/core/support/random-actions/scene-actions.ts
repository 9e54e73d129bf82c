import { CHANNELS, curveCount } from '@sculpt/core/animation/keyframe';
import { addCamera, aimCamera, setActiveCamera, setLens } from '@sculpt/core/editing/camera-edits';
import * as images from '@sculpt/core/editing/image-edits';
import { addImported } from '@sculpt/core/editing/import-edit';
import * as keys from '@sculpt/core/editing/key-edits';
import * as objects from '@sculpt/core/editing/object-edits';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { readModel } from '@sculpt/core/formats/read-model';
import { finish } from '@sculpt/core/jobs/job';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { FRAME_RATES } from '@sculpt/core/project/project';
import { strToU8 } from 'fflate';
import { CUBE_POINTS, CUBE_TRIANGLES, cubeObj, GltfWriter } from '../model-files';
import { fileOf, TINY_PNG } from '../rich-project';
import type { Actions, Artist } from './artist';

const PICTURE = { mimeType: 'image/png', bytes: TINY_PNG, width: 1, height: 1 } as const;

export const lightShapes = () => [
  quadSphere(6),
  ...(['cube', 'cylinder', 'plane', 'torus'] as const).map(createShape),
];

/** A cube of hard-edged triangles, with a textured half and a tinted one. */
function texturedCube(a: Artist) {
  const file = new GltfWriter();
  const attribute = (width: number) => file.accessor(Array.from({ length: 8 * width }, a.random), width);
  const half = (from: number, attributes: object, material: object) =>
    file.primitive(CUBE_POINTS, CUBE_TRIANGLES.slice(from, from + 18), {
      attributes,
      material: file.add('materials', { pbrMetallicRoughness: material }),
    });
  const textured = half(
    0,
    { TEXCOORD_0: attribute(2) },
    { baseColorTexture: { index: file.texture(TINY_PNG) } },
  );
  return file.show([textured, half(18, { COLOR_0: attribute(3) }, {})], { translation: a.vector(1) }).glb();
}

/** Two cubes that meet at an edge, with a fin on it. */
const tangledCubes = () =>
  strToU8(`${cubeObj()}${cubeObj(([x, y, z]) => [x + 1, y + 1, z, x, y, z])}v 0 2 0.5\nf 4 8 -1\n`);

function importIntoScene(a: Artist) {
  const options = { newId: a.editor.newId, createdAt: a.project.createdAt };
  const imported = a.pick([
    () => finish(readModel(texturedCube(a), 'Textured.glb', options)),
    () => finish(readModel(tangledCubes(), 'Tangled.obj', options)),
    () => projectFromBytes(projectToBytes(fileOf(a.project))),
  ])();
  a.apply(addImported(imported.project));
}

const anyObject = (a: Artist) => a.pick(a.project.objects).id;
const anyCamera = (a: Artist) => a.pick(a.project.objects.filter(({ kind }) => kind === 'camera')).id;
const anyMaterial = (a: Artist) => a.pick(a.mesh().surface.materialIds);
const anyLens = (a: Artist) => ({ kind: 'perspective', fieldOfView: a.between(5, 120) }) as const;

function changeKey(a: Artist) {
  const { id, keyframes } = a.pick(a.project.objects.filter((object) => object.keyframes.length > 0));
  const key = a.pick(keyframes);
  const together = keyframes.filter(({ frame }) => frame === key.frame).map((other) => other.id);
  const side = a.pick(['inHandles', 'outHandles'] as const);
  const edit = a.pick([
    keys.moveKeys(id, together, a.frame()),
    keys.deleteKeys(id, [key.id]),
    keys.setHandle(id, key.id, side, a.whole(0, curveCount(key.channel) - 1), [
      a.fraction(),
      a.between(-2, 2),
    ]),
    keys.resetHandles(id, key.channel),
  ]);
  a.apply(edit);
}

function changeReference(a: Artist) {
  const { id } = a.pick(a.project.references);
  const look = { name: a.name(), visible: a.chance(), opacity: a.whole(0, 100) };
  a.apply(
    a.pick([
      images.changeReference(id, look),
      images.poseReference(id, a.transform()),
      images.deleteReference(id),
    ]),
  );
}

export const SCENE_ACTIONS: Actions = {
  addMesh: [
    3,
    (a) => a.apply(objects.addMesh('Shape', a.pick(lightShapes()), a.chance() ? a.transform() : undefined)),
  ],
  importIntoScene: [2, importIntoScene],
  duplicateObject: [2, (a) => a.apply(objects.duplicateObject(anyObject(a)))],
  deleteObject: [2, (a) => a.apply(objects.deleteObject(anyObject(a)))],
  changeObject: [
    1,
    (a) => a.apply(objects.changeObject(anyObject(a), { name: a.name(), visible: a.chance(0.8) })),
  ],
  poseObject: [3, (a, id = anyObject(a)) => a.drag(() => keys.poseObject(id, a.frame(), a.transform()))],
  changeMaterial: [
    1,
    (a, id = anyMaterial(a)) =>
      a.drag(() => objects.changeMaterial(id, { baseColor: [...a.color(), 255], roughness: a.fraction() })),
  ],
  attachTexture: [1.5, (a) => a.apply(images.attachTexture(anyMaterial(a), PICTURE))],
  removeTexture: [0.5, (a) => a.apply(images.removeTexture(anyMaterial(a)))],
  addReference: [1, (a) => a.apply(images.addReference(PICTURE, a.transform()))],
  changeReference: [0.5, changeReference],
  setKey: [2, (a) => a.apply(keys.setKey(anyObject(a), a.pick(CHANNELS), a.frame()))],
  changeKey: [2, changeKey],
  setTimeline: [
    0.5,
    (a) =>
      a.apply(a.pick([keys.setFrameRate(a.pick(FRAME_RATES)), keys.setFrameRange(a.frame(), a.frame())])),
  ],
  addCamera: [0.5, (a) => a.apply(addCamera(a.transform(), anyLens(a)))],
  changeCamera: [
    1,
    (a, id = anyCamera(a)) =>
      a.apply(
        a.pick([aimCamera(id, a.frame(), a.transform()), setLens(id, anyLens(a)), setActiveCamera(id)]),
      ),
  ],
};
