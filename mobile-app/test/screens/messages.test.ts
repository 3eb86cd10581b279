import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  cancelIncident,
  clearFaults,
  connectNetwork,
  createTestIncident,
  disconnectNetwork,
  DISPATCHER,
  insertMessage,
  listMessageBodies,
  MEDIC,
  openIncident,
  openMessages,
  openTab,
  phone,
  postMessage,
  renderSignedInApp,
  restartApp,
  runAction,
  SECOND_MS,
  sendMessage,
  server,
  SPECIALIST,
  tapControl,
  typeText,
} from '../support';

let incident;

beforeEach(async () => {
  incident = await createTestIncident();
  await renderSignedInApp(DISPATCHER);
});

describe('sending', () => {
  beforeEach(() => openMessages(incident));

  it('delivers emoji, other scripts and markup as typed, and marks them sent', async () => {
    const body = '🚁 <b>北側</b> & "ميدان"';

    await sendMessage(body);

    expect(listMessageBodies()).toEqual([body]);
    expect(screen.getByText(/Sent$/)).toBeVisible();
  });

  it('goes to the open thread', async () => {
    await tapControl('My team');

    await sendMessage('Family is on scene');

    expect(server.database.messages).toMatchObject([{ thread: 'team' }]);
  });

  it('does not carry typed text from My team to the other thread', async () => {
    await tapControl('My team');
    await typeText('Message', 'Family is on scene');

    await tapControl('Transport team');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it.each([
    ['an empty', '  ', 'Type a message'],
    ['an overlong', 'x'.repeat(1001), 'Use at most 1000 characters'],
  ])('shows a field error for %s message', async (_name, body, expectedError) => {
    await sendMessage(body);

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(server.listInputs('POST /messages')).toEqual([]);
  });
});

describe('the queue', () => {
  beforeEach(() => openMessages(incident));

  it('shows a message as pending offline', async () => {
    await disconnectNetwork();

    await sendMessage('Use north field');

    expect(screen.getByText('Pending')).toBeVisible();
  });

  it('sends a message once on reconnection', async () => {
    await disconnectNetwork();
    await sendMessage('Use north field');

    await connectNetwork();

    expect(server.listInputs('POST /messages')).toHaveLength(1);
    expect(screen.getAllByText('Use north field')).toHaveLength(1);
  });

  it.each(['drop_request', 'drop_response', 'SERVICE_UNAVAILABLE'] as const)(
    'delivers each message once, in order, after a restart whose first attempt ends in %s',
    async (fault) => {
      await disconnectNetwork();
      await sendMessage('Use north field');
      await sendMessage('Wires, use south field');
      await restartApp();
      server.setFault('POST /messages', fault);
      await connectNetwork();

      await clearFaults();
      await advanceTime(5 * SECOND_MS);

      expect(listMessageBodies()).toEqual(['Use north field', 'Wires, use south field']);
    },
  );

  it('shows a message as failed, with its text, when the incident closed meanwhile', async () => {
    await disconnectNetwork();
    await sendMessage('Use north field');
    await cancelIncident(incident);

    await connectNetwork();

    expect(screen.getByText(/^Failed/)).toBeVisible();
    expect(screen.getByText('Use north field')).toBeVisible();
  });

  describe('with a rejected message', () => {
    beforeEach(async () => {
      server.setFault('POST /messages', 'VALIDATION_FAILED');
      await sendMessage('Use north field');
      await clearFaults();
    });

    it('sends later messages and keeps the rejected text', async () => {
      await sendMessage('Wires, use south field');

      expect(listMessageBodies()).toEqual(['Wires, use south field']);
      expect(screen.getByText('Use north field')).toBeVisible();
    });

    it('sends it at Retry', async () => {
      await tapControl('Retry');

      expect(listMessageBodies()).toEqual(['Use north field']);
    });
  });
});

describe('a thread', () => {
  function listShownNotes() {
    return screen.getAllByText(/^Note \d+$/).map(({ props }) => props.children);
  }

  it('shows three messages from an offline period and one from the reconnection, once each', async () => {
    await openMessages(incident);
    await disconnectNetwork();
    ['Note 1', 'Note 2', 'Note 3'].forEach((body) => insertMessage(SPECIALIST, incident, body));
    server.setFault('GET /messages', 'delay_response');
    await connectNetwork();
    await postMessage(SPECIALIST, incident, 'Note 4');

    await clearFaults();

    expect(listShownNotes()).toEqual(['Note 4', 'Note 3', 'Note 2', 'Note 1']);
  });

  it('is readable after an offline restart', async () => {
    await openMessages(incident);
    await postMessage(SPECIALIST, incident, 'Note 1');
    await disconnectNetwork();
    await restartApp();

    await openMessages(incident);

    expect(listShownNotes()).toEqual(['Note 1']);
  });

  it('shows a message that arrived before the connection was lost, though it was never opened', async () => {
    await postMessage(SPECIALIST, incident, 'Note 1');
    await disconnectNetwork();

    await openMessages(incident);

    expect(listShownNotes()).toEqual(['Note 1']);
  });

  it('loads older messages at its end', async () => {
    server.database.maxPageSize = 2;
    await runAction(() =>
      ['Note 1', 'Note 2', 'Note 3'].forEach((body) => insertMessage(SPECIALIST, incident, body)),
    );
    await openMessages(incident);

    await runAction(() => fireEvent(screen.getByText('Note 2'), 'endReached'));

    expect(listShownNotes()).toEqual(['Note 3', 'Note 2', 'Note 1']);
  });

  it('is read-only once the incident closes', async () => {
    await openMessages(incident);

    await cancelIncident(incident);

    expect(screen.queryByLabelText('Send message')).toBeNull();
  });
});

describe('unread messages', () => {
  beforeEach(async () => {
    await postMessage(SPECIALIST, incident, 'Any wires?');
    await postMessage(SPECIALIST, incident, 'Ten minutes out');
    await postMessage(MEDIC, incident, 'Family is on scene', 'team');
  });

  it('are counted on the tab', () => {
    expect(screen.getByLabelText('Messages, 3 unread')).toBeVisible();
  });

  it('are counted on Incident Detail', async () => {
    await openIncident(incident);

    expect(screen.getByLabelText('3 unread')).toBeVisible();
  });

  it('are counted per thread, latest thread first', async () => {
    await openTab('Messages');

    expect(screen.getAllByLabelText(/^\d unread$/).map(({ props }) => props['aria-label'])).toEqual(
      ['1 unread', '2 unread'],
    );
  });

  it('stay read after a restart, in the opened thread only', async () => {
    await openMessages(incident);

    await restartApp();

    expect(screen.getByLabelText('Messages, 1 unread')).toBeVisible();
  });

  it('are not read by a thread that is open in the background', async () => {
    await openMessages(incident);
    await runAction(() => phone.setAppState('background'));
    await postMessage(SPECIALIST, incident, 'Landing now');

    await restartApp();

    expect(screen.getByLabelText('Messages, 2 unread')).toBeVisible();
  });
});
