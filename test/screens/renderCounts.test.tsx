import { screen } from '@testing-library/react-native';
import { encodeRecords } from '../api/storage/support';
import { createFakeRepository } from '../fakes/repository';
import { createCalculationDraft } from '../fixtures/records';
import { advanceTime, openTab, openTool, pressButton, renderApp } from './appDriver';
import { openAccelerationForm } from './calculatorDriver';

const MAX_MOUNTED_ROW_COUNT = 30;
const mockRenderedIds = new Set();

/** Wraps a component in React's Profiler, which records `getId(props)` on each commit. */
function mockProfileExport(modulePath, exportName, getId) {
  const { Profiler } = jest.requireActual('react');
  const actualModule = jest.requireActual(modulePath);
  const Component = actualModule[exportName];
  return {
    ...actualModule,
    [exportName]: props => (
      <Profiler id={getId(props)} onRender={id => mockRenderedIds.add(id)}>
        <Component {...props} />
      </Profiler>
    ),
  };
}

// Every key, row and button is a Touchable.
jest.mock('../../src/components/controls/Touchable', () =>
  mockProfileExport('../../src/components/controls/Touchable', 'Touchable', props => props.label),
);
jest.mock('../../src/components/inputs/Field', () =>
  mockProfileExport('../../src/components/inputs/Field', 'Field', props => `${props.label} field`),
);

async function listRenderedIds(buttonName) {
  await advanceTime(1000);
  mockRenderedIds.clear();
  await pressButton(buttonName);
  return [...mockRenderedIds];
}

test('typing re-renders its own field and no other', async () => {
  await openAccelerationForm({ 'Net force': '10', Mass: '2' });
  const renderedIds = await listRenderedIds('5');
  expect(renderedIds.filter(id => id.endsWith(' field'))).toEqual(['Mass field']);
});

test('typing does not re-render the keypad', async () => {
  await openAccelerationForm({ 'Net force': '10', Mass: '2' });
  const renderedIds = await listRenderedIds('5');
  expect(renderedIds).toContain('Mass field');
  expect(renderedIds).not.toContain('Backspace');
});

test.each([
  ['Formulas', 'Average velocity'],
  ['Constants', 'Planck constant'],
])('starring in %s re-renders only that star', async (tool, name) => {
  await renderApp();
  await openTool(tool);
  expect(await listRenderedIds(`Add ${name} to Favourites`)).toEqual([
    `Remove ${name} from Favourites`,
  ]);
});

test.each(['Formulas', 'Constants'])('%s mounts only its first rows', async tool => {
  await renderApp();
  await openTool(tool);
  await advanceTime(1000);
  expect(screen.getAllByLabelText(/ to Favourites$/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('History mounts only the first of 2,000 rows', async () => {
  const timestamp = '2027-01-09T10:00:00.000Z';
  const records = Array.from({ length: 2000 }, (_, index) =>
    createCalculationDraft({ id: `id-${index}`, createdAt: timestamp, updatedAt: timestamp }),
  );
  await renderApp({
    repository: createFakeRepository({ calculations: encodeRecords(records) }),
  });
  await openTab('History');
  await advanceTime(1000);
  expect(screen.getAllByText('Trolley').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
