import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button } from './Button';
import { SPACING } from '../styles/tokens';

/** A choice of one among a few `options`, which are { value, label }. */
export function ChoiceChips({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Button
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            variant={isSelected ? 'tonal' : 'outlined'}
            icon={isSelected ? 'check' : undefined}
            isCompact
            style={[styles.chip, isSelected && { borderColor: colors.primary }]}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Three day types fit on one line at 320 pt.
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderWidth: 1 },
});
