import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** React Native has no global `crypto`, so `v4` needs its random bytes passed in. */
export function generateId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
