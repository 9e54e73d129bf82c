import { imageSizeOf } from '@sculpt/core/formats/image-size';
import { describe, expect, it } from 'vitest';

import { GltfWriter, pngHeader } from '../../support/model-files';
import { colorAt, imported, refusalOf } from './support';

const TRIANGLE = [0, 0, 0, 1, 0, 0, 0, 1, 0];
const thrice = (values: number[]) => [values, values, values].flat();

function triangle(material: (writer: GltfWriter) => object, color?: number[]) {
  const writer = new GltfWriter();
  const attributes = {
    TEXCOORD_0: writer.accessor(thrice([0, 0]), 2),
    TEXCOORD_1: writer.accessor(thrice([0.5, 0.25]), 2),
    COLOR_0: color && writer.accessor(thrice(color), color.length),
  };
  return writer.show(
    writer.primitive(TRIANGLE, null, { attributes, material: writer.add('materials', material(writer)) }),
  );
}

const textured = (image: Uint8Array) => (writer: GltfWriter) => ({
  pbrMetallicRoughness: { baseColorTexture: { index: writer.texture(image) } },
});

describe('glTF materials', () => {
  it.each([
    [
      { name: 'Brass', pbrMetallicRoughness: { baseColorFactor: [1, 0.2158, 0, 1], roughnessFactor: 0.25 } },
      { name: 'Brass', baseColor: [255, 128, 0, 255], metallic: 1, roughness: 0.25 },
    ],
    [
      {
        extensions: {
          KHR_materials_pbrSpecularGlossiness: { diffuseFactor: [0, 0, 1, 1], glossinessFactor: 0.75 },
        },
      },
      { baseColor: [0, 0, 255, 255], metallic: 0, roughness: 0.25 },
    ],
    [{ pbrMetallicRoughness: { metallicRoughnessTexture: { index: 0 } } }, { metallic: 0, roughness: 0.6 }],
    [
      { pbrMetallicRoughness: { baseColorFactor: [0, 0, 0, 1] }, emissiveFactor: [0, 1, 0] },
      { baseColor: [0, 255, 0, 255] },
    ],
    [
      { pbrMetallicRoughness: { baseColorFactor: [1, 1, 1, 0.1] }, alphaMode: 'BLEND' },
      { baseColor: [255, 255, 255, 255], alphaCutoff: null },
    ],
  ])('converts case %#', async (source, material) => {
    expect((await imported(triangle(() => source))).project.materials).toMatchObject([material]);
  });

  it('keeps a texture with its UV set, transform, sampler and cut-out', async () => {
    const { project, mesh } = await imported(
      triangle((writer) => {
        const index = writer.texture(pngHeader(64, 32), {
          sampler: writer.add('samplers', { wrapT: 33071, magFilter: 9728 }),
        });
        const extensions = { KHR_texture_transform: { offset: [0.5, 0], rotation: 1 } };
        return {
          pbrMetallicRoughness: { baseColorTexture: { index, texCoord: 1, extensions } },
          alphaMode: 'MASK',
        };
      }),
    );
    expect(project.images).toMatchObject([
      { mimeType: 'image/png', width: 64, height: 32, bytes: pngHeader(64, 32) },
    ]);
    const placement = {
      offset: [0.5, 0],
      rotation: 1,
      scale: [1, 1],
      wrapU: 'repeat',
      wrapV: 'clamp',
      pixelated: true,
    };
    expect(project.materials).toMatchObject([
      { alphaCutoff: 0.5, texture: { imageId: project.images[0].id, ...placement } },
    ]);
    expect([...(mesh.uvs ?? [])]).toEqual(thrice([0.5, 0.25]));
  });

  it('leaves out a texture that phones cannot draw, and refuses one that is too large', async () => {
    const { project, leftOut } = await imported(triangle(textured(new TextEncoder().encode('RIFF....WEBP'))));
    expect([project.materials[0].texture, leftOut]).toEqual([
      null,
      'Left out: textures that are not readable PNG or JPEG.',
    ]);
    expect(await refusalOf(triangle(textured(pngHeader(16, 8193))))).toBe(
      'too-large: An image can be up to 8,192 px a side.',
    );
  });

  it('puts vertex colours in Base, as sRGB and times the material', async () => {
    const material = () => ({ pbrMetallicRoughness: { baseColorFactor: [1, 0.2158, 0, 1] } });
    const { surface } = await imported(triangle(material, [0.2158, 1, 1, 0.5]));
    expect([[...surface.layers[0].colors], surface.mesh.tints]).toEqual([thrice([128, 128, 0, 255]), null]);
  });

  it('makes them tints under a texture', async () => {
    const { surface } = await imported(triangle(textured(pngHeader(1, 1)), [1, 0.2158, 0]));
    expect([...(surface.mesh.tints ?? [])]).toEqual(thrice([255, 128, 0, 255]));
    expect([...surface.layers[0].colors]).toEqual(thrice([0, 0, 0, 0]));
  });

  it('welds across a border between materials, and keeps each side its colour', async () => {
    const writer = new GltfWriter();
    const colored = (baseColorFactor: number[]) => ({
      material: writer.add('materials', { pbrMetallicRoughness: { baseColorFactor } }),
    });
    const points = [...TRIANGLE, 1, 1, 0];
    const sides = [
      writer.primitive(points, [0, 1, 2], colored([1, 0, 0, 1])),
      writer.primitive(points, [1, 3, 2], colored([0, 0, 1, 1])),
    ];
    const { project, mesh } = await imported(writer.show(sides));
    expect([mesh.positions.length / 3, [...(mesh.slots ?? [])]]).toEqual([4, [0, 1]]);
    expect([colorAt(project, [0, 0, 0]), colorAt(project, [1, 1, 0])]).toEqual([
      [255, 0, 0],
      [0, 0, 255],
    ]);
  });
});

describe('imageSizeOf', () => {
  const frame = (marker: number, height: number, width: number) => [
    0xff,
    marker,
    0,
    8,
    8,
    height >> 8,
    height & 255,
    width >> 8,
    width & 255,
    0,
  ];

  it("reads a JPEG's own size, not its thumbnail's", () => {
    const jpeg = [0xff, 0xd8, 0xff, 0xe1, 0, 12, ...frame(0xc0, 1, 1), 0xff, ...frame(0xc2, 300, 700)];
    expect(imageSizeOf(Uint8Array.from(jpeg))).toEqual({ mimeType: 'image/jpeg', width: 700, height: 300 });
    expect(imageSizeOf(Uint8Array.from(jpeg.slice(0, 22)))).toBeNull();
  });

  it('answers null for an empty image or another format', () => {
    expect([pngHeader(0, 5), new Uint8Array(0), new Uint8Array(40)].map(imageSizeOf)).toEqual([
      null,
      null,
      null,
    ]);
  });
});
