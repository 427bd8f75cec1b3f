import { isTimetableExpired } from '@yau-lok/domain';

import { useClockValue } from './useClockValue';
import { useNetwork } from './useNetwork';

export function useIsTimetableExpired() {
  const { timetables } = useNetwork();
  return useClockValue((nowMs) => isTimetableExpired(timetables, nowMs));
}
