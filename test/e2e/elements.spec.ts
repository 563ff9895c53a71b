import type { Locator } from '@playwright/test';
import { expect, test } from './fixtures';
import { getButton, openTool, pressButton, selectRadio, typeQuery } from './pageActions';

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test.beforeEach(({ page }) => page.goto('/'));

test.describe('the periodic table', () => {
  test.beforeEach(({ page }) => openTool(page, 'Periodic Table'));

  test('names a focused cell by element, number and category', async ({ page }) => {
    await getButton(page, /^Iron,/).focus();
    await expect(page.locator(':focus')).toHaveAccessibleName(
      'Iron, Fe, number 26, Transition metal',
    );
  });

  test('jumps to the region that is tapped in the overview', async ({ page }) => {
    await page.getByRole('img', { name: /^Overview/ }).tap({ position: { x: 290, y: 165 } });
    await expect(getButton(page, /^Nobelium,/)).toBeInViewport({ ratio: 1 });
  });

  test('moves the viewport indicator with a drag across the overview', async ({ page }) => {
    const indicator = page.getByTestId('viewport-indicator');
    const start = await getCenter(indicator);
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x + 120, start.y, { steps: 6 });
    await expect.poll(async () => (await getCenter(indicator)).x).toBeCloseTo(start.x + 120, 0);
  });

  test('keeps the group and period numbers aligned when it scrolls both ways', async ({ page }) => {
    await getButton(page, /^Curium,/).scrollIntoViewIfNeeded();
    await expect(async () => {
      const cell = await getCenter(getButton(page, /^Platinum,/));
      const group = await getCenter(page.getByTestId('group-axis').getByText('10'));
      const period = await getCenter(page.getByTestId('period-axis').getByText('6').first());
      expect(Math.hypot(group.x - cell.x, period.y - cell.y)).toBeLessThan(1);
    }).toPass();
  });

  test('scrolls to the chosen category', async ({ page }) => {
    await selectRadio(page, 'Noble gas');
    await expect(getButton(page, /^Krypton,/)).toBeInViewport({ ratio: 1 });
  });
});

test('the Greek alphabet opens at the letter that was searched for', async ({ page }) => {
  await typeQuery(page, 'sigma');
  await pressButton(page, /^Sigma, /);
  await expect(page.getByLabel(/^Sigma, highlighted/)).toBeInViewport({ ratio: 1 });
});
