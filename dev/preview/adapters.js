import storage from '@react-native-async-storage/async-storage';

import { appInfo } from './appInfo.js';
import { connectivity } from './connectivity.js';
import { haptics } from './haptics.js';
import { location } from './location.js';
import { map } from './map/index.js';
import { notifications } from './notifications.js';
import { screenReader } from './screenReader.js';
import { speech } from './speech.js';
import { systemSettings } from './systemSettings.js';
import { webView } from './webView.js';

export const previewAdapters = {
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
