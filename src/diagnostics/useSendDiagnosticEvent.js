import { useCallback } from 'react';

import { useApi } from '../api/ApiProvider';
import { useRuntime } from '../hooks/useRuntime';
import { settingsAtom } from '../state/settings';

/**
 * Returns `sendDiagnosticEvent(name, fields)` for the events in DIAGNOSTIC_EVENTS. It does nothing
 * while diagnostics are off. It returns at once, and a failed request is dropped.
 */
export function useSendDiagnosticEvent() {
  const api = useApi();
  const { adapters, store } = useRuntime();
  return useCallback(
    (name, fields) => {
      if (!store.get(settingsAtom).diagnosticsOn) return;
      const { platform, version: appVersion } = adapters.appInfo;
      api.postResource('/diagnostics', { name, platform, appVersion, ...fields }).catch(() => {});
    },
    [adapters, api, store]
  );
}
