import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from '../styles/tokens';

export function SectionHeading({ isProminent, children }) {
  const textProps = isProminent
    ? { variant: 'title' }
    : { variant: 'footnote', weight: 'semibold', color: 'onSurfaceVariant' };
  return (
    <AppText role="heading" style={styles.heading} {...textProps}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
