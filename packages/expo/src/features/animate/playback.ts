import { playedFrame } from '@sculpt/core/animation/timeline';
import { clamp } from '@sculpt/core/math/vector';
import { create } from 'zustand';

import { useJobs } from '../../store/jobs';
import { getProject } from '../../store/open-project';
import { setFrame, useWorkspace } from '../../store/workspace';

export const usePlayback = create<{ isPlaying: boolean }>(() => ({ isPlaying: false }));

let request = 0;

export function togglePlayback(): void {
  if (usePlayback.getState().isPlaying) return pause();
  usePlayback.setState({ isPlaying: true });
  const from = useWorkspace.getState().frame;
  const began = performance.now();
  const tick = (): void => {
    const frame = playedFrame(getProject(), from, (performance.now() - began) / 1000);
    request = requestAnimationFrame(tick);
    if (frame !== useWorkspace.getState().frame) setFrame(frame);
  };
  tick();
}

export function pause(): void {
  cancelAnimationFrame(request);
  if (usePlayback.getState().isPlaying) usePlayback.setState({ isPlaying: false });
}

export function goToFrame(frame: number): void {
  pause();
  setFrame(frame);
}

export function scrubTo(frame: number): void {
  const { frameStart, frameEnd } = getProject();
  goToFrame(clamp(frame, frameStart, frameEnd));
}

/** The current frame, or null during playback, so that playing renders nothing. */
export function useRestingFrame(): number | null {
  const { isPlaying } = usePlayback();
  return useWorkspace((state) => (isPlaying ? null : state.frame));
}

// An export needs the thread more.
useJobs.subscribe(pause);
