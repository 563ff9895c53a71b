import fc from 'fast-check';
import { solveEquation } from '../../../src/api/solver';
import {
  estimateBitLength,
  estimateQuotient,
  getAbsoluteValue,
} from '../../../src/api/solver/exact/integers';
import {
  evaluatePolynomial,
  getEvaluationError,
  getNorm,
} from '../../../src/api/solver/polynomial/fixedPoint';
import { FUZZ_PARAMETERS } from '../expression/arbitraries';

function createInteger(bitCount) {
  return fc.bigInt({ min: -(1n << bitCount), max: 1n << bitCount });
}

function listRealParts(input) {
  return solveEquation(input).roots.map(root => root.real);
}

describe('roots', () => {
  test('recovers 10 distinct conjugate pairs', () => {
    const pair = fc.tuple(fc.integer({ min: -9, max: 9 }), fc.integer({ min: 1, max: 9 }));
    const pairs = fc.uniqueArray(pair, { minLength: 10, maxLength: 10, selector: String });
    const property = fc.property(pairs, parts => {
      const input = parts.map(([real, imaginary]) => `((x - ${real})^2 + ${imaginary}^2)`).join('');
      const expected = parts
        .toSorted((left, right) => left[0] - right[0] || left[1] - right[1])
        .flatMap(([real, imaginary]) => [
          { real, imaginary: -imaginary, multiplicity: 1 },
          { real, imaginary, multiplicity: 1 },
        ]);
      expect(solveEquation(input).roots).toEqual(expected);
    });
    fc.assert(property, { ...FUZZ_PARAMETERS, numRuns: 50 });
  });

  test.each([
    ['(x - 1)^2 (x^16 + 3) = 1e-100', 2],
    ['(x - 1)^2 (x^16 + 3) = -1e-100', 0],
  ])('%s has %i real roots, although doubles see a double root', (input, expected) => {
    const realRoots = solveEquation(input).roots.filter(root => root.imaginary === 0);
    expect(realRoots).toHaveLength(expected);
  });

  test('tells a root beside the imaginary axis from a root on it', () => {
    const realParts = listRealParts('(x^2 + 1e-90x + 3)(x^2 + 8)(x - 5)');
    expect(realParts).toEqual([5, -5e-91, -5e-91, 0, 0]);
  });

  test('accepts a real part that is too small for a double as 0', () => {
    const realParts = listRealParts('(x^2 + 2e-25)(x^13 + 6e95x^2 + 3e-100x^2 + 1)');
    expect(realParts.filter(real => real === 0)).toHaveLength(4);
  });

  test('finds roots whose powers overflow and underflow doubles', () => {
    expect(listRealParts('(x^2 - 1e-300)(x - 2)(x - 1e250)')).toEqual([-1e-150, 1e-150, 2, 1e250]);
  });

  test.each([
    ['(x + 88e22)(x - 2e-13)(x - 7e22)(x - 40e-9)', 7e22],
    ['(x + 28e22)(x - 52e-13)(x + 48e2)(x + 83e18)', -28e22],
  ])('rounds a root of %s that is halfway between two doubles to %d', (input, expected) => {
    expect(listRealParts(input)).toContain(expected);
  });
});

test('refuses a repeated root whose gcd needs longer integers than Hermes has', () => {
  const result = solveEquation('(x - 1)^2 ((x + 1.6462284849984576747)^15 + 1)');
  expect(result.reason).toBe('too-many-digits');
});

describe('error bounds', () => {
  test('getEvaluationError bounds the truncation error of evaluatePolynomial', () => {
    const precision = 16n;
    const polynomials = fc.array(createInteger(24n), { minLength: 2, maxLength: 21 });
    const points = fc.record({
      real: createInteger(17n),
      imaginary: fc.oneof(fc.constant(0n), createInteger(17n)),
    });
    const property = fc.property(polynomials, points, (polynomial, point) => {
      const degree = polynomial.length - 1;
      // With this many more bits, Horner's rule truncates nothing.
      const shift = precision * BigInt(degree);
      const exact = polynomial.reduceRight(
        ({ real, imaginary }, coefficient) => ({
          real:
            ((real * point.real - imaginary * point.imaginary) >> precision) +
            (coefficient << shift),
          imaginary: (real * point.imaginary + imaginary * point.real) >> precision,
        }),
        { real: 0n, imaginary: 0n },
      );
      const actual = evaluatePolynomial(polynomial, point, precision);
      const error = getNorm({
        real: (actual.real << shift) - exact.real,
        imaginary: (actual.imaginary << shift) - exact.imaginary,
      });
      expect(error).toBeLessThanOrEqual(getEvaluationError(degree, point, precision) << shift);
    });
    fc.assert(property, FUZZ_PARAMETERS);
  });

  const integers = fc.bigInt({ min: 1n, max: 600n }).chain(createInteger);

  test('estimateQuotient is accurate to bitCount bits', () => {
    const divisors = integers.filter(value => value !== 0n);
    const bitCounts = fc.integer({ min: 1, max: 300 });
    const property = fc.property(integers, divisors, bitCounts, (dividend, divisor, bitCount) => {
      const remainder = dividend - estimateQuotient(dividend, divisor, bitCount) * divisor;
      const tolerance =
        getAbsoluteValue(divisor) + (getAbsoluteValue(dividend) >> BigInt(bitCount));
      expect(getAbsoluteValue(remainder)).toBeLessThanOrEqual(tolerance);
    });
    fc.assert(property, FUZZ_PARAMETERS);
  });

  test('estimateBitLength counts 4 bits for each hexadecimal digit', () => {
    const property = fc.property(integers, value => {
      expect(estimateBitLength(value)).toBe(4 * getAbsoluteValue(value).toString(16).length);
    });
    fc.assert(property, FUZZ_PARAMETERS);
  });
});
