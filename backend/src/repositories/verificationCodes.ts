import type { Knex } from 'knex';
import { getOnlyRow } from './rows';

export type CodePurpose = 'invitation' | 'reset';

export interface VerificationCodeRow {
  /** Increases with each issued code. */
  id: number;
  userId: string;
  purpose: CodePurpose;
}

export async function insertVerificationCode(
  database: Knex,
  code: Omit<VerificationCodeRow, 'id'> & { codeHash: string },
  lifetimeHours: number,
): Promise<VerificationCodeRow> {
  const expiresAt = database.raw('now() + make_interval(hours => ?)', [lifetimeHours]);
  const rows = await database('verificationCodes')
    .insert({ ...code, expiresAt })
    .returning<VerificationCodeRow[]>(['id', 'userId', 'purpose']);
  return getOnlyRow(rows);
}

/** Returns the id of the active user with `email`, if `codeHash` is an unexpired code of theirs. */
export async function findUserIdByCode(
  database: Knex,
  email: string,
  codeHash: string,
): Promise<string | undefined> {
  const row = await database('verificationCodes')
    .join('users', 'users.id', 'userId')
    .where({ codeHash, email, active: true })
    .whereRaw('expires_at > now()')
    .first<{ userId: string } | undefined>('userId');
  return row?.userId;
}

/** Deletes the user's earlier codes of the same purpose. */
export async function deleteEarlierCodes(
  database: Knex,
  { id, userId, purpose }: VerificationCodeRow,
): Promise<void> {
  await database('verificationCodes').where({ userId, purpose }).where('id', '<', id).delete();
}

export async function deleteUserCodes(database: Knex, userId: string): Promise<void> {
  await database('verificationCodes').where({ userId }).delete();
}

export async function deleteExpiredCodes(database: Knex): Promise<void> {
  await database('verificationCodes').whereRaw('expires_at <= now()').delete();
}
