import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../styles/tokens';

/** Holds a screen's main action, in thumb reach and clear of the home bar. */
export function ScreenFooter({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.md),
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
