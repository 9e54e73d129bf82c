import { notAllowed } from '@sculpt/core/errors/refusal';
import { encodePng } from '@sculpt/core/formats/png';
import { runJob } from '@sculpt/core/jobs/run-job';
import type { ImageAsset, ImagePixels } from '@sculpt/core/project/material';

import { glIsPaused, glResumed } from '../../lib/app-state';
import { jobClock } from '../../store/jobs';
import { useOpenProject } from '../../store/open-project';
import { useView } from '../../store/view';
import { type Shot, type Size, tightRange, viewOf } from '../../three/camera';
import type { Look } from '../../three/look';
import { outlinePoints } from '../../three/outline-points';
import type { Stage } from '../../three/stage';
import { frameWithin, freeShot, THREE_QUARTERS } from './navigator';
import { viewport } from './viewport';

export interface RenderRequest extends Size {
  /** By default the Editor's own. */
  readonly frame?: number;
  /** By default the current view. */
  readonly camera?: Shot;
  /** By default the viewport's own. */
  readonly look?: Look;
  /** In place of the viewport's grey. */
  readonly transparent?: boolean;
  /** As video encoders take it. Otherwise the top row comes first. */
  readonly bottomUp?: boolean;
}

const THUMBNAIL: Size = { width: 384, height: 384 };
const THUMBNAIL_ROOM: Size = { width: 330, height: 330 };

/** The meshes alone, after their modifiers, as straight-alpha sRGB bytes. */
export async function renderPixels(request: RenderRequest): Promise<ImagePixels> {
  const { scenery } = viewport;
  const { frame } = request;
  const presentation = { showsSource: false, ...(frame === undefined ? {} : { frame }) };
  await viewport.prepared;
  scenery.update(presentation);
  await scenery.textures.settled();
  await glResumed();
  scenery.update(presentation);
  return expose(liveStage(), request);
}

/** A PNG of the lit model on a transparent background. Null if the viewport is not live, or is in mid-edit. */
export async function captureThumbnail(): Promise<Uint8Array | null> {
  const { scenery } = viewport;
  const { editor } = useOpenProject.getState();
  await viewport.prepared;
  if (!viewport.stage || !editor) return null;
  scenery.update();
  await scenery.textures.settled();
  if (glIsPaused()) return null;
  if (!viewport.stage || editor.hasDraft || editor !== useOpenProject.getState().editor) return null;
  scenery.update();
  const { shown } = scenery.model;
  const { orbit } = frameWithin(
    THREE_QUARTERS,
    shown.length > 0 ? outlinePoints(shown) : [[0, 0, 0]],
    THUMBNAIL,
    THUMBNAIL_ROOM,
  );
  const camera = freeShot(orbit, THUMBNAIL);
  const pixels = expose(viewport.stage, { ...THUMBNAIL, camera, look: 'lit', transparent: true });
  return runJob(encodePng(pixels), { clock: jobClock, sliceMs: 6 });
}

/** An image of the open project, decoded at any size up to 4,096 px a side. */
export async function imagePixels(image: ImageAsset, { width, height }: Size): Promise<ImagePixels> {
  const texture = await viewport.scenery.textures.load(image);
  if (!texture) throw notAllowed("An image in this project couldn't be read.");
  await glResumed();
  return { width, height, rgba: liveStage().readImage(texture, { width, height }) };
}

function expose(stage: Stage, request: RenderRequest): ImagePixels {
  const { scenery } = viewport;
  const { width, height, look = useView.getState().look, transparent = false, bottomUp = false } = request;
  const size = { width, height };
  const shot = request.camera ?? viewport.camera(size);
  scenery.materials.show(look, false);
  scenery.showGuides(false);
  const view = viewOf(shot, size, tightRange(shot, scenery.model.bounds));
  return {
    ...size,
    rgba: stage.capture({ size, model: [scenery.model.scene, view], transparent, bottomUp }),
  };
}

function liveStage(): Stage {
  if (!viewport.stage) throw notAllowed("The 3D view isn't showing.", 'Keep the Editor open, and try again.');
  return viewport.stage;
}
