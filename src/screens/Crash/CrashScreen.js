import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  useAnnouncement(t('common.crash.title'));
  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={() => resetErrorBoundary()} />}>
      <ScreenTitle>{t('common.appName')}</ScreenTitle>
      <EmptyState
        icon="wrench"
        title={t('common.crash.title')}
        description={t('common.crash.description')}
      />
    </Screen>
  );
}
