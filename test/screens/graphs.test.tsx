import { screen } from '@testing-library/react-native';
import { createPlotDraft } from '../fixtures/records';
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
import { openGraphs, openNewPlot, readPlots } from './graphsDriver';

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
    await openGraphs([createPlotDraft()], { getDecimalSeparator: () => ',' });
    expect(screen.getByText('sin(x) · 0 to 6,283')).toBeOnTheScreen();
  });

  test('prints enough digits to distinguish the ends of a narrow range', async () => {
    await openGraphs([createPlotDraft({ xMin: 1, xMax: 1.00000001 })]);
    expect(screen.getByText('sin(x) · 1 to 1.00000001')).toBeOnTheScreen();
  });

  test('renames a plot', async () => {
    const services = await openGraphs([createPlotDraft()]);
    await pressButton('Actions for One cycle');
    await pressButton('Rename');
    await dispatchEvent(getField('Title'), 'changeText', 'Sine');
    await pressButton('Rename');
    expect(await readPlots(services)).toMatchObject([createPlotDraft({ title: 'Sine' })]);
  });

  test('deletes a swiped plot', async () => {
    const services = await openGraphs([createPlotDraft()]);
    await swipeRow('One cycle');
    expect(queryButton(/^One cycle/)).toBeNull();
    expect(await readPlots(services)).toEqual([]);
  });

  test('restores a deleted plot on Undo', async () => {
    await openGraphs([createPlotDraft()]);
    await swipeRow('One cycle');
    await pressButton('Undo');
    expect(getButton(/^One cycle/)).toBeOnTheScreen();
  });
});
