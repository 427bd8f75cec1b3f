import { useState } from 'react';

import { getCurrentDayType } from './shuttleSchedules';
import { useClockValue } from '../../hooks/useClockValue';
import { useNetwork } from '../../hooks/useNetwork';
import { useToday } from '../../hooks/useToday';

/**
 * The tab can stay mounted for days, so a rider's selection lasts until midnight, and then
 * `dayType` follows `currentDayType` again.
 */
export function useDayTypeSelection(services) {
  const { timetables } = useNetwork();
  const [selection, setSelection] = useState(null);
  const today = useToday();
  const currentDayType = useClockValue((nowMs) =>
    getCurrentDayType({ services, timetables, nowMs })
  );
  return {
    currentDayType,
    dayType: selection?.date === today ? selection.dayType : currentDayType,
    selectDayType: (dayType) => setSelection({ dayType, date: today }),
  };
}
