import { clockOffsetAtom } from './clock';
import { linksAtom, serviceAlertsAtom, shuttlesAtom } from './content';
import { favouritesAtom } from './favourites';
import { storedNetworkAtom } from './network';
import { hasOpenedExactAlarmSettingsAtom, remindersAtom } from './reminders';
import { settingsAtom } from './settings';
import { CLEAR, LOAD } from './storedAtom';
import { tripAlertAtom, tripAtom } from './trip';

const STORED_ATOMS = [
  clockOffsetAtom,
  favouritesAtom,
  hasOpenedExactAlarmSettingsAtom,
  linksAtom,
  remindersAtom,
  serviceAlertsAtom,
  settingsAtom,
  shuttlesAtom,
  storedNetworkAtom,
  tripAlertAtom,
  tripAtom,
];

export function loadStoredAtoms(store) {
  return Promise.all(STORED_ATOMS.map((storedAtom) => store.set(storedAtom, LOAD)));
}

export function clearStoredAtoms(store) {
  return Promise.all(STORED_ATOMS.map((storedAtom) => store.set(storedAtom, CLEAR)));
}
