import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NEARBY_RADIUS_METERS } from './nearby';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAdapters } from '../../hooks/useRuntime';
import { formatDistance } from '../../reminders/reminderText';
import { SPACING } from '../../styles/tokens';

/** Says why a nearby search with `status` lists no stops, and offers the remedy. */
export function NearbyNotice({ status, onRetry }) {
  const { t, i18n } = useTranslation();
  const { systemSettings } = useAdapters();
  const title = t(`search.nearby.${status}.title`);
  const distance = formatDistance(i18n, NEARBY_RADIUS_METERS);
  const openSettings = {
    denied: () => systemSettings.openAppSettings(),
    approximate: () => systemSettings.openAppSettings(),
    disabled: () => systemSettings.openLocationSettings(),
  }[status];
  useAnnouncement(title);

  return (
    <Card>
      <View>
        <ListRow
          leading={<IconTile icon="crosshairs-off" tone="warning" />}
          title={title}
          description={t(`search.nearby.${status}.description`, { distance })}
        />
        <Button
          label={t(openSettings ? 'permissions.openSettings' : 'common.tryAgain')}
          variant="tonal"
          isCompact
          style={styles.button}
          onPress={openSettings ?? onRetry}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
