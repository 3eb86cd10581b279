import { z } from 'zod';
import type { Organization } from './organization';
import { emailSchema, type Role, type User } from './user';

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string('Enter your password').min(1),
});
export type SignInInput = z.infer<typeof signInSchema>;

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
