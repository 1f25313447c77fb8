import * as Haptics from 'expo-haptics';

import type { HapticFeedback, Services } from './types';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: Services['haptics'] = {
  playFeedback(feedback) {
    FEEDBACK_PLAYERS[feedback]().catch(console.warn);
  },
};
