import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING } from '../styles/tokens';

export function IconCaption({ icon, color, children }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="caption" color={color}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
