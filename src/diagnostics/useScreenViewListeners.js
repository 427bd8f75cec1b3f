import { DIAGNOSTIC_EVENTS } from '@yau-lok/domain';

import { useSendDiagnosticEvent } from './useSendDiagnosticEvent';

const REPORTED_SCREENS = DIAGNOSTIC_EVENTS.screen_viewed.screen;

/** Returns a navigator's `screenListeners`, which send each screen's name without its params. */
export function useScreenViewListeners() {
  const sendDiagnosticEvent = useSendDiagnosticEvent();
  return ({ route: { name: screen } }) => ({
    focus() {
      if (REPORTED_SCREENS.includes(screen)) sendDiagnosticEvent('screen_viewed', { screen });
    },
  });
}
