import { SECOND_MS } from '@yau-lok/domain';
import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';
import * as v from 'valibot';

import { createStoredAtom } from './storedAtom';

const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/** The server's time minus the device's time. */
export const clockOffsetAtom = createStoredAtom({
  key: 'clockOffsetMs',
  schema: v.number(),
  defaultValue: 0,
});

const deviceTimeAtom = atomWithLazy(() => Date.now());
deviceTimeAtom.onMount = (setDeviceTime) => {
  setDeviceTime(Date.now());
  const interval = setInterval(() => setDeviceTime(Date.now()), SECOND_MS);
  return () => clearInterval(interval);
};

/** The corrected time, updated each second. Components read it through useClockValue. */
export const nowAtom = atom((get) => get(deviceTimeAtom) + get(clockOffsetAtom));

export function getNowMs(store) {
  return Date.now() + store.get(clockOffsetAtom);
}

export function toDeviceTimeMs(store, correctedTimeMs) {
  return correctedTimeMs - store.get(clockOffsetAtom);
}

/** Differences within the tolerance are response latency, not a wrong clock. */
export function synchronizeClock(store, serverTimeMs) {
  const offsetMs = serverTimeMs - Date.now();
  if (Math.abs(offsetMs - store.get(clockOffsetAtom)) <= CLOCK_TOLERANCE_MS) return;
  store.set(clockOffsetAtom, Math.abs(offsetMs) <= CLOCK_TOLERANCE_MS ? 0 : offsetMs);
}
