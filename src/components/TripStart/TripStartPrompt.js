import { useTranslation } from 'react-i18next';

import { isPermissionRefusal, PermissionPrompt } from '../PermissionPrompt';
import { Prompt } from '../Prompt';

/** `tripStart` is the result of useTripStart. */
export function TripStartPrompt({ tripStart }) {
  const { t } = useTranslation();
  const { status, retryStart, replaceCurrentTrip, abortStart } = tripStart;
  if (isPermissionRefusal(status)) {
    return <PermissionPrompt refusal={status} onRetry={retryStart} onCancel={abortStart} />;
  }
  if (status !== 'tripInProgress') return null;
  return (
    <Prompt
      title={t('trip.replacePrompt.title')}
      message={t('trip.replacePrompt.message')}
      confirmLabel={t('trip.replacePrompt.confirm')}
      cancelLabel={t('trip.replacePrompt.cancel')}
      onConfirm={replaceCurrentTrip}
      onCancel={abortStart}
    />
  );
}
