import { speakText } from '../speakText';
import { settingsAtom } from '../state/settings';

export function speakIfVoiceOn(context, text) {
  if (context.store.get(settingsAtom).voiceOn) speakText(context, text);
}

/**
 * Vibrates, speaks if voice is on, and notifies. `instruction` is shown but not spoken, because
 * the driver could take a spoken call-out for the rider's.
 */
export async function giveAlert(context, id, { title, body, instruction }) {
  const { adapters, i18n } = context;
  adapters.haptics.vibrate();
  speakIfVoiceOn(context, [title, body].join(i18n.t('common.sentenceSeparator')));
  const text = { title, body: instruction ? `${body}\n${instruction}` : body };
  await adapters.notifications.schedule(id, new Date(), text);
}
