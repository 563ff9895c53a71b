import { screen } from '@testing-library/react-native';
import { getButton, pressButton, renderApp, typeQuery } from './appDriver';

async function openElement(name, serviceOverrides = {}) {
  const services = await renderApp(serviceOverrides);
  await typeQuery(name);
  await pressButton(new RegExp(`^${name}, Element`));
  return services;
}

test('shows every field of an element', async () => {
  await openElement('Iron');
  const expectedLabels = [
    'Iron, Fe, number 26, Transition metal',
    'Electron shell diagram: 2, 8, 14, 2',
    'Atomic number, 26',
    'Atomic mass, 55.845 u',
    'Group, 8',
    'Period, 4',
    'Electron configuration, [Ar] 3d⁶ 4s²',
    'Melting point, 1811 K, 1538 °C',
    'Boiling point, 3134 K, 2861 °C',
    'Density, 7.874 g/cm³, Near room temperature',
    'Electronegativity, 1.83, Pauling scale',
  ];
  expect(expectedLabels.filter(label => !screen.queryByLabelText(label))).toEqual([]);
});

test.each([
  [/^Atomic mass/, '55,845'],
  [/^Density/, '7,874'],
])('copies %s with the decimal separator of the device', async (name, expected) => {
  const { clipboard } = await openElement('Iron', { getDecimalSeparator: () => ',' });
  await pressButton(name);
  expect(clipboard.copiedTexts).toEqual([expected]);
});

test.each([
  ['Technetium', /The brackets hold the mass number/],
  ['Oganesson', /half-lives are still uncertain/],
  ['Carbon', /Values are for graphite/],
])('qualifies the values of %s in a footnote', async (name, expected) => {
  await openElement(name);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Previous element', 'Manganese'],
  ['Next element', 'Cobalt'],
])('"%s" goes from iron to %s', async (buttonName, expected) => {
  await openElement('Iron');
  await pressButton(buttonName);
  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test.each([
  ['Previous element', 'Hydrogen'],
  ['Next element', 'Oganesson'],
])('"%s" is disabled at %s', async (buttonName, name) => {
  await openElement(name);
  expect(getButton(buttonName)).toBeDisabled();
});

test('stepping through elements does not grow the stack', async () => {
  await openElement('Iron');
  await pressButton('Next element');
  await pressButton('Next element');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Joulekit' })).toBeOnTheScreen();
});
