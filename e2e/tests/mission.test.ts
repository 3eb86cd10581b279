import { expect } from '@playwright/test';
import { applyStatuses, EN_ROUTE_CARD, sendSceneRequest } from '../support/apiActions';
import {
  advanceStatus,
  answerDialog,
  completeDetailsStep,
  fillWeatherReason,
  findButton,
  findField,
  findHeading,
  findSheet,
  findText,
  openDetailsStep,
  selectRadio,
  tapButton,
} from '../support/appActions';
import { EMAILS, test } from '../support/fixtures';

const NEW_REQUEST_CARD = /CO-9 near Kremmling/;

test('a dispatcher follows a request to Closed without a refresh', async ({ openPhone }) => {
  const specialist = await openPhone(EMAILS.specialist);
  const dispatcher = await openPhone(EMAILS.newDispatcher);
  await openDetailsStep(dispatcher);
  await completeDetailsStep(dispatcher);
  await tapButton(dispatcher, 'Send request');
  await tapButton(specialist, /Blue River Fire/);
  await tapButton(specialist, 'Accept');
  await findField(specialist, 'ETA minutes').fill('18');
  await tapButton(specialist, 'Accept with N135SA');

  for (const statusLabel of [
    'En route',
    'On scene',
    'Patient loaded',
    'In flight',
    'Landed',
    'Closed',
  ]) {
    await advanceStatus(specialist, statusLabel);

    await expect(findHeading(dispatcher, new RegExp(`^${statusLabel}`))).toBeVisible();
  }
});

test('a weather abort is disclosed to the second company before it accepts', async ({
  openPhone,
  server,
}) => {
  await sendSceneRequest(server);
  const requester = await openPhone(EMAILS.newDispatcher);
  await tapButton(requester, NEW_REQUEST_CARD);
  const specialist = await openPhone(EMAILS.specialist);
  await tapButton(specialist, NEW_REQUEST_CARD);
  await tapButton(specialist, 'Accept');
  await tapButton(specialist, 'Accept with N135SA');

  await tapButton(specialist, /^Abort mission/);
  await fillWeatherReason(specialist);
  await tapButton(findSheet(specialist), 'Abort mission');
  await answerDialog(specialist, 'Abort');
  await expect(findText(requester, 'Transport is not coming')).toBeVisible();
  await tapButton(requester, 'Request again');
  await tapButton(requester, 'Send request');

  const secondSpecialist = await openPhone(EMAILS.secondSpecialist);
  await tapButton(secondSpecialist, 'Accept');
  await expect(findSheet(secondSpecialist)).toContainText(
    'Summit Air Medical declined for weather: Ceiling below minimums',
  );
});

test('a decline tells the requester that the transport is not coming', async ({
  openPhone,
  server,
}) => {
  await sendSceneRequest(server);
  const requester = await openPhone(EMAILS.newDispatcher);
  const specialist = await openPhone(EMAILS.specialist);

  await tapButton(specialist, 'Decline');
  await fillWeatherReason(specialist);
  await tapButton(specialist, 'Decline request');
  await answerDialog(specialist, 'Decline');

  await expect(findButton(requester, /Declined/)).toContainText('Transport is not coming');
});

test('three simultaneous requests are listed oldest first', async ({ openPhone, server }) => {
  const specialist = await openPhone(EMAILS.specialist);

  for (const address of ['First scene', 'Second scene', 'Third scene']) {
    await sendSceneRequest(server, { address });
  }

  // The list recycles its cells, so their order in the document is not their order on the screen.
  const listAddressesFromTop = () =>
    findText(specialist, / scene$/).evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.textContent),
    );
  await expect.poll(listAddressesFromTop).toEqual(['First scene', 'Second scene', 'Third scene']);
});

test("an aircraft swap appears on the requester's timeline", async ({ openPhone, server }) => {
  await applyStatuses(server, await sendSceneRequest(server), ['accepted']);
  const requester = await openPhone(EMAILS.newDispatcher);
  await tapButton(requester, NEW_REQUEST_CARD);
  const specialist = await openPhone(EMAILS.specialist);
  await tapButton(specialist, NEW_REQUEST_CARD);

  await tapButton(specialist, 'Change ETA or aircraft');
  await selectRadio(specialist, 'N407SA');
  await tapButton(specialist, 'Update with N407SA');

  await expect(findText(requester, /^N407SA replaces N135SA/)).toBeVisible();
});

test('a moved pin reads "Seen" once the comm center acknowledges it', async ({ openPhone }) => {
  const specialist = await openPhone(EMAILS.specialist);
  await tapButton(specialist, EN_ROUTE_CARD);
  const requester = await openPhone(EMAILS.ems);
  await tapButton(requester, EN_ROUTE_CARD);
  await tapButton(requester, /^Update details/);
  await tapButton(requester, 'Edit Location');
  await tapButton(requester, 'Use my location');
  await findText(requester, /within 27 ft/).waitFor();
  await tapButton(requester, 'Next');
  await tapButton(requester, 'Send update');
  await findText(requester, 'Not seen yet').waitFor();

  await tapButton(specialist, 'Acknowledge');

  await expect(findText(requester, /^Seen \d\d:\d\d by Summit Air Medical$/)).toBeVisible();
});

test("a cancellation stays on the comm center's list until it is opened", async ({ openPhone }) => {
  const specialist = await openPhone(EMAILS.specialist);
  const requester = await openPhone(EMAILS.ems);
  await tapButton(requester, EN_ROUTE_CARD);
  await tapButton(requester, 'Cancel');
  await answerDialog(requester, 'Cancel request');

  await tapButton(specialist, /Cancellation not acknowledged yet/);
  await findText(requester, /^Seen/).waitFor();
  await tapButton(specialist, 'Back');

  await expect(findButton(specialist, /^5 of 6/)).toBeVisible();
  await expect(findButton(specialist, EN_ROUTE_CARD)).toHaveCount(0);
});

test("a typed position moves the aircraft on the requester's map", async ({ openPhone }) => {
  const requester = await openPhone(EMAILS.ems);
  await tapButton(requester, EN_ROUTE_CARD);
  const specialist = await openPhone(EMAILS.specialist);
  await tapButton(specialist, EN_ROUTE_CARD);

  await tapButton(specialist, /^Report position/);
  await findField(specialist, 'Coordinates').fill('39 17.282 N 105 59.892 W');
  await tapButton(specialist, 'Send position');

  await expect(findText(requester, /^Aircraft 5\.0 nm N · reported \d+ s ago$/)).toBeVisible();
});
