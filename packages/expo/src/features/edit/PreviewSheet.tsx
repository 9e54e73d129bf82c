import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';

interface PreviewSheetProps {
  title: string;
  canApply?: boolean;
  onApply: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The settings of a change that already shows on the model, until it is applied or cancelled. */
export function PreviewSheet({
  title,
  canApply = true,
  onApply,
  onCancel,
  children,
}: PreviewSheetProps): ReactElement {
  return (
    <Sheet
      live
      title={title}
      onClose={onCancel}
      footer={
        <View className="flex-row gap-row">
          <Button label="Cancel" onPress={onCancel} className="flex-1" />
          <Button kind="main" label="Apply" disabled={!canApply} onPress={onApply} className="flex-1" />
        </View>
      }
    >
      {children}
    </Sheet>
  );
}
