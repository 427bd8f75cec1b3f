import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { PanelHeader } from './PanelHeader';
import { RouteBar } from './RouteBar';
import { RouteMapContent } from './RouteMapContent';
import { RouteNotices } from './RouteNotices';
import { RouteSwitcher } from './RouteSwitcher';
import { StopList } from './StopList';
import { getDirectionRegion, getVisitRegion } from './routeRegion';
import { getServiceStatus } from './routeStatus';
import { usePanelLayout } from './usePanelLayout';
import { listMappedVehicles } from './vehicles';
import { useRouteFeeds } from '../../api/liveResources';
import { listDirectionVisits } from '../../arrivals/stopVisits';
import { MapScreen } from '../../components/Map/MapScreen';
import { useClockValue } from '../../hooks/useClockValue';
import { useNetwork } from '../../hooks/useNetwork';

const MAP_HEIGHT_RATIO = 0.45;

export function RouteMap({ selectedVisit }) {
  const { route, direction } = selectedVisit;
  const { colors } = useTheme();
  const network = useNetwork();
  const layout = usePanelLayout();
  const feeds = useRouteFeeds(route.id);
  const { arrivals, vehicles } = feeds;
  const visits = useMemo(() => listDirectionVisits(network, direction), [network, direction]);
  const serviceStatus = useClockValue((nowMs) =>
    getServiceStatus({ feed: arrivals, timetables: network.timetables, visits, nowMs })
  );
  const region = useMemo(
    () =>
      serviceStatus === 'served' ? getVisitRegion(selectedVisit) : getDirectionRegion(direction),
    [serviceStatus, selectedVisit, direction]
  );

  return (
    <MapScreen
      header={
        <>
          <RouteBar visit={selectedVisit} hasTitle={!layout.isCondensed} />
          {!layout.isCondensed && <RouteSwitcher route={route} />}
        </>
      }
      region={region}
      mapContent={
        <RouteMapContent
          visits={visits}
          selectedVisit={selectedVisit}
          vehicles={listMappedVehicles(vehicles.records, arrivals.records, selectedVisit)}
        />
      }
      mapHeightRatio={MAP_HEIGHT_RATIO}
      isPanelExpanded={layout.isExpanded}
      onHeaderHeightChange={layout.setHeaderHeight}>
      <PanelHeader visit={selectedVisit} layout={layout} />
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>
        <RouteNotices route={route} feed={arrivals} />
        <StopList
          // The list scrolls to the selected stop only when it mounts.
          key={[selectedVisit.key, serviceStatus, layout.isCondensed].join()}
          visits={visits}
          selectedVisit={selectedVisit}
          feeds={feeds}
          serviceStatus={serviceStatus}
          isCondensed={layout.isCondensed}
        />
      </View>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
