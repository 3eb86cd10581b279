import { getNextStatus, isTransitionAllowed } from '@liftline/domain';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { createClient } from '../support/api';
import {
  acceptIncident,
  createTestIncident,
  fetchIncident,
  postIncident,
  postStatus,
} from '../support/incidents';
import {
  abortIncident,
  acknowledgeIncident,
  declineIncident,
  patchIncident,
  putAssignment,
} from '../support/mission';
import { createLinkedOrganizations, createTestAircraft } from '../support/records';
import { setUpTestServer } from '../support/testServer';

setUpTestServer();

const ACTIONS = {
  accept: ({ specialist }, incident, aircraft) => acceptIncident(specialist, incident, aircraft),
  advance: ({ specialist }, incident) =>
    postStatus(specialist, incident, { status: getNextStatus(incident.status) ?? 'closed' }),
  reassign: ({ specialist }, incident, aircraft) =>
    putAssignment(specialist, incident, aircraft.id),
  abort: ({ specialist }, incident) => abortIncident(specialist, incident),
  decline: ({ specialist }, incident) => declineIncident(specialist, incident),
  cancel: ({ dispatcher }, incident) => postStatus(dispatcher, incident, { status: 'cancelled' }),
  movePin: ({ dispatcher }, incident) =>
    patchIncident(dispatcher, incident, { lat: incident.lat + 0.01, lng: incident.lng }),
  acknowledge: ({ dispatcher }, incident) => acknowledgeIncident(dispatcher, incident),
  requestAgain: ({ dispatcher }, incident) =>
    postIncident(dispatcher, { previousIncidentId: incident.id }),
};

const actionArbitrary = fc.record({
  // Actions that keep a mission open are weighted up, so that scenarios reach the late statuses.
  name: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom('accept', 'advance', 'reassign') },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  incidentIndex: fc.nat(2),
  aircraftIndex: fc.nat(1),
});
const scenarioArbitrary = fc.array(fc.array(actionArbitrary, { minLength: 4, maxLength: 8 }), {
  minLength: 8,
  maxLength: 8,
});

/** The server's state after each batch of concurrent actions. */
const snapshots = [];

async function runScenario(batches) {
  const parties = await createLinkedOrganizations();
  const fleet = [parties.aircraft, await createTestAircraft(parties.company)];
  const incidents = await Promise.all([0, 1, 2].map(() => createTestIncident(parties.dispatcher)));
  const client = createClient(parties.specialist);

  for (const batch of batches) {
    const responses = await Promise.all(
      batch.map(async ({ name, incidentIndex, aircraftIndex }) => {
        const incident = await fetchIncident(parties.dispatcher, incidents[incidentIndex]);
        return ACTIONS[name](parties, incident, fleet[aircraftIndex]);
      }),
    );
    snapshots.push({
      httpStatuses: responses.map((response) => response.status),
      incidents: (await client.get('/incidents?scope=recent')).body.items,
      fleet: (await client.get('/aircraft')).body.items,
    });
  }
}

function listAssignedAircraftIds({ incidents }) {
  return incidents
    .filter((incident) => !incident.closedAt && incident.aircraftId)
    .map((incident) => incident.aircraftId);
}

beforeAll(async () => {
  for (const scenario of fc.sample(scenarioArbitrary, { seed: 20270107, numRuns: 20 })) {
    await runScenario(scenario);
  }
}, 180_000);

it('answers every action without a server error', () => {
  expect(
    snapshots.flatMap((snapshot) => snapshot.httpStatuses).filter((status) => status >= 500),
  ).toEqual([]);
});

it('never assigns an aircraft to two open incidents', () => {
  for (const aircraftIds of snapshots.map(listAssignedAircraftIds)) {
    expect(aircraftIds).toEqual([...new Set(aircraftIds)]);
  }
});

it('never leaves an unassigned aircraft unavailable', () => {
  for (const snapshot of snapshots) {
    const unavailableIds = snapshot.fleet
      .filter((aircraft) => !aircraft.available)
      .map((aircraft) => aircraft.id);
    expect(unavailableIds.sort()).toEqual(listAssignedAircraftIds(snapshot).sort());
  }
});

it('never records an illegal transition', () => {
  for (const incident of snapshots.flatMap((snapshot) => snapshot.incidents)) {
    let state = { status: 'requested', abort: null };
    for (const event of incident.events.slice(1)) {
      const isLegal =
        event.kind === 'status'
          ? isTransitionAllowed(state, event.status)
          : event.status === state.status;
      expect(isLegal, `${event.kind} from ${state.status} to ${event.status}`).toBe(true);
      state = {
        status: event.status,
        abort: event.kind === 'aborted' ? event.eventData : state.abort,
      };
    }
  }
});
