import { PREVIEW_DIRECTORY, PROJECT_DIRECTORY } from '../paths.js';

// Without these, Expo CLI calls Expo's servers at start and fails when there is no network.
const EXPO_OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Returns the processes of `npm run dev`, in the form that concurrently takes. */
export function listCommands(config) {
  const { databaseUrl, apiPort, metroPort, previewPort, lanAddress, phoneApiUrl } = config;
  return [
    {
      name: 'api',
      command: 'node server/index.js',
      cwd: PROJECT_DIRECTORY,
      // While Metro is bundling, a healthy database can exceed the default timeout.
      env: { DATABASE_URL: databaseUrl, DATABASE_TIMEOUT_MS: '30000' },
    },
    { name: 'simulator', command: 'node dev/simulator/index.js', cwd: PROJECT_DIRECTORY },
    {
      name: 'metro',
      command: `expo start --port ${metroPort}`,
      cwd: PROJECT_DIRECTORY,
      env: {
        ...EXPO_OFFLINE_ENV,
        EXPO_PUBLIC_API_URL: phoneApiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    {
      name: 'preview',
      command: `expo start --web --port ${previewPort}`,
      cwd: PREVIEW_DIRECTORY,
      env: {
        ...EXPO_OFFLINE_ENV,
        EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`,
        BROWSER: 'none',
      },
    },
  ];
}
