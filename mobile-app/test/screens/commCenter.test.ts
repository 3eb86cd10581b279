import { screen } from '@testing-library/react-native';
import {
  advanceIncident,
  advanceTime,
  AIRPLANE,
  cancelIncident,
  clearFaults,
  COMPANY_ADMIN,
  createMission,
  createTestIncident,
  HELICOPTER,
  MEDIC,
  openIncident,
  reconnectSocket,
  renderSignedInApp,
  SECOND_MS,
  server,
  SPECIALIST,
  tapControl,
  tapGuardedButton,
  typeText,
  updateIncident,
} from '../support';

let incident;

beforeEach(async () => {
  incident = await createTestIncident();
});

describe('pending requests', () => {
  it('come first on Home, oldest first', async () => {
    await advanceIncident(incident, 'accepted');
    const olderRequest = await createTestIncident();
    const newerRequest = await createTestIncident();

    await renderSignedInApp(SPECIALIST);

    expect(screen.getAllByText(/^270107-/).map(({ props }) => props.children)).toEqual([
      olderRequest.number,
      newerRequest.number,
      incident.number,
    ]);
  });

  it('show an earlier turndown', async () => {
    await renderSignedInApp(SPECIALIST);

    await createTestIncident(MEDIC, { priorTurndown: { category: 'weather', reason: 'Fog' } });

    expect(screen.getByText('Another operator declined for weather')).toBeVisible();
  });
});

describe('Accept', () => {
  beforeEach(async () => {
    await renderSignedInApp(SPECIALIST);
    await tapControl('Accept');
  });

  it('offers only aircraft of the incident’s mode', () => {
    expect(screen.getByText(HELICOPTER.tailNumber)).toBeOnTheScreen();
    expect(screen.queryByText(AIRPLANE.tailNumber)).toBeNull();
  });

  it('sends the aircraft and the typed ETA', async () => {
    await typeText('ETA minutes', '18');

    await tapGuardedButton('Accept with N911SA');

    expect(incident).toMatchObject({
      status: 'accepted',
      aircraftId: HELICOPTER.id,
      etaMinutes: 18,
    });
  });

  it('says that no aircraft is available when another incident took it first', async () => {
    server.areEventsDropped = true;
    await createMission('accepted');

    await tapGuardedButton('Accept with N911SA');

    expect(screen.getByText('No rotor-wing aircraft available')).toBeOnTheScreen();
    expect(incident.status).toBe('requested');
  });

  it('closes with "Status already changed" when the requester cancels', async () => {
    await cancelIncident(incident);

    expect(screen.getByText('Status already changed')).toBeVisible();
    expect(screen.queryByText('Accept with N911SA')).toBeNull();
  });
});

describe('Accept, when the fleet loads after the sheet opens', () => {
  beforeEach(async () => {
    server.setFault('GET /aircraft', 'delay_response');
    await renderSignedInApp(SPECIALIST);
    await tapControl('Accept');
    await clearFaults();
  });

  it('preselects the first aircraft', async () => {
    await tapGuardedButton('Accept with N911SA');

    expect(incident.aircraftId).toBe(HELICOPTER.id);
  });

  it('sends the typed ETA', async () => {
    await typeText('ETA minutes', '77');

    await tapGuardedButton('Accept with N911SA');

    expect(incident.etaMinutes).toBe(77);
  });
});

describe('the advance button', () => {
  async function markEnRoute() {
    await tapControl('Mark en route');
    await tapControl('Confirm');
  }

  beforeEach(async () => {
    await advanceIncident(incident, 'accepted');
    await renderSignedInApp(SPECIALIST);
    await openIncident(incident);
  });

  it('moves to the status that it names', async () => {
    await markEnRoute();

    expect(incident.status).toBe('en_route');
  });

  it('reloads and shows "Status already changed" on a 409', async () => {
    server.areEventsDropped = true;
    await advanceIncident(incident, 'on_scene');

    await markEnRoute();

    expect(screen.getByText('Status already changed')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'On scene' })).toBeVisible();
  });

  it('says "Not confirmed" after a timeout, and keeps the status', async () => {
    server.setFault('POST /incidents/:id/status', 'delay_request');
    await markEnRoute();

    await advanceTime(15 * SECOND_MS);

    expect(screen.getByText('Not confirmed')).toBeVisible();
    expect(screen.getByRole('heading', { name: /^Accepted/ })).toBeVisible();
  });

  it('shows no failure when only the response was lost', async () => {
    server.setFault('POST /incidents/:id/status', 'drop_response');

    await markEnRoute();

    expect(screen.getByRole('heading', { name: /^En route/ })).toBeVisible();
    expect(screen.queryByText('Not confirmed')).toBeNull();
  });
});

describe('acknowledgement', () => {
  it('does not follow from showing the card', async () => {
    await renderSignedInApp(SPECIALIST);

    expect(incident.pendingAcknowledgements).toHaveLength(1);
  });

  it('follows a specialist’s tap on the card', async () => {
    await renderSignedInApp(SPECIALIST);

    await openIncident(incident);

    expect(incident.pendingAcknowledgements).toEqual([]);
  });

  it('is neither sent nor offered for an administrator', async () => {
    await renderSignedInApp(COMPANY_ADMIN);

    await openIncident(incident);

    expect(server.listInputs('POST /incidents/:id/acknowledgement')).toEqual([]);
    expect(screen.queryByText('Acknowledge')).toBeNull();
  });

  it('does not follow from an event or a refetch on a screen that was already open', async () => {
    await renderSignedInApp(SPECIALIST);
    await openIncident(incident);

    await cancelIncident(incident);
    await reconnectSocket();

    expect(incident.pendingAcknowledgements).toMatchObject([{ cause: 'cancelled' }]);
  });

  it('follows a tap on Acknowledge', async () => {
    await renderSignedInApp(SPECIALIST);
    await openIncident(incident);
    await updateIncident(MEDIC, incident, { lat: 39.31, lng: -105.91 });

    await tapControl('Acknowledge');

    expect(incident.pendingAcknowledgements).toEqual([]);
  });

  it('is awaited on Active for a cancelled incident', async () => {
    await advanceIncident(incident, 'accepted');
    await renderSignedInApp(SPECIALIST);

    await cancelIncident(incident);

    expect(screen.getByText('Cancellation not acknowledged yet')).toBeVisible();
  });
});
