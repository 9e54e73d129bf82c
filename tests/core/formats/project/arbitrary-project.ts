import { CHANNELS, type Keyframe } from '@sculpt/core/animation/keyframe';
import type { ProjectFile } from '@sculpt/core/formats/project/project-file';
import { BLEND_MODES, type PaintLayer } from '@sculpt/core/layers/layer';
import type { Surface } from '@sculpt/core/layers/surface';
import { packFaces, type Mesh } from '@sculpt/core/mesh/mesh';
import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import type { ImageAsset, Material, Texture } from '@sculpt/core/project/material';
import { FRAME_RATES, type Project, type Reference, type SceneObject } from '@sculpt/core/project/project';
import fc from 'fast-check';

/** Takes an arbitrary for every field of `Model`, so a field added to the model must be added here. */
const record = <Model>(fields: { [Key in keyof Model]-?: fc.Arbitrary<Model[Key]> }) =>
  fc.record(fields, { noNullPrototype: true }) as fc.Arbitrary<Model>;
const one = fc.constantFrom;
const some = <Item>(item: fc.Arbitrary<Item>, minLength = 0) => fc.array(item, { minLength, maxLength: 3 });
const exactly = (length: number) => ({ minLength: length, maxLength: length });

// JSON has no negative zero.
const number = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
const text = fc.oneof(fc.string({ unit: 'binary' }), one('', '\ud83d', '"\\\n', '__proto__', 'é🦖'));
const flag = fc.boolean();
const id = fc.uuid().chain((uuid) => fc.noBias(fc.nat()).map((salt) => `${uuid}-${salt}`));
const date = fc
  .date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true })
  .map((day) => day.toISOString());
const [vec2, vec3, vec4] = [
  fc.tuple(number, number),
  fc.tuple(number, number, number),
  fc.tuple(number, number, number, number),
];
const byte = fc.nat(255);
const bytes = (length: number) => fc.uint8Array(exactly(length));
const floats = (length: number) =>
  fc.float32Array({ ...exactly(length), noNaN: true, noDefaultInfinity: true });
const placed = {
  id,
  name: text,
  visible: flag,
  transform: record<SceneObject['transform']>({ position: vec3, rotation: vec4, scale: vec3 }),
};

const keyframes = fc.uniqueArray(fc.integer(), { maxLength: 4 }).chain((frames) =>
  fc.tuple(
    ...frames
      .sort((a, b) => a - b)
      .map((frame) =>
        one(...CHANNELS).chain((channel) => {
          const handles = fc.array(vec2, exactly(channel === 'rotation' ? 1 : 3));
          const value = channel === 'rotation' ? vec4 : vec3;
          return record<Keyframe>({
            id,
            channel: one(channel),
            frame: one(frame),
            value,
            inHandles: handles,
            outHandles: handles,
          });
        }),
      ),
  ),
);

function surface(materialIds: string[]): fc.Arbitrary<Surface> {
  return fc.integer({ min: 3, max: 7 }).chain((vertices) => {
    const all = Array.from({ length: vertices }, (_, vertex) => vertex);
    const layer = (canMask: boolean) =>
      record<PaintLayer>({
        id,
        name: text,
        blend: one(...BLEND_MODES),
        opacity: fc.nat(100),
        visible: flag,
        alphaLock: flag,
        colors: bytes(vertices * 4),
        mask: canMask ? fc.option(record({ values: bytes(vertices), enabled: flag })) : one(null),
      });
    const mesh = some(fc.shuffledSubarray(all, { minLength: 3 })).chain((others) => {
      const { faceStarts, corners } = packFaces([all, ...others]);
      return record<Mesh>({
        positions: floats(vertices * 3),
        faceStarts: one(faceStarts),
        corners: one(corners),
        uvs: fc.option(floats(corners.length * 2)),
        tints: fc.option(bytes(corners.length * 4)),
        slots: fc.option(fc.uint16Array({ ...exactly(others.length + 1), max: materialIds.length - 1 })),
        hardEdges: fc.option(fc.uint8Array({ ...exactly(corners.length), max: 1 })),
      });
    });
    const layers = fc.tuple(layer(false), some(layer(true))).map(([base, others]) => [base, ...others]);
    return record<Surface>({ mesh, layers, sculptMask: bytes(vertices), materialIds: one(materialIds) });
  });
}

