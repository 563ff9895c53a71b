import { Keyboard } from 'react-native';
import { dispatchEvent, fillFields, focusField, getField, openTool, pressButton, renderApp } from '../appDriver';
import { openAccelerationForm } from '../calculatorDriver';

beforeEach(() => {
  jest.spyOn(Keyboard, 'isVisible');
  jest.spyOn(Keyboard, 'dismiss');
});

afterEach(() => {
  Keyboard.isVisible.mockRestore();
  Keyboard.dismiss.mockRestore();
});

test('a late selection event does not reorder the digits', async () => {
  await openAccelerationForm({ Mass: '' });
  await pressButton('1');
  await pressButton('2');
  await dispatchEvent(getField('Mass'), 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
  await pressButton('3');
  expect(getField('Mass')).toHaveDisplayValue('123');
});

test('moving from an expression to a number field dismisses the system keyboard', async () => {
  await renderApp();
  await openTool('Solver');
  await fillFields({ Equation: 'sin(x) = 1' });
  Keyboard.isVisible.mockReturnValue(true);
  Keyboard.dismiss.mockClear();
  await focusField('Search from');
  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});
