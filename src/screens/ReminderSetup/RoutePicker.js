import { useTranslation } from 'react-i18next';

import { listNearestVisits } from './reminderForm';
import { describeDirection, describeRoute } from '../../arrivals/arrivalText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RadioRow } from '../../components/RadioRow';
import { RouteBadge } from '../../components/RouteBadge';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { joinPhrases } from '../../locales/languages';

function RouteOptions({ heading, visits, boardVisit, onSelect }) {
  const { i18n } = useTranslation();
  const localize = useLocalize();
  if (visits.length === 0) return null;
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <Card role="radiogroup" aria-label={heading}>
        {visits.map((visit) => {
          const title = describeDirection(i18n, visit.direction);
          const isSelected = visit.direction.id === boardVisit.direction.id;
          const stopName = visit.stop.id !== boardVisit.stop.id && localize(visit.stop, 'name');
          return (
            <RadioRow
              key={visit.key}
              aria-label={joinPhrases(i18n, [describeRoute(i18n, visit.route), title, stopName])}
              leading={<RouteBadge route={visit.route} />}
              title={title}
              description={stopName}
              trailing={isSelected && <Icon name="check" color="primary" />}
              isSelected={isSelected}
              onPress={() => onSelect(visit)}
            />
          );
        })}
      </Card>
    </>
  );
}

/** A direction that does not call at the stop of `boardVisit` is boarded at its nearest stop. */
export function RoutePicker({ boardVisit, onSelect, onClose }) {
  const { stop } = boardVisit;
  const { t } = useTranslation();
  const localize = useLocalize();
  const visits = listNearestVisits(useNetwork(), stop);
  return (
    <Sheet title={t('reminderSetup.chooseRoute')} onClose={onClose}>
      <RouteOptions
        heading={t('reminderSetup.fromStop', { stop: localize(stop, 'name') })}
        visits={visits.filter((visit) => visit.stop.id === stop.id)}
        boardVisit={boardVisit}
        onSelect={onSelect}
      />
      <RouteOptions
        heading={t('reminderSetup.otherRoutes')}
        visits={visits.filter((visit) => visit.stop.id !== stop.id)}
        boardVisit={boardVisit}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
