import { useEffect, useEffectEvent } from 'react';

const FRAME_STYLE = { flex: 1, border: 0, background: 'white' };

/** A frame hides its history from the preview, and stays blank if the site refuses framing. */
function WebView({ url, onProgress, onError }) {
  const reportError = useEffectEvent(onError);

  // A frame fires no error event, so a separate request finds out whether the site is reachable.
  useEffect(() => {
    fetch(url, { method: 'HEAD', mode: 'no-cors' }).catch(() => reportError());
  }, [url]);

  return (
    <iframe
      src={url}
      title={url}
      sandbox="allow-forms allow-same-origin allow-scripts"
      style={FRAME_STYLE}
      onLoad={() => onProgress(1)}
    />
  );
}

export const webView = {
  WebView,

  async openExternalUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
