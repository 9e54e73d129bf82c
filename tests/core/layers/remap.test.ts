import { finish } from '@sculpt/core/jobs/job';
import { createLayer } from '@sculpt/core/layers/layer';
import { remapSurface } from '@sculpt/core/layers/remap';
import type { Surface } from '@sculpt/core/layers/surface';
import { packFaces } from '@sculpt/core/mesh/mesh';
import { NEW_HARD_EDGE, NEW_SMOOTH_EDGE, type Rebuild } from '@sculpt/core/mesh/rebuild';
import { expect, test } from 'vitest';
import { meshFrom } from '../support/surfaces';

const evenWeights = (rows: number[][]) => ({
  starts: packFaces(rows).faceStarts,
  sources: packFaces(rows).corners,
  shares: Float32Array.from(rows.flatMap((row) => row.map(() => 1 / row.length))),
});

const triangle: Surface = {
  mesh: {
    ...meshFrom(
      [
        [2, 0, 0],
        [0, 0, 0],
        [1, -2, 0],
      ],
      [[0, 1, 2]],
    ),
    uvs: Float32Array.of(1, 0, 0, 0, 0.5, 1),
    tints: Uint8Array.of(200, 0, 0, 255, 0, 100, 0, 255, 0, 0, 50, 255),
    slots: Uint16Array.of(1),
    hardEdges: Uint8Array.of(1, 0, 0),
  },
  layers: [
    createLayer('base', 'Base', Uint8Array.of(255, 0, 0, 255, 0, 0, 0, 0, 1, 2, 3, 4)),
    {
      ...createLayer('top', 'Top', Uint8Array.of(200, 0, 0, 255, 0, 0, 200, 85, 0, 0, 0, 0)),
      opacity: 40,
      mask: { values: Uint8Array.of(255, 0, 7), enabled: false },
    },
  ],
  sculptMask: Uint8Array.of(10, 20, 30),
  materialIds: ['a', 'b'],
};

/** Splits the first edge at a new vertex, number 3. */
const split: Rebuild = {
  ...meshFrom(
    [
      [2, 0, 0],
      [0, 0, 0],
      [1, -2, 0],
      [1, 0, 0],
    ],
    [
      [0, 3, 2],
      [3, 1, 2],
    ],
  ),
  vertexWeights: evenWeights([[0], [1], [2], [0, 1]]),
  cornerWeights: evenWeights([[0], [0, 1], [2], [0, 1], [1], [2]]),
  faceSources: Uint32Array.of(0, 0),
  edgeSources: Int32Array.of(0, NEW_SMOOTH_EDGE, 2, 0, 1, NEW_SMOOTH_EDGE),
};

test.each([false, true])(
  'paint follows the weights, with no dark fringe (already ordered: %s)',
  (isOrdered) => {
    const { surface, order } = finish(remapSurface(triangle, { ...split, isOrdered }));
    const [kept, middle] = [order.indexOf(2), order.indexOf(3)];
    const colorAt = (layer: number, vertex: number) => [
      ...surface.layers[layer].colors.subarray(vertex * 4, vertex * 4 + 4),
    ];
    expect([...surface.mesh.positions.subarray(middle * 3, middle * 3 + 3)]).toEqual([1, 0, 0]);
    expect(colorAt(0, kept)).toEqual([1, 2, 3, 4]);
    expect(colorAt(0, middle)).toEqual([255, 0, 0, 128]);
    expect(colorAt(1, middle)).toEqual([150, 0, 50, 170]);
    expect(surface.layers[1]).toMatchObject({ id: 'top', opacity: 40, mask: { enabled: false } });
    expect([surface.layers[1].mask?.values[middle], surface.sculptMask[middle]]).toEqual([128, 15]);
  },
);

test('UVs, tints, materials and hard edges follow their corners and faces', () => {
  const { mesh } = finish(remapSurface(triangle, split)).surface;
  expect(mesh.uvs).toEqual(Float32Array.of(1, 0, 0.5, 0, 0.5, 1, 0.5, 0, 0, 0, 0.5, 1));
  expect(mesh.tints?.subarray(4, 8)).toEqual(Uint8Array.of(100, 50, 0, 255));
  expect(mesh.slots).toEqual(Uint16Array.of(1, 1));
  expect(mesh.hardEdges).toEqual(Uint8Array.of(1, 0, 0, 1, 0, 0));
});

test('a smooth mesh gains hard edges only when some are made', () => {
  const smooth = { ...triangle, mesh: { ...triangle.mesh, hardEdges: null } };
  expect(finish(remapSurface(smooth, split)).surface.mesh.hardEdges).toBeNull();
  const edgeSources = split.edgeSources.map((source) => (source < 0 ? NEW_HARD_EDGE : source));
  const { mesh } = finish(remapSurface(smooth, { ...split, edgeSources })).surface;
  expect(mesh.hardEdges).toEqual(Uint8Array.of(0, 1, 0, 0, 0, 1));
});
