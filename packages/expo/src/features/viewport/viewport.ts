import type { Change } from '@sculpt/core/editing/editor';
import { type Bounds, isEmpty } from '@sculpt/core/math/bounds';
import { subtract, type Vec2, type Vec3 } from '@sculpt/core/math/vector';
import type { View } from '@sculpt/core/math/view';
import { findById } from '@sculpt/core/project/access';
import { poseAt } from '@sculpt/core/project/pose';
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import type { Object3D } from 'three';

import { glIsPaused, onAppState } from '../../lib/app-state';
import { getProject, useOpenProject } from '../../store/open-project';
import { showToast } from '../../store/toasts';
import { setThroughCamera, useView } from '../../store/view';
import { isBrushMode, needsMesh, useWorkspace } from '../../store/workspace';
import type { BrushRing } from '../../three/brush-rings';
import { type DepthRange, type Shot, type Size, tightRange, viewOf, wideRange } from '../../three/camera';
import { disposeTree } from '../../three/dispose';
import { cornersOf, outlinePoints } from '../../three/outline-points';
import type { SceneHit } from '../../three/pick';
import { Stage } from '../../three/stage';
import { useCovered } from './covered';
import { decodeNextImage } from './decoding';
import { frameWithin, freeShot, FRONT, Navigator, THREE_QUARTERS } from './navigator';
import { prepare } from './preparation';
import { Scenery } from './scenery';
import { Tools } from './tools';

const OUTLINE_POINTS = 2.5;
const UNIT_BOX: Bounds = { min: [-1, -1, -1], max: [1, 1, 1] };

/** The Editor's 3D view. There is one, and it draws a frame only when asked to. */
class Viewport {
  readonly tools = new Tools();
  readonly scenery = new Scenery({
    onLoad: () => this.noteImages(),
    onFailure: () => showToast("An image in this project couldn't be read."),
  });
  readonly navigator = new Navigator({
    view: () => this.view(),
    surfaceAt: (point) => this.scenery.pickSurface(this.view(), point)?.point ?? null,
    leaveCamera: () => {
      const shot = cameraLookedThrough();
      if (shot) setThroughCamera(false);
      return shot;
    },
    onMove: () => this.redraw(),
  });
  /** Null while there is no GL context. */
  stage: Stage | null = null;
  /** Resolves once the open project can be drawn without a long wait. */
  prepared: Promise<void> = Promise.resolve();
  private size: Size | null = null;
  private pixelRatio = 1;
  /** A newly opened project is prepared, then framed, then just drawn. */
  private phase: 'preparing' | 'framing' | 'showing' = 'preparing';
  private isDrawRequested = false;
  private isDrawing = false;
  private readonly beforeDraw = new Set<() => void>();
  private onFailure: ((error: unknown) => void) | null = null;

  /** False until a newly opened project is on the screen. */
  get isShowing(): boolean {
    return this.phase === 'showing';
  }

  /** What the screen shows. Its near and far planes are wide, so that its rays serve for dragging. */
  view(): View {
    const shot = this.camera();
    return viewOf(shot, this.screenSize, wideRange(this.depthRange(shot)));
  }

  /** The current view as a camera, for a picture of the screen's shape or another. */
  camera(size = this.screenSize): Shot {
    return cameraLookedThrough() ?? freeShot(this.navigator.current, size);
  }

  /** The camera object or the drawn surface under a screen point. */
  pick(point: Vec2): SceneHit | null {
    this.scenery.update();
    const view = this.view();
    const [near] = wideRange(this.depthRange(this.camera()));
    return this.scenery.pickCamera(view, near, point) ?? this.scenery.pickSurface(view, point);
  }

  /** Around the drawn meshes, in world space. */
  bounds(): Bounds {
    this.scenery.update();
    return this.scenery.model.bounds;
  }

  /** Fits the model to the screen: in Edit, Sculpt and Paint the selected mesh, and otherwise all. */
  frame(): void {
    if (!this.isShowing) return;
    const { mode, selectedId } = useWorkspace.getState();
    setThroughCamera(false);
    this.frameFrom(this.navigator.current, needsMesh(mode) ? selectedId : null);
  }

  requestDraw(): void {
    if (this.isDrawRequested) return;
    this.isDrawRequested = true;
    requestAnimationFrame(() => this.drawFrame());
  }

  /** Returns the way to stop. A callback that leaves work undone calls `requestDraw` for another frame. */
  onBeforeDraw(callback: () => void): () => void {
    this.beforeDraw.add(callback);
    return () => this.beforeDraw.delete(callback);
  }

  /** The brush first, then its mirrored twins. */
  setBrushRings(rings: readonly BrushRing[]): void {
    if (this.scenery.rings.show(rings)) this.redraw();
  }

  /**
   * Draws a feature's own three.js objects, in world space, among the model's surfaces or over them. They outlive
   * the GL context, and stay out of captures. Returns the way to remove them, which frees their GPU memory.
   */
  addOverlay(object: Object3D, { onTop = false } = {}): () => void {
    (onTop ? this.scenery.onTop : this.scenery.among).add(object);
    this.requestDraw();
    return () => {
      disposeTree(object.removeFromParent());
      this.requestDraw();
    };
  }

  /** Follows the stores for as long as the view is mounted. Returns the way to stop. */
  mount(onFailure: (error: unknown) => void): () => void {
    const redraw = (): void => this.redraw();
    this.onFailure = onFailure;
    let stopEditor = this.followEditor();
    const stops = [
      useWorkspace.subscribe(redraw),
      useView.subscribe(redraw),
      onAppState({ returned: redraw }),
      useOpenProject.subscribe(({ editor }, before) => {
        if (editor === before.editor) return;
        stopEditor();
        stopEditor = this.followEditor();
      }),
    ];
    return () => {
      for (const stop of [...stops, stopEditor]) stop();
      this.onFailure = this.size = null;
      this.detach();
    };
  }

