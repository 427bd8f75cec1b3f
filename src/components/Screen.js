import { ScrollView, StyleSheet } from 'react-native';

import { ScreenFrame, useScrollProps } from './ScreenFrame';
import { SPACING } from '../styles/tokens';

/** A screen whose children scroll. A long list needs ListScreen instead. */
export function Screen({ header, footer, children, ...scrollViewProps }) {
  const scrollProps = useScrollProps({ hasFooter: Boolean(footer) });
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
        {...scrollViewProps}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
