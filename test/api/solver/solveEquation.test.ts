import { solveEquation } from '../../../src/api/solver';
import { multiplyFactors, printPolynomial } from './polynomials';

const { PI, SQRT2 } = Math;

function createRoot(real, imaginary = 0, multiplicity = 1) {
  return { real, imaginary, multiplicity };
}

function createPair(real, imaginary, multiplicity = 1) {
  return [createRoot(real, -imaginary, multiplicity), createRoot(real, imaginary, multiplicity)];
}

function roundRoots(roots) {
  const roundPart = value => Number(value.toPrecision(13));
  return roots.map(root =>
    createRoot(roundPart(root.real), roundPart(root.imaginary), root.multiplicity),
  );
}

describe('rational coefficients', () => {
  test.each([
    ['x^2 - 4', [-2, 2]],
    ['x³ − 6x² + 11x − 6 = 0', [1, 2, 3]],
    ['0.1x + 0.2x = 0.3', [1]],
    ['(0.1x + 1)^2 = 0.01x^2 + 2', [5]],
    ['x^2 - 3e-9x + 2e-18 = 0', [1e-9, 2e-9]],
    ['(x - 1e-20)(x - 1)(x - 1e20) = 0', [1e-20, 1, 1e20]],
    ['(x - 1)(x - 1.00000000000001) = 0', [1, 1.00000000000001]],
    ['x^2 = 2', [-SQRT2, SQRT2]],
    ['x + 1 = 1.00000000000000000001', [1e-20]],
    ['x1 = 1.00000000000000000001 - 1', [1e-20]],
    ['x² = 2.00000000000000000001 - 2', [-1e-10, 1e-10]],
    ['x = 10 000 000 000 000 001 - 10 000 000 000 000 000', [1]],
    ['x^2 - x + x^0 = 1', [0, 1]],
    ['x^21 + x = x^21 + 3', [3]],
    ['(x^2 - 1)/(x - 1) = 0', [-1]],
    ['(x - 1)^3 (x - 2)/(x - 1) = 0', [2]],
    ['1/v + 1/30 = 1/10', [15]],
    ['x^-2 = 4', [-0.5, 0.5]],
  ])('%s has exactly the real roots %j', (input, expected) => {
    expect(solveEquation(input).roots).toEqual(expected.map(real => createRoot(real)));
  });

  test.each([
    ['x^2 + 1 = 0', createPair(0, 1)],
    ['x^3 - 2x^2 + x = 2', [createRoot(2), ...createPair(0, 1)]],
    ['x^4 + 5x^2 + 4 = 0', [...createPair(0, 1), ...createPair(0, 2)]],
    ['x^2 + 1e-30x + 1 = 0', createPair(-5e-31, 1)],
    ['(x - 1)^2 = -1e-60', createPair(1, 1e-30)],
  ])('%s has exact complex roots', (input, expected) => {
    expect(solveEquation(input).roots).toEqual(expected);
  });

  test.each([
    ['x^2 - 1.4x + 0.49 = 0', [createRoot(0.7, 0, 2)]],
    ['x^5 = x^4', [createRoot(0, 0, 4), createRoot(1)]],
    ['(x + 3)^20 = 0', [createRoot(-3, 0, 20)]],
    ['x^4 + 2x^2 + 1 = 0', createPair(0, 1, 2)],
  ])('%s has a repeated root', (input, expected) => {
    expect(solveEquation(input).roots).toEqual(expected);
  });

  test("solves Wilkinson's polynomial from its 20-digit coefficients", () => {
    const roots = Array.from({ length: 20 }, (_, index) => index + 1);
    const input = printPolynomial(multiplyFactors(roots.map(root => [BigInt(-root), 1n])));
    expect(solveEquation(input).roots).toEqual(roots.map(root => createRoot(root)));
  });

  test('separates a cluster of 20 roots of radius 1e-10', () => {
    const { roots } = solveEquation('(x - 1)^20 = 1e-200');
    expect(roots).toHaveLength(20);
    expect(roots).toEqual(
      expect.arrayContaining([createRoot(1.0000000001), ...createPair(1, 1e-10)]),
    );
  });
});

