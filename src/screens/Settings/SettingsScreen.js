import { useAtomValue, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { ClearDataRow } from './ClearDataRow';
import { LanguageRow } from './LanguageRow';
import { SettingRow } from './SettingRow';
import { SwitchRow } from './SwitchRow';
import { TestAlertRow } from './TestAlertRow';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { TitleBar } from '../../components/TitleBar';
import { useRuntime } from '../../hooks/useRuntime';
import { settingsAtom, updateSettingsAtom } from '../../state/settings';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { adapters, reminders } = useRuntime();
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  return (
    <Screen header={<TitleBar title={t('settings.title')} />}>
      <SectionHeading>{t('settings.sections.alerts')}</SectionHeading>
      <Card>
        <SwitchRow
          name="voice"
          icon="account-voice"
          value={settings.voiceOn}
          onChange={(voiceOn) => updateSettings({ voiceOn })}
        />
        <TestAlertRow />
        {adapters.notifications.hasExactAlarmSetting && (
          <SettingRow
            name="exactAlarms"
            icon="alarm-check"
            onPress={() => reminders.openExactAlarmSettings()}
          />
        )}
      </Card>

      <SectionHeading>{t('settings.sections.display')}</SectionHeading>
      <Card>
        <LanguageRow />
        <SettingRow accessible name="textSize" icon="format-size" />
      </Card>

      <SectionHeading>{t('settings.sections.privacy')}</SectionHeading>
      <Card>
        <SwitchRow
          name="diagnostics"
          icon="chart-box-outline"
          value={settings.diagnosticsOn}
          onChange={(diagnosticsOn) => updateSettings({ diagnosticsOn })}
        />
        <ClearDataRow />
      </Card>

      <Card>
        <SettingRow
          name="about"
          icon="information-outline"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
