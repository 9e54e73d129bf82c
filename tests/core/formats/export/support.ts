import { MODEL_FORMATS } from '@sculpt/core/formats/export/model-formats';
import { flatten } from '@sculpt/core/layers/composite';
import { isMirroring, matrixOf, transformPoint, type Transform } from '@sculpt/core/math/transform';
import { rotationOfDegrees } from '@sculpt/core/math/rotation';
import { distance } from '@sculpt/core/math/vector';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { meshObjects } from '@sculpt/core/project/access';
import { backdropOf } from '@sculpt/core/project/backdrop';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import { poseAt } from '@sculpt/core/project/pose';
import type { MeshObject, Project } from '@sculpt/core/project/project';
import { expect } from 'vitest';

import { exportModel } from '../../../../tools/inspect/write';
import { sceneOf } from '../../support/export-scenes';
import { largestDifference, randomLayer } from '../../support/layers';
import { pointsOf, volumeOf } from '../../support/mesh-checks';
import { seededRandom } from '../../support/random';
import { randomSolid } from '../../support/surfaces';

export const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

export const exported = (format: keyof typeof MODEL_FORMATS, project: Project, frame?: number) =>
  exportModel(MODEL_FORMATS[format], project, frame);

/** A closed mesh under two layers of paint, moved, turned and stretched. Odd seeds are mirrored. */
export function randomScene(seed: number, changes: Partial<MeshObject> = {}) {
  const random = seededRandom(seed);
  const mesh = randomSolid(random);
  const count = vertexCount(mesh);
  const transform: Transform = {
    position: [random() * 4, -random(), 2],
    rotation: rotationOfDegrees([random() * 360, random() * 360, 0]),
    scale: [seed % 2 === 1 ? -1 : 1, 0.5 + random(), 2],
  };
  const layers = [randomLayer('base', count, random, { mask: null }), randomLayer('top', count, random)];
  return sceneOf(mesh, { layers }, { transform, ...changes });
}

/** What the viewport shows of a project's first object. */
export function shown(project: Project, frame = 0) {
  const [object] = meshObjects(project);
  const surface = evaluatedSurface(object);
  const pose = poseAt(object, frame);
  const matrix = matrixOf(pose);
  return {
    mesh: surface.mesh,
    points: pointsOf(surface.mesh).map((point) => transformPoint(matrix, point)),
    colors: flatten(
      surface.layers,
      backdropOf(project, surface, () => null),
    ),
    volume: volumeOf(surface.mesh) * pose.scale.reduce((a, b) => a * b) * (isMirroring(matrix) ? -1 : 1),
  };
}

export function expectSameSurface(actual: Project, expected: Project, colorSlack = 0) {
  const [a, b] = [shown(actual), shown(expected)];
  expect(a.points).toHaveLength(b.points.length);
  expect(a.volume / b.volume).toBeCloseTo(1, 2);
  const twins = b.points.map((point) => a.points.findIndex((other) => distance(point, other) < 1e-4));
  expect(twins).not.toContain(-1);
  const colors = twins.flatMap((twin) => [...a.colors.subarray(twin * 4, twin * 4 + 4)]);
  expect(largestDifference(colors, b.colors)).toBeLessThanOrEqual(colorSlack);
}
