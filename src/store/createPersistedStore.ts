import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const KEY_PREFIX = 'store/';

/**
 * An in-memory copy of all store rows. It makes hydration synchronous, so a store that a lazily
 * loaded route creates never renders, or saves, its initial state over the stored one.
 */
let rows: Map<string, string | null> | null = null;
let pendingLoad: Promise<void> | null = null;
const rehydrateCallbacks: (() => unknown)[] = [];
const writeErrorListeners = new Set<() => void>();

function writeRow(key: string, value: string | null): void {
  if (!rows || rows.get(key) === value) return;
  rows.set(key, value);
  const write = value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value);
  write.catch(() => {
    rows?.delete(key);
    writeErrorListeners.forEach((listener) => listener());
  });
}

const storage: StateStorage = {
  getItem: (key) => rows?.get(key) ?? null,
  setItem: writeRow,
  removeItem: (key) => writeRow(key, null),
};

async function readRows(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  rows = new Map(await AsyncStorage.multiGet(keys));
  rehydrateCallbacks.forEach((rehydrate) => rehydrate());
}

/** Hydrates all persisted stores, once. Nothing is written until this has succeeded. */
export function loadPersistedStores(): Promise<void> {
  pendingLoad ??= readRows().catch((error: unknown) => {
    pendingLoad = null;
    throw error;
  });
  return pendingLoad;
}

export function subscribeToWriteErrors(listener: () => void): () => void {
  writeErrorListeners.add(listener);
  return () => writeErrorListeners.delete(listener);
}

interface PersistedStoreOptions<State> {
  name: string;
  /** Increment when the stored shape changes incompatibly, and provide `migrate`. */
  version: number;
  /** JSON data only. A key that the stored state lacks takes its value from here. */
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

/** Creates a zustand store that is saved to AsyncStorage. Actions are functions beside it. */
export function createPersistedStore<State extends object>({
  name,
  initialState,
  ...options
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      name: KEY_PREFIX + name,
      storage: createJSONStorage(() => storage),
    }),
  );
  rehydrateCallbacks.push(store.persist.rehydrate);
  return store;
}
