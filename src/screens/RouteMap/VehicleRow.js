import { useTranslation } from 'react-i18next';

import { getVehicleAge } from './vehicles';
import { TimelineVehicle } from '../../components/Timeline/TimelineVehicle';
import { useClockValue } from '../../hooks/useClockValue';
import { useLocalize } from '../../hooks/useLocalize';
import { joinPhrases } from '../../locales/languages';

/** A vehicle whose next stop is `visit`. */
export function VehicleRow({ vehicle, visit: { route, stop }, isFirst }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const age = useClockValue((nowMs) => getVehicleAge(vehicle, nowMs));
  if (!age) return null;

  const { isStale, unit, count } = age;
  const vehicleName = t(`routeMap.modes.${route.mode}`);
  return (
    <TimelineVehicle
      aria-label={joinPhrases(i18n, [
        vehicleName,
        t('routeMap.nextStop', { stop: localize(stop, 'name') }),
        isStale && t('map.spokenLastSeen', { count }),
      ])}
      route={route}
      label={t(`routeMap.vehicleAge.${unit}`, { vehicle: vehicleName, count })}
      isStale={isStale}
      railAbove={isFirst ? 'none' : 'upcoming'}
    />
  );
}
