import { StyleSheet, View } from 'react-native';

import { TimelineRow } from './TimelineRow';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import { StopRing } from '../StopRing';

/** A stop's ring on the rail, centred on `children`, which wrap as a row. */
export function TimelineStop({ route, isFirst, isLast, isPassed, children, ...rowProps }) {
  const railState = isPassed ? 'passed' : 'upcoming';
  return (
    <TimelineRow
      route={route}
      railAbove={isFirst ? 'none' : railState}
      railBelow={isLast ? 'none' : railState}
      marker={<StopRing route={route} isDimmed={isPassed} />}
      {...rowProps}>
      <View style={styles.content}>{children}</View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.sm,
  },
});
