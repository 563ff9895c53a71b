import { screen } from '@testing-library/react-native';
import {
  fillFields,
  getButton,
  getField,
  longPressButton,
  openTool,
  pressButton,
  queryButton,
  renderApp,
  restartApp,
  selectRadio,
  typeQuery,
} from './appDriver';

async function openConverter(category, textsByLabel = {}, serviceOverrides = {}) {
  const services = await renderApp(serviceOverrides);
  await openTool('Converter');
  await selectRadio(category);
  await fillFields(textsByLabel);
  return services;
}

test.each([
  ['Temperature', { 'From degree Celsius': '100' }, '373.15 K'],
  ['Energy', { 'From electronvolt': '1' }, '1.60218e-19 J'],
])('%s: converts %j to %s', async (category, texts, expected) => {
  await openConverter(category, texts);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['−300', 'A temperature can’t be below absolute zero (0 K)'],
  ['warm', 'This isn’t a number'],
])('"%s" °C shows an inline error and no result', async (text, message) => {
  await openConverter('Temperature', { 'From degree Celsius': text });
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(queryButton(/^To kelvin/)).toBeNull();
});

test('swapping exchanges the units', async () => {
  await openConverter('Temperature', { 'From degree Celsius': '100' });
  await pressButton('Swap units');
  expect(screen.getByText(/^[-−]173\.15 °C$/)).toBeOnTheScreen();
});

test('the unit sheet can be searched, with American spelling too', async () => {
  await openConverter('Length', { 'From foot': '1' });
  await pressButton(/^Convert to/);
  await typeQuery('centimeters');
  expect(screen.getAllByRole('radio').map(row => row.props.accessibilityLabel)).toEqual([
    'cm, centimetre, 30.48',
  ]);
});

test('lists the value in the other units of the category', async () => {
  await openConverter('Temperature', { 'From degree Celsius': '100' });
  expect(getButton('degree Fahrenheit, 212 °F')).toBeOnTheScreen();
});

test('a long press on the result offers the full value to copy', async () => {
  const { clipboard } = await openConverter('Energy', { 'From electronvolt': '1' });
  await longPressButton(/^To joule/);
  await pressButton(/^Copy/);
  expect(clipboard.copiedTexts).toEqual(['1.602176634e-19']);
});

test('writes the result with the decimal separator of the device', async () => {
  await openConverter(
    'Temperature',
    { 'From degree Celsius': '0,5' },
    { getDecimalSeparator: () => ',' },
  );
  expect(screen.getByText('273,65 K')).toBeOnTheScreen();
});

test('remembers the category after a restart', async () => {
  const services = await openConverter('Pressure');
  await restartApp(services);
  await openTool('Converter');
  expect(screen.getByRole('radio', { name: 'Pressure' })).toBeChecked();
});

test('offers the categories without a chip in a sheet', async () => {
  await openConverter('Energy');
  await pressButton('All categories');
  await typeQuery('torque');
  await pressButton(/^Torque/);
  expect(screen.getByRole('radio', { name: 'Torque' })).toBeChecked();
});

test.each([
  ['eV', 'Electronvolt, eV', 'From electronvolt'],
  ['light year', /^Light.year, ly$/, /^From light.year/],
])(
  'searching Home for "%s" opens the converter on that unit',
  async (query, rowName, fieldLabel) => {
    await renderApp();
    await typeQuery(query);
    await pressButton(rowName);
    expect(getField(fieldLabel)).toHaveDisplayValue('1');
  },
);
