import { validate } from 'uuid';
import { generateId } from '@/adapters/ids';

// jest-expo's own mock returns zeros.
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

it('generates two distinct UUIDs without a global crypto', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined });

  const [firstId, secondId] = [generateId(), generateId()];

  expect(validate(firstId)).toBe(true);
  expect(secondId).not.toBe(firstId);
});
