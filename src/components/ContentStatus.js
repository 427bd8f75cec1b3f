import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState/EmptyState';
import { usePullToRefresh } from '../api/usePullToRefresh';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../styles/tokens';

const ICONS_BY_FAILURE = { offline: 'cloud-off-outline', unavailable: 'access-point-off' };

function DownloadFailure({ failure, title, description }) {
  const { t } = useTranslation();
  const { onRefresh } = usePullToRefresh();
  useAnnouncement(useIsFocused() ? title : null);
  return (
    <EmptyState icon={ICONS_BY_FAILURE[failure]} title={title} description={description}>
      {failure === 'unavailable' && (
        <Button label={t('common.tryAgain')} icon="refresh" variant="tonal" onPress={onRefresh} />
      )}
    </EmptyState>
  );
}

/**
 * Shows the download state of `content`, the result of useShuttles or useLinks: a banner when
 * stored records cannot be revalidated, and `skeleton` or an error when nothing is stored.
 */
export function ContentStatus({ content: { records, failure }, keyPrefix, skeleton }) {
  const { t } = useTranslation(undefined, { keyPrefix });
  if (records && !failure) return null;
  if (!failure) {
    return (
      <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }

  const title = t(`${failure}.title`);
  if (records) {
    return (
      <Banner icon={ICONS_BY_FAILURE[failure]} title={title} description={t('showingSaved')} />
    );
  }
  return (
    <DownloadFailure failure={failure} title={title} description={t(`${failure}.description`)} />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
});
