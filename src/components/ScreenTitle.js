import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from '../styles/tokens';

export function ScreenTitle({ children }) {
  return (
    <AppText role="heading" aria-level={1} variant="largeTitle" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
});
