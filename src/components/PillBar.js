import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAP_OVERLAY_SHADOW, SPACING } from '../styles/tokens';

const HEIGHT = 56;

/** The bar at the top of a screen. `isFloating` raises it over a map. */
export function PillBar({ isFloating, children }) {
  const { colors } = useTheme();
  const surfaceStyle = isFloating
    ? { backgroundColor: colors.surfaceRaised, boxShadow: MAP_OVERLAY_SHADOW }
    : { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineVariant };
  return <View style={[styles.bar, surfaceStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHT,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: HEIGHT / 2,
  },
});
