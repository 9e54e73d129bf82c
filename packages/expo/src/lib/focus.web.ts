import type { View } from 'react-native';

/** Moves keyboard focus into a sheet or dialog, and returns what to call when it closes. */
export function lendFocus(view: View): () => void {
  const element = view as unknown as HTMLElement;
  const opener = document.activeElement;
  if (!element.contains(opener)) {
    element.tabIndex = -1;
    element.focus({ preventScroll: true });
  }
  return () => {
    // The opener is inert until the next render.
    requestAnimationFrame(() => {
      const unclaimed = document.activeElement === document.body || document.activeElement === element;
      if (unclaimed && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    });
  };
}
