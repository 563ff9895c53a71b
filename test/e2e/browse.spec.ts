import type { Page } from '@playwright/test';
import { listConstants, listFormulas } from '../../src/api/catalog';
import { expect, test } from './fixtures';
import { getButton, openTab, openTool, pressButton } from './pageActions';

const MAX_MOUNTED_ROW_COUNT = 100;

async function scrollUntilVisible(page: Page, text: string) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await page.getByText(text, { exact: true }).isVisible()).toBe(true);
  }).toPass({ intervals: [50] });
}

for (const [tool, records] of [
  ['Formulas', listFormulas()],
  ['Constants', listConstants()],
] as const) {
  // The preview's origin stands for the app package, and the fixture fails on any other request.
  test(`${tool} reaches its last row with only the nearby rows mounted`, async ({ page }) => {
    test.slow();
    await page.goto('/');
    await openTool(page, tool);
    await scrollUntilVisible(page, records.at(-1).name);
    expect(await getButton(page, / to Favourites$/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
}

test('starring c lists it in Favourites until it is unstarred', async ({ page }) => {
  await page.goto('/');
  await openTool(page, 'Constants');
  await pressButton(page, 'Add Speed of light in vacuum to Favourites');
  await pressButton(page, 'Back');
  await openTab(page, 'Favourites');
  await expect(getButton(page, /^Speed of light in vacuum,/)).toBeVisible();
  await pressButton(page, 'Remove Speed of light in vacuum from Favourites');
  await expect(page.getByText('No favourites yet')).toBeVisible();
});
