import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from './Icon';
import { RADIUS } from '../styles/tokens';

/** `tone` is "primary", "warning" or "error". */
export function IconTile({ icon, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
