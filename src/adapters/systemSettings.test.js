import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { systemSettings } from './systemSettings';

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));

test('opens the location switch on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await systemSettings.openLocationSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('opens the app’s settings for location on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await systemSettings.openLocationSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
