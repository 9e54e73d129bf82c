import { inChunks, type Job } from '../../jobs/job';
import { checkLimit } from '../../project/limits';
import { unreadable } from '../model/refusals';
import type { GltfFile } from './gltf-file';
import type { ComponentType, Item } from './schema';

const CHUNK = 32_768;
const WIDTHS = { SCALAR: 1, VEC2: 2, VEC3: 3, VEC4: 4, MAT4: 16 } as const;

export const FLOAT = 5126;

/** Each component type's array, and the value that stands for 1 when it is normalized. */
export const COMPONENTS = {
  5120: { Values: Int8Array, one: 127 },
  5121: { Values: Uint8Array, one: 255 },
  5122: { Values: Int16Array, one: 32_767 },
  5123: { Values: Uint16Array, one: 65_535 },
  5124: { Values: Int32Array, one: 2 ** 31 - 1 },
  5125: { Values: Uint32Array, one: 2 ** 32 - 1 },
  5126: { Values: Float32Array, one: 1 },
} as const;

type Components = Int8Array | Uint8Array | Int16Array | Uint16Array | Int32Array | Uint32Array | Float32Array;

/** Elements as they are stored, `stride` components apart. They may be the file's own bytes: never write to them. */
export interface Elements {
  readonly values: Components;
  readonly count: number;
  readonly width: number;
  readonly stride: number;
  readonly componentType: ComponentType;
  readonly normalized: boolean;
}

export function viewAs(componentType: ComponentType, bytes: Uint8Array): Components {
  const { Values } = COMPONENTS[componentType];
  const size = Values.BYTES_PER_ELEMENT;
  const aligned = bytes.byteOffset % size === 0 ? bytes : new Uint8Array(bytes);
  return new Values(aligned.buffer as ArrayBuffer, aligned.byteOffset, Math.floor(aligned.length / size));
}

export function* readAccessor(file: GltfFile, at: number): Job<Elements> {
  const accessor = file.item('accessors', at);
  const { bufferView, byteOffset, componentType, normalized, count, type, sparse } = accessor;
  const width = WIDTHS[type];
  const layout = { count, width, componentType, normalized };
  let elements: Elements;
  if (typeof bufferView === 'number')
    elements = yield* storedElements(file, at, bufferView, byteOffset, layout);
  else {
    checkLimit('vertices', count);
    elements = { ...layout, stride: width, values: new COMPONENTS[componentType].Values(count * width) };
  }
  return sparse ? yield* withSparse(file, at, sparse, elements) : elements;
}

function* storedElements(
  file: GltfFile,
  accessor: number,
  view: number,
  start: number,
  layout: Omit<Elements, 'values' | 'stride'>,
): Job<Elements> {
  const { count, width, componentType } = layout;
  const size = COMPONENTS[componentType].Values.BYTES_PER_ELEMENT;
  const bytes = yield* file.view(view);
  const stride = (file.item('bufferViews', view).byteStride || width * size) / size;
  if (stride < width || !Number.isInteger(stride))
    throw unreadable(`Its accessors[${accessor}] does not fit the stride of bufferViews[${view}].`);
  const end = count === 0 ? start : start + ((count - 1) * stride + width) * size;
  if (end > bytes.length)
    throw unreadable(
      `Its accessors[${accessor}] needs ${end} bytes of a buffer view that has ${bytes.length}.`,
    );
  return { ...layout, stride, values: viewAs(componentType, bytes.subarray(start, end)) };
}

function* withSparse(
  file: GltfFile,
  at: number,
  { count, indices, values }: NonNullable<Item<'accessors'>['sparse']>,
  base: Elements,
): Job<Elements> {
  const { width, stride } = base;
  const placeLayout = { count, width: 1, componentType: indices.componentType, normalized: false };
  const places = yield* storedElements(file, at, indices.bufferView, indices.byteOffset, placeLayout);
  const changes = yield* storedElements(file, at, values.bufferView, values.byteOffset, { ...base, count });
  const changed = base.values.slice();
  yield* inChunks(count, CHUNK, (start, end) => {
    for (let change = start; change < end; change++) {
      const element = places.values[change * places.stride];
      if (element >= base.count)
        throw unreadable(`Its accessors[${at}] changes element ${element} of ${base.count}.`);
      for (let i = 0; i < width; i++)
        changed[element * stride + i] = changes.values[change * changes.stride + i];
    }
  });
  return { ...base, values: changed };
}

/** The first `width` components of each element, or of those in `rows`. Not to be written to. */
export function* floatsOf(
  elements: Elements,
  width: number,
  rows: Uint32Array | null = null,
): Job<Float32Array> {
  const { values, stride, componentType, normalized } = elements;
  if (values instanceof Float32Array && stride === width && !rows) return values;
  const count = rows ? rows.length : elements.count;
  const one = normalized ? COMPONENTS[componentType].one : 1;
  const floats = new Float32Array(count * width);
  yield* inChunks(count, CHUNK, (start, end) => {
    for (let element = start, to = start * width; element < end; element++) {
      let from = (rows === null ? element : rows[element]) * stride;
      for (const last = from + width; from < last; from++) floats[to++] = values[from] / one;
    }
  });
  return floats;
}
