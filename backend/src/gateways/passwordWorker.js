// JavaScript with checked JSDoc types: a worker thread loads this file without a TypeScript loader.
import { compareSync, hashSync, truncates } from 'bcryptjs';

/** @param {{ password: string, cost: number }} task */
export function hashPassword({ password, cost }) {
  return hashSync(password, cost);
}

/** @param {{ password: string, passwordHash: string }} task */
export function verifyPassword({ password, passwordHash }) {
  // bcrypt reads 72 bytes, so a longer password would match the hash of its prefix.
  return !truncates(password) && compareSync(password, passwordHash);
}
