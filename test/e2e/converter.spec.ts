import { expect, test } from './fixtures';
import { convertValue } from './scenes/converter';

const CONVERSIONS = [
  ['Temperature', '100', '373.15 K'],
  ['Temperature', '−300', 'A temperature can’t be below absolute zero (0 K)'],
  ['Energy', '1', '1.60218e-19 J'],
];

for (const [category, text, expected] of CONVERSIONS) {
  test(`${category}: ${text} shows "${expected}"`, async ({ page }) => {
    await page.goto('/');
    await convertValue(page, category, text);
    await expect(page.getByText(expected, { exact: true })).toBeInViewport();
  });
}
