import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoutePicker } from './RoutePicker';
import { describeDirection, describeRoute } from '../../arrivals/arrivalText';
import { BoardStopPicker } from '../../components/BoardStopPicker';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { useLocalize } from '../../hooks/useLocalize';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';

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
          leading={<RouteBadge route={route} />}
          title={directionTitle}
          trailing={chevron}
          isCompact
          onPress={() => setOpenPicker('route')}
        />
        <ListRow
          accessibilityHint={t('reminderSetup.chooseStop')}
          leading={
            <View style={styles.stopIcon}>
              <Icon name="bus-stop" size={28} color="primary" />
            </View>
          }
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

const styles = StyleSheet.create({
  stopIcon: { padding: SPACING.xs },
});
