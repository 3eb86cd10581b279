import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/config/logger';
import { repeatPendingAlerts } from '../../src/services/alerts/incidentAlerts';
import { createClient } from '../support/api';
import { createIncidentInStatus, createTestIncident, postStatus } from '../support/incidents';
import { postMessage } from '../support/messages';
import { abortIncident, acknowledgeIncident, patchIncident } from '../support/mission';
import { createLinkedOrganizations, createTestUser } from '../support/records';
import { getTestServer, setUpTestServer } from '../support/testServer';

const sends = [];
const pushGateway = {
  send: async (userId, type, payload) => void sends.push({ userId, type, ...payload }),
};
setUpTestServer(() => ({ createPushGateway: () => pushGateway }));

let parties;
let users;

beforeEach(async () => {
  parties = await createLinkedOrganizations();
  users = {
    dispatcher: parties.dispatcher,
    ems: await createTestUser(parties.agency, 'ems'),
    specialist: parties.specialist,
    companyAdmin: await createTestUser(parties.company, 'admin'),
  };
});

/** Returns the sorted names of the users who received an alert whose title starts with `headline`. */
function listRecipients(incident, headline) {
  return sends
    .filter((send) => send.incidentId === incident.id && send.title.startsWith(headline))
    .map((send) => Object.keys(users).find((name) => users[name].user.id === send.userId))
    .sort();
}

describe('first alert', () => {
  it('sends a new request to the specialists', async () => {
    const incident = await createTestIncident(users.dispatcher);

    await expect.poll(() => listRecipients(incident, 'New request')).toEqual(['specialist']);
  });

  it('sends a status change to the requesting organization', async () => {
    const incident = await createIncidentInStatus(parties, 'accepted');

    await expect.poll(() => listRecipients(incident, 'Accepted')).toEqual(['dispatcher', 'ems']);
  });

  it('sends a cancellation to teammates and specialists, not to its author', async () => {
    const incident = await createTestIncident(users.dispatcher);

    await postStatus(users.dispatcher, incident, { status: 'cancelled' });

    await expect.poll(() => listRecipients(incident, 'Cancelled')).toEqual(['ems', 'specialist']);
  });

  it("sends a requester's update to teammates and specialists", async () => {
    const incident = await createTestIncident(users.dispatcher);

    await patchIncident(users.ems, incident, { scene: { hazards: 'Wires' } });

    await expect
      .poll(() => listRecipients(incident, 'Details updated'))
      .toEqual(['dispatcher', 'specialist']);
  });

  it.each([
    ['transport', ['companyAdmin', 'ems', 'specialist']],
    ['team', ['ems']],
  ])('sends a %s message to its other readers', async (thread, expectedRecipients) => {
    const incident = await createTestIncident(users.dispatcher);

    await postMessage(users.dispatcher, incident, { thread });

    await expect.poll(() => listRecipients(incident, 'New message')).toEqual(expectedRecipients);
  });

  it('names a moved pin', async () => {
    const incident = await createTestIncident(users.dispatcher);

    await patchIncident(users.ems, incident, { lat: 39.3, lng: -106.1 });

    await expect
      .poll(() => listRecipients(incident, 'Pin moved'))
      .toEqual(['dispatcher', 'specialist']);
  });

  it('names the cancellation of an aborted incident', async () => {
    const incident = await createIncidentInStatus(parties, 'accepted');
    await abortIncident(users.specialist, incident);

    await postStatus(users.dispatcher, incident, { status: 'cancelled' });

    await expect.poll(() => listRecipients(incident, 'Cancelled')).toEqual(['ems', 'specialist']);
  });

  it('sends a test alert to the caller only', async () => {
    await createClient(users.ems).post('/me/test-alert').send({ type: 'message' }).expect(202);

    await expect.poll(() => listRecipients({ id: null }, 'Test alert')).toEqual(['ems']);
  });

  it('holds only the number, type and mode', async () => {
    const incident = await createTestIncident(users.dispatcher, { address: '12 Elm Street' });

    await expect
      .poll(() => sends.find((send) => send.incidentId === incident.id))
      .toEqual({
        userId: users.specialist.user.id,
        type: 'new_request',
        incidentId: incident.id,
        title: `New request · ${incident.number}`,
        body: 'Scene · Rotor-wing',
      });
  });
});

describe('repeated alert', () => {
  async function createAgedRequest(ageSeconds) {
    const incident = await createTestIncident(users.dispatcher);
    await vi.waitUntil(() => listRecipients(incident, 'New request').length > 0, 5000);
    const createdAt = new Date(Date.now() - ageSeconds * 1000);
    await getTestServer()
      .database('pendingAcknowledgements')
      .where({ incidentId: incident.id })
      .update({ createdAt, lastAlertedAt: createdAt });
    return incident;
  }

  /** Runs the job with one due request, whose second alert shows that the run has finished. */
  async function runRepeatJob() {
    const dueIncident = await createAgedRequest(30);
    await repeatPendingAlerts({ ...getTestServer(), pushGateway, logger: createLogger('silent') });
    await vi.waitUntil(() => listRecipients(dueIncident, 'New request').length > 1, 5000);
  }

  it('is sent by the scheduled job after 30 seconds', async () => {
    const incident = await createAgedRequest(30);

    await expect
      .poll(() => listRecipients(incident, 'New request'))
      .toEqual(['specialist', 'specialist']);
  });

  it.each([5, 20 * 60 + 1])('is not sent %i seconds after the event', async (ageSeconds) => {
    const incident = await createAgedRequest(ageSeconds);

    await runRepeatJob();

    expect(listRecipients(incident, 'New request')).toHaveLength(1);
  });

  it('is not sent after an acknowledgement', async () => {
    const incident = await createAgedRequest(0);
    await acknowledgeIncident(users.specialist, incident);
    await getTestServer()
      .database('pendingAcknowledgements')
      .update({ lastAlertedAt: new Date(0) });

    await runRepeatJob();

    expect(listRecipients(incident, 'New request')).toHaveLength(1);
  });
});
