import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useRuntime } from './useRuntime';
import { resolveLanguage } from '../locales/languages';
import { isOnlineAtom, isReduceMotionOnAtom, isScreenReaderOnAtom } from '../state/device';
import { settingsAtom } from '../state/settings';

function isRetrying(query) {
  return query.state.fetchFailureCount > 0;
}

/** Keeps the atoms, react-query and i18next in step with the phone's state and settings. */
export function useDeviceSync() {
  const { adapters, store, i18n } = useRuntime();
  const queryClient = useQueryClient();
  const language = resolveLanguage(useAtomValue(settingsAtom).language, useLocales());

  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(
    () =>
      adapters.connectivity.subscribe((isOnline) => {
        store.set(isOnlineAtom, isOnline);
        onlineManager.setOnline(isOnline);
        // A reconnect refetches at once, but not a query that is waiting for its next retry.
        if (!isOnline) queryClient.cancelQueries({ predicate: isRetrying });
      }),
    [adapters, queryClient, store]
  );

  useEffect(
    () => adapters.screenReader.subscribe((isOn) => store.set(isScreenReaderOnAtom, isOn)),
    [adapters, store]
  );

  useEffect(() => {
    const setReduceMotion = (isOn) => store.set(isReduceMotionOnAtom, isOn);
    AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    return () => subscription.remove();
  }, [store]);

  useEffect(() => {
    const setAppState = (appState) => focusManager.setFocused(appState !== 'background');
    setAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
}
