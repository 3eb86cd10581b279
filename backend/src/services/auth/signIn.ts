import type { Session, SignInInput } from '@liftline/domain';
import { ApiError } from '../../errors';
import { verifyPassword } from '../../gateways/passwordPool';
import { findCredentialsByEmail, lockCredentials } from '../../repositories/users';
import type { ServiceContext } from '../context';
import { limitFailures } from './attemptLimits';
import { startSession } from './sessions';

function createInvalidCredentialsError(): ApiError {
  return new ApiError('INVALID_CREDENTIALS', 'email and password do not match an account');
}

export async function signIn(
  { database, settings }: ServiceContext,
  { email, password }: SignInInput,
  ipAddress: string,
): Promise<Session> {
  const credentials = await limitFailures({ kind: 'password', email, ipAddress }, async () => {
    const candidate = await findCredentialsByEmail(database, email);
    return (await verifyPassword(password, candidate?.passwordHash)) ? candidate : undefined;
  });
  if (!credentials) {
    throw createInvalidCredentialsError();
  }

  return database.transaction(async (transaction) => {
    // The password can be replaced, or the user disabled, while the hash is being verified.
    const { passwordHash, active } = await lockCredentials(transaction, credentials.id);
    if (passwordHash !== credentials.passwordHash) {
      throw createInvalidCredentialsError();
    }
    if (!active) {
      throw new ApiError('ACCOUNT_DISABLED', `User ${credentials.id} is disabled`);
    }
    return startSession({ database: transaction, settings }, credentials.id);
  });
}
