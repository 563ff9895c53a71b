import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { DARK_COLORS } from '../../src/components/theme/tokens';
import {
  createSeededRepository,
  dispatchEvent,
  fillFields,
  getButton,
  getLastPageMessage,
  openTab,
  openTool,
  pressButton,
  queryButton,
  readUserData,
  renderApp,
  restartApp,
  selectRadio,
} from './appDriver';

async function openSettings(serviceOverrides = {}) {
  const services = await renderApp(serviceOverrides);
  await openTab('Settings');
  return services;
}

describe('appearance', () => {
  test('applies to the status bar at once', async () => {
    await openSettings();
    await selectRadio('Dark');
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  test('applies to the bundled pages', async () => {
    await openSettings();
    await selectRadio('Dark');
    await openTab('Home');
    await openTool('Calculator');
    expect(getLastPageMessage().colors.text).toBe(DARK_COLORS.onSurface);
  });

  test('persists after a restart', async () => {
    const services = await openSettings();
    await selectRadio('Dark');
    await restartApp(services);
    expect(screen.getByText('Joulekit')).toHaveStyle({ color: DARK_COLORS.onSurface });
  });

  test('is rolled back, with a toast, when the write fails', async () => {
    const { repository } = await openSettings();
    repository.shouldFailWrites = true;
    await selectRadio('Dark');
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  });
});

describe('significant figures', () => {
  test('update the sample', async () => {
    await openSettings();
    await pressButton('More significant figures');
    expect(screen.getByText('π shows as 3.141593')).toBeOnTheScreen();
  });

  test('apply to results', async () => {
    await openSettings();
    await pressButton('Fewer significant figures');
    await openTab('Home');
    await openTool('Converter');
    await fillFields({ 'From electronvolt': '1' });
    expect(screen.getByText('1.6022e-19 J')).toBeOnTheScreen();
  });

  test.each([
    [3, 'Fewer significant figures'],
    [10, 'More significant figures'],
  ])('stop at %i', async (sigFigs, buttonName) => {
    await openSettings({
      repository: await createSeededRepository(store => store.updateSettings({ sigFigs })),
    });
    expect(getButton(buttonName)).toBeDisabled();
  });
});

test('names the decimal separator of the device', async () => {
  await openSettings({ getDecimalSeparator: () => ',' });
  expect(screen.getByText('Comma (1,5)')).toBeOnTheScreen();
});

describe('clearing all data', () => {
  async function openConfirmation() {
    const repository = await createSeededRepository(async store => {
      await store.addFavourite('constant', 'c');
      await store.addFavourite('constant', 'h');
      await store.updateSettings({ theme: 'dark' });
    });
    await renderApp({ repository });
    await openTab('Favourites');
    await pressButton('Remove Planck constant from Favourites');
    await openTab('Settings');
    await pressButton(/^Clear all my data/);
    return repository;
  }

  test('removes nothing when cancelled', async () => {
    const repository = await openConfirmation();
    await pressButton('Cancel');
    expect((await readUserData(repository)).favourites).toHaveLength(1);
  });

  test('leaves the app as freshly installed', async () => {
    const repository = await openConfirmation();
    await pressButton('Clear everything');
    expect(repository.values.size).toBe(0);
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  test('removes a pending undo', async () => {
    await openConfirmation();
    await pressButton('Clear everything');
    expect(queryButton('Undo')).toBeNull();
  });

  test('says so when it fails', async () => {
    const repository = await openConfirmation();
    repository.shouldFailWrites = true;
    await pressButton('Clear everything');
    expect(screen.getByText(/couldn’t be cleared/)).toBeOnTheScreen();
  });
});

describe('about', () => {
  test('the source link opens the repository', async () => {
    const { linkOpener } = await openSettings();
    await dispatchEvent(screen.getByRole('link'), 'press');
    expect(linkOpener.openedUrls).toEqual(['https://github.com/joulekit/joulekit']);
  });

  test.each(['offline', 'failed'])('the source link says "no connection" when %s', async status => {
    const { linkOpener } = await openSettings();
    linkOpener.status = status;
    await dispatchEvent(screen.getByRole('link'), 'press');
    expect(screen.getByText(/no connection/)).toBeOnTheScreen();
  });

  test('credits the data sources with their years', async () => {
    await openSettings();
    await pressButton('Licence and data sources');
    expect(screen.getByLabelText(/constants · 2022, .*CODATA/is)).toBeOnTheScreen();
  });

  test.each([
    [/^Joulekit/, /^Permission is hereby granted, free of charge/],
    [/^Inter/, /The Inter Project Authors/],
  ])('shows the licence text of %s', async (rowName, expectedText) => {
    await openSettings();
    await pressButton('Licence and data sources');
    await pressButton(rowName);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
