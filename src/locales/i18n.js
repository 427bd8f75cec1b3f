// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import en from './en.json';
import zhHant from './zh-Hant.json';

export async function createI18n(language) {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, 'zh-Hant': { translation: zhHant } },
    // Text is never rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
