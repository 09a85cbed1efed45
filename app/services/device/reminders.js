import * as Notifications from 'expo-notifications';

const REMINDER_ID = 'daily-reminder';

export const reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    const permission = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return permission.granted;
  },

  /** Schedules the reminder at `time` (HH:mm, local). The fixed identifier replaces any earlier one. */
  schedule(time) {
    const [hour, minute] = time.split(':').map(Number);
    return Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: {
        title: 'Time to check your sales',
        body: 'Open Takings to load the latest report.',
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute },
    });
  },

  async cancel() {
    await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Calls `listener` for each tap, including one that launched the app. Returns `unsubscribe`. */
  subscribeToTaps(listener) {
    const handleTap = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    if (Notifications.getLastNotificationResponse()) handleTap();
    return () => subscription.remove();
  },
};
