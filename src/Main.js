import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';

import { useContentSync } from './api/contentResources';
import { useNetworkQuery } from './api/useNetworkQuery';
import { Toast } from './components/Toast';
import { useAppDiagnostics } from './diagnostics/useAppDiagnostics';
import { useSendDiagnosticEvent } from './diagnostics/useSendDiagnosticEvent';
import { useDeviceSync } from './hooks/useDeviceSync';
import { Navigation } from './navigation/Navigation';
import { CrashScreen } from './screens/Crash/CrashScreen';

// A component of its own, so that its updates do not re-render the screens.
function BackgroundSync() {
  useDeviceSync();
  useNetworkQuery();
  useContentSync();
  return null;
}

export function Main() {
  const sendDiagnosticEvent = useSendDiagnosticEvent();
  useAppDiagnostics();
  return (
    <>
      <StatusBar style="auto" />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={() => sendDiagnosticEvent('screen_crashed')}>
        <BackgroundSync />
        <Navigation />
      </ErrorBoundary>
      <Toast />
    </>
  );
}
