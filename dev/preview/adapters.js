import storage from '@react-native-async-storage/async-storage';

import { connectivity } from './connectivity.js';
import { screenReader } from './screenReader.js';

export const previewAdapters = {
  connectivity,
  screenReader,
  storage,
};
