import { createInstance } from 'i18next';
import { readFileSync } from 'node:fs';

/** Returns the app's `t`, so that one scene finds its controls in both languages. */
export function createTranslator(language) {
  const translation = JSON.parse(readFileSync(`src/locales/${language}.json`, 'utf8'));
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}
