import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  /** Calls `listener(isOn)` now and on each change. */
  subscribe(listener) {
    AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },

  announce(text) {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  },

  focus(element) {
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  },
};
