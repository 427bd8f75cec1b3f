import { useEffect, useRef, useState } from 'react';

/**
 * Returns the FlashList props that open the list at `index`. Live data changes the heights of the
 * rows, so the list scrolls to `index` once more when loading ends, unless the rider has scrolled.
 * FlashList's `initialScrollIndex` repositions only the rows up to it, which leaves a gap after it.
 */
export function useInitialScroll(index, isLoading) {
  const listRef = useRef(null);
  const isScrollPendingRef = useRef(true);
  const [isLaidOut, setIsLaidOut] = useState(false);

  useEffect(() => {
    if (!isLaidOut || !isScrollPendingRef.current || index === undefined) return;
    isScrollPendingRef.current = isLoading;
    listRef.current.scrollToIndex({ index, animated: false });
  }, [index, isLaidOut, isLoading]);

  function cancelScroll() {
    isScrollPendingRef.current = false;
  }

  return { ref: listRef, onLoad: () => setIsLaidOut(true), onScrollBeginDrag: cancelScroll };
}
