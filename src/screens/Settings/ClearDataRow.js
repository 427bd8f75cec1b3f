import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingRow } from './SettingRow';
import { useClearLocalData } from './useClearLocalData';
import { Prompt } from '../../components/Prompt';

export function ClearDataRow() {
  const { t } = useTranslation();
  const clearLocalData = useClearLocalData();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function handleConfirm() {
    setIsPromptOpen(false);
    clearLocalData();
  }

  return (
    <>
      <SettingRow
        name="clearData"
        icon="trash-can-outline"
        tone="error"
        trailing={null}
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <Prompt
          title={t('settings.clearData.question')}
          message={t('settings.clearData.warning')}
          confirmLabel={t('settings.clearData.confirm')}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
