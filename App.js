import * as SplashScreen from 'expo-splash-screen';
import { Provider as StoreProvider } from 'jotai';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Main } from './src/Main';
import { ApiProvider } from './src/api/ApiProvider';
import { RuntimeContext } from './src/hooks/useRuntime';
import { loadRuntime } from './src/runtime';
import { DARK_THEME, LIGHT_THEME } from './src/styles/themes';

// The splash screen stays until stored data has loaded, so Home never appears empty first.
SplashScreen.preventAutoHideAsync();

export function App({ adapters, apiUrl }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    loadRuntime(adapters).then(setRuntime);
  }, [adapters]);

  useEffect(() => {
    if (runtime) SplashScreen.hide();
  }, [runtime]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <ApiProvider apiUrl={apiUrl}>
            {/* PaperProvider also provides the safe area insets. */}
            <PaperProvider theme={theme}>
              <Main />
            </PaperProvider>
          </ApiProvider>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
