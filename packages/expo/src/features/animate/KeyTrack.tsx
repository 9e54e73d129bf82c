import { keysByFrame } from '@sculpt/core/animation/timeline';
import type { SceneObject } from '@sculpt/core/project/project';
import type { ReactElement } from 'react';

import { CONTROL_TEXT_GROWTH, Text } from '../../components/Text';
import { inView, keyMarker } from './marker';
import type { TimeAxis } from './time-axis';
import { Track } from './Track';

const HEIGHT = 46;
const DIAMOND_Y = 18;
/** The letters under a diamond need this many points to its neighbours. */
const CAPTION_ROOM = 26;
const HINTS = {
  nothing: 'Tap an object to animate it.',
  mesh: 'Set a key below, pick a later frame, then move the object.',
  camera: 'Set a key below, pick a later frame, then aim it from Cameras.',
};

export interface TimelineTrackProps {
  object: SceneObject | null;
  axis: TimeAxis;
  onHold: (isHeld: boolean) => void;
}

/** One diamond for each keyed frame, over the initials of the channels keyed there. */
export function KeyTrack({ object, axis, onHold }: TimelineTrackProps): ReactElement {
  const groups = inView(keysByFrame(object?.keyframes ?? []), ([{ frame }]) => frame, axis);
  const hasRoom = (place: number): boolean =>
    [groups[place - 1], groups[place + 1]].every(
      (other) => !other || Math.abs(other[0].frame - groups[place][0].frame) * axis.perFrame >= CAPTION_ROOM,
    );
  const markers = object
    ? groups.map((keys, place) => ({
        ...keyMarker(object, keys, axis, DIAMOND_Y),
        caption: hasRoom(place) ? keys.map(({ channel }) => channel[0].toUpperCase()).join('') : undefined,
      }))
    : [];
  return (
    <Track height={HEIGHT} axis={axis} markers={markers} onHold={onHold}>
      {object?.keyframes.length ? null : <TrackHint>{HINTS[object?.kind ?? 'nothing']}</TrackHint>}
    </Track>
  );
}

export function TrackHint({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="caption"
      tone="muted"
      maxFontSizeMultiplier={CONTROL_TEXT_GROWTH}
      className="mx-8 self-center bg-surface text-center"
    >
      {children}
    </Text>
  );
}
