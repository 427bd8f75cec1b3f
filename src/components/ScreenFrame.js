import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';
import { SPACING } from '../styles/tokens';

/** Returns the props of the scroll view or list that fills a ScreenFrame. */
export function useScrollProps({ hasFooter }) {
  const insets = useSafeAreaInsets();
  return {
    // A keyboard can scroll a screen that has no control.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingTop: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.lg + (hasFooter ? 0 : insets.bottom),
    },
  };
}

/** Puts its child inside the safe area, between a fixed `header` and a fixed `footer`. */
export function ScreenFrame({ header, footer, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <View style={styles.header}>{header}</View>
      {children}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingBottom: 6 },
});
