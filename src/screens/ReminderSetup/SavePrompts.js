import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PermissionPrompt } from '../../components/PermissionPrompt';
import { Prompt } from '../../components/Prompt';
import { TripStartPrompt } from '../../components/TripStart/TripStartPrompt';
import { useRuntime } from '../../hooks/useRuntime';

function ExactAlarmPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reminders } = useRuntime();

  function openSettings() {
    navigation.goBack();
    reminders.openExactAlarmSettings();
  }

  return (
    <Prompt
      title={t('permissions.exactAlarms.title')}
      message={t('permissions.exactAlarms.message')}
      confirmLabel={t('permissions.openSettings')}
      cancelLabel={t('permissions.notNow')}
      onConfirm={openSettings}
      onCancel={() => navigation.goBack()}
    />
  );
}

/** `save` is the result of useReminderSave. */
export function SavePrompts({ save: { step, refusal, tripStart, retrySave, resumeEditing } }) {
  if (step === 'permission') {
    return <PermissionPrompt refusal={refusal} onRetry={retrySave} onCancel={resumeEditing} />;
  }
  if (step === 'exactAlarms') return <ExactAlarmPrompt />;
  return <TripStartPrompt tripStart={tripStart} />;
}
