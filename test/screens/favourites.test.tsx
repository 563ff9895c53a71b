import { screen } from '@testing-library/react-native';
import {
  createSeededRepository,
  getButton,
  openTab,
  openTool,
  pressButton,
  renderApp,
  typeQuery,
} from './appDriver';

async function starSpeedOfLight() {
  await renderApp();
  await openTool('Constants');
  await pressButton('Add Speed of light in vacuum to Favourites');
  await pressButton('Back');
  await openTab('Favourites');
}

test('lists a starred constant', async () => {
  await starSpeedOfLight();
  expect(getButton(/^Speed of light in vacuum,/)).toBeOnTheScreen();
});

test('unstarring the last favourite shows the empty state', async () => {
  await starSpeedOfLight();
  await pressButton('Remove Speed of light in vacuum from Favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('undo restores an unstarred favourite', async () => {
  await starSpeedOfLight();
  await pressButton('Remove Speed of light in vacuum from Favourites');
  await pressButton('Undo');
  expect(getButton(/^Speed of light in vacuum,/)).toBeOnTheScreen();
});

test('lists a formula that was starred on its detail screen', async () => {
  await renderApp();
  await typeQuery('ohms law');
  await pressButton(/^Ohm's law:/);
  await pressButton("Add Ohm's law to Favourites");
  await pressButton('Back');
  await openTab('Favourites');
  expect(getButton(/^Ohm's law:/)).toBeOnTheScreen();
});

test('omits a favourite that has left the catalogue', async () => {
  await renderApp({
    repository: await createSeededRepository(store =>
      store.addFavourite('formula', 'removed-formula'),
    ),
  });
  await openTab('Favourites');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});
