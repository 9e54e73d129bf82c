import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

function moment(play: () => Promise<void>): () => void {
  return () => {
    // A device without a haptic engine rejects, which is no fault.
    if (Platform.OS !== 'web') play().catch(() => undefined);
  };
}

export const haptics = {
  keySet: moment(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  lifted: moment(() => Haptics.selectionAsync()),
  dropped: moment(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  succeeded: moment(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  refused: moment(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
