import type { Session, SignInInput } from '@liftline/domain';
import { compare } from 'bcryptjs';
import { ApiError } from '../../errors';
import { findCredentialsByEmail } from '../../repositories/users';
import type { ServiceContext } from '../context';
import { startSession } from './sessions';

export async function signIn(
  context: ServiceContext,
  { email, password }: SignInInput,
): Promise<Session> {
  const credentials = await findCredentialsByEmail(context.database, email);
  if (!credentials?.passwordHash || !(await compare(password, credentials.passwordHash))) {
    throw new ApiError('INVALID_CREDENTIALS', 'email and password do not match an account');
  }
  if (!credentials.active) {
    throw new ApiError('ACCOUNT_DISABLED', `User ${credentials.id} is disabled`);
  }
  return startSession(context, credentials.id);
}
