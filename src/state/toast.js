import { atom } from 'jotai';

/** The toast on screen, as { messageKey, values }, or null. */
export const toastAtom = atom(null);
