import { fireEvent, screen } from '@testing-library/react-native';
import { createCalculationDraft } from '../fixtures/records';
import {
  advanceTime,
  createSeededRepository,
  dispatchEvent,
  fillFields,
  focusField,
  getButton,
  getField,
  openTab,
  pressButton,
  queryButton,
  readUserData,
  renderApp,
  restartApp,
  runAccessibilityAction,
  selectRadio,
  swipeRow,
} from './appDriver';
import { openAccelerationForm } from './calculatorDriver';

async function openHistory(...draftOverrides) {
  const repository = await createSeededRepository(store =>
    Promise.all(
      draftOverrides.map(overrides => store.addCalculation(createCalculationDraft(overrides))),
    ),
  );
  await renderApp({ repository });
  await openTab('History');
  return repository;
}

function listRowTitles() {
  return screen
    .queryAllByLabelText(/^Actions for /)
    .map(button => button.props.accessibilityLabel.replace('Actions for ', ''));
}

test('a fresh install shows the empty state', async () => {
  await openHistory();
  expect(screen.getByText('No saved calculations yet')).toBeOnTheScreen();
});

describe('saving', () => {
  async function openSaveDialog() {
    const services = await openAccelerationForm({ 'Net force': '10', Mass: '2' });
    await pressButton('Save');
    return services;
  }

  test('leads to History, with the formula name as the default title', async () => {
    await openSaveDialog();
    await pressButton('Save');
    expect(getButton(/^Newton's second law, a = 5 m\/s²/)).toBeOnTheScreen();
  });

  test.each(['</script>', '\\href{a}{b}', '__proto__', 'constructor', '🚀 مرحبا'])(
    'keeps the title %s as text after a restart',
    async title => {
      const services = await openSaveDialog();
      await fillFields({ Title: title });
      await pressButton('Save');
      await restartApp(services);
      await openTab('History');
      expect(screen.getByText(title)).toBeOnTheScreen();
    },
  );

  test('a double tap saves once', async () => {
    const { repository } = await openSaveDialog();
    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    await dispatchEvent(saveButton, 'press');
    expect((await readUserData(repository)).calculations).toHaveLength(1);
  });

  test.each([
    ['  ', 'Enter a title'],
    ['x'.repeat(61), 'Use 60 characters or fewer'],
  ])('refuses the title "%s"', async (title, message) => {
    await openSaveDialog();
    await fillFields({ Title: title });
    await pressButton('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a failed write shows a toast and keeps the typed title', async () => {
    const { repository } = await openSaveDialog();
    repository.shouldFailWrites = true;
    await fillFields({ Title: 'Trolley' });
    await pressButton('Save');
    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(getField('Title')).toHaveDisplayValue('Trolley');
  });
});

describe('reopening', () => {
  test('restores the inputs, the units and the unknown', async () => {
    await openHistory({});
    await pressButton(/^Trolley/);
    expect(getField('Mass')).toHaveDisplayValue('2000');
    expect(getButton('Unit for mass: g, gram')).toBeOnTheScreen();
    expect(getButton('Acceleration: 500 cm/s²')).toBeOnTheScreen();
  });

  test.each([
    ['Update', [250]],
    ['Save as new', [250, 500]],
  ])('"%s" stores the results %j', async (buttonName, expectedResults) => {
    const repository = await openHistory({});
    await pressButton(/^Trolley/);
    await fillFields({ Mass: '4000' });
    await pressButton('Save');
    await pressButton(buttonName);
    const { calculations } = await readUserData(repository);
    expect(calculations.map(calculation => calculation.result)).toEqual(expectedResults);
  });

  test('a saved result can be inserted into a field', async () => {
    await openHistory({}, { title: 'Lift', result: 120, results: [120] });
    await pressButton(/^Trolley/);
    await selectRadio('Solve for net force');
    await focusField('Acceleration');
    await pressButton('Insert a value for acceleration');
    await pressButton('Lift, 120 cm/s²');
    expect(getButton('Net force: 2.4 N')).toBeOnTheScreen();
  });

  test('a record whose formula and unit were removed still shows its result', async () => {
    await openHistory({ formulaId: 'removed-formula', resultUnitId: 'Gal' });
    expect(screen.getByText('a = 500 Gal')).toBeOnTheScreen();
  });

  test('an input whose unit was removed reopens as an empty field', async () => {
    await openHistory({
      inputs: { F: { value: 10, unitId: 'N' }, m: { value: 2, unitId: 'removed' } },
    });
    await pressButton(/^Trolley/);
    expect(screen.getByText('Enter the mass to see a result')).toBeOnTheScreen();
  });
});

test('renaming changes the title', async () => {
  await openHistory({});
  await pressButton('Actions for Trolley');
  await pressButton('Rename');
  await fillFields({ Title: 'Sledge' });
  await pressButton('Rename');
  expect(listRowTitles()).toEqual(['Sledge']);
});

describe('deleting', () => {
  test('undo restores a swiped row in its position', async () => {
    await openHistory({ title: 'C' }, { title: 'B' }, { title: 'A' });
    await swipeRow('B');
    expect(listRowTitles()).toEqual(['A', 'C']);
    await pressButton('Undo');
    expect(listRowTitles()).toEqual(['A', 'B', 'C']);
  });

  test('a short swipe deletes nothing', async () => {
    await openHistory({});
    await swipeRow('Trolley', -40);
    expect(listRowTitles()).toEqual(['Trolley']);
  });

  test('the row actions delete the stored record at once', async () => {
    const repository = await openHistory({});
    await pressButton('Actions for Trolley');
    await pressButton('Delete');
    expect((await readUserData(repository)).calculations).toEqual([]);
  });

  test('the accessibility action deletes the row', async () => {
    await openHistory({});
    await runAccessibilityAction(getButton(/^Trolley/), 'Delete');
    expect(listRowTitles()).toEqual([]);
  });

  test('two deletions show two Undo buttons', async () => {
    await openHistory({ title: 'B' }, { title: 'A' });
    await swipeRow('A');
    await swipeRow('B');
    expect(screen.getAllByText('Undo')).toHaveLength(2);
  });

  test('an Undo toast expires after 5 seconds', async () => {
    await openHistory({});
    await swipeRow('Trolley');
    await advanceTime(4900);
    expect(getButton('Undo')).toBeOnTheScreen();
    await advanceTime(200);
    expect(queryButton('Undo')).toBeNull();
  });

  test('each Undo toast has its own timeout', async () => {
    await openHistory({ title: 'B' }, { title: 'A' });
    await swipeRow('A');
    await advanceTime(4900);
    await swipeRow('B');
    await advanceTime(4900);
    expect(screen.getAllByText('Undo')).toHaveLength(1);
  });

  test('a failed deletion restores the row', async () => {
    const repository = await openHistory({});
    repository.shouldFailWrites = true;
    await swipeRow('Trolley');
    expect(listRowTitles()).toEqual(['Trolley']);
  });
});
