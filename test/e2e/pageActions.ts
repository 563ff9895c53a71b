import { expect, type Page } from '@playwright/test';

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
