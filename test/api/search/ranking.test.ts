import * as catalog from '../../../src/api/catalog';
import { searchCatalog } from '../../../src/api/search';
// Model-written queries, each model-labelled with one formula that answers it.
import formulaIdsByQuery from './homeworkQueries.json';

test.each([
  ['formula', catalog.listFormulas()],
  ['constant', catalog.listConstants()],
  ['element', catalog.listElements().map(({ symbol, name }) => ({ id: symbol, name }))],
  ['body', catalog.listBodies()],
  ['greek-letter', catalog.listGreekLetters()],
])('every %s is the first result for its own name', (kind, records) => {
  const outrankedRecords = records.filter(
    ({ id, name }) => searchCatalog(name, { kind })[0]?.id !== id,
  );
  expect(outrankedRecords.map(record => record.name)).toEqual([]);
});

test('every formula is found by its own expression', () => {
  const missedFormulas = catalog
    .listFormulas()
    .filter(
      ({ id, expression }) => !searchCatalog(expression).some(reference => reference.id === id),
    );
  expect(missedFormulas.map(formula => formula.id)).toEqual([]);
});

test('97% of homework queries have their formula among the first five', () => {
  const cases = Object.entries(formulaIdsByQuery);
  const answeredCases = cases.filter(([query, formulaId]) =>
    searchCatalog(query, { kind: 'formula' })
      .slice(0, 5)
      .some(reference => reference.id === formulaId),
  );
  expect(answeredCases.length / cases.length).toBeGreaterThanOrEqual(0.97);
});
