import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { SettingRow } from './SettingRow';
import { isPermissionRefusal, PermissionPrompt } from '../../components/PermissionPrompt';
import { useRuntime } from '../../hooks/useRuntime';
import { toastAtom } from '../../state/toast';

export function TestAlertRow() {
  const { reminders } = useRuntime();
  const setToast = useSetAtom(toastAtom);
  const [refusal, setRefusal] = useState(null);

  async function sendTestAlert() {
    const { status } = await reminders.sendTestAlert();
    setRefusal(isPermissionRefusal(status) ? status : null);
    if (status === 'failed') setToast({ messageKey: 'settings.testAlert.failed' });
  }

  return (
    <>
      <SettingRow name="testAlert" icon="bell-ring-outline" onPress={sendTestAlert} />
      {refusal && (
        <PermissionPrompt
          refusal={refusal}
          onRetry={sendTestAlert}
          onCancel={() => setRefusal(null)}
        />
      )}
    </>
  );
}
