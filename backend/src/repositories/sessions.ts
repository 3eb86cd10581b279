import type { Principal } from '@liftline/domain';
import type { Knex } from 'knex';
import { runPreparedSql } from '../db/preparedStatements';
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

const SELECT_ACTORS = `
  select sessions.id as "sessionId", user_id as "userId", users.name as "userName", role, active,
    org_id as "orgId", organizations.name as "orgName", kind as "orgKind"
  from sessions
  join users on users.id = user_id
  join organizations on organizations.id = org_id
  where expires_at > now()`;

function buildExpiry(database: Knex) {
  return database.raw('now() + make_interval(days => ?)', [SESSION_LIFETIME_DAYS]);
}

export async function insertSession(database: Knex, userId: string): Promise<string> {
  const rows = await database('sessions')
    .insert({ userId, expiresAt: buildExpiry(database) })
    .returning<{ id: string }[]>('id');
  return getOnlyRow(rows).id;
}

export async function findActor(database: Knex, sessionId: string): Promise<Actor | undefined> {
  const sql = `${SELECT_ACTORS} and sessions.id = ?`;
  const [actor] = await runPreparedSql<Actor>(database, sql, [sessionId]);
  return actor;
}

/** An expired or revoked session has no row in the result. */
export function selectActors(database: Knex, sessionIds: string[]): Promise<Actor[]> {
  return runPreparedSql<Actor>(database, `${SELECT_ACTORS} and sessions.id = any(?)`, [sessionIds]);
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
