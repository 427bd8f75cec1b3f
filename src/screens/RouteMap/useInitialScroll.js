import { useEffect, useRef } from 'react';

/**
 * Returns the FlashList props that open the list at `index`. FlashList reapplies its initial offset
 * from a timer, which is out of date if the first vehicles lengthen the list before it fires. So
 * the list scrolls to `index` once more when loading ends, unless the rider has scrolled.
 */
export function useInitialScroll(index, isLoading) {
  const listRef = useRef(null);
  const isScrollPendingRef = useRef(isLoading);

  useEffect(() => {
    if (isLoading || !isScrollPendingRef.current || index === undefined) return;
    isScrollPendingRef.current = false;
    const timeout = setTimeout(() => listRef.current?.scrollToIndex({ index, animated: false }));
    return () => clearTimeout(timeout);
  }, [index, isLoading]);

  function cancelScroll() {
    isScrollPendingRef.current = false;
  }

  return { ref: listRef, initialScrollIndex: index, onScrollBeginDrag: cancelScroll };
}
