import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useContentSync } from './api/contentResources';
import { useNetworkSync } from './api/useNetworkSync';
import { Toast } from './components/Toast';
import { useAppDiagnostics } from './diagnostics/useAppDiagnostics';
import { useSendDiagnosticEvent } from './diagnostics/useSendDiagnosticEvent';
import { useDeviceSync } from './hooks/useDeviceSync';
import { Navigation } from './navigation/Navigation';
import { useReminderSync } from './reminders/useReminderSync';
import { CrashScreen } from './screens/Crash/CrashScreen';

// A component of its own, so that its updates do not re-render the screens.
function BackgroundSync() {
  useDeviceSync();
  useNetworkSync();
  useReminderSync();
  useContentSync();
  return null;
}

export function Main() {
  const sendDiagnosticEvent = useSendDiagnosticEvent();
  const [hasRecovered, setHasRecovered] = useState(false);
  useAppDiagnostics();
  return (
    <>
      <StatusBar style="auto" />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={() => sendDiagnosticEvent('screen_crashed')}
        onReset={() => setHasRecovered(true)}>
        <BackgroundSync />
        <Navigation ignoresLaunchLink={hasRecovered} />
      </ErrorBoundary>
      <Toast />
    </>
  );
}
