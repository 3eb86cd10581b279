import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { findText } from './appActions';

const COLOR_SCHEMES = ['dark', 'light'] as const;

// The default viewport is last, so that a tour continues at its size.
const VIEWPORTS = [
  { width: 320, height: 693 },
  { width: 390, height: 844 },
];

const LAYOUT_DELAY_MS = 350;

async function saveScreenshots(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `screenshot-output/${colorScheme}-${viewport.width}/${name}.png`,
        style: '[data-testid="notification"] { display: none }',
      });
    }
  }
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
    expect.soft(findings, `Accessibility of ${name} in the ${colorScheme} theme`).toEqual([]);
  }
}

/** Waits for `expectedText`, then saves the screen's pictures or checks its accessibility. */
export async function inspectScreen(
  page: Page,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  await expect(findText(page, expectedText).first()).toBeVisible();
  await (test.info().project.name === 'screenshots'
    ? saveScreenshots(page, name)
    : checkAccessibility(page, name));
}
