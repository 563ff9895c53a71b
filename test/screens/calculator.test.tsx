import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  dispatchEvent,
  fillFields,
  getButton,
  getField,
  getLastPageMessage,
  getWebView,
  longPressButton,
  openTool,
  pressButton,
  renderApp,
  restartApp,
  selectRadio,
  typeQuery,
} from './appDriver';
import { chooseFormula, openAccelerationForm } from './calculatorDriver';

describe('solving', () => {
  test('gives 5 m/s² for F = 10 N and m = 2 kg, starting from the formula detail', async () => {
    await renderApp();
    await typeQuery("Newton's second law");
    await pressButton(/^Newton's second law:/);
    await pressButton('Solve');
    await selectRadio('Solve for acceleration');
    await fillFields({ 'Net force': '10', Mass: '2' });
    expect(screen.getByText('5 m/s²')).toBeOnTheScreen();
  });

  test('shows an inline error and no result for a negative mass', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '−2' });
    expect(screen.getByText('Mass can’t be less than 0 kg')).toBeOnTheScreen();
    expect(screen.getByText('Check the mass to see a result')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('reports a bound in the chosen unit, while other fields are still empty', async () => {
    await openAccelerationForm({});
    await chooseFormula('Ideal gas law');
    await pressButton(/^Unit for .*temperature/);
    await selectRadio(/^°C/);
    await dispatchEvent(getField(/temperature$/i), 'changeText', '-300');
    expect(screen.getByText(/can’t be less than [-−]273\.15 °C$/)).toBeOnTheScreen();
  });

  test.each([
    [{ 'Net force': '10', Mass: '0' }, 'The result is undefined for these values'],
    [{ 'Net force': '1e300', Mass: '1e-300' }, 'The result is too large or too small to calculate'],
    [{ 'Net force': '0', Mass: '0' }, 'Any value fits these inputs'],
    [{ 'Net force': '10' }, 'Enter the mass to see a result'],
  ])('for %j says "%s"', async (texts, message) => {
    await openAccelerationForm(texts);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  describe('a quadratic unknown', () => {
    async function solveForTime(displacement) {
      await openAccelerationForm({});
      await chooseFormula('Displacement with constant acceleration');
      await selectRadio(/^Solve for time/);
      await fillFields({
        Displacement: displacement,
        'Initial velocity': '20',
        Acceleration: '-9.8',
      });
    }

    test('lists both roots', async () => {
      await solveForTime('15');
      expect(getButton(/2 solutions: 0\.990242 s; 3\.09139 s/)).toBeOnTheScreen();
    });

    test('says when no root is real', async () => {
      await solveForTime('100');
      expect(screen.getByText('No real solution for these values')).toBeOnTheScreen();
    });
  });

  test('announces the result once typing pauses', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '2' });
    await advanceTime(1000);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Acceleration: 5 m/s²',
    );
  });
});

describe('switching the unknown', () => {
  test('carries the result into its field at full precision', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '3' });
    await selectRadio('Solve for mass');
    expect(getField('Acceleration')).toHaveDisplayValue('3.3333333333333335');
  });

  test('keeps typed arithmetic after switching away and back', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '0.3/7' });
    await selectRadio('Solve for mass');
    await selectRadio('Solve for acceleration');
    expect(getField('Mass')).toHaveDisplayValue('0.3/7');
  });
});

describe('units', () => {
  test('a typed number keeps its digits in the new unit', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '2' });
    await pressButton(/^Unit for mass/);
    await selectRadio(/^g, gram/);
    expect(screen.getByText('5000 m/s²')).toBeOnTheScreen();
  });

  test('a default value is converted to the new unit', async () => {
    await openAccelerationForm({ Mass: '2' });
    await chooseFormula('Weight');
    await pressButton(/^Unit for .*: m\/s²/);
    await selectRadio(/^ft\/s²/);
    expect(screen.getByText('19.6133 N')).toBeOnTheScreen();
  });

  test('an empty field follows the unit of the same quantity', async () => {
    await openAccelerationForm({});
    await chooseFormula("Newton's law of gravitation");
    await pressButton(/^Unit for first mass/);
    await selectRadio(/^g, gram/);
    expect(getButton('Unit for second mass: g, gram')).toBeOnTheScreen();
  });

  test('clearing the values keeps the units', async () => {
    await openAccelerationForm({ Mass: '2' });
    await pressButton(/^Unit for mass/);
    await selectRadio(/^g, gram/);
    await pressButton('Clear values');
    expect(getButton('Unit for mass: g, gram')).toBeOnTheScreen();
  });

  test('the result sheet shows the value in each unit and applies the choice', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '2' });
    await pressButton(/^Result unit/);
    await selectRadio('ft/s², foot per second squared, 16.4042');
    expect(screen.getByText('16.4042 ft/s²')).toBeOnTheScreen();
  });
});

test('a long press on the result offers the full value to copy', async () => {
  const { clipboard } = await openAccelerationForm({ 'Net force': '10', Mass: '3' });
  await longPressButton('Acceleration: 3.33333 m/s²');
  await pressButton('Copy 3.3333333333333335 m/s²');
  expect(clipboard.copiedTexts).toEqual(['3.3333333333333335']);
});

describe('the working', () => {
  test('is typeset in the math page', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '2' });
    expect(getLastPageMessage().blocks[0]).toEqual({
      heading: { text: 'Rearrange for', latex: 'a' },
      latexLines: ['a = \\frac{F}{m}'],
    });
  });

  test('is shown as text when the page fails to load', async () => {
    await openAccelerationForm({ 'Net force': '10', Mass: '2' });
    await dispatchEvent(getWebView(), 'error');
    expect(screen.getByText(/Rearrange for a\s+a = F\/m/)).toBeOnTheScreen();
  });

  test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'is sent to a new page after %s',
    async eventName => {
      await openAccelerationForm({ 'Net force': '10', Mass: '2' });
      const lastMessage = getLastPageMessage();
      await dispatchEvent(getWebView(), eventName);
      expect(getWebView().props.postedMessages).toEqual([lastMessage]);
    },
  );
});

describe('starting points', () => {
  test('the example fills an empty form', async () => {
    await openAccelerationForm({});
    await pressButton('Try an example');
    expect(getButton('Save')).toBeEnabled();
  });

  test('clearing the values empties the fields', async () => {
    await openAccelerationForm({ Mass: '2' });
    await pressButton('Clear values');
    expect(getField('Mass')).toHaveDisplayValue('');
  });

  test('the Home tile opens the most recent formula after a restart', async () => {
    const services = await openAccelerationForm({});
    await chooseFormula('Kinetic energy');
    await restartApp(services);
    await openTool('Calculator');
    expect(screen.getByRole('heading', { name: 'Kinetic energy' })).toBeOnTheScreen();
  });
});
