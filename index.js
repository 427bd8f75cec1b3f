import { registerRootComponent } from 'expo';

import { App } from './App';
import { deviceAdapters } from './src/adapters';
import { registerLocationTask } from './src/reminders/registerLocationTask';

registerLocationTask(deviceAdapters);
registerRootComponent(() => (
  <App adapters={deviceAdapters} apiUrl={process.env.EXPO_PUBLIC_API_URL} />
));
