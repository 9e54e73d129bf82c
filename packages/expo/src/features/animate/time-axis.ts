import { type FrameSpan, partOf } from '@sculpt/core/animation/timeline';
import { clamp } from '@sculpt/core/math/vector';
import { useEffect, useState } from 'react';

import { useLatest } from '../../components/use-latest';
import { useWorkspace } from '../../store/workspace';

/** In points: room for a diamond at each end. */
const INSET = 18;
const ZOOM_STEP = 3;
/** Zooming ends when a frame is this many points wide. */
const WIDEST_FRAME = 20;

/** The frames in view, laid across a width. */
export interface TimeAxis extends FrameSpan {
  readonly width: number;
  readonly perFrame: number;
  readonly isZoomed: boolean;
  readonly canZoomIn: boolean;
  xOf(frame: number): number;
  /** Within the frames in view; not a whole number. */
  frameAt(x: number): number;
  /** One step closer around the playhead, and after the last step back to the whole. */
  zoom(): void;
  /** Slides what this axis showed by so many points. */
  slide(points: number): void;
}

export function useTimeAxis(whole: FrameSpan, width: number): TimeAxis {
  const [part, setPart] = useState<{ start: number; length: number } | null>(null);
  const { frameStart, frameEnd } = part ? partOf(whole, part.start, part.length) : whole;
  const length = frameEnd - frameStart;
  const room = Math.max(1, width - 2 * INSET);
  const perFrame = room / length;
  const canZoomIn = perFrame < WIDEST_FRAME - 0.01;

  const follow = useLatest((frame: number): void => {
    if (part && (frame < frameStart || frame > frameEnd)) setPart({ start: frame - length / 10, length });
  });
  useEffect(
    () => useWorkspace.subscribe(({ frame }, before) => frame !== before.frame && follow.current(frame)),
    [follow],
  );

  return {
    frameStart,
    frameEnd,
    width,
    perFrame,
    canZoomIn,
    isZoomed: length < whole.frameEnd - whole.frameStart,
    xOf: (frame) => INSET + (frame - frameStart) * perFrame,
    frameAt: (x) => clamp(frameStart + (x - INSET) / perFrame, Math.ceil(frameStart), Math.floor(frameEnd)),
    zoom() {
      const shorter = Math.max(length / ZOOM_STEP, room / WIDEST_FRAME);
      setPart(canZoomIn ? { start: useWorkspace.getState().frame - shorter / 2, length: shorter } : null);
    },
    slide: (points) => setPart({ start: frameStart - points / perFrame, length }),
  };
}
