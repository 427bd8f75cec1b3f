import * as Haptics from 'expo-haptics';

export const haptics = {
  /** Brief, and only in the foreground on iOS. An alert's notification has its own vibration. */
  vibrate() {
    return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
  },
};
