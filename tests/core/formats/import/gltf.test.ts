import { transformDirection, matrixOf } from '@sculpt/core/math/transform';
import { faceCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { describe, expect, it } from 'vitest';

import { dracoModel, meshoptModel } from '../../support/compressed-models';
import { expectSolid } from '../../support/mesh-checks';
import { CUBE_POINTS, CUBE_QUADS, CUBE_TRIANGLES, GltfWriter } from '../../support/model-files';
import { hardCorners, imported, refusalOf, worldBox, worldVolume } from './support';

const UNIT_BOX = [0, 0, 0, 1, 1, 1];
const EIGHTH_TURN = [0, 0, Math.sin(Math.PI / 8), Math.cos(Math.PI / 8)];

/** The unit cube, after `change`. */
function cube(change: (writer: GltfWriter, json: GltfWriter['json']) => unknown = () => 0) {
  const writer = new GltfWriter();
  writer.show(writer.primitive(CUBE_POINTS, CUBE_TRIANGLES));
  change(writer, writer.json);
  return writer;
}

const primitiveOf = (json: GltfWriter['json']) => json.meshes[0].primitives[0];

describe('glTF geometry', () => {
  const soup = CUBE_TRIANGLES.flatMap((vertex) => CUBE_POINTS.slice(vertex * 3, vertex * 3 + 3));
  const strips = CUBE_QUADS.flatMap(([a, b, c, d]) => [a, b, d, c, 255]);

  it.each<[string, (writer: GltfWriter) => object]>([
    ['no indices', (w) => w.primitive(soup, null)],
    ['byte indices', (w) => w.primitive(CUBE_POINTS, Uint8Array.from(CUBE_TRIANGLES))],
    ['32-bit indices', (w) => w.primitive(CUBE_POINTS, Uint32Array.from(CUBE_TRIANGLES))],
    ['restarted strips', (w) => w.primitive(CUBE_POINTS, Uint8Array.from(strips), { mode: 5 })],
    ['a fan for each side', (w) => CUBE_QUADS.map((quad) => w.primitive(CUBE_POINTS, quad, { mode: 6 }))],
    ['unused points', (w) => w.primitive([...CUBE_POINTS, 1e20, 0, 0], CUBE_TRIANGLES)],
    ['whole-number positions', (w) => w.primitive(Int16Array.from(CUBE_POINTS), CUBE_TRIANGLES)],
    [
      'interleaved, normalized positions',
      (w) => {
        const values = Uint8Array.from(
          CUBE_POINTS.flatMap((value, i) => (i % 3 === 0 ? [7, value * 255] : value * 255)),
        );
        const stored = { bufferView: w.view(values, { byteStride: 4 }), byteOffset: 1, componentType: 5121 };
        const POSITION = w.add('accessors', { ...stored, normalized: true, count: 8, type: 'VEC3' });
        return w.primitive([], CUBE_TRIANGLES, { attributes: { POSITION } });
      },
    ],
    [
      'sparse positions',
      (w) => {
        const indices = { bufferView: w.view(Uint8Array.of(1, 2, 3, 4, 5, 6, 7)), componentType: 5121 };
        const sparse = {
          count: 7,
          indices,
          values: { bufferView: w.view(Float32Array.from(CUBE_POINTS.slice(3))) },
        };
        const POSITION = w.add('accessors', { componentType: 5126, count: 8, type: 'VEC3', sparse });
        return w.primitive([], CUBE_TRIANGLES, { attributes: { POSITION } });
      },
    ],
  ])('reads a cube with %s', async (_, primitives) => {
    const writer = new GltfWriter();
    const { objects, mesh } = await imported(writer.show(primitives(writer)));
    expectSolid(mesh);
    expect([vertexCount(mesh), faceCount(mesh), hardCorners(mesh)]).toEqual([8, 12, 36]);
    expect([worldBox(objects), worldVolume(objects[0])]).toEqual([UNIT_BOX, 1]);
  });

  it.each([
    ['Draco', dracoModel],
    ['meshopt', meshoptModel],
  ])('decodes %s', async (_, file) => {
    const { objects, mesh } = await imported(file());
    expectSolid(mesh);
    expect([worldBox(objects), worldVolume(objects[0])]).toEqual([UNIT_BOX, 1]);
  });

  it('welds a seam, and keeps its UVs and its smoothness', async () => {
    const writer = new GltfWriter();
    const uvs = CUBE_TRIANGLES.flatMap((_, corner) => [corner / 64, 0.5]);
    const attributes = {
      TEXCOORD_0: writer.accessor(uvs, 2),
      NORMAL: writer.accessor(
        soup.map((value) => value - 0.5),
        3,
      ),
    };
    const { mesh } = await imported(writer.show(writer.primitive(soup, null, { attributes })));
    expect([vertexCount(mesh), [...(mesh.uvs ?? [])], mesh.hardEdges]).toEqual([8, uvs, null]);
  });

  it.each<[string, (text: string) => string]>([
    ['a byte order mark and CRLF', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
    [
      'escaped slashes and signs',
      (text) => text.replaceAll('/', '\\/').replaceAll('=', '\\u003d').replaceAll('+', '\\u002B'),
    ],
    ['wrapped base64', (text) => text.replace(/A{6}/g, 'AAA\\nAAA')],
    ['no padding', (text) => text.replaceAll('=', '')],
  ])('reads a .gltf with %s as it does the GLB', async (_, resave) => {
    const writer = cube((w, json) => {
      json.nodes[0].name = 'Würfel "uri": "data:;base64,AB"';
      w.view(Uint8Array.of(251, 255, 254, 1));
    });
    expect((await imported(resave(writer.gltf()))).project).toEqual((await imported(writer)).project);
  });
});

describe('glTF scenes', () => {
  it('gives each node its world transform, and each copy its own positions', async () => {
    const { objects } = await imported(
      cube((w) =>
        w.root({
          scale: [2, 2, 2],
          children: [w.add('nodes', { name: 'Child', mesh: 0, translation: [5, 0, 0] })],
        }),
      ),
    );
    expect(objects[1]).toMatchObject({
      name: 'Child',
      transform: { position: [10, 0, 0], scale: [2, 2, 2] },
    });
    expect(objects[1].surface.mesh.positions).toEqual(objects[0].surface.mesh.positions);
    expect(objects[1].surface.mesh.positions.buffer).not.toBe(objects[0].surface.mesh.positions.buffer);
  });

  it.each([
    ['mirrored', [1, -2, 1], [0, 0, 0, 1], [0, -2, 0, 1, 0, 1]],
    ['sheared', [2, 1, 1], EIGHTH_TURN, [-1.4142, 0, 0, 1.4142, 1.4142, 1]],
    ['sheared and mirrored', [2, 1, -1], EIGHTH_TURN, [-1.4142, 0, -1, 1.4142, 1.4142, 0]],
  ])('keeps a %s cube in place and facing out', async (_, scale, rotation, box) => {
    const { objects } = await imported(
      cube((w, json) => {
        json.nodes[0].rotation = rotation;
        json.scenes[0].nodes = [w.add('nodes', { scale, children: [0] })];
      }),
    );
    expect([worldBox(objects), worldVolume(objects[0])]).toEqual([box, 2]);
  });

  it('expands instances', async () => {
    const { objects } = await imported(
      cube((w, json) => {
        const attributes = {
          TRANSLATION: w.accessor([0, 0, 0, 0, 4, 0], 3),
          SCALE: w.accessor([1, 1, 1, 3, 3, 3], 3),
        };
        json.nodes[0].extensions = { EXT_mesh_gpu_instancing: { attributes } };
      }),
    );
    expect([objects.map(worldVolume), worldBox(objects)]).toEqual([
      [1, 27],
      [0, 0, 0, 3, 7, 3],
    ]);
  });

  it('freezes morphs and skins in their default pose', async () => {
    const { objects, leftOut } = await imported(
      cube((w, json) => {
        const perPoint = (value: (x: number) => number[]) =>
          CUBE_POINTS.filter((_, i) => i % 3 === 0).flatMap(value);
        const primitive = primitiveOf(json);
        primitive.targets = [
          {
            POSITION: w.accessor(
              perPoint(() => [0, 0, 2]),
              3,
            ),
          },
        ];
        primitive.attributes.JOINTS_0 = w.accessor(Uint8Array.from(perPoint(() => [0, 1, 0, 0])), 4);
        primitive.attributes.WEIGHTS_0 = w.accessor(
          perPoint((x) => [1 - x / 2, x / 2, 0, 0]),
          4,
        );
        json.meshes[0].weights = [0.5];
        const joints = [w.root({}), w.add('nodes', { translation: [6, 0, 0] })];
        const shiftedBy = (x: number) => [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, x, 0, 0, 1];
        const skin = w.add('skins', {
          joints,
          inverseBindMatrices: w.accessor([0, -2].flatMap(shiftedBy), 16),
        });
        Object.assign(json.nodes[0], { skin, translation: [100, 0, 0] });
        w.add('animations', {});
      }),
    );
    expect(worldBox(objects)).toEqual([0, 0, 1, 3, 1, 2]);
    expect(leftOut).toBe('Left out: animation; bones; morph targets.');
  });

  it('reads the default scene, or everything when there is none', async () => {
    const second = cube(
      (w, json) => (json.scene = w.add('scenes', { nodes: [w.add('nodes', { mesh: 0, name: 'B' })] })),
    );
    expect((await imported(second)).objects.map(({ name }) => name)).toEqual(['B']);
    expect((await imported(cube((_, json) => delete json.scenes))).objects).toHaveLength(1);
    expect((await imported(cube((_, json) => delete json.scenes && delete json.nodes))).objects).toHaveLength(
      1,
    );
  });

  it('brings cameras with their aim and lens', async () => {
    const { project } = await imported(
      cube((w) => {
        const camera = w.add('cameras', { perspective: { yfov: Math.PI / 4 } });
        w.root({
          camera,
          translation: [4, 0, 0],
          rotation: [0, Math.SQRT1_2, 0, Math.SQRT1_2],
          scale: [9, 9, 9],
        });
        w.root({ camera: w.add('cameras', { name: 'Plan', orthographic: { ymag: 3 } }) });
      }),
    );
    expect(project.objects.slice(1)).toMatchObject([
      { lens: { fieldOfView: 45 }, transform: { position: [4, 0, 0], scale: [1, 1, 1] } },
      { name: 'Plan', lens: { kind: 'orthographic', height: 6 } },
    ]);
    expect(transformDirection(matrixOf(project.objects[1].transform), [0, 0, -1])[0]).toBeCloseTo(-1);
  });
});

describe('bad glTF files', () => {
  it.each<[Parameters<typeof cube>[0], string]>([
    [(_, json) => (json.buffers = [{ uri: 'cube.bin' }]), 'needs-separate-files: It refers to "cube.bin".'],
    [
      (_, json) => Object.assign(json, { images: [{ uri: 'wood.png' }], meshes: 5 }),
      'needs-separate-files: It refers to "wood.png".',
    ],
    [(_, json) => (json.asset.version = '1.0'), 'unreadable: It is glTF 1.0. Export it as glTF 2.0.'],
    [
      (_, json) => (json.extensionsRequired = ['ACME_zip']),
      'unreadable: It needs the glTF extension "ACME_zip", which this app lacks.',
    ],
    [(_, json) => (json.nodes[0].children = [0]), 'unreadable: Its node "0" contains itself.'],
    [(_, json) => (json.nodes[0].mesh = 4), 'unreadable: It uses meshes[4], but has 1 meshes.'],
    [
      (_, json) => (json.nodes[0].scale = [1, null, 1]),
      'unreadable: Its nodes[0].scale.1 is missing or not valid.',
    ],
    [
      (_, json) => (json.nodes[0].scale = [1e300, 1, 1]),
      'unreadable: "model" has a position that is not a finite number.',
    ],
    [(_, json) => (json.accessors[0].count = 7), 'unreadable: The mesh "model" uses vertex 8 of 7.'],
    [
      (_, json) => (json.accessors[1].count = 3e9),
      'unreadable: Its accessors[1] needs 6000000000 bytes of a buffer view that has 72.',
    ],
    [
      (_, json) => (json.bufferViews[1].byteOffset = 100),
      'unreadable: Its bufferViews[1] needs 172 bytes of a buffer that has 168.',
    ],
    [
      (w, json) =>
        (primitiveOf(json).attributes.POSITION = w.accessor(
          CUBE_POINTS.map((x) => x / x),
          3,
        )),
      'unreadable: "model" has a position that is not a finite number.',
    ],
    [(_, json) => (primitiveOf(json).mode = 1), 'no-faces: It holds only points or lines.'],
    [
      (_, json) => Object.assign(json.accessors[1], { bufferView: undefined, count: 13e6 }),
      'too-large: A project can hold up to 4 million triangles.',
    ],
    [
      (w) => Array.from({ length: 10_000 }, () => w.root({ mesh: 0 })),
      'too-large: A project can hold up to 10,000 objects.',
    ],
  ])('refuses case %#', async (change, refusal) => {
    expect(await refusalOf(cube(change))).toBe(refusal);
  });

  it('refuses a file that is cut short anywhere', async () => {
    const [glb, gltf] = [cube().glb(), cube().gltf()];
    for (let size = 4; size < glb.length - 3; size += 7)
      expect(await refusalOf(glb.subarray(0, size))).toMatch('cut short');
    for (let size = 1; size < gltf.length; size += 31)
      expect(await refusalOf(gltf.slice(0, size))).toMatch(/JSON is.* damaged/);
    expect(await refusalOf('', 'empty.glb')).toBe('unreadable: The file is empty.');
  });

  it('opens a file whose faults are harmless', async () => {
    const faulty = cube((w, json) => {
      json.extensionsRequired = ['KHR_materials_sheen', 'KHR_texture_basisu'];
      w.add('accessors', { count: 'many' });
      Object.assign(json.nodes[0], { name: 7, children: null });
      primitiveOf(json).material = 3;
    }).glb();
    const shifted = new Uint8Array(faulty.length + 6);
    shifted.set(faulty, 1);
    expect(worldBox((await imported(shifted.subarray(1))).objects)).toEqual(UNIT_BOX);
  });
});
