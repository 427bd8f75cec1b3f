import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

// A failing query retries without end, so the indicator waits only for first attempts.
function isFirstAttempt(query) {
  return query.state.fetchFailureCount === 0;
}

/** Returns the `refreshing` and `onRefresh` props that refetch the queries on screen. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const [phase, setPhase] = useState('idle');
  const fetchCount = useIsFetching({
    predicate: (query) => phase === 'fetching' && isFirstAttempt(query),
  });
  if (phase === 'fetching' && fetchCount === 0) setPhase('idle');

  async function refreshQueries() {
    setPhase('cancelling');
    await queryClient.cancelQueries({ type: 'active' });
    queryClient.refetchQueries({ type: 'active' });
    setPhase('fetching');
  }

  return { refreshing: phase !== 'idle', onRefresh: refreshQueries };
}
