import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING } from '../styles/tokens';

const STYLES_BY_SOURCE = {
  estimated: { icon: 'access-point', color: 'primary' },
  scheduled: { icon: 'clock-outline', color: 'onSurfaceVariant' },
};

/** Says whether a time is "estimated" or "scheduled". */
export function SourceBadge({ source }) {
  const { t } = useTranslation();
  const { icon, color } = STYLES_BY_SOURCE[source];
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="caption" color={color}>
        {t(`arrivals.${source}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
