import { idSchema, REFETCH_PRIORITIES, type ClientToServerEvents } from '@liftline/domain';
import { isFunction, Mutex } from 'es-toolkit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { MAX_CALLS_PER_MINUTE } from '../config/limits';
import type { ServiceContext } from '../services/context';
import { readIncident } from '../services/incidents/readIncidents';
import type { WaitForRefetchPermit } from './refetchQueue';
import { getIncidentRoom, getOrganizationRoom, getUserRoom } from './rooms';
import type { ClientSocket } from './socketTypes';

const roomRequestSchema = z.object({ incidentId: idSchema });
const permitRequestSchema = z.object({ priority: z.enum(REFETCH_PRIORITIES) });
const requestLimiter = new RateLimiterMemory({ points: MAX_CALLS_PER_MINUTE, duration: 60 });

/** Acknowledges each `eventName` when `applyRequest` settles, with `ok` false on any failure. */
function answerRequests(
  socket: ClientSocket,
  eventName: keyof ClientToServerEvents,
  applyRequest: (payload: unknown) => Promise<void>,
): void {
  socket.on(eventName, (...eventArguments) => {
    const acknowledge = eventArguments.at(-1);
    const sendResult = (ok: boolean) => isFunction(acknowledge) && void acknowledge({ ok });
    requestLimiter
      .consume(socket.data.actor.userId)
      .then(() => applyRequest(eventArguments[0]))
      .then(
        () => sendResult(true),
        () => sendResult(false),
      );
  });
}

export function handleConnection(
  context: ServiceContext,
  socket: ClientSocket,
  waitForRefetchPermit: WaitForRefetchPermit,
): void {
  const { actor } = socket.data;
  // A socket's room requests apply in order, and use at most one database connection at a time.
  const roomMutex = new Mutex();

  async function joinRoom(incidentId: string) {
    await readIncident({ ...context, actor }, incidentId);
    await socket.join(getIncidentRoom(incidentId));
  }

  async function leaveRoom(incidentId: string) {
    await socket.leave(getIncidentRoom(incidentId));
  }

  async function applyRoomRequest(payload: unknown, changeRoom: typeof joinRoom) {
    const { incidentId } = roomRequestSchema.parse(payload);
    await roomMutex.acquire();
    await changeRoom(incidentId).finally(() => roomMutex.release());
  }

  void socket.join([getUserRoom(actor.userId), getOrganizationRoom(actor.orgId)]);
  answerRequests(socket, 'incident:join', (payload) => applyRoomRequest(payload, joinRoom));
  answerRequests(socket, 'incident:leave', (payload) => applyRoomRequest(payload, leaveRoom));
  answerRequests(socket, 'sync:permit', (payload) =>
    waitForRefetchPermit(actor.sessionId, permitRequestSchema.parse(payload).priority),
  );
}
