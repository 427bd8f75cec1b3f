import { jest } from '@jest/globals';

import { createObservable } from './observable.js';
import { createFakeStorage, toStoredItems } from './storage.js';
import { createFakeWebView } from './webView.js';

export function createFakeAdapters({
  isOnline = true,
  isScreenReaderOn = false,
  storedValues = {},
} = {}) {
  return {
    appInfo: { platform: 'ios', version: '1.2.3' },
    connectivity: createObservable(isOnline),
    screenReader: { ...createObservable(isScreenReaderOn), announce: jest.fn(), focus: jest.fn() },
    speech: { speak: jest.fn(), stop: jest.fn() },
    storage: createFakeStorage(toStoredItems(storedValues)),
    webView: createFakeWebView(),
  };
}
