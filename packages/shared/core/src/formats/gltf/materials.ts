import type { Job } from '../../jobs/job';
import { byteOfLinear } from '../../math/color';
import { clamp, vectorAt, type Vec3 } from '../../math/vector';
import { checkLimit } from '../../project/limits';
import {
  createMaterial,
  createTexture,
  type Material,
  type Texture,
  type Wrap,
} from '../../project/material';
import { imageSizeOf } from '../image-size';
import type { ImportedScene } from '../model/scene';
import type { GltfFile } from './gltf-file';
import type { Item, TextureUse } from './schema';

const NEAREST = 9728;
const WRAPS: Readonly<Record<number, Wrap>> = { 33071: 'clamp', 33648: 'mirror' };
/** Nothing here is drawn half transparent. A low cut keeps leaves, hair and decals in shape, and most of a veil. */
const BLEND_CUTOFF = 0.2;
const WHITE: Vec3 = [1, 1, 1];

/** A material, and what its primitives need to know of it. */
export interface Look {
  readonly material: Material;
  /** The base colour as linear light. */
  readonly factor: Vec3;
  readonly uvSet: number;
}

interface Shading {
  readonly color: readonly number[];
  readonly textureUse: TextureUse | undefined;
  readonly metallic: number;
  readonly roughness: number;
}

/** Makes each material and image on first use. */
export class MaterialReader {
  private readonly file: GltfFile;
  private readonly scene: ImportedScene;
  private readonly looks = new Map<number | string, Look>();
  private readonly imageIds = new Map<number, string | null>();

  constructor(file: GltfFile, scene: ImportedScene) {
    this.file = file;
    this.scene = scene;
  }

  /** A primitive with no material is clay, or white where that would dull its vertex colours. */
  *lookOf(at: number | undefined, isColored: boolean): Job<Look> {
    const source = this.file.find('materials', at);
    const key = source && at !== undefined ? at : isColored ? 'white' : 'clay';
    let look = this.looks.get(key);
    if (look) return look;
    const plain = createMaterial(
      this.scene.newId(),
      source?.name || (source ? `Material ${Number(at) + 1}` : 'Material'),
    );
    look = source
      ? yield* this.convert(source, plain)
      : {
          material: isColored ? { ...plain, baseColor: [255, 255, 255, 255] } : plain,
          factor: WHITE,
          uvSet: 0,
        };
    this.looks.set(key, look);
    this.scene.materials.push(look.material);
    return look;
  }

  private *convert(source: Item<'materials'>, plain: Material): Job<Look> {
    const { color, textureUse, metallic, roughness } = shadingOf(source, plain);
    const texture = textureUse ? yield* this.textureOf(textureUse) : null;
    const { alphaMode, extensions } = source;
    const otherMaps = [
      source.normalTexture,
      source.occlusionTexture,
      source.emissiveTexture,
      source.pbrMetallicRoughness?.metallicRoughnessTexture,
      extensions?.KHR_materials_pbrSpecularGlossiness?.specularGlossinessTexture,
    ];
    if (otherMaps.some((map) => map && map.index !== textureUse?.index)) this.scene.leftOut.add('otherMaps');
    if (alphaMode === 'BLEND' || extensions?.KHR_materials_transmission)
      this.scene.leftOut.add('transparency');

    const alpha = alphaMode === 'MASK' && texture ? Math.round(clamp(color[3] ?? 1, 0, 1) * 255) : 255;
    const cutoff =
      alphaMode === 'MASK' ? clamp(source.alphaCutoff, 0, 1) : alphaMode === 'BLEND' ? BLEND_CUTOFF : null;
    const material: Material = {
      ...plain,
      baseColor: [byteOfLinear(color[0]), byteOfLinear(color[1]), byteOfLinear(color[2]), alpha],
      metallic: clamp(metallic, 0, 1),
      roughness: clamp(roughness, 0, 1),
      texture,
      alphaCutoff: texture ? cutoff : null,
    };
    const uvSet = textureUse?.extensions?.KHR_texture_transform?.texCoord ?? textureUse?.texCoord ?? 0;
    return { material, factor: vectorAt(color, 0), uvSet };
  }

