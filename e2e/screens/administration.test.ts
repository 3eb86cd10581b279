import {
  chooseFile,
  findField,
  findSheet,
  openTab,
  selectPickerOption,
  tapButton,
} from '../support/appActions';
import { EMAILS, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';

test('users and organization', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.companyAdmin, { notificationPermission: 'denied' });
  await inspectScreen(page, 'home-administrator', 'En route');
  await openTab(page, 'Profile');
  await inspectScreen(page, 'profile-administrator', '6 in the fleet');
  await tapButton(page, /^Organization/);
  await inspectScreen(page, 'admin-organization', 'Blue River Fire');
  await tapButton(page, 'Back');
  await tapButton(page, /^Users/);
  await tapButton(page, 'Invite user');
  await findField(page, 'Name').fill('Riley Chen');
  await findField(page, 'Email').fill('riley@summitair.example');
  await inspectScreen(page, 'admin-user-invitation', 'Send invitation');
  await tapButton(page, 'Send invitation');
  await tapButton(page, /Riley Chen/);
  await page.getByText('Invitation sent').waitFor({ state: 'hidden' });
  await inspectScreen(page, 'admin-user', 'Resend invitation');
  await tapButton(findSheet(page), 'Close');
  await inspectScreen(page, 'admin-users', 'Invited');
});

test('fleet', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.companyAdmin);
  await tapButton(page, /Aircraft$/);
  await inspectScreen(page, 'admin-fleet', 'On a mission');
  await tapButton(page, /N135SA/);
  await tapButton(page, /Create tracker key/);
  await inspectScreen(page, 'admin-aircraft', 'Copy key');
  await tapButton(page, /^Edit/);
  await inspectScreen(page, 'admin-aircraft-form', 'Edit N135SA');
});

test('places', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.agencyAdmin);
  await tapButton(page, /Places$/);
  await inspectScreen(page, 'admin-places', 'Alma Ball Field LZ');
  await tapButton(page, /Alma Ball Field LZ/);
  await inspectScreen(page, 'admin-place-form', 'Edit place');
  await tapButton(page, 'Back');
  await tapButton(page, 'Import CSV');
  await inspectScreen(page, 'admin-import-start', 'Choose a CSV file');
  await chooseFile(
    page,
    'county-zones.csv',
    'Spot,Up,Across\nJefferson Store,39.3772,-105.8006\nGuffey School,38.7511,-105.5214\nOld Mine,,\n',
  );
  await tapButton(page, 'Choose columns');
  await selectPickerOption(page, 'Name', 'Spot');
  await selectPickerOption(page, 'Latitude', 'Up');
  await selectPickerOption(page, 'Longitude', 'Across');
  await inspectScreen(page, 'admin-import-columns', 'Preview');
  await tapButton(page, 'Preview');
  await inspectScreen(page, 'admin-import-preview', '1 row skipped');
  await tapButton(page, 'Import 2 landing zones');
  await inspectScreen(page, 'admin-import-done', '2 landing zones imported');
});
