import { bytesOf } from '../math/bytes';
import type { StoredArray } from './delta';

/** Scratch files for the undo steps that do not fit in memory. */
export interface HistoryCache {
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Uint8Array>;
  remove(key: string): Promise<void>;
}

type ArrayKind = new (buffer: ArrayBuffer) => StoredArray;

/** The arrays of one undo step, which are in memory or in the cache. */
export class Shelf {
  readonly byteLength: number;
  private held: readonly StoredArray[] | null;
  private cached: { cache: HistoryCache; keys: string[]; written: Promise<void> } | null = null;
  private readonly kinds: ArrayKind[];

  constructor(arrays: readonly StoredArray[]) {
    this.held = arrays;
    this.kinds = arrays.map((array) => array.constructor as ArrayKind);
    this.byteLength = arrays.reduce((total, array) => total + array.byteLength, 0);
  }

  /** Null while they are in the cache. */
  get arrays(): readonly StoredArray[] | null {
    return this.held;
  }

  get isCached(): boolean {
    return this.cached !== null;
  }

  moveTo(cache: HistoryCache, key: string): void {
    const arrays = this.held;
    if (!arrays || this.cached) return;
    const keys = arrays.map((_, index) => `${key}-${index}`);
    const write = async (): Promise<void> => {
      for (const [index, array] of arrays.entries()) {
        await cache.write(keys[index], bytesOf(array));
      }
      this.held = null;
    };
    // On a full disk the step stays in memory, which loses nothing.
    this.cached = { cache, keys, written: write().catch(() => undefined) };
  }

  async fetch(): Promise<readonly StoredArray[]> {
    await this.cached?.written;
    if (this.held || !this.cached) return this.held ?? [];
    const { cache, keys } = this.cached;
    return Promise.all(
      keys.map(async (key, index) => new this.kinds[index]((await cache.read(key)).slice().buffer)),
    );
  }

  discard(): void {
    if (!this.cached) return;
    const { cache, keys, written } = this.cached;
    // What cannot be removed now goes when the app next empties the cache.
    void written.then(() => Promise.all(keys.map((key) => cache.remove(key)))).catch(() => undefined);
  }
}
