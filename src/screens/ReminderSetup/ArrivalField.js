import { MAX_LISTED_ARRIVALS } from '@yau-lok/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrivalOption } from './ArrivalOption';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { StatusBanner } from '../../components/StatusBanner';
import { useIsTimetableExpired } from '../../hooks/useIsTimetableExpired';
import { SPACING } from '../../styles/tokens';

function ArrivalListSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('arrivals.loading')}>
      {Array.from({ length: MAX_LISTED_ARRIVALS }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={56} height={16} />
          <Skeleton width={112} height={12} />
        </View>
      ))}
    </Card>
  );
}

function ArrivalList({ label, options, onChange }) {
  const { t } = useTranslation();
  const isExpired = useIsTimetableExpired();
  if (options.isLoading) return <ArrivalListSkeleton />;
  if (options.arrivals.length === 0) {
    return (
      <Card>
        <AppText color="onSurfaceVariant" style={styles.row}>
          {t(isExpired ? 'timetable.expiredDescription' : 'reminderSetup.noTimes')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card role="radiogroup" aria-label={label}>
      {/* Keyed by index, so that a refresh keeps the screen reader's focus on the same element. */}
      {options.arrivals.map((arrival, index) => (
        <ArrivalOption
          key={index}
          arrival={arrival}
          walkMinutes={options.walkMinutes}
          isSelected={arrival === options.selectedArrival}
          onPress={() => onChange(arrival)}
        />
      ))}
      {options.hasLaterArrivals && (
        <Button
          label={t('reminderSetup.showLaterTimes')}
          variant="text"
          style={styles.button}
          onPress={options.showLaterArrivals}
        />
      )}
    </Card>
  );
}

/** `options` is the result of useArrivalOptions. */
export function ArrivalField({ route, options, onChange }) {
  const { t } = useTranslation();
  const label = t(`reminderSetup.whichVehicle.${route.mode}`);
  return (
    <>
      <SectionHeading>{label}</SectionHeading>
      <StatusBanner feed={options.feed} />
      <ArrivalList label={label} options={options} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  button: { borderRadius: 0 },
});
