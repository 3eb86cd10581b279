import {
  completeDetailsStep,
  fillWeatherReason,
  findField,
  findHeading,
  findSheet,
  findText,
  openDetailsStep,
  selectRadio,
  tapButton,
} from '../support/appActions';
import { EMAILS, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';

test('scene call', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.ems);
  await inspectScreen(page, 'home-ems', 'South Park EMS · Medic 12');
  await tapButton(page, 'New Request');
  await tapButton(page, 'Next');
  await inspectScreen(page, 'request-2-nearby', 'Fairplay Fairgrounds LZ');
  await findField(page, 'Search for a location').fill('39.7392, 104.9903');
  await inspectScreen(page, 'request-2-invalid-coordinates', /no direction/);
  await findField(page, 'Search for a location').fill('fairp');
  await inspectScreen(page, 'request-2-search', 'Addresses');
  await tapButton(page, /Fairplay Fairgrounds LZ/);
  await inspectScreen(page, 'request-2-pin', '39°13.908′N 105°59.742′W');
  await tapButton(page, 'Next');
  await findField(page, 'Chief complaint').fill('Trauma, rollover with extrication');
  await findField(page, 'Hazards').fill('Wires, Traffic');
  await findField(page, 'Weight estimate').fill('180');
  await selectRadio(page, 'lb');
  await findHeading(page, 'Stakeholder').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'request-3-details', '= 82 kg');
  await selectRadio(page, 'Yes');
  await fillWeatherReason(page);
  await inspectScreen(page, 'request-3-turndown', 'Turndowns');
  await tapButton(page, 'Review');
  await inspectScreen(page, 'request-4-review', 'Send request');
  await tapButton(page, 'Send request');
  await inspectScreen(page, 'incident-requested', 'Not seen yet');
});

test('interfacility transfer', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.hospitalDispatcher);
  await tapButton(page, 'New Request');
  await inspectScreen(page, 'request-1-type', 'Summit Air Medical');
  await tapButton(page, /Summit Air Medical/);
  await inspectScreen(page, 'request-1-company', 'Pikes Peak LifeFlight');
  await tapButton(findSheet(page), 'Close');
  await selectRadio(page, 'Interfacility transfer');
  await tapButton(page, 'Next');
  await tapButton(page, 'Choose sending hospital');
  await inspectScreen(page, 'request-2-hospital-search', 'Valley General');
  await tapButton(page, 'Hospital not listed');
  await inspectScreen(page, 'request-2-hospital-unlisted', 'Use this position');
  await tapButton(page, 'Back');
  await tapButton(page, /Valley General/);
  await tapButton(page, 'Choose receiving hospital');
  await tapButton(page, /University Medical/);
  await inspectScreen(page, 'request-2-transfer', /in a straight line/);
  await tapButton(page, 'Next');
  await tapButton(page, 'Edit Stakeholder');
  await tapButton(page, 'Review');
  await inspectScreen(page, 'request-3-errors', 'Enter the chief complaint');
});

test('request on a bad connection', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.dispatcher);
  await openDetailsStep(page);
  await tapButton(page, 'Edit Stakeholder');
  await inspectScreen(page, 'request-3-suggestions', 'Fairplay Medical Center');
  await completeDetailsStep(page);
  await page.context().setOffline(true);
  await inspectScreen(page, 'request-4-offline', 'Can’t send while offline');
  await tapButton(page, 'Close and keep draft');
  await inspectScreen(page, 'home-offline-draft', 'Draft, not sent');
  await page.context().setOffline(false);
  await findText(page, 'Live').waitFor();
  await tapButton(page, 'Resume');
  await page.route('**/incidents', (route) => route.abort());
  await tapButton(page, 'Send request');
  await inspectScreen(page, 'request-4-not-confirmed', 'Not confirmed');
});
