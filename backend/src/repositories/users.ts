import type { Page, User, UserCounts, UserListQuery, UserUpdate } from '@liftline/domain';
import type { Knex } from 'knex';
import { selectPage } from './pagination';
import { getOnlyRow } from './rows';

interface UserRow extends Pick<User, 'id' | 'orgId' | 'name' | 'email' | 'role' | 'active'> {
  passwordHash: string | null;
}

export type Credentials = Pick<UserRow, (typeof CREDENTIAL_COLUMNS)[number]>;

const CREDENTIAL_COLUMNS = ['id', 'name', 'email', 'active', 'passwordHash'] as const;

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

export async function findOrganizationUser(
  database: Knex,
  orgId: string,
  userId: string,
): Promise<User | undefined> {
  const [user] = await buildUserQuery(database).where({ id: userId, orgId });
  return user;
}

/** Ordered by name, whatever its case. */
export async function selectUsers(
  database: Knex,
  orgId: string,
  { q, ...pageQuery }: UserListQuery,
): Promise<Page<User>> {
  const query = buildUserQuery(database)
    .select(database.raw('lower(name) as sort_name'))
    .where({ orgId })
    .whereRaw('(strpos(lower(name), lower(:q)) > 0 or strpos(email, lower(:q)) > 0)', { q });

  const { items, nextCursor } = await selectPage<User & { sortName: string }>(
    query,
    {
      sortExpression: 'lower(name)',
      sortType: 'text',
      idColumn: 'id',
      direction: 'asc',
      getSortValue: (user) => user.sortName,
    },
    pageQuery,
  );
  return { items: items.map(({ sortName, ...user }) => user), nextCursor };
}

export async function selectUserCounts(
  database: Knex,
  filter: Pick<User, 'orgId'> & Partial<Pick<User, 'role'>>,
): Promise<UserCounts> {
  const rows = await database('users')
    .where(filter)
    .select<UserCounts[]>(
      database.raw(`
        count(*) filter (where active and password_hash is not null) as active_count,
        count(*) filter (where active and password_hash is null) as invited_count,
        count(*) filter (where not active) as disabled_count
      `),
    );
  return getOnlyRow(rows);
}

export async function updateUserRow(
  database: Knex,
  userId: string,
  changes: Required<UserUpdate> | { passwordHash: string },
): Promise<void> {
  await database<UserRow>('users').where({ id: userId }).update(changes);
}

export function findCredentialsByEmail(
  database: Knex,
  email: string,
): Promise<Credentials | undefined> {
  return database<UserRow>('users')
    .where({ email })
    .first(...CREDENTIAL_COLUMNS);
}

function buildCredentialsQuery(database: Knex, userId: string) {
  return database<UserRow>('users')
    .where({ id: userId })
    .select(...CREDENTIAL_COLUMNS);
}

export async function selectCredentials(database: Knex, userId: string): Promise<Credentials> {
  return getOnlyRow(await buildCredentialsQuery(database, userId));
}

/** The row lock serializes a user's sign-ins, password changes and disabling. */
export async function lockCredentials(
  transaction: Knex.Transaction,
  userId: string,
): Promise<Credentials> {
  return getOnlyRow(await buildCredentialsQuery(transaction, userId).forNoKeyUpdate());
}
