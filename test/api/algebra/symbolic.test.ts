import { solveForVariable } from '../../../src/api/algebra';
import { expectRoots } from './expectRoots';

const { PI } = Math;
const c = 299792458;

function solveForX(equation, values = {}, bounds = {}) {
  return solveForVariable({ equation, unknown: 'x', values, ...bounds });
}

test.each([
  ['both signs of an even power', 'x^4 = 16', {}, [-2, 2]],
  ['a negative odd root', 'x^3 = -8', {}, [-2]],
  ['a negative base of a literal fraction', 'x^(2/3) = 4', {}, [-8, 8]],
  ['an integer exponent of a negative base', '(-2)^x = -8', {}, [3]],
  ['both sides of an absolute value', 'abs(x - 3) = 2', {}, [1, 5]],
  ['quadratic roots 60 decades apart', 'x^2 - b*x + 1 = 0', { b: 1e30 }, [1e-30, 1e30]],
  ['a double root of decimals', 'x^2 - b*x + c = 0', { b: 1.4, c: 0.49 }, [0.7]],
  ['a vanishing quadratic coefficient', 'a*x^2 + 2*x = 6', { a: 0 }, [3]],
  ['a common factor of the unknown', 'x^3 = 4*x', {}, [-2, 0, 2]],
  ['a quadratic in a repeated kernel', 'log(x)^2 = 3*log(x) - 2', {}, [10, 100]],
  ['no root from a cleared denominator', '(x^2 - 0.01)/(x - 0.1) = 0', {}, [-0.1]],
  ['no root from squaring', 'x/sqrt(1 - x^2) = -0.75', {}, [-0.6]],
  ['a root within rounding of a pole', 'x/sqrt(1 - x^2) = p', { p: 1e12 }, [1]],
  ['a tiny Lorentz excess', 'x = 1/sqrt(1 - v^2/c^2) - 1', { v: 1, c }, [0.5 / c ** 2]],
  ['a speed from a tiny Lorentz excess', 'y = 1/sqrt(1 - x^2) - 1', { y: 5e-41 }, [-1e-20, 1e-20]],
  ['a tiny exponent', 'y = 1 - exp(-x)', { y: 1e-25 }, [1e-25]],
  ['a tiny versine', 'x = 1 - cos(a)', { a: 2e-12 }, [2e-24]],
])('finds %s', (_, equation, values, roots) => {
  const result = solveForX(equation, values);
  expect(result.method).toBe('symbolic');
  expectRoots(result.roots, roots);
});

test.each([
  ['a = x + b + c', { a: 0.3, b: 0.1, c: 0.2 }, 0],
  ['x = a + b', { a: 0.1, b: 0.2 }, 0.3],
  ['x = a - b', { a: 300.1, b: 300 }, 0.1],
  ['x = sin(2*a)', { a: PI / 2 }, 0],
  ['x = sqrt(a - b - c)', { a: 0.3, b: 0.1, c: 0.2 }, 0],
  ['x = acos(3*a/b)', { a: 0.1, b: 0.3 }, 0],
  ['x = 10*log(3*a/b)', { a: 0.1, b: 0.3 }, 0],
  ['x = -a*b', { a: 0, b: 2 }, 0],
  ['x = a - b', { a: 6.7e-34, b: 1e-35 }, 6.6e-34],
])('%s with %j has no rounding residue', (equation, values, root) => {
  expect(solveForX(equation, values).roots).toEqual([root]);
});

test.each([
  ['y = a*x', { y: 1, a: 0 }, 'undefined'],
  ['y = x/a', { y: 0, a: 0 }, 'undefined'],
  ['y = a/x', { y: 0, a: 1 }, 'undefined'],
  ['x = tan(a)', { a: PI / 2 }, 'undefined'],
  ['x = exp(a)', { a: 1000 }, 'undefined'],
  ['y = a*x', { y: 0, a: 0 }, 'indeterminate'],
  ['a*x = b*x', { a: 0.3, b: 0.1 + 0.2 }, 'indeterminate'],
  ['y = a^x', { y: 1, a: 1 }, 'indeterminate'],
  ['y = a/x', { y: 1, a: 0 }, 'no-solution'],
  ['y = sqrt(x)', { y: -1 }, 'no-solution'],
  ['y = exp(x)', { y: 0 }, 'no-solution'],
  ['y = asin(x)', { y: 2 }, 'no-solution'],
  ['x = sqrt(a)', { a: -1e-40 }, 'no-solution'],
])('%s with %j is %s', (equation, values, status) => {
  expect(solveForX(equation, values).status).toBe(status);
});

test('a root outside the bounds is rejected', () => {
  expect(solveForX('x^2 = 9', {}, { min: 0 })).toMatchObject({ roots: [3], rejectedRoots: [-3] });
});

test('only rejected roots is no solution', () => {
  expect(solveForX('2*x = 9', {}, { max: 1 })).toEqual({
    status: 'no-solution',
    rejectedRoots: [4.5],
  });
});

test('a root within rounding of a bound is on it', () => {
  expect(solveForX('x = a - b', { a: 100 + PI, b: 100 }, { max: PI }).roots).toEqual([PI]);
});

test('a missing value is named in the error', () => {
  expect(() => solveForX('x = constructor')).toThrow(
    'values has no entry for symbol "constructor"',
  );
});
