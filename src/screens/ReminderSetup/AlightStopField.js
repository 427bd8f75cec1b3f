import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listDirectionVisits } from '../../arrivals/stopVisits';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { StopOption } from '../../components/StopOption';
import { useNetwork } from '../../hooks/useNetwork';
import { getRide } from '../../reminders/ride';

/** Lists the stops after `boardVisit`, and the earlier ones on request. */
export function AlightStopField({ boardVisit, draft, onChange }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const [isExpanded, setIsExpanded] = useState(false);
  const { direction, stopIndex: boardIndex } = boardVisit;
  const ride = getRide(network, draft);
  const selectedIndex = ride?.alightIndex ?? direction.stopIds.indexOf(draft.alightStopId);
  const isEarlierStopSelected = selectedIndex >= 0 && selectedIndex <= boardIndex;
  const areEarlierStopsShown = isExpanded || isEarlierStopSelected;
  const visits = listDirectionVisits(network, direction).filter(
    ({ stopIndex }) => areEarlierStopsShown || stopIndex > boardIndex
  );

  function getTagKind({ stopIndex }) {
    if (stopIndex === boardIndex) return 'board';
    return stopIndex === ride?.alertIndex ? 'alert' : null;
  }

  return (
    <>
      <SectionHeading>{t('reminderSetup.whereToAlight')}</SectionHeading>
      <Card role="radiogroup" aria-label={t('reminderSetup.whereToAlight')}>
        {!areEarlierStopsShown && boardIndex > 0 && (
          <Button
            label={t('reminderSetup.showEarlierStops', { count: boardIndex })}
            variant="text"
            isCompact
            style={styles.button}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {visits.map((visit) => (
          <StopOption
            key={visit.key}
            stop={visit.stop}
            tagKind={getTagKind(visit)}
            isSelected={visit.stopIndex === selectedIndex}
            onPress={() => onChange(visit.stop.id)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 0 },
});
