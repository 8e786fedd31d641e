import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';

import {createStorage} from '@veduta/app/storage/storage';

const DEFINITION = {key: 'counter', version: 1, schema: z.object({count: z.number()}), initialState: {count: 0}};
const logger = {warn: jest.fn(), error: jest.fn()};

async function readAfterRestart(definition = DEFINITION) {
  return (await createStorage(logger).openStore(definition)).getState();
}

async function storeCount(count: number, definition = DEFINITION) {
  const storage = createStorage(logger);
  const store = await storage.openStore(definition);
  await store.updateState({count});
  return {storage, store};
}

test('keeps state across a restart', async () => {
  await storeCount(3);
  expect(await readAfterRestart()).toEqual({count: 3});
});

test('migrates data that an earlier version wrote', async () => {
  await storeCount(3);
  expect(await readAfterRestart({...DEFINITION, version: 2, migrateData: data => ({count: data.count * 10})})).toEqual({count: 30});
});

test('starts from the initial state when the stored value is corrupt', async () => {
  await AsyncStorage.setItem('veduta/counter', '{"version":1,"da');
  expect(await readAfterRestart()).toEqual({count: 0});
});

test('keeps an invalid value through the next write', async () => {
  const invalidText = '{"version":9,"data":{"total":7}}';
  await AsyncStorage.setItem('veduta/counter', invalidText);
  await storeCount(3);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(entries).toContainEqual([expect.stringMatching(/^veduta\/invalid\/counter/), invalidText]);
});

test('clearUserData resets a store in memory', async () => {
  const {storage, store} = await storeCount(3);
  await storage.clearUserData();
  expect(store.getState()).toEqual({count: 0});
});

test('clearUserData removes a value with its backups', async () => {
  await AsyncStorage.setItem('veduta/counter', 'invalid');
  const {storage} = await storeCount(3);
  await storage.clearUserData();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('clearUserData keeps a store that is marked to survive it', async () => {
  const {storage} = await storeCount(3, {...DEFINITION, survivesDataDeletion: true});
  await storage.clearUserData();
  expect(await readAfterRestart()).toEqual({count: 3});
});
