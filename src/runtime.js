import { getLocales } from 'expo-localization';
import { createStore } from 'jotai';

import { createI18n } from './locales/i18n';
import { resolveLanguage } from './locales/languages';
import { createReminderService } from './reminders/createReminderService';
import { settingsAtom } from './state/settings';
import { storageAtom } from './state/storedAtom';
import { loadStoredAtoms } from './state/storedAtoms';

const runtimesByAdapters = new WeakMap();

async function createRuntime(adapters) {
  const store = createStore();
  store.set(storageAtom, adapters.storage);
  const isStorageLoaded = (await loadStoredAtoms(store)).every(Boolean);
  const i18n = await createI18n(resolveLanguage(store.get(settingsAtom).language, getLocales()));
  const reminders = createReminderService({ adapters, store, i18n, isStorageLoaded });
  return { adapters, store, i18n, reminders };
}

/**
 * Resolves to the part of the app that works without React. The screens and the location task
 * share one runtime per `adapters` object, so neither overwrites what the other stored.
 */
export function loadRuntime(adapters) {
  if (!runtimesByAdapters.has(adapters)) runtimesByAdapters.set(adapters, createRuntime(adapters));
  return runtimesByAdapters.get(adapters);
}
