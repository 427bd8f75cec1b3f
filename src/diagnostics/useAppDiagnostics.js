import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFeedFailureReason } from './feedFailure';
import { useSendDiagnosticEvent } from './useSendDiagnosticEvent';
import { subscribeToLiveActions } from '../api/useLiveFeed';
import { useRuntime } from '../hooks/useRuntime';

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
      subscribeToLiveActions(queryClient, ({ type, failureCount, error }) => {
        // A failing query retries without end, so only its first failure counts.
        if (type !== 'failed' || failureCount !== 1) return;
        sendDiagnosticEvent('feed_failed', { reason: getFeedFailureReason(error) });
      }),
    [queryClient, sendDiagnosticEvent]
  );
}
