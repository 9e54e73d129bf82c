import { bytesOf } from '../math/bytes';
import { revisionOf } from './revision';

interface Copyable extends ArrayBufferView {
  slice(): ArrayBufferView;
}

/** An array's bytes at one moment. Equal versions of one array have equal bytes. */
export interface ArrayState {
  readonly bytes: Uint8Array;
  readonly version: number;
}

export interface FrozenArrays {
  /** The array as it was when frozen. Ask again after every pause. */
  stateOf(array: ArrayBufferView): ArrayState;
  release(): void;
}

const writesBegun = new WeakMap<ArrayBufferView, number>();
const freezes = new Set<Map<ArrayBufferView, ArrayState>>();

function present(array: ArrayBufferView, content: ArrayBufferView = array): ArrayState {
  return { bytes: bytesOf(content), version: revisionOf(array) + (writesBegun.get(array) ?? 0) };
}

/** Keeps every array as it is now, for a reader that takes many frames. Only what a stroke then touches is copied. */
export function freezeArrays(): FrozenArrays {
  const copies = new Map<ArrayBufferView, ArrayState>();
  freezes.add(copies);
  return { stateOf: (array) => copies.get(array) ?? present(array), release: () => freezes.delete(copies) };
}

/** The editor calls this before it lets anything write to an array in place. */
export function beforeWriting(array: Copyable): void {
  for (const copies of freezes) if (!copies.has(array)) copies.set(array, present(array, array.slice()));
  writesBegun.set(array, (writesBegun.get(array) ?? 0) + 1);
}
