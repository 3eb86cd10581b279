import {
  addRotorAircraft,
  EN_ROUTE_CARD,
  fetchEnRouteIncident,
  sendSceneRequest,
  WEATHER_REASON,
} from '../support/apiActions';
import {
  answerDialog,
  completeDetailsStep,
  findButton,
  findHeading,
  findSheet,
  openDetailsStep,
  openTab,
  selectRadio,
  tapButton,
} from '../support/appActions';
import { EMAILS, test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';

test('comm center', async ({ openPhone, server }) => {
  await addRotorAircraft(server, 'N501SA');
  await sendSceneRequest(server, { priorTurndown: WEATHER_REASON });
  const page = await openPhone(EMAILS.specialist);
  await inspectScreen(page, 'home-specialist', 'Another operator declined for weather');
  await tapButton(page, 'Accept');
  await inspectScreen(page, 'sheet-accept', 'Accept with N135SA');
  await page.route('**/status', (route) => route.abort());
  await tapButton(page, 'Accept with N135SA');
  await inspectScreen(page, 'sheet-accept-not-confirmed', 'Not confirmed');
  await tapButton(findSheet(page), 'Close');
  await tapButton(page, 'Decline');
  await inspectScreen(page, 'sheet-decline', 'Decline request');
  await tapButton(findSheet(page), 'Close');
  await tapButton(page, /CO-9 near Kremmling/);
  await tapButton(page, 'Dismiss');
  await inspectScreen(page, 'incident-specialist-pending', 'Hazards: Not reported');
});

test('mission tools', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.specialist);
  await tapButton(page, EN_ROUTE_CARD);
  await tapButton(page, 'Mark on scene');
  await inspectScreen(page, 'incident-advance-dialog', 'Mark on scene?');
  await answerDialog(page, 'Go back');
  await findButton(page, /Abort mission/).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'incident-specialist-tools', 'Abort mission');
  await tapButton(page, /Change ETA/);
  await inspectScreen(page, 'sheet-reassign', 'Update with N412SA');
  await tapButton(findSheet(page), 'Close');
  await tapButton(page, /Report position/);
  await inspectScreen(page, 'sheet-position', 'Send position');
  await tapButton(findSheet(page), 'Close');
  await tapButton(page, /Abort mission/);
  await tapButton(findSheet(page), 'Abort mission');
  await inspectScreen(page, 'sheet-abort', 'Choose a category');
});

test('requester follows a mission', async ({ openPhone, server }) => {
  const page = await openPhone(EMAILS.ems);
  await tapButton(page, EN_ROUTE_CARD);
  await inspectScreen(page, 'incident-en-route', /^En route, ETA/);
  await tapButton(page, 'Open full map');
  await inspectScreen(page, 'incident-map', 'Pickup');
  await tapButton(page, 'Back');
  await findHeading(page, 'Contact').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'incident-request-data', 'Call contact');
  await tapButton(page, /Update details/);
  await inspectScreen(page, 'incident-update-details', 'Send update');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  const callApi = await server.signInUser(EMAILS.specialist);
  await callApi(
    'POST',
    `/incidents/${(await fetchEnRouteIncident(server)).id}/abort`,
    WEATHER_REASON,
  );
  await inspectScreen(page, 'home-aborted', 'Transport is not coming');
  await tapButton(page, EN_ROUTE_CARD);
  await inspectScreen(page, 'incident-aborted', 'Request again');
  await tapButton(page, 'Request again');
  await inspectScreen(page, 'request-4-again', 'Request again from');
});

test('overdue and closed incidents', async ({ openPhone, server }) => {
  await sendSceneRequest(server, {}, EMAILS.dispatcher);
  const page = await openPhone(EMAILS.dispatcher);
  await tapButton(page, /CO-9 near Kremmling/);
  await page.clock.setSystemTime(Date.now() + 65_000);
  await inspectScreen(page, 'incident-not-seen', 'Call (303) 555-0130');
  await tapButton(page, 'Back');
  await openTab(page, 'Recent');
  await findButton(page, /Closed.*Hartsel/)
    .first()
    .click();
  await inspectScreen(page, 'incident-closed', /read-only/);
});

test('safeguards', async ({ openPhone, server }) => {
  const { id, version } = await sendSceneRequest(server, { lat: 39.2247, lng: -106.002 });
  const callApi = await server.signInUser(EMAILS.specialist);
  await callApi('POST', `/incidents/${id}/acknowledgement`, { version });
  const page = await openPhone(EMAILS.newDispatcher);
  await openDetailsStep(page);
  await completeDetailsStep(page);
  await inspectScreen(page, 'request-4-nearby-incident', /is at this location/);
  await tapButton(page, 'Open');
  await inspectScreen(page, 'incident-seen', 'Not accepted yet');
  await page.context().setOffline(true);
  await tapButton(page, 'Cancel');
  await answerDialog(page, 'Cancel request');
  await inspectScreen(page, 'incident-not-confirmed', 'Not confirmed');
});

test('sign-out with an unconfirmed cancellation', async ({ openPhone }) => {
  const page = await openPhone(EMAILS.dispatcher);
  await tapButton(page, EN_ROUTE_CARD);
  await page.route('**/status', (route) => route.abort());
  await tapButton(page, 'Cancel');
  await answerDialog(page, 'Cancel request');
  await tapButton(page, 'Back');
  await openTab(page, 'Profile');
  await tapButton(page, 'Sign out');
  await inspectScreen(page, 'profile-sign-out-not-confirmed', /Your cancellation for/);
});

test('longest allowed values', async ({ openPhone, server }) => {
  const longText = 'Mount Massive Wilderness trailhead parking area '.repeat(5).slice(0, 200);
  await sendSceneRequest(server, {
    mode: 'ground',
    address: longText,
    stakeholder: { agency: longText, unitId: 'W'.repeat(200) },
    scene: { patientCount: 10, ageGroup: 'pediatric', complaint: longText, hazards: longText },
  });
  const page = await openPhone(EMAILS.specialist);
  await inspectScreen(page, 'home-long-values', 'Accept');
  await tapButton(page, /Mount Massive/);
  await findHeading(page, 'Stakeholder').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'incident-long-values', 'Stakeholder');
});

test('messages', async ({ openPhone, server }) => {
  const page = await openPhone(EMAILS.ems);
  await openTab(page, 'Messages');
  await inspectScreen(page, 'messages-tab', 'My team');
  await tapButton(page, /My team/);
  await inspectScreen(page, 'messages-team', /Engine 3/);
  await selectRadio(page, 'Transport team');
  await page.getByText('N412SA has lifted').waitFor();
  await page.context().setOffline(true);
  await tapButton(page, 'LZ is secure');
  await inspectScreen(page, 'messages-pending', 'Pending');

  const callApi = await server.signInUser(EMAILS.dispatcher);
  await callApi('POST', `/incidents/${(await fetchEnRouteIncident(server)).id}/status`, {
    status: 'cancelled',
  });
  await page.context().setOffline(false);
  await inspectScreen(page, 'messages-failed', /^Failed/);
});
