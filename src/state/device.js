import { atom } from 'jotai';

export const isOnlineAtom = atom(true);
export const isScreenReaderOnAtom = atom(false);
export const isReduceMotionOnAtom = atom(false);
