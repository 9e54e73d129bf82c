import { DrawnArray } from '@sculpt/core/draw/drawn-array';
import { writeFanNormals } from '@sculpt/core/draw/fans';
import { layingOut, type DrawLayout } from '@sculpt/core/draw/layout';
import { mergeRanges } from '@sculpt/core/draw/ranges';
import { finish } from '@sculpt/core/jobs/job';
import { normalize, vectorAt } from '@sculpt/core/math/vector';
import { edgesOf } from '@sculpt/core/mesh/edges';
import { faceCount, NO_ATTRIBUTES, vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { firstTriangleOf, triangulate } from '@sculpt/core/mesh/triangulate';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SEEDED = { seed: 7, numRuns: 60 };
const layoutOf = (mesh: Mesh, withUvs = true) => finish(layingOut(mesh, withUvs));
const sourceOf = ({ weldedCount, copySources }: DrawLayout, drawn: number) =>
  drawn < weldedCount ? drawn : copySources[drawn - weldedCount];

/** A ball whose faces fall at random into UV islands, tints and materials, with some hard edges. */
const patchedBall = fc.array(fc.nat(255), { minLength: 40, maxLength: 40 }).map((dice): Mesh => {
  const mesh = quadSphere(3);
  const { faceOfCorner, edgeOfCorner } = edgesOf(mesh);
  const roll = (index: number, sides: number) => dice[index % dice.length] % sides;
  const corners = [...mesh.corners.entries()];
  return {
    ...mesh,
    uvs: Float32Array.from(corners.flatMap(([corner, vertex]) => [vertex, roll(faceOfCorner[corner], 2)])),
    tints: Uint8Array.from(corners.flatMap(([corner]) => [roll(faceOfCorner[corner] + 7, 2), 0, 0, 255])),
    slots: Uint16Array.from({ length: faceCount(mesh) }, (_, face) => roll(face + 3, 3) * 2),
    hardEdges: Uint8Array.from(edgeOfCorner, (edge) => Number(roll(edge, 4) === 0)),
  };
});

const someRanges = (count: number) =>
  fc
    .array(fc.tuple(fc.nat(count - 1), fc.nat(9)))
    .map((runs) => runs.flatMap(([start, size]) => [start, Math.min(count, start + size + 1)]));

function drawnNormals(mesh: Mesh, layout: DrawLayout) {
  const all = [0, vertexCount(mesh)];
  const normals = new DrawnArray(layout, normalsOf(mesh));
  normals.take(normalsOf(mesh), all);
  writeFanNormals(layout.fans!, mesh.positions, all, normals.values);
  return normals.values;
}

test('a mesh without seams is drawn from its own arrays', () => {
  const mesh = quadSphere(4);
  const layout = layoutOf(mesh, false);
  const positions = new DrawnArray(layout, mesh.positions);
  expect(positions.take(mesh.positions, [3, 9])).toEqual([3, 9]);
  expect(positions.values).toBe(mesh.positions);
  expect(layoutOf({ ...mesh, positions: mesh.positions.slice() }, false)).toBe(layout);
});

test('a mesh whose edges are all hard is flat, and needs no copies', () => {
  expect(layoutOf(createShape('cube'), false)).toMatchObject({
    isFlat: true,
    copySources: { length: 0 },
    fans: null,
  });
});

test('every triangle is drawn once, in its slot, with its own corners’ UVs and tints', () => {
  const check = (mesh: Mesh) => {
    const layout = layoutOf(mesh);
    const describe = (vertex: number, { uvs, tints }: Mesh | DrawLayout, at: number) => [
      vertex,
      uvs![at * 2],
      uvs![at * 2 + 1],
      tints![at * 4],
    ];
    for (const { slot, start, count } of layout.groups) {
      const wanted = [...mesh.slots!.entries()]
        .filter(([, own]) => own === slot)
        .flatMap(([face]) => [
          ...triangulate(mesh).subarray(firstTriangleOf(mesh, face) * 3, firstTriangleOf(mesh, face + 1) * 3),
        ]);
      expect(
        [...layout.indices.subarray(start, start + count)].map((drawn) =>
          describe(sourceOf(layout, drawn), layout, drawn),
        ),
      ).toEqual(wanted.map((corner) => describe(mesh.corners[corner], mesh, corner)));
    }
    expect(layout.groups.reduce((total, { count }) => total + count, 0)).toBe(triangulate(mesh).length);
    expect(layout.copySources).toEqual(layout.copySources.slice().sort());
  };
  fc.assert(fc.property(patchedBall, check), SEEDED);
});

test('a cylinder’s rim has one normal for the cap and one for the smooth side', () => {
  const shape = createShape('cylinder');
  const { ends, edgeOfCorner } = edgesOf(shape);
  const height = (vertex: number) => shape.positions[vertex * 3 + 1];
  const isOnRim = (vertex: number) =>
    Math.hypot(shape.positions[vertex * 3], shape.positions[vertex * 3 + 2]) > 0.99;
  const hardEdges = Uint8Array.from(edgeOfCorner, (edge) => {
    const [a, b] = ends.subarray(edge * 2, edge * 2 + 2);
    return Number(height(a) === height(b) && isOnRim(a) && isOnRim(b));
  });
  const mesh = { ...shape, ...NO_ATTRIBUTES, hardEdges };
  const layout = layoutOf(mesh);
  const normals = drawnNormals(mesh, layout);
  expect(layout.copySources.length).toBeGreaterThan(8);
  expect(new Set(layout.copySources).size).toBe(layout.copySources.length);
  layout.copySources.forEach((vertex, copy) => {
    const [side, cap] = [vertex, layout.weldedCount + copy]
      .map((drawn) => normalize(vectorAt(normals, drawn)))
      .sort((a, b) => Math.abs(a[1]) - Math.abs(b[1]));
    const [x, y, z] = vectorAt(mesh.positions, vertex);
    expect(cap[1]).toBeCloseTo(Math.sign(y));
    expect(side[0] * x + side[2] * z).toBeCloseTo(1, 1);
  });
});

test('faces share a normal across every smooth edge, UV seams included', () => {
  const check = (patched: Mesh) => {
    const mesh = { ...patched, slots: null };
    const layout = layoutOf(mesh);
    if (!layout.fans) return;
    const normals = drawnNormals(mesh, layout);
    const normalAt = (corner: number) => vectorAt(normals, layout.indices[triangulate(mesh).indexOf(corner)]);
    const { count, sides } = edgesOf(mesh);
    for (let edge = 0; edge < count; edge++) {
      const [corner, twin] = sides.subarray(edge * 2, edge * 2 + 2);
      const afterTwin = twin % 4 === 3 ? twin - 3 : twin + 1;
      if (mesh.hardEdges![corner] === 0) expect(normalAt(corner)).toEqual(normalAt(afterTwin));
    }
  };
  fc.assert(fc.property(patchedBall, check), SEEDED);
});

test('uploading only the returned ranges leaves the GPU with what a whole upload would', () => {
  const check = (mesh: Mesh, written: number[]) => {
    const layout = layoutOf(mesh);
    const source = mesh.positions.slice();
    const array = new DrawnArray(layout, source);
    array.take(source, array.staleIn(source, []));
    const gpu = array.values.slice();
    for (let i = 0; i < written.length; i += 2) source.fill(i + 5, written[i] * 3, written[i + 1] * 3);
    const uploads = array.take(source, array.staleIn(source, mergeRanges(written, 0)));
    for (let i = 0; i < uploads.length; i += 2)
      gpu.set(array.values.subarray(uploads[i] * 3, uploads[i + 1] * 3), uploads[i] * 3);
    expect(gpu).toEqual(gpu.map((_, at) => source[sourceOf(layout, Math.floor(at / 3)) * 3 + (at % 3)]));
  };
  fc.assert(fc.property(patchedBall, someRanges(vertexCount(quadSphere(3))), check), SEEDED);
});

test('merged ranges cover what was written, in few and separate ranges', () => {
  const covered = (ranges: number[]) =>
    new Set(
      ranges.flatMap((start, i) =>
        i % 2 ? [] : Array.from({ length: ranges[i + 1] - start }, (_, step) => start + step),
      ),
    );
  const check = (written: number[]) => {
    expect(covered(mergeRanges(written, 0, Infinity))).toEqual(covered(written));
    const merged = mergeRanges(written, 0, 3);
    expect(merged.length).toBeLessThanOrEqual(6);
    expect(merged.every((end, i) => i === 0 || end > merged[i - 1])).toBe(true);
    expect([...covered(merged)]).toEqual(expect.arrayContaining([...covered(written)]));
  };
  fc.assert(fc.property(someRanges(200), check), SEEDED);
});
