import * as Speech from 'expo-speech';

// Tags are in order of preference. Cantonese is yue-HK on Android and zh-HK on iOS.
const VOICE_TAGS_BY_LANGUAGE = { en: ['en-GB', 'en-US'], 'zh-Hant': ['yue-HK', 'zh-HK'] };
// iOS also lists character and sound effect voices, which are hard to understand.
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(eloquence|speech\.synthesis)\./;
// Android also lists voices that send the text, which names the rider's next stop, to a server.
const NETWORK_VOICE_PATTERN = /-network$/;

function isVoiceUsable({ identifier }) {
  return !NOVELTY_VOICE_PATTERN.test(identifier) && !NETWORK_VOICE_PATTERN.test(identifier);
}

async function findVoice(language) {
  // Android rejects when its speech engine cannot list voices.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return VOICE_TAGS_BY_LANGUAGE[language]
    .map((tag) => voices.find((voice) => voice.language === tag && isVoiceUsable(voice)))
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
    Speech.speak(text, {
      language: voice?.language ?? language,
      voice: voice?.identifier,
      // On iOS, the app's own session stops other audio, and is muted when silent or locked.
      useApplicationAudioSession: false,
    });
  },

  stop() {
    return Speech.stop();
  },
};
