import type { Rgba } from '../math/color';
import type { Vec2 } from '../math/vector';

export type Wrap = 'repeat' | 'clamp' | 'mirror';

/** UVs are scaled, then rotated, then offset, as in glTF's KHR_texture_transform. */
export interface Texture {
  readonly imageId: string;
  readonly offset: Vec2;
  /** Radians. */
  readonly rotation: number;
  readonly scale: Vec2;
  readonly wrapU: Wrap;
  readonly wrapV: Wrap;
  /** Magnified without smoothing, as pixel art is. */
  readonly pixelated: boolean;
}

export interface Material {
  readonly id: string;
  readonly name: string;
  readonly baseColor: Rgba;
  readonly roughness: number;
  readonly metallic: number;
  readonly texture: Texture | null;
  /** Pixels whose alpha, from 0 to 1, is below this are cut out. Null is opaque. */
  readonly alphaCutoff: number | null;
}

export interface ImageAsset {
  readonly id: string;
  readonly role: 'texture' | 'reference';
  readonly mimeType: 'image/png' | 'image/jpeg';
  /** The encoded file. */
  readonly bytes: Uint8Array;
  readonly width: number;
  readonly height: number;
}

/** A decoded image, perhaps at a reduced size: sRGB r, g, b, a bytes, top row first. */
export interface ImagePixels {
  readonly width: number;
  readonly height: number;
  readonly rgba: Uint8Array;
}

/** Core decodes no images. The app hands it this, which answers null for an image that is not decoded yet. */
export type ImageReader = (image: ImageAsset) => ImagePixels | null;

export function createMaterial(id: string, name: string): Material {
  const baseColor: Rgba = [224, 219, 212, 255];
  return { id, name, baseColor, roughness: 0.6, metallic: 0, texture: null, alphaCutoff: null };
}

export function createTexture(imageId: string): Texture {
  return {
    imageId,
    offset: [0, 0],
    rotation: 0,
    scale: [1, 1],
    wrapU: 'repeat',
    wrapV: 'repeat',
    pixelated: false,
  };
}
