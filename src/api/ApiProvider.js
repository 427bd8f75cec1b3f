import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { SECOND_MS } from '@yau-lok/domain';
import { useStore } from 'jotai';
import { createContext, useContext, useState } from 'react';

import { createApiClient } from './client';
import { synchronizeClock } from '../state/clock';

const RETRY_DELAYS_SECONDS = [5, 15, 30];

const ApiContext = createContext(null);

function getRetryDelayMs(retryIndex) {
  return (RETRY_DELAYS_SECONDS[retryIndex] ?? RETRY_DELAYS_SECONDS.at(-1)) * SECOND_MS;
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: { queries: { retry: true, retryDelay: getRetryDelayMs } },
  });
}

export function ApiProvider({ apiUrl, children }) {
  const store = useStore();
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(() =>
    createApiClient({ apiUrl, onServerTime: (timeMs) => synchronizeClock(store, timeMs) })
  );
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

export function useApi() {
  return useContext(ApiContext);
}
