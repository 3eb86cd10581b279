import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { QUERY_CACHE_KEY } from '@/api/queryClient';
import {
  advanceIncident,
  clearFaults,
  closeApp,
  createMission,
  disconnectNetwork,
  DISPATCHER,
  openIncident,
  openSignOutDialog,
  pickCategory,
  renderApp,
  renderSignedInApp,
  restartApp,
  server,
  SPECIALIST,
  tapControl,
  typeText,
} from '../support';

let incident;

beforeEach(async () => {
  incident = await createMission('en_route');
});

/** An app update discards the query cache, and keeps the stores. */
async function restartOfflineWithoutCache() {
  await disconnectNetwork();
  await closeApp();
  await AsyncStorage.removeItem(`user:${DISPATCHER.id}:${QUERY_CACHE_KEY}`);
  await renderApp();
}

describe('after a cancellation that did not arrive, the sign-out dialog', () => {
  async function closeIncidentWhileAppIsClosed() {
    await closeApp();
    await advanceIncident(incident, 'closed');
    await renderApp();
  }

  beforeEach(async () => {
    await renderSignedInApp(DISPATCHER);
    await openIncident(incident);
    server.setFault('POST /incidents/:id/status', 'drop_request');
    await tapControl('Cancel');
    await tapControl('Cancel request');
    await clearFaults();
    await tapControl('Back');
  });

  it('warns, and says whom to call', async () => {
    await openSignOutDialog();

    expect(
      screen.getByText(
        `Your cancellation for ${incident.number} is not confirmed. Call ${incident.transportOrg.name}`,
        { exact: false },
      ),
    ).toBeVisible();
  });

  it('warns without a cached copy of the incident', async () => {
    await restartOfflineWithoutCache();

    await openSignOutDialog();

    expect(screen.getByText(/Your cancellation is not confirmed/)).toBeVisible();
  });

  it('does not warn once the incident has closed', async () => {
    await closeIncidentWhileAppIsClosed();

    await openSignOutDialog();

    expect(screen.queryByText(/not confirmed/)).toBeNull();
  });

  it('does not warn again about a closed incident when the cache is lost', async () => {
    await closeIncidentWhileAppIsClosed();
    await restartOfflineWithoutCache();

    await openSignOutDialog();

    expect(screen.queryByText(/not confirmed/)).toBeNull();
  });
});

describe('after an abort without an answer, the sign-out dialog', () => {
  async function sendAbort(fault) {
    await renderSignedInApp(SPECIALIST);
    await openIncident(incident);
    await tapControl('Abort mission');
    await pickCategory('weather');
    await typeText('Reason', 'Icing');
    server.setFault('POST /incidents/:id/abort', fault);
    await tapControl('Abort mission');
    await tapControl('Abort');
  }

  it('warns if the abort did not arrive', async () => {
    await sendAbort('drop_request');
    await restartApp();

    await openSignOutDialog();

    expect(screen.getByText(/Your abort for \S+ is not confirmed/)).toBeVisible();
  });

  it('does not warn if only the response was lost', async () => {
    await sendAbort('drop_response');
    await restartApp();

    await openSignOutDialog();

    expect(screen.queryByText(/not confirmed/)).toBeNull();
  });
});
