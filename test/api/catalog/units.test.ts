import { findUnit, getUnit, listUnits, listUnitsInCategory } from '../../../src/api/catalog';
import { getRelativeError, listDuplicates } from './assertionHelpers';
import { parseUnitDimension } from './dimensions';

const units = listUnits();
const categories = [...new Set(units.map(unit => unit.category))];

/** Splits "lb/ft3" into lb to the power 1 and ft to the power −3. */
function listFactors(unitId) {
  return unitId.split('/').flatMap((product, productIndex) =>
    [...product.matchAll(/([A-Za-z_]+)(\d)?/g)].map(([, id, exponent = '1']) => ({
      id,
      exponent: productIndex === 0 ? Number(exponent) : -Number(exponent),
    })),
  );
}

test('each id is unique', () => {
  expect(listDuplicates(units.map(unit => unit.id))).toEqual([]);
});

test('each factor is positive', () => {
  expect(units.filter(unit => !(unit.factorToBase > 0))).toEqual([]);
});

test('only Celsius and Fahrenheit temperatures have an offset', () => {
  const offsetUnits = units.filter(unit => unit.offsetToBase !== 0);
  expect(offsetUnits.map(unit => unit.id)).toEqual(['degC', 'degF']);
});

test('no label or name has ASCII notation', () => {
  expect(units.filter(({ label, name }) => /[_^*]|[a-z]\d/.test(`${label} ${name}`))).toEqual([]);
});

describe.each(categories)('category %s', category => {
  const categoryUnits = listUnitsInCategory(category);

  test('starts with its base unit', () => {
    expect(categoryUnits[0]).toMatchObject({ factorToBase: 1, offsetToBase: 0 });
  });

  test('has a coherent SI unit as its base', () => {
    expect(() => parseUnitDimension(categoryUnits[0].id)).not.toThrow();
  });

  test('has distinct labels', () => {
    expect(listDuplicates(categoryUnits.map(unit => unit.label))).toEqual([]);
  });
});

const compoundUnits = units.filter(
  ({ id }) => /[*/23]/.test(id) && listFactors(id).every(factor => findUnit(factor.id)),
);

test.each(compoundUnits)('the factor of $id follows from its parts', unit => {
  const expected = listFactors(unit.id).reduce(
    (product, { id, exponent }) => product * getUnit(id).factorToBase ** exponent,
    1,
  );
  expect(getRelativeError(unit.factorToBase, expected)).toBeLessThan(1e-14);
});
