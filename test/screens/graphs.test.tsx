import { screen } from '@testing-library/react-native';
import {
  listThumbnailStrokes,
  MAX_STROKE_COUNT,
  THUMBNAIL_WIDTH,
} from '../../src/screens/graphs/thumbnailStrokes';
import {
  dispatchEvent,
  fillFields,
  getButton,
  getField,
  openTool,
  pressButton,
  queryButton,
  restartApp,
  swipeRow,
} from './appDriver';
import { openGraphs, openNewPlot, readPlots, SINE_PLOT } from './graphsDriver';

describe('the list', () => {
  test('starts with the empty prompt', async () => {
    await openGraphs([]);
    expect(screen.getByText('No saved plots yet — tap Add')).toBeOnTheScreen();
  });

  test('shows a saved plot under its expression', async () => {
    await openNewPlot({ 'Expression in x': 'sin(x)', 'From x': '0', 'To x': '6.283' });
    await pressButton('Save');
    expect(getButton('sin(x), x from 0 to 6.283')).toBeOnTheScreen();
  });

  test('keeps a saved plot after a restart', async () => {
    const services = await openNewPlot({ 'Expression in x': 'sin(x)' });
    await fillFields({ 'From x': '0', 'To x': '6.283' });
    await pressButton('Save');
    await restartApp(services);
    await openTool('Graphs');
    expect(getButton('sin(x), x from 0 to 6.283')).toBeOnTheScreen();
  });

  test('prints the range with the separator of the device', async () => {
    await openGraphs([SINE_PLOT], { getDecimalSeparator: () => ',' });
    expect(screen.getByText('sin(x) · 0 to 6,283')).toBeOnTheScreen();
  });

  test('prints enough digits to distinguish the ends of a narrow range', async () => {
    await openGraphs([{ ...SINE_PLOT, xMin: 1, xMax: 1.00000001 }]);
    expect(screen.getByText('sin(x) · 1 to 1.00000001')).toBeOnTheScreen();
  });

  test('renames a plot', async () => {
    const services = await openGraphs([SINE_PLOT]);
    await pressButton('Actions for One cycle');
    await pressButton('Rename');
    await dispatchEvent(getField('Title'), 'changeText', 'Sine');
    await pressButton('Rename');
    expect(await readPlots(services)).toMatchObject([{ ...SINE_PLOT, title: 'Sine' }]);
  });

  test('deletes a swiped plot', async () => {
    const services = await openGraphs([SINE_PLOT]);
    await swipeRow('One cycle');
    expect(queryButton(/^One cycle/)).toBeNull();
    expect(await readPlots(services)).toEqual([]);
  });

  test('restores a deleted plot on Undo', async () => {
    await openGraphs([SINE_PLOT]);
    await swipeRow('One cycle');
    await pressButton('Undo');
    expect(getButton(/^One cycle/)).toBeOnTheScreen();
  });
});

describe('listThumbnailStrokes', () => {
  function listStrokes(expression) {
    return listThumbnailStrokes({ ...SINE_PLOT, expression, xMin: -5, xMax: 5 });
  }

  test('draws a straight line with one stroke', () => {
    expect(listStrokes('2x + 1')).toHaveLength(1);
  });

  test.each(['sin(200x)', 'tan(100x)', '1e300 x^3', '6.6e-34'])(
    'limits the stroke count of %s',
    expression => {
      const strokeCount = listStrokes(expression).length;
      expect(strokeCount).toBeGreaterThan(0);
      expect(strokeCount).toBeLessThanOrEqual(MAX_STROKE_COUNT);
    },
  );

  test('draws no stroke across a pole', () => {
    const crossingStrokes = listStrokes('1/x').filter(
      ({ centre, length, angle }) =>
        Math.abs(centre.x - THUMBNAIL_WIDTH / 2) < (length / 2) * Math.cos(angle),
    );
    expect(crossingStrokes).toEqual([]);
  });

  test.each(['sqrt(-1 - x^2)', 'sin(x'])('draws nothing for %s', expression => {
    expect(listStrokes(expression)).toEqual([]);
  });
});
