import { channelValue } from '../animation/curve';
import { CHANNELS } from '../animation/keyframe';
import type { Transform } from '../math/transform';
import type { SceneObject } from './project';

/** Where an object is at a frame. A channel with keys follows them; the others keep the object's transform. */
export function poseAt({ transform, keyframes }: SceneObject, frame: number): Transform {
  return CHANNELS.reduce((pose, channel) => {
    const value = channelValue(keyframes, channel, frame);
    return value ? { ...pose, [channel]: value } : pose;
  }, transform);
}
