import type { User } from '@liftline/domain';
import type { Knex } from 'knex';
import { getOnlyRow } from './rows';

interface UserRow extends Pick<User, 'id' | 'orgId' | 'name' | 'email' | 'role' | 'active'> {
  passwordHash: string | null;
}

function buildUserQuery(database: Knex) {
  return database('users').select<User[]>(
    'id',
    'id as authId',
    'orgId',
    'name',
    'email',
    'role',
    'active',
    database.raw('password_hash is null as invited'),
    database.raw(`array(
      select push_token from sessions where user_id = users.id and push_token is not null
    ) as push_tokens`),
  );
}

export async function selectUser(database: Knex, userId: string): Promise<User> {
  return getOnlyRow(await buildUserQuery(database).where({ id: userId }));
}

export async function insertUser(
  database: Knex,
  user: Omit<UserRow, 'id' | 'active'>,
): Promise<User> {
  const { id } = getOnlyRow(await database<UserRow>('users').insert(user).returning('id'));
  return selectUser(database, id);
}

export function findCredentialsByEmail(
  database: Knex,
  email: string,
): Promise<Pick<UserRow, 'id' | 'active' | 'passwordHash'> | undefined> {
  return database<UserRow>('users').where({ email }).first('id', 'active', 'passwordHash');
}
