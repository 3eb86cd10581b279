import { screen } from '@testing-library/react-native';
import {
  acknowledgeIncident,
  advanceTime,
  BALLFIELD,
  connectNetwork,
  createMission,
  createTestIncident,
  declineIncident,
  disconnectNetwork,
  DISPATCHER,
  HOUR_MS,
  MEDIC,
  MINUTE_MS,
  openIncident,
  openLocationStep,
  openReviewStep,
  phone,
  renderSignedInApp,
  restartApp,
  SECOND_MS,
  server,
  shiftClock,
  SPECIALIST,
  tapControl,
  typeText,
} from '../support';

describe('Review', () => {
  it('is not sent by a double tap on the Review button', async () => {
    await renderSignedInApp(MEDIC);
    await openReviewStep();

    await tapControl('Send request');

    expect(server.database.incidents).toEqual([]);
  });

  it('warns about an open incident at the same location', async () => {
    const { number } = await createMission('accepted');
    await renderSignedInApp(MEDIC);

    await openReviewStep();

    expect(
      screen.getByText(
        `${number} (Accepted) is at this location. Send only if you need a second transport.`,
      ),
    ).toBeVisible();
  });

  it('warns about the age of a draft that stayed open', async () => {
    await renderSignedInApp(MEDIC);
    await openReviewStep();

    await shiftClock(7 * HOUR_MS + MINUTE_MS / 2);

    expect(screen.getByText('This draft is 7 h 0 min old. Check the location.')).toBeVisible();
  });
});

describe('a decline that a teammate acknowledged while its sender was offline', () => {
  let incident;

  beforeEach(async () => {
    incident = await createTestIncident(MEDIC);
    await renderSignedInApp(MEDIC);
    await disconnectNetwork();
    await declineIncident(incident);
    await acknowledgeIncident(incident, DISPATCHER);
    await connectNetwork();
    await advanceTime(3 * SECOND_MS);
  });

  it('stays on the sender’s Active list', () => {
    expect(screen.getByText('Transport is not coming')).toBeVisible();
  });

  it('alerts the sender', () => {
    expect(phone.presentedAlerts).toMatchObject([{ title: `Declined · ${incident.number}` }]);
  });
});

it('prompts a call for a request that is seen and unanswered after 3 minutes', async () => {
  const incident = await createTestIncident();
  await acknowledgeIncident(incident);
  await renderSignedInApp(DISPATCHER);
  await openIncident(incident);

  await shiftClock(3.1 * MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Call (303) 555-0111' })).toBeVisible();
});

it('offers the landing zones near the base after an offline start', async () => {
  await renderSignedInApp(MEDIC);
  await disconnectNetwork();
  await restartApp();

  await openLocationStep();

  expect(screen.getByText(BALLFIELD.name)).toBeVisible();
});

it('keeps a typed ETA when the selected aircraft is tapped again', async () => {
  await createTestIncident();
  await renderSignedInApp(SPECIALIST);
  await tapControl('Accept');
  await typeText('ETA minutes', '35');

  await tapControl('N911SA');

  expect(screen.getByLabelText('ETA minutes')).toHaveDisplayValue('35');
});
