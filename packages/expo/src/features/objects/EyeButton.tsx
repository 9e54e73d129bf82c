import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';

interface EyeButtonProps {
  subject: { name: string; visible: boolean };
  onChange: (visible: boolean) => void;
}

export function EyeButton({ subject: { name, visible }, onChange }: EyeButtonProps): ReactElement {
  return (
    <IconButton
      flat
      label={`${visible ? 'Hide' : 'Show'} ${name}`}
      icon={visible ? Eye : EyeOff}
      tone={visible ? 'plain' : 'muted'}
      onPress={() => onChange(!visible)}
    />
  );
}
