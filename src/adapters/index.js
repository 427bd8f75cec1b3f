import storage from '@react-native-async-storage/async-storage';

import { appInfo } from './appInfo';
import { connectivity } from './connectivity';
import { screenReader } from './screenReader';
import { webView } from './webView';

export const deviceAdapters = {
  appInfo,
  connectivity,
  screenReader,
  storage,
  webView,
};
