import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RouteTitle } from './RouteTitle';
import { getVisitParams } from '../../arrivals/stopVisits';
import { BackButton } from '../../components/BackButton';
import { IconButton } from '../../components/IconButton';
import { PillBar } from '../../components/PillBar';
import { RouteBadge } from '../../components/RouteBadge';
import { COMPACT_WINDOW_WIDTH, SPACING } from '../../styles/tokens';

export function RouteBar({ visit, hasTitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  return (
    <PillBar isFloating>
      <View style={styles.row}>
        <BackButton />
        {/* A narrow bar has no room for both, and the selected chip shows the route number. */}
        {!(hasTitle && isCompact) && <RouteBadge route={visit.route} />}
        {hasTitle && <RouteTitle visit={visit} style={styles.title} />}
        <IconButton
          icon="timetable"
          label={t('timetable.title')}
          onPress={() => navigation.navigate('RouteTimetable', getVisitParams(visit))}
        />
      </View>
    </PillBar>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flex: 1, marginLeft: SPACING.sm },
});
