import { solveParsedEquation } from '../../../src/api/algebra';
import { getEquation } from '../../../src/api/expression';
import { expectRoots } from './expectRoots';

const { PI } = Math;

function solveForX(text, min?, max?) {
  return solveParsedEquation({ equation: getEquation(text), unknown: 'x', min, max });
}

test.each([
  ['roots three decades apart', 'ln(x) = x - 5', [0.006783811352096971, 6.936847407220219]],
  ['no root from squaring', 'sqrt(x + 2) = x', [2]],
  ['an unknown base and exponent', 'x^x = 4', [2]],
  ['no root at 0^0', 'x^x = 1', [1]],
  ['a root at 1e-200', 'x*exp(x) = 1e-200', [1e-200]],
  ['a root at 1e200', 'x*log(x) = 2e202', [1e200]],
  ['a double root', 'ln(x) = x - 1', [1]],
  ['one root in a flat stretch around 0', 'atan(x) = x', [0]],
  ['one root at 0 where terms of size 1 cancel', '4^x - 3*2^x + 2 = 0', [0, 1]],
  ['three close roots', '(x - 1)*(x - 1.001)*(x - 1.002)*exp(x) = 0', [1, 1.001, 1.002]],
  ['a root beside a pole', '1/(x - 1) + ln(x) = 1e10', [1.0000000001]],
  [
    'a root beside a pole without a closed form',
    'log(x)/(sqrt(x) - pi + x) = sqrt(pi/x)',
    [1.971075373322893],
  ],
  ['the zero of a logarithm', 'ln(x*exp(x)) = 0', [0.5671432904097838]],
  ['a domain of one point', 'sqrt(x - 1) + sqrt(1 - x) = 0', [1]],
  ['negative cube roots', 'x^(1/3) = x', [-1, 0, 1]],
  ['no root where the equation underflows', 'x*exp(-x^2) = 0', [0]],
])('finds %s', (_, text, roots) => {
  const result = solveForX(text);
  expect(result).toMatchObject({ method: 'numeric', isTruncated: false });
  expectRoots(result.roots, roots);
});

// The expected values are from mpmath at 80 digits.
test.each([
  ['x - sin(x) = 1e-15', [1.8171205928421396e-5]],
  ['x - atan(x) = 1e-24', [1.4422495703074084e-8]],
  ['asin(x) - x = 1e-24', [1.8171205928321396e-8]],
  ['exp(x) - 1 - x = 1e-20', [-1.4142135624064284e-10, 1.4142135623397617e-10]],
  ['x - ln(1 + x) = 1e-20', [-1.4142135623064284e-10, 1.4142135624397617e-10]],
  ['1/sin(x) - 1/x = 1e-8', [5.999999999999998e-8]],
  ['(1 - cos(x))/x = 1e-12', [2e-12]],
  ['x*(1/sqrt(1 - x^2) - 1) = 1e-30', [1.2599210498948733e-10]],
])('finds the roots of %s, whose terms cancel in doubles', (text, roots) => {
  expectRoots(solveForX(text, -0.5, 0.5).roots, roots, 1e-10);
});

test('finds no second root where cancellation exceeds the accurate arithmetic', () => {
  expectRoots(solveForX('sqrt(x^2 + x) - x = 0.4999999999').roots, [1249999999.5], 1e-6);
});

test.each([
  ['log(x)/x = 1.6e-19', 0.5, 2, 1],
  ['(-2*x)^x*(2*x + 1) = 1.6e-19', -1, -0.1, -0.5],
  ['exp(-x) = 1e19*(-sqrt(2) - x)', -2, 0, -Math.SQRT2],
])('finds the root of %s, which is within rounding of a grid point', (text, min, max, root) => {
  expectRoots(solveForX(text, min, max).roots, [root]);
});

test('keeps every digit of a simple root whose unknown cancels in part', () => {
  expectRoots(solveForX('sqrt(x) - 3e8 - 3 + x = x').roots, [(3e8 + 3) ** 2]);
});

test('finds a double root in every period', () => {
  const { roots } = solveForX('sin(x) + cos(x) = sqrt(2)', -10, 10);
  expectRoots(roots, [(-7 * PI) / 4, PI / 4, (9 * PI) / 4], 1e-10);
});

test('finds two close roots beside a bound', () => {
  const { roots } = solveForX('sin(x)*cos(x) = cos(0.0002)/2', 0, PI / 4 + 0.001);
  expectRoots(roots, [PI / 4 - 0.0001, PI / 4 + 0.0001], 1e-10);
});

test.each(['exp(10*x) = tan(x) - 1', 'exp(1000*x) = tan(x) - 1'])(
  'finds the root of %s, where one side is below the rounding of the other',
  text => {
    expectRoots(solveForX(text, -7, -5).roots, [(-7 * PI) / 4]);
  },
);

test('finds a double root on a bound', () => {
  expect(solveForX('sin(x) + cos(x) = sqrt(2)', 0, PI / 4).roots).toEqual([PI / 4]);
});

test('reports a root outside the bounds as rejected', () => {
  expect(solveForX('2^x = 2*x', 1.5)).toMatchObject({ roots: [2], rejectedRoots: [1] });
});

test.each([
  ['a pole', 'exp(x)/(x - 2) = 0'],
  ['a jump', 'abs(x)/x = 0'],
  ['an asymptote', 'sqrt(x^2 + 1) = x'],
  ['an absorbed constant', 'x + 1 = x'],
  ['a removable singularity', '(1 - cos(x))/x^2 = 0.5'],
  ['an underflow beside 0', 'x*exp((x/x)^(x/2)) = 0'],
  ['a near miss', 'ln(x) = x - 0.999999999'],
])('%s is not a root', (_, text) => {
  expect(solveForX(text).status).toBe('no-solution');
});

test.each([
  'sin(x)^2 + cos(x)^2 = 1',
  '2*(sin(2*x) - 2*sin(x)*cos(x)) = 0',
  'exp(ln(x)) = x',
  'x/x = 1',
])('%s is an identity', text => {
  expect(solveForX(text, -10, 10).status).toBe('indeterminate');
});

test.each([
  ['abs(x - 1) = x - 1', [1]],
  ['sqrt(x^2) = x', [0]],
  ['abs(x)/x = 1', [1]],
])('%s holds on an interval, so its roots are truncated', (text, roots) => {
  expect(solveForX(text)).toMatchObject({ roots, isTruncated: true });
});
