import { inChunks, stage, type Job } from '../jobs/job';
import type { Mesh } from '../mesh/mesh';
import { NEW_HARD_EDGE, type Rebuild, type Weights } from '../mesh/rebuild';
import { orderSpatially } from '../mesh/spatial-order';
import type { PaintLayer } from './layer';
import type { Surface } from './surface';

const CHUNK = 16_384;

export interface Remapped {
  readonly surface: Surface;
  /** For each vertex of the new surface, its number in the `Rebuild`. Faces and corners keep their numbers. */
  readonly order: Uint32Array;
}

/** Carries layers, masks, UVs, tints, materials and hard edges over a change of topology. */
export function* remapSurface(surface: Surface, rebuild: Rebuild): Job<Remapped> {
  const { mesh: geometry, order } = yield* stage(0, 0.3, orderSpatially(rebuild));
  const mesh = yield* stage(0.3, 0.6, remapMesh(surface.mesh, geometry));
  const weights = rebuild.vertexWeights;
  const layers: PaintLayer[] = [];
  const share = 0.35 / surface.layers.length;
  for (const layer of surface.layers) {
    const from = 0.6 + layers.length * share;
    layers.push(yield* stage(from, from + share, remapLayer(layer, weights, order)));
  }
  const sculptMask = yield* stage(0.95, 1, blendBytes(surface.sculptMask, weights, order));
  return { surface: { ...surface, mesh, layers, sculptMask }, order };
}

function* remapMesh(old: Mesh, rebuild: Rebuild): Job<Mesh> {
  const { positions, faceStarts, corners, cornerWeights, faceSources, edgeSources } = rebuild;
  const { slots, hardEdges } = old;
  if ((old.uvs || old.tints) && !cornerWeights) throw new Error('UVs and tints need corner weights.');
  const isHard = (source: number): number => (source === NEW_HARD_EDGE ? 1 : (hardEdges?.[source] ?? 0));
  return {
    positions,
    faceStarts,
    corners,
    uvs: old.uvs && cornerWeights && (yield* stage(0, 0.6, blendUvs(old.uvs, cornerWeights))),
    tints: old.tints && cornerWeights && (yield* stage(0.6, 1, blendColors(old.tints, cornerWeights, null))),
    slots: slots && Uint16Array.from(faceSources, (face) => slots[face]),
    hardEdges: hardEdges || edgeSources.includes(NEW_HARD_EDGE) ? Uint8Array.from(edgeSources, isHard) : null,
  };
}

function* remapLayer(layer: PaintLayer, weights: Weights, order: Uint32Array): Job<PaintLayer> {
  const colors = yield* stage(0, 0.7, blendColors(layer.colors, weights, order));
  if (!layer.mask) return { ...layer, colors };
  const values = yield* stage(0.7, 1, blendBytes(layer.mask.values, weights, order));
  return { ...layer, colors, mask: { ...layer.mask, values } };
}

/** Colour is weighted by alpha, so that paint gets no dark fringe from its transparent neighbours. */
function* blendColors(old: Uint8Array, weights: Weights, order: Uint32Array | null): Job<Uint8Array> {
  const { starts, sources, shares } = weights;
  const blended = new Uint8Array((starts.length - 1) * 4);
  yield* inChunks(starts.length - 1, CHUNK, (start, end) => {
    for (let element = start; element < end; element++) {
      const row = order ? order[element] : element;
      let red = 0;
      let green = 0;
      let blue = 0;
      let alpha = 0;
      for (let i = starts[row], last = starts[row + 1]; i < last; i++) {
        const at = sources[i] * 4;
        const weight = shares[i] * old[at + 3];
        if (weight === 0) continue;
        red += old[at] * weight;
        green += old[at + 1] * weight;
        blue += old[at + 2] * weight;
        alpha += weight;
      }
      if (alpha === 0) continue;
      blended[element * 4] = red / alpha + 0.5;
      blended[element * 4 + 1] = green / alpha + 0.5;
      blended[element * 4 + 2] = blue / alpha + 0.5;
      blended[element * 4 + 3] = alpha + 0.5;
    }
  });
  return blended;
}

function* blendBytes(
  old: Uint8Array,
  { starts, sources, shares }: Weights,
  order: Uint32Array,
): Job<Uint8Array> {
  const blended = new Uint8Array(order.length);
  yield* inChunks(order.length, CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) {
      const row = order[vertex];
      let sum = 0.5;
      for (let i = starts[row], last = starts[row + 1]; i < last; i++) sum += old[sources[i]] * shares[i];
      blended[vertex] = sum;
    }
  });
  return blended;
}

function* blendUvs(old: Float32Array, { starts, sources, shares }: Weights): Job<Float32Array> {
  const blended = new Float32Array((starts.length - 1) * 2);
  yield* inChunks(starts.length - 1, CHUNK, (start, end) => {
    for (let corner = start; corner < end; corner++) {
      let u = 0;
      let v = 0;
      for (let i = starts[corner], last = starts[corner + 1]; i < last; i++) {
        u += old[sources[i] * 2] * shares[i];
        v += old[sources[i] * 2 + 1] * shares[i];
      }
      blended[corner * 2] = u;
      blended[corner * 2 + 1] = v;
    }
  });
  return blended;
}
