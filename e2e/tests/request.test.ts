import { expect } from '@playwright/test';
import {
  completeDetailsStep,
  findButton,
  findField,
  findHeading,
  findText,
  openDetailsStep,
  selectRadio,
  tapButton,
} from '../support/appActions';
import { EMAILS, test } from '../support/fixtures';

test("sends an EMS user's repeat scene call in 7 taps, with no typing", async ({ openPhone }) => {
  const page = await openPhone(EMAILS.ems);

  await tapButton(page, 'New Request');
  await tapButton(page, 'Next');
  await tapButton(page, 'Use my location');
  await tapButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'Trauma' }).click();
  await tapButton(page, 'Review');
  await tapButton(page, 'Send request');

  await expect(findHeading(page, 'Requested')).toBeVisible();
  await expect(findText(page, /^(Medic 12|VFIRE21|\(719\) 555-0142)$/)).toHaveCount(3);
});

test('scrolls the first invalid field into view', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.newDispatcher);
  await openDetailsStep(page);
  await page.getByRole('checkbox', { name: 'Trauma' }).click();

  await tapButton(page, 'Review');

  await expect(findText(page, 'Enter a callback number with 7 to 15 digits')).toBeInViewport();
});

test('moves the pin by dragging', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.newDispatcher);
  await tapButton(page, 'New Request');
  await tapButton(page, 'Next');
  await tapButton(page, 'Use my location');

  await page
    .getByTestId('marker-pin')
    .dragTo(page.getByTestId('map'), { targetPosition: { x: 60, y: 340 }, steps: 5 });

  await expect(findField(page, 'Address or landmark')).toHaveValue(/mi SW of Fairplay, CO$/);
});

test('creates one incident for a scene call whose connection drops before the response', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(EMAILS.newDispatcher);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await openDetailsStep(page);
  await completeDetailsStep(page);
  await page.route('**/incidents', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await tapButton(page, 'Send request');
  await tapButton(page, 'Retry');

  await expect(findHeading(page, 'Requested')).toBeVisible();
  const callApi = await server.signInUser(EMAILS.newDispatcher);
  expect(await callApi('GET', '/incidents')).toMatchObject({ items: [{ status: 'requested' }] });
});

test('restores a draft at its step after a restart', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.newDispatcher);
  await openDetailsStep(page);
  await findField(page, 'Chief complaint').fill('Fall from a roof');

  await page.reload();
  await tapButton(page, 'Resume');

  await expect(findField(page, 'Chief complaint')).toHaveValue('Fall from a roof');
});

test('delivers a neonatal fixed-wing transfer to an unlisted hospital', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.hospitalDispatcher);
  await tapButton(page, 'New Request');
  await selectRadio(page, 'Interfacility transfer');
  await selectRadio(page, 'Fixed-wing');
  await tapButton(page, 'Next');
  await tapButton(page, 'Choose sending hospital');
  await tapButton(page, /Valley General/);
  await tapButton(page, 'Choose receiving hospital');
  await findField(page, 'Search hospitals').fill('Mesa Children’s');
  await tapButton(page, 'Hospital not listed');
  await findField(page, 'Search for a location').fill('N39 05.42 W108 33.75');
  await tapButton(page, /39°05.420′N/);
  await tapButton(page, 'Use this position');
  await tapButton(page, 'Next');
  await selectRadio(page, 'Neonate');
  await findField(page, 'Weight estimate').fill('1.6');
  await findField(page, 'Accepting physician').fill('Dr. Okoye');
  await completeDetailsStep(page);

  await tapButton(page, 'Send request');

  const specialist = await openPhone(EMAILS.specialist);
  await findButton(specialist, /Fixed-wing Valley General to Mesa Children’s/).click();
  await expect(findText(specialist, /^(1 neonate|About 2 kg|Dr\. Okoye)$/)).toHaveCount(3);
});
