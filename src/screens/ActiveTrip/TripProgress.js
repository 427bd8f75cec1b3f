import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TripFooter } from './TripFooter';
import { TripHeader } from './TripHeader';
import { TripSummary } from './TripSummary';
import { TripTimeline } from './TripTimeline';
import { VoiceToggle } from './VoiceToggle';
import { getStopVisit } from '../../arrivals/stopVisits';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';

/** `progress` is the value of tripProgressAtom. */
export function TripProgress({ progress }) {
  const { colors } = useTheme();
  const localize = useLocalize();
  const { route, stop } = getStopVisit(useNetwork(), progress.direction, progress.alightIndex);
  const alightStopName = localize(stop, 'name');
  return (
    <View style={[styles.screen, { backgroundColor: colors.surface }]}>
      <TripHeader
        route={route}
        direction={progress.direction}
        color={route.textColor}
        backgroundColor={route.color}
        action={<VoiceToggle color={route.textColor} />}
      />
      {/* A bounce would open a gap between the header and the summary. */}
      <ScrollView bounces={false} tabIndex={0}>
        <TripSummary route={route} alightStopName={alightStopName} progress={progress} />
        <TripTimeline progress={progress} />
      </ScrollView>
      <TripFooter reminderId={progress.reminder.id} alightStopName={alightStopName} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
