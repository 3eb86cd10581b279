import type { Page, User, UserCounts, UserListQuery } from '@liftline/domain';
import type { Knex } from 'knex';
import { createNotFoundError } from '../../errors';
import { findOrganizationUser, selectUserCounts, selectUsers } from '../../repositories/users';
import type { UserContext } from '../context';

/** A user of another organization is reported exactly like one that does not exist. */
export async function readUser(database: Knex, orgId: string, userId: string): Promise<User> {
  const user = await findOrganizationUser(database, orgId, userId);
  if (!user) {
    throw createNotFoundError('User', userId);
  }
  return user;
}

export function listUsers(
  { database, actor }: UserContext,
  listQuery: UserListQuery,
): Promise<Page<User>> {
  return selectUsers(database, actor.orgId, listQuery);
}

export function countUsers({ database, actor }: UserContext): Promise<UserCounts> {
  return selectUserCounts(database, { orgId: actor.orgId });
}
