import { DAY_TYPES } from '@yau-lok/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { SPACING } from '../styles/tokens';

export function DayTypeSelector({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.day')} style={styles.row}>
      {DAY_TYPES.map((dayType) => (
        <Button
          key={dayType}
          role="radio"
          aria-checked={dayType === value}
          label={t(`common.dayTypes.${dayType}`)}
          variant={dayType === value ? 'tonal' : 'outlined'}
          icon={dayType === value ? 'check' : undefined}
          isCompact
          onPress={() => onChange(dayType)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
