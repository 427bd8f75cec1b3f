import { launchService } from '../../test/app/launchService';
import { isScreenReaderOnAtom } from '../state/device';

test('a test alert notifies and vibrates', async () => {
  const { service, adapters } = await launchService();

  expect(await service.sendTestAlert()).toEqual({ status: 'done' });
  expect(adapters.notifications.delivered).toMatchObject([{ title: 'Test alert' }]);
  expect(adapters.haptics.vibrate).toHaveBeenCalledTimes(1);
});

test('a test alert is refused without notification permission', async () => {
  const { service } = await launchService({ notificationPermission: 'denied' });

  expect(await service.sendTestAlert()).toEqual({ status: 'notificationsDenied' });
});

test('the call-out is spoken aloud in Cantonese, even with a screen reader on', async () => {
  const { service, adapters, store } = await launchService();
  store.set(isScreenReaderOnAtom, true);

  await service.speakCallOut();

  expect(adapters.speech.speak).toHaveBeenCalledWith('有落，唔該！', 'zh-Hant');
});

test('the call-out is refused without a Cantonese voice', async () => {
  const { service, adapters } = await launchService();
  adapters.speech.hasVoice.mockResolvedValue(false);

  expect(await service.speakCallOut()).toEqual({ status: 'noVoice' });
});
