import { SectionMaker, type Section } from '@sculpt/core/formats/export/sections';
import { runJob } from '@sculpt/core/jobs/run-job';
import { createLayer } from '@sculpt/core/layers/layer';
import { byteOfLinear, LINEAR_OF_BYTE, type Rgba } from '@sculpt/core/math/color';
import { triangleCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { createShape } from '@sculpt/core/mesh/shapes';
import { meshObjects } from '@sculpt/core/project/access';
import type { ImagePixels } from '@sculpt/core/project/material';
import type { Project } from '@sculpt/core/project/project';
import { placeUv } from '@sculpt/core/project/texture-sampling';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';

import {
  filledWith,
  layerOf,
  pixelsOf,
  sceneOf,
  sheetMesh,
  texturedSheet,
  withTexture,
} from '../../support/export-scenes';
import { seededRandom } from '../../support/random';
import { randomSolid } from '../../support/surfaces';
import { SEEDS } from './support';

function decode({ bytes }: { bytes: Uint8Array }): ImagePixels {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  return { width, height, rgba: data };
}

function sectionsOf(project: Project, hasVertexColors = true) {
  const source = {
    project,
    frame: 0,
    readImage: decode,
    decodeImage: async (image: { bytes: Uint8Array }) => decode(image),
  };
  return runJob(new SectionMaker(source, { hasVertexColors }).sectionsOf(meshObjects(project)[0].surface));
}

/** Bilinear and repeating, as a GPU reads it. */
function sample({ width, height, rgba }: ImagePixels, u: number, v: number, channel: number) {
  const [x, y] = [u * width - 0.5, v * height - 0.5];
  const [left, top] = [Math.floor(x), Math.floor(y)];
  const at = (column: number, row: number) =>
    rgba[((row & (height - 1)) * width + (column & (width - 1))) * 4 + channel];
  const line = (row: number) => at(left, row) * (left + 1 - x) + at(left + 1, row) * (x - left);
  return line(top) * (top + 1 - y) + line(top + 1) * (y - top);
}

type Blend = (valueAt: (corner: number) => number) => number;

/** The largest gap between a baked section and `expected`, at corners, on edges and inside its triangles. */
function worstError(
  { triangles, bakedUvs, image }: Section,
  expected: (blend: Blend, channel: number) => number,
  channels = 3,
) {
  if (!bakedUvs || !image) throw new Error('It is not baked.');
  const atlas = decode(image);
  let worst = 0;
  for (let first = 0; first < triangles.length; first += 3) {
    for (const weights of [
      [1, 0, 0],
      [0, 0, 1],
      [0.5, 0, 0.5],
      [0, 0.3, 0.7],
      [0.2, 0.5, 0.3],
    ]) {
      const mix = (valueAt: (entry: number) => number) =>
        weights.reduce((sum, weight, i) => sum + weight * valueAt(first + i), 0);
      const [u, v] = [0, 1].map((axis) => mix((entry) => bakedUvs.values[bakedUvs.rows[entry] * 2 + axis]));
      for (let channel = 0; channel < channels; channel++) {
        const wanted = expected((valueAt) => mix((entry) => valueAt(triangles[entry])), channel);
        worst = Math.max(worst, Math.abs(sample(atlas, u, v, channel) - wanted));
      }
    }
  }
  return worst;
}

const wave = (step: number) => 128 + 100 * Math.sin((step * Math.PI) / 32);
const WAVES = pixelsOf(64, (x, y): Rgba => [wave(x), wave(y), wave(x + y), wave(x - y)]);

test.each(SEEDS)('paint over overlapping, repeating UVs is baked as it is drawn (seed %i)', async (seed) => {
  const random = seededRandom(seed);
  const solid = randomSolid(random);
  const { corners, positions } = solid;
  const uvs = Float32Array.from(
    { length: corners.length * 2 },
    (_, i) => positions[corners[i >> 1] * 3 + (i & 1)],
  );
  const layer = layerOf(vertexCount(solid), (vertex) => [250, 20, 90, 128 + 80 * positions[vertex * 3 + 2]]);
  const changes = { offset: [random(), -2], rotation: random(), scale: [1.5, 0.5] } as const;
  const project = withTexture(sceneOf({ ...solid, uvs }, { layers: [layer] }), WAVES, changes);
  const [section, ...others] = await sectionsOf(project);
  expect([section.triangles.length / 3, others]).toEqual([triangleCount(solid), []]);
  const error = worstError(section, (blend, channel) => {
    const [u, v] = placeUv(
      project.materials[0].texture!,
      blend((c) => uvs[c * 2]),
      blend((c) => uvs[c * 2 + 1]),
    );
    const alpha = blend((corner) => layer.colors[corners[corner] * 4 + 3]) / 255;
    return layer.colors[channel] * alpha + sample(WAVES, u, v, channel) * (1 - alpha);
  });
  expect(error).toBeLessThan(4);
});

test('Multiply, the material colour and a cut-out all reach the baked image', async () => {
  const mesh = sheetMesh();
  const shade = {
    ...createLayer('shade', 'Shade', filledWith(8, [128, 128, 128, 255]).colors),
    blend: 'multiply' as const,
  };
  const plain = withTexture(sceneOf(mesh, { layers: [filledWith(8, [0, 0, 0, 0]), shade] }), WAVES);
  const baseColor: Rgba = [255, 200, 100, 255];
  const [section] = await sectionsOf({
    ...plain,
    materials: [{ ...plain.materials[0], baseColor, alphaCutoff: 0.5 }],
  });
  const expected = (blend: Blend, channel: number) => {
    const texel = sample(
      WAVES,
      blend((c) => mesh.uvs![c * 2]),
      blend((c) => mesh.uvs![c * 2 + 1]),
      channel,
    );
    return channel === 3
      ? texel
      : byteOfLinear(LINEAR_OF_BYTE[Math.round(texel)] * LINEAR_OF_BYTE[baseColor[channel]]) / 2;
  };
  expect(section.material.alphaCutoff).toBe(0.5);
  expect(worstError(section, expected, 4)).toBeLessThan(4);
});

test('faces that paint does not reach keep the original image', async () => {
  const project = texturedSheet();
  const sections = await sectionsOf(project);
  expect(sections.map(({ triangles, image }) => [triangles.length / 6, image === project.images[0]])).toEqual(
    [
      [1, true],
      [2, false],
    ],
  );
});

test.each(SEEDS)(
  'paint on a mesh with no UVs is baked for a format without vertex colours (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const mesh = randomSolid(random);
    const layer = layerOf(vertexCount(mesh), () => [random() * 255, random() < 0.5 ? 0 : 255, 7, 255]);
    const [section] = await sectionsOf(withTexture(sceneOf(mesh, { layers: [layer] }), WAVES), false);
    const expected = (blend: Blend, channel: number) =>
      blend((corner) => layer.colors[mesh.corners[corner] * 4 + channel]);
    expect(worstError(section, expected)).toBeLessThan(20);
  },
);

test('an unpainted mesh needs no image and no colours', async () => {
  expect(await sectionsOf(sceneOf(createShape('cube')), false)).toMatchObject([
    { image: null, colorAt: null },
  ]);
});
