import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const appInfo = { platform: Platform.OS, version: Constants.expoConfig.version };
