import type { ImageAsset, ImagePixels } from '@sculpt/core/project/material';

/** By the encoded bytes, which outlive the records that undo rebuilds around them. */
const decoded = new WeakMap<Uint8Array, ImagePixels>();

/** The editor's `ImageReader`. The viewport decodes each texture's image soon after it first draws it. */
export function readImage(image: ImageAsset): ImagePixels | null {
  return decoded.get(image.bytes) ?? null;
}

export function keepImagePixels(image: ImageAsset, pixels: ImagePixels): void {
  decoded.set(image.bytes, pixels);
}