  attach(gl: ExpoWebGLRenderingContext): void {
    this.detach();
    this.stage = new Stage(gl);
    this.requestDraw();
  }

  detach(): void {
    this.stage?.retire([this.scenery.model.scene, this.scenery.among, this.scenery.onTop]);
    this.scenery.textures.unload();
    this.stage = null;
  }

  resize(size: Size, pixelRatio: number): void {
    const hasTurned = size.width !== this.screenSize.width;
    this.size = size;
    this.pixelRatio = pixelRatio;
    if (hasTurned && this.navigator.isFramed && !useView.getState().throughCamera) this.frame();
    this.requestDraw();
  }

  private get screenSize(): Size {
    return this.size ?? { width: 1, height: 1 };
  }

  private followEditor(): () => void {
    const stop = useOpenProject.getState().editor?.subscribe((change) => this.noteChange(change));
    const preparing = new AbortController();
    this.phase = 'preparing';
    this.prepared = prepare(getProject(), preparing.signal).then((isDone) => {
      if (isDone) this.phase = 'framing';
      this.requestDraw();
    }, this.onFailure);
    return () => {
      stop?.();
      preparing.abort();
      this.scenery.clear();
    };
  }

  private noteChange(change: Change): void {
    if (change.kind === 'vertices') this.scenery.model.noteWrite(change.target, change.ranges);
    if (change.kind === 'step') this.decodeImages();
    else this.redraw();
  }

  private noteImages(): void {
    this.scenery.model.noteImages();
    this.requestDraw();
  }

  private decodeImages(): void {
    if (this.stage && !glIsPaused())
      decodeNextImage(this.stage, this.scenery.textures, () => this.noteImages());
  }

  /** What changes while a frame is being made is in that frame, and needs no other. */
  private redraw(): void {
    if (!this.isDrawing) this.requestDraw();
  }

  private drawFrame(): void {
    this.isDrawRequested = false;
    if (glIsPaused()) return;
    if (!this.stage || !this.size || this.phase === 'preparing' || !useOpenProject.getState().editor) return;
    this.isDrawing = true;
    try {
      if (this.phase === 'framing') this.openView();
      this.beforeDraw.forEach((callback) => callback());
      this.draw(this.stage, this.size);
      this.decodeImages();
    } catch (error) {
      this.onFailure?.(error);
    } finally {
      this.isDrawing = false;
    }
  }

  private draw(stage: Stage, size: Size): void {
    const { scenery, pixelRatio } = this;
    const { mode, selectedId } = useWorkspace.getState();
    scenery.update();
    const shot = this.camera();
    const range = this.depthRange(shot);
    const tight = viewOf(shot, size, range);
    const wide = viewOf(shot, size, wideRange(range));
    const { look, wireframe } = useView.getState();
    scenery.materials.show(look, true, wireframe || scenery.among.children.length > 0);
    scenery.showGuides(true);
    scenery.grid.surround(this.navigator.focus.center, this.navigator.focus.radius);
    scenery.placeCameras(wide, wideRange(range)[0]);
    scenery.rings.pixelRatio.value = pixelRatio;
    stage.draw({
      size: { width: Math.round(size.width * pixelRatio), height: Math.round(size.height * pixelRatio) },
      model: [scenery.model.scene, tight],
      among: [scenery.among, tight],
      onTop: [scenery.onTop, wide],
      outlineWidth: selectedId && !needsMesh(mode) ? OUTLINE_POINTS * pixelRatio : 0,
    });
  }

  private depthRange(shot: Shot): DepthRange {
    return tightRange(shot, this.scenery.bounds, this.navigator.reach / 20);
  }

  /** A ball or a head that is to be sculpted faces the viewer, so that its symmetry shows. */
  private openView(): void {
    this.phase = 'showing';
    const { min, max } = this.bounds();
    const sides = subtract(max, min);
    const isRound = Math.min(...sides) > Math.max(...sides) * 0.75;
    this.frameFrom(isRound && isBrushMode(useWorkspace.getState().mode) ? FRONT : THREE_QUARTERS, null);
  }

  private frameFrom(orbit: Navigator['current'], objectId: string | null): void {
    const { width, height } = this.screenSize;
    const room = {
      width: width * 0.8,
      height: Math.max(height * 0.35, Math.min(height * 0.72, height - 150 - useCovered.getState().height)),
    };
    this.navigator.jumpTo(frameWithin(orbit, this.pointsToFrame(objectId), this.screenSize, room));
  }

  private pointsToFrame(objectId: string | null): Vec3[] {
    this.scenery.update();
    const { model, bounds } = this.scenery;
    const { shown } = model;
    if (shown.length === 0) return cornersOf(isEmpty(bounds) ? UNIT_BOX : bounds);
    const chosen = shown.filter(({ object }) => object.id === objectId);
    return outlinePoints(chosen.length > 0 ? chosen : shown);
  }
}

function cameraLookedThrough(): Shot | null {
  if (!useView.getState().throughCamera) return null;
  const { objects, activeCameraId } = getProject();
  const camera = findById(objects, activeCameraId);
  return camera?.kind === 'camera'
    ? { transform: poseAt(camera, useWorkspace.getState().frame), lens: camera.lens }
    : null;
}

export const viewport = new Viewport();
