import { jest } from '@jest/globals';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Tests find the view by the test id "web-view" and fire its events, such as "navigate". */
export function createFakeWebView() {
  const goBack = jest.fn();

  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ goBack }));
    return <View testID="web-view" {...props} />;
  }

  return { WebView, goBack, openExternalUrl: jest.fn(async () => {}) };
}
