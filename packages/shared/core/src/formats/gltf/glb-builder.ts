import { strToU8 } from 'fflate';
import type { Job } from '../../jobs/job';
import { bytesOf } from '../../math/bytes';
import { settled, type ByteSink } from '../project/bytes';

const PIECE = 256 * 1024;
const [MAGIC, VERSION, JSON_CHUNK, BINARY_CHUNK] = [0x46546c67, 2, 0x4e4f534a, 0x004e4942];
const [UNSIGNED_SHORT, UNSIGNED_INT, FLOAT] = [5123, 5125, 5126];
const TYPES = ['', 'SCALAR', 'VEC2', 'VEC3', 'VEC4'];
export const TARGETS = { vertices: 34962, indices: 34963 } as const;

type List =
  | 'accessors'
  | 'animations'
  | 'bufferViews'
  | 'cameras'
  | 'images'
  | 'materials'
  | 'meshes'
  | 'nodes'
  | 'samplers'
  | 'textures';

interface AccessorOptions {
  readonly target?: number;
  readonly normalized?: boolean;
  readonly min?: readonly number[];
  readonly max?: readonly number[];
}

const padded = (size: number): number => Math.ceil(size / 4) * 4;
const words = (...values: number[]): Uint8Array => new Uint8Array(Uint32Array.from(values).buffer);

/** Gathers a glTF's lists, and streams its arrays as they are. glTF-Transform would copy them all in one long call. */
export class GlbBuilder {
  readonly extensions = new Set<string>();
  private readonly lists: Partial<Record<List, object[]>> = {};
  private readonly shared = new Map<string, number>();
  private readonly binary: Uint8Array[] = [];
  private binarySize = 0;

  /** Returns the item's index. Properties that are undefined are left out. */
  add(list: List, item: object): number {
    return (this.lists[list] ??= []).push(item) - 1;
  }

  /** Equal items get the same index. */
  share(list: List, item: object): number {
    const key = list + JSON.stringify(item);
    const index = this.shared.get(key) ?? this.add(list, item);
    this.shared.set(key, index);
    return index;
  }

  addView(array: ArrayBufferView, target?: number): number {
    const { byteLength } = array;
    const index = this.add('bufferViews', { buffer: 0, byteOffset: this.binarySize, byteLength, target });
    this.binary.push(bytesOf(array));
    this.binarySize += padded(byteLength);
    return index;
  }

  addAccessor(
    values: Float32Array | Uint32Array | Uint16Array,
    width: number,
    options: AccessorOptions = {},
  ): number {
    const { target, ...more } = options;
    return this.add('accessors', {
      bufferView: this.addView(values, target),
      componentType:
        values instanceof Float32Array
          ? FLOAT
          : values instanceof Uint32Array
            ? UNSIGNED_INT
            : UNSIGNED_SHORT,
      count: values.length / width,
      type: TYPES[width],
      ...more,
    });
  }

  /** Every node is a root of the one scene. */
  *write(sceneName: string, sink: ByteSink): Job<void> {
    const json = strToU8(
      JSON.stringify({
        asset: { version: '2.0', generator: '3D Modeling Sculpting' },
        extensionsUsed: this.extensions.size > 0 ? [...this.extensions] : undefined,
        scene: 0,
        scenes: [{ name: sceneName, nodes: this.lists.nodes?.map((_, index) => index) }],
        buffers: [{ byteLength: this.binarySize }],
        ...this.lists,
      }),
    );
    const jsonSize = padded(json.length);
    const size = 28 + jsonSize + this.binarySize;
    const pieces = [
      words(MAGIC, VERSION, size, jsonSize, JSON_CHUNK),
      json,
      strToU8(' '.repeat(jsonSize - json.length)),
      words(this.binarySize, BINARY_CHUNK),
      ...this.binary.flatMap((view) => [view, new Uint8Array(padded(view.length) - view.length)]),
    ];
    let written = 0;
    for (const piece of pieces) {
      for (let at = 0; at < piece.length; at += PIECE) {
        const slice = piece.slice(at, at + PIECE);
        written += slice.length;
        yield* settled(sink(slice));
        yield written / size;
      }
    }
  }
}
