import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';

export interface OptionsProps {
  onClose: () => void;
  /** Takes an export that has started, which says whether it was shared. */
  onStart: (exporting: Promise<boolean>) => void;
}

interface OptionsSheetProps extends OptionsProps {
  format: string;
  start: () => Promise<boolean>;
  disabled?: boolean;
  children: ReactNode;
}

export function OptionsSheet({
  format,
  start,
  disabled,
  onStart,
  onClose,
  children,
}: OptionsSheetProps): ReactElement {
  const footer = (
    <Button
      kind="main"
      disabled={disabled}
      icon={Share}
      label={`Export ${format}`}
      onPress={() => onStart(start())}
    />
  );
  return (
    <Sheet title={`${format} options`} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
