import { screen } from '@testing-library/react-native';
import {
  createSeededRepository,
  dispatchEvent,
  openTool,
  pressButton,
  renderApp,
  typeQuery,
} from './appDriver';

function listRecentTitles() {
  return screen
    .queryAllByLabelText(/, recent$/)
    .map(card => card.props.accessibilityLabel.replace(', recent', ''));
}

test.each([
  ['Formulas', 'Formulas'],
  ['Calculator', "Newton's second law"],
  ['Constants', 'Constants'],
  ['Converter', 'Converter'],
  ['Graphs', 'Graphs'],
  ['Solver', 'Solver'],
  ['Periodic Table', 'Periodic Table'],
  ['Solar System', 'Solar System'],
  ['Greek Alphabet', 'Greek Alphabet'],
])('the %s tile opens "%s"', async (label, heading) => {
  await renderApp();
  await openTool(label);
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

describe('search', () => {
  function listShowMoreButtons() {
    return screen.queryAllByRole('button', { name: /^Show \d+ more/ });
  }

  test('groups the matches by kind', async () => {
    await renderApp();
    await typeQuery('mercury');
    expect(screen.getByRole('heading', { name: 'Elements' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Solar System' })).toBeOnTheScreen();
  });

  test('opens Constants with the chosen constant first', async () => {
    await renderApp();
    await typeQuery('bohr radius');
    await pressButton(/^Bohr radius,/);
    expect(screen.getAllByHintText('Copies the value')[0]).toHaveAccessibleName(/^Bohr radius/);
  });

  test('collapses an expanded section when the query changes', async () => {
    await renderApp();
    await typeQuery('energy');
    const collapsedSectionCount = listShowMoreButtons().length;
    await typeQuery('energ');
    await dispatchEvent(listShowMoreButtons()[0], 'press');
    await typeQuery('energy');
    expect(listShowMoreButtons()).toHaveLength(collapsedSectionCount);
  });

  test('finds a tool by what it does', async () => {
    await renderApp();
    await typeQuery('quadratic');
    await openTool('Solver');
    expect(screen.getByRole('heading', { name: 'Solver' })).toBeOnTheScreen();
  });

  test('without matches, offers to clear the search', async () => {
    await renderApp();
    await typeQuery('qqqqzz');
    await pressButton('Clear search');
    expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  });
});

describe('Recent', () => {
  async function renderWithRecentItems(...items) {
    const repository = await createSeededRepository(store =>
      Promise.all(items.map(item => store.addRecentItem(...item))),
    );
    await renderApp({ repository });
  }

  test('holds the last five opened items of any kind', async () => {
    await renderWithRecentItems(
      ['unit', 'eV'],
      ['constant', 'h'],
      ['element', 'Fe'],
      ['body', 'mars'],
      ['greek-letter', 'psi'],
    );
    await openTool('Calculator');
    await pressButton('Back');
    expect(listRecentTitles()).toEqual([
      "Newton's second law",
      'Psi',
      'Mars',
      'Iron',
      'Planck constant',
    ]);
  });

  test('moves a reopened item to the front without a duplicate', async () => {
    await renderWithRecentItems(['formula', 'ohms-law'], ['constant', 'h']);
    await pressButton("Ohm's law, recent");
    await pressButton('Back');
    expect(listRecentTitles()).toEqual(["Ohm's law", 'Planck constant']);
  });

  test('omits an item that has left the catalogue', async () => {
    await renderWithRecentItems(['formula', 'removed-formula']);
    expect(screen.queryByText('Recent')).toBeNull();
  });
});
