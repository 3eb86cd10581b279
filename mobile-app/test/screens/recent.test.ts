import { fireEvent, screen } from '@testing-library/react-native';
import {
  createMission,
  createTestIncident,
  declineIncident,
  disconnectNetwork,
  DISPATCHER,
  HOUR_MS,
  openIncident,
  openTab,
  renderSignedInApp,
  runAction,
  server,
  shiftClock,
  tapControl,
  typeSearch,
} from '../support';

describe('Recent', () => {
  let closedIncident;
  let openRequest;

  function listShownNumbers() {
    return screen.getAllByText(/^270107-/).map(({ props }) => props.children);
  }

  async function openRecent() {
    await renderSignedInApp(DISPATCHER);
    await openTab('Recent');
  }

  beforeEach(async () => {
    closedIncident = await createMission('closed');
    await shiftClock(3 * 24 * HOUR_MS);
    openRequest = await createTestIncident();
  });

  it('opens an incident that closed 3 days ago as read-only', async () => {
    await openRecent();

    await openIncident(closedIncident);

    expect(screen.getByText(/closed and read-only/)).toBeVisible();
    expect(screen.queryByText(/^(Cancel|Update details)$/)).toBeNull();
  });

  it('filters by status', async () => {
    await openRecent();

    await runAction(() => fireEvent.press(screen.getByRole('radio', { name: 'Closed' })));

    expect(listShownNumbers()).toEqual([closedIncident.number]);
  });

  it('adds an incident to the filtered list when it reaches that status', async () => {
    await openRecent();
    await runAction(() => fireEvent.press(screen.getByRole('radio', { name: 'Declined' })));

    await declineIncident(openRequest);

    expect(listShownNumbers()).toEqual([openRequest.number]);
  });

  it('searches by incident number', async () => {
    await openRecent();

    await typeSearch('Search by incident number', '0002');

    expect(listShownNumbers()).toEqual([openRequest.number]);
  });

  it('loads the next page at its end', async () => {
    server.database.maxPageSize = 1;
    await openRecent();

    await runAction(() => fireEvent(screen.getByText(openRequest.number), 'endReached'));

    expect(listShownNumbers()).toEqual([openRequest.number, closedIncident.number]);
  });

  it('shows the latest known status offline', async () => {
    await openRecent();
    await openIncident(openRequest);
    await declineIncident(openRequest);
    await disconnectNetwork();

    await tapControl('Back');

    expect(screen.getByRole('button', { name: openRequest.number })).toHaveTextContent(/Declined/);
  });
});
