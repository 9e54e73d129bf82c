import type { VertexRanges } from '../mesh/mesh';
import type { DrawLayout } from './layout';
import { mergeRanges, placesOf } from './ranges';

export type VertexValues = Float32Array | Uint8Array;

/** One per-vertex array as the GPU gets it: the array itself, or a copy that has room for a layout's seam copies. */
export class DrawnArray<Values extends VertexValues> {
  values: Values;
  private source: Values | null = null;
  private readonly layout: DrawLayout;
  private readonly stride: number;
  private readonly isCopy: boolean;

  constructor(layout: DrawLayout, like: Values) {
    const { weldedCount, copySources, fans } = layout;
    this.layout = layout;
    this.stride = like.length / weldedCount;
    // Fans overwrite normals, even those of a vertex that has no copy.
    this.isCopy = copySources.length > 0 || fans !== null;
    const Kind = like.constructor as new (size: number) => Values;
    this.values = this.isCopy ? new Kind((weldedCount + copySources.length) * this.stride) : like;
  }

  /** What of `source` is out of date here: all of it if it is another array, and else the `written` ranges. */
  staleIn(source: Values, written: VertexRanges): VertexRanges {
    return source === this.source ? written : [0, this.layout.weldedCount];
  }

  /** Takes the merged `ranges` of `source`, and returns the ranges of drawn vertices to upload. */
  take(source: Values, ranges: VertexRanges): VertexRanges {
    this.source = source;
    if (!this.isCopy) {
      this.values = source;
      return ranges;
    }
    const { values, stride } = this;
    const { weldedCount, copySources } = this.layout;
    for (let i = 0; i < ranges.length; i += 2)
      values.set(source.subarray(ranges[i] * stride, ranges[i + 1] * stride), ranges[i] * stride);
    const places = placesOf(copySources, ranges);
    for (let i = 0; i < places.length; i += 2) {
      for (
        let copy = places[i], end = places[i + 1], to = (weldedCount + copy) * stride;
        copy < end;
        copy++
      ) {
        for (let from = copySources[copy] * stride, last = from + stride; from < last;)
          values[to++] = source[from++];
      }
    }
    return [...ranges, ...mergeRanges(places).map((place) => weldedCount + place)];
  }
}
