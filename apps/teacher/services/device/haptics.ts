import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  refusal: () => void notificationAsync(NotificationFeedbackType.Error),
};
