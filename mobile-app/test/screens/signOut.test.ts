import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildAlert,
  clearFaults,
  closeApp,
  createTestIncident,
  disconnectNetwork,
  DISPATCHER,
  listMessageBodies,
  MEDIC,
  openMessages,
  openReviewStep,
  openSignOutDialog,
  openTab,
  phone,
  readAsyncStorage,
  renderSignedInApp,
  SECOND_MS,
  sendAlert,
  sendMessage,
  server,
  signIn,
  signOut,
  SPECIALIST,
  tapControl,
  tapGuardedButton,
  typeText,
} from '../support';

let incident;

beforeEach(async () => {
  incident = await createTestIncident();
});

async function queueMessageAndReturnHome() {
  await openMessages(incident);
  server.setFault('POST /messages', 'drop_request');
  await sendMessage('Use north field');
  await typeText('Message', 'Half a sentence');
  await tapControl('Back');
  await tapControl('Back');
}

function listPushTokenOwners() {
  return server.database.sessions.filter(({ pushToken }) => pushToken).map(({ userId }) => userId);
}

describe('the sign-out dialog', () => {
  beforeEach(() => renderSignedInApp(DISPATCHER));

  it('warns about unsent messages', async () => {
    await queueMessageAndReturnHome();

    await openSignOutDialog();

    expect(screen.getByText(/1 unsent message will be deleted/)).toBeVisible();
  });

  it('warns about an unconfirmed request', async () => {
    await openReviewStep();
    server.setFault('POST /incidents', 'drop_request');
    await tapGuardedButton('Send request');
    await tapControl('Close and keep draft');

    await openSignOutDialog();

    expect(screen.getByText(/not confirmed, and may have reached/)).toBeVisible();
  });

  it('does not warn about an empty draft, which Home does not show either', async () => {
    await tapControl('New Request');
    await tapControl('Back');

    await openSignOutDialog();

    expect(screen.queryByText(/draft/)).toBeNull();
  });
});

describe('signing out', () => {
  beforeEach(() => renderSignedInApp(DISPATCHER));

  it('revokes the session', async () => {
    await signOut();

    expect(server.database.sessions).toEqual([]);
  });

  it('removes the token, cache, draft and queue, also offline', async () => {
    await openReviewStep();
    await tapControl('Close and keep draft');
    await queueMessageAndReturnHome();
    await disconnectNetwork();

    await signOut();
    await closeApp();

    expect(await readAsyncStorage()).not.toContain(DISPATCHER.id);
    expect(phone.secureItems.size).toBe(0);
  });

  it('dismisses the presented alerts', async () => {
    await sendAlert(DISPATCHER, buildAlert('status_change', incident));

    await signOut();

    expect(phone.presentedAlerts).toEqual([]);
  });
});

describe('the next user of the phone', () => {
  it('sees no cached incident of the previous user', async () => {
    await renderSignedInApp(DISPATCHER);
    await signOut();
    server.setFault('GET /incidents', 'delay_response');

    await signIn(MEDIC);

    expect(screen.getByText('New Request')).toBeVisible();
    expect(screen.queryByText(incident.number)).toBeNull();
  });

  it('sees no draft of the previous user', async () => {
    await renderSignedInApp(DISPATCHER);
    await openReviewStep();
    await tapControl('Close and keep draft');
    await signOut();

    await signIn(MEDIC);

    expect(screen.queryByText('Resume')).toBeNull();
  });

  it('neither sees nor sends the previous user’s unsent text', async () => {
    await renderSignedInApp(DISPATCHER);
    await queueMessageAndReturnHome();
    await signOut();
    await clearFaults();

    await signIn(MEDIC);
    await openMessages(incident);
    await advanceTime(5 * SECOND_MS);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect(screen.queryByText('Use north field')).toBeNull();
    expect(listMessageBodies()).toEqual([]);
  });

  it('stays signed in when a late renewal of the previous session returns', async () => {
    server.setFault('POST /auth/refresh', 'delay_response');
    await renderSignedInApp(DISPATCHER);
    server.removeFault('POST /auth/refresh');
    await signOut();
    await signIn(MEDIC);
    await openTab('Profile');

    await clearFaults();

    expect(screen.getByText(MEDIC.name)).toBeVisible();
  });

  it('stays signed in when a late call of the previous session is refused', async () => {
    server.setFault('GET /message-threads', 'delay_request');
    await renderSignedInApp(DISPATCHER);
    await signOut();
    await signIn(MEDIC);

    await clearFaults();

    expect(screen.getByText('New Request')).toBeVisible();
  });

  it('stays on Home when the previous user’s request is confirmed late', async () => {
    await renderSignedInApp(DISPATCHER);
    await openReviewStep();
    server.areEventsDropped = true;
    server.setFault('POST /incidents', 'delay_response');
    await tapGuardedButton('Send request');
    await tapControl('Close and keep draft');
    await signOut();
    await signIn(MEDIC);

    await clearFaults();

    expect(screen.getByText('New Request')).toBeVisible();
  });

  it('gets no alert of the previous user', async () => {
    await renderSignedInApp(SPECIALIST);
    await signOut();
    await signIn(DISPATCHER);

    await sendAlert(SPECIALIST, buildAlert('new_request', incident));

    expect(phone.presentedAlerts).toEqual([]);
  });

  it('takes over the push token after a sign-out that never reached the server', async () => {
    await renderSignedInApp(SPECIALIST);
    server.setFault('POST /auth/logout', 'drop_request');
    await signOut();

    await signIn(DISPATCHER);

    expect(listPushTokenOwners()).toEqual([DISPATCHER.id]);
  });

  it('keeps the push token when the previous user’s registration resumes late', async () => {
    const { pushToken } = phone;
    phone.pushToken = new Promise((resolve) => setTimeout(resolve, 5 * SECOND_MS, pushToken));
    await renderSignedInApp(SPECIALIST);
    server.setFault('POST /auth/logout', 'drop_request');
    await signOut();
    phone.pushToken = pushToken;
    await signIn(DISPATCHER);

    await advanceTime(5 * SECOND_MS);

    expect(listPushTokenOwners()).toEqual([DISPATCHER.id]);
  });
});
