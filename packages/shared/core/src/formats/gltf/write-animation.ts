import { quat } from 'gl-matrix';
import { channelValue } from '../../animation/curve';
import { CHANNELS, keysOf, type Channel, type Keyframe } from '../../animation/keyframe';
import { inChunks, type Job } from '../../jobs/job';
import { clamp } from '../../math/vector';
import type { Project, SceneObject } from '../../project/project';
import { forEach } from '../export/scene';
import type { GlbBuilder } from './glb-builder';

const PATHS = { position: 'translation', rotation: 'rotation', scale: 'scale' } as const;

/**
 * One animation of the project's frame range. `objects` are in the order of their nodes. glTF has no Bezier timing,
 * so each curve is sampled at every frame.
 */
export function* addAnimation(glb: GlbBuilder, project: Project, objects: readonly SceneObject[]): Job<void> {
  const tracks = objects.flatMap((object, node) =>
    CHANNELS.filter((channel) => object.kind === 'mesh' || channel !== 'scale')
      .map((channel) => ({ node, channel, keys: keysOf(object.keyframes, channel) }))
      .filter(({ keys }) => keys.length > 0),
  );
  if (tracks.length === 0) return;
  const samplers = yield* forEach(tracks, ({ channel, keys }) => addSampler(glb, project, channel, keys));
  const channels = tracks.map(({ node, channel }, sampler) => ({
    sampler,
    target: { node, path: PATHS[channel] },
  }));
  glb.add('animations', { name: project.name, samplers, channels });
}

function* addSampler(
  glb: GlbBuilder,
  project: Project,
  channel: Channel,
  keys: readonly Keyframe[],
): Job<object> {
  const { frameStart, frameEnd, fps } = project;
  const [first, last] = [keys[0], keys[keys.length - 1]].map(({ frame }) =>
    clamp(frame, frameStart, frameEnd),
  );
  const moving = Array.from({ length: last - first + 1 }, (_, step) => first + step);
  const frames = [...new Set([frameStart, ...moving, frameEnd])];
  const width = keys[0].value.length;
  const values = new Float32Array(frames.length * width);
  yield* inChunks(frames.length, 128, (start, end) => {
    for (let i = start; i < end; i++) {
      const value = values.subarray(i * width, (i + 1) * width);
      value.set(channelValue(keys, channel, frames[i]) ?? []);
      if (channel !== 'rotation') continue;
      // A quaternion and its negative are the same turn, but not every player takes the shorter way between them.
      if (i > 0 && quat.dot(value, values.subarray((i - 1) * 4, i * 4)) < 0) quat.scale(value, value, -1);
      quat.normalize(value, value);
    }
  });
  const times = Float32Array.from(frames, (frame) => (frame - frameStart) / fps);
  return {
    input: glb.addAccessor(times, 1, { min: [times[0]], max: [times[times.length - 1]] }),
    output: glb.addAccessor(values, width),
    interpolation: 'LINEAR',
  };
}
