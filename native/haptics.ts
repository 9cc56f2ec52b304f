import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticsService } from '@/services/device';

const FEELS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: HapticsService = {
  play(feel) {
    FEELS[feel]().catch((error) => console.warn('Haptics are not available.', error));
  },
};
