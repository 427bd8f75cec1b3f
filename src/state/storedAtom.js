import { atom } from 'jotai';

import { deserializeValue, serializeValue } from './storedValue';
import { toastAtom } from './toast';

/** Actions of a stored atom: `store.set(storedAtom, LOAD)`. */
export const LOAD = Symbol('load');
export const CLEAR = Symbol('clear');

export const storageAtom = atom(null);

/**
 * Returns an atom that saves each value under `key`. Setting it takes a value or an updater,
 * applies it at once, and resolves to whether it reached storage. A failure shows a toast.
 */
export function createStoredAtom({ key, ...format }) {
  const backupKey = `${key}.unreadable`;
  const valueAtom = atom(format.defaultValue);
  const isLoadedAtom = atom(false);

  async function loadValue(get, set) {
    const text = await get(storageAtom).getItem(key);
    if (text !== null) {
      const { value, isComplete } = deserializeValue(format, text);
      set(valueAtom, value);
      if (!isComplete) await get(storageAtom).setItem(backupKey, text);
    }
    set(isLoadedAtom, true);
  }

  async function clearValue(get, set) {
    set(valueAtom, format.defaultValue);
    await get(storageAtom).multiRemove([key, backupKey]);
    set(isLoadedAtom, true);
  }

  async function saveValue(get, set, update) {
    set(valueAtom, update);
    if (!get(isLoadedAtom)) throw new Error(`Refusing to overwrite "${key}", which failed to load`);
    await get(storageAtom).setItem(key, serializeValue(format, get(valueAtom)));
  }

  return atom(
    (get) => get(valueAtom),
    async (get, set, action) => {
      try {
        if (action === LOAD) await loadValue(get, set);
        else if (action === CLEAR) await clearValue(get, set);
        else await saveValue(get, set, action);
        return true;
      } catch {
        set(toastAtom, { messageKey: action === LOAD ? 'common.loadFailed' : 'common.saveFailed' });
        return false;
      }
    }
  );
}
