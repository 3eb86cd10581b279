import { expect } from '@playwright/test';
import {
  applyStatuses,
  EN_ROUTE_CARD,
  fetchEnRouteIncident,
  sendSceneRequest,
} from '../support/apiActions';
import {
  answerDialog,
  completeDetailsStep,
  findButton,
  findField,
  findHeading,
  findSheet,
  findText,
  openDetailsStep,
  openTab,
  selectRadio,
  submitCredentials,
  tapButton,
} from '../support/appActions';
import { EMAILS, test } from '../support/fixtures';

test('Acceptance check 1: signing in on a fresh install shows "No active incidents"', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await submitCredentials(page, EMAILS.newDispatcher);

  await expect(findText(page, 'No active incidents')).toBeVisible();
});

test('Acceptance check 2: a request sent in four steps appears in Active as "Requested"', async ({
  openPhone,
}) => {
  const page = await openPhone(EMAILS.newDispatcher);

  await tapButton(page, 'New Request');
  await selectRadio(page, 'Scene call');
  await selectRadio(page, 'Rotor-wing');
  await tapButton(page, 'Next');
  await page.getByTestId('map').click({ delay: 900 });
  await tapButton(page, 'Next');
  await completeDetailsStep(page);
  await tapButton(page, 'Send request');
  await findHeading(page, 'Requested').waitFor();
  await tapButton(page, 'Back');

  await expect(findButton(page, /\d{6}-\d{4} Requested Scene · Rotor-wing/)).toBeVisible();
});

test('Acceptance check 3: patient count 0 shows a field error and blocks sending', async ({
  openPhone,
}) => {
  const page = await openPhone(EMAILS.newDispatcher);
  await openDetailsStep(page);

  await tapButton(page, 'Decrease Patient count');

  await expect(findText(page, 'Enter 1 to 10 patients')).toBeVisible();
  await expect(findButton(page, 'Review')).toBeDisabled();
});

test('Acceptance check 4: a saved landing zone is listed under Landing Zones and sets the pin', async ({
  openPhone,
}) => {
  const page = await openPhone(EMAILS.dispatcher);
  await tapButton(page, 'New Request');
  await tapButton(page, 'Next');

  await findField(page, 'Search for a location').fill('Kenosha Pass');
  await tapButton(
    page.getByRole('group', { name: 'Landing Zones', exact: true }),
    /Kenosha Pass Pullout LZ/,
  );

  await expect(findText(page, /^39\.41330, -105\.75670/)).toBeVisible();
});

test('Acceptance check 5: a new request sounds the urgent tone, and its alert opens Incident Detail', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(EMAILS.specialist);
  const toneRequest = page.waitForRequest(/\.wav/);

  const incident = await sendSceneRequest(server);
  await page.getByTestId('notification').click();

  expect((await toneRequest).url()).toContain('new_request');
  await expect(findHeading(page, incident.number)).toBeVisible();
});

test('Acceptance check 6: a fixed-wing aircraft is not offered for a rotor-wing incident', async ({
  openPhone,
  server,
}) => {
  await sendSceneRequest(server);
  const page = await openPhone(EMAILS.specialist);

  await tapButton(page, 'Accept');

  // N350SA, the fleet's available fixed-wing aircraft, is absent.
  await expect(findSheet(page).getByRole('radio')).toHaveText([/N135SA/, /N407SA/]);
});

test('Acceptance check 7: accepting with ETA 18 shows "Accepted, ETA 18 min" without a refresh', async ({
  openPhone,
  server,
}) => {
  await sendSceneRequest(server);
  const requester = await openPhone(EMAILS.newDispatcher);
  await tapButton(requester, /CO-9 near Kremmling/);
  const specialist = await openPhone(EMAILS.specialist);

  await tapButton(specialist, 'Accept');
  await findField(specialist, 'ETA minutes').fill('18');
  await tapButton(specialist, 'Accept with N135SA');

  await expect(findHeading(requester, 'Accepted, ETA 18 min')).toBeVisible({ timeout: 5000 });
});

test('Acceptance check 8: a "My team" message reaches teammates and not the transport company', async ({
  openPhone,
}) => {
  const [sender, teammate, specialist] = await Promise.all([
    openPhone(EMAILS.ems),
    openPhone(EMAILS.dispatcher),
    openPhone(EMAILS.specialist),
  ]);
  for (const page of [sender, teammate, specialist]) {
    await tapButton(page, EN_ROUTE_CARD);
    await tapButton(page, 'Messages');
  }

  await selectRadio(sender, 'My team');
  await findField(sender, 'Message').fill('Family is on scene');
  await tapButton(sender, 'Send message');

  await selectRadio(teammate, 'My team');
  await expect(findText(teammate, 'Family is on scene')).toBeVisible();
  await expect(specialist.getByText('Family is on scene')).toHaveCount(0);
  await selectRadio(specialist, 'My team');
  await expect(findText(specialist, 'No messages yet')).toBeVisible();
});

test('Acceptance check 9: a message sent offline is pending, then sent once', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(EMAILS.newDispatcher);
  const incident = await sendSceneRequest(server);
  await tapButton(page, /CO-9 near Kremmling/);
  await tapButton(page, 'Messages');

  await page.context().setOffline(true);
  await findField(page, 'Message').fill('Use the south field');
  await tapButton(page, 'Send message');
  await expect(findText(page, 'Pending')).toBeVisible();
  await page.context().setOffline(false);

  await expect(findText(page, /· Sent$/)).toHaveCount(1);
  const callApi = await server.signInUser(EMAILS.specialist);
  expect(
    await callApi('GET', `/messages?incidentId=${incident.id}&thread=transport`),
  ).toMatchObject({ items: [{ body: 'Use the south field' }] });
});

test('Acceptance check 10: an incident closed 3 days ago is in Recent and read-only', async ({
  openPhone,
}) => {
  const page = await openPhone(EMAILS.dispatcher);
  await openTab(page, 'Recent');
  await selectRadio(page, 'Closed');

  // The latest closed call on US-285 is seeded 3 days ago.
  await findButton(page, /Closed.*US-285/)
    .first()
    .click();

  await expect(findText(page, 'This incident is closed and read-only.')).toBeVisible();
  await expect(findButton(page, /^(Cancel|Update details|Mark )/)).toHaveCount(0);
});

test('Acceptance check 11: a user whom an administrator disables returns to Sign In', async ({
  openPhone,
}) => {
  const user = await openPhone(EMAILS.ems);
  const admin = await openPhone(EMAILS.agencyAdmin);

  await tapButton(admin, /Users$/);
  await tapButton(admin, /Marcus Reyes/);
  await tapButton(admin, 'Disable user');
  await answerDialog(admin, 'Disable');

  await expect(findText(user, 'Your account is disabled. Ask your administrator.')).toBeVisible();
  await expect(findButton(user, 'Sign in')).toBeVisible();
});

test('Acceptance check 12: Cancel is absent after "landed"', async ({ openPhone, server }) => {
  const page = await openPhone(EMAILS.dispatcher);
  await tapButton(page, EN_ROUTE_CARD);
  await findButton(page, 'Cancel').waitFor();

  await applyStatuses(server, await fetchEnRouteIncident(server), [
    'on_scene',
    'patient_loaded',
    'in_flight',
    'landed',
  ]);

  await expect(findHeading(page, 'Landed')).toBeVisible();
  await expect(findButton(page, 'Cancel')).toHaveCount(0);
});
