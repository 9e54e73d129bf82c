import { strFromU8 } from 'fflate';

declare const btoa: (latin1: string) => string;

/** A `data:` address for a small PNG. */
export function pngAddress(png: Uint8Array): string {
  return `data:image/png;base64,${btoa(strFromU8(png, true))}`;
}
