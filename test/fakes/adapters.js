import { jest } from '@jest/globals';

import { createFakeLocation } from './location.js';
import { createFakeMap } from './map.js';
import { createFakeNotifications } from './notifications.js';
import { createObservable } from './observable.js';
import { createFakeStorage, toStoredItems } from './storage.js';
import { createFakeWebView } from './webView.js';

export function createFakeAdapters({
  isOnline = true,
  isScreenReaderOn = false,
  storedValues = {},
  ...options
} = {}) {
  return {
    appInfo: { platform: 'ios', version: '1.2.3' },
    connectivity: createObservable(isOnline),
    haptics: { vibrate: jest.fn() },
    location: createFakeLocation(options),
    map: createFakeMap(options),
    notifications: createFakeNotifications(options),
    screenReader: { ...createObservable(isScreenReaderOn), announce: jest.fn(), focus: jest.fn() },
    speech: { hasVoice: jest.fn(async () => true), speak: jest.fn(), stop: jest.fn() },
    storage: createFakeStorage(toStoredItems(storedValues)),
    systemSettings: { openAppSettings: jest.fn(), openLocationSettings: jest.fn() },
    webView: createFakeWebView(),
  };
}
