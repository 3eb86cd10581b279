import { z } from 'zod';
import { countCharacters } from './fields';
import type { Organization } from './organization';
import { emailSchema, type Role, type User } from './user';

// Node and Hermes both provide TextEncoder, but this package compiles without either's types.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const MIN_PASSWORD_LENGTH = 10;
// bcrypt ignores every byte after the 72nd.
const MAX_PASSWORD_BYTES = 72;
export const VERIFICATION_CODE_LENGTH = 12;

const CODE_MESSAGE = `Enter the ${VERIFICATION_CODE_LENGTH}-character code from your email`;

const newPasswordSchema = z
  .string('Enter a new password')
  .refine(
    (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `Use at most ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji`,
  );

/** Removes spaces and hyphens, and applies Crockford base 32's aliases: O is 0; I and L are 1. */
export function normalizeVerificationCode(code: string): string {
  return code
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string('Enter your password').min(1),
});
export type SignInInput = z.infer<typeof signInSchema>;

export const passwordResetRequestSchema = z.object({ email: emailSchema });
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

/** Redeems the code of an invitation or of a password reset. */
export const setPasswordSchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .overwrite(normalizeVerificationCode)
    .length(VERIFICATION_CODE_LENGTH, CODE_MESSAGE),
  password: newPasswordSchema,
});
export type SetPasswordInput = z.infer<typeof setPasswordSchema>;

export const changePasswordSchema = z.object({
  currentPassword: z.string('Enter your current password').min(1),
  newPassword: newPasswordSchema,
});
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;

export interface TokenClaims {
  sub: string;
  sid: string;
  role: Role;
  orgId: string;
  iat: number;
  exp: number;
}

export interface Session {
  token: string;
  user: User;
  organization: Organization;
}
