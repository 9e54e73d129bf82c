import { Refusal } from '../../errors/refusal';
import { wait, type Job } from '../../jobs/job';
import { checkLimit } from '../../project/limits';
import { unreadable } from '../model/refusals';
import { COMPONENTS, viewAs, type Elements } from './accessors';
import type { ComponentType, Item } from './schema';

const DAMAGED = 'Its Draco-compressed data is damaged.';

/** Draco's numbers for glTF's component types. */
const DATA_TYPES = { 5120: 1, 5121: 2, 5122: 3, 5123: 4, 5124: 5, 5125: 6, 5126: 9 } as const;

interface DracoMesh {
  num_faces(): number;
  num_points(): number;
}

interface DracoAttribute {
  readonly ptr: number;
  num_components(): number;
}

interface DracoDecoder {
  DecodeArrayToMesh(bytes: Uint8Array, size: number, mesh: DracoMesh): { ok(): boolean };
  GetAttributeByUniqueId(mesh: DracoMesh, id: number): DracoAttribute;
  GetTrianglesUInt32Array(mesh: DracoMesh, size: number, address: number): boolean;
  GetAttributeDataArrayForAllPoints(
    mesh: DracoMesh,
    attribute: DracoAttribute,
    type: number,
    size: number,
    address: number,
  ): boolean;
}

export interface Draco {
  readonly HEAPU8: Uint8Array;
  readonly Decoder: new () => DracoDecoder;
  readonly Mesh: new () => DracoMesh;
  _malloc(size: number): number;
  _free(address: number): void;
  destroy(object: object): void;
}

/** A decoder's memory never shrinks, so each import makes its own and lets it go. */
export function* loadDraco(): Job<Draco> {
  const { default: createDraco } = yield* wait(import('./generated/draco.cjs'));
  yield 0;
  return (yield* wait(createDraco({ printErr: () => undefined }))) as Draco;
}

export interface DracoRequest {
  readonly name: string;
  readonly id: number;
  readonly accessor: Item<'accessors'>;
}

export interface DracoResult {
  readonly indices: Elements;
  readonly attributes: ReadonlyMap<string, Elements>;
}

export function decodeDraco(
  draco: Draco,
  packed: Uint8Array,
  requests: readonly DracoRequest[],
): DracoResult {
  try {
    return decode(draco, packed, requests);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable(DAMAGED);
  }
}

function decode(draco: Draco, packed: Uint8Array, requests: readonly DracoRequest[]): DracoResult {
  const decoder = new draco.Decoder();
  const mesh = new draco.Mesh();
  if (!decoder.DecodeArrayToMesh(packed, packed.length, mesh).ok()) throw unreadable(DAMAGED);
  checkLimit('triangles', Math.max(mesh.num_faces(), mesh.num_points() / 3));

  const copyOut = (
    count: number,
    width: number,
    componentType: ComponentType,
    fill: (size: number, address: number) => boolean,
  ): Elements => {
    const size = count * width * COMPONENTS[componentType].Values.BYTES_PER_ELEMENT;
    const address = draco._malloc(size);
    if (!fill(size, address)) throw unreadable(DAMAGED);
    const values = viewAs(componentType, draco.HEAPU8.slice(address, address + size));
    draco._free(address);
    return { values, count, width, stride: width, componentType, normalized: false };
  };
  const indices = copyOut(mesh.num_faces() * 3, 1, 5125, (size, address) =>
    decoder.GetTrianglesUInt32Array(mesh, size, address),
  );
  const attributes = new Map<string, Elements>();
  for (const { name, id, accessor } of requests) {
    const { componentType, normalized } = accessor;
    const attribute = decoder.GetAttributeByUniqueId(mesh, id);
    if (attribute.ptr === 0) continue;
    const elements = copyOut(mesh.num_points(), attribute.num_components(), componentType, (size, address) =>
      decoder.GetAttributeDataArrayForAllPoints(mesh, attribute, DATA_TYPES[componentType], size, address),
    );
    attributes.set(name, { ...elements, normalized });
  }
  draco.destroy(mesh);
  draco.destroy(decoder);
  return { indices, attributes };
}
