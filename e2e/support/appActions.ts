import { SEED_PASSWORD } from '@liftline/dev-server/seed/organizations';
import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

/** An inactive tab stays laid out, so text is looked up outside `aria-hidden` subtrees only. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function findButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function findField(scope: Scope, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function findHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function findSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export async function tapButton(scope: Scope, name: string | RegExp): Promise<void> {
  await findButton(scope, name).click();
}

export async function selectRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

export async function selectPickerOption(page: Page, name: string, label: string): Promise<void> {
  await page.getByRole('combobox', { name }).selectOption({ label });
}

export async function answerDialog(page: Page, buttonName: string): Promise<void> {
  await tapButton(page.getByRole('alertdialog'), buttonName);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function submitCredentials(
  page: Page,
  email: string,
  password = SEED_PASSWORD,
): Promise<void> {
  await findField(page, 'Email').fill(email);
  await findField(page, 'Password').fill(password);
  await tapButton(page, 'Sign in');
}

export async function signIn(page: Page, email: string, password?: string): Promise<void> {
  await submitCredentials(page, email, password);
  await expect(findText(page, 'Live')).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await tapButton(page, 'Sign out');
  await answerDialog(page, 'Sign out');
}

/** Goes from Home to step 3 of a rotor-wing scene call at the phone's position. */
export async function openDetailsStep(page: Page): Promise<void> {
  await tapButton(page, 'New Request');
  await tapButton(page, 'Next');
  await tapButton(page, 'Use my location');
  await tapButton(page, 'Next');
}

/** Fills the required fields of step 3, and goes to Review. */
export async function completeDetailsStep(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Trauma' }).click();
  await findField(page, 'Callback phone').fill('7195550142');
  await tapButton(page, 'Review');
}

export async function advanceStatus(page: Page, statusLabel: string): Promise<void> {
  await tapButton(page, `Mark ${statusLabel.toLowerCase()}`);
  await answerDialog(page, 'Confirm');
}

export async function fillWeatherReason(page: Page): Promise<void> {
  await selectPickerOption(page, 'Category', 'Weather');
  await findField(page, 'Reason').fill('Ceiling below minimums');
}

export async function chooseFile(page: Page, name: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
