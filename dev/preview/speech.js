const VOICE_TAGS_BY_LANGUAGE = { en: 'en-GB', 'zh-Hant': 'zh-HK' };

/** Set "voices" to "none" in sessionStorage for a phone without a suitable voice. */
export const speech = {
  async hasVoice() {
    return sessionStorage.getItem('voices') !== 'none';
  },

  async speak(text, language) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = VOICE_TAGS_BY_LANGUAGE[language];
    speechSynthesis.cancel();
    speechSynthesis.speak(utterance);
  },

  async stop() {
    speechSynthesis.cancel();
  },
};
