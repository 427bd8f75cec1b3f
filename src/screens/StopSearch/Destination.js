import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RADIUS, SPACING } from '../../styles/tokens';

const BUS_TAG_RADIUS = 5;

/** Small route numbers, followed by where they go. */
export function Destination({ routes, title }) {
  return (
    <View style={styles.row}>
      {routes.map(({ id, shortName, mode, color, textColor }) => (
        <View
          key={id}
          style={[
            styles.tag,
            {
              backgroundColor: color,
              borderRadius: mode === 'minibus' ? RADIUS.pill : BUS_TAG_RADIUS,
            },
          ]}>
          <AppText variant="caption" weight="bold" color={textColor}>
            {shortName}
          </AppText>
        </View>
      ))}
      <AppText variant="footnote" color="onSurfaceVariant">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  tag: { paddingHorizontal: 6, paddingVertical: 2 },
});
