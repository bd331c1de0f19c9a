import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { OUTPUT_DIRECTORY } from './environment';

// The rules that also hold on a phone. The others concern HTML document structure.
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'select-name',
];

async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, left, width } = image.getBoundingClientRect();
      return image.complete || width === 0 || top > innerHeight || left >= innerWidth;
    }),
  );
}

/** Captures a screen of the app once it has loaded. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitUntilLoaded(page);
  await captureLoadedPage(page, name);
}

/** Saves a screenshot, and checks the page's labels and contrast. */
export async function captureLoadedPage(page: Page, name: string): Promise<void> {
  const { variant } = test.info().project.metadata;
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, 'screenshots', variant, `${name}.png`),
    animations: 'disabled',
  });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}
