import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  clearFaults,
  COMPANY,
  connectNetwork,
  disconnectNetwork,
  DISPATCHER,
  MINUTE_MS,
  openReviewStep,
  phone,
  reconnectSocket,
  renderSignedInApp,
  restartApp,
  reviewAndSend,
  SCENE_POSITION,
  SECOND_MS,
  server,
  shiftClock,
  tapControl,
  tapGuardedButton,
} from '../support';

/** The socket is silent too, as it is on a failing link. */
async function sendWithFault(fault) {
  server.areEventsDropped = true;
  server.setFault('POST /incidents', fault);
  await tapGuardedButton('Send request');
  server.removeFault('POST /incidents');
}

/** Leaves the draft unlocked while its first send is still on the way to the server. */
async function unlockBeforeArrival() {
  await sendWithFault('delay_request');
  await advanceTime(15 * SECOND_MS);
  await reconnectSocket();
}

function countSends() {
  return server.listInputs('POST /incidents').length;
}

function queryRequestedHeading() {
  return screen.queryByRole('heading', { name: 'Requested' });
}

beforeEach(async () => {
  await renderSignedInApp(DISPATCHER);
  await openReviewStep();
});

describe('Send', () => {
  it('opens Incident Detail with the status Requested', async () => {
    await tapGuardedButton('Send request');

    expect(queryRequestedHeading()).toBeVisible();
    expect(server.database.incidents).toMatchObject([
      { type: 'scene', mode: 'rotor', transportOrgId: COMPANY.id, ...SCENE_POSITION },
    ]);
  });

  it('replaces the draft on Home with the incident', async () => {
    await tapGuardedButton('Send request');

    await tapControl('Back');

    expect(screen.getByText('270107-0001')).toBeVisible();
    expect(screen.getByText('New Request')).toBeVisible();
    expect(screen.queryByText('Resume')).toBeNull();
  });

  it.each([
    ['RATE_LIMITED', /Too many attempts/],
    ['FORBIDDEN', /Your role doesn’t allow this/],
    ['VALIDATION_FAILED', /Check what you entered/],
  ])('gives the reason and keeps the draft editable after %s', async (errorCode, expectedText) => {
    await sendWithFault(errorCode);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByLabelText('Edit Scene')).toBeVisible();
  });
});

describe('offline', () => {
  beforeEach(() => disconnectNetwork());

  it('Send is blocked with a banner', () => {
    expect(screen.getByText('Can’t send while offline')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  it('the banner calls the cached dispatch phone, also after a restart', async () => {
    await restartApp();
    await tapControl('Resume');

    await tapControl('Call (303) 555-0111');

    expect(phone.openedUrls).toEqual(['tel:3035550111']);
  });

  it('the draft is not sent when the connection returns', async () => {
    await tapGuardedButton('Send request');

    await connectNetwork();
    await advanceTime(5 * SECOND_MS);

    expect(countSends()).toBe(0);
  });
});

describe('a draft', () => {
  it('resumes at its step, unsent, after a restart', async () => {
    await restartApp();

    await tapControl('Resume');

    expect(screen.getByText('Rollover')).toBeVisible();
    expect(countSends()).toBe(0);
  });

  it('shows its age when resumed', async () => {
    await tapControl('Close and keep draft');
    await shiftClock(40 * MINUTE_MS);

    await tapControl('Resume');

    expect(screen.getByText(/40 min ago/)).toBeVisible();
  });

  it('stays discarded after a restart', async () => {
    await tapControl('Close and keep draft');
    await tapControl('Discard');
    await tapControl('Discard draft');

    await restartApp();

    expect(screen.queryByText('Resume')).toBeNull();
  });
});

describe('a request without an answer', () => {
  it('is still being sent after 14 s', async () => {
    await sendWithFault('delay_request');

    await advanceTime(14 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Send request' })).toBeBusy();
  });

  it('says "Not confirmed" with Retry and Call after 15 s', async () => {
    await sendWithFault('delay_request');

    await advanceTime(15 * SECOND_MS);

    expect(screen.getByText('Not confirmed')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
  });

  it('creates one incident when its response is lost and the user retries', async () => {
    await sendWithFault('drop_response');

    await tapControl('Retry');

    expect(queryRequestedHeading()).toBeVisible();
    expect(server.database.incidents).toHaveLength(1);
  });

  it('is confirmed by its socket event', async () => {
    server.setFault('POST /incidents', 'delay_response');

    await tapGuardedButton('Send request');

    expect(queryRequestedHeading()).toBeVisible();
  });

  it('stays locked when only its retry is refused', async () => {
    await sendWithFault('drop_response');
    server.setFault('POST /incidents', 'RATE_LIMITED');

    await tapControl('Retry');

    expect(screen.getByText('Not confirmed')).toBeVisible();
    expect(screen.queryByLabelText('Edit Scene')).toBeNull();
  });

  it.each([
    ['restart', restartApp],
    ['reconnection', reconnectSocket],
  ])('opens its incident after a %s if it arrived', async (_name, resumeConnection) => {
    await sendWithFault('drop_response');

    await resumeConnection();

    expect(queryRequestedHeading()).toBeVisible();
    expect(countSends()).toBe(1);
  });

  it('is unlocked, and not sent, after a restart if it did not arrive', async () => {
    await sendWithFault('delay_request');

    await restartApp();
    await tapControl('Resume');

    expect(screen.getByLabelText('Edit Scene')).toBeVisible();
    expect(countSends()).toBe(1);
  });

  it('keeps its clientId when a reconnection unlocks it', async () => {
    await unlockBeforeArrival();

    await tapGuardedButton('Send request');

    const [firstBody, secondBody] = server.listInputs('POST /incidents');
    expect(secondBody.clientId).toBe(firstBody.clientId);
  });

  it('opens its incident at the next reconnection if it arrives after it was unlocked', async () => {
    await unlockBeforeArrival();
    await clearFaults();

    await reconnectSocket();

    expect(queryRequestedHeading()).toBeVisible();
  });

  it.each(['Discard', 'New Request'])('warns at %s that it may exist', async (buttonLabel) => {
    await sendWithFault('drop_response');
    await tapControl('Close and keep draft');

    await tapControl(buttonLabel);

    expect(screen.getByText('This request may exist')).toBeVisible();
  });
});

describe('an edited draft that is answered with its earlier version', () => {
  beforeEach(async () => {
    await unlockBeforeArrival();
    await clearFaults();
    await tapControl('Edit Scene');
    await tapControl('Wires');
    await reviewAndSend();
  });

  it('says that the earlier version was received', () => {
    expect(screen.getByText('Your earlier version was received')).toBeVisible();
  });

  it('offers Update details with the edits filled in', async () => {
    await tapControl('Update details');

    await tapControl('Send update');

    expect(server.listInputs('PATCH /incidents/:id')).toEqual([
      { scene: { hazards: 'Wires' }, version: 1 },
    ]);
  });

  it('asks before the edits are lost by leaving Update details', async () => {
    await tapControl('Update details');

    await tapControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});
