import fc from 'fast-check';
import { listUnits, listUnitsInCategory } from '../../../src/api/catalog';
import { convertUnit } from '../../../src/api/units';
import { FUZZ_PARAMETERS } from '../expression/arbitraries';

const unitPairs = fc
  .constantFrom(...listUnits())
  .chain(source =>
    fc.tuple(fc.constant(source), fc.constantFrom(...listUnitsInCategory(source.category))),
  );

function getConvertedValue(value: number, fromUnitId: string, toUnitId: string) {
  const result = convertUnit(value, fromUnitId, toUnitId);
  return result.status === 'ok' ? result.value : NaN;
}

describe('convertUnit', () => {
  describe.each([
    [1, 'ft', 12, 'in'],
    [72, 'km/h', 20, 'm/s'],
    [1, 'atm', 760, 'Torr'],
    [180, 'deg', Math.PI, 'rad'],
    [1, 'eV', 1.602176634e-19, 'J'],
    [1, 'lbf', 4.4482216152605, 'N'],
    [0.1, 'degC', 273.25, 'K'],
    [32, 'degF', 0, 'degC'],
    [98.6, 'degF', 37, 'degC'],
    [-459.67, 'degF', 0, 'K'],
    [-273.15, 'degC', 0, 'degR'],
    [491.67, 'degR', 32, 'degF'],
    [1e-20, 'K', 1.8e-20, 'degR'],
    [10, 'delta_degC', 18, 'delta_degF'],
    [1e300, 'Mpc', 1e303, 'kpc'],
  ])('%d %s and %d %s', (first, firstUnitId, second, secondUnitId) => {
    test('converts forwards exactly', () =>
      expect(getConvertedValue(first, firstUnitId, secondUnitId)).toBe(second));
    test('converts backwards exactly', () =>
      expect(getConvertedValue(second, secondUnitId, firstUnitId)).toBe(first));
  });

  test('restores a typed value after conversion by a factor of many digits', () => {
    const values = Array.from({ length: 1000 }, (_, index) => index / 100);
    const converted = values.map(value => getConvertedValue(value, 'kg*m/s', 'MeV/c'));
    expect(converted.map(value => getConvertedValue(value, 'MeV/c', 'kg*m/s'))).toEqual(values);
  });

  test('returns the value unchanged for the same unit', () => {
    expect(getConvertedValue(0.1 + 0.2, 'degF', 'degF')).toBe(0.1 + 0.2);
  });

  test.each([
    [-273.150001, 'degC', 'degF', 'below-absolute-zero'],
    [-1e-20, 'K', 'K', 'below-absolute-zero'],
    [-300, 'delta_degC', 'delta_K', 'ok'],
    [1e308, 'km', 'm', 'overflow'],
    [1e-320, 'fm', 'km', 'overflow'],
  ])('gives %d %s in %s the status %s', (value, fromUnitId, toUnitId, status) => {
    expect(convertUnit(value, fromUnitId, toUnitId).status).toBe(status);
  });

  test('throws for units of different categories', () => {
    expect(() => convertUnit(1, 'J', 'N*m')).toThrow('differ in category');
  });

  test('returns a typed value exactly after a round trip', () => {
    fc.assert(
      fc.property(unitPairs, fc.integer({ min: 0, max: 9_999_999 }), ([source, target], digits) => {
        const converted = getConvertedValue(digits / 1000, source.id, target.id);
        return getConvertedValue(converted, target.id, source.id) === digits / 1000;
      }),
      FUZZ_PARAMETERS,
    );
  });

  test('keeps a full-precision value within rounding after a round trip', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 500, max: 1e30, noNaN: true }),
        unitPairs,
        (value, [source, target]) => {
          const restored = getConvertedValue(
            getConvertedValue(value, source.id, target.id),
            target.id,
            source.id,
          );
          return Math.abs(restored / value - 1) <= 8 * Number.EPSILON;
        },
      ),
      FUZZ_PARAMETERS,
    );
  });
});
