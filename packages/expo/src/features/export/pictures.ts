import { turnAround, uprightOrbit } from '@sculpt/core/draw/orbit';
import { type ExportSource, visibleMeshes } from '@sculpt/core/formats/export/scene';
import { sweepOf } from '@sculpt/core/formats/export/turntable';
import { type Video, writeMp4 } from '@sculpt/core/formats/mp4/write-mp4';
import { encodePng } from '@sculpt/core/formats/png';
import { type Job, stage, wait } from '@sculpt/core/jobs/job';
import { findById } from '@sculpt/core/project/access';
import { poseAt } from '@sculpt/core/project/pose';
import type { Project } from '@sculpt/core/project/project';
import type { FileOutput } from '@sculpt/core/storage/folder';

import { useView } from '../../store/view';
import type { Shot, Size } from '../../three/camera';
import { shareFile } from '../saving/share-file';
import { renderPixels } from '../viewport/capture';
import { frameWithin, freeShot, THREE_QUARTERS } from '../viewport/navigator';
import { viewport } from '../viewport/viewport';
import { currentSource } from './models';

export type Viewpoint = 'view' | 'camera';

export type Motion =
  | { readonly kind: 'turntable' }
  | {
      readonly kind: 'animation';
      readonly viewpoint: Viewpoint;
      readonly first: number;
      readonly last: number;
    };

export const TURNTABLE_SECONDS = 5;
/** How much of the picture the turning model may fill. */
const TURNTABLE_FILL = 0.88;

/** What each frame of a video shows. */
interface Film extends Pick<Video, 'frameCount'> {
  takeAt(index: number): { frame: number; camera: Shot };
}

export function exportPng(size: Size, viewpoint: Viewpoint, transparent: boolean): Promise<boolean> {
  const { project, frame } = currentSource();
  function* write(output: FileOutput): Job<void> {
    visibleMeshes(project);
    const camera = shotAt(project, viewpoint, size, frame);
    const pixels = yield* wait(renderPixels({ ...size, camera, transparent }));
    yield* wait(output.write(yield* encodePng(pixels)));
  }
  return shareFile({
    name: project.name,
    extension: '.png',
    mimeType: 'image/png',
    title: 'Exporting PNG',
    write,
  });
}

export function exportMp4(size: Size, motion: Motion): Promise<boolean> {
  const source = currentSource();
  const { project } = source;
  function* write(output: FileOutput): Job<void> {
    visibleMeshes(project);
    const { frameCount, takeAt }: Film =
      motion.kind === 'turntable'
        ? yield* stage(0, 0.01, turntable(source, size))
        : {
            frameCount: motion.last - motion.first + 1,
            takeAt: (index) => ({
              frame: motion.first + index,
              camera: shotAt(project, motion.viewpoint, size, motion.first + index),
            }),
          };
    const renderFrame = async (index: number): Promise<Uint8Array> =>
      (await renderPixels({ ...size, ...takeAt(index), bottomUp: true })).rgba;
    const video = { ...size, fps: project.fps, frameCount, renderFrame };
    yield* stage(
      0.01,
      1,
      writeMp4(video, (bytes, position) => output.write(bytes, position)),
    );
  }
  return shareFile({
    name: project.name,
    extension: '.mp4',
    mimeType: 'video/mp4',
    title: 'Exporting MP4',
    write,
  });
}

/** A view through the active camera moves with it. */
function shotAt({ objects, activeCameraId }: Project, viewpoint: Viewpoint, size: Size, frame: number): Shot {
  const camera = findById(objects, activeCameraId);
  return camera?.kind === 'camera' && (viewpoint === 'camera' || useView.getState().throughCamera)
    ? { transform: poseAt(camera, frame), lens: camera.lens }
    : viewport.camera(size);
}

/** One whole turn that loops, starting from the side that the user is looking at. */
function* turntable(source: ExportSource, size: Size): Job<Film> {
  const { pivot, points } = yield* sweepOf(source);
  const room = { width: size.width * TURNTABLE_FILL, height: size.height * TURNTABLE_FILL };
  const { orbit } = frameWithin(uprightOrbit(0, THREE_QUARTERS.pitch), points, size, room);
  const { yaw } = viewport.navigator.current;
  const frameCount = TURNTABLE_SECONDS * source.project.fps;
  return {
    frameCount,
    takeAt: (index) => ({
      frame: source.frame,
      camera: freeShot(turnAround(orbit, pivot, yaw - (2 * Math.PI * index) / frameCount, 0), size),
    }),
  };
}
