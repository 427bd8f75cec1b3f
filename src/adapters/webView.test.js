import { render } from '@testing-library/react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import { webView } from './webView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView() {
  const handlers = { onNavigate: jest.fn(), onBlockedUrl: jest.fn(), onError: jest.fn() };
  render(<webView.WebView url="https://metro.test/" {...handlers} />);
  return { ...handlers, nativeProps: NativeWebView.mock.lastCall[0] };
}

test.each(['https://fares.test/', 'about:blank'])('loads %s', (url) => {
  const { nativeProps } = renderWebView();

  expect(nativeProps.onShouldStartLoadWithRequest({ url })).toBe(true);
});

test.each(['http://metro.test/', 'tel:00000000', 'data:text/html,'])(
  'blocks and reports %s',
  (url) => {
    const { nativeProps, onBlockedUrl } = renderWebView();

    expect(nativeProps.onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onBlockedUrl).toHaveBeenCalledWith(url);
  }
);

test('does not report a blocked frame inside the page', () => {
  const { nativeProps, onBlockedUrl } = renderWebView();

  nativeProps.onShouldStartLoadWithRequest({ url: 'http://advert.test/', isTopFrame: false });

  expect(onBlockedUrl).not.toHaveBeenCalled();
});

test('does not report about:blank as the current page', () => {
  const { nativeProps, onNavigate } = renderWebView();

  nativeProps.onNavigationStateChange({ url: 'about:blank', canGoBack: false });

  expect(onNavigate).not.toHaveBeenCalled();
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  (eventName) => {
    const { nativeProps, onError } = renderWebView();

    nativeProps[eventName]({ nativeEvent: {} });

    expect(onError).toHaveBeenCalledTimes(1);
  }
);

test('keeps no cookies between visits', () => {
  expect(renderWebView().nativeProps.incognito).toBe(true);
});
