export const LANGUAGES = ['en', 'zh-Hant'];

const LANGUAGES_BY_CODE = { en: 'en', zh: 'zh-Hant', yue: 'zh-Hant' };

/** "system" resolves to the first of the phone's preferred languages that the app has. */
export function resolveLanguage(languageSetting, deviceLocales) {
  if (languageSetting !== 'system') return languageSetting;
  return (
    deviceLocales.map(({ languageCode }) => LANGUAGES_BY_CODE[languageCode]).find(Boolean) ?? 'en'
  );
}

/** Returns a text field of a stop, route, direction or editor's record in `language`. */
export function localizeField(record, field, language) {
  return record.translations?.[language]?.[field] || record[field];
}

/** Joins the non-empty parts of a spoken label. */
export function joinPhrases(i18n, phrases) {
  return phrases.filter(Boolean).join(i18n.t('common.separator'));
}
