import { useAtomValue } from 'jotai';

import { networkAtom } from '../state/network';

export function useNetwork() {
  return useAtomValue(networkAtom);
}
