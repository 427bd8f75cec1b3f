import storage from '@react-native-async-storage/async-storage';

import { connectivity } from './connectivity';
import { screenReader } from './screenReader';

export const deviceAdapters = {
  connectivity,
  screenReader,
  storage,
};
