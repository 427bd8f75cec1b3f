import { jest } from '@jest/globals';
import { MINUTE_MS } from '@yau-lok/domain';

import { registerLocationTask } from '../../src/reminders/registerLocationTask.js';
import { loadRuntime } from '../../src/runtime.js';
import { reminderStateAtom } from '../../src/state/trip.js';
import { createFakeAdapters } from '../fakes/adapters.js';
import { NOW_MS } from '../fixtures/time.js';

/** Starts a new process of the app, without React, on the phone that `phoneAdapters` fakes. */
export async function relaunchService(phoneAdapters) {
  const adapters = { ...phoneAdapters };
  registerLocationTask(adapters);
  const { reminders: service, store } = await loadRuntime(adapters);
  await service.reconcile({ isForced: true });
  return { adapters, service, store, getState: () => store.get(reminderStateAtom) };
}

/** Starts the reminder service at NOW_MS. `options` are those of createFakeAdapters. */
export function launchService(options) {
  jest.useFakeTimers({ now: NOW_MS });
  return relaunchService(createFakeAdapters(options));
}

/** Sets the device's clock to `minutes` after NOW_MS. The app does not run meanwhile. */
export function setClockMinutes(minutes) {
  jest.setSystemTime(NOW_MS + minutes * MINUTE_MS);
}
