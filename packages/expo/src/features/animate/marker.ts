import type { Keyframe } from '@sculpt/core/animation/keyframe';
import type { Edit } from '@sculpt/core/editing/editor';
import { landingFrame, moveKeys } from '@sculpt/core/editing/key-edits';
import type { Vec2 } from '@sculpt/core/math/vector';
import type { SceneObject } from '@sculpt/core/project/project';

import type { TimeAxis } from './time-axis';

/** A diamond or a Bezier handle on a track. Points are the track's own. */
export interface Marker {
  readonly id: string;
  readonly kind: 'key' | 'handle';
  readonly label: string;
  readonly caption?: string;
  readonly point: Vec2;
  /** Of its key. */
  readonly frame: number;
  /** What dragging it to a point does, where that leaves it, and the frame to show. */
  dragTo(point: Vec2): { edit: Edit; point: Vec2; frame?: number };
}

/** Markers nearer together than this many points are drawn as one, until zooming parts them. */
const LEAST_GAP = 3;

/** A diamond for keys that share a frame. */
export function keyMarker(object: SceneObject, keys: readonly Keyframe[], axis: TimeAxis, y: number): Marker {
  const [{ id, frame }] = keys;
  const ids = keys.map((key) => key.id);
  return {
    id,
    frame,
    kind: 'key',
    label: `Key at frame ${frame}`,
    point: [axis.xOf(frame), y],
    dragTo([x]) {
      const landing = landingFrame(object, keys, axis.frameAt(x));
      return { edit: moveKeys(object.id, ids, landing), point: [axis.xOf(landing), y], frame: landing };
    },
  };
}

/** Of items in order of time, those that can be seen and told apart. */
export function inView<Item>(
  items: readonly Item[],
  frameOf: (item: Item) => number,
  axis: TimeAxis,
): Item[] {
  let last = -Infinity;
  return items.filter((item) => {
    const x = axis.xOf(frameOf(item));
    if (x < 0 || x > axis.width || x - last < LEAST_GAP) return false;
    last = x;
    return true;
  });
}
