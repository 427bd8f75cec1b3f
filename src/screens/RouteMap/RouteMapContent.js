import { VehicleMarker } from './VehicleMarker';
import { getVisitParams } from '../../arrivals/stopVisits';
import { RouteLine } from '../../components/Map/RouteLine';
import { StopMarker } from '../../components/Map/StopMarker';
import { StopRing } from '../../components/StopRing';

const RING_SIZE = 13;
const SELECTED_RING_SIZE = 22;

export function RouteMapContent({ visits, selectedVisit, vehicles }) {
  const { route, direction } = selectedVisit;
  const otherDirections = route.directions.filter(({ id }) => id !== direction.id);
  return (
    <>
      {otherDirections.map((otherDirection) => (
        <RouteLine key={otherDirection.id} route={route} direction={otherDirection} isDimmed />
      ))}
      <RouteLine key={direction.id} route={route} direction={direction} />
      {visits.map((visit) => (
        <StopMarker key={visit.key} stop={visit.stop} params={getVisitParams(visit)}>
          <StopRing
            route={route}
            size={visit.key === selectedVisit.key ? SELECTED_RING_SIZE : RING_SIZE}
          />
        </StopMarker>
      ))}
      {vehicles.map((vehicle) => (
        <VehicleMarker key={vehicle.id} route={route} vehicle={vehicle} />
      ))}
    </>
  );
}
