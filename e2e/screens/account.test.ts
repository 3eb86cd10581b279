import {
  answerDialog,
  findField,
  findText,
  openTab,
  submitCredentials,
  tapButton,
} from '../support/appActions';
import { EMAILS, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';

test('signed-out screens', async ({ openPhone }) => {
  const page = await openPhone();
  await inspectScreen(page, 'auth-sign-in', 'Liftline');
  await submitCredentials(page, EMAILS.ems, 'incorrect password');
  await inspectScreen(page, 'auth-sign-in-error', 'Wrong email or password.');
  await tapButton(page, 'Forgot password');
  await inspectScreen(page, 'auth-forgot-password', 'Send code');
  await tapButton(page, 'Send code');
  await findField(page, 'New password').fill('short');
  await tapButton(page, 'Set password and sign in');
  await inspectScreen(page, 'auth-set-password', 'Use at least 10 characters');
});

test('first launch and empty states', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.newDispatcher, { notificationPermission: 'undetermined' });
  await inspectScreen(page, 'home-first-launch', 'No active incidents');
  await openTab(page, 'Recent');
  await inspectScreen(page, 'recent-empty', 'No recent incidents');
  await openTab(page, 'Messages');
  await inspectScreen(page, 'messages-tab-empty', 'No messages');
});

test('profile', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.specialist);
  await openTab(page, 'Profile');
  await inspectScreen(page, 'profile-specialist', 'Notifications are on');
  await findText(page, /^Liftline \d/).scrollIntoViewIfNeeded();
  await tapButton(page, 'Sign out');
  await inspectScreen(page, 'profile-sign-out', 'Sign out?');
  await answerDialog(page, 'Stay signed in');
  await tapButton(page, /Change password/);
  await inspectScreen(page, 'profile-change-password', 'Save password');
});

test('silenced alerts', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.specialist, {
    silencedAlertTypes: ['new_request', 'message'],
  });
  await inspectScreen(page, 'home-silenced-alerts', 'Some alerts are silenced');
  await openTab(page, 'Profile');
  await inspectScreen(page, 'profile-silenced-alerts', 'Notifications are partly silenced');
});

test('list states', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.dispatcher);
  await inspectScreen(page, 'home-dispatcher', 'En route');
  await openTab(page, 'Recent');
  await inspectScreen(page, 'recent', /total$/);
  await page.route(/status=closed/, () => undefined);
  await page.getByRole('radio', { name: 'Closed' }).click();
  await inspectScreen(page, 'recent-loading', 'Closed');
  await page.route(/status=declined/, (route) => route.abort());
  await page.getByRole('radio', { name: 'Declined' }).click();
  await inspectScreen(page, 'recent-error', 'Retry');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await inspectScreen(page, 'recent-offline', 'You’re offline');
});
