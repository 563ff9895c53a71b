import * as catalog from '../../../src/api/catalog';

describe.each([
  ['findFormula', 'newtons-second-law', "Newton's second law"],
  ['findConstant', 'G', 'Gravitational constant'],
  ['findUnit', 'eV', 'electronvolt'],
  ['findElement', 'Fe', 'Iron'],
  ['findBody', 'titan', 'Titan'],
  ['findGreekLetter', 'lambda', 'Lambda'],
])('%s', (functionName, id, name) => {
  test(`returns the record of "${id}"`, () => {
    expect(catalog[functionName](id).name).toBe(name);
  });

  test.each(['', 'removed', '__proto__', 'constructor'])(
    'returns undefined for "%s"',
    unknownId => {
      expect(catalog[functionName](unknownId)).toBeUndefined();
    },
  );
});

test.each([
  ['getFormula', 'formulaId'],
  ['getConstant', 'constantId'],
  ['getUnit', 'unitId'],
  ['getElement', 'symbol'],
  ['getBody', 'bodyId'],
])('%s names an unknown %s in its error', (functionName, parameterName) => {
  expect(() => catalog[functionName]('removed')).toThrow(`${parameterName} "removed"`);
});

test('findFormula returns the objects that listFormulas holds', () => {
  const copies = catalog
    .listFormulas()
    .filter(formula => catalog.findFormula(formula.id) !== formula);
  expect(copies).toEqual([]);
});
