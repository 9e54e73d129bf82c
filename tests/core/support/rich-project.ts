import type { Keyframe } from '@sculpt/core/animation/keyframe';
import type { ProjectFile } from '@sculpt/core/formats/project/project-file';
import { BLEND_MODES } from '@sculpt/core/layers/layer';
import type { Surface } from '@sculpt/core/layers/surface';
import { packFaces } from '@sculpt/core/mesh/mesh';
import { IDENTITY_TRANSFORM } from '@sculpt/core/math/transform';
import type { Project } from '@sculpt/core/project/project';

/** One orange pixel. */
// prettier-ignore
export const TINY_PNG = Uint8Array.of(
  137, 80, 78, 71, 13, 10, 26, 10, 0, 0, 0, 13, 73, 72, 68, 82, 0, 0, 0, 1, 0, 0, 0, 1, 8, 6, 0, 0, 0, 31, 21, 196, 137,
  0, 0, 0, 13, 73, 68, 65, 84, 120, 156, 99, 248, 223, 195, 240, 31, 0, 6, 164, 2, 139, 27, 87, 196, 59,
  0, 0, 0, 0, 73, 69, 78, 68, 174, 66, 96, 130,
);

const counting = (length: number, from: number) => Uint8Array.from({ length }, (_, i) => from + i * 7);

/** A pyramid with every optional array, and a layer in each blend mode. */
function pyramid(height: number): Surface {
  const faces = [
    [3, 2, 1, 0],
    [0, 1, 4],
    [1, 2, 4],
    [2, 3, 4],
    [3, 0, 4],
  ];
  return {
    mesh: {
      positions: Float32Array.of(-1, 0, 1, 1, 0, 1, 1, 0, -1, -1, 0, -1, 0, height, 0),
      ...packFaces(faces),
      uvs: Float32Array.from({ length: 32 }, (_, i) => i / 32),
      tints: counting(64, 3),
      slots: Uint16Array.of(1, 0, 0, 1, 0),
      hardEdges: new Uint8Array(16).fill(1),
    },
    layers: BLEND_MODES.map((blend, index) => ({
      id: `layer-${index}`,
      name: index === 0 ? 'Base' : `Coat ${index}`,
      blend,
      opacity: 100 - index * 15,
      visible: index !== 2,
      alphaLock: index === 3,
      colors: counting(20, index * 31),
      mask: index % 2 === 1 ? { values: counting(5, index * 50), enabled: index === 1 } : null,
    })),
    sculptMask: counting(5, 9),
    materialIds: ['clay', 'decal'],
  };
}

function key(channel: Keyframe['channel'], frame: number, value: number[]): Keyframe {
  const handles = (rise: number) =>
    value.slice(0, channel === 'rotation' ? 1 : 3).map(() => [0.25, rise] as const);
  return {
    id: `${channel}-${frame}`,
    channel,
    frame,
    value,
    inHandles: handles(-0.125),
    outHandles: handles(0.5),
  };
}

/** A small project that uses every part of the model. The frozen fixtures hold it, so its values must not change. */
export function richProject(name = 'Pyramid'): Project {
  const placed = { visible: true, transform: IDENTITY_TRANSFORM };
  const image = { mimeType: 'image/png', width: 1, height: 1 } as const;
  return {
    id: 'rich-project',
    name,
    createdAt: '2027-01-01T10:00:00.000Z',
    fps: 24,
    frameStart: 2,
    frameEnd: 48,
    activeCameraId: 'camera',
    objects: [
      {
        kind: 'mesh',
        id: 'pyramid',
        name: 'Pyramid',
        visible: true,
        transform: { position: [0.5, -0.25, 0.1], rotation: [0, 0.6, 0, 0.8], scale: [1, 2, 1] },
        keyframes: [
          key('position', 2, [0, 0, 0]),
          key('rotation', 12, [0, 0.8, 0, 0.6]),
          key('position', 24, [1, 2, 3]),
          key('scale', 48, [2, 2, 2]),
        ],
        surface: pyramid(1.5),
        modifiers: [
          { id: 'm1', type: 'mirror', enabled: false, axis: 2 },
          { id: 'm2', type: 'subsurf', enabled: true, levels: 1 },
          { id: 'm3', type: 'array', enabled: true, count: 2, offset: [2.5, 0, 0] },
          { id: 'm4', type: 'smooth', enabled: true, iterations: 2, factor: 0.25 },
          {
            id: 'm5',
            type: 'boolean',
            enabled: false,
            operation: 'cut',
            operandId: 'cutter',
            result: { surface: pyramid(1), madeFrom: 'abc' },
          },
          { id: 'm6', type: 'remesh', enabled: false, resolution: 32, result: null },
        ],
      },
      {
        ...placed,
        kind: 'mesh',
        id: 'cutter',
        name: 'Cutter',
        visible: false,
        keyframes: [],
        surface: pyramid(3),
        modifiers: [],
      },
      {
        ...placed,
        kind: 'camera',
        id: 'camera',
        name: 'Camera',
        keyframes: [key('position', 2, [0, 1, 8])],
        lens: { kind: 'perspective', fieldOfView: 40 },
      },
      {
        ...placed,
        kind: 'camera',
        id: 'plan',
        name: 'Plan',
        keyframes: [],
        lens: { kind: 'orthographic', height: 6 },
      },
    ],
    materials: [
      {
        id: 'clay',
        name: 'Clay',
        baseColor: [200, 120, 90, 255],
        roughness: 0.7,
        metallic: 0,
        texture: null,
        alphaCutoff: null,
      },
      {
        id: 'decal',
        name: 'Decal',
        baseColor: [255, 255, 255, 255],
        roughness: 0.2,
        metallic: 1,
        texture: {
          imageId: 'spot',
          offset: [0.5, 0],
          rotation: 0.25,
          scale: [2, 3],
          wrapU: 'mirror',
          wrapV: 'clamp',
          pixelated: true,
        },
        alphaCutoff: 0.5,
      },
    ],
    images: [
      { ...image, id: 'spot', role: 'texture', bytes: TINY_PNG.slice() },
      { ...image, id: 'sketch', role: 'reference', bytes: TINY_PNG.slice() },
    ],
    references: [{ ...placed, id: 'front', name: 'Front', imageId: 'sketch', opacity: 60 }],
  };
}

export function fileOf(project: Project): ProjectFile {
  return { project, modifiedAt: '2027-01-02T12:30:00.000Z', thumbnail: TINY_PNG };
}
