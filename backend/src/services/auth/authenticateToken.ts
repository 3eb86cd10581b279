import { ApiError } from '../../errors';
import { findActor } from '../../repositories/sessions';
import type { ServiceContext, UserContext } from '../context';
import { verifyToken } from './tokens';

/** Reads the session and the user from the database, so revocation takes effect at once. */
export async function authenticateToken(
  context: ServiceContext,
  token: string,
): Promise<UserContext> {
  const claims = verifyToken(context.settings.JWT_SECRET, token);
  const actor = await findActor(context.database, claims.sid);
  if (!actor) {
    throw new ApiError('UNAUTHENTICATED', 'The session has expired or been revoked');
  }
  if (!actor.active) {
    throw new ApiError('ACCOUNT_DISABLED', `User ${actor.userId} is disabled`);
  }
  return { ...context, actor };
}
