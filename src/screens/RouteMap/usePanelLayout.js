import { useAtomValue } from 'jotai';
import { useCallback, useState } from 'react';
import { LayoutAnimation, useWindowDimensions } from 'react-native';

import { isReduceMotionOnAtom, isScreenReaderOnAtom } from '../../state/device';

const MAX_HEADER_HEIGHT_RATIO = 0.35;
const PANEL_ANIMATION = { duration: 200, update: { type: 'easeInEaseOut' } };

/**
 * At large text sizes the floating header would leave the list no room. The layout then becomes
 * condensed: the route's title and chips scroll with the list, and the panel starts expanded.
 */
export function usePanelLayout() {
  const windowHeight = useWindowDimensions().height;
  const isScreenReaderOn = useAtomValue(isScreenReaderOnAtom);
  const isReduceMotionOn = useAtomValue(isReduceMotionOnAtom);
  const [isCondensed, setIsCondensed] = useState(false);
  const [expansionChoice, setExpansionChoice] = useState(null);

  const setIsExpanded = useCallback(
    (isExpanded) => {
      if (!isReduceMotionOn) LayoutAnimation.configureNext(PANEL_ANIMATION);
      setExpansionChoice(isExpanded);
    },
    [isReduceMotionOn]
  );

  function setHeaderHeight(headerHeight) {
    if (headerHeight > windowHeight * MAX_HEADER_HEIGHT_RATIO) setIsCondensed(true);
  }

  const isExpanded = expansionChoice ?? (isScreenReaderOn || isCondensed);
  return { isCondensed, isExpanded, setIsExpanded, setHeaderHeight };
}
