import { getMinuteStartMs } from '@yau-lok/domain';
import { useMemo, useState } from 'react';

import { getArrivalOptions } from './arrivalOptions';
import { useStopArrivals } from '../../api/liveResources';
import { listScheduledArrivals, listVisitArrivals } from '../../arrivals/visitArrivals';
import { useIsSkeletonVisible } from '../../components/ArrivalTimes/useIsSkeletonVisible';
import { useClockValue } from '../../hooks/useClockValue';
import { useNetwork } from '../../hooks/useNetwork';
import { isWalkMinutesValid, MIN_WALK_MINUTES } from '../../reminders/drafts';

const LATER_PAGE_SIZE = 5;
const MAX_SCHEDULED_COUNT = 200;

/** Returns the current result of getArrivalOptions. Polls only while `draft` is for an arrival. */
export function useArrivalOptions(visit, draft) {
  const { timetables } = useNetwork();
  const feed = useStopArrivals(draft.type === 'arrival' ? [visit.stop.id] : []);
  const isLoading = useIsSkeletonVisible(feed);
  const [laterCount, setLaterCount] = useState(0);
  const walkMinutes = isWalkMinutesValid(draft.walkMinutes) ? draft.walkMinutes : MIN_WALK_MINUTES;

  const minuteStartMs = useClockValue(getMinuteStartMs);
  const scheduledArrivals = useMemo(
    () =>
      listScheduledArrivals({
        timetables,
        visit,
        nowMs: minuteStartMs,
        limit: MAX_SCHEDULED_COUNT,
      }),
    [timetables, visit, minuteStartMs]
  );
  const options = useClockValue((nowMs) =>
    getArrivalOptions({
      stopArrivals: listVisitArrivals({ feed, timetables, visit, nowMs }),
      scheduledArrivals,
      chosenArrival: draft.arrival,
      walkMinutes,
      laterCount,
      nowMs,
    })
  );

  const showLaterArrivals = () => setLaterCount(laterCount + LATER_PAGE_SIZE);
  return { ...options, feed, isLoading, walkMinutes, showLaterArrivals };
}
