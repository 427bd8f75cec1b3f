import * as Speech from 'expo-speech';

import { speech } from './speech';

jest.mock('expo-speech');

const MANDARIN_VOICE = { identifier: 'mandarin', language: 'zh-TW' };

beforeEach(() => jest.resetAllMocks());

test.each(['zh-HK', 'yue-HK'])('speaks Chinese with the Cantonese voice %s', async (language) => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    MANDARIN_VOICE,
    { identifier: 'cantonese', language },
  ]);

  await speech.speak('有落', 'zh-Hant');

  expect(Speech.speak).toHaveBeenCalledWith(
    '有落',
    expect.objectContaining({ language, voice: 'cantonese' })
  );
});

test('does not count a Mandarin voice as Cantonese', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([MANDARIN_VOICE]);

  expect(await speech.hasVoice('zh-Hant')).toBe(false);
});

test('skips the novelty voices of iOS', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'com.apple.eloquence.en-GB.Grandpa', language: 'en-GB' },
    { identifier: 'com.apple.voice.compact.en-GB.Daniel', language: 'en-GB' },
  ]);

  await speech.speak('Next stop', 'en');

  expect(Speech.speak.mock.lastCall[1].voice).toBe('com.apple.voice.compact.en-GB.Daniel');
});

test('skips the network voices of Android', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'yue-hk-x-jar-network', language: 'yue-HK' },
    { identifier: 'yue-hk-x-jar-local', language: 'yue-HK' },
  ]);

  await speech.speak('下一站', 'zh-Hant');

  expect(Speech.speak.mock.lastCall[1].voice).toBe('yue-hk-x-jar-local');
});

test('speaks in an audio session that the system manages', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);

  await speech.speak('Next stop', 'en');

  expect(Speech.speak.mock.lastCall[1].useApplicationAudioSession).toBe(false);
});

test('speaks with the system’s voice when the voices cannot be listed', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Failed'));

  await speech.speak('Next stop', 'en');

  expect(Speech.speak.mock.lastCall).toMatchObject([
    'Next stop',
    { language: 'en', voice: undefined },
  ]);
});
