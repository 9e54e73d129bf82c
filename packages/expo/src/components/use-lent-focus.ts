import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';

import { lendFocus } from '../lib/focus';

/** A ref for the view that has the focus while `active`. */
export function useLentFocus(active = true): RefObject<View | null> {
  const ref = useRef<View>(null);
  useLayoutEffect(() => (active && ref.current ? lendFocus(ref.current) : undefined), [active]);
  return ref;
}
