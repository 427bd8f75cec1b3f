import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

export const systemSettings = {
  openAppSettings() {
    return Linking.openSettings();
  },

  /** iOS has no public link to its Location Services switch, so it opens the app's settings. */
  openLocationSettings() {
    return Platform.OS === 'android'
      ? startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS)
      : Linking.openSettings();
  },
};
