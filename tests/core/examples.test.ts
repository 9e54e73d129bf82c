import { CHANNELS, keysOf } from '@sculpt/core/animation/keyframe';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { matrixOf } from '@sculpt/core/math/transform';
import { length, vectorAt } from '@sculpt/core/math/vector';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { getById, meshObjects } from '@sculpt/core/project/access';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import { poseAt } from '@sculpt/core/project/pose';
import type { Project } from '@sculpt/core/project/project';
import { readdirSync, readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';

import { isClosed, volumeOf } from './support/mesh-checks';

const FOLDER = new URL('../../assets/examples/', import.meta.url);
const FILES = readdirSync(FOLDER).map((name) => new Uint8Array(readFileSync(new URL(name, FOLDER))));
const EXAMPLES = new Map(FILES.map(projectFromBytes).map((file) => [file.project.name, file]));

const example = (name: string) => EXAMPLES.get(name)!.project;
const part = (project: Project, name: string) => meshObjects(project).find((object) => object.name === name)!;
const stackOf = (name: string, object: string) =>
  part(example(name), object).modifiers.map(({ type }) => type);

test('there are five, under 4 MB together', () => {
  expect([...EXAMPLES.keys()].sort()).toEqual([
    'Animated scene',
    'Painted creature',
    'Robot',
    'Spacecraft',
    'Speaker',
  ]);
  expect(FILES.reduce((sum, file) => sum + file.length, 0)).toBeLessThan(4e6);
});

test.each([...EXAMPLES])('%s is light, solid, free of Pro and has a picture', (_, { project, thumbnail }) => {
  const objects = meshObjects(project);
  const meshes = objects.map((object) => evaluatedSurface(object).mesh);
  expect(meshes.reduce((sum, mesh) => sum + vertexCount(mesh), 0)).toBeLessThan(50_000);
  expect(
    objects.filter((_, i) => !isClosed(meshes[i]) || volumeOf(meshes[i]) <= 0).map(({ name }) => name),
  ).toEqual([]);
  for (const { type, enabled } of objects.flatMap(({ modifiers }) => modifiers)) {
    expect(['mirror', 'subsurf', 'array']).toContain(type);
    expect(enabled).toBe(true);
  }
  const { data } = PNG.sync.read(Buffer.from(thumbnail!));
  const covered = data.filter((alpha, at) => at % 4 === 3 && alpha > 0).length / (data.length / 4);
  expect(covered).toBeGreaterThan(0.15);
  expect(covered).toBeLessThan(0.7);
});

test('the props keep their modifiers live, on named parts', () => {
  expect(stackOf('Robot', 'Head')).toEqual(['mirror', 'subsurf']);
  expect(stackOf('Robot', 'Legs')).toEqual(['mirror', 'array']);
  expect(stackOf('Spacecraft', 'Fins')).toEqual(['mirror', 'mirror', 'subsurf']);
  expect(stackOf('Spacecraft', 'Portholes')).toEqual(['array']);
  expect(stackOf('Speaker', 'Knobs')).toEqual(['subsurf', 'array']);
  expect(stackOf('Speaker', 'Screws')).toEqual(['mirror', 'mirror']);
});

test('the creature is sculpted, and painted in named layers with blend modes and a mask', () => {
  const { mesh, layers } = part(example('Painted creature'), 'Creature').surface;
  const radii = Array.from({ length: vertexCount(mesh) }, (_, vertex) =>
    length(vectorAt(mesh.positions, vertex)),
  );
  expect(radii.some((radius) => radius > 1.5)).toBe(true);
  expect(layers.map(({ name, blend }) => `${name}: ${blend}`)).toEqual([
    'Base: normal',
    'Pale fur: normal',
    'Stripes: multiply',
    'Sunlight: screen',
    'Blush: normal',
    'Smile: normal',
  ]);
  for (const { colors } of layers) expect(colors.some((alpha, at) => at % 4 === 3 && alpha > 200)).toBe(true);

  const { colors, mask } = layers[2];
  const overStripes = [...mask!.values.filter((_, vertex) => colors[vertex * 4 + 3] > 200)];
  expect(overStripes.filter((value) => value === 0).length).toBeGreaterThan(500);
  expect(overStripes.filter((value) => value === 255).length).toBeGreaterThan(500);
});

test('the animated scene eases, loops and has an active camera that moves', () => {
  const project = example('Animated scene');
  const chick = part(project, 'Chick');
  for (const channel of CHANNELS) expect(keysOf(chick.keyframes, channel).length).toBeGreaterThan(2);
  const fall = (frame: number) => poseAt(chick, frame).position[1] - poseAt(chick, frame + 1).position[1];
  expect(fall(0)).toBeGreaterThan(0);
  expect(fall(9)).toBeGreaterThan(5 * fall(0));

  for (const object of project.objects) {
    const first = matrixOf(poseAt(object, project.frameStart));
    expect(matrixOf(poseAt(object, project.frameEnd))).toEqual(
      first.map((value) => expect.closeTo(value, 5)),
    );
  }
  const camera = getById(project.objects, project.activeCameraId!);
  expect(camera.kind).toBe('camera');
  expect(poseAt(camera, project.frameEnd / 2).position).not.toEqual(poseAt(camera, 0).position);
});
