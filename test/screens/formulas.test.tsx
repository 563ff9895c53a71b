import { screen } from '@testing-library/react-native';
import {
  getButton,
  getLastPageMessage,
  openTool,
  pressButton,
  queryButton,
  renderApp,
  selectRadio,
  typeQuery,
} from './appDriver';

beforeEach(async () => {
  await renderApp();
  await openTool('Formulas');
});

test('a row is spoken from the meanings of its variables', async () => {
  await typeQuery('F=ma');
  expect(
    getButton("Newton's second law: net force equals mass times acceleration"),
  ).toBeOnTheScreen();
});

test('a topic chip filters the list', async () => {
  await selectRadio('Optics');
  expect(getButton(/^Snell's law:/)).toBeOnTheScreen();
  expect(queryButton(/^Average velocity:/)).toBeNull();
});

test('a search that matches only other topics offers to widen it', async () => {
  await selectRadio('Mechanics');
  await typeQuery('snell');
  await pressButton('Search all topics');
  expect(getButton(/^Snell's law:/)).toBeOnTheScreen();
});

describe('the detail screen', () => {
  beforeEach(async () => {
    await typeQuery('law of gravitation');
    await pressButton(/^Newton's law of gravitation:/);
  });

  test('typesets the formula', () => {
    expect(getLastPageMessage().blocks[0].latexLines[0]).toMatch(/^F = .*r\^2/);
  });

  test('lists each variable with its meaning and SI unit', () => {
    expect(screen.getByLabelText('F: Gravitational force, newton')).toBeOnTheScreen();
  });

  test('lists the related constants', () => {
    expect(getButton(/^Gravitational constant, 6\.67430/)).toBeOnTheScreen();
  });
});
