import fc from 'fast-check';
import {
  formatFullNumber,
  formatNumber,
  formatReferenceNumber,
  formatSuperscript,
  parseNumber,
} from '../../../src/api/numbers';
import { FUZZ_PARAMETERS } from '../expression/arbitraries';

const separators = fc.constantFrom('.', ',');
const finiteValues = fc.oneof(
  fc.double({ min: -1e308, max: 1e308, noNaN: true }),
  fc.integer({ min: -2e6, max: 2e6 }).map(integer => integer / 1000),
  fc.integer().map(integer => integer / 8),
);

describe('formatNumber', () => {
  test.each([
    [1.602176634e-19, 6, '1.60218e-19'],
    [0.1 + 0.2, 10, '0.3'],
    [120000, 6, '120000'],
    [999999.7, 6, '1e6'],
    [-1234567, 6, '-1.23457e6'],
    [0.000099999, 3, '0.0001'],
    [0.0000999, 3, '9.99e-5'],
    [2.675, 3, '2.68'],
    [-0, 6, '0'],
  ])('prints %d to %i figures as %s', (value, sigFigs, expected) => {
    expect(formatNumber(value, { sigFigs, decimalSeparator: '.' })).toBe(expected);
  });

  test('prints text that parses back to within the rounding', () => {
    fc.assert(
      fc.property(
        finiteValues,
        fc.integer({ min: 3, max: 10 }),
        separators,
        (value, sigFigs, decimalSeparator) => {
          const parsed = parseNumber(
            formatNumber(value, { sigFigs, decimalSeparator }),
            decimalSeparator,
          );
          return (
            parsed.status === 'ok' &&
            Math.abs(parsed.value - value) <= Math.abs(value) * 10 ** (1 - sigFigs)
          );
        },
      ),
      FUZZ_PARAMETERS,
    );
  });
});

describe('formatFullNumber', () => {
  test.each([
    [0.1 + 0.2, '0,30000000000000004'],
    [299792458, '299792458'],
    [6.02214076e23, '6,02214076e23'],
  ])('prints %d as %s', (value, expected) => {
    expect(formatFullNumber(value, ',')).toBe(expected);
  });
});

describe('formatReferenceNumber', () => {
  test.each([
    ['6.67430e-11', '6.67430 × 10⁻¹¹'],
    ['1.0e+05', '1.0 × 10⁵'],
    [299792458, '299 792 458'],
    [6371, '6371'],
    ['96485.33212', '96 485.33212'],
    [-1.5e30, '−1.5 × 10³⁰'],
  ])('prints %s as %s', (digits, expected) => {
    expect(formatReferenceNumber(digits, '.')).toBe(expected.replaceAll(' ', '\u00a0'));
  });
});

test.each([formatFullNumber, formatReferenceNumber])(
  '%p prints text that parses back exactly',
  format => {
    fc.assert(
      fc.property(finiteValues, separators, (value, separator) => {
        const parsed = parseNumber(format(value, separator), separator);
        return parsed.status === 'ok' && parsed.value === value;
      }),
      FUZZ_PARAMETERS,
    );
  },
);

describe('formatSuperscript', () => {
  test('raises digits and signs', () =>
    expect(formatSuperscript('-1234567890')).toBe('⁻¹²³⁴⁵⁶⁷⁸⁹⁰'));
});
