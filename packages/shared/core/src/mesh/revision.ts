const revisions = new WeakMap<ArrayBufferView, number>();

/** Rises whenever the array is written in place, so that whatever is cached from it can tell that it is stale. */
export function revisionOf(array: ArrayBufferView): number {
  return revisions.get(array) ?? 0;
}

export function markWritten(array: ArrayBufferView): void {
  revisions.set(array, revisionOf(array) + 1);
}
