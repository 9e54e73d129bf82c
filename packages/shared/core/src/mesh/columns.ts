export type Columns = Readonly<Record<'xs' | 'ys' | 'zs', Float32Array>>;
type Four = 'firsts' | 'seconds' | 'thirds' | 'fourths';

/** Views of x, y, z triples in which one index reads all three, which spares a hot loop two additions a vertex. */
export function columnsOf(triples: Float32Array): Columns {
  return { xs: triples, ys: skip(triples, 1), zs: skip(triples, 2) };
}

/** The same for the neighbours of a vertex that has four. */
export function quadColumnsOf(neighbours: Uint32Array): Record<Four, Uint32Array> {
  return {
    firsts: neighbours,
    seconds: skip(neighbours, 1),
    thirds: skip(neighbours, 2),
    fourths: skip(neighbours, 3),
  };
}

/** `subarray`, but for Hermes 0.12, where that takes time in proportion to the view's length. */
function skip<Values extends Float32Array | Uint32Array>(values: Values, count: number): Values {
  const Kind = values.constructor as new (buffer: ArrayBufferLike, offset: number, length: number) => Values;
  const { buffer, byteOffset, length } = values;
  return length < count ? values : new Kind(buffer, byteOffset + count * 4, length - count);
}
