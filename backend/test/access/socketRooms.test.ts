import { expect, it, vi } from 'vitest';
import * as rooms from '../../src/realtime/rooms';
import {
  AGENCY_USERS,
  ALL_USERS,
  COMPANY_USERS,
  createCallers,
  PARTY_USERS,
} from '../support/access/callers';
import { createDispatcherMessage } from '../support/access/messageRows';
import { patchUser } from '../support/accounts';
import { createClient } from '../support/api';
import { createIncidentInStatus, createTestIncident, postStatus } from '../support/incidents';
import { patchIncident } from '../support/mission';
import { connectSocket, recordSocketEvents } from '../support/sockets';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

const ROWS = [
  {
    eventName: 'alert:new',
    cause: 'a test alert',
    getRoom: rooms.getUserRoom,
    triggerEvent: ({ ems }) => createClient(ems).post('/me/test-alert').send({ type: 'message' }),
    // The alerts of the arranged incident can still be in transit.
    isTriggeredEvent: (alert) => alert.incidentId === null,
    recipients: ['ems'],
  },
  {
    eventName: 'session:changed',
    cause: 'a role change',
    getRoom: rooms.getUserRoom,
    triggerEvent: ({ agencyAdmin, ems }) => patchUser(agencyAdmin, ems.user, { role: 'admin' }),
    recipients: ['ems'],
  },
  {
    eventName: 'session:changed',
    cause: 'a settings change',
    getRoom: rooms.getOrganizationRoom,
    triggerEvent: ({ agencyAdmin }) =>
      createClient(agencyAdmin).patch('/organization').send({ name: 'Renamed' }),
    recipients: AGENCY_USERS,
  },
  {
    eventName: 'incident:created',
    cause: 'a request',
    getRoom: rooms.getOrganizationRoom,
    triggerEvent: ({ dispatcher }) => createTestIncident(dispatcher),
    recipients: PARTY_USERS,
  },
  {
    eventName: 'status:changed',
    cause: 'an advance',
    getRoom: rooms.getOrganizationRoom,
    triggerEvent: ({ specialist }, incident) =>
      postStatus(specialist, incident, { status: 'en_route' }),
    recipients: PARTY_USERS,
  },
  {
    eventName: 'incident:updated',
    cause: 'new details',
    getRoom: rooms.getOrganizationRoom,
    triggerEvent: ({ ems }, incident) =>
      patchIncident(ems, incident, { scene: { hazards: 'Wires' } }),
    recipients: PARTY_USERS,
  },
  {
    eventName: 'message:new',
    cause: 'a transport message',
    getRoom: rooms.getOrganizationRoom,
    triggerEvent: (parties) => createDispatcherMessage(parties, 'transport'),
    recipients: PARTY_USERS,
  },
  {
    eventName: 'message:new',
    cause: 'a team message',
    getRoom: rooms.getOrganizationRoom,
    triggerEvent: (parties) => createDispatcherMessage(parties, 'team'),
    recipients: AGENCY_USERS,
  },
  {
    eventName: 'fleet:changed',
    cause: 'an aircraft edit',
    getRoom: rooms.getOrganizationRoom,
    triggerEvent: ({ companyAdmin, aircraft }) =>
      createClient(companyAdmin).patch(`/aircraft/${aircraft.id}`).send({ base: 'Pueblo' }),
    recipients: COMPANY_USERS,
  },
  {
    eventName: 'aircraft:position',
    cause: 'a position report',
    getRoom: rooms.getIncidentRoom,
    triggerEvent: ({ specialist, aircraft }) =>
      createClient(specialist)
        .post(`/aircraft/${aircraft.id}/position`)
        .send({ lat: 39.4, lng: -106.1 }),
    recipients: PARTY_USERS,
  },
];

/** Connects every user. Each one asks to join the room of the parties' accepted incident. */
async function connectAllUsers() {
  const { parties, sessions } = await createCallers();
  const incident = await createIncidentInStatus(parties, 'accepted');
  const clients = await Promise.all(
    ALL_USERS.map(async (name) => {
      const socket = await connectSocket(sessions[name]);
      const { ok } = await socket.emitWithAck('incident:join', { incidentId: incident.id });
      return { name, socket, hasJoined: ok };
    }),
  );
  return { parties, incident, clients };
}

/** A socket delivers in order, so an acknowledgement follows every event emitted before it. */
function flushSocketEvents(clients) {
  return Promise.all(clients.map(({ socket }) => socket.emitWithAck('incident:leave', {})));
}

it('has a row for every kind of room', () => {
  expect(new Set(ROWS.map(({ getRoom }) => getRoom))).toEqual(new Set(Object.values(rooms)));
});

it('admits no signed-out socket', async () => {
  await expect(connectSocket({})).rejects.toThrow('UNAUTHENTICATED');
});

it("admits only the two parties to an incident's room", async () => {
  const { clients } = await connectAllUsers();

  expect(clients.filter(({ hasJoined }) => hasJoined).map(({ name }) => name)).toEqual(PARTY_USERS);
});

it.each(ROWS)('sends $eventName for $cause only to its recipients', async (row) => {
  const { eventName, triggerEvent, recipients, isTriggeredEvent = () => true } = row;
  const { parties, incident, clients } = await connectAllUsers();
  const eventsByUser = new Map(
    clients.map(({ name, socket }) => [name, recordSocketEvents(socket, eventName)]),
  );
  const hasReceivedEvent = (name) => eventsByUser.get(name).some(isTriggeredEvent);

  await triggerEvent(parties, incident);

  await vi.waitUntil(() => recipients.every(hasReceivedEvent), { timeout: 10_000 });
  await flushSocketEvents(clients);
  expect(ALL_USERS.filter(hasReceivedEvent)).toEqual(recipients);
});
