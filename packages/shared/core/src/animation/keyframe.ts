import type { Vec2 } from '../math/vector';

export const CHANNELS = ['position', 'rotation', 'scale'] as const;
export type Channel = (typeof CHANNELS)[number];

/**
 * A Bezier handle, measured from its key: how far it reaches towards the neighbouring key, from 0 to 1 of the
 * time between them, and how far it lies above the key's value. For rotation the value is the part of the turn
 * between the two keys.
 */
export type Handle = Vec2;

export interface Keyframe {
  readonly id: string;
  readonly channel: Channel;
  /** A whole number. An object has at most one key per channel and frame. */
  readonly frame: number;
  /** Three numbers, or a quaternion for rotation. */
  readonly value: readonly number[];
  /** One per component; rotation has one, which eases its slerp. */
  readonly inHandles: readonly Handle[];
  readonly outHandles: readonly Handle[];
}

export type HandleSide = 'inHandles' | 'outHandles';

/** How many curves a channel has, and so how many handles each side of its keys has. */
export function curveCount(channel: Channel): number {
  return channel === 'rotation' ? 1 : 3;
}

export function keysOf(keyframes: readonly Keyframe[], channel: Channel): Keyframe[] {
  return keyframes.filter((key) => key.channel === channel);
}

export function keyAt(keyframes: readonly Keyframe[], channel: Channel, frame: number): Keyframe | undefined {
  return keyframes.find((key) => key.channel === channel && key.frame === frame);
}
