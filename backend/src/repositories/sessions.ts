import type { Principal } from '@liftline/domain';
import type { Knex } from 'knex';
import { prepareQuery } from '../db/preparedStatements';
import { getOnlyRow } from './rows';

/** The signed-in user of a call or a socket, as currently stored. */
export interface Actor extends Principal {
  sessionId: string;
  userId: string;
  userName: string;
  orgId: string;
  orgName: string;
  active: boolean;
}

export const SESSION_LIFETIME_DAYS = 30;

function buildExpiry(database: Knex) {
  return database.raw('now() + make_interval(days => ?)', [SESSION_LIFETIME_DAYS]);
}

function buildActorQuery(database: Knex) {
  return database('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .join('organizations', 'organizations.id', 'users.orgId')
    .whereRaw('expires_at > now()')
    .select<Actor[]>(
      'sessions.id as sessionId',
      'userId',
      'users.name as userName',
      'role',
      'active',
      'orgId',
      'organizations.name as orgName',
      'organizations.kind as orgKind',
    );
}

export async function insertSession(database: Knex, userId: string): Promise<string> {
  const rows = await database('sessions')
    .insert({ userId, expiresAt: buildExpiry(database) })
    .returning<{ id: string }[]>('id');
  return getOnlyRow(rows).id;
}

export async function findActor(database: Knex, sessionId: string): Promise<Actor | undefined> {
  const [actor] = await prepareQuery(
    buildActorQuery(database).where('sessions.id', sessionId),
    'findActor',
  );
  return actor;
}

/** An expired or revoked session has no row in the result. */
export function selectActors(database: Knex, sessionIds: string[]): Promise<Actor[]> {
  return prepareQuery(
    buildActorQuery(database).whereRaw('sessions.id = any(?)', [sessionIds]),
    'selectActors',
  );
}

export async function extendSession(database: Knex, sessionId: string): Promise<void> {
  await database('sessions')
    .where({ id: sessionId })
    .update({ expiresAt: buildExpiry(database) });
}

export async function deleteSession(database: Knex, sessionId: string): Promise<void> {
  await database('sessions').where({ id: sessionId }).delete();
}

export async function deleteUserSessions(
  database: Knex,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const query = database('sessions').where({ userId });
  if (keptSessionId) {
    query.whereNot({ id: keptSessionId });
  }
  await query.delete();
}

/** Returns the user id of each deleted session. */
export async function deleteExpiredSessions(database: Knex): Promise<string[]> {
  const rows = await database('sessions')
    .whereRaw('expires_at <= now()')
    .delete()
    .returning<{ userId: string }[]>('userId');
  return rows.map(({ userId }) => userId);
}

export async function clearUserPushTokens(database: Knex, userId: string): Promise<void> {
  await database('sessions').where({ userId }).update({ pushToken: null, pushPlatform: null });
}
