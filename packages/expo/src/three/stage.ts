import type { View } from '@sculpt/core/math/view';
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { type Object3D, type Texture, type WebGLRenderer, WebGLRenderTarget } from 'three';

import { colors } from '../lib/theme';
import { cameraFor, type Size } from './camera';
import { createRenderer } from './context';
import { disposeTree } from './dispose';
import { createPasses } from './passes';

/** A scene and the view that it is drawn with. */
export type Layer = readonly [scene: Object3D, view: View];

export interface Frame {
  /** In pixels. */
  readonly size: Size;
  readonly model: Layer;
  /** Drawn among the model's surfaces. */
  readonly among: Layer;
  readonly onTop: Layer;
  /** In pixels; 0 when no object is marked. */
  readonly outlineWidth: number;
}

export interface Exposure {
  readonly size: Size;
  readonly model: Layer;
  readonly transparent: boolean;
  readonly bottomUp: boolean;
}

/** A capture is drawn at twice its size while that stays within this many pixels a side. */
const LARGEST_SUPERSAMPLE = 4096;
/** A capture's memory is kept this long, for the next frame of a video. */
const CAPTURES_KEPT_MS = 3000;

/**
 * All that belongs to one GL context. Scenes do not, so they are drawn again as they are on the next one.
 * Frames are drawn off screen first: Android's own surface has only 16 bits of depth.
 */
export class Stage {
  private readonly gl: ExpoWebGLRenderingContext;
  private readonly renderer: WebGLRenderer;
  private readonly passes = createPasses();
  private readonly screen = new WebGLRenderTarget();
  private readonly outlined = new WebGLRenderTarget();
  private readonly negative = new WebGLRenderTarget();
  private readonly print = new WebGLRenderTarget(1, 1, { depthBuffer: false });
  private freeing: ReturnType<typeof setTimeout> | undefined;

  constructor(gl: ExpoWebGLRenderingContext) {
    this.gl = gl;
    this.renderer = createRenderer(gl);
  }

  draw({ size, model, among, onTop, outlineWidth }: Frame): void {
    const { gl, renderer, screen, outlined } = this;
    this.begin(screen, size, false);
    this.render(model);
    // Alpha marks the selected object, and overlays must not change that.
    gl.colorMask(true, true, true, false);
    this.render(among);
    gl.colorMask(true, true, true, true);
    if (outlineWidth > 0) {
      this.begin(outlined, size, false);
      this.passes.outline.run(renderer, screen.texture, { width: outlineWidth });
    } else renderer.clearDepth();
    this.render(onTop);
    renderer.setRenderTarget(null);
    renderer.setViewport(0, 0, size.width, size.height);
    this.passes.present.run(renderer, (outlineWidth > 0 ? outlined : screen).texture);
    gl.endFrameEXP();
  }

  /** Straight-alpha sRGB bytes. */
  capture({ size, model, transparent, bottomUp }: Exposure): Uint8Array {
    const factor = Math.max(size.width, size.height) * 2 <= LARGEST_SUPERSAMPLE ? 2 : 1;
    this.begin(this.negative, { width: size.width * factor, height: size.height * factor }, transparent);
    this.render(model);
    return this.read(size, () =>
      this.passes.develop.run(this.renderer, this.negative.texture, {
        softens: factor === 1,
        flips: !bottomUp,
      }),
    );
  }

  /** An image's sRGB bytes, top row first. */
  readImage(image: Texture, size: Size): Uint8Array {
    return this.read(size, () => this.passes.copyImage.run(this.renderer, image));
  }

  /** Lets go of the scenes that it drew, which would otherwise keep its renderer alive. */
  retire(scenes: readonly Object3D[]): void {
    clearTimeout(this.freeing);
    scenes.forEach(disposeTree);
    this.renderer.dispose();
  }

  private begin(target: WebGLRenderTarget, { width, height }: Size, transparent: boolean): void {
    target.setSize(width, height);
    this.renderer.setRenderTarget(target);
    this.renderer.setClearColor(transparent ? 0 : colors.stage, transparent ? 0 : 1);
    this.renderer.clear();
  }

  private render([scene, view]: Layer): void {
    this.renderer.render(scene, cameraFor(view));
  }

  private read({ width, height }: Size, fill: () => void): Uint8Array {
    const { gl, renderer, print } = this;
    const rgba = new Uint8Array(width * height * 4);
    print.setSize(width, height);
    renderer.setRenderTarget(print);
    fill();
    gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, rgba);
    renderer.setRenderTarget(null);
    clearTimeout(this.freeing);
    this.freeing = setTimeout(
      () => [this.negative, print].forEach((target) => target.dispose()),
      CAPTURES_KEPT_MS,
    );
    return rgba;
  }
}
