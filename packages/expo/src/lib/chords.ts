export interface KeyPress {
  /** The key's place on the keyboard, such as `KeyZ`. */
  code: string;
  /** What the key types in the user's layout. */
  character?: string | null;
  ctrlKey?: boolean;
  metaKey?: boolean;
  altKey?: boolean;
  shiftKey?: boolean;
}

/** Returns whether it used the chord. */
export type ChordHandler = (chord: string) => boolean;

const BRACKETS: Record<string, string> = { BracketLeft: '[', BracketRight: ']' };

/**
 * Names a key press, as in `Mod+Shift+Z`, where Mod is Ctrl or Command. Letters follow the layout, so Z is the
 * key marked Z; digits follow their place, since some layouts need Shift to type them.
 */
export function chordOf({ code, character, ctrlKey, metaKey, altKey, shiftKey }: KeyPress): string {
  // A phone gives a key that it has no name for as a number, such as 4 for Android's back button.
  if (/^\d+$/.test(code)) return 'Unidentified';
  const key =
    character && /^[a-z]$/i.test(character)
      ? character.toUpperCase()
      : (BRACKETS[code] ?? code.replace(/^(Key|Digit)/, ''));
  return [ctrlKey || metaKey ? 'Mod' : '', altKey ? 'Alt' : '', shiftKey ? 'Shift' : '', key]
    .filter(Boolean)
    .join('+');
}
