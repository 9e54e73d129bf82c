import { Refusal } from '@sculpt/core/errors/refusal';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { triangleCount } from '@sculpt/core/mesh/mesh';
import { triangulate } from '@sculpt/core/mesh/triangulate';
import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import { dracoModel, meshoptModel } from '../../support/compressed-models';
import { expectSoundSurface } from '../../support/mesh-checks';
import { CUBE_POINTS, CUBE_TRIANGLES, cubeObj, GltfWriter, pngHeader } from '../../support/model-files';
import { seededRandom } from '../../support/random';
import { imported, type ModelFile } from './support';

const ROUNDS = Number(process.env.MUTATIONS ?? 600);
const ODD_VALUES = [null, -1, 0, 1, 2, 3, 5, 0.5, 255, 1e9, 1e300, '', 'x', [], {}, [0], true, undefined];
const OBJ_BYTES = strToU8('0123456789  \n\n-./,e#\\vfgos');

const OBJ = [
  `mtllib a.mtl\ng one\nusemtl a\ns 1\n${cubeObj((point) => [...point, 0.5, 0.25, 1])}`,
  'vt 0.5 0.5\nvt 1e-1 1\nvn 0 0 1\nvn 0 1 0\ng two\nusemtl b\nv 2 0 0\nv 3 0 0\nv 3 1 0\nv 2.5 0.5 0\nv 2 1 0\n',
  '#MRGB ff102030\nf 9/1/1 10/2/1 11/1/2 \\\n 12/2/2 13/1/1\ns off\nf -1//1 -2//1 1//2\nl 1 2\n',
].join('');

function richGltf() {
  const w = new GltfWriter();
  const perPoint = (values: number[]) => Array.from({ length: 8 }, () => values).flat();
  const attributes = {
    NORMAL: w.accessor(CUBE_POINTS, 3),
    TEXCOORD_0: w.accessor(Uint16Array.from(perPoint([1, 2])), 2, { normalized: true }),
    COLOR_0: w.accessor(Uint8Array.from(perPoint([9, 99, 200, 255])), 4, { normalized: true }),
    JOINTS_0: w.accessor(Uint8Array.from(perPoint([0, 0, 0, 0])), 4),
    WEIGHTS_0: w.accessor(perPoint([1, 0, 0, 0]), 4),
  };
  const baseColorTexture = {
    index: w.texture(pngHeader(2, 2)),
    extensions: { KHR_texture_transform: { scale: [2, 2] } },
  };
  const material = w.add('materials', {
    pbrMetallicRoughness: { baseColorTexture, baseColorFactor: [1, 1, 0, 1] },
  });
  const sparse = {
    count: 1,
    indices: { bufferView: w.view(Uint8Array.of(3)), componentType: 5121 },
    values: { bufferView: 0 },
  };
  const targets = [{ POSITION: w.accessor(CUBE_POINTS, 3, { sparse }) }];
  const camera = w.add('nodes', {
    camera: w.add('cameras', { perspective: { yfov: 1 } }),
    rotation: [0, 0, 0, 1],
  });
  const primitives = [
    w.primitive(CUBE_POINTS, CUBE_TRIANGLES, { attributes, material, targets }),
    w.primitive(CUBE_POINTS, null, { mode: 5 }),
  ];
  w.show(primitives, { weights: [0.5], skin: w.add('skins', { joints: [camera] }), children: [camera] });
  w.root({
    mesh: 0,
    scale: [1, -2, 1],
    extensions: { EXT_mesh_gpu_instancing: { attributes: { TRANSLATION: 0 } } },
  });
  return w;
}

function damageBytes(bytes: Uint8Array, random: () => number, from = 0, alphabet?: Uint8Array) {
  const below = (count: number) => Math.floor(random() * count);
  const damaged = [...bytes];
  for (let left = 1 + below(3); left > 0; left--) {
    const byte = alphabet && random() < 0.9 ? alphabet[below(alphabet.length)] : below(256);
    damaged.splice(from + below(damaged.length - from), alphabet ? below(4) : 1, byte);
  }
  return Uint8Array.from(random() < 0.05 ? damaged.slice(0, below(damaged.length)) : damaged);
}

function damageJson(writer: GltfWriter, random: () => number) {
  const pick = <Item>(items: Item[]) => items[Math.floor(random() * items.length)];
  const places = (holder: GltfWriter['json']): [GltfWriter['json'], string][] =>
    Object.entries(holder).flatMap(
      ([key, value]) =>
        [[holder, key], ...(value && typeof value === 'object' ? places(value) : [])] as never,
    );
  const [holder, key] = pick(places(writer.json));
  holder[key] = structuredClone(pick(ODD_VALUES));
  return writer;
}

/** Damage to a GLB's binary chunk only. */
function damageData(glb: Uint8Array, random: () => number) {
  return damageBytes(glb, random, 28 + new DataView(glb.buffer).getUint32(12, true));
}

describe('a damaged model is imported as a sound project, or refused with a cause', () => {
  it.each<[string, number, (random: () => number) => ModelFile]>([
    ['OBJ', 1, (random) => damageBytes(strToU8(OBJ), random, 0, OBJ_BYTES)],
    ['glTF values', 1, (random) => damageJson(richGltf(), random)],
    ['glTF text', 0.3, (random) => damageBytes(strToU8(richGltf().gltf()), random, 0, OBJ_BYTES)],
    ['GLB data', 0.5, (random) => damageData(richGltf().glb(), random)],
    [
      'meshopt',
      0.5,
      (random) =>
        random() < 0.5 ? damageData(meshoptModel().glb(), random) : damageJson(meshoptModel(), random),
    ],
    [
      'Draco',
      0.1,
      (random) =>
        random() < 0.5 ? damageData(dracoModel().glb(), random) : damageJson(dracoModel(), random),
    ],
  ])('%s', { timeout: ROUNDS * 100 }, async (_, share, damaged) => {
    const random = seededRandom(7);
    const outcomes = new Set<string>();
    for (let round = 0; round < ROUNDS * share; round++) {
      const result = await imported(damaged(random)).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        if (error.kind !== 'no-faces') expect(error.detail).toMatch(/^\S.*\.$/s);
        outcomes.add(error.kind);
      });
      if (!result) continue;
      outcomes.add('ok');
      for (const { surface } of result.objects) {
        expectSoundSurface(surface);
        expect(triangulate(surface.mesh)).toHaveLength(triangleCount(surface.mesh) * 3);
      }
      const { project } = result;
      const reopened = projectFromBytes(
        projectToBytes({ project, modifiedAt: project.createdAt, thumbnail: null }),
      );
      expect(reopened.project.objects).toHaveLength(project.objects.length);
    }
    expect([...outcomes]).toEqual(expect.arrayContaining(['ok', 'unreadable']));
  });
});
