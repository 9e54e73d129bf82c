// Writes small OBJ and glTF files for the import tests and benchmarks. It runs on Hermes too.
import { joinBytes } from '@sculpt/core/formats/project/bytes';
import { bytesOf } from '@sculpt/core/math/bytes';
import { strFromU8, strToU8 } from 'fflate';

type Values = Int8Array | Uint8Array | Int16Array | Uint16Array | Uint32Array | Float32Array;
// eslint-disable-next-line @typescript-eslint/no-explicit-any
type Json = Record<string, any>;

const COMPONENT_TYPES = new Map<unknown, number>([
  [Int8Array, 5120],
  [Uint8Array, 5121],
  [Int16Array, 5122],
  [Uint16Array, 5123],
  [Uint32Array, 5125],
  [Float32Array, 5126],
]);
const TYPES: Record<number, string> = { 1: 'SCALAR', 2: 'VEC2', 3: 'VEC3', 4: 'VEC4', 16: 'MAT4' };

const padded = (bytes: Uint8Array, filler = 0) =>
  joinBytes([bytes, new Uint8Array(-bytes.length & 3).fill(filler)]);

export class GltfWriter {
  readonly json: Json = { asset: { version: '2.0' }, scenes: [{ nodes: [] }] };
  private readonly pieces: Uint8Array[] = [];
  private size = 0;

  add(list: string, item: Json): number {
    return (this.json[list] ??= []).push(item) - 1;
  }

  view(values: ArrayBufferView, more: Json = {}): number {
    const piece = padded(bytesOf(values));
    const view = { buffer: 0, byteOffset: this.size, byteLength: values.byteLength, ...more };
    this.pieces.push(piece);
    this.size += piece.length;
    return this.add('bufferViews', view);
  }

  /** A plain list is stored as floats. */
  accessor(list: Values | number[], width: number, more: Json = {}): number {
    const values = Array.isArray(list) ? Float32Array.from(list) : list;
    const componentType = COMPONENT_TYPES.get(values.constructor);
    const count = values.length / width;
    return this.add('accessors', {
      bufferView: this.view(values),
      componentType,
      count,
      type: TYPES[width],
      ...more,
    });
  }

  primitive(points: Values | number[], indices: Values | number[] | null, more: Json = {}): Json {
    return {
      ...more,
      attributes: { POSITION: this.accessor(points, 3), ...more.attributes },
      indices: indices
        ? this.accessor(Array.isArray(indices) ? Uint16Array.from(indices) : indices, 1)
        : undefined,
    };
  }

  /** Adds a node to the scene. */
  root(node: Json): number {
    const index = this.add('nodes', node);
    this.json.scenes[0].nodes.push(index);
    return index;
  }

  /** Adds a mesh, and a node that shows it. */
  show(primitives: Json | Json[], node: Json = {}): this {
    this.root({ mesh: this.add('meshes', { primitives: [primitives].flat() }), ...node });
    return this;
  }

  texture(image: Uint8Array, more: Json = {}): number {
    return this.add('textures', { source: this.add('images', { bufferView: this.view(image) }), ...more });
  }

  glb(): Uint8Array {
    const json = padded(strToU8(JSON.stringify({ buffers: [{ byteLength: this.size }], ...this.json })), 32);
    const words = (...values: number[]) => bytesOf(Uint32Array.from(values));
    const header = words(0x46546c67, 2, 28 + json.length + this.size, json.length, 0x4e4f534a);
    return joinBytes([header, json, words(this.size, 0x004e4942), ...this.pieces]);
  }

  gltf(): string {
    const uri = `data:application/octet-stream;base64,${btoa(strFromU8(joinBytes(this.pieces), true))}`;
    return JSON.stringify({ buffers: [{ byteLength: this.size, uri }], ...this.json }, null, 2);
  }
}

/** The unit cube's points, and its sides wound outward. */
export const CUBE_POINTS = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((bits) => [bits & 1, (bits >> 1) & 1, bits >> 2]);
// prettier-ignore
export const CUBE_QUADS = [[0, 2, 3, 1], [4, 5, 7, 6], [0, 1, 5, 4], [2, 6, 7, 3], [0, 4, 6, 2], [1, 3, 7, 5]];
export const CUBE_TRIANGLES = CUBE_QUADS.flatMap(([a, b, c, d]) => [a, b, c, a, c, d]);

/** The cube's `v` and `f` lines. Its faces count back, so that it can follow anything. */
export function cubeLines(place = (point: number[]): unknown[] => point) {
  const points = [0, 1, 2, 3, 4, 5, 6, 7].map((at) => place(CUBE_POINTS.slice(at * 3, at * 3 + 3)));
  return {
    vertices: points.map((point) => `v ${point.join(' ')}`),
    faces: CUBE_QUADS.map((quad) => `f ${quad.map((vertex) => vertex - 8).join(' ')}`),
  };
}

export function cubeObj(place?: (point: number[]) => unknown[]): string {
  return `${Object.values(cubeLines(place)).flat().join('\n')}\n`;
}

/** Only a PNG's header, which is all that import reads. */
export function pngHeader(width: number, height: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(33));
  [0x89504e47, 0x0d0a1a0a, 13, 0x49484452, width, height].forEach((word, at) => view.setUint32(at * 4, word));
  return bytesOf(view);
}
