import { type Bounds, unite } from '@sculpt/core/math/bounds';
import { add, distance, scale, type Vec2 } from '@sculpt/core/math/vector';
import { rayThrough, toScreen, type View, worldPerPoint } from '@sculpt/core/math/view';
import { worldDirection, orbitAt } from '@sculpt/core/draw/orbit';
import { poseAt } from '@sculpt/core/project/pose';
import type { Project } from '@sculpt/core/project/project';
import { Scene } from 'three';

import { readImage } from '../../store/image-pixels';
import { getProject } from '../../store/open-project';
import { useView } from '../../store/view';
import { isBrushMode, needsMesh, useWorkspace } from '../../store/workspace';
import { BrushRings } from '../../three/brush-rings';
import { CAMERA_MARK_SIZE, type CameraMark, CameraMarks, isMarkInView } from '../../three/camera-marks';
import { Grid } from '../../three/grid';
import { ModelScene, type Presentation } from '../../three/model-scene';
import { pickSurface, type SceneHit } from '../../three/pick';
import { ReferencePlanes } from '../../three/references';
import { SurfaceMaterials } from '../../three/surface-materials';
import { type TextureEvents, Textures } from '../../three/textures';

/** All that the viewport can draw, kept in step with the stores. None of it belongs to a GL context. */
export class Scenery {
  readonly materials = new SurfaceMaterials();
  readonly textures: Textures;
  readonly model: ModelScene;
  readonly among = new Scene();
  readonly onTop = new Scene();
  readonly grid = new Grid();
  readonly rings = new BrushRings();
  readonly references = new ReferencePlanes();
  private readonly cameraMarks = new CameraMarks();

  constructor(events: TextureEvents) {
    this.textures = new Textures(events);
    this.model = new ModelScene({ materials: this.materials, textures: this.textures, readImage });
    this.model.scene.add(this.grid.mesh, this.references.group);
    this.onTop.add(this.cameraMarks.group, this.rings.group);
  }

  /** Of the meshes and the reference images. */
  get bounds(): Bounds {
    return unite([this.model.bounds, this.references.bounds]);
  }

  /** Brings it up to date with the stores, or with `overrides` in their place. */
  update(overrides: Partial<Presentation> = {}): void {
    const { mode, selectedId, frame } = useWorkspace.getState();
    this.model.update(getProject(), {
      frame,
      wireframe: useView.getState().wireframe,
      selectedId,
      isOutlined: !needsMesh(mode),
      showsSource: isBrushMode(mode),
      showsMask: mode === 'sculpt',
      ...overrides,
    });
    this.references.show(getProject(), this.textures);
  }

  /** Guides are what a capture leaves out. */
  showGuides(areShown: boolean): void {
    this.grid.mesh.visible = areShown && !isBrushMode(useWorkspace.getState().mode);
    this.references.group.visible = areShown;
  }

  placeCameras(view: View, near: number): void {
    this.cameraMarks.show(marksInView(getProject(), view, near), view);
  }

  pickSurface(view: View, point: Vec2): SceneHit | null {
    return pickSurface(this.model.shown, rayThrough(view, point));
  }

  pickCamera(view: View, near: number, [x, y]: Vec2): SceneHit | null {
    for (const { id, transform } of marksInView(getProject(), view, near)) {
      const normal = worldDirection(orbitAt(transform), [0, 0, -1]);
      const point = transform.position;
      const middle = toScreen(
        view,
        add(point, scale(normal, worldPerPoint(view, point) * CAMERA_MARK_SIZE * 0.6)),
      );
      if (Math.hypot(middle[0] - x, middle[1] - y) > CAMERA_MARK_SIZE * 0.7) continue;
      return { objectId: id, point, normal, distance: distance(point, rayThrough(view, [x, y]).origin) };
    }
    return null;
  }

  /** Frees all that came from the project. */
  clear(): void {
    this.model.clear();
    this.references.group.clear();
    this.rings.show([]);
    this.materials.dispose();
    this.textures.keepOnly([]);
  }
}

function marksInView({ objects, activeCameraId }: Project, view: View, near: number): CameraMark[] {
  const { mode, selectedId, frame } = useWorkspace.getState();
  if (needsMesh(mode)) return [];
  const lookedThrough = useView.getState().throughCamera ? activeCameraId : null;
  return objects
    .filter((object) => object.kind === 'camera')
    .filter(({ id, visible }) => visible && id !== lookedThrough)
    .map((camera) => ({ ...camera, transform: poseAt(camera, frame), isSelected: camera.id === selectedId }))
    .filter((mark) => isMarkInView(mark, view, near));
}
