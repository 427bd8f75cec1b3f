import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/SectionHeading';
import { STOPS_BEFORE_OPTIONS } from '../../reminders/drafts';
import { SPACING } from '../../styles/tokens';

export function StopsBeforeField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{t('reminderSetup.alertMe')}</SectionHeading>
      <View role="radiogroup" aria-label={t('reminderSetup.alertMe')} style={styles.row}>
        {STOPS_BEFORE_OPTIONS.map((count) => (
          <Button
            key={count}
            role="radio"
            aria-checked={count === value}
            label={t('reminderSetup.stopsBefore', { count })}
            variant={count === value ? 'tonal' : 'outlined'}
            icon={count === value ? 'check' : undefined}
            isCompact
            style={styles.option}
            onPress={() => onChange(count)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1 },
});
