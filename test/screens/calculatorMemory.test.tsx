import { screen } from '@testing-library/react-native';
import {
  fillFields,
  focusField,
  getButton,
  getField,
  openTool,
  pressButton,
  typeQuery,
} from './appDriver';
import { chooseFormula, openAccelerationForm } from './calculatorDriver';

const GRAVITY = 'Acceleration due to gravity';

async function openInsertSheet(fieldLabel) {
  await focusField(fieldLabel);
  await pressButton(/^Insert a value/);
}

async function listOfferedAccelerations() {
  await chooseFormula('Weight');
  await openInsertSheet(GRAVITY);
  const rows = screen.getAllByLabelText(/^Acceleration · Newton's second law/);
  return rows.map(row => row.props.accessibilityLabel.split(', ').at(-1));
}

describe('inserting a value', () => {
  test.each([
    ['electron mass', /^Electron mass, 9/, '9.1093837139e-31'],
    ['earth mass', /^Earth · mass, /, '5.9722e24'],
  ])('inserts "%s" at full precision', async (query, name, expected) => {
    await openAccelerationForm({});
    await openInsertSheet('Mass');
    await typeQuery(query);
    await pressButton(name);
    expect(getField('Mass')).toHaveDisplayValue(expected);
  });

  test('inserts the result of another formula at full precision', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '3' });
    await chooseFormula('Weight');
    await openInsertSheet(GRAVITY);
    await pressButton("Acceleration · Newton's second law, F = 10 N · m = 3 kg, 3.33333 m/s²");
    expect(getField(GRAVITY)).toHaveDisplayValue('3.3333333333333335');
  });

  test('does not offer the intermediate results of typing', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '4' });
    await fillFields({ Mass: '40' });
    expect(await listOfferedAccelerations()).toEqual(['0.25 m/s²']);
  });

  test('offers the result from before a field was cleared', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '20' });
    await pressButton(/^AC/);
    await fillFields({ Mass: '40' });
    expect(await listOfferedAccelerations()).toEqual(['0.25 m/s²', '0.5 m/s²']);
  });

  test('offers only the last ten results', async () => {
    await openAccelerationForm({ 'Net force': '10' });
    for (let mass = 1; mass <= 11; mass++) {
      await fillFields({ Mass: String(mass) });
      await pressButton('Done');
    }
    expect(await listOfferedAccelerations()).not.toContain('10 m/s²');
  });
});

describe('changing the formula', () => {
  test('carries the result into the field with its symbol', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '2' });
    await chooseFormula('Displacement with constant acceleration');
    expect(getField('Acceleration')).toHaveDisplayValue('5');
  });

  test('and changing back restores the inputs', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '2' });
    await chooseFormula("Ohm's law");
    await chooseFormula("Newton's second law");
    expect(getButton('Acceleration: 5 m/s²')).toBeOnTheScreen();
  });
});

test('leaving the calculator keeps its inputs', async () => {
  await openAccelerationForm({ Mass: '70' });
  await pressButton('Back');
  await openTool('Calculator');
  expect(getField('Mass')).toHaveDisplayValue('70');
});
