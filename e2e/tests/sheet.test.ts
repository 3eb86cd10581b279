import { expect, type Page } from '@playwright/test';
import { addRotorAircraft, sendSceneRequest, WEATHER_REASON } from '../support/apiActions';
import { findButton, findField, findSheet, tapButton } from '../support/appActions';
import { EMAILS, test } from '../support/fixtures';

const SMALL_VIEWPORT = { width: 320, height: 568 };

test.describe('a sheet that is taller than the screen', () => {
  let page: Page;

  test.beforeEach(async ({ openPhone, server }) => {
    await addRotorAircraft(server, 'N501SA');
    await sendSceneRequest(server, { priorTurndown: WEATHER_REASON });
    page = await openPhone(EMAILS.specialist);
    await page.setViewportSize(SMALL_VIEWPORT);
    await tapButton(page, 'Accept');
  });

  test('shows its main button without scrolling', async () => {
    await expect(findButton(page, 'Accept with N135SA')).toBeInViewport({ ratio: 1 });
  });

  test('shows the ETA that the button sends without scrolling', async () => {
    await expect(findField(page, 'ETA minutes')).toBeInViewport({ ratio: 1 });
  });

  test('scrolls its last option clear of the footer', async () => {
    await findSheet(page).getByRole('radio').last().click();

    await expect(findButton(page, 'Accept with N501SA')).toBeVisible();
  });
});
