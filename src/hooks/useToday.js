import { getCampusDate } from '@yau-lok/domain';

import { useClockValue } from './useClockValue';
import { useNetwork } from './useNetwork';

/** Returns the campus date, as "yyyy-MM-dd". */
export function useToday() {
  const { timetables } = useNetwork();
  return useClockValue((nowMs) => getCampusDate(timetables, nowMs));
}
