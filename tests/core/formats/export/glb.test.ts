import { rotationOfDegrees } from '@sculpt/core/math/rotation';
import { createShape } from '@sculpt/core/mesh/shapes';
import { poseAt } from '@sculpt/core/project/pose';
import type { Project } from '@sculpt/core/project/project';
import { createRequire } from 'node:module';
import { AnimationMixer, type PerspectiveCamera } from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';
import { expect, test } from 'vitest';

import { pixelsOf, sceneOf, sheetMesh, texturedSheet, withTexture } from '../../support/export-scenes';
import { largestDifference } from '../../support/layers';
import { richProject } from '../../support/rich-project';
import { hardCorners, imported } from '../import/support';
import { expectSameSurface, exported, randomScene, SEEDS, shown } from './support';

const { validateBytes } = createRequire(import.meta.url)('gltf-validator');

async function validGlb(project: Project) {
  const file = await exported('GLB', project);
  const { issues } = await validateBytes(file);
  expect(issues.messages.filter(({ severity }: { severity: number }) => severity < 2)).toEqual([]);
  return file;
}

test('gltf-validator passes a project that uses everything', async () => {
  const { project } = await imported(await validGlb(richProject('"Quoted" 名前')));
  expect(project.objects.map(({ name }) => name)).toEqual(['Pyramid', 'Camera', 'Plan']);
  await validGlb(texturedSheet());
});

test.each(SEEDS)('it comes back with the same surface, colours and hard edges (seed %i)', async (seed) => {
  const project = randomScene(seed);
  const back = await imported(await validGlb(project));
  expectSameSurface(back.project, project);
  expect(hardCorners(back.mesh) > 0).toBe(hardCorners(shown(project).mesh) > 0);
});

test('flat tints stay flat', async () => {
  const cube = createShape('cube');
  const tints = Uint8Array.from({ length: 96 }, (_, i) => (i % 4 === 3 ? 255 : 40 * (i >> 4)));
  const { mesh } = await imported(await validGlb(sceneOf({ ...cube, tints })));
  expect(new Set(mesh.tints)).toEqual(new Set(tints));
  expect(mesh.tints?.filter((value) => value === 200)).toHaveLength(6 * 3);
});

test('an unpainted texture and its material are passed on as they are', async () => {
  const changes = {
    offset: [0.5, 0],
    rotation: 0.25,
    scale: [2, 3],
    wrapU: 'mirror',
    pixelated: true,
  } as const;
  const project = withTexture(
    sceneOf(sheetMesh()),
    pixelsOf(4, (x) => [x, 0, 0, 255]),
    changes,
  );
  const back = (await imported(await validGlb(project))).project;
  expect(back.images.map(({ bytes }) => bytes)).toEqual([project.images[0].bytes]);
  expect(back.materials).toMatchObject([{ name: 'Mesh', roughness: 0.6, metallic: 0, texture: changes }]);
});

test("three plays the animation as the app does, within the project's range", async () => {
  const rich = richProject();
  const [pyramid, ...others] = rich.objects;
  const turn = { ...pyramid.keyframes[1], id: 'turn', frame: 60, value: rotationOfDegrees([200, 30, 0]) };
  const moving = { ...pyramid, keyframes: [...pyramid.keyframes, turn] };
  const materials = rich.materials.map((material) => ({ ...material, texture: null }));
  const file = await validGlb({ ...rich, materials, objects: [moving, ...others] });
  const { scene, animations, cameras } = await new GLTFLoader().parseAsync(file.buffer as ArrayBuffer, '');
  expect(animations[0].duration).toBeCloseTo(46 / 24, 5);
  expect((cameras[0] as PerspectiveCamera).fov).toBeCloseTo(40, 5);
  const mixer = new AnimationMixer(scene);
  mixer.clipAction(animations[0]).play();
  for (let frame = 2; frame < 48; frame++) {
    mixer.setTime((frame - 2) / 24);
    const { position, quaternion, scale } = scene.children[0];
    const pose = poseAt(moving, frame);
    expect(largestDifference([...position, ...scale], [...pose.position, ...pose.scale])).toBeLessThan(1e-4);
    expect(quaternion.angleTo(quaternion.clone().fromArray(pose.rotation))).toBeLessThan(2e-3);
  }
});
