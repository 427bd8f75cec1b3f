import storage from '@react-native-async-storage/async-storage';

import { appInfo } from './appInfo.js';
import { connectivity } from './connectivity.js';
import { screenReader } from './screenReader.js';
import { webView } from './webView.js';

export const previewAdapters = {
  appInfo,
  connectivity,
  screenReader,
  storage,
  webView,
};
