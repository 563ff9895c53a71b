import { screen } from '@testing-library/react-native';
import { openFirstResult, pressButton, typeQuery } from './appDriver';

describe.each([
  ['Fe', 'Iron', /^Iron, Fe, number 26/],
  ['26', 'Iron', /^Iron, Fe, number 26/],
  ['λ', 'Lambda', /^Lambda, highlighted/],
  ['lambda', 'Lambda', /^Lambda, highlighted/],
])('the first result for "%s" on Home', (query, name, expectedLabel) => {
  test(`opens ${name}`, async () => {
    await openFirstResult(query);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('opens again from Recent', async () => {
    await openFirstResult(query);
    await pressButton('Back');
    await typeQuery('');
    await pressButton(`${name}, recent`);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});
