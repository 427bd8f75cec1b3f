import { useAtomValue, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { settingsAtom, updateSettingsAtom } from '../../state/settings';

export function VoiceToggle({ color }) {
  const { t } = useTranslation();
  const { voiceOn } = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  return (
    <IconButton
      role="switch"
      aria-checked={voiceOn}
      icon={voiceOn ? 'volume-high' : 'volume-off'}
      label={t('trip.voice')}
      color={color}
      onPress={() => updateSettings({ voiceOn: !voiceOn })}
    />
  );
}
