import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  dispatchEvent,
  fillFields,
  getButton,
  getField,
  getLastPageMessage,
  longPressButton,
  openTab,
  openTool,
  pressButton,
  queryButton,
  readUserData,
  renderApp,
  restartApp,
  selectRadio,
  swipeRow,
} from './appDriver';

async function openSolver(serviceOverrides) {
  const services = await renderApp(serviceOverrides);
  await openTool('Solver');
  return services;
}

async function enterEquation(equation, serviceOverrides) {
  const services = await openSolver(serviceOverrides);
  await fillFields({ Equation: equation });
  return services;
}

async function enterSystem(equations) {
  const services = await openSolver();
  await selectRadio('System');
  for (const [index, equation] of equations.entries()) {
    if (index >= 2) await pressButton('Add equation');
    await fillFields({ [`Equation ${index + 1}`]: equation });
  }
  return services;
}

describe('algebraic mode', () => {
  test.each([
    ['x^2+1=0', '0 ± 1i'],
    ['x^3 - 2x^2 + x = 2', '1 real root, 2 complex roots'],
    ['(t - 3)^2 = 0', 'double root'],
    ['x + 1 = x', 'This equation has no solution'],
    ['2(x + 1) = 2x + 2', 'True for every value'],
    ['x = sin(30)', 'Angles are in radians'],
    ['sin(50x) = 0', 'There are more roots than are listed here.'],
    ['x/sin(6x^2) = 2', 'The search stopped early, so there may be more roots.'],
    ['x = sin(1e20)', 'An angle here is too large to give an accurate answer'],
    ['sin(x) = 2', 'No solution from -10 to 10'],
    ['x + y = 1', /^This has 2 unknowns \(x, y\)/],
    ['x^21 = 1', 'The highest power that can be solved is 20'],
    ['2sinx = 1', /^Position 2: “sinx” isn’t a known name/],
  ])('%s shows %s', async (equation, expected) => {
    await enterEquation(equation);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('reports an unfinished equation only after its field is left', async () => {
    await enterEquation('2(x + 1');
    expect(screen.queryByText(/closing bracket/)).toBeNull();
    await pressButton('Hide keyboard');
    expect(screen.getByText('Position 8: A closing bracket is missing')).toBeOnTheScreen();
  });

  test('keeps the last preview while the equation is unfinished', async () => {
    await enterEquation('x^2 = 4');
    await fillFields({ Equation: 'x^2 = 4 +' });
    expect(getLastPageMessage().blocks).toEqual([{ latexLines: ['x^2 = 4'] }]);
  });

  test('copies the full value of a root', async () => {
    const { clipboard } = await enterEquation('3x = 1');
    await longPressButton(/^1 real root/);
    await pressButton(/^Copy/);
    expect(clipboard.copiedTexts).toEqual(['0.3333333333333333']);
  });

  test('keeps the full values open when the keyboard hides', async () => {
    await enterEquation('3x = 1');
    await pressButton(/^1 real root/);
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    expect(screen.getByText('0.3333333333333333')).toBeOnTheScreen();
  });

  test('searches the edited range', async () => {
    await enterEquation('sin(x) = 1');
    await fillFields({ 'Search from': '0', 'Search to': '2π' });
    expect(getButton('1 real root · from 0 to 6.28319: 1.5708')).toBeOnTheScreen();
  });

  test('marks a range that ends before it starts', async () => {
    await enterEquation('sin(x) = 1');
    await fillFields({ 'Search from': '20' });
    expect(screen.getByText(/The range must end after it starts/)).toBeOnTheScreen();
  });

  test('solves an example with the decimal separator of the device', async () => {
    await openSolver({ getDecimalSeparator: () => ',' });
    await pressButton(/^20t − 4,9t/);
    expect(screen.getByText('3,09139')).toBeOnTheScreen();
  });

  test('keeps the equation while the other mode is shown', async () => {
    await enterEquation('2x +');
    await selectRadio('System');
    await selectRadio('Algebraic');
    expect(getField('Equation')).toHaveDisplayValue('2x +');
  });
});

describe('system mode', () => {
  test.each([
    [['x + 2y = 3', '2x + 4y = 6'], /no unique solution/],
    [['x + y = 1', 'x + y = 2'], /no values fit/],
    [['x + y + z = 1', 'x = y'], /fewer equations than unknowns/],
    [['x + y = 1'], 'Enter equation 2'],
    [['x + y = 2', 'x y = 1'], /^Equation 2 isn’t linear/],
    [['I1 = I2 + I3', 'I2 = 2', 'I3 = 0.5'], '2.5'],
  ])('%j shows %s', async (equations, expected) => {
    await enterSystem(equations);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('offers no fifth row', async () => {
    await enterSystem(['a = 1', 'b = 2', 'c = 3', 'd = 4']);
    expect(queryButton('Add equation')).toBeNull();
  });

  test('solves the remaining rows after one is removed', async () => {
    await enterSystem(['x + y = 9', 'x + y = 4', 'x - y = 2']);
    await pressButton('Remove equation 2');
    expect(screen.getByText('5.5')).toBeOnTheScreen();
  });
});

describe('recent entries', () => {
  test.each([
    ['submitting', () => dispatchEvent(getField('Equation'), 'submitEditing')],
    ['hiding the keyboard', () => pressButton('Hide keyboard')],
    ['clearing', () => pressButton('Clear')],
    ['changing the mode', () => selectRadio('System')],
    ['going back', () => pressButton('Back')],
  ])('%s stores the entry', async (_action, leaveField) => {
    const { repository } = await enterEquation('x^2 = 4');
    await leaveField();
    expect((await readUserData(repository)).solverEntries).toMatchObject([
      { mode: 'algebraic', input: 'x^2 = 4', resultText: 'x = -2 or 2' },
    ]);
  });

  test('an invalid equation is not stored', async () => {
    const { repository } = await enterEquation('x^2 =');
    await pressButton('Hide keyboard');
    expect((await readUserData(repository)).solverEntries).toEqual([]);
  });

  test('a system reloads in its own mode after a restart', async () => {
    const services = await enterSystem(['x + y = 3', 'x - y = 1']);
    await pressButton('Hide keyboard');
    await restartApp(services);
    await openTool('Solver');
    await pressButton(/^x \+ y = 3/);
    expect(getField('Equation 2')).toHaveDisplayValue('x - y = 1');
  });

  test('an entry keeps its meaning after the decimal separator changes', async () => {
    const services = await enterEquation('x = 1.500');
    await pressButton('Hide keyboard');
    await restartApp({ ...services, getDecimalSeparator: () => ',' });
    await openTool('Solver');
    await pressButton(/^x = 1\.500/);
    expect(screen.getByText('1,5')).toBeOnTheScreen();
  });

  test('an entry reloads with its search range', async () => {
    const services = await enterEquation('sin(x) = 1');
    await fillFields({ 'Search from': '0', 'Search to': '2' });
    await pressButton('Done');
    await restartApp(services);
    await openTool('Solver');
    await pressButton(/^sin\(x\) = 1/);
    expect(getField('Search to')).toHaveDisplayValue('2');
  });

  test('an entry follows the significant figures setting', async () => {
    await enterEquation('3x = 1');
    await pressButton('Back');
    await openTab('Settings');
    await pressButton('Fewer significant figures');
    await openTab('Home');
    await openTool('Solver');
    expect(getButton('3x = 1, x = 0.33333')).toBeOnTheScreen();
  });

  test('reloading an entry first stores the equation that it replaces', async () => {
    await enterEquation('2x = 4');
    await pressButton('Clear');
    await fillFields({ Equation: '3x = 9' });
    await pressButton(/^2x = 4/);
    expect(getButton('3x = 9, x = 3')).toBeOnTheScreen();
  });

  test('Undo restores a deleted entry', async () => {
    await enterEquation('2x = 4');
    await pressButton('Hide keyboard');
    await swipeRow('2x = 4');
    expect(queryButton(/^2x = 4/)).toBeNull();
    await pressButton('Undo');
    expect(getButton(/^2x = 4/)).toBeOnTheScreen();
  });

  test('a failed write shows a toast', async () => {
    const { repository } = await enterEquation('2x = 4');
    repository.shouldFailWrites = true;
    await pressButton('Hide keyboard');
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  });
});
