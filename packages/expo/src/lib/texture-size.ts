interface Size {
  readonly width: number;
  readonly height: number;
}

export interface EncodedImage extends Size {
  readonly mimeType: 'image/png' | 'image/jpeg';
  readonly bytes: Uint8Array;
}

export interface TextureSource {
  /** What the GL context takes for a texture's pixels. */
  readonly image: Size & { readonly localUri?: string };
  release(): void;
}

/** Every phone can draw this, and has the memory for it. */
const LARGEST_TEXTURE = 4096;

/** The size, or a smaller one of the same shape whose longer side is `longest`. */
export function textureSize({ width, height }: Size, longest = LARGEST_TEXTURE): Size {
  const factor = Math.min(1, longest / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * factor)), height: Math.max(1, Math.round(height * factor)) };
}
