import fc from 'fast-check';
import { parseNumber } from '../../../src/api/numbers';
import { createExpressionText, FUZZ_PARAMETERS, randomText } from '../expression/arbitraries';

const LITERALS: [string, number][] = [
  ['9.81', 9.81],
  ['9,81', 9.81],
  [',5', 0.5],
  ['5,', 5],
  ['+5', 5],
  ['−0', 0],
  ['0,125', 0.125],
  ['1234,567', 1234.567],
  ['-6,67E-11', -6.67e-11],
  ['6.674 30 e-11', 6.6743e-11],
  ['3x10^8', 3e8],
  ['3 X 10^8', 3e8],
  ['3*10**8', 3e8],
  ['3·10⁸', 3e8],
  ['1.6 × 10⁻¹⁹', 1.6e-19],
  ['1.6x10^(-19)', 1.6e-19],
  ['299 792 458', 299792458],
  ['299,792,458', 299792458],
  ['1.234.567,5', 1234567.5],
  ["1'234.5", 1234.5],
  ['1,23,45,678', 12345678],
  ['１２', 12],
  ['۱۲', 12],
];
const ARITHMETIC: [string, number][] = [
  ['0.3/2', 0.15],
  ['2π', 2 * Math.PI],
  ['2pi', 2 * Math.PI],
  ['(35−20)÷3', 5],
  ['sqrt(16)', 4],
  ['10^-3', 0.001],
  ['1/2×10^3', 0.0005],
  ['0.1+0.2-0.3', 0],
  ['0.1*3-0.3', 0],
  ['1000.1-1000', 0.1],
  ['3e-34-1e-34', 2e-34],
  ['(-8)^(1/3)', -2],
  ['1,500/3,000', 0.5],
];

describe('parseNumber', () => {
  test.each(LITERALS)('reads the literal %s', (text, value) => {
    expect(parseNumber(text, '.')).toEqual({ status: 'ok', value, isArithmetic: false });
  });

  test.each(ARITHMETIC)('evaluates %s', (text, value) => {
    expect(parseNumber(text, '.')).toEqual({ status: 'ok', value, isArithmetic: true });
  });

  test.each(['', ' \u00a0'])('reads "%s" as empty', text => {
    expect(parseNumber(text, '.')).toEqual({ status: 'empty' });
  });

  test.each([
    ['1,500', '.', [1.5, 1500], ['1.5', '1500']],
    ['1.234', ',', [1.234, 1234], ['1,234', '1234']],
    ['-1,500', '.', [-1500, -1.5], ['-1500', '-1.5']],
    ['12,742×10^3', '.', [12742, 12742000], ['12.742×10^3', '12742×10^3']],
    ['1,500 + 2,250', '.', [3.75, 3750], ['1.5 + 2.25', '1500 + 2250']],
  ] as const)('offers both readings of %s', (text, separator, candidates, replacements) => {
    expect(parseNumber(text, separator)).toEqual({
      status: 'ambiguous',
      reason: 'separator',
      candidates,
      replacements,
    });
  });

  describe.each([
    ['incomplete', ['-', '.', '5e', '6.67e-', '2×', '3x10^', '(3+4', '299 79', '1,500+']],
    [
      'not-a-number',
      ['abc', '12kg', '12m', 'e*2', '2e^3', '1.2.3', '3)', '2 3456', 'Infinity', 'NaN', '1=1'],
    ],
    ['overflow', ['1e999', '1e308*10', '1e308+1e308', '9^9^9^9', '1/exp(1000)']],
    ['underflow', ['1e-999', '1e-200*1e-200']],
    ['undefined', ['1/0', '1/(1/0)', '√-1', 'tan(π/2)', '1/(0.1+0.2-0.3)']],
  ])('the reason %s', (reason, texts) => {
    test.each(texts)('applies to %s', text => {
      expect(parseNumber(text, '.')).toEqual({ status: 'invalid', reason });
    });
  });

  test.each([...LITERALS, ...ARITHMETIC])('reports no prefix of %s as not a number', text => {
    const results = Array.from(text, (_, length) => parseNumber(text.slice(0, length), '.'));
    expect(results).not.toContainEqual({ status: 'invalid', reason: 'not-a-number' });
  });

  test('refuses a megabyte', () => {
    expect(parseNumber('1'.repeat(1e6), '.')).toEqual({ status: 'invalid', reason: 'too-long' });
  });

  test('returns only finite values for any text', () => {
    const texts = fc.oneof(
      randomText,
      createExpressionText(['0', '2', '1,500', '1e300', '1e-300', 'π']),
    );
    fc.assert(
      fc.property(texts, fc.constantFrom('.', ','), (text, separator) => {
        const result = parseNumber(text, separator);
        if (result.status === 'ambiguous') return result.candidates.every(Number.isFinite);
        return result.status !== 'ok' || Number.isFinite(result.value);
      }),
      FUZZ_PARAMETERS,
    );
  });
});

test.each([
  ['1.602e-19', ',', 1.602e-19],
  ['6,022 × 10²³', '.', 6.022e23],
])('reads the separator in scientific notation as decimal: %s', (text, separator, value) => {
  expect(parseNumber(text, separator)).toMatchObject({ status: 'ok', value });
});

test.each([
  ['2×10−6', { status: 'ambiguous', reason: 'exponent', candidates: [2e-6, 14] }],
  ['6,674 * 10-11', { status: 'ambiguous', reason: 'exponent', candidates: [6.674e-11, 55.74] }],
  ['2×10 − 6', { status: 'ok', value: 14 }],
])('asks whether a minus directly after ×10 is an exponent: %s', (text, expected) => {
  expect(parseNumber(text, '.')).toMatchObject(expected);
});
