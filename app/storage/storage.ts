import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Logger} from '@veduta/app/services/logger';
import {decodeVersionedJson, encodeVersionedJson, type StorageFormat} from '@veduta/app/storage/versionedJson';

const KEY_PREFIX = 'veduta/';
const BACKUP_KEY_PREFIX = `${KEY_PREFIX}invalid/`;

/** State that components read with zustand's `useStore`. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface PersistedStore<State> extends ReadonlyStore<State> {
  /** Merges `changes` into the state at once, and resolves when they are on disk. */
  updateState(changes: Partial<State> | ((state: State) => Partial<State>)): Promise<void>;
}

export interface StoreDefinition<State> extends StorageFormat<State> {
  key: string;
  initialState: State;
  /** Keeps the store through `clearUserData`. */
  survivesDataDeletion?: boolean;
}

/** Versioned, validated values in AsyncStorage. Android allows about 2 MB a value and 6 MB in all. */
export interface Storage {
  /** Rejects when the read fails. Resolves to null when the value is missing, or is invalid and has been moved to a backup key. */
  readValue<Value>(key: string, format: StorageFormat<Value>): Promise<Value | null>;
  /** For data that the server can send again. Resolves to null on any failure, and keeps no backup. */
  readCachedValue<Value>(key: string, format: StorageFormat<Value>): Promise<Value | null>;
  /** Like `readCachedValue`, but resolves to a getter that decodes the value on its first call. */
  readLazyCachedValue<Value>(key: string, format: StorageFormat<Value>): Promise<() => Value | null>;
  writeValue<Value>(key: string, format: StorageFormat<Value>, value: Value): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
  listKeys(): Promise<string[]>;
  openStore<State extends object>(definition: StoreDefinition<State>): Promise<PersistedStore<State>>;
  /** Removes every value and resets every open store, except those marked `survivesDataDeletion`. */
  clearUserData(): Promise<void>;
}

export function createStorage(logger: Logger): Storage {
  const retainedKeys = new Set<string>();
  const resetCallbacks: (() => void)[] = [];

  /** The key is not logged, because it may hold coordinates. */
  function logCacheFailure(error: unknown): null {
    logger.warn('Reading a cached value failed', error);
    return null;
  }

  function decodeCachedText<Value>(format: StorageFormat<Value>, text: string | null): Value | null {
    try {
      return text === null ? null : decodeVersionedJson(format, text);
    } catch (error) {
      return logCacheFailure(error);
    }
  }

  const storage: Storage = {
    async readValue(key, format) {
      const text = await AsyncStorage.getItem(KEY_PREFIX + key);
      if (text === null) return null;
      try {
        return decodeVersionedJson(format, text);
      } catch (error) {
        logger.error(`The stored value ${key} is invalid`, error);
        // The next write would destroy text that a later release may be able to read.
        await AsyncStorage.setItem(`${BACKUP_KEY_PREFIX}${key}/${randomUUID()}`, text);
        await storage.removeValues([key]);
        return null;
      }
    },
    async readCachedValue(key, format) {
      const getValue = await storage.readLazyCachedValue(key, format);
      return getValue();
    },
    async readLazyCachedValue<Value>(key: string, format: StorageFormat<Value>) {
      const text = await AsyncStorage.getItem(KEY_PREFIX + key).catch(logCacheFailure);
      let result: {value: Value | null} | undefined;
      return () => (result ??= {value: decodeCachedText(format, text)}).value;
    },
    writeValue: (key, format, value) => AsyncStorage.setItem(KEY_PREFIX + key, encodeVersionedJson(format, value)),
    removeValues: keys => AsyncStorage.multiRemove(keys.map(key => KEY_PREFIX + key)),
    async listKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter(key => key.startsWith(KEY_PREFIX)).map(key => key.slice(KEY_PREFIX.length));
    },
    async openStore<State extends object>(definition: StoreDefinition<State>): Promise<PersistedStore<State>> {
      const storedState = await storage.readValue(definition.key, definition);
      const {setState, ...store} = createStore<State>(() => storedState ?? definition.initialState);
      if (definition.survivesDataDeletion) {
        retainedKeys.add(definition.key);
      } else {
        resetCallbacks.push(() => setState(definition.initialState, true));
      }
      return {
        ...store,
        updateState(changes) {
          setState(changes);
          return storage.writeValue(definition.key, definition, store.getState());
        },
      };
    },
    async clearUserData() {
      resetCallbacks.forEach(resetStore => resetStore());
      const keys = await storage.listKeys();
      await storage.removeValues(keys.filter(key => !retainedKeys.has(key)));
    },
  };
  return storage;
}
