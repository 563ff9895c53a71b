import { screen } from '@testing-library/react-native';
import { TYPOGRAPHY } from '../../src/components/theme/tokens';
import { getButton, openTool, pressButton, renderApp } from './appDriver';

async function openGreekAlphabet() {
  const services = await renderApp();
  await openTool('Greek Alphabet');
  return services;
}

test('offers both cases of 24 letters', async () => {
  await openGreekAlphabet();
  expect(screen.getAllByLabelText(/^Copy /)).toHaveLength(48);
});

test.each(['Ω', 'ω'])('copies %s alone', async glyph => {
  const { clipboard } = await openGreekAlphabet();
  await pressButton(new RegExp(`^Copy ${glyph}`));
  expect(clipboard.copiedTexts).toEqual([glyph]);
});

test('confirms a copy with a toast that names the case', async () => {
  await openGreekAlphabet();
  await pressButton(/^Copy Δ/);
  expect(screen.getByText('Copied Δ (capital delta)')).toBeOnTheScreen();
});

test('adds a copied letter to Recent', async () => {
  await openGreekAlphabet();
  await pressButton(/^Copy σ/);
  await pressButton('Back');
  expect(getButton('Sigma, recent')).toBeOnTheScreen();
});

test('says which case each meaning uses', async () => {
  await openGreekAlphabet();
  expect(screen.getByText(/^Capital: Ohm/)).toBeOnTheScreen();
  expect(screen.getByText(/^Lower case: Angular velocity/)).toBeOnTheScreen();
});

test('says why omicron has no meaning', async () => {
  await openGreekAlphabet();
  expect(screen.getByLabelText(/^Omicron\./)).toHaveTextContent(/looks like a Latin letter/);
});

test('sets capitals upright and lower case in italics', async () => {
  await openGreekAlphabet();
  expect(screen.getByText('Λ')).toHaveStyle({ fontFamily: TYPOGRAPHY.title.fontFamily });
  expect(screen.getByText('λ')).toHaveStyle({ fontFamily: TYPOGRAPHY.symbol.fontFamily });
});
