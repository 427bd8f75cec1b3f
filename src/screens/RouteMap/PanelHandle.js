import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '../../styles/tokens';

/** The target is taller than the header's top padding, and extends this far above the header. */
export const HANDLE_OVERHANG = 20;

export function PanelHandle({ color, isExpanded, onPress }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(isExpanded ? 'routeMap.showMap' : 'routeMap.expandList')}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      onPress={onPress}>
      <View style={[styles.grip, { backgroundColor: color }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 140,
    height: MIN_TARGET_SIZE,
    paddingTop: HANDLE_OVERHANG,
  },
  pressed: { opacity: 0.5 },
  grip: { width: 36, height: 4, borderRadius: RADIUS.pill, opacity: 0.75 },
});
