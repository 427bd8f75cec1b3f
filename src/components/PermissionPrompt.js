import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Prompt } from './Prompt';
import { useAdapters } from '../hooks/useRuntime';

const PERMISSION_REFUSALS = [
  'notificationsDenied',
  'locationDenied',
  'locationApproximate',
  'locationDisabled',
];

export function isPermissionRefusal(status) {
  return PERMISSION_REFUSALS.includes(status);
}

function readPermission({ notifications, location }, refusal) {
  return refusal === 'notificationsDenied' ? notifications.permission() : location.getPermission();
}

/**
 * Explains `refusal` and leads to the system settings. Calls `onRetry` when the rider returns from
 * them with the permission changed.
 */
export function PermissionPrompt({ refusal, onRetry, onCancel }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const [initialPermission] = useState(() => readPermission(adapters, refusal));

  const retryIfChanged = useEffectEvent(async () => {
    if ((await readPermission(adapters, refusal)) !== (await initialPermission)) onRetry();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') retryIfChanged();
    });
    return () => subscription.remove();
  }, []);

  function openSettings() {
    if (refusal === 'locationDisabled') adapters.systemSettings.openLocationSettings();
    else adapters.systemSettings.openAppSettings();
  }

  return (
    <Prompt
      title={t(`permissions.${refusal}.title`)}
      message={t(`permissions.${refusal}.message`)}
      confirmLabel={t('permissions.openSettings')}
      cancelLabel={t('permissions.notNow')}
      onConfirm={openSettings}
      onCancel={onCancel}
    />
  );
}
