import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

export const VIBRATION_PATTERN_MS = [0, 600, 200, 600, 200, 600];

export const haptics = {
  /** iOS plays haptics only in the foreground. Otherwise an alert's notification vibrates. */
  async vibrate() {
    await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
    // On Android that is 100 ms at under a quarter of full amplitude, and silent mode or Do Not
    // Disturb suppresses the notification's vibration.
    if (Platform.OS === 'android') Vibration.vibrate(VIBRATION_PATTERN_MS);
  },
};
