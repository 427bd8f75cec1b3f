import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoutePicker } from './RoutePicker';
import { describeDirection, describeRoute } from '../../arrivals/arrivalText';
import { BoardStopPicker } from '../../components/BoardStopPicker';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { useLocalize } from '../../hooks/useLocalize';
import { joinPhrases } from '../../locales/languages';

/** The route, direction and stop of `boardVisit`. `onChange` receives the chosen visit. */
export function BoardingFields({ boardVisit, onChange }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const [openPicker, setOpenPicker] = useState(null);
  const { route, direction, stop } = boardVisit;
  const directionTitle = describeDirection(i18n, direction);
  const chevron = <Icon name="chevron-down" color="onSurfaceVariant" />;
  const pickerProps = {
    boardVisit,
    onClose: () => setOpenPicker(null),
    onSelect(visit) {
      setOpenPicker(null);
      onChange(visit);
    },
  };
  return (
    <>
      <Card>
        <ListRow
          aria-label={joinPhrases(i18n, [describeRoute(i18n, route), directionTitle])}
          accessibilityHint={t('reminderSetup.chooseRoute')}
          leading={<RouteBadge route={route} size={44} />}
          title={directionTitle}
          trailing={chevron}
          isCompact
          onPress={() => setOpenPicker('route')}
        />
        <ListRow
          accessibilityHint={t('reminderSetup.chooseStop')}
          leading={<IconTile icon="bus-stop" />}
          title={t('reminderSetup.fromStop', { stop: localize(stop, 'name') })}
          trailing={chevron}
          isCompact
          onPress={() => setOpenPicker('stop')}
        />
      </Card>
      {openPicker === 'route' && <RoutePicker {...pickerProps} />}
      {openPicker === 'stop' && <BoardStopPicker {...pickerProps} />}
    </>
  );
}