function modifier(surfaces: fc.Arbitrary<Surface>): fc.Arbitrary<Modifier> {
  type Of<Type> = Extract<Modifier, { type: Type }>;
  const common = { id, enabled: flag };
  const result = fc.option(record({ surface: surfaces, madeFrom: text }));
  return fc.oneof(
    record<Of<'mirror'>>({ ...common, type: one('mirror'), axis: one(0, 1, 2) }),
    record<Of<'subsurf'>>({ ...common, type: one('subsurf'), levels: fc.nat(4) }),
    record<Of<'array'>>({
      ...common,
      type: one('array'),
      count: fc.integer({ min: 2, max: 50 }),
      offset: vec3,
    }),
    record<Of<'smooth'>>({
      ...common,
      type: one('smooth'),
      iterations: fc.integer({ min: 1, max: 20 }),
      factor: number,
    }),
    record<Of<'boolean'>>({
      ...common,
      type: one('boolean'),
      operation: one('combine', 'cut', 'intersect'),
      operandId: one(null, 'operand'),
      result,
    }),
    record<Of<'remesh'>>({
      ...common,
      type: one('remesh'),
      resolution: fc.integer({ min: 8, max: 512 }),
      result,
    }),
  );
}

const side = fc.integer({ min: 1, max: 8192 });
const image = record<ImageAsset>({
  id,
  role: one('texture', 'reference'),
  mimeType: one('image/png', 'image/jpeg'),
  bytes: fc.uint8Array(),
  width: side,
  height: side,
});

const project = some(image, 1).chain((images) => {
  const imageId = one(...images.map((each) => each.id));
  const wrap = one('repeat', 'clamp', 'mirror');
  const texture = record<Texture>({
    imageId,
    offset: vec2,
    rotation: number,
    scale: vec2,
    wrapU: wrap,
    wrapV: wrap,
    pixelated: flag,
  });
  const material = record<Material>({
    id,
    name: text,
    baseColor: fc.tuple(byte, byte, byte, byte),
    roughness: number,
    metallic: number,
    texture: fc.option(texture),
    alphaCutoff: fc.option(number),
  });
  return some(material, 1).chain((materials) => {
    const surfaces = surface(materials.map((each) => each.id));
    // One to a stack, which keeps the result inside the limits.
    const modifiers = fc.array(modifier(surfaces), { maxLength: 1 });
    const mesh = (ids = id) =>
      record<Extract<SceneObject, { kind: 'mesh' }>>({
        ...placed,
        id: ids,
        kind: one('mesh'),
        keyframes,
        surface: surfaces,
        modifiers,
      });
    const lens = fc.oneof(
      record({ kind: one('perspective'), fieldOfView: number }),
      record({ kind: one('orthographic'), height: number }),
    );
    const camera = record<Extract<SceneObject, { kind: 'camera' }>>({
      ...placed,
      id: one('camera'),
      kind: one('camera'),
      keyframes,
      lens,
    });
    return record<Project>({
      id,
      name: text,
      createdAt: date,
      fps: one(...FRAME_RATES),
      frameStart: fc.integer(),
      frameEnd: fc.integer(),
      activeCameraId: one(null, 'camera'),
      objects: fc
        .tuple(some(mesh()), camera, mesh(one('operand')))
        .map(([meshes, ...rest]) => [...meshes, ...rest]),
      materials: one(materials),
      images: one(images),
      references: some(record<Reference>({ ...placed, imageId, opacity: fc.nat(100) })),
    });
  });
});

export const arbitraryFile = record<ProjectFile>({
  project,
  modifiedAt: date,
  thumbnail: fc.option(fc.uint8Array()),
});