describe('irrational coefficients', () => {
  test.each([
    ['(x - pi)^2 = 0', [createRoot(PI, 0, 2)]],
    ['x^2 - 2sqrt(2)x + 2 = 0', [createRoot(SQRT2, 0, 2)]],
    ['x^3 - 3sqrt(2)x^2 + 6x = sqrt(8)', [createRoot(SQRT2, 0, 3)]],
    ['x^4 + 2sqrt(2)x^2 + 2 = 0', createPair(0, 2 ** 0.25, 2)],
    ['(x - pi)^2 = 1e-20', [createRoot(PI - 1e-10), createRoot(PI + 1e-10)]],
    ['(sqrt(2)x + 1)^2 = 2x^2', [createRoot(-SQRT2 / 4)]],
    ['(x^2 - 2)/(x - sqrt(2)) = 0', [createRoot(-SQRT2)]],
    ['x^2 + sqrt(2)sqrt(3)x + 1 = sqrt(6)x', createPair(0, 1)],
    ['1e-30/(x^2 - pi^2) = 1', [createRoot(-PI), createRoot(PI)]],
    ['x = 1/sqrt(1 - 1e-20) - 1', [createRoot(5e-21)]],
    ['x = 1.0001^50000', [createRoot(1.0001 ** 50000)]],
  ])('rounding does not change the roots of %s', (input, expected) => {
    expect(roundRoots(solveEquation(input).roots)).toEqual(roundRoots(expected));
  });
});

describe('other equations', () => {
  test.each([
    ['sqrt(x + 2) = x', [2]],
    ['2e^x = 6', [Math.log(3)]],
    ['abs(x - 3) = 2', [1, 5]],
    ['0.5x/x/x = cos((x - x)/1.6e-19) + sqrt(2)', [0.5 / (1 + SQRT2)]],
    ['atan(1.6e-19 + x - x)/x^3 = 1', [Math.cbrt(1.6e-19)]],
    ['ln(x)^(2 + 1.6e-19) = 1', [Math.E]],
    ['(-x)^x + sqrt(2)/sqrt(2) - x = 3', [-1]],
    ['sin(x) = 1', [-1.5 * PI, PI / 2, 2.5 * PI]],
  ])('%s has the real roots %j', (input, expected) => {
    const expectedRoots = expected.map(real => createRoot(real));
    expect(roundRoots(solveEquation(input).roots)).toEqual(roundRoots(expectedRoots));
  });

  test('limits a trigonometric equation to searchRange', () => {
    const searchRange = { min: 0, max: 2 };
    expect(solveEquation('sin(x) = 1', { searchRange })).toMatchObject({
      roots: [createRoot(PI / 2)],
      searchRange,
    });
  });

  test('ignores searchRange if the unknown is outside sin, cos and tan', () => {
    const result = solveEquation('x sin(pi/2) = 50', { searchRange: { min: 0, max: 2 } });
    expect(result.roots).toEqual([createRoot(50)]);
  });

  test.each([
    { min: 1, max: 1 },
    { min: 2, max: 1 },
    { min: NaN, max: 1 },
    { min: 0, max: Infinity },
  ])('refuses the searchRange $min to $max', searchRange => {
    expect(solveEquation('sin(x) = 1', { searchRange }).reason).toBe('invalid-range');
  });

  test('does not report that an unfinished search has no solution', () => {
    expect(solveEquation('pi/sin(3e8/x*cos(x)) = 4').status).not.toBe('no-solution');
  });

  test('lists no root beside a pole', () => {
    const result = solveEquation('x/sin(6(x*x)) = 2');
    expect(result.roots.filter(root => Math.abs(root.real) > 2)).toEqual([]);
  });

  test('sets isTruncated if another root overflows', () => {
    expect(solveEquation('abs(ln(x) - 500) = 500')).toMatchObject({
      roots: [createRoot(1)],
      isTruncated: true,
    });
  });

  test('truncates the list at 20 roots', () => {
    expect(solveEquation('sin(50x) = 0')).toMatchObject({
      roots: { length: 20 },
      isTruncated: true,
    });
  });
});

