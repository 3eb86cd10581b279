import type { Principal } from '@liftline/domain';
import type { Knex } from 'knex';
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

export async function insertSession(database: Knex, userId: string): Promise<string> {
  const rows = await database('sessions').insert({ userId }).returning<{ id: string }[]>('id');
  return getOnlyRow(rows).id;
}

export function findActor(database: Knex, sessionId: string): Promise<Actor | undefined> {
  return database('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .join('organizations', 'organizations.id', 'users.orgId')
    .where('sessions.id', sessionId)
    .first<Actor | undefined>(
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
