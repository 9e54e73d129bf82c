import { clamp, type Vec2 } from '../math/vector';
import type { ImagePixels, Texture, Wrap } from './material';

/** Where a mesh's UV lands on the texture's image, before wrapping. */
export function placeUv({ offset, rotation, scale }: Texture, u: number, v: number): Vec2 {
  const across = u * scale[0];
  const down = v * scale[1];
  if (rotation === 0) return [across + offset[0], down + offset[1]];
  const [sin, cos] = [Math.sin(rotation), Math.cos(rotation)];
  return [cos * across + sin * down + offset[0], cos * down - sin * across + offset[1]];
}

/** The offset in `pixels.rgba` of the pixel nearest to a mesh's UV. */
export function texelAt(texture: Texture, pixels: ImagePixels, u: number, v: number): number {
  const placed = placeUv(texture, u, v);
  const column = wrapped(placed[0], pixels.width, texture.wrapU);
  return (wrapped(placed[1], pixels.height, texture.wrapV) * pixels.width + column) * 4;
}

function wrapped(coordinate: number, size: number, wrap: Wrap): number {
  return coordinate === 1 ? size - 1 : wrapPixel(Math.floor(coordinate * size), size, wrap);
}

/** The column or row that stands for one which may lie outside the image. */
export function wrapPixel(pixel: number, size: number, wrap: Wrap): number {
  if (pixel >= 0 && pixel < size) return pixel;
  if (wrap === 'clamp') return clamp(pixel, 0, size - 1);
  const period = wrap === 'mirror' ? 2 * size : size;
  const within = ((pixel % period) + period) % period;
  return within < size ? within : period - 1 - within;
}
