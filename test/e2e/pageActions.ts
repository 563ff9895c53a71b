import { expect, type Locator, type Page } from '@playwright/test';

const TOUCH_STEP_COUNT = 10;

/** A string matches the whole accessible name; a pattern can match a part. */
type Name = string | RegExp;

export function getButton(page: Page, name: Name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: Name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButton(page: Page, name: Name) {
  await getButton(page, name).click();
}

export async function longPressButton(page: Page, name: Name) {
  await getButton(page, name).click({ delay: 700 });
}

export async function selectRadio(page: Page, name: Name) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillFields(page: Page, textsByName: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByName)) await getField(page, name).fill(text);
}

export async function typeQuery(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await expect(page.getByRole('searchbox')).not.toHaveAttribute('aria-busy', 'true');
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function openTool(page: Page, label: string) {
  await pressButton(page, new RegExp(`^${label}, (?!recent)`));
}

export async function openFormula(page: Page, name: string) {
  await typeQuery(page, name);
  await pressButton(page, new RegExp(`^${name}:`));
}

export async function openCalculator(page: Page, formulaName: string) {
  await openFormula(page, formulaName);
  await pressButton(page, 'Solve');
}

/** Drags one touch point for each [start, end] pair of horizontal offsets from `target`'s center. */
export async function dragTouchPoints(target: Locator, offsets: [number, number][]) {
  const { x, y, width, height } = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: offsets.map(([start, end], id) => ({
        id,
        x: x + width / 2 + start + ((end - start) * step) / TOUCH_STEP_COUNT,
        y: y + height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
