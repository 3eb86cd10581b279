import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  AGENCY_ADMIN,
  clearFaults,
  closeApp,
  createTestIncident,
  disconnectNetwork,
  DISPATCHER,
  HOUR_MS,
  listMessageBodies,
  MEDIC,
  openIncident,
  openLocationStep,
  openMessages,
  openReviewStep,
  phone,
  readAsyncStorage,
  reconnectSocket,
  renderSignedInApp,
  restartApp,
  runAction,
  SECOND_MS,
  sendMessage,
  server,
  shiftClock,
  signIn,
  tapControl,
  updateUser,
} from '../support';

async function saveDraftAndQueueMessage() {
  const incident = await createTestIncident();
  await renderSignedInApp(DISPATCHER);
  await openReviewStep();
  await tapControl('Close and keep draft');
  await openMessages(incident);
  server.setFault('POST /messages', 'drop_request');
  await sendMessage('Use north field');
}

async function revokeSessions() {
  server.database.sessions = [];
  await reconnectSocket();
  await clearFaults();
}

describe('a stored session', () => {
  it('opens Home without a connection', async () => {
    await disconnectNetwork();

    await renderSignedInApp(DISPATCHER);

    expect(screen.getByText('New Request')).toBeVisible();
  });

  it('is renewed, so that it outlives the 30 days of its first token', async () => {
    await renderSignedInApp(DISPATCHER);
    await shiftClock(20 * 24 * HOUR_MS);
    await restartApp();
    await shiftClock(20 * 24 * HOUR_MS);

    await restartApp();

    expect(screen.getByText('Live')).toBeVisible();
  });

  it.each(['INTERNAL_ERROR', 'SERVICE_UNAVAILABLE', 'FORBIDDEN', 'delay_response'] as const)(
    'is kept when calls end in %s',
    async (fault) => {
      server.setFault('POST /auth/refresh', fault);
      server.setFault('GET /incidents', fault);
      await renderSignedInApp(DISPATCHER);

      await advanceTime(16 * SECOND_MS);

      expect(screen.getByText('New Request')).toBeVisible();
    },
  );
});

describe('a disabled user', () => {
  it('returns to Sign In with the reason at the next action', async () => {
    const incident = await createTestIncident();
    await renderSignedInApp(DISPATCHER);
    updateUser(DISPATCHER, { active: false });

    await openIncident(incident);

    expect(screen.getByText(/Your account is disabled/)).toBeVisible();
    expect(screen.getByLabelText('Password')).toBeVisible();
  });

  it('returns to Sign In without an action when the server closes the socket', async () => {
    await renderSignedInApp(DISPATCHER);
    updateUser(DISPATCHER, { active: false });

    await runAction(() => server.sockets[0].closeConnection('io server disconnect'));

    expect(screen.getByText(/Your account is disabled/)).toBeVisible();
  });

  it('leaves no data on the phone', async () => {
    await saveDraftAndQueueMessage();
    updateUser(DISPATCHER, { active: false });

    await reconnectSocket();
    await closeApp();

    expect(await readAsyncStorage()).not.toContain(DISPATCHER.id);
    expect(phone.secureItems.size).toBe(0);
  });
});

describe('an expired session', () => {
  beforeEach(async () => {
    await saveDraftAndQueueMessage();
    await revokeSessions();
  });

  it('returns to Sign In with the reason', () => {
    expect(screen.getByText(/Your session has ended/)).toBeVisible();
  });

  it('keeps the draft and the queue for the same user', async () => {
    await signIn(DISPATCHER);

    expect(screen.getByText('Resume')).toBeVisible();
    expect(listMessageBodies()).toEqual(['Use north field']);
  });

  it('gives neither the draft nor the queue to another user', async () => {
    await signIn(MEDIC);
    await advanceTime(5 * SECOND_MS);

    expect(screen.queryByText('Resume')).toBeNull();
    expect(listMessageBodies()).toEqual([]);
  });
});

describe('a role change', () => {
  async function changeRole(user, role) {
    updateUser(user, { role });
    await runAction(() => server.emitEvent([`user:${user.id}`], 'session:changed'));
  }

  it('adds the actions of the new role without a new sign-in', async () => {
    await renderSignedInApp(AGENCY_ADMIN);

    await changeRole(AGENCY_ADMIN, 'dispatcher');

    expect(screen.getByText('New Request')).toBeVisible();
  });

  it('closes a screen that the new role may not use', async () => {
    await renderSignedInApp(DISPATCHER);
    await openLocationStep();

    await changeRole(DISPATCHER, 'admin');

    expect(screen.getByText('No active incidents')).toBeVisible();
    expect(screen.queryByText('New Request')).toBeNull();
  });

  it('is noticed at a forbidden call when its event was lost', async () => {
    const incident = await createTestIncident();
    await renderSignedInApp(DISPATCHER);
    await openIncident(incident);
    updateUser(DISPATCHER, { role: 'admin' });

    await tapControl('Cancel');
    await tapControl('Cancel request');

    expect(screen.queryByText('Cancel')).toBeNull();
  });
});
