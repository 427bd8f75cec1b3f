import { useEffect } from 'react';

import { useAdapters } from './useRuntime';

/** Announces `message` through the screen reader when it appears or changes. */
export function useAnnouncement(message) {
  const { screenReader } = useAdapters();
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [message, screenReader]);
}
