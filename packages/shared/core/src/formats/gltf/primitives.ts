import { stage, type Job } from '../../jobs/job';
import { renumberByUse } from '../../mesh/weld/loose-mesh';
import { unreadable } from '../model/refusals';
import { floatsOf, readAccessor, type Elements } from './accessors';
import { decodeDraco, loadDraco, type Draco, type DracoResult } from './draco';
import type { GltfFile } from './gltf-file';
import type { Primitive } from './schema';
import { isTriangleMode, listTriangles, trianglesIn } from './triangles';

const USED_ATTRIBUTE = /^(POSITION|NORMAL|COLOR_0|(TEXCOORD|JOINTS|WEIGHTS)_\d+)$/;
/** These are fractions whether or not their accessor says so. */
const ALWAYS_NORMALIZED = /^(COLOR|WEIGHTS)_/;

/** One primitive's triangles, and its attributes as floats, a row per point. None is to be written to. */
export interface PrimitiveData {
  readonly corners: Uint32Array;
  /** Null when the primitive has no such attribute. */
  attribute(name: string, width: number): Job<Float32Array | null>;
  /** For the accessors of morph targets. */
  accessor(at: number, width: number): Job<Float32Array>;
}

export function hasTriangles({ mode, attributes }: Primitive): boolean {
  return isTriangleMode(mode) && attributes.POSITION !== undefined;
}

/** From the JSON alone, so that a model past the limits is refused before it is decoded. */
export function statedTriangles(file: GltfFile, primitive: Primitive): number {
  return trianglesIn(
    primitive.mode,
    file.item('accessors', primitive.indices ?? primitive.attributes.POSITION).count,
  );
}

export class PrimitiveReader {
  private readonly file: GltfFile;
  private draco: Draco | null = null;
  private scratch = new Uint32Array(0);

  constructor(file: GltfFile) {
    this.file = file;
  }

  /** `owner` names the mesh in messages. */
  *read(primitive: Primitive, owner: string): Job<PrimitiveData> {
    const { file } = this;
    const decoded = yield* stage(0, 0.5, this.decompress(primitive));
    function* elementsOf(name: string): Job<Elements | null> {
      const at = primitive.attributes[name];
      if (at === undefined) return null;
      const packed = decoded?.attributes.get(name);
      if (packed) return packed;
      const { bufferView, sparse } = file.item('accessors', at);
      return decoded && typeof bufferView !== 'number' && !sparse ? null : yield* readAccessor(file, at);
    }
    const positions = yield* stage(0.5, 0.7, elementsOf('POSITION'));
    if (!positions) throw unreadable(`${owner} has no positions.`);
    const { count } = positions;
    const stored =
      !decoded && typeof primitive.indices === 'number' ? yield* readAccessor(file, primitive.indices) : null;
    if (stored && stored.width > 1) throw unreadable(`${owner} has indices that are not single numbers.`);
    const mode = decoded ? 4 : primitive.mode;
    let corners = yield* stage(0.7, 1, listTriangles(mode, decoded?.indices ?? stored, count, owner));

    // Many primitives may each draw a little of one long list of points.
    let rows: Uint32Array | null = null;
    if (corners.length < 2 * count && corners.length !== count) {
      if (this.scratch.length < count) this.scratch = new Uint32Array(count);
      corners = corners.slice();
      rows = yield* renumberByUse(corners, this.scratch);
    }
    const toFloats = (elements: Elements, name: string, width: number): Job<Float32Array> => {
      if (elements.count < count)
        throw unreadable(`${owner} has ${count} positions but ${elements.count} of ${name}.`);
      if (elements.width < width) throw unreadable(`${owner} has too few numbers in each ${name}.`);
      const normalized = elements.normalized || ALWAYS_NORMALIZED.test(name);
      const values = elements.values.subarray(0, count * elements.stride);
      return floatsOf({ ...elements, values, count, normalized }, width, rows);
    };
    return {
      corners,
      *attribute(name, width) {
        const elements = name === 'POSITION' ? positions : yield* elementsOf(name);
        return elements && (yield* toFloats(elements, name, width));
      },
      *accessor(at, width) {
        return yield* toFloats(yield* readAccessor(file, at), 'morph target', width);
      },
    };
  }

  private *decompress(primitive: Primitive): Job<DracoResult | null> {
    const packed = primitive.extensions?.KHR_draco_mesh_compression;
    if (!packed) return null;
    const requests = Object.entries(packed.attributes)
      .filter(([name]) => USED_ATTRIBUTE.test(name) && primitive.attributes[name] !== undefined)
      .map(([name, id]) => ({ name, id, accessor: this.file.item('accessors', primitive.attributes[name]) }));
    const bytes = yield* this.file.view(packed.bufferView);
    this.draco ??= yield* loadDraco();
    yield 0.1;
    return decodeDraco(this.draco, bytes, requests);
  }
}
