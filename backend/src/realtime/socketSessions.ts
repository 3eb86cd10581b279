import { chunk, compact, keyBy } from 'es-toolkit';
import type { Knex } from 'knex';
import { selectActors } from '../repositories/sessions';
import type { ClientSocket, SocketServer } from './socketTypes';

const RECHECK_BATCH_SIZE = 500;

export function getRoomSockets(io: SocketServer, rooms: string[]): ClientSocket[] {
  const socketIds = rooms.flatMap((room) => [...(io.sockets.adapter.rooms.get(room) ?? [])]);
  return compact(socketIds.map((socketId) => io.sockets.sockets.get(socketId)));
}

async function recheckBatch(database: Knex, sockets: ClientSocket[]): Promise<void> {
  const sessionIds = sockets.map((socket) => socket.data.actor.sessionId);
  const actorsBySessionId = keyBy(
    await selectActors(database, sessionIds),
    (actor) => actor.sessionId,
  );

  for (const socket of sockets) {
    const actor = actorsBySessionId[socket.data.actor.sessionId];
    if (actor?.active) {
      socket.data.actor = actor;
    } else {
      // The client's renewal then fails with the reason: UNAUTHENTICATED or ACCOUNT_DISABLED.
      socket.emit('session:changed');
      socket.disconnect(true);
    }
  }
}

/** Reloads each socket's actor, and disconnects those whose session ended or user is disabled. */
export async function reloadSessions(database: Knex, sockets: ClientSocket[]): Promise<void> {
  for (const batch of chunk(sockets, RECHECK_BATCH_SIZE)) {
    await recheckBatch(database, batch);
  }
}

/** Like `reloadSessions`, but also closes `sockets` if their sessions cannot be read. */
export async function recheckSessions(database: Knex, sockets: ClientSocket[]): Promise<void> {
  try {
    await reloadSessions(database, sockets);
  } catch (error) {
    // An unverified socket must not stay. A closed transport makes its client authenticate again.
    sockets.forEach((socket) => socket.conn.close());
    throw error;
  }
}
