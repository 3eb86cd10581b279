import { z } from 'zod';
import { createRequiredTextSchema, MAX_NAME_LENGTH, shortTextSchema } from './fields';
import { pageQuerySchema } from './pagination';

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

export interface InvitedUser extends User {
  /** False when the email failed. The user exists, and the invitation can be sent again. */
  invitationSent: boolean;
}

/** Each user counts once: as disabled, else as invited, else as active. */
export interface UserCounts {
  activeCount: number;
  invitedCount: number;
  disabledCount: number;
}

export const userInvitationSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name'),
  email: emailSchema,
  role: z.enum(ROLES, 'Choose a role'),
});
export type UserInvitation = z.infer<typeof userInvitationSchema>;

export const userUpdateSchema = userInvitationSchema
  .omit({ email: true })
  .extend({ active: z.boolean('Choose active or disabled') })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

/** `q` matches part of a name or an email address. */
export const userListQuerySchema = pageQuerySchema.extend({ q: shortTextSchema.default('') });
export type UserListQuery = z.infer<typeof userListQuerySchema>;
