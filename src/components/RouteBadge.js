import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { RADIUS } from '../styles/tokens';

const MAX_LARGE_LABEL_LENGTH = 2;

/** Decorative: the row or control around it names the route for screen readers. */
export function RouteBadge({ route, size = 36 }) {
  const shapeStyle = route.mode === 'minibus' ? styles.round : { borderRadius: size / 4 };
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        shapeStyle,
        { minWidth: size, minHeight: size, backgroundColor: route.color },
      ]}>
      <AppText
        variant={route.shortName.length > MAX_LARGE_LABEL_LENGTH ? 'caption' : 'label'}
        weight="bold"
        color={route.textColor}>
        {route.shortName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  round: { paddingHorizontal: 5, borderRadius: RADIUS.pill },
});
