import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { localizeField } from '../locales/languages';

/** Returns `localize(record, field)`, such as `localize(stop, 'name')`. */
export function useLocalize() {
  const { language } = useTranslation().i18n;
  return useCallback((record, field) => localizeField(record, field, language), [language]);
}
