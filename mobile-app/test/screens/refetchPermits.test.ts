import { screen } from '@testing-library/react-native';
import {
  acknowledgeIncident,
  advanceTime,
  AGENCY,
  cancelIncident,
  clearFaults,
  connectNetwork,
  createMission,
  createTestIncident,
  declineIncident,
  disconnectNetwork,
  DISPATCHER,
  insertMessage,
  MEDIC,
  openIncident,
  reconnectSocket,
  renderSignedInApp,
  runAction,
  SECOND_MS,
  server,
  SPECIALIST,
  tapControl,
} from '../support';

async function renderLiveApp(user) {
  await renderSignedInApp(user);
  server.calls = [];
  server.requestedPriorities = [];
}

async function requireSync() {
  await runAction(() => server.emitEvent([`org:${AGENCY.id}`], 'sync:required'));
}

describe('the priorities of a refetch', () => {
  it('are normal and low for a requester without an incident', async () => {
    await renderLiveApp(DISPATCHER);

    await reconnectSocket();

    expect(server.requestedPriorities).toEqual(['normal', 'low']);
  });

  it('are high and normal for a comm center', async () => {
    await renderLiveApp(SPECIALIST);

    await reconnectSocket();

    expect(server.requestedPriorities).toEqual(['high', 'normal']);
  });

  it('are high and normal for a requester whose incident has closed unnoticed', async () => {
    const incident = await createMission('accepted');
    await renderLiveApp(DISPATCHER);
    server.areEventsDropped = true;
    await cancelIncident(incident);

    await reconnectSocket();

    expect(server.requestedPriorities).toEqual(['high', 'normal']);
  });

  it('rise when the refetch finds a new incident', async () => {
    await renderLiveApp(DISPATCHER);
    server.areEventsDropped = true;
    await createTestIncident(MEDIC);

    await reconnectSocket();

    expect(server.requestedPriorities).toEqual(['normal', 'normal']);
  });
});

describe('before the first permit', () => {
  beforeEach(async () => {
    await renderLiveApp(DISPATCHER);
    server.delayedPriorities = ['normal'];
  });

  it('the app is not Live', async () => {
    await requireSync();

    expect(screen.queryByText('Live')).toBeNull();
  });

  it('the app makes no call when the server becomes reachable again', async () => {
    await disconnectNetwork();

    await connectNetwork();

    expect(server.calls).toEqual([]);
  });

  it('a repeated sync:required leads to one refetch', async () => {
    await requireSync();
    await requireSync();

    await clearFaults();

    expect(server.listInputs('GET /incidents')).toMatchObject([
      { scope: 'active' },
      { scope: 'recent' },
    ]);
  });

  it('a reconnection does not keep the app from becoming Live', async () => {
    await requireSync();
    await reconnectSocket();

    await clearFaults();

    expect(screen.getByText('Live')).toBeVisible();
  });
});

describe('before the second permit', () => {
  it('the app refetches only the Active list', async () => {
    await renderLiveApp(DISPATCHER);
    server.delayedPriorities = ['low'];

    await reconnectSocket();

    expect(server.calls).toMatchObject([{ route: 'GET /incidents', input: { scope: 'active' } }]);
  });

  it('a missed message of an active incident counts as unread', async () => {
    const incident = await createMission('accepted');
    await renderLiveApp(DISPATCHER);
    server.delayedPriorities = ['normal'];
    server.areEventsDropped = true;
    insertMessage(SPECIALIST, incident, 'Use the north field');

    await reconnectSocket();

    expect(screen.getByLabelText('Messages, 1 unread')).toBeVisible();
  });

  it('Active shows a missed decline that a teammate has acknowledged', async () => {
    const incident = await createTestIncident(MEDIC);
    await renderLiveApp(MEDIC);
    server.delayedPriorities = ['normal'];
    server.areEventsDropped = true;
    await declineIncident(incident);
    await acknowledgeIncident(incident, DISPATCHER);

    await reconnectSocket();

    expect(screen.getByText(incident.number)).toBeVisible();
  });

  it('an open thread shows a missed message', async () => {
    const incident = await createMission('accepted');
    await renderLiveApp(DISPATCHER);
    await openIncident(incident);
    await tapControl(/^Messages/);
    server.delayedPriorities = ['normal'];
    server.areEventsDropped = true;
    insertMessage(SPECIALIST, incident, 'Use the north field');

    await reconnectSocket();

    expect(screen.getByText('Use the north field')).toBeVisible();
  });
});

it('repeats only the Active list while its refetch fails', async () => {
  await renderLiveApp(DISPATCHER);
  server.setFault('GET /incidents', 'SERVICE_UNAVAILABLE');

  await reconnectSocket();
  await advanceTime(2 * SECOND_MS);
  await advanceTime(3 * SECOND_MS);

  expect(server.calls.slice(0, 3).map(({ input }) => input?.scope)).toEqual(
    Array(3).fill('active'),
  );
});
