import { screen } from '@testing-library/react-native';
import {
  buildAlert,
  closeApp,
  createTestIncident,
  DISPATCHER,
  openMessages,
  openTab,
  phone,
  postMessage,
  renderApp,
  renderSignedInApp,
  restartApp,
  runAction,
  SECOND_SPECIALIST,
  sendAlert,
  server,
  SPECIALIST,
  tapControl,
} from '../support';

let incident;

beforeEach(async () => {
  incident = await createTestIncident();
});

describe('an incoming alert', () => {
  it('raises a notification of its type', async () => {
    await renderSignedInApp(SPECIALIST);
    const alert = buildAlert('new_request', incident);

    await sendAlert(SPECIALIST, alert);

    expect(phone.presentedAlerts).toEqual([alert]);
  });

  it('plays its tone in the app when notifications are denied', async () => {
    phone.notificationPermission = 'denied';
    await renderSignedInApp(SPECIALIST);

    await sendAlert(SPECIALIST, buildAlert('new_request', incident));

    expect(phone.playedTones).toEqual(['new_request']);
  });
});

describe('with the Transport team thread open', () => {
  beforeEach(async () => {
    await renderSignedInApp(DISPATCHER);
    await openMessages(incident);
  });

  it('an alert for that thread is suppressed', async () => {
    await sendAlert(DISPATCHER, buildAlert('message', incident, 'transport'));

    expect(phone.presentedAlerts).toEqual([]);
  });

  it('an alert for the other thread is raised', async () => {
    await sendAlert(DISPATCHER, buildAlert('message', incident, 'team'));

    expect(phone.presentedAlerts).toHaveLength(1);
  });

  it('an alert for that thread is raised in the background', async () => {
    await runAction(() => phone.setAppState('background'));

    await sendAlert(DISPATCHER, buildAlert('message', incident, 'transport'));

    expect(phone.presentedAlerts).toHaveLength(1);
  });
});

describe.each([
  [
    'in the foreground',
    async (alert) => {
      await runAction(() => phone.tapAlert(alert));
    },
  ],
  [
    'in the background',
    async (alert) => {
      await runAction(() => phone.setAppState('background'));
      await runAction(() => {
        phone.tapAlert(alert);
        phone.setAppState('active');
      });
    },
  ],
  [
    'closed',
    async (alert) => {
      await closeApp();
      phone.tapAlert(alert);
      await renderApp();
    },
  ],
])('a tap on an alert while the app is %s', (_name, tapAlert) => {
  beforeEach(() => renderSignedInApp(SPECIALIST));

  it('opens and acknowledges an incident that the app has not loaded yet', async () => {
    server.areEventsDropped = true;
    const newIncident = await createTestIncident();

    await tapAlert(buildAlert('new_request', newIncident));

    expect(screen.getByRole('heading', { name: newIncident.number })).toBeVisible();
    expect(newIncident.pendingAcknowledgements).toEqual([]);
  });

  it('opens the thread of a message', async () => {
    await postMessage(SECOND_SPECIALIST, incident, 'Check the weather', 'team');

    await tapAlert(buildAlert('message', incident, 'team'));

    expect(screen.getByText('Check the weather')).toBeVisible();
  });
});

it('opens Home at the start after the one that an alert caused', async () => {
  phone.tapAlert(buildAlert('new_request', incident));
  await renderSignedInApp(SPECIALIST);

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Active' })).toBeVisible();
});

describe('notification permission', () => {
  it('is explained before it is requested', async () => {
    phone.notificationPermission = 'undetermined';

    await renderSignedInApp(SPECIALIST);

    expect(screen.getByText('Turn on alerts')).toBeVisible();
    expect(phone.notificationPermission).toBe('undetermined');
  });

  it('registers the push token once granted', async () => {
    phone.notificationPermission = 'undetermined';
    await renderSignedInApp(SPECIALIST);

    await tapControl('Turn on alerts');

    expect(server.database.sessions).toMatchObject([{ pushToken: 'phone-push-token' }]);
  });

  it('leads from Profile to the settings when denied', async () => {
    phone.notificationPermission = 'denied';
    await renderSignedInApp(SPECIALIST);
    await openTab('Profile');

    await tapControl('Open settings');

    expect(phone.settingsOpenCount).toBe(1);
  });

  it('is read again on the return from the settings', async () => {
    phone.notificationPermission = 'denied';
    await renderSignedInApp(SPECIALIST);
    await runAction(() => phone.setAppState('background'));
    phone.notificationPermission = 'granted';

    await runAction(() => phone.setAppState('active'));

    expect(screen.queryByText('Open settings')).toBeNull();
  });
});

describe('a silenced New request channel', () => {
  const WARNING = /You won’t hear “New request” alerts/;

  it.each(['Active', 'Profile'] as const)('is named on %s', async (tabName) => {
    phone.silencedAlertTypes = ['new_request'];
    await renderSignedInApp(SPECIALIST);

    await openTab(tabName);

    expect(screen.getByText(WARNING)).toBeVisible();
  });

  it('leads to the settings', async () => {
    phone.silencedAlertTypes = ['new_request'];
    await renderSignedInApp(SPECIALIST);

    await tapControl('Open settings');

    expect(phone.settingsOpenCount).toBe(1);
  });

  it('is ignored for a role that receives no requests', async () => {
    phone.silencedAlertTypes = ['new_request'];

    await renderSignedInApp(DISPATCHER);

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('is read again on the return from the settings', async () => {
    phone.silencedAlertTypes = ['new_request'];
    await renderSignedInApp(SPECIALIST);
    await runAction(() => phone.setAppState('background'));
    phone.silencedAlertTypes = [];

    await runAction(() => phone.setAppState('active'));

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('is detected at the next alert if the app stayed in the foreground', async () => {
    await renderSignedInApp(SPECIALIST);
    phone.silencedAlertTypes = ['new_request'];

    await sendAlert(SPECIALIST, buildAlert('new_request', incident));

    expect(screen.getByText(WARNING)).toBeVisible();
  });
});

it('previews each tone on Profile', async () => {
  await renderSignedInApp(DISPATCHER);
  await openTab('Profile');

  await tapControl('Play New request tone');
  await tapControl('Play Status change tone');
  await tapControl('Play Message tone');

  expect(phone.playedTones).toEqual(['new_request', 'status_change', 'message']);
});
