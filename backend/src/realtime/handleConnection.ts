import { idSchema } from '@liftline/domain';
import { isFunction } from 'es-toolkit';
import { z } from 'zod';
import type { ServiceContext } from '../services/context';
import { readIncident } from '../services/incidents/readIncidents';
import { getIncidentRoom, getOrganizationRoom, getUserRoom } from './rooms';
import type { ClientSocket } from './socketTypes';

const roomRequestSchema = z.object({ incidentId: idSchema });

/** Runs `changeRoom` for a client event, and acknowledges with `ok` false on any failure. */
async function answerRoomRequest(
  eventArguments: unknown[],
  changeRoom: (incidentId: string) => Promise<void> | void,
): Promise<void> {
  let ok = true;
  try {
    await changeRoom(roomRequestSchema.parse(eventArguments[0]).incidentId);
  } catch {
    ok = false;
  }
  const acknowledge = eventArguments.at(-1);
  if (isFunction(acknowledge)) {
    acknowledge({ ok });
  }
}

export function handleConnection(context: ServiceContext, socket: ClientSocket): void {
  const { actor } = socket.data;
  void socket.join([getUserRoom(actor.userId), getOrganizationRoom(actor.orgId)]);

  socket.on('incident:join', (...eventArguments) => {
    void answerRoomRequest(eventArguments, async (incidentId) => {
      await readIncident({ ...context, actor }, incidentId);
      await socket.join(getIncidentRoom(incidentId));
    });
  });

  socket.on('incident:leave', (...eventArguments) => {
    void answerRoomRequest(eventArguments, (incidentId) =>
      socket.leave(getIncidentRoom(incidentId)),
    );
  });
}
