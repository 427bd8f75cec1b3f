import isEqual from 'fast-deep-equal';
import { useStore } from 'jotai';
import { useCallback } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';

import { nowAtom } from '../state/clock';

/** Returns `selectValue(nowMs)`. A clock tick re-renders the caller only if the value differs. */
export function useClockValue(selectValue) {
  const store = useStore();
  const subscribe = useCallback((listener) => store.sub(nowAtom, listener), [store]);
  const getNowMs = useCallback(() => store.get(nowAtom), [store]);
  return useSyncExternalStoreWithSelector(subscribe, getNowMs, null, selectValue, isEqual);
}
