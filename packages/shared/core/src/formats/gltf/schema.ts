// The parts of glTF 2.0 that are read. What decides the shape must be right. What only decides the look falls back
// to its default, since common loaders open such files too.
import { z } from 'zod';
import { unreadable } from '../model/refusals';

// A scene has thousands of items, so these take one check each, and an absent value raises no issue to catch.
const index = z.custom<number>((value) => Number.isSafeInteger(value) && (value as number) >= 0);
const offset = index.default(0);
const name = z.string().default('').catch('');
const numbers = (count: number): z.ZodArray<z.ZodNumber> => z.array(z.number()).length(count);
const attributes = z.record(z.string(), index);
const list = z.unknown().optional();
/** Some exporters write null for what they leave out. */
const maybe = <Type extends z.ZodType>(type: Type): z.ZodOptional<z.ZodNullable<Type>> => type.nullish();

const version = z.union([z.string(), z.number()]).optional();
const ROOT = z.object({
  asset: maybe(z.object({ version, minVersion: version })),
  extensionsRequired: maybe(z.array(z.string())),
  scene: z.unknown().optional(),
  accessors: list,
  animations: list,
  buffers: list,
  bufferViews: list,
  cameras: list,
  images: list,
  materials: list,
  meshes: list,
  nodes: list,
  samplers: list,
  scenes: list,
  skins: list,
  textures: list,
});

const meshopt = z.object({
  buffer: index,
  byteOffset: offset,
  byteLength: index,
  byteStride: z.int().min(1).max(256),
  count: index,
  mode: z.enum(['ATTRIBUTES', 'TRIANGLES', 'INDICES']),
  filter: z.string().optional(),
});

const componentType = z.literal([5120, 5121, 5122, 5123, 5124, 5125, 5126]);

const primitive = z.object({
  attributes,
  indices: maybe(index),
  material: index.optional().catch(undefined),
  mode: z.int().min(0).max(6).default(4),
  targets: maybe(z.array(attributes)),
  extensions: maybe(
    z.object({ KHR_draco_mesh_compression: maybe(z.object({ bufferView: index, attributes })) }),
  ),
});

const pair = z.tuple([z.number(), z.number()]);
const uvTransform = z.object({
  offset: pair.catch([0, 0]),
  rotation: z.number().catch(0),
  scale: pair.catch([1, 1]),
  texCoord: index.optional(),
});
const textureUse = z
  .object({
    index,
    texCoord: offset,
    extensions: maybe(z.object({ KHR_texture_transform: maybe(uvTransform) })),
  })
  .optional()
  .catch(undefined);
const color = z.array(z.number()).min(3).catch([1, 1, 1, 1]);
const share = z.number().catch(1);

const ITEMS = {
  scenes: z.object({ nodes: maybe(z.array(index)) }),
  nodes: z.object({
    name,
    children: maybe(z.array(index)),
    mesh: maybe(index),
    skin: maybe(index),
    camera: maybe(index),
    matrix: maybe(numbers(16)),
    translation: maybe(numbers(3)),
    rotation: maybe(numbers(4)),
    scale: maybe(numbers(3)),
    weights: maybe(z.array(z.number())),
    extensions: maybe(
      z.object({
        EXT_mesh_gpu_instancing: maybe(z.object({ attributes })),
        KHR_node_visibility: maybe(z.object({ visible: z.boolean().catch(true) })),
        KHR_lights_punctual: z.unknown().optional(),
      }),
    ),
  }),
  meshes: z.object({ name, primitives: maybe(z.array(primitive)), weights: maybe(z.array(z.number())) }),
  skins: z.object({ joints: z.array(index), inverseBindMatrices: maybe(index) }),
  cameras: z.object({
    name,
    perspective: z.object({ yfov: z.number().positive() }).optional().catch(undefined),
    orthographic: z.object({ ymag: z.number() }).optional().catch(undefined),
  }),
  accessors: z.object({
    bufferView: maybe(index),
    byteOffset: offset,
    componentType,
    normalized: z.boolean().default(false).catch(false),
    count: index,
    type: z.enum(['SCALAR', 'VEC2', 'VEC3', 'VEC4', 'MAT4']),
    sparse: maybe(
      z.object({
        count: index,
        indices: z.object({
          bufferView: index,
          byteOffset: offset,
          componentType: z.literal([5121, 5123, 5125]),
        }),
        values: z.object({ bufferView: index, byteOffset: offset }),
      }),
    ),
  }),
  bufferViews: z.object({
    buffer: index,
    byteOffset: offset,
    byteLength: index,
    byteStride: maybe(index),
    extensions: maybe(
      z.object({ EXT_meshopt_compression: maybe(meshopt), KHR_meshopt_compression: maybe(meshopt) }),
    ),
  }),
  buffers: z.object({ uri: maybe(z.string()) }),
  materials: z.object({
    name,
    pbrMetallicRoughness: maybe(
      z.object({
        baseColorFactor: color,
        baseColorTexture: textureUse,
        metallicFactor: share,
        roughnessFactor: share,
        metallicRoughnessTexture: textureUse,
      }),
    ),
    normalTexture: textureUse,
    occlusionTexture: textureUse,
    emissiveTexture: textureUse,
    emissiveFactor: z.array(z.number()).min(3).catch([0, 0, 0]),
    alphaMode: z.string().catch('OPAQUE'),
    alphaCutoff: z.number().catch(0.5),
    extensions: maybe(
      z.object({
        KHR_materials_unlit: z.unknown().optional(),
        KHR_materials_transmission: z.unknown().optional(),
        KHR_materials_pbrSpecularGlossiness: maybe(
          z.object({
            diffuseFactor: color,
            diffuseTexture: textureUse,
            specularFactor: color,
            glossinessFactor: share,
            specularGlossinessTexture: textureUse,
          }),
        ),
      }),
    ),
  }),
  textures: z.object({ source: maybe(index), sampler: maybe(index) }),
  samplers: z.object({ magFilter: index.catch(0), wrapS: index.catch(0), wrapT: index.catch(0) }),
  images: z.object({ uri: maybe(z.string()), bufferView: maybe(index) }),
};

export type Root = z.infer<typeof ROOT>;
export type ListName = keyof typeof ITEMS;
export type Item<List extends ListName> = z.infer<(typeof ITEMS)[List]>;
export type Primitive = z.infer<typeof primitive>;
export type MeshoptView = z.infer<typeof meshopt>;
export type TextureUse = NonNullable<z.infer<typeof textureUse>>;
export type ComponentType = z.infer<typeof componentType>;

function parse<Type extends z.ZodType>(type: Type, value: unknown, place: string): z.infer<Type> {
  const result = type.safeParse(value, { jitless: true });
  if (result.success) return result.data;
  const path = [place, ...result.error.issues[0].path.map(String)].filter(Boolean).join('.');
  throw unreadable(`Its ${path || 'JSON'} is missing or not valid.`);
}

export function parseRoot(json: unknown): Root {
  return parse(ROOT, json, '');
}

export function parseItem<List extends ListName>(list: List, at: number, value: unknown): Item<List> {
  return parse(ITEMS[list], value, `${list}[${at}]`) as Item<List>;
}
