import { useId, useLayoutEffect } from 'react';

import { useTabShown } from '../lib/navigation';
import { closeSheet, type SheetContent, showSheet } from './sheet-store';

interface SheetProps extends SheetContent {
  /** Leave it out to show the sheet for as long as it is mounted. */
  open?: boolean;
}

/**
 * May be declared anywhere: `SheetHost` draws it over the whole app, so its children see no context from where it
 * is declared. A native modal would block the viewport, cover toasts, and not stack on iOS.
 */
export function Sheet({ open = true, ...content }: SheetProps): null {
  const id = useId();
  const shown = useTabShown() && open;

  useLayoutEffect(() => {
    if (shown) showSheet(id, content);
  });
  useLayoutEffect(() => (shown ? () => closeSheet(id) : undefined), [id, shown]);

  return null;
}
