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
