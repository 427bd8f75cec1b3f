import { useEffect, useState } from 'react';

const SKELETON_TIMEOUT_MS = 1500;

/**
 * A brief skeleton keeps scheduled times from flashing before the estimates. On a slow connection
 * it gives way to the scheduled times.
 */
export function useIsSkeletonVisible(feed) {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isLoading = feed.status === 'loading';
  useEffect(() => {
    if (!isLoading) return;
    const timeout = setTimeout(() => setHasTimedOut(true), SKELETON_TIMEOUT_MS);
    return () => {
      clearTimeout(timeout);
      setHasTimedOut(false);
    };
  }, [isLoading]);
  return isLoading && !hasTimedOut;
}
