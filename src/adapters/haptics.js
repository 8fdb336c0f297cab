import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  playThreshold: () => impactAsync(ImpactFeedbackStyle.Medium),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  playSelection: () => selectionAsync(),
};
