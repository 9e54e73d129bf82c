import type { ReactElement } from 'react';

import { Text } from './Text';

/** Hidden from screen readers, which get the same words as the control's name. */
export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text aria-hidden variant="caption" tone="muted" className="pb-1">
      {label}
    </Text>
  );
}
