import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The part of AsyncStorage that belongs to one user. */
export function createUserStorage(userId: string) {
  const keyPrefix = `user:${userId}:`;
  let isClosed = false;

  return {
    getItem: (key: string) => AsyncStorage.getItem(keyPrefix + key),
    removeItem: (key: string) => AsyncStorage.removeItem(keyPrefix + key),

    async setItem(key: string, value: string) {
      if (!isClosed) {
        await AsyncStorage.setItem(keyPrefix + key, value);
      }
    },

    /** Ignores later writes, so that a delayed one cannot bring back removed data. */
    closeForWrites() {
      isClosed = true;
    },

    async removeAllItems() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
    },
  };
}

export type UserStorage = ReturnType<typeof createUserStorage>;

/**
 * Returns a store that holds the state saved under `name`, and saves every change.
 * A change to the form of a state needs a higher `version` and a `migrate` function.
 */
export async function openPersistedStore<State>(
  storage: UserStorage,
  name: string,
  initialState: State,
) {
  const store = createStore(
    persist<State>(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
