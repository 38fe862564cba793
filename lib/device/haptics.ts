import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone without a vibrator rejects these, which is no failure.
export const feelTap = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
export const feelSuccess = (): void =>
  void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
