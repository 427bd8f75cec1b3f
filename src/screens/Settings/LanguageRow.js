import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingRow } from './SettingRow';
import { Card } from '../../components/Card';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { LANGUAGE_SETTINGS, settingsAtom, updateSettingsAtom } from '../../state/settings';

export function LanguageRow() {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(language) {
    updateSettings({ language });
    setIsSheetOpen(false);
  }

  return (
    <>
      <SettingRow
        name="language"
        icon="translate"
        description={t(`settings.language.options.${settings.language}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language.title')} onClose={() => setIsSheetOpen(false)}>
          <Card role="radiogroup" aria-label={t('settings.language.title')}>
            {LANGUAGE_SETTINGS.map((language) => (
              <RadioRow
                key={language}
                title={t(`settings.language.options.${language}`)}
                isSelected={language === settings.language}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
