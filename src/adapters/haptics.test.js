import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics');

afterEach(() => jest.restoreAllMocks());

test('vibrates with the warning pattern', async () => {
  await haptics.vibrate();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
});

test('adds three long pulses on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Vibration, 'vibrate').mockReturnValue();

  await haptics.vibrate();

  expect(Vibration.vibrate).toHaveBeenCalledWith([0, 600, 200, 600, 200, 600]);
});
