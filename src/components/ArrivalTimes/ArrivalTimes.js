import { MAX_LISTED_ARRIVALS } from '@yau-lok/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrivalTime } from './ArrivalTime';
import { useIsSkeletonVisible } from './useIsSkeletonVisible';
import { describeMissingTimes } from '../../arrivals/arrivalText';
import { useArrivalsDisplay } from '../../hooks/useArrivalsDisplay';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Skeleton } from '../Skeleton';

/** The next three times of `visit`. Each time is its own screen reader element. */
export function ArrivalTimes({ feed, visit }) {
  const { t, i18n } = useTranslation();
  const display = useArrivalsDisplay(feed, visit);
  const isSkeletonVisible = useIsSkeletonVisible(feed);

  if (isSkeletonVisible) {
    return (
      <View accessible role="progressbar" aria-label={t('arrivals.loading')} style={styles.row}>
        {Array.from({ length: MAX_LISTED_ARRIVALS }, (_, index) => (
          <View key={index} style={[styles.cell, styles.skeleton]}>
            <Skeleton width={52} height={24} />
            <Skeleton width={68} height={12} />
          </View>
        ))}
      </View>
    );
  }
  if (display.kind !== 'times') {
    return (
      <AppText variant="footnote" color="onSurfaceVariant">
        {describeMissingTimes(i18n, display)}
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      {/* Keyed by index, so that a refresh keeps the screen reader's focus on the same element. */}
      {display.times.map((time, index) => (
        <ArrivalTime key={index} visit={visit} time={time} style={styles.cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  cell: { minWidth: '33%', maxWidth: '100%', paddingRight: SPACING.xs },
  skeleton: { gap: 6, paddingVertical: 3 },
});
