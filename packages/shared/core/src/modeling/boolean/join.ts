import { hasPaint, type PaintLayer } from '../../layers/layer';
import type { Paint } from '../../layers/remap';
import type { Surface } from '../../layers/surface';
import { transformPositions, type Matrix } from '../../math/transform';
import { faceCount, vertexCount, type Mesh } from '../../mesh/mesh';

type Values = Uint8Array | Uint16Array | Uint32Array | Float32Array;

/** One array after the other. A number stands for that many of `blank`. */
function joined<Joined extends Values>(
  Kind: new (size: number) => Joined,
  first: Values | number,
  second: Values | number,
  blank = 0,
): Joined {
  const sizeOf = (part: Values | number): number => (typeof part === 'number' ? part : part.length);
  const all = new Kind(sizeOf(first) + sizeOf(second));
  all.fill(blank);
  if (typeof first !== 'number') all.set(first);
  if (typeof second !== 'number') all.set(second, sizeOf(first));
  return all;
}

export function joinMaterials(first: Surface, second: Surface): string[] {
  const own = first.materialIds;
  return [...own, ...new Set(second.materialIds.filter((id) => !own.includes(id)))];
}

/** Both meshes in one, the first's vertices, faces and corners first. `placement` takes the second into its space. */
export function joinMeshes(first: Surface, second: Surface, placement: Matrix): Mesh {
  const [a, b] = [first.mesh, second.mesh];
  const [vertices, corners, otherCorners] = [vertexCount(a), a.corners.length, b.corners.length];
  const materials = joinMaterials(first, second);
  const newSlots = second.materialIds.map((id) => materials.indexOf(id));
  const otherSlots = (b.slots ?? new Uint16Array(faceCount(b))).map((slot) => newSlots[slot]);
  return {
    positions: joined(Float32Array, a.positions, transformPositions(placement, b.positions)),
    faceStarts: joined(
      Uint32Array,
      a.faceStarts,
      b.faceStarts.subarray(1).map((start) => start + corners),
    ),
    corners: joined(
      Uint32Array,
      a.corners,
      b.corners.map((vertex) => vertex + vertices),
    ),
    uvs: (a.uvs ?? b.uvs) && joined(Float32Array, a.uvs ?? corners * 2, b.uvs ?? otherCorners * 2),
    tints:
      (a.tints ?? b.tints) && joined(Uint8Array, a.tints ?? corners * 4, b.tints ?? otherCorners * 4, 255),
    slots: materials.length > 1 ? joined(Uint16Array, a.slots ?? faceCount(a), otherSlots) : null,
    hardEdges:
      (a.hardEdges ?? b.hardEdges) && joined(Uint8Array, a.hardEdges ?? corners, b.hardEdges ?? otherCorners),
  };
}

/**
 * The paint of the joined mesh, which looks on each part as it did. The second's Base goes into the first's when
 * they are set alike, and its other painted layers go on top, clear over the first part.
 */
export function joinPaint(first: Paint, second: Paint): Paint {
  const [size, otherSize] = [first.sculptMask.length, second.sculptMask.length];
  const spread = (layer: PaintLayer, own?: PaintLayer, other?: PaintLayer): PaintLayer => ({
    ...layer,
    colors: joined(Uint8Array, own?.colors ?? size * 4, other?.colors ?? otherSize * 4),
    mask: layer.mask && {
      ...layer.mask,
      values: joined(Uint8Array, own?.mask?.values ?? size, other?.mask?.values ?? otherSize, 255),
    },
  });
  const [base, otherBase] = [first.layers[0], second.layers[0]];
  const isBaseShared = (['blend', 'opacity', 'visible'] as const).every(
    (key) => base[key] === otherBase[key],
  );
  const layers = first.layers.map((layer) =>
    spread(layer, layer, layer === base && isBaseShared ? otherBase : undefined),
  );
  for (const layer of second.layers.slice(isBaseShared ? 1 : 0).filter(hasPaint)) {
    let { id } = layer;
    while (layers.some((taken) => taken.id === id)) id += '+';
    layers.push({ ...spread(layer, undefined, layer), id });
  }
  return { layers, sculptMask: joined(Uint8Array, first.sculptMask, second.sculptMask) };
}
