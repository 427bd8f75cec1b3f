import { AppState } from 'react-native';

import { speakText } from '../speakText';
import { settingsAtom } from '../state/settings';

export function speakIfVoiceOn(context, text) {
  const { adapters, store, i18n } = context;
  if (!store.get(settingsAtom).voiceOn) return;
  // VoiceOver ignores the announcements of an app in the background.
  if (AppState.currentState === 'background') adapters.speech.speak(text, i18n.language);
  else speakText(context, text);
}

/**
 * Vibrates, speaks or announces, and notifies. `instruction` is shown but not spoken, because the
 * driver could take a spoken call-out for the rider's.
 */
export async function giveAlert(context, id, { title, body, instruction }) {
  const { adapters, store, i18n } = context;
  const spokenText = [title, body].join(i18n.t('common.sentenceSeparator'));
  adapters.haptics.vibrate();
  speakIfVoiceOn(context, spokenText);
  if (!store.get(settingsAtom).voiceOn) adapters.screenReader.announce(spokenText);
  const text = { title, body: instruction ? `${body}\n${instruction}` : body };
  await adapters.notifications.schedule(id, new Date(), text);
}
