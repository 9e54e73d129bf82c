import { easedPair, retune } from '../animation/easing';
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

/** A key may pass others, and stops short of one rather than replace it. */
export function moveKey(objectId: string, keyId: string, wanted: number): Edit {
  return changeKey(objectId, keyId, (object, key) => {
    const back = wanted < key.frame ? 1 : -1;
    let frame = wholeFrame(wanted);
    while (frame !== key.frame && keyAt(object.keyframes, key.channel, frame)) frame += back;
    return changeChannel(object, key.channel, (keys) => replaceById(keys, keyId, () => ({ ...key, frame })));
  });
}

/** Without its last key, the object stays as that key had it. */
export function deleteKey(objectId: string, keyId: string): Edit {
  return changeKey(objectId, keyId, (object, { channel, value }) => {
    const left = changeChannel(object, channel, (keys) => removeById(keys, keyId));
    return isKeyed(left, channel) ? left : { ...left, transform: { ...left.transform, [channel]: value } };
  });
}

export function setHandle(
  objectId: string,
  keyId: string,
  side: HandleSide,
  curve: number,
  [reach, rise]: Handle,
): Edit {
  return changeKey(objectId, keyId, (object, key) => {
    const handles = key[side].map((old, i): Handle => (i === curve ? [clamp(reach, 0, 1), rise] : old));
    return {
      ...object,
      keyframes: replaceById(object.keyframes, keyId, () => ({ ...key, [side]: handles })),
    };
  });
}

/** Gives a key its automatic handles again. */
export function resetHandles(objectId: string, keyId: string): Edit {
  return changeKey(objectId, keyId, (object, key) => {
    const keys = keysOf(object.keyframes, key.channel);
    const pairs = key.inHandles.map((_, curve) => easedPair(keys, keys.indexOf(key), curve));
    const eased = {
      ...key,
      inHandles: pairs.map(([first]) => first),
      outHandles: pairs.map(([, last]) => last),
    };
    return { ...object, keyframes: replaceById(object.keyframes, keyId, () => eased) };
  });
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

function changeKey(
  objectId: string,
  keyId: string,
  change: (object: SceneObject, key: Keyframe) => SceneObject,
): Edit {
  return (project) =>
    updateObject(project, objectId, (object) => change(object, getById(object.keyframes, keyId)));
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
  const others = object.keyframes.filter((key) => key.channel !== channel);
  const keys = retune(before, change(before).sort(inOrder));
  return { ...object, keyframes: [...others, ...keys].sort(inOrder) };
}

function inOrder(a: Keyframe, b: Keyframe): number {
  return a.frame - b.frame || CHANNELS.indexOf(a.channel) - CHANNELS.indexOf(b.channel);
}
