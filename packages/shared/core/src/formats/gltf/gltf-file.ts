import type { Job } from '../../jobs/job';
import { unreadable } from '../model/refusals';
import type { Container } from './container';
import { readDataUri } from './embedded';
import { decodeMeshopt } from './meshopt';
import { parseItem, type Item, type ListName, type Root } from './schema';

/** A file's items and bytes. Each is checked when first asked for, so a fault in what goes unused is harmless. */
export class GltfFile {
  readonly root: Root;
  private readonly container: Container;
  private readonly items: Partial<Record<ListName, Map<number, unknown>>> = {};
  private readonly buffers = new Map<number, Uint8Array>();
  private readonly views = new Map<number, Uint8Array>();

  constructor(container: Container) {
    this.container = container;
    this.root = container.root;
  }

  count(list: ListName | 'animations'): number {
    const items = this.root[list];
    return Array.isArray(items) ? items.length : 0;
  }

  item<List extends ListName>(list: List, at: number): Item<List> {
    const items = (this.items[list] ??= new Map<number, unknown>());
    const known = items.get(at);
    if (known) return known as Item<List>;
    if (at >= this.count(list))
      throw unreadable(`It uses ${list}[${at}], but has ${this.count(list)} ${list}.`);
    const item = parseItem(list, at, (this.root[list] as unknown[])[at]);
    items.set(at, item);
    return item;
  }

  /** Null when the file has no such item. */
  find<List extends ListName>(list: List, at: number | null | undefined): Item<List> | null {
    return typeof at === 'number' && at < this.count(list) ? this.item(list, at) : null;
  }

  embedded(uri: string): Job<Uint8Array> {
    return readDataUri(uri, this.container.payloads);
  }

  /** A buffer view's bytes, decompressed. */
  *view(at: number): Job<Uint8Array> {
    const known = this.views.get(at);
    if (known) return known;
    const view = this.item('bufferViews', at);
    const packed = view.extensions?.EXT_meshopt_compression ?? view.extensions?.KHR_meshopt_compression;
    const { buffer, byteOffset, byteLength } = packed ?? view;
    const whole = yield* this.buffer(buffer);
    if (byteOffset + byteLength > whole.length)
      throw unreadable(
        `Its bufferViews[${at}] needs ${byteOffset + byteLength} bytes of a buffer that has ${whole.length}.`,
      );
    const stored = whole.subarray(byteOffset, byteOffset + byteLength);
    const bytes = packed ? yield* decodeMeshopt(packed, stored) : stored;
    this.views.set(at, bytes);
    return bytes;
  }

  private *buffer(at: number): Job<Uint8Array> {
    const { uri } = this.item('buffers', at);
    const bytes = this.buffers.get(at) ?? (uri ? yield* this.embedded(uri) : this.container.binary);
    if (!bytes) throw unreadable(`Its buffers[${at}] has no data.`);
    this.buffers.set(at, bytes);
    return bytes;
  }
}
