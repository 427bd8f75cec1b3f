import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from '../../components/Icon';
import { RADIUS } from '../../styles/tokens';

/** The row around it is the control. A native Switch would be a second, smaller one. */
export function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const trackStyle = isOn
    ? { alignItems: 'flex-end', backgroundColor: colors.primary }
    : { alignItems: 'flex-start', backgroundColor: colors.outline };
  return (
    <View style={[styles.track, trackStyle]}>
      <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
        {isOn && <Icon name="check" size={16} color="primary" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
