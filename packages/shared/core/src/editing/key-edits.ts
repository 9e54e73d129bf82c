import { retune } from '../animation/easing';
import { CHANNELS, keyAt, keysOf } from '../animation/keyframe';
import type { Channel, Handle, HandleSide, Keyframe } from '../animation/keyframe';
import { notAllowed } from '../errors/refusal';
import type { Transform } from '../math/transform';
import { clamp } from '../math/vector';
import { getById, removeById, replaceById, updateObject } from '../project/access';
import { poseAt } from '../project/pose';
import type { FrameRate, NewId, SceneObject } from '../project/project';
import type { Edit } from './editor';

export const LAST_FRAME = 99_999;

/** Keys `value`, or else the pose at that frame. A key that is already there keeps its place and its handles. */
export function setKey(objectId: string, channel: Channel, frame: number, value?: readonly number[]): Edit {
  return (project, newId) =>
    updateObject(project, objectId, (object) =>
      withKey(object, channel, frame, value ?? poseAt(object, frame)[channel], newId),
    );
}

/** A channel with keys would ignore the object's own transform, so there the change sets the key at `frame`. */
export function poseObject(objectId: string, frame: number, change: Partial<Transform>): Edit {
  return (project, newId) => {
    checkPose(change);
    return updateObject(project, objectId, (object) =>
      CHANNELS.reduce((posed, channel) => {
        const value = change[channel];
        if (!value) return posed;
        if (isKeyed(posed, channel)) return withKey(posed, channel, frame, value, newId);
        return { ...posed, transform: { ...posed.transform, [channel]: value } };
      }, object),
    );
  };
}

export function checkPose(change: Partial<Transform>): void {
  if (change.scale?.some((factor) => Math.abs(factor) < 1e-12)) {
    throw notAllowed("Scale can't be zero.", 'To make something disappear, hide it or use a small number.');
  }
  if (!Object.values(change).every((value) => value.every((part) => Math.abs(part) <= 1e12))) {
    throw notAllowed('That is too large.');
  }
}

export function isKeyed({ keyframes }: SceneObject, channel: Channel): boolean {
  return keyframes.some((key) => key.channel === channel);
}

/** Where keys that share a frame come to rest: they may pass others, and stop short of one rather than replace it. */
export function landingFrame({ keyframes }: SceneObject, keys: readonly Keyframe[], wanted: number): number {
  const from = keys[0].frame;
  let frame = wholeFrame(wanted);
  const back = frame < from ? 1 : -1;
  while (frame !== from && keys.some(({ channel }) => keyAt(keyframes, channel, frame))) frame += back;
  return frame;
}

/** Moves keys that share a frame. */
export function moveKeys(objectId: string, keyIds: readonly string[], wanted: number): Edit {
  return (project) =>
    updateObject(project, objectId, (object) => {
      const moving = keyIds.map((id) => getById(object.keyframes, id));
      const frame = landingFrame(object, moving, wanted);
      return moving.reduce(
        (moved, key) =>
          changeChannel(moved, key.channel, (keys) => replaceById(keys, key.id, () => ({ ...key, frame }))),
        object,
      );
    });
}

/** Without a channel's last key, the object stays as that key had it. */
export function deleteKeys(objectId: string, keyIds: readonly string[]): Edit {
  const without = (object: SceneObject, keyId: string): SceneObject => {
    const { channel, value } = getById(object.keyframes, keyId);
    const left = changeChannel(object, channel, (keys) => removeById(keys, keyId));
    return isKeyed(left, channel) ? left : { ...left, transform: { ...left.transform, [channel]: value } };
  };
  return (project) => updateObject(project, objectId, (object) => keyIds.reduce(without, object));
}

export function setHandle(
  objectId: string,
  keyId: string,
  side: HandleSide,
  curve: number,
  [reach, rise]: Handle,
): Edit {
  const shaped = (key: Keyframe): Keyframe => ({
    ...key,
    [side]: key[side].map((old, i): Handle => (i === curve ? [clamp(reach, 0, 1), rise] : old)),
  });
  return (project) =>
    updateObject(project, objectId, (object) => ({
      ...object,
      keyframes: replaceById(object.keyframes, keyId, shaped),
    }));
}

/** Gives a channel's keys their automatic handles again. */
export function resetHandles(objectId: string, channel: Channel): Edit {
  return (project) =>
    updateObject(project, objectId, (object) =>
      withChannel(object, channel, retune([], keysOf(object.keyframes, channel))),
    );
}

/** Keys keep their frames, so the motion plays faster or slower. */
export function setFrameRate(fps: FrameRate): Edit {
  return (project) => ({ ...project, fps });
}

/** Keys outside the range are kept. */
export function setFrameRange(start: number, end: number): Edit {
  return (project) => {
    const [frameStart, frameEnd] = [wholeFrame(start), wholeFrame(end)];
    if (frameEnd <= frameStart) throw notAllowed('The last frame must come after the first.');
    return { ...project, frameStart, frameEnd };
  };
}

function wholeFrame(frame: number): number {
  return clamp(Math.round(frame), 0, LAST_FRAME);
}

function withKey(
  object: SceneObject,
  channel: Channel,
  when: number,
  value: readonly number[],
  newId: NewId,
): SceneObject {
  const frame = Math.round(when);
  const old = keyAt(object.keyframes, channel, frame);
  return changeChannel(object, channel, (keys) =>
    old
      ? replaceById(keys, old.id, () => ({ ...old, value }))
      : [...keys, { id: newId(), channel, frame, value, inHandles: [], outHandles: [] }],
  );
}

function changeChannel(
  object: SceneObject,
  channel: Channel,
  change: (keys: readonly Keyframe[]) => Keyframe[],
): SceneObject {
  const before = keysOf(object.keyframes, channel);
  return withChannel(object, channel, retune(before, change(before).sort(inOrder)));
}

function withChannel(object: SceneObject, channel: Channel, keys: readonly Keyframe[]): SceneObject {
  const others = object.keyframes.filter((key) => key.channel !== channel);
  return { ...object, keyframes: [...others, ...keys].sort(inOrder) };
}

function inOrder(a: Keyframe, b: Keyframe): number {
  return a.frame - b.frame || CHANNELS.indexOf(a.channel) - CHANNELS.indexOf(b.channel);
}
