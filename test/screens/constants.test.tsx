import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  getButton,
  longPressButton,
  openTool,
  pressButton,
  renderApp,
  runAccessibilityAction,
  typeQuery,
} from './appDriver';

async function openConstants(serviceOverrides = {}) {
  const { clipboard } = await renderApp(serviceOverrides);
  await openTool('Constants');
  return clipboard;
}

test('shows the dataset year', async () => {
  await openConstants();
  expect(screen.getByText('CODATA 2022')).toBeOnTheScreen();
});

test.each([
  'Speed of light in vacuum, 299 792 458 m/s, Exact',
  'Gravitational constant, 6.67430 × 10⁻¹¹ m³/(kg·s²), ± 0.00015 × 10⁻¹¹',
])('has the row "%s"', async rowName => {
  await openConstants();
  expect(getButton(rowName)).toBeOnTheScreen();
});

test.each([
  ['.', '6.62607015e-34'],
  [',', '6,62607015e-34'],
])('with the separator "%s", a press copies %s', async (separator, expected) => {
  const clipboard = await openConstants({ getDecimalSeparator: () => separator });
  await pressButton(/^Planck constant,/);
  expect(clipboard.copiedTexts).toEqual([expected]);
});

test('a press shows the copied value in a toast', async () => {
  await openConstants();
  await pressButton(/^Planck constant,/);
  expect(screen.getByText('Copied 6.62607015e-34')).toBeOnTheScreen();
});

test.each([
  [/^Copy with unit/, '6.67430 × 10⁻¹¹ m³/(kg·s²)'],
  [/^Copy with uncertainty/, '(6.67430 × 10⁻¹¹ ± 0.00015 × 10⁻¹¹) m³/(kg·s²)'],
  [/^Copy as LaTeX/, 'G = 6.67430 \\times 10^{-11}\\mathrm{\\ m^{3}/(kg{\\cdot}s^{2})}'],
])('a long press offers %s', async (actionName, expected) => {
  const clipboard = await openConstants();
  await longPressButton(/^Gravitational constant,/);
  await pressButton(actionName);
  expect(clipboard.copiedTexts[0].replace(/\s/g, ' ')).toBe(expected);
});

test('the copy formats are also accessibility actions', async () => {
  const clipboard = await openConstants();
  await runAccessibilityAction(getButton(/^Speed of light/), 'Copy as LaTeX');
  expect(clipboard.copiedTexts).toEqual(['c = 299792458\\mathrm{\\ m/s}']);
});

test('search announces the number of matches', async () => {
  await openConstants();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await typeQuery('planck');
  await advanceTime(1000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Matches: \d+$/),
  );
});

test('search finds a constant by its symbol', async () => {
  await openConstants();
  await typeQuery('kB');
  expect(getButton(/^Boltzmann constant,/)).toBeOnTheScreen();
});
