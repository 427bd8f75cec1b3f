import { clockOffsetAtom } from './clock';
import { favouritesAtom } from './favourites';
import { storedNetworkAtom } from './network';
import { settingsAtom } from './settings';
import { CLEAR, LOAD } from './storedAtom';

const STORED_ATOMS = [clockOffsetAtom, favouritesAtom, settingsAtom, storedNetworkAtom];

export function loadStoredAtoms(store) {
  return Promise.all(STORED_ATOMS.map((storedAtom) => store.set(storedAtom, LOAD)));
}

export function clearStoredAtoms(store) {
  return Promise.all(STORED_ATOMS.map((storedAtom) => store.set(storedAtom, CLEAR)));
}
