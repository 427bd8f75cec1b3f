import { Linking } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

// react-native-webview passes any URL outside `originWhitelist` to another app without asking, so
// every origin is listed and handleLoadRequest decides.
const ALL_ORIGINS = ['*'];
const INLINE_FRAME_URLS = ['about:blank', 'about:srcdoc'];

function isHttpsUrl(url) {
  return url.startsWith('https://');
}

/**
 * Shows https pages only, and calls `onBlockedUrl(url)` when a page navigates anywhere else.
 * `onProgress` receives 0 to 1, `onNavigate` receives { url, canGoBack }, and `ref` has goBack().
 */
function WebView({ ref, url, onProgress, onNavigate, onBlockedUrl, onError }) {
  // Only iOS reports `isTopFrame`.
  function handleLoadRequest({ url: requestedUrl, isTopFrame = true }) {
    const isAllowed = isHttpsUrl(requestedUrl) || INLINE_FRAME_URLS.includes(requestedUrl);
    if (!isAllowed && isTopFrame) onBlockedUrl(requestedUrl);
    return isAllowed;
  }

  function handleNavigation({ url: currentUrl, canGoBack }) {
    if (isHttpsUrl(currentUrl)) onNavigate({ url: currentUrl, canGoBack });
  }

  return (
    <NativeWebView
      ref={ref}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      incognito
      allowsBackForwardNavigationGestures
      // On Android a link with target="_blank" would otherwise bypass handleLoadRequest.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onNavigationStateChange={handleNavigation}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

export const webView = {
  WebView,

  /** Opens `url` in the phone's browser, dialler or mail app. Rejects if no app handles it. */
  openExternalUrl(url) {
    return Linking.openURL(url);
  },
};
