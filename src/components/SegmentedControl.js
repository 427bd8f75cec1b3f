import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from './AppText';
import { TabList } from './TabList';
import { Touchable } from './Touchable';
import { RADIUS, SPACING } from '../styles/tokens';

const TRACK_PADDING = 3;

/**
 * `options` are { value, label }. `palette` is { track, thumb, label, selectedLabel }, for use on
 * a route's colour.
 */
export function SegmentedControl({ label, options, value, onChange, palette }) {
  const { colors } = useTheme();
  const { track, thumb, ...labelColors } = palette ?? {
    track: colors.surfaceVariant,
    thumb: colors.surfaceRaised,
    label: colors.onSurface,
    selectedLabel: colors.onSurface,
  };
  return (
    <TabList aria-label={label} style={[styles.track, { backgroundColor: track }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            style={[styles.segment, isSelected && { backgroundColor: thumb }]}
            onPress={() => onChange(option.value)}>
            <AppText
              weight="semibold"
              isCentered
              color={isSelected ? labelColors.selectedLabel : labelColors.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.panel + TRACK_PADDING,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.panel,
  },
});
