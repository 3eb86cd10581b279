import type { ChangePasswordInput, SetPasswordInput } from '@liftline/domain';
import type { Knex } from 'knex';
import { ApiError, createValidationError } from '../../errors';
import { hashPassword, verifyPassword } from '../../gateways/passwordPool';
import { lockCredentials, selectCredentials, updateUserRow } from '../../repositories/users';
import { deleteUserCodes, findUserIdByCode } from '../../repositories/verificationCodes';
import type { ServiceContext, UserContext } from '../context';
import { clearFailures, limitFailures } from './attemptLimits';
import { revokeUserSessions } from './sessions';
import { hashVerificationCode } from './verificationCodes';

function createInvalidCodeError(): ApiError {
  return new ApiError('INVALID_VERIFICATION_CODE', 'code is wrong, expired or already used');
}

function createWrongPasswordError(): ApiError {
  return createValidationError({ currentPassword: 'This is not your current password' });
}

async function replacePassword(
  transaction: Knex.Transaction,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await updateUserRow(transaction, userId, { passwordHash });
  await deleteUserCodes(transaction, userId);
  await revokeUserSessions(transaction, userId, keptSessionId);
}

/** Redeems an invitation or reset code, and revokes every session of the user. */
export async function setPassword(
  { database }: ServiceContext,
  { email, code, password }: SetPasswordInput,
  ipAddress: string,
): Promise<void> {
  const codeHash = hashVerificationCode(code);
  const userId = await limitFailures({ kind: 'code', email, ipAddress }, () =>
    findUserIdByCode(database, email, codeHash),
  );
  if (!userId) {
    throw createInvalidCodeError();
  }

  const passwordHash = await hashPassword(password);
  await database.transaction(async (transaction) => {
    await lockCredentials(transaction, userId);
    // A concurrent submission can redeem the code while the password is being hashed.
    if (!(await findUserIdByCode(transaction, email, codeHash))) {
      throw createInvalidCodeError();
    }
    await replacePassword(transaction, userId, passwordHash);
  });
  await clearFailures({ kind: 'password', email, ipAddress });
}

/** Revokes every session of the user except the caller's. */
export async function changePassword(
  { database, actor }: UserContext,
  { currentPassword, newPassword }: ChangePasswordInput,
  ipAddress: string,
): Promise<void> {
  const { email, passwordHash: currentHash } = await selectCredentials(database, actor.userId);
  const isCorrect = await limitFailures({ kind: 'password', email, ipAddress }, () =>
    verifyPassword(currentPassword, currentHash),
  );
  if (!isCorrect) {
    throw createWrongPasswordError();
  }

  const newHash = await hashPassword(newPassword);
  await database.transaction(async (transaction) => {
    // A reset that completed during hashing must not be overwritten by the old password's holder.
    const { passwordHash } = await lockCredentials(transaction, actor.userId);
    if (passwordHash !== currentHash) {
      throw createWrongPasswordError();
    }
    await replacePassword(transaction, actor.userId, newHash, actor.sessionId);
  });
}
