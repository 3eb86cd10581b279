import type { Session } from '@liftline/domain';
import { selectOrganization } from '../../repositories/organizations';
import { insertSession } from '../../repositories/sessions';
import { selectUser } from '../../repositories/users';
import type { ServiceContext } from '../context';
import { signToken } from './tokens';

export async function startSession(
  { database, settings }: Pick<ServiceContext, 'database' | 'settings'>,
  userId: string,
): Promise<Session> {
  const sessionId = await insertSession(database, userId);
  const user = await selectUser(database, userId);
  const organization = await selectOrganization(database, user.orgId);
  const token = signToken(settings.JWT_SECRET, {
    sub: user.id,
    sid: sessionId,
    role: user.role,
    orgId: user.orgId,
  });
  return { token, user, organization };
}
