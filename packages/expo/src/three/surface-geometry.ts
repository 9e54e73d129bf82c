import { DrawnArray, type VertexValues } from '@sculpt/core/draw/drawn-array';
import { writeFanNormals } from '@sculpt/core/draw/fans';
import type { DrawLayout } from '@sculpt/core/draw/layout';
import { mergeRanges } from '@sculpt/core/draw/ranges';
import type { Composite } from '@sculpt/core/layers/composite';
import { type Bounds, boundsOf, unite } from '@sculpt/core/math/bounds';
import { distance, length, lerp, subtract, type Vec3 } from '@sculpt/core/math/vector';
import { edgesOf } from '@sculpt/core/mesh/edges';
import type { Mesh, VertexRanges } from '@sculpt/core/mesh/mesh';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { BufferAttribute, BufferGeometry, DynamicDrawUsage, Sphere } from 'three';

/** The vertices that strokes have written since the last frame. */
export type Written = Record<'shape' | 'paint' | 'mask', number[]>;

/** A mesh that lies this many of its own sizes from its origin is drawn around its own middle. */
const FAR_OUT = 50;

/** A surface's buffers, which last for as long as its layout does. */
export class SurfaceGeometry {
  readonly layout: DrawLayout;
  readonly faces = new BufferGeometry();
  /** The shader takes this off every position, so an object's matrix must add it back. */
  anchor: Vec3 = [0, 0, 0];
  /** Grows during strokes, and never shrinks until the positions are replaced. */
  bounds = unite([]);
  private readonly arrays = new Map<string, DrawnArray<VertexValues>>();
  private readonly sphere = new Sphere();
  private lines: BufferGeometry | null = null;

  constructor(layout: DrawLayout) {
    const { faces } = this;
    this.layout = layout;
    faces.setIndex(new BufferAttribute(layout.indices, 1));
    layout.groups.forEach(({ start, count }, group) => faces.addGroup(start, count, group));
    if (layout.uvs) faces.setAttribute('uv', new BufferAttribute(layout.uvs, 2));
    if (layout.tints) faces.setAttribute('tint', new BufferAttribute(layout.tints, 4, true));
    faces.boundingSphere = this.sphere;
  }

  setShape(mesh: Mesh, written: VertexRanges): void {
    const { positions } = mesh;
    const { isFlat, fans, weldedCount } = this.layout;
    const moved = this.send('position', positions, mergeRanges(written));
    if (moved.length === 0) return;
    this.measure(positions, moved, moved[1] - moved[0] === weldedCount);
    if (isFlat) return;
    const normals = this.send('normal', normalsOf(mesh), moved);
    if (fans)
      writeFanNormals(fans, positions, normals, this.faces.getAttribute('normal').array as Float32Array);
  }

  setPaint({ offset, gain }: Composite, written: VertexRanges): void {
    const ranges = mergeRanges(written);
    this.send('paintOffset', offset, ranges);
    if (gain) this.send('paintGain', gain, ranges);
  }

  /** The mask is not sent until it is first shown. */
  setMask(mask: Uint8Array, written: VertexRanges, isShown: boolean): void {
    if (isShown || this.arrays.has('mask')) this.send('mask', mask, mergeRanges(written));
  }

  /** The polygons' edges, which share the faces' positions. */
  wire(mesh: Mesh): BufferGeometry {
    if (!this.lines) {
      this.lines = new BufferGeometry().setAttribute('position', this.faces.getAttribute('position'));
      this.lines.setIndex(new BufferAttribute(edgesOf(mesh).ends, 1));
      this.lines.boundingSphere = this.sphere;
    }
    return this.lines;
  }

  dispose(): void {
    this.faces.dispose();
    this.lines?.dispose();
  }

  /** Queues what is out of date for upload, and returns those ranges of welded vertices. */
  private send(name: string, source: VertexValues, written: VertexRanges): VertexRanges {
    const array = this.arrays.get(name) ?? new DrawnArray(this.layout, source);
    this.arrays.set(name, array);
    const stale = array.staleIn(source, written);
    if (stale.length === 0) return stale;
    const uploads = array.take(source, stale);
    const stride = source.length / this.layout.weldedCount;
    const attribute = this.faces.getAttribute(name) as BufferAttribute | undefined;
    if (attribute) {
      attribute.array = array.values;
      for (let i = 0; i < uploads.length; i += 2)
        attribute.addUpdateRange(uploads[i] * stride, (uploads[i + 1] - uploads[i]) * stride);
      attribute.needsUpdate = true;
    } else {
      const added = new BufferAttribute(array.values, stride, source instanceof Uint8Array);
      this.faces.setAttribute(name, added.setUsage(DynamicDrawUsage));
    }
    return stale;
  }

  private measure(positions: Float32Array, moved: VertexRanges, isWhole: boolean): void {
    const boxes: Bounds[] = isWhole ? [] : [this.bounds];
    for (let i = 0; i < moved.length; i += 2)
      boxes.push(boundsOf(positions.subarray(moved[i] * 3, moved[i + 1] * 3)));
    const { min, max } = (this.bounds = boxes.length === 1 ? boxes[0] : unite(boxes));
    const center = lerp(min, max, 0.5);
    const size = distance(min, max);
    if (length(subtract(center, this.anchor)) > size * FAR_OUT)
      this.anchor = [Math.fround(center[0]), Math.fround(center[1]), Math.fround(center[2])];
    this.sphere.center.set(...subtract(center, this.anchor));
    this.sphere.radius = size / 2;
  }
}
