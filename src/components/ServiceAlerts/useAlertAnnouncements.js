import { useIsFocused } from '@react-navigation/native';
import { atom } from 'jotai';
import { useEffect } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { localizeField } from '../../locales/languages';

const announcedAlertIdsAtom = atom([]);

/** Announces each alert once per launch, however many screens show it. */
export function useAlertAnnouncements(alerts) {
  const { adapters, i18n, store } = useRuntime();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    for (const alert of alerts) {
      if (store.get(announcedAlertIdsAtom).includes(alert.id)) continue;
      store.set(announcedAlertIdsAtom, (ids) => [...ids, alert.id]);
      const title = localizeField(alert, 'title', i18n.language);
      adapters.screenReader.announce(i18n.t('alerts.label', { title }));
    }
  }, [adapters, alerts, i18n, isFocused, store]);
}
