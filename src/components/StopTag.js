import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING } from '../styles/tokens';

const STYLES_BY_KIND = {
  board: { icon: 'walk', color: 'onSurfaceVariant' },
  alert: { icon: 'bell-ring', color: 'primary' },
  alight: { icon: 'flag-checkered', color: 'onSurface' },
};

/** Marks a stop of a ride. `kind` is "board", "alert" or "alight". */
export function StopTag({ kind }) {
  const { t } = useTranslation();
  const { icon, color } = STYLES_BY_KIND[kind];
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color}>
        {t(`trip.stopTags.${kind}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
