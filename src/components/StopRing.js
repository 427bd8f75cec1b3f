import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getLineColor } from '../styles/routeColors';
import { RADIUS } from '../styles/tokens';

/** The symbol of a stop, on the map and in a timeline. */
export function StopRing({ route, size = 16, isDimmed }) {
  const theme = useTheme();
  const ringStyle = { borderWidth: size / 4, borderColor: getLineColor(route, theme) };
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: theme.colors.surface }]}>
      <View style={[styles.ring, ringStyle, isDimmed && styles.dimmed]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill },
  ring: { flex: 1, borderRadius: RADIUS.pill },
  dimmed: { opacity: 0.4 },
});
