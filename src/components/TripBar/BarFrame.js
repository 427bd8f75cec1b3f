import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../styles/tokens';
import { Touchable } from '../Touchable';

const VERTICAL_PADDING = 10;

/** A row that keeps clear of the home bar. With `onPress` the whole row is one control. */
export function BarFrame({ backgroundColor, ...rowProps }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING);
  const Row = rowProps.onPress ? Touchable : View;
  return <Row style={[styles.row, { backgroundColor, paddingBottom }]} {...rowProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: VERTICAL_PADDING,
  },
});
