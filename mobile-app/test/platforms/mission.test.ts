// These tests run under both presets, and cover each control that differs between the platforms.
import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  advanceIncident,
  createTestIncident,
  DISPATCHER,
  MEDIC,
  openIncident,
  openLocationStep,
  openReviewStep,
  pickCategory,
  renderApp,
  renderSignedInApp,
  runAction,
  server,
  signIn,
  SPECIALIST,
  tapControl,
  tapGuardedButton,
  typeText,
} from '../support';

it('lets a dispatcher sign in, send a request and follow it to Closed', async () => {
  await renderApp();
  await signIn(DISPATCHER);
  await openReviewStep();
  await tapGuardedButton('Send request');

  await advanceIncident(server.database.incidents[0], 'closed');

  expect(screen.getByRole('heading', { name: 'Closed' })).toBeVisible();
});

it('lets a specialist decline with a category and a reason', async () => {
  const incident = await createTestIncident();
  await renderSignedInApp(SPECIALIST);
  await tapControl('Decline');
  await pickCategory('weather');
  await typeText('Reason', 'Low ceiling');

  await tapControl('Decline request');
  await tapControl('Decline');

  expect(incident).toMatchObject({
    status: 'declined',
    declineCategory: 'weather',
    declineReason: 'Low ceiling',
  });
});

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    const pressBack = () => runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

    it('returns to the previous step of a request', async () => {
      await renderSignedInApp(MEDIC);
      await openLocationStep();

      await pressBack();

      expect(screen.getByText(/Step 1 of 4/)).toBeVisible();
    });

    it('closes an open sheet, and not its screen', async () => {
      const incident = await createTestIncident();
      await renderSignedInApp(SPECIALIST);
      await openIncident(incident);
      await tapControl('Accept');

      await pressBack();

      expect(screen.queryByLabelText('ETA minutes')).toBeNull();
      expect(screen.getByRole('heading', { name: incident.number })).toBeVisible();
    });
  });
}
