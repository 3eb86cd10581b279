import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/GuardedButton';
import {
  advanceTime,
  createTestIncident,
  DISPATCHER,
  listMessageBodies,
  openMessages,
  postMessage,
  renderSignedInApp,
  runAction,
  server,
  SPECIALIST,
  tapControl,
} from '../support';

let incident;

beforeEach(async () => {
  incident = await createTestIncident();
  await renderSignedInApp(DISPATCHER);
  await openMessages(incident);
});

describe('a quick reply', () => {
  it('is sent at the first tap, without a delay', async () => {
    await tapControl('LZ is secure');

    expect(listMessageBodies()).toEqual(['LZ is secure']);
  });

  it('is sent once for a double tap', async () => {
    await tapControl('LZ is secure');

    await tapControl('LZ is secure');
    await advanceTime(2 * DOUBLE_TAP_INTERVAL_MS);

    expect(listMessageBodies()).toEqual(['LZ is secure']);
  });

  it('is sent again for a tap after the double-tap interval', async () => {
    await tapControl('LZ is secure');
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await tapControl('LZ is secure');

    expect(listMessageBodies()).toEqual(['LZ is secure', 'LZ is secure']);
  });
});

describe('the new-message button', () => {
  /** The list is inverted, so offset 0 shows the newest message. */
  async function scrollThread(offset) {
    await runAction(() =>
      fireEvent.scroll(screen.getByText('Lifting now'), {
        nativeEvent: {
          contentOffset: { x: 0, y: offset },
          contentSize: { width: 390, height: 2000 },
          layoutMeasurement: { width: 390, height: 500 },
        },
      }),
    );
  }

  beforeEach(() => postMessage(SPECIALIST, incident, 'Lifting now'));

  it('is absent while the newest message is in view', async () => {
    server.setFault('PUT /message-threads/read', 'delay_request');

    await postMessage(SPECIALIST, incident, 'Any wires?');

    expect(screen.queryByText(/new message/)).toBeNull();
  });

  it('is absent among older messages while nothing is unread', async () => {
    await scrollThread(600);

    expect(screen.queryByText(/new message/)).toBeNull();
  });

  describe('when messages arrive while older ones are in view', () => {
    beforeEach(async () => {
      await scrollThread(600);
      await postMessage(SPECIALIST, incident, 'Any wires?');
      await postMessage(SPECIALIST, incident, 'Ten minutes out');
    });

    it('counts them', () => {
      expect(screen.getByRole('button', { name: '2 new messages' })).toBeVisible();
    });

    it('scrolls to the newest message', async () => {
      const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

      await tapControl('2 new messages');

      expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0 });
    });

    it('disappears at the newest message', async () => {
      await scrollThread(0);

      expect(screen.queryByText(/new message/)).toBeNull();
    });
  });
});
