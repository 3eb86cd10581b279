import { z } from 'zod';

export const ROLES = ['dispatcher', 'ems', 'comm_specialist', 'admin'] as const;
export type Role = (typeof ROLES)[number];

const EMAIL_MESSAGE = 'Enter a valid email address';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email(EMAIL_MESSAGE));

export interface User {
  id: string;
  /** The token's `sub`. It equals `id`, because one server holds accounts and data. */
  authId: string;
  orgId: string;
  name: string;
  email: string;
  role: Role;
  active: boolean;
  /** True until the user sets a first password. */
  invited: boolean;
  pushTokens: string[];
}
