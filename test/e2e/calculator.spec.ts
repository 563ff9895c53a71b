import { expect, test } from './fixtures';
import {
  dragTouchPoints,
  fillFields,
  getButton,
  getField,
  openCalculator,
  openTab,
  pressButton,
  selectRadio,
} from './pageActions';

test.describe("Newton's second law", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await openCalculator(page, "Newton's second law");
    await selectRadio(page, 'Solve for acceleration');
  });

  test('gives 5 m/s² for values typed on the keypad', async ({ page }) => {
    await getField(page, 'Net force').tap();
    for (const key of ['1', '0', 'Next', '2']) await getButton(page, key).tap();
    await expect(getButton(page, 'Acceleration: 5 m/s²')).toBeInViewport();
  });

  test('shows an inline error and no result for a negative mass', async ({ page }) => {
    await fillFields(page, { 'Net force': '10', Mass: '−2' });
    await expect(page.getByText('Mass can’t be less than 0 kg')).toBeInViewport();
    await expect(getButton(page, /^Acceleration: /)).toBeHidden();
  });

  test('the keypad inserts at a caret placed with a hardware keyboard', async ({ page }) => {
    await getField(page, 'Mass').pressSequentially('1234');
    for (const key of ['ArrowLeft', 'ArrowLeft']) await page.keyboard.press(key);
    for (const key of ['7', '7']) await pressButton(page, key);
    await expect(getField(page, 'Mass')).toHaveValue('127734');
  });

  test('a double tap on a unit does not reach the keypad beneath it', async ({ page }) => {
    await fillFields(page, { Mass: '72' });
    const key = await getButton(page, '5').boundingBox();
    await pressButton(page, /^Unit for mass/);
    await page.getByRole('radio', { name: 'kg, kilogram' }).tap({ trial: true });
    await page.mouse.dblclick(key.x + key.width / 2, key.y + key.height / 2);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getField(page, 'Mass')).toHaveValue('72');
  });

  test('typing replaces a value of the example', async ({ page }) => {
    await pressButton(page, 'Try an example');
    await getField(page, 'Mass').tap();
    for (const key of ['4', '5']) await getButton(page, key).tap();
    await expect(getField(page, 'Mass')).toHaveValue('45');
  });

  test('KaTeX typesets the working', async ({ page }) => {
    await fillFields(page, { 'Net force': '10', Mass: '2' });
    const firstStep = page.frameLocator('iframe >> visible=true').locator('.step').first();
    await expect(firstStep.locator('.mfrac')).toBeVisible();
  });

  test('a saved calculation survives a restart', async ({ page }) => {
    await fillFields(page, { 'Net force': '10', Mass: '2' });
    await pressButton(page, 'Save');
    await getField(page, 'Title').fill('Trolley');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
    await page.reload();
    await openTab(page, 'History');
    await expect(getButton(page, /^Trolley, a = 5 m\/s²/)).toBeVisible();
  });
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
]) {
  test(`the active field and the result stay visible at ${viewport.width} × ${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.goto('/');
    await openCalculator(page, "Bernoulli's equation");
    await pressButton(page, 'Try an example');
    const [firstField, ...otherFields] = await page.getByRole('textbox').all();
    await firstField.tap();
    for (const field of otherFields) {
      await pressButton(page, 'Next');
      await expect(field).toBeInViewport({ ratio: 1 });
      await expect(getButton(page, /^Pressure at point 2: /)).toBeInViewport({ ratio: 1 });
    }
  });
}

test('undo restores a History row that was swiped away', async ({ page }) => {
  await page.goto('/?sample');
  await openTab(page, 'History');
  const row = getButton(page, /^LED resistor/);
  await dragTouchPoints(row, [[100, -100]]);
  await expect(row).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(row).toBeVisible();
});
