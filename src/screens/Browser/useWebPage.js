import { useCallback, useRef, useState } from 'react';

function createPage(url) {
  return { initialUrl: url, url, canGoBack: false, progress: 0, hasFailed: false };
}

/** Tracks the page in a web view that receives `webViewProps`. */
export function useWebPage(linkUrl) {
  const webViewRef = useRef(null);
  const [page, setPage] = useState(createPage(linkUrl));
  const updatePage = (changes) => setPage((current) => ({ ...current, ...changes }));
  return {
    page,
    goBack: useCallback(() => webViewRef.current.goBack(), []),
    reloadPage: () => setPage(createPage(page.url)),
    webViewProps: {
      ref: webViewRef,
      url: page.initialUrl,
      onProgress: (progress) => updatePage({ progress }),
      onNavigate: ({ url, canGoBack }) => updatePage({ url, canGoBack }),
      // The error state replaces the web view, and its history with it.
      onError: () => updatePage({ hasFailed: true, canGoBack: false }),
    },
  };
}
