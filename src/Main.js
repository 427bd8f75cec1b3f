import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';

import { useNetworkQuery } from './api/useNetworkQuery';
import { Toast } from './components/Toast';
import { useDeviceSync } from './hooks/useDeviceSync';
import { Navigation } from './navigation/Navigation';
import { CrashScreen } from './screens/Crash/CrashScreen';

// A component of its own, so that its updates do not re-render the screens.
function BackgroundSync() {
  useDeviceSync();
  useNetworkQuery();
  return null;
}

export function Main() {
  return (
    <>
      <StatusBar style="auto" />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <BackgroundSync />
        <Navigation />
      </ErrorBoundary>
      <Toast />
    </>
  );
}
