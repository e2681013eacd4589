let AsyncStorage, stores;

const createCounterStore = () =>
  stores.createPersistedStore({ name: 'counter', version: 1, initialState: { count: 0, step: 1 } });
const readStoredState = async () => JSON.parse(await AsyncStorage.getItem('store/counter')).state;

beforeEach(async () => {
  jest.resetModules();
  AsyncStorage = require('@react-native-async-storage/async-storage');
  stores = require('@/store/createPersistedStore');
  await AsyncStorage.setItem('store/counter', JSON.stringify({ state: { count: 7 }, version: 1 }));
});

test('a store is hydrated by the load, with defaults for missing keys', async () => {
  const store = createCounterStore();

  await stores.loadPersistedStores();

  expect(store.getState()).toEqual({ count: 7, step: 1 });
});

test('a store that is created after the load starts with the stored state', async () => {
  await stores.loadPersistedStores();

  expect(createCounterStore().getState().count).toBe(7);
});

test('a change is saved', async () => {
  await stores.loadPersistedStores();

  createCounterStore().setState({ count: 8 });

  expect(await readStoredState()).toMatchObject({ count: 8 });
});

test('nothing is overwritten after a failed load', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('I/O error'));
  await expect(stores.loadPersistedStores()).rejects.toThrow('I/O error');

  createCounterStore().setState({ step: 2 });

  expect(await readStoredState()).toEqual({ count: 7 });
});

test('a failed write is reported', async () => {
  await stores.loadPersistedStores();
  const store = createCounterStore();
  const reported = new Promise((resolve) => stores.subscribeToWriteErrors(() => resolve(true)));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  store.setState({ count: 8 });

  expect(await reported).toBe(true);
});
