import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRoute } from '../../arrivals/arrivalText';
import { BoardStopPicker } from '../../components/BoardStopPicker';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { useLocalize } from '../../hooks/useLocalize';
import { joinPhrases } from '../../locales/languages';

/** Names the stop whose times are shown, and calls `onChange(visit)` with another. */
export function StopSelector({ visit, onChange }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const [isOpen, setIsOpen] = useState(false);
  const stopName = localize(visit.stop, 'name');

  function selectVisit(selectedVisit) {
    setIsOpen(false);
    onChange(selectedVisit);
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
        <BoardStopPicker
          boardVisit={visit}
          onSelect={selectVisit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