  private *textureOf(use: TextureUse): Job<Texture | null> {
    const texture = this.file.find('textures', use.index);
    const imageId = typeof texture?.source === 'number' ? yield* this.imageIdOf(texture.source) : null;
    if (!imageId) {
      this.scene.leftOut.add('textureFormat');
      return null;
    }
    const plain = createTexture(imageId);
    const { offset, rotation, scale } = use.extensions?.KHR_texture_transform ?? plain;
    const sampler = this.file.find('samplers', texture?.sampler);
    const [wrapU, wrapV] = [sampler?.wrapS, sampler?.wrapT].map((wrap) => WRAPS[wrap ?? 0] ?? 'repeat');
    return { ...plain, offset, rotation, scale, wrapU, wrapV, pixelated: sampler?.magFilter === NEAREST };
  }

  /** Null for an image that a phone cannot draw. Its own bytes decide, not the type that the file states. */
  private *imageIdOf(at: number): Job<string | null> {
    const known = this.imageIds.get(at);
    if (known !== undefined) return known;
    const { uri, bufferView } = this.file.find('images', at) ?? {};
    const bytes =
      typeof bufferView === 'number'
        ? yield* this.file.view(bufferView)
        : uri
          ? yield* this.file.embedded(uri)
          : null;
    const size = bytes && imageSizeOf(bytes);
    const id = size && this.scene.newId();
    if (id && size && bytes) {
      checkLimit('imageSide', Math.max(size.width, size.height));
      // A copy, so that the project does not keep the whole file in memory.
      this.scene.images.push({ id, role: 'texture', bytes: new Uint8Array(bytes), ...size });
    }
    this.imageIds.set(at, id);
    return id;
  }
}

function shadingOf(source: Item<'materials'>, plain: Material): Shading {
  const shading = reflectedShading(source, plain);
  const isBlack = !shading.textureUse && shading.color.slice(0, 3).every((value) => value === 0);
  // Scans and stylised models are often made unlit by painting them black and letting them glow.
  if (isBlack && source.emissiveFactor.some((value) => value > 0))
    return { color: source.emissiveFactor, textureUse: source.emissiveTexture, metallic: 0, roughness: 1 };
  return source.extensions?.KHR_materials_unlit ? { ...shading, metallic: 0, roughness: 1 } : shading;
}

/** Factors that only scale a map are usually 1, and alone would make everything dull metal or a mirror. */
function reflectedShading(
  { pbrMetallicRoughness: metal, extensions }: Item<'materials'>,
  plain: Material,
): Shading {
  const glossy = extensions?.KHR_materials_pbrSpecularGlossiness;
  if (glossy) {
    const {
      diffuseFactor,
      diffuseTexture,
      specularFactor,
      glossinessFactor,
      specularGlossinessTexture: map,
    } = glossy;
    const isMetal =
      !diffuseTexture &&
      !map &&
      Math.max(...diffuseFactor.slice(0, 3)) < 0.04 &&
      Math.max(...specularFactor.slice(0, 3)) > 0.2;
    const roughness = map ? plain.roughness : 1 - glossinessFactor;
    return {
      color: isMetal ? specularFactor : diffuseFactor,
      textureUse: diffuseTexture,
      metallic: Number(isMetal),
      roughness,
    };
  }
  if (!metal)
    return { color: WHITE, textureUse: undefined, metallic: plain.metallic, roughness: plain.roughness };
  const isMapped = metal.metallicRoughnessTexture !== undefined;
  return {
    color: metal.baseColorFactor,
    textureUse: metal.baseColorTexture,
    metallic: isMapped ? plain.metallic : metal.metallicFactor,
    roughness: metal.roughnessFactor * (isMapped ? plain.roughness : 1),
  };
}
