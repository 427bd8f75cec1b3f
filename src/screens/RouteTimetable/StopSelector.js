import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRoute } from '../../arrivals/arrivalText';
import { isVisitBoardable, listDirectionVisits } from '../../arrivals/stopVisits';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { RouteBadge } from '../../components/RouteBadge';
import { Sheet } from '../../components/Sheet';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { joinPhrases } from '../../locales/languages';

/** Names the stop whose times are shown, and calls `onChange(stopId)` with another. */
export function StopSelector({ visit, onChange }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const network = useNetwork();
  const [isOpen, setIsOpen] = useState(false);
  const options = listDirectionVisits(network, visit.direction).filter(isVisitBoardable);
  const stopName = localize(visit.stop, 'name');

  function selectStop(stopId) {
    setIsOpen(false);
    onChange(stopId);
  }

  return (
    <>
      <ListRow
        aria-label={joinPhrases(i18n, [
          describeRoute(i18n, visit.route),
          t('timetable.departuresFrom', { stop: stopName }),
        ])}
        accessibilityHint={t('timetable.changesStop')}
        leading={<RouteBadge route={visit.route} />}
        title={stopName}
        description={t('timetable.timesAtStop')}
        trailing={<Icon name="chevron-down" color="onSurfaceVariant" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('timetable.chooseStop')} onClose={() => setIsOpen(false)}>
          <Card role="radiogroup" aria-label={t('timetable.chooseStop')}>
            {options.map(({ key, stop }) => (
              <RadioRow
                key={key}
                title={localize(stop, 'name')}
                isSelected={key === visit.key}
                onPress={() => selectStop(stop.id)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
