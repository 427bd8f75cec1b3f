import { useSetAtom } from 'jotai';

import { useAdapters } from './useRuntime';
import { toastAtom } from '../state/toast';

/** Returns `openExternalUrl(url)`, which opens another app, or shows a toast if none handles it. */
export function useOpenExternalUrl() {
  const { webView } = useAdapters();
  const setToast = useSetAtom(toastAtom);
  return (url) =>
    webView.openExternalUrl(url).catch(() => setToast({ messageKey: 'links.openFailed' }));
}
