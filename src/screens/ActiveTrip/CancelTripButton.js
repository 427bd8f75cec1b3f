import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Prompt } from '../../components/Prompt';
import { useReminderChanges } from '../../hooks/useReminderChanges';

/** Confirms first, because a stray touch on the way into a pocket would lose the alert. */
export function CancelTripButton({ reminderId, alightStopName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancelReminder } = useReminderChanges();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function cancelTrip() {
    navigation.goBack();
    cancelReminder(reminderId);
  }

  return (
    <>
      <Button label={t('common.cancel')} variant="outlined" onPress={() => setIsPromptOpen(true)} />
      {isPromptOpen && (
        <Prompt
          title={t('trip.cancelPrompt.title')}
          message={t('trip.cancelPrompt.message', { stop: alightStopName })}
          confirmLabel={t('trip.cancelPrompt.confirm')}
          cancelLabel={t('trip.cancelPrompt.cancel')}
          isDestructive
          onConfirm={cancelTrip}
          onCancel={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
