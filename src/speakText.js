import { isScreenReaderOnAtom } from './state/device';

/** Speaks through the screen reader when one is on, so that two voices never overlap. */
export function speakText({ adapters, store, i18n }, text) {
  if (store.get(isScreenReaderOnAtom)) adapters.screenReader.announce(text);
  else adapters.speech.speak(text, i18n.language);
}
