import * as Speech from 'expo-speech';

// Tags are in order of preference. Cantonese is yue-HK on Android and zh-HK on iOS.
const VOICE_TAGS_BY_LANGUAGE = { en: ['en-GB', 'en-US'], 'zh-Hant': ['yue-HK', 'zh-HK'] };
// iOS also lists character and sound effect voices, which are hard to understand.
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(eloquence|speech\.synthesis)\./;

async function findVoice(language) {
  // Android rejects when its speech engine cannot list voices.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const plainVoices = voices.filter(({ identifier }) => !NOVELTY_VOICE_PATTERN.test(identifier));
  return VOICE_TAGS_BY_LANGUAGE[language]
    .map((tag) => plainVoices.find((voice) => voice.language === tag))
    .find(Boolean);
}

export const speech = {
  async hasVoice(language) {
    return (await findVoice(language)) !== undefined;
  },

  /** Interrupts any current speech. Without a voice for `language`, the system picks one. */
  async speak(text, language) {
    const voice = await findVoice(language);
    await Speech.stop();
    Speech.speak(text, { language: voice?.language ?? language, voice: voice?.identifier });
  },

  stop() {
    return Speech.stop();
  },
};
