import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useTabShown } from '../../lib/navigation';
import { useShortcut } from '../shortcuts/use-shortcut';
import { leaveEditor, useSaving } from './session';

/** The Editor's way out, which saves first. Android's back gesture takes it too. */
export function LeaveButton(): ReactElement {
  const isShown = useTabShown();
  useShortcut('save', () => void useSaving.getState().session?.autosave.flush());
  useEffect(() => {
    if (!isShown || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void leaveEditor();
      return true;
    });
    return () => subscription.remove();
  }, [isShown]);
  return <IconButton label="Back to Gallery" icon={ChevronLeft} onPress={() => void leaveEditor()} />;
}
