import { act, fireEvent, screen } from '@testing-library/react-native';
import { getButton, openTool, pressButton, renderApp } from './appDriver';

async function openMars(serviceOverrides) {
  const services = await renderApp(serviceOverrides);
  await openTool('Solar System');
  await pressButton(/^Mars, /);
  return services;
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

describe('pressing a value', () => {
  test.each([
    ['.', '6.4169e23'],
    [',', '6,4169e23'],
  ])('copies it with the decimal separator "%s"', async (separator, expectedText) => {
    const copyText = jest.fn();
    await openMars({ getDecimalSeparator: () => separator, clipboard: { copyText } });
    await pressButton(/^Mass, /);
    expect(copyText).toHaveBeenCalledWith(expectedText);
  });

  test('shows a toast', async () => {
    await openMars();
    await pressButton(/^Surface gravity, /);
    expect(screen.getByText(/^Copied 3\.713/)).toBeOnTheScreen();
  });
});

describe('links between bodies', () => {
  test('a planet opens its moon', async () => {
    await openMars();
    await pressButton(/^Phobos, /);
    expect(getHeading('Phobos')).toBeOnTheScreen();
  });

  test('a moon opens its planet', async () => {
    await renderApp();
    await openTool('Solar System');
    await pressButton(/^Phobos, /);
    await pressButton(/^Mars, /);
    expect(getHeading('Mars')).toBeOnTheScreen();
  });

  test('Back returns from a moon to the planet that opened it', async () => {
    await openMars();
    await pressButton(/^Phobos, /);
    await pressButton('Back');
    expect(getHeading('Mars')).toBeOnTheScreen();
  });

  test('round trips do not grow the stack', async () => {
    await openMars();
    for (const name of [/^Phobos, /, /^Mars, /, /^Sun, /, /^Mars, /]) await pressButton(name);
    await pressButton('Back');
    expect(getHeading('Solar System')).toBeOnTheScreen();
  });

  test('a double tap pushes one screen', async () => {
    await openMars();
    const row = getButton(/^Phobos, /);
    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });
    await pressButton('Back');
    expect(getHeading('Mars')).toBeOnTheScreen();
  });
});
