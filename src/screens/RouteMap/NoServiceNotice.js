import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FirstDepartures } from './FirstDepartures';
import { toBoardableVisit } from '../../arrivals/routeVisit';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { useNextDeparture } from '../../hooks/useNextDeparture';
import { SPACING } from '../../styles/tokens';

function NextService({ selectedVisit }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const visit = toBoardableVisit(network, selectedVisit);
  const stop = useLocalize()(visit.stop, 'name');
  const nextDeparture = useNextDeparture(visit);
  const description =
    nextDeparture &&
    t(`routeMap.nextDeparture.${visit.route.mode}`, { stop, time: nextDeparture.clockTime });
  return (
    <>
      <ListRow
        leading={<IconTile icon="weather-night" />}
        title={t('arrivals.noService')}
        description={description}
      />
      {nextDeparture && <FirstDepartures visit={visit} nextDeparture={nextDeparture} />}
    </>
  );
}

/** Says why the stops below have no times. `status` is "noService" or "timetableExpired". */
export function NoServiceNotice({ status, selectedVisit }) {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      {status === 'noService' ? (
        <NextService selectedVisit={selectedVisit} />
      ) : (
        <ListRow
          leading={<IconTile icon="calendar-alert" tone="warning" />}
          title={t('arrivals.timetableExpired')}
          description={t('timetable.expiredDescription')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
