import { createStore } from 'jotai';
import * as v from 'valibot';

import { CLEAR, createStoredAtom, LOAD, storageAtom } from './storedAtom';
import { toastAtom } from './toast';
import { createFakeStorage, toStoredItems } from '../../test/fakes/storage';

async function loadNumbers(storage, migrations) {
  const numbersAtom = createStoredAtom({
    key: 'numbers',
    schema: v.array(v.number()),
    defaultValue: [],
    migrations,
  });
  const store = createStore();
  store.set(storageAtom, storage);
  await store.set(numbersAtom, LOAD);
  return { store, numbersAtom };
}

test('saves a value with its format version', async () => {
  const storage = createFakeStorage();
  const { store, numbersAtom } = await loadNumbers(storage);

  await store.set(numbersAtom, [1]);

  expect(storage.items.get('numbers')).toBe('{"version":1,"data":[1]}');
});

test('applies only the migrations after the stored version', async () => {
  const storage = createFakeStorage({ numbers: '{"version":2,"data":[1]}' });
  const migrations = [(numbers) => [...numbers, 2], (numbers) => [...numbers, 3]];

  const { store, numbersAtom } = await loadNumbers(storage, migrations);

  expect(store.get(numbersAtom)).toEqual([1, 3]);
});

test('keeps the readable records of a list', async () => {
  const storage = createFakeStorage(toStoredItems({ numbers: [1, 'two', null, 4] }));

  const { store, numbersAtom } = await loadNumbers(storage);

  expect(store.get(numbersAtom)).toEqual([1, 4]);
});

test.each(['{"version":1,"da', 'null', '[1]', '{"version":1,"data":7}'])(
  'loads the default in place of the unreadable text %s',
  async (text) => {
    const { store, numbersAtom } = await loadNumbers(createFakeStorage({ numbers: text }));

    expect(store.get(numbersAtom)).toEqual([]);
  }
);

test('keeps a copy of unreadable text that a save overwrites', async () => {
  const storage = createFakeStorage({ numbers: '{"version":1,"da' });
  const { store, numbersAtom } = await loadNumbers(storage);

  await store.set(numbersAtom, [1]);

  expect(storage.items.get('numbers.unreadable')).toBe('{"version":1,"da');
});

test('does not overwrite a value that failed to load', async () => {
  const storedItems = toStoredItems({ numbers: [1] });
  const storage = createFakeStorage(storedItems);
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  const { store, numbersAtom } = await loadNumbers(storage);

  await store.set(numbersAtom, [2]);

  expect(storage.items.get('numbers')).toBe(storedItems.numbers);
});

test('shows a toast when a save fails', async () => {
  const storage = createFakeStorage();
  const { store, numbersAtom } = await loadNumbers(storage);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await store.set(numbersAtom, [1]);

  expect(store.get(toastAtom)).toEqual({ messageKey: 'common.saveFailed' });
});

test('clears the value and its unreadable copy', async () => {
  const storage = createFakeStorage(toStoredItems({ numbers: [1, 'two'] }));
  const { store, numbersAtom } = await loadNumbers(storage);

  await store.set(numbersAtom, CLEAR);

  expect(storage.items.size).toBe(0);
});
