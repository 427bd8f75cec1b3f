import storage from '@react-native-async-storage/async-storage';

import { appInfo } from './appInfo';
import { connectivity } from './connectivity';
import { haptics } from './haptics';
import { location } from './location';
import { map } from './map';
import { notifications } from './notifications';
import { screenReader } from './screenReader';
import { speech } from './speech';
import { systemSettings } from './systemSettings';
import { webView } from './webView';

export const deviceAdapters = {
  appInfo,
  connectivity,
  haptics,
  location,
  map,
  notifications,
  screenReader,
  speech,
  storage,
  systemSettings,
  webView,
};
