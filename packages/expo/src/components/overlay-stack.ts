import { useEffect, useId, useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { create } from 'zustand';

import { finishTyping } from './typing';
import { useLatest } from './use-latest';

/** Higher ranks are drawn over lower ones, whichever opened first. */
const RANKS = { sheet: 0, progress: 1, dialog: 2 };

export type OverlayRank = keyof typeof RANKS;

interface Overlay {
  id: string;
  rank: OverlayRank;
  /** Whether it blocks what lies under it. */
  modal: boolean;
  dismiss: () => void;
}

/** From bottom to top. */
const useStack = create<Overlay[]>(() => []);

/** Closes the top overlay, as Escape and Android's back do, and says whether there was one. */
export function dismissTopOverlay(): boolean {
  const top = useStack.getState().at(-1);
  finishTyping();
  top?.dismiss();
  return top !== undefined;
}

export function isScreenBlocked(): boolean {
  return useStack.getState().some((overlay) => overlay.modal);
}

/** Whether a modal overlay lies over the given one or, given none, over the screen. */
export function useCovered(id?: string): boolean {
  return useStack((stack) => {
    const place = stack.findIndex((overlay) => overlay.id === id);
    return (id === undefined || place >= 0) && stack.slice(place + 1).some((overlay) => overlay.modal);
  });
}

/** Keeps an overlay on the stack while it is `open`, and returns its id. */
export function useOverlay(rank: OverlayRank, modal: boolean, onDismiss: () => void, open = true): string {
  const id = useId();
  const latestDismiss = useLatest(onDismiss);

  useLayoutEffect(() => {
    if (!open) return;
    const overlay = { id, rank, modal, dismiss: (): void => latestDismiss.current() };
    useStack.setState((stack) => [...stack, overlay].sort((a, b) => RANKS[a.rank] - RANKS[b.rank]), true);
    return () => useStack.setState((stack) => stack.filter((other) => other !== overlay), true);
  }, [id, rank, modal, open, latestDismiss]);

  // The newest listener is asked first, so each overlay adds its own to get ahead of the screen's.
  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', dismissTopOverlay);
    return () => subscription.remove();
  }, [open]);

  return id;
}
