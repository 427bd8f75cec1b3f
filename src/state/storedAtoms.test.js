import { createStore } from 'jotai';

import { clockOffsetAtom } from './clock';
import { linksAtom, serviceAlertsAtom, shuttlesAtom } from './content';
import { favouritesAtom } from './favourites';
// This is what riders' phones hold. Once it is released, add a migration instead of editing it.
import VERSION_1_VALUES from './formatVersion1.json';
import { storedNetworkAtom } from './network';
import { hasOpenedExactAlarmSettingsAtom, remindersAtom } from './reminders';
import { settingsAtom } from './settings';
import { storageAtom } from './storedAtom';
import { clearStoredAtoms, loadStoredAtoms } from './storedAtoms';
import { tripAlertAtom, tripAtom } from './trip';
import { createFakeStorage, toStoredItems } from '../../test/fakes/storage';

function createVersion1Store() {
  const storage = createFakeStorage(toStoredItems(VERSION_1_VALUES));
  const store = createStore();
  store.set(storageAtom, storage);
  return { store, storage };
}

test.each([
  ['clockOffsetMs', clockOffsetAtom],
  ['favourites', favouritesAtom],
  ['hasOpenedExactAlarmSettings', hasOpenedExactAlarmSettingsAtom],
  ['links', linksAtom],
  ['network', storedNetworkAtom],
  ['reminders', remindersAtom],
  ['serviceAlerts', serviceAlertsAtom],
  ['settings', settingsAtom],
  ['shuttles', shuttlesAtom],
  ['trip', tripAtom],
  ['tripAlert', tripAlertAtom],
])('loads the whole of "%s" at format version 1', async (key, storedAtom) => {
  const { store } = createVersion1Store();

  await loadStoredAtoms(store);

  expect(store.get(storedAtom)).toEqual(VERSION_1_VALUES[key]);
});

test('the fixture has every key that the app loads', async () => {
  const { store, storage } = createVersion1Store();
  const getItem = jest.spyOn(storage, 'getItem');

  await loadStoredAtoms(store);

  expect(new Set(getItem.mock.calls.flat())).toEqual(new Set(Object.keys(VERSION_1_VALUES)));
});

test('clears every key', async () => {
  const { store, storage } = createVersion1Store();

  await clearStoredAtoms(store);

  expect([...storage.items.keys()]).toEqual([]);
});
