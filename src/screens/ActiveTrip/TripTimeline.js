import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listDirectionVisits } from '../../arrivals/stopVisits';
import { AppText } from '../../components/AppText';
import { StopTag } from '../../components/StopTag';
import { TimelineStop } from '../../components/Timeline/TimelineStop';
import { TimelineVehicle } from '../../components/Timeline/TimelineVehicle';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';

// Earlier stops are left out, so that "You are here" stays in view on a long ride.
const MAX_PASSED_STOP_COUNT = 2;

function TripStop({ visit: { route, stop, stopIndex }, progress }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const { boardIndex, alertIndex, alightIndex, nextStopIndex, hasDeparted } = progress;
  const isPassed = hasDeparted && stopIndex < nextStopIndex;
  const tagKind = !isPassed && { [alertIndex]: 'alert', [alightIndex]: 'alight' }[stopIndex];
  return (
    <TimelineStop
      accessible
      aria-label={joinPhrases(i18n, [
        localize(stop, 'name'),
        isPassed && t('trip.passedStop'),
        tagKind && t(`trip.stopTags.${tagKind}`),
      ])}
      route={route}
      isFirst={stopIndex === boardIndex}
      isLast={stopIndex === alightIndex}
      isPassed={isPassed}>
      <AppText variant="label" color={isPassed ? 'onSurfaceVariant' : 'onSurface'}>
        {localize(stop, 'name')}
      </AppText>
      {tagKind && <StopTag kind={tagKind} />}
    </TimelineStop>
  );
}

export function TripTimeline({ progress }) {
  const { t } = useTranslation();
  const { direction, boardIndex, alightIndex, nextStopIndex, hasPosition, hasDeparted } = progress;
  const firstIndex = Math.max(boardIndex, nextStopIndex - MAX_PASSED_STOP_COUNT);
  const visits = listDirectionVisits(useNetwork(), direction).slice(firstIndex, alightIndex + 1);
  // One keyed list, so that passing a stop remounts no row under the screen reader's focus.
  const rows = visits.flatMap((visit) => [
    hasPosition && visit.stopIndex === nextStopIndex && (
      <TimelineVehicle
        key="position"
        route={visit.route}
        label={t('trip.youAreHere')}
        railAbove={hasDeparted ? 'passed' : 'upcoming'}
      />
    ),
    <TripStop key={visit.key} visit={visit} progress={progress} />,
  ]);
  return <View style={styles.timeline}>{rows}</View>;
}

const styles = StyleSheet.create({
  timeline: { paddingVertical: SPACING.md },
});
