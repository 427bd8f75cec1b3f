import * as Haptics from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

test('vibrates with the warning pattern', async () => {
  await haptics.vibrate();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
});
