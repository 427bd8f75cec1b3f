import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function MapUnavailable() {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Icon name="map-marker-off-outline" size={16} color="onSurfaceVariant" />
      <AppText variant="footnote" color="onSurfaceVariant">
        {t('map.unavailable')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
