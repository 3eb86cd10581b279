import * as SecureStore from 'expo-secure-store';
import { secureStorage } from '@/adapters/secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

beforeEach(() => secureStorage.setItem('token', 'signed-token'));

it('returns a stored item', async () => {
  expect(await secureStorage.getItem('token')).toBe('signed-token');
});

it('returns null for a removed item', async () => {
  await secureStorage.removeItem('token');

  expect(await secureStorage.getItem('token')).toBeNull();
});

it('stores an item as readable while locked, and on this device only', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('token', 'signed-token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
