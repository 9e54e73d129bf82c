import { viewOf } from '../math/bytes';
import type { ImageAsset } from '../project/material';

export type ImageSize = Pick<ImageAsset, 'mimeType' | 'width' | 'height'>;

/** What a PNG's or JPEG's header says. Null for any other format, or a damaged header. */
export function imageSizeOf(bytes: Uint8Array): ImageSize | null {
  const view = viewOf(bytes);
  const size = pngSize(view) ?? jpegSize(view);
  return size && size.width > 0 && size.height > 0 ? size : null;
}

function pngSize(view: DataView): ImageSize | null {
  if (view.byteLength < 24 || view.getUint32(0) !== 0x89504e47 || view.getUint32(12) !== 0x49484452)
    return null;
  return { mimeType: 'image/png', width: view.getUint32(16), height: view.getUint32(20) };
}

/** Walks the segments to the start of the frame, stepping over any thumbnail that the metadata holds. */
function jpegSize(view: DataView): ImageSize | null {
  if (view.byteLength < 2 || view.getUint16(0) !== 0xffd8) return null;
  for (let at = 2; at + 9 <= view.byteLength && view.getUint8(at) === 0xff;) {
    const marker = view.getUint8(at + 1);
    const startsFrame = marker >> 4 === 0xc && marker !== 0xc4 && marker !== 0xc8 && marker !== 0xcc;
    if (startsFrame)
      return { mimeType: 'image/jpeg', width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
    at += marker === 0xff ? 1 : 2 + view.getUint16(at + 2);
  }
  return null;
}
