import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  cancelIncident,
  clearFaults,
  createMission,
  DEVICE_POSITION,
  openIncident,
  phone,
  renderSignedInApp,
  runAction,
  SECOND_MS,
  server,
  SPECIALIST,
  tapControl,
} from '../support';

let incident;

describe('position sharing', () => {
  async function answerOnBoardQuestion(answerLabel) {
    await runAction(() =>
      fireEvent(screen.getByLabelText('Share my position'), 'valueChange', true),
    );
    await tapControl(answerLabel);
  }

  async function movePhone() {
    await runAction(() => phone.positionListeners.forEach((listener) => listener(DEVICE_POSITION)));
  }

  beforeEach(async () => {
    incident = await createMission('accepted');
    await renderSignedInApp(SPECIALIST);
    await openIncident(incident);
  });

  it('reports the phone’s position after "I am on board"', async () => {
    await answerOnBoardQuestion('I am on board');

    await movePhone();

    expect(incident.aircraft.position).toMatchObject({
      lat: DEVICE_POSITION.lat,
      lng: DEVICE_POSITION.lng,
    });
  });

  it('reports nothing without that confirmation', async () => {
    await answerOnBoardQuestion('Go back');

    await movePhone();

    expect(incident.aircraft.position).toBeNull();
  });

  describe('after a failed report', () => {
    beforeEach(async () => {
      await answerOnBoardQuestion('I am on board');
      server.setFault('POST /aircraft/:id/position', 'drop_request');
      await movePhone();
    });

    it('says that the position was not sent', () => {
      expect(screen.getByText('Position not sent. Still trying.')).toBeVisible();
    });

    it('says that it is sharing again once a report succeeds', async () => {
      await clearFaults();
      await advanceTime(5 * SECOND_MS);

      await movePhone();

      expect(screen.getByText('Sharing as N911SA')).toBeVisible();
    });
  });

  it.each([
    ['the screen closes', () => tapControl('Back')],
    ['the mission ends', () => cancelIncident(incident)],
  ])('stops when %s', async (_name, endSharing) => {
    await answerOnBoardQuestion('I am on board');

    await endSharing();

    expect(phone.positionListeners.size).toBe(0);
  });
});
