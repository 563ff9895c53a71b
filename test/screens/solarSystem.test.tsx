import { screen } from '@testing-library/react-native';
import { getDataVersion, listBodies } from '../../src/api/catalog';
import { buildOverviewSections } from '../../src/screens/bodies/bodyHierarchy';
import { MOON_COUNT_DATE } from '../../src/screens/bodies/bodyProperties';
import {
  getButton,
  openFirstResult,
  openTool,
  pressButton,
  renderApp,
  typeQuery,
} from './appDriver';

function listOverviewIds() {
  return buildOverviewSections().flatMap(section => section.items.map(body => body.id));
}

describe('the Solar System list', () => {
  test('contains every body once', () => {
    expect(listOverviewIds().sort()).toEqual(
      listBodies()
        .map(body => body.id)
        .sort(),
    );
  });

  test('puts each moon after its planet', () => {
    expect(listOverviewIds().join(' ')).toContain('earth moon mars phobos deimos jupiter io');
  });

  test('names the parent of a nested moon for a screen reader', async () => {
    await renderApp();
    await openTool('Solar System');
    expect(getButton('Phobos, Moon of Mars, 7.65-hour orbit')).toBeOnTheScreen();
  });

  test('shows the parent of a moon as text at a large font scale', async () => {
    await renderApp({ useFontScale: () => 2 });
    await openTool('Solar System');
    expect(screen.getByText('Moon of Earth')).toBeOnTheScreen();
  });

  test('opens the pressed body', async () => {
    await renderApp();
    await openTool('Solar System');
    await pressButton(/^Mars, /);
    expect(screen.getByText('Fourth planet from the Sun')).toBeOnTheScreen();
  });

  test('dates the moon counts as the dataset does', () => {
    expect(getDataVersion('bodies').sources).toContain(`NASA moon counts as of ${MOON_COUNT_DATE}`);
  });
});

describe('searching Home for "Titan"', () => {
  test('opens the moon from the first result', async () => {
    await openFirstResult('Titan');
    expect(screen.getByRole('heading', { name: 'Titan' })).toBeOnTheScreen();
  });

  test('adds the opened moon to Recent', async () => {
    await openFirstResult('Titan');
    await pressButton('Back');
    await typeQuery('');
    expect(getButton('Titan, recent')).toBeOnTheScreen();
  });

  test('captions the result with its planet', async () => {
    await renderApp();
    await typeQuery('Titan');
    expect(getButton('Titan, Moon of Saturn')).toBeOnTheScreen();
  });
});
