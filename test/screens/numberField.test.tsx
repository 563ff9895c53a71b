import { screen } from '@testing-library/react-native';
import {
  dispatchEvent,
  fillFields,
  focusField,
  getButton,
  getField,
  pressButton,
  queryButton,
  selectRadio,
} from './appDriver';
import { chooseFormula, openAccelerationForm } from './calculatorDriver';

async function pressKeys(...names) {
  for (const name of names) await pressButton(name);
}

describe('the keypad', () => {
  test('types scientific notation', async () => {
    await openAccelerationForm({ Mass: '1', 'Net force': '' });
    await pressKeys('6', 'Decimal point', '5', /^EXP/, 'Minus', '9');
    expect(screen.getByText('6.5e-9 m/s²')).toBeOnTheScreen();
  });

  test.each([
    [{ start: 2, end: 2 }, ['7', '7'], '127734'],
    [{ start: 2, end: 2 }, ['Backspace'], '134'],
    [{ start: 0, end: 0 }, ['Backspace'], '1234'],
    [{ start: 1, end: 3 }, ['Backspace'], '14'],
    [{ start: 1, end: 3 }, ['9'], '194'],
    [{ start: 1, end: 1 }, [/^AC/], ''],
  ])('with the selection %j in 1234, the keys %p give "%s"', async (selection, keys, expected) => {
    await openAccelerationForm({ Mass: '1234' });
    await dispatchEvent(getField('Mass'), 'selectionChange', { nativeEvent: { selection } });
    await pressKeys(...keys);
    expect(getField('Mass')).toHaveDisplayValue(expected);
  });

  test.each([
    [['1', '0'], '10'],
    [['Multiply', '2'], '9.80665×2'],
  ])('in a prefilled field, the keys %p give "%s"', async (keys, expected) => {
    await openAccelerationForm({});
    await chooseFormula('Weight');
    await focusField('Acceleration due to gravity');
    await pressKeys(...keys);
    expect(getField('Acceleration due to gravity')).toHaveDisplayValue(expected);
  });

  test('types the decimal separator of the device', async () => {
    await openAccelerationForm({ Mass: '' }, { getDecimalSeparator: () => ',' });
    await pressKeys('1', 'Decimal comma', '5');
    expect(getField('Mass')).toHaveDisplayValue('1,5');
  });

  test('types the separator that the form parses after a locale change', async () => {
    const getDecimalSeparator = jest.fn(() => '.');
    await openAccelerationForm({}, { getDecimalSeparator });
    getDecimalSeparator.mockReturnValue(',');
    await fillFields({ 'Net force': '3', Mass: '' });
    await pressKeys('1', /^Decimal /, '5', '0', '0');
    expect(getButton('Acceleration: 2 m/s²')).toBeOnTheScreen();
  });

  test('Next moves to the following field', async () => {
    await openAccelerationForm({ 'Net force': '10' });
    await pressKeys('Next', '2');
    expect(getField('Mass')).toHaveDisplayValue('2');
  });

  test.each(['Done', 'Hide keypad'])('%s closes it', async keyName => {
    await openAccelerationForm({ Mass: '2' });
    await pressButton(keyName);
    expect(queryButton('Backspace')).toBeNull();
  });

  test('closes when its field becomes the unknown', async () => {
    await openAccelerationForm({ Mass: '2' });
    await selectRadio('Solve for mass');
    expect(queryButton('Backspace')).toBeNull();
  });
});

test('arithmetic shows its value beneath the field', async () => {
  await openAccelerationForm({ Mass: '0.3/2' });
  expect(screen.getByText('= 0.15')).toBeOnTheScreen();
});

test('the line of the value stays while arithmetic is unfinished', async () => {
  await openAccelerationForm({ Mass: '' });
  await pressKeys('1', 'Divide', '2', 'Multiply');
  expect(screen.getByText('= …')).toBeOnTheScreen();
});

test('a long number shows its rounded value beneath the field', async () => {
  await openAccelerationForm({ Mass: '3.9728917142978577e-19' });
  expect(screen.getByText('= 3.97289e-19')).toBeOnTheScreen();
});

test('text that is not a number is marked and kept', async () => {
  await openAccelerationForm({ Mass: '12kg' });
  expect(screen.getByText('This isn’t a number')).toBeOnTheScreen();
  expect(getField('Mass')).toHaveDisplayValue('12kg');
});

test('an unfinished number is marked only after leaving the field', async () => {
  await openAccelerationForm({ Mass: '6.67e-' });
  expect(screen.queryByText('This number isn’t finished')).toBeNull();
  await focusField('Net force');
  expect(screen.getByText('This number isn’t finished')).toBeOnTheScreen();
});

test.each([
  ['Use 1.5', '2 m/s²'],
  ['Use 1500', '0.002 m/s²'],
])('for the ambiguous 1,500, "%s" gives %s', async (buttonName, expected) => {
  await openAccelerationForm({ 'Net force': '3', Mass: '1,500' });
  await pressButton(buttonName);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
