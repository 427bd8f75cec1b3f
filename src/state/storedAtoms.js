import { clockOffsetAtom } from './clock';
import { linksAtom, serviceAlertsAtom, shuttlesAtom } from './content';
import { favouritesAtom } from './favourites';
import { storedNetworkAtom } from './network';
import { settingsAtom } from './settings';
import { CLEAR, LOAD } from './storedAtom';

const STORED_ATOMS = [
  clockOffsetAtom,
  favouritesAtom,
  linksAtom,
  serviceAlertsAtom,
  settingsAtom,
  shuttlesAtom,
  storedNetworkAtom,
];

export function loadStoredAtoms(store) {
  return Promise.all(STORED_ATOMS.map((storedAtom) => store.set(storedAtom, LOAD)));
}

export function clearStoredAtoms(store) {
  return Promise.all(STORED_ATOMS.map((storedAtom) => store.set(storedAtom, CLEAR)));
}
