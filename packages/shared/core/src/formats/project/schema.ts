import { z } from 'zod';
import { CHANNELS } from '../../animation/keyframe';
import { BASE_LAYER_NAME, BLEND_MODES } from '../../layers/layer';
import type { Surface } from '../../layers/surface';
import { FRAME_RATES, type Project, type SceneObject } from '../../project/project';
import { damaged } from './damaged';

/** A value as project.json holds it: each typed array is the name of a zip entry. */
export type Stored<Value> = Value extends ArrayBufferView
  ? string
  : Value extends object
    ? { -readonly [Key in keyof Value]-?: Stored<Value[Key]> }
    : Value;

/** Stands for an array of zeros that an older format did not store. */
export const NO_ENTRY = '';

// Ranges are only as tight as safety needs: whatever an editor or an importer lets in must open again.
const number = z.number();
const text = z.string();
const flag = z.boolean();
const id = z.string();
const entry = z.string().min(1);
const date = z.iso.datetime({ offset: true });
const vec2 = z.tuple([number, number]);
const vec3 = z.tuple([number, number, number]);
const vec4 = z.tuple([number, number, number, number]);
const percentage = number.min(0).max(100);
const wrap = z.enum(['repeat', 'clamp', 'mirror']);

const mesh = z.object({
  positions: entry,
  faceStarts: entry,
  corners: entry,
  uvs: entry.nullable(),
  tints: entry.nullable(),
  slots: entry.nullable(),
  hardEdges: entry.nullable(),
});

const layer = z.object({
  id,
  name: text,
  blend: z.enum(BLEND_MODES),
  opacity: percentage,
  visible: flag,
  alphaLock: flag,
  colors: entry,
  mask: z.object({ values: entry, enabled: flag }).nullable(),
});

const materialIds = z.array(id).min(1);
const surface = z.object({ mesh, layers: z.array(layer).min(1), sculptMask: entry, materialIds });

/** Format 1 has one colour array where format 2 has layers and masks. */
const formatOneSurface = z
  .object({ mesh, colors: entry, materialIds })
  .transform(({ colors, ...rest }): Stored<Surface> => {
    const look = { blend: 'normal', opacity: 100, visible: true, alphaLock: false, mask: null } as const;
    return {
      ...rest,
      layers: [{ id: 'base', name: BASE_LAYER_NAME, colors, ...look }],
      sculptMask: NO_ENTRY,
    };
  });

const keyframe = z
  .object({
    id,
    channel: z.enum(CHANNELS),
    frame: z.int(),
    value: z.array(number),
    inHandles: z.array(vec2),
    outHandles: z.array(vec2),
  })
  .refine(({ channel, value, inHandles, outHandles }) => {
    const [values, handles] = channel === 'rotation' ? [4, 1] : [3, 3];
    return value.length === values && inHandles.length === handles && outHandles.length === handles;
  });

const placed = {
  id,
  name: text,
  visible: flag,
  transform: z.object({ position: vec3, rotation: vec4, scale: vec3 }),
};

const lens = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('perspective'), fieldOfView: number }),
  z.object({ kind: z.literal('orthographic'), height: number }),
]);

function objectWith(surface: z.ZodType<Stored<Surface>>): z.ZodType<Stored<SceneObject>> {
  const common = { id, enabled: flag };
  const result = z.object({ surface, madeFrom: text }).nullable();
  const modifier = z.discriminatedUnion('type', [
    z.object({ ...common, type: z.literal('mirror'), axis: z.literal([0, 1, 2]) }),
    z.object({ ...common, type: z.literal('subsurf'), levels: z.int().min(0).max(4) }),
    z.object({ ...common, type: z.literal('array'), count: z.int().min(1).max(50), offset: vec3 }),
    z.object({ ...common, type: z.literal('smooth'), iterations: z.int().min(0).max(20), factor: number }),
    z.object({
      ...common,
      type: z.literal('boolean'),
      operation: z.enum(['combine', 'cut', 'intersect']),
      operandId: id.nullable(),
      result,
    }),
    z.object({ ...common, type: z.literal('remesh'), resolution: number.min(1).max(4096), result }),
  ]);
  const keyframes = z.array(keyframe);
  const object = z.discriminatedUnion('kind', [
    z.object({ ...placed, kind: z.literal('mesh'), keyframes, surface, modifiers: z.array(modifier) }),
    z.object({ ...placed, kind: z.literal('camera'), keyframes, lens }),
  ]);
  return object satisfies Matches<typeof object, SceneObject>;
}

const texture = z.object({
  imageId: id,
  offset: vec2,
  rotation: number,
  scale: vec2,
  wrapU: wrap,
  wrapV: wrap,
  pixelated: flag,
});

const material = z.object({
  id,
  name: text,
  baseColor: vec4,
  roughness: number,
  metallic: number,
  texture: texture.nullable(),
  alphaCutoff: number.nullable(),
});

const image = z.object({
  id,
  role: z.enum(['texture', 'reference']),
  mimeType: z.enum(['image/png', 'image/jpeg']),
  bytes: entry,
  width: z.int().min(1),
  height: z.int().min(1),
});

export const versionSchema = z.object({ formatVersion: number.min(1) });
export const headerSchema = z.object({ id, name: text, createdAt: date, modifiedAt: date });

/** Objects are checked one at a time, so that a large scene can be read in slices. */
export const documentSchema = headerSchema.extend({
  fps: z.literal(FRAME_RATES),
  frameStart: z.int(),
  frameEnd: z.int(),
  activeCameraId: id.nullable(),
  objects: z.array(z.unknown()),
  materials: z.array(material),
  images: z.array(image),
  references: z.array(z.object({ ...placed, imageId: id, opacity: percentage })),
});

export const OBJECT_SCHEMAS: Readonly<Record<number, z.ZodType<Stored<SceneObject>> | undefined>> = {
  1: objectWith(formatOneSurface satisfies Matches<typeof formatOneSurface, Surface>),
  2: objectWith(surface satisfies Matches<typeof surface, Surface>),
};

/** `never` unless the schema has exactly the model's fields, so a field that would not be saved fails the type check. */
type Matches<Schema extends z.ZodType, Model> = [Stored<z.output<Schema>>, Stored<Model>] extends [
  Stored<Model>,
  Stored<z.output<Schema>>,
]
  ? Schema
  : never;

type Document = Omit<Project, 'objects'> & { modifiedAt: string; objects: unknown[] };
void (documentSchema satisfies Matches<typeof documentSchema, Document>);

export function parsed<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  place: readonly (string | number)[] = [],
): Value {
  // Compiling a parser costs more than it saves, and a strict page forbids it.
  const result = schema.safeParse(value, { jitless: true });
  if (result.success) return result.data;
  const path = [...place, ...result.error.issues[0].path].join('.');
  throw damaged(`project.json has a missing or wrong value${path ? ` at ${path}` : ''}.`);
}
