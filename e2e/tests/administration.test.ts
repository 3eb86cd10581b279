import { expect } from '@playwright/test';
import { sendSceneRequest } from '../support/apiActions';
import {
  completeDetailsStep,
  findButton,
  findField,
  findHeading,
  findText,
  openDetailsStep,
  selectPickerOption,
  signIn,
  signOut,
  tapButton,
} from '../support/appActions';
import { EMAILS, test } from '../support/fixtures';

test('an invited user gets from the email to a first sign-in', async ({ openPhone, server }) => {
  const admin = await openPhone(EMAILS.newAdmin);
  await tapButton(admin, /Users$/);
  await tapButton(admin, 'Invite user');
  await findField(admin, 'Name').fill('Riley Chen');
  await findField(admin, 'Email').fill('riley@blueriver.example');
  await selectPickerOption(admin, 'Role', 'EMS');
  await tapButton(admin, 'Send invitation');
  await findText(admin, 'Invitation sent').waitFor();
  const code = String(server.sentEmails[0]?.text.match(/\w{4}-\w{4}-\w{4}/));

  const page = await openPhone();
  await tapButton(page, 'I have an invitation code');
  await findField(page, 'Email').fill('riley@blueriver.example');
  await findField(page, 'Code').fill(code);
  await findField(page, 'New password').fill('a long new password');
  await tapButton(page, 'Set password and sign in');

  await expect(findText(page, 'Blue River Fire · EMS')).toBeVisible();
});

test('a role change reshapes Home without a new sign-in', async ({ openPhone }) => {
  const user = await openPhone(EMAILS.newDispatcher);
  const admin = await openPhone(EMAILS.newAdmin);

  await tapButton(admin, /Users$/);
  await tapButton(admin, /Alex Navarro/);
  await selectPickerOption(admin, 'Role', 'Administrator');
  await tapButton(admin, 'Save');

  await expect(findText(user, 'Blue River Fire · Administrator')).toBeVisible();
  await expect(findButton(user, 'New Request')).toHaveCount(0);
});

test("the next user of a phone finds nothing of the previous user's", async ({ openPhone }) => {
  const page = await openPhone(EMAILS.ems);
  await openDetailsStep(page);
  await tapButton(page, 'Close and keep draft');

  await signOut(page);
  await signIn(page, EMAILS.newDispatcher);

  const pageAndStorage = await page.evaluate(
    () => document.body.textContent + JSON.stringify(localStorage),
  );
  expect(pageAndStorage).not.toMatch(/South Park|Medic 12|Fairplay|Draft, not sent/);
});

test('a specialist accepts with an aircraft that the administrator just added', async ({
  openPhone,
  server,
}) => {
  await sendSceneRequest(server);
  const specialist = await openPhone(EMAILS.specialist);
  const admin = await openPhone(EMAILS.companyAdmin);
  await tapButton(admin, /Aircraft$/);
  await tapButton(admin, 'Add aircraft');
  await findField(admin, 'Tail number').fill('N900SA');
  await findField(admin, 'Base').fill('Kremmling base');
  await tapButton(admin, /^Base position/);
  await findField(admin, 'Search for a location').fill('Kremmling');
  await findButton(admin, /^Kremmling, CO/)
    .first()
    .click();
  await tapButton(admin, 'Use this position');
  await findField(admin, 'Cruise speed in knots').fill('120');
  await tapButton(admin, 'Save');
  await findButton(specialist, /^5 of 7/).waitFor();

  await tapButton(specialist, 'Accept');
  await tapButton(specialist, 'Accept with N900SA');

  await expect(findButton(specialist, /Accepted.*N900SA · ETA/)).toBeVisible();
});

test('a dispatcher requests to a landing zone that the administrator just added', async ({
  openPhone,
}) => {
  const admin = await openPhone(EMAILS.newAdmin);
  await tapButton(admin, /Places$/);
  await tapButton(admin, 'Add place');
  await findField(admin, 'Name').fill('Heeney Boat Ramp');
  await tapButton(admin, /^Position/);
  await findField(admin, 'Search for a location').fill('39.8753, -106.3067');
  await tapButton(admin, /39°52.518′N/);
  await tapButton(admin, 'Use this position');
  await findField(admin, 'Notes').fill('Concrete, slopes to the water');
  await tapButton(admin, 'Save');
  await findButton(admin, /Heeney Boat Ramp/).waitFor();

  const page = await openPhone(EMAILS.newDispatcher, { isLocationPermitted: false });
  await tapButton(page, 'New Request');
  await tapButton(page, 'Next');
  await tapButton(page, /Heeney Boat Ramp/);
  await tapButton(page, 'Next');
  await completeDetailsStep(page);
  await tapButton(page, 'Send request');

  await expect(findHeading(page, 'Requested')).toBeVisible();
  await expect(findText(page, /^(Heeney Boat Ramp|Concrete, slopes to the water)$/)).toHaveCount(2);
});
