import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';

import { StopHeading } from './StopHeading';
import { VehicleRow } from './VehicleRow';
import { listApproachingVehicles } from './vehicles';
import { getTrafficLevel, getVisitParams } from '../../arrivals/stopVisits';
import { ArrivalTimes } from '../../components/ArrivalTimes/ArrivalTimes';
import { TimelineRow } from '../../components/Timeline/TimelineRow';
import { useClockValue } from '../../hooks/useClockValue';
import { SPACING } from '../../styles/tokens';

/**
 * A stop with its times, then the vehicles between it and `nextVisit`. FlashList holds the top of
 * an item in place, so vehicles at its bottom come and go without moving the stop.
 */
export function StopListItem({ visit, nextVisit, feeds, isSelected, hasTimes }) {
  const navigation = useNavigation();
  const vehicles = feeds.vehicles.records;
  const isFirstStop = visit.stopIndex === 0;
  const { waitingVehicles, departedVehicles } = useClockValue((nowMs) => ({
    waitingVehicles: isFirstStop ? listApproachingVehicles(vehicles, visit, nowMs) : [],
    departedVehicles: nextVisit ? listApproachingVehicles(vehicles, nextVisit, nowMs) : [],
  }));
  const railState = nextVisit ? 'upcoming' : 'none';
  const openStop = () => navigation.navigate('StopDetail', getVisitParams(visit));
  return (
    <View testID="stop-list-item">
      {waitingVehicles.map((vehicle, index) => (
        <VehicleRow key={vehicle.id} vehicle={vehicle} visit={visit} isFirst={index === 0} />
      ))}
      <StopHeading
        visit={visit}
        trafficLevel={getTrafficLevel(feeds.traffic.records, visit)}
        isFirst={isFirstStop && waitingVehicles.length === 0}
        isSelected={isSelected}
        onPress={openStop}
      />
      {hasTimes && (
        // A tap on the times opens the stop too. Screen readers use the heading.
        <Pressable accessible={false} tabIndex={-1} onPress={openStop}>
          <TimelineRow route={visit.route} railAbove={railState} railBelow={railState}>
            <View style={styles.times}>
              <ArrivalTimes feed={feeds.arrivals} visit={visit} />
            </View>
          </TimelineRow>
        </Pressable>
      )}
      {departedVehicles.map((vehicle) => (
        <VehicleRow key={vehicle.id} vehicle={vehicle} visit={nextVisit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm },
});
