import { jest } from '@jest/globals';

import { createObservable } from './observable.js';
import { createFakeStorage, toStoredItems } from './storage.js';

export function createFakeAdapters({
  isOnline = true,
  isScreenReaderOn = false,
  storedValues = {},
} = {}) {
  return {
    connectivity: createObservable(isOnline),
    screenReader: { ...createObservable(isScreenReaderOn), announce: jest.fn(), focus: jest.fn() },
    speech: { speak: jest.fn(), stop: jest.fn() },
    storage: createFakeStorage(toStoredItems(storedValues)),
  };
}
