import { useEffect } from 'react';

import { type ChordHandler, chordOf } from './chords';

export const COMMAND_KEY = /Mac|iPad|iPhone/.test(navigator.userAgent) ? '⌘' : 'Ctrl';

/** Reports hardware keys, but while the user is typing only Escape. */
export function useKeys(onChord: ChordHandler): void {
  useEffect(() => {
    let reachedByTab: EventTarget | null = null;

    const isForControl = (target: Element, chord: string): boolean => {
      if (target instanceof HTMLInputElement) return chord !== 'Escape';
      if (target.role === 'slider' && /Arrow|Home|End/.test(chord)) return true;
      return target === reachedByTab && (chord === 'Space' || chord === 'Enter');
    };
    const onFocus = ({ target }: FocusEvent): void => {
      reachedByTab = target instanceof Element && target.matches(':focus-visible') ? target : null;
    };
    const onKey = (event: KeyboardEvent): void => {
      const { code, key, ctrlKey, metaKey, altKey, shiftKey } = event;
      const chord = chordOf({ code, character: key, ctrlKey, metaKey, altKey, shiftKey });
      if (event.isComposing || isForControl(event.target as Element, chord) || !onChord(chord)) return;
      event.preventDefault();
      event.stopPropagation();
    };

    // Capturing, because react-native-web stops keys at fields and buttons.
    window.addEventListener('keydown', onKey, true);
    window.addEventListener('focusin', onFocus);
    return () => {
      window.removeEventListener('keydown', onKey, true);
      window.removeEventListener('focusin', onFocus);
    };
  }, [onChord]);
}
