import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getLineColor } from '../../styles/routeColors';
import { SPACING } from '../../styles/tokens';

const OPACITY_BY_RAIL_STATE = { upcoming: 1, passed: 0.4, none: 0 };

/**
 * Content beside a section of the rail. `railAbove` and `railBelow` are "upcoming", "passed" or
 * "none", and meet behind `marker`. Stack rows without a gap, so that the rail is unbroken.
 */
export function TimelineRow({
  route,
  railAbove,
  railBelow,
  marker,
  style,
  children,
  ...viewProps
}) {
  const backgroundColor = getLineColor(route, useTheme());
  const getRailStyle = (railState) => [
    styles.rail,
    { backgroundColor, opacity: OPACITY_BY_RAIL_STATE[railState] },
  ];
  return (
    <View style={[styles.row, style]} {...viewProps}>
      <View aria-hidden style={styles.gutter}>
        <View style={getRailStyle(railAbove)} />
        <View style={getRailStyle(railBelow)} />
        <View style={[StyleSheet.absoluteFill, styles.marker]}>{marker}</View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  gutter: { width: 56, alignItems: 'center' },
  rail: { flex: 1, width: 4 },
  marker: { alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, justifyContent: 'center', paddingRight: SPACING.lg },
});
