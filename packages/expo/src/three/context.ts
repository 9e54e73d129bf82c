import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { ColorManagement, LinearSRGBColorSpace, WebGLRenderer } from 'three';

// Every material writes sRGB values itself, and three's own write their colour as it is given.
ColorManagement.enabled = false;

export function createRenderer(gl: ExpoWebGLRenderingContext): WebGLRenderer {
  honorUpdateRanges(gl);
  const ignore = (): void => undefined;
  const canvas = { width: 1, height: 1, style: {}, addEventListener: ignore, removeEventListener: ignore };
  const renderer = new WebGLRenderer({ context: gl, canvas: canvas as unknown as HTMLCanvasElement });
  renderer.outputColorSpace = LinearSRGBColorSpace;
  renderer.autoClear = false;
  return renderer;
}

/** expo-gl drops the source offset and length that three's partial uploads depend on, but honours a subarray. */
function honorUpdateRanges(gl: ExpoWebGLRenderingContext): void {
  const upload = gl.bufferSubData.bind(gl);
  const uploadPart = (target: number, offset: number, data: Uint8Array, start = 0, size = 0): void =>
    upload(target, offset, size > 0 ? data.subarray(start, start + size) : data);
  gl.bufferSubData = uploadPart as typeof gl.bufferSubData;
}
