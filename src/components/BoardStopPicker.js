import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { Sheet } from './Sheet';
import { StopOption } from './StopOption';
import { isVisitBoardable, listDirectionVisits } from '../arrivals/stopVisits';
import { useNetwork } from '../hooks/useNetwork';

export function BoardStopPicker({ boardVisit, onSelect, onClose }) {
  const { t } = useTranslation();
  const visits = listDirectionVisits(useNetwork(), boardVisit.direction).filter(isVisitBoardable);
  return (
    <Sheet title={t('reminderSetup.chooseStop')} onClose={onClose}>
      <Card role="radiogroup" aria-label={t('reminderSetup.boardStop')}>
        {visits.map((visit) => (
          <StopOption
            key={visit.key}
            stop={visit.stop}
            isSelected={visit.key === boardVisit.key}
            onPress={() => onSelect(visit)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
