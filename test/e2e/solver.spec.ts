import { expect, test } from './fixtures';
import { getButton, getField, pressButton } from './pageActions';
import { enterEquation, enterSystem } from './scenes/solver';

test.beforeEach(({ page }) => page.goto('/'));

test('shows the roots of x^2+1=0 as 0 ± 1i', async ({ page }) => {
  await enterEquation(page, 'x^2+1=0');
  await expect(page.getByText('0 ± 1i', { exact: true })).toBeInViewport();
});

test('says that a singular system has no unique solution', async ({ page }) => {
  await enterSystem(page, ['x + 2y = 3', '2x + 4y = 6']);
  await expect(page.getByText('no unique solution')).toBeInViewport();
});

test('typesets a system with KaTeX', async ({ page }) => {
  await enterSystem(page, ['theta + y = 3', 'theta = 2y']);
  await expect(page.frameLocator('iframe').locator('.katex')).toContainText('θ=2y');
});

test('inserts a maths key at the caret', async ({ page }) => {
  await enterEquation(page, 'x2=9');
  await page.keyboard.press('Home');
  await page.keyboard.press('ArrowRight');
  await pressButton(page, 'To the power');
  await expect(getField(page, 'Equation')).toHaveValue('x^2=9');
});

test('Enter moves through the rows of a system and then stores it', async ({ page }) => {
  await enterSystem(page, ['x+y=3']);
  await page.keyboard.press('Enter');
  await page.keyboard.type('x-y=1');
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'x+y=3, x-y=1, x = 2, y = 1')).toBeVisible();
});
