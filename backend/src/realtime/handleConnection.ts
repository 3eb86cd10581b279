import { idSchema } from '@liftline/domain';
import { isFunction, Mutex } from 'es-toolkit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { MAX_CALLS_PER_MINUTE } from '../config/limits';
import type { ServiceContext } from '../services/context';
import { readIncident } from '../services/incidents/readIncidents';
import { getIncidentRoom, getOrganizationRoom, getUserRoom } from './rooms';
import type { ClientSocket } from './socketTypes';

type RoomChange = (incidentId: string) => Promise<void>;

const roomRequestSchema = z.object({ incidentId: idSchema });
const roomRequestLimiter = new RateLimiterMemory({ points: MAX_CALLS_PER_MINUTE, duration: 60 });

export function handleConnection(context: ServiceContext, socket: ClientSocket): void {
  const { actor } = socket.data;
  // A socket's requests apply in order, and use at most one database connection at a time.
  const roomMutex = new Mutex();

  async function joinRoom(incidentId: string) {
    await readIncident({ ...context, actor }, incidentId);
    await socket.join(getIncidentRoom(incidentId));
  }

  async function leaveRoom(incidentId: string) {
    await socket.leave(getIncidentRoom(incidentId));
  }

  async function applyRoomRequest(payload: unknown, changeRoom: RoomChange) {
    const { incidentId } = roomRequestSchema.parse(payload);
    await roomRequestLimiter.consume(actor.userId);
    await roomMutex.acquire();
    await changeRoom(incidentId).finally(() => roomMutex.release());
  }

  /** Acknowledges with `ok` false on any failure. */
  async function answerRoomRequest(eventArguments: unknown[], changeRoom: RoomChange) {
    const ok = await applyRoomRequest(eventArguments[0], changeRoom).then(
      () => true,
      () => false,
    );
    const acknowledge = eventArguments.at(-1);
    if (isFunction(acknowledge)) {
      acknowledge({ ok });
    }
  }

  void socket.join([getUserRoom(actor.userId), getOrganizationRoom(actor.orgId)]);
  socket.on('incident:join', (...eventArguments) => {
    void answerRoomRequest(eventArguments, joinRoom);
  });
  socket.on('incident:leave', (...eventArguments) => {
    void answerRoomRequest(eventArguments, leaveRoom);
  });
}
