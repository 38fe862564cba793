import * as Notifications from 'expo-notifications';

export interface Reminder {
  /** Setting another with the same id replaces it. */
  id: string;
  inSeconds: number;
  title: string;
  body: string;
}

const CHANNEL = 'reminders';

// Without this, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Notifications that the phone itself keeps, so they arrive with no data and no push service. */
export const reminders = {
  available: true,
  set: async ({ id, inSeconds, title, body }: Reminder): Promise<'set' | 'denied'> => {
    // Android 13 asks for permission only once a channel exists. iOS ignores channels.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Plan reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    if (!(await Notifications.requestPermissionsAsync()).granted) return 'denied';
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: inSeconds,
        channelId: CHANNEL,
      },
    });
    return 'set';
  },
  cancel: (id: string): Promise<void> => Notifications.cancelScheduledNotificationAsync(id),
  cancelAll: (): Promise<void> => Notifications.cancelAllScheduledNotificationsAsync(),
};
