import { inChunks, stage, type Job } from '../jobs/job';
import { vertexCount, type Mesh } from '../mesh/mesh';
import { countingUp, NEW_HARD_EDGE, type Rebuild } from '../mesh/rebuild';
import { orderSpatially } from '../mesh/spatial-order';
import { blendBytes, blendColors, blendUvs, type Blend } from './interpolate';
import type { PaintLayer } from './layer';
import type { Surface } from './surface';

const CHUNK = 262_144;

export interface Remapped {
  readonly surface: Surface;
  /** For each vertex of the new surface, its number in the `Rebuild`. Faces and corners keep their numbers. */
  readonly order: Uint32Array;
}

export type Paint = Pick<Surface, 'layers' | 'sculptMask'>;

/** Carries layers, masks, UVs, tints, materials and hard edges over a change of topology. */
export function* remapSurface(surface: Surface, rebuild: Rebuild): Job<Remapped> {
  const { mesh, blend } = yield* stage(0, 0.5, remapMesh(surface.mesh, rebuild));
  const paint = yield* stage(0.5, 1, remapPaint(surface, blend));
  let { order } = blend;
  return {
    surface: { ...surface, ...paint, mesh },
    get order(): Uint32Array {
      return (order ??= countingUp(vertexCount(mesh)));
    },
  };
}

/** The first half of `remapSurface`: the new mesh, and the blend that takes per-vertex values to it. */
export function* remapMesh(old: Mesh, rebuild: Rebuild): Job<{ mesh: Mesh; blend: Blend }> {
  const { mesh: geometry, order } = rebuild.isOrdered
    ? { mesh: rebuild, order: null }
    : yield* stage(0, 0.5, orderSpatially(rebuild));
  const byCorner = (): Blend => {
    if (!rebuild.cornerWeights) throw new Error('UVs and tints need corner weights.');
    return { ...rebuild.cornerWeights, order: null };
  };
  const mesh = {
    positions: geometry.positions,
    faceStarts: geometry.faceStarts,
    corners: geometry.corners,
    uvs: old.uvs && (rebuild.blendedUvs ?? (yield* stage(0.5, 0.75, blendUvs(old.uvs, byCorner())))),
    tints: old.tints && (yield* stage(0.75, 0.9, blendColors(old.tints, byCorner()))),
    slots: old.slots && (yield* stage(0.9, 0.92, remapSlots(old.slots, rebuild.faceSources))),
    hardEdges: yield* stage(0.92, 1, remapHardEdges(old.hardEdges, rebuild.edgeSources)),
  };
  return { mesh, blend: { ...rebuild.vertexWeights, order } };
}

/** The second half of `remapSurface`. Arrays that are keys of `done` are not blended again. */
export function* remapPaint(
  paint: Paint,
  blend: Blend,
  done: ReadonlyMap<Uint8Array, Uint8Array> = new Map(),
): Job<Paint> {
  const total = paintArrays(paint).length;
  let begun = 0;
  function* carry(old: Uint8Array, blendArray: typeof blendBytes): Job<Uint8Array> {
    begun++;
    return done.get(old) ?? (yield* stage((begun - 1) / total, begun / total, blendArray(old, blend)));
  }
  const layers: PaintLayer[] = [];
  for (const layer of paint.layers) {
    const colors = yield* carry(layer.colors, blendColors);
    const mask = layer.mask && { ...layer.mask, values: yield* carry(layer.mask.values, blendBytes) };
    layers.push({ ...layer, colors, mask });
  }
  return { layers, sculptMask: yield* carry(paint.sculptMask, blendBytes) };
}

/** Every per-vertex array of the paint, in an order that a remap keeps. */
export function paintArrays({ layers, sculptMask }: Paint): Uint8Array[] {
  return [...layers.flatMap(({ colors, mask }) => (mask ? [colors, mask.values] : [colors])), sculptMask];
}

function* remapSlots(old: Uint16Array, faceSources: Uint32Array): Job<Uint16Array> {
  const slots = new Uint16Array(faceSources.length);
  yield* inChunks(slots.length, CHUNK, (start, end) => {
    for (let face = start; face < end; face++) slots[face] = old[faceSources[face]];
  });
  return slots;
}

function* remapHardEdges(old: Uint8Array | null, edgeSources: Int32Array): Job<Uint8Array | null> {
  let hardEdges: Uint8Array | null = null;
  const count = edgeSources.length;
  yield* inChunks(count, CHUNK, (start, end) => {
    for (let corner = start; corner < end; corner++) {
      const source = edgeSources[corner];
      const isHard = source < 0 ? source === NEW_HARD_EDGE : old !== null && old[source] === 1;
      if (isHard) (hardEdges ??= new Uint8Array(count))[corner] = 1;
    }
  });
  return hardEdges;
}