test.each([
  ['x + 1 = x', 'no-root'],
  ['1/(x - 2) = 0', 'no-root'],
  ['x/(x - 2) = 2/(x - 2)', 'only-poles'],
  ['1/(1/x) = 0', 'only-poles'],
  ['e^x = -1', 'no-real-root'],
  ['0x = pi', 'no-root'],
  ['0e^x = 1', 'no-real-root'],
  ['pi/sin(3e8/x*cos(x)) = atan(1)', 'no-real-root'],
  ['tan(-x^x) - acos(x) = x^x', 'no-real-root'],
  ['1 - x + asin(1.6e-19x) = acos(atan(3/x)) + 9 - x', 'no-real-root'],
  ['ln(sin(x)) = 1000', 'no-real-root'],
  ['ln(-x^2) = 1000', 'no-real-root'],
  ['x/0 = 1', 'undefined'],
  ['x = 0^0', 'undefined'],
  ['x^2 = sqrt(-1)', 'undefined'],
  ['x^2/(sqrt(2)^2 - 2) = 1', 'undefined'],
])('%s has no solution: %s', (input, reason) => {
  expect(solveEquation(input)).toMatchObject({ status: 'no-solution', reason });
});

test.each(['2(x + 1) = 2x + 2', 'x/x = 1', '(x + sqrt(2))(x - sqrt(2)) = x^2 - 2'])(
  '%s is indeterminate',
  input => {
    expect(solveEquation(input).status).toBe('indeterminate');
  },
);

test.each([
  ['2θ = 1', 'theta'],
  ['v0^2 = v_0 + v₀', 'v0'],
])('the unknown of %s is %s', (input, unknown) => {
  expect(solveEquation(input).unknown).toBe(unknown);
});

test('reads numbers with decimalSeparator', () => {
  expect(solveEquation('1,500x = 3', { decimalSeparator: ',' }).roots).toEqual([createRoot(2)]);
});

describe('invalid input', () => {
  test.each([
    ['2 + 2 = 4', 'no-unknown'],
    ['x + y = 1', 'too-many-unknowns'],
    ['x^21 = 1', 'degree-too-high'],
    ['(x + 1)^1000', 'degree-too-high'],
    ['x^1e300 = 2', 'degree-too-high'],
    ['x = 9^9^9^9', 'overflow'],
    ['(x + 1e300)^20 = 1', 'too-many-digits'],
    ['1e-300x = 1e300', 'result-out-of-range'],
    ['1e-300x = 1e300pi', 'result-out-of-range'],
    ['1e300x = 1e-300', 'result-out-of-range'],
    ['ln(x) = 1000', 'result-out-of-range'],
    ['ln(x) = -1000', 'result-out-of-range'],
    ['ln(1/x) = -1000', 'result-out-of-range'],
    ['sqrt(x) = 1e-200', 'result-out-of-range'],
    ['x^1.6e-19 = 0.5', 'result-out-of-range'],
    ['x = atan(2 + cos(3e8^pi))', 'angle-too-large'],
    ['cos(1e17/(x + 2)) = 1', 'angle-too-large'],
    ['x = sin(pi - 3e8*3e8)', 'angle-too-large'],
    ['1/(1 + acos(x)) = sin(1e7/x)', 'search-truncated'],
    ['sin(3e8x) = x - 5', 'search-truncated'],
    ['constructor = 1', 'unknown-word'],
    ['__proto__ = 1', 'unexpected-character'],
  ])('refuses %s: %s', (input, reason) => {
    expect(solveEquation(input)).toMatchObject({ status: 'invalid', reason });
  });

  test('refuses 500 characters of huge exponents', () => {
    expect(solveEquation('(1e300x+1e-300)^9'.repeat(29)).reason).toBe('too-many-digits');
  });

  test('refuses a pasted megabyte', () => {
    expect(solveEquation('x+'.repeat(500_000)).reason).toBe('too-long');
  });

  test('gives the position of a parse error', () => {
    expect(solveEquation('x = 2 +* 3').position).toBe(8);
  });
});

test('a negative base has no root where its exponent only rounds to an integer', () => {
  expect(solveEquation('x^((sqrt(2) + x)/x) = x').roots.map(root => root.real)).toEqual([1]);
});
