import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isOnlineAtom } from '../../state/device';
import { SPACING } from '../../styles/tokens';

export function PageError({ onRetry }) {
  const { t } = useTranslation();
  const isOnline = useAtomValue(isOnlineAtom);
  useAnnouncement(t('links.pageError.title'));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={isOnline ? 'web-off' : 'cloud-off-outline'}
        title={t('links.pageError.title')}
        description={t(isOnline ? 'links.pageError.unreachable' : 'links.pageError.offline')}>
        <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
