import { fireEvent, screen } from '@testing-library/react-native';
import { createPlotDraft } from '../fixtures/records';
import {
  advanceTime,
  dispatchEvent,
  fillFields,
  focusField,
  getButton,
  getField,
  getLastPageMessage,
  pressButton,
  queryButton,
  selectRadio,
} from './appDriver';
import { openNewPlot, openStoredPlot, readPlots } from './graphsDriver';

const BRACKET_ERROR = 'Position 6: A closing bracket is missing';
const SAMPLES_ERROR = 'Samples: Use a whole number from 50 to 2000';

describe('validation', () => {
  test.each([
    [{ 'Expression in x': 'sin(x' }, BRACKET_ERROR],
    [{ 'Expression in x': '' }, 'Enter an expression'],
    [{ 'From x': '' }, 'From x: Enter a number'],
    [{ 'From x': 'abc' }, 'From x: This isn’t a number'],
    [{ 'From x': '10' }, 'To x: Use a number greater than “From x”'],
    [{ 'From x': '1', 'To x': '1+1e-14' }, 'To x: This range is too narrow to draw'],
    [{ Samples: '49' }, SAMPLES_ERROR],
    [{ Samples: '2001' }, SAMPLES_ERROR],
    [{ Title: 'a'.repeat(61) }, 'Use 60 characters or fewer'],
  ])('refuses to save %j and says "%s"', async (texts, message) => {
    const services = await openNewPlot({ 'Expression in x': 'x', ...texts });
    await pressButton('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readPlots(services)).toEqual([]);
  });

  test('gives each invalid field of the row its own message', async () => {
    await openNewPlot({ 'From x': '', 'To x': '1e999', Samples: '2.5' });
    await pressButton('Save');
    expect(screen.getAllByText(/^(From x|To x|Samples): /)).toHaveLength(3);
  });

  test('shows a parse error on the chart, not under the field, while typing', async () => {
    await openNewPlot({ 'Expression in x': 'sin(x' });
    expect(screen.getByText('A closing bracket is missing (position 6)')).toBeOnTheScreen();
    expect(screen.queryByText(BRACKET_ERROR)).toBeNull();
  });

  test('shows a parse error under the field after the field is left', async () => {
    await openNewPlot({ 'Expression in x': 'sin(x' });
    await focusField('From x');
    expect(screen.getByText(BRACKET_ERROR)).toBeOnTheScreen();
  });

  test('offers both readings of an ambiguous number', async () => {
    await openNewPlot({ 'Expression in x': 'x', 'To x': '1,500' });
    await pressButton('Use 1500');
    expect(getLastPageMessage().viewport.x.max).toBe(1500);
  });
});

describe('saving', () => {
  test('stores every field', async () => {
    const services = await openNewPlot({
      'Expression in x': 'cos(x)',
      'To x': '2π',
      Samples: '50',
      Title: ' Cosine ',
    });
    await selectRadio('Teal');
    await pressButton('Save');
    expect(await readPlots(services)).toMatchObject([
      {
        title: 'Cosine',
        expression: 'cos(x)',
        xMin: -10,
        xMax: 2 * Math.PI,
        samples: 50,
        colour: 'teal',
      },
    ]);
  });

  test('saves once on a double tap', async () => {
    const services = await openNewPlot({ 'Expression in x': 'x' });
    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(await readPlots(services)).toHaveLength(1);
  });

  test('updates a stored plot in place', async () => {
    const services = await openStoredPlot();
    await fillFields({ 'To x': '20' });
    await pressButton('Save');
    expect(await readPlots(services)).toMatchObject([createPlotDraft({ xMax: 20 })]);
  });

  test('changes a default title along with the expression', async () => {
    const services = await openStoredPlot({ title: 'sin(x)' });
    await fillFields({ 'Expression in x': 'cos(x)' });
    await pressButton('Save');
    expect(await readPlots(services)).toMatchObject([{ title: 'cos(x)' }]);
  });

  test('reports a failed write', async () => {
    const services = await openNewPlot({ 'Expression in x': 'x^2' });
    services.repository.shouldFailWrites = true;
    await pressButton('Save');
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  });

  test('keeps the form after a failed write, so that a retry saves it', async () => {
    const services = await openNewPlot({ 'Expression in x': 'x^2' });
    services.repository.shouldFailWrites = true;
    await pressButton('Save');
    services.repository.shouldFailWrites = false;
    await pressButton('Save');
    expect(await readPlots(services)).toMatchObject([{ expression: 'x^2' }]);
  });
});

describe('a plot stored with another decimal separator', () => {
  const COMMA_PLOT = { expression: '1,500x', decimalSeparator: ',', xMax: 2 };

  test('is parsed with its own separator', async () => {
    await openStoredPlot(COMMA_PLOT);
    expect(getLastPageMessage().segments[0].at(-1)).toEqual({ x: 2, y: 3 });
  });

  test('keeps its separator when another field is saved', async () => {
    const services = await openStoredPlot(COMMA_PLOT);
    await selectRadio('Green');
    await pressButton('Save');
    expect(await readPlots(services)).toMatchObject([{ ...COMMA_PLOT, colour: 'green' }]);
  });
});

describe('leaving', () => {
  test('does not ask without changes', async () => {
    await openStoredPlot();
    await pressButton('Back');
    expect(queryButton('Save')).toBeNull();
    expect(getButton('Add')).toBeOnTheScreen();
  });

  test('keeps the text on Keep editing', async () => {
    await openNewPlot({ 'Expression in x': 'x^2' });
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getField('Expression in x')).toHaveDisplayValue('x^2');
  });

  test('saves nothing on Discard', async () => {
    await openNewPlot({ 'Expression in x': 'x^2' });
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByText('No saved plots yet — tap Add')).toBeOnTheScreen();
  });

  test('asks on the native back gesture', async () => {
    await openNewPlot({ 'Expression in x': 'x^2' });
    const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    await dispatchEvent(guardedScreen, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
