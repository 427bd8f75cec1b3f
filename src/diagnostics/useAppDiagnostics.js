import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFeedFailureReason } from './feedFailure';
import { useSendDiagnosticEvent } from './useSendDiagnosticEvent';
import { LIVE_QUERY_KEY } from '../api/useLiveFeed';
import { useRuntime } from '../hooks/useRuntime';

// A failing query retries without end, so only its first failure counts.
function isFirstFeedFailure({ action, query }) {
  return (
    action?.type === 'failed' &&
    action.failureCount === 1 &&
    matchQuery({ queryKey: LIVE_QUERY_KEY }, query)
  );
}

/** Sends "app_opened" at launch, and "feed_failed" when a live request starts to fail. */
export function useAppDiagnostics() {
  const { i18n } = useRuntime();
  const queryClient = useQueryClient();
  const sendDiagnosticEvent = useSendDiagnosticEvent();

  useEffect(() => {
    sendDiagnosticEvent('app_opened', { language: i18n.language });
  }, [i18n, sendDiagnosticEvent]);

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (!isFirstFeedFailure(event)) return;
        sendDiagnosticEvent('feed_failed', { reason: getFeedFailureReason(event.action.error) });
      }),
    [queryClient, sendDiagnosticEvent]
  );
}
