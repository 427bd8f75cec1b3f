import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Prompt } from './Prompt';
import { useAdapters } from '../hooks/useRuntime';

const PERMISSIONS_BY_REFUSAL = {
  notificationsDenied: 'denied',
  locationDenied: 'denied',
  locationApproximate: 'approximate',
  locationDisabled: 'disabled',
};

export function isPermissionRefusal(status) {
  return status in PERMISSIONS_BY_REFUSAL;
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

  const retryIfChanged = useEffectEvent(async () => {
    if ((await readPermission(adapters, refusal)) !== PERMISSIONS_BY_REFUSAL[refusal]) onRetry();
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
