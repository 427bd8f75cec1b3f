import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAdapters } from '../../hooks/useRuntime';
import { useAreNotificationsOff } from '../../reminders/useAreNotificationsOff';

export function NotificationsOffNotice() {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  if (!useAreNotificationsOff()) return null;
  return (
    <>
      <Banner
        icon="bell-off"
        title={t('trip.signals.notificationsOff.title')}
        description={t('trip.signals.notificationsOff.description')}
      />
      <Button
        label={t('trip.signals.notificationsOff.action')}
        variant="tonal"
        isCompact
        onPress={() => systemSettings.openAppSettings()}
      />
    </>
  );
}
