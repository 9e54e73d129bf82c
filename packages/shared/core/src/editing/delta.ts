export type StoredArray = Uint8Array | Uint16Array | Uint32Array | Int32Array | Float32Array;

/**
 * How to make one document tree from another. It refers to unchanged branches by place, not by identity, and to
 * typed arrays by their number in a separate list, so that those can leave memory and come back.
 */
export type Delta =
  | { readonly kind: 'same' }
  | { readonly kind: 'value'; readonly value: unknown }
  | { readonly kind: 'array'; readonly index: number }
  | { readonly kind: 'record'; readonly fields: Readonly<Record<string, Delta>> }
  /** An item is the old place of an unchanged one, or an old place (-1 for none) and what changed. */
  | { readonly kind: 'list'; readonly items: readonly (number | readonly [number, Delta])[] };

type Fields = Readonly<Record<string, unknown>>;

const SAME: Delta = { kind: 'same' };
const isRecord = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Appends to `arrays` the typed arrays that `to` has and `from` lacks. */
export function diff(from: unknown, to: unknown, arrays: StoredArray[]): Delta {
  if (Object.is(from, to)) return SAME;
  if (ArrayBuffer.isView(to)) return { kind: 'array', index: arrays.push(to as StoredArray) - 1 };
  if (Array.isArray(to)) return diffList(Array.isArray(from) ? from : [], to, arrays);
  if (!isRecord(to)) return { kind: 'value', value: to };
  // A saved result is replaced outside the history, so a step can rely on no part of the one that it finds.
  const old = isRecord(from) && !('madeFrom' in to) ? from : {};
  const fields = Object.keys(to).map((key): [string, Delta] => [key, diff(old[key], to[key], arrays)]);
  return { kind: 'record', fields: Object.fromEntries(fields) };
}

function diffList(from: readonly unknown[], to: readonly unknown[], arrays: StoredArray[]): Delta {
  const keyOf = (item: unknown, place: number): unknown => (isRecord(item) && 'id' in item ? item.id : place);
  const places = new Map(from.map((item, place) => [keyOf(item, place), place]));
  const items = to.map((item, place) => {
    const oldPlace = places.get(keyOf(item, place)) ?? -1;
    const delta = diff(from[oldPlace], item, arrays);
    return delta === SAME ? oldPlace : ([oldPlace, delta] as const);
  });
  return { kind: 'list', items };
}

export function applyDelta(from: unknown, delta: Delta, arrays: readonly StoredArray[]): unknown {
  const branch = (key: string | number): unknown => (isRecord(from) ? from[key] : undefined);
  switch (delta.kind) {
    case 'same':
      return from;
    case 'value':
      return delta.value;
    case 'array':
      return arrays[delta.index];
    case 'record':
      return Object.fromEntries(
        Object.entries(delta.fields).map(([key, field]) => [key, applyDelta(branch(key), field, arrays)]),
      );
    case 'list':
      return delta.items.map((item) =>
        typeof item === 'number' ? branch(item) : applyDelta(branch(item[0]), item[1], arrays),
      );
  }
}

/** True when the two trees differ at most in the identity of their plain values. */
export function changesNothing(delta: Delta, from: unknown): boolean {
  if (delta.kind === 'same') return true;
  if (!isRecord(from)) return false;
  if (delta.kind === 'record') {
    const fields = Object.entries(delta.fields);
    return (
      fields.length === Object.keys(from).length &&
      fields.every(([key, field]) => changesNothing(field, from[key]))
    );
  }
  return (
    delta.kind === 'list' &&
    delta.items.length === from.length &&
    delta.items.every((item, place) =>
      typeof item === 'number' ? item === place : item[0] === place && changesNothing(item[1], from[place]),
    )
  );
}
