import { useEffect } from 'react';

import { dismissTopOverlay, isScreenBlocked } from '../../components/overlay-stack';
import { useLatest } from '../../components/use-latest';
import { useTabShown } from '../../lib/navigation';
import { type Shortcut, type ShortcutId, SHORTCUTS } from './shortcuts';

interface Binding {
  shortcut: Shortcut;
  run: () => void;
}

/** Newest first. */
let bindings: Binding[] = [];

/** Runs `handler` on the shortcut's keys while the caller is mounted on the tab in view. */
export function useShortcut(id: ShortcutId, handler: () => void, enabled = true): void {
  const latestHandler = useLatest(handler);
  const active = useTabShown() && enabled;
  useEffect(() => {
    if (!active) return;
    const binding = { shortcut: SHORTCUTS[id], run: (): void => latestHandler.current() };
    bindings = [binding, ...bindings];
    return () => {
      bindings = bindings.filter((other) => other !== binding);
    };
  }, [id, active, latestHandler]);
}

/** Says whether the chord did something. Under a dialog, a modal sheet or a running job, only closing does. */
export function runShortcut(chord: string): boolean {
  if (chord === SHORTCUTS.close.keys[0] && dismissTopOverlay()) return true;
  const binding = isScreenBlocked()
    ? undefined
    : bindings.find(({ shortcut }) => shortcut.keys.includes(chord));
  binding?.run();
  return binding !== undefined;
}
