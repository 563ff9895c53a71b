import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  advanceTime,
  dispatchEvent,
  getButton,
  openTool,
  pressButton,
  renderApp,
  runAccessibilityAction,
  selectRadio,
  typeQuery,
} from './appDriver';

async function openPeriodicTable(serviceOverrides = {}) {
  await renderApp(serviceOverrides);
  await openTool('Periodic Table');
  // Each frame mounts at least one more of the 18 columns.
  for (let frameIndex = 0; frameIndex < 18; frameIndex++) await advanceTime(16);
}

function listSymbols(labelPattern = /, number \d+, /) {
  return screen
    .queryAllByLabelText(labelPattern)
    .map(cell => cell.props.accessibilityLabel.split(', ')[1]);
}

describe('the table', () => {
  test('reads a cell aloud as name, number and category', async () => {
    await openPeriodicTable();
    expect(getButton('Iron, Fe, number 26, Transition metal')).toBeOnTheScreen();
  });

  test('shows the number, symbol and category of a cell as text', async () => {
    await openPeriodicTable();
    expect(screen.getByLabelText(/^Iron,/)).toHaveTextContent('26FeTransition');
  });

  test('marks a predicted category', async () => {
    await openPeriodicTable();
    expect(screen.getByLabelText(/^Oganesson,.*\(predicted\)$/)).toHaveTextContent(/gas\*$/);
  });

  test('mounts the visible columns first', async () => {
    await renderApp();
    fireEvent.press(screen.getByLabelText(/^Periodic Table,/));
    expect(listSymbols(/^(Hydrogen|Helium),/)).toEqual(['H']);
  });

  test('mounts all 118 elements within a few frames', async () => {
    await openPeriodicTable();
    expect(listSymbols()).toHaveLength(118);
  });

  test('does not render cells again when it scrolls', async () => {
    await openPeriodicTable();
    const initialProps = screen.getByLabelText(/^Iron,/).props;
    const scrollEvent = { nativeEvent: { contentOffset: { x: 400, y: 0 } } };
    await dispatchEvent(screen.getByTestId('table-columns'), 'scroll', scrollEvent);
    expect(screen.getByLabelText(/^Iron,/).props).toBe(initialProps);
  });

  test('opens the pressed element', async () => {
    await openPeriodicTable();
    await pressButton(/^Gold,/);
    expect(screen.getByRole('heading', { name: 'Gold' })).toBeOnTheScreen();
  });

  test('highlights the chosen category', async () => {
    await openPeriodicTable();
    await selectRadio('Halogen');
    expect(listSymbols(/, highlighted$/)).toEqual(['F', 'Cl', 'Br', 'I', 'At', 'Ts']);
  });

  test('scrolls through an accessibility action of the overview', async () => {
    await openPeriodicTable();
    await runAccessibilityAction(screen.getByLabelText(/^Overview/), 'Show the p-block');
    const [{ x }] = ScrollView.prototype.scrollTo.mock.calls.findLast(([offset]) => 'x' in offset);
    expect(screen.getByLabelText(/^Oxygen,/)).toHaveStyle({ left: x });
  });
});

describe('the list', () => {
  test('opens from the header', async () => {
    await openPeriodicTable();
    await pressButton('Show as a list');
    expect(screen.getByText('Hydrogen')).toBeOnTheScreen();
  });

  test('is the default for large text', async () => {
    await openPeriodicTable({ useFontScale: () => 2 });
    expect(screen.getByRole('heading', { name: 'Period 1' })).toBeOnTheScreen();
  });

  test('shows only the chosen category', async () => {
    await openPeriodicTable({ useFontScale: () => 2 });
    await selectRadio('Alkali metal');
    expect(listSymbols()).toEqual(['Li', 'Na', 'K', 'Rb', 'Cs', 'Fr']);
  });
});

describe('search', () => {
  async function searchElements(query) {
    await renderApp();
    await openTool('Periodic Table');
    await pressButton('Search');
    await typeQuery(query);
  }

  test.each([
    ['tungs', 'W'],
    ['aluminum', 'Al'],
    ['fe', 'Fe'],
    ['In', 'In'],
    ['as', 'As'],
    ['i', 'I'],
    ['1', 'H'],
    ['79', 'Au'],
  ])('for "%s" lists %s first', async (query, expected) => {
    await searchElements(query);
    expect(listSymbols()[0]).toBe(expected);
  });

  test('says when nothing matches', async () => {
    await searchElements('119');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('returns to the table when cancelled', async () => {
    await searchElements('gold');
    await pressButton('Cancel search');
    expect(screen.getByLabelText('Overview of the whole table')).toBeOnTheScreen();
  });
});
