import { solveForVariable } from '../../../src/api/algebra';
import { expectRoots } from './expectRoots';

const { PI } = Math;

function listMultiples(first, last) {
  return Array.from({ length: last - first + 1 }, (_, offset) => (first + offset) * PI);
}

test.each([
  ['sin(x) = 0.5', {}, [PI / 6, (5 * PI) / 6], 2 * PI],
  ['sin(x) = 0', {}, [0], PI],
  ['sin(x)^2 = 0.25', {}, [PI / 6, (5 * PI) / 6], PI],
  ['sin(x) = cos(x)', {}, [PI / 4], PI],
  ['cos(100*pi*x) = 1', { min: 0.01 }, [0.02], 0.02],
  ['sin(x) = 1', { max: 0 }, [(-3 * PI) / 2], 2 * PI],
])('%s with bounds %j lists its least period', (equation, bounds, roots, period) => {
  const result = solveForVariable({ equation, unknown: 'x', ...bounds });
  expectRoots([...result.roots, result.period], [...roots, period]);
});

test('both bounds give every root between them and no period', () => {
  const result = solveForVariable({ equation: 'sin(x) = 1', unknown: 'x', min: -10, max: 10 });
  expectRoots(result.roots, [(-3 * PI) / 2, PI / 2, (5 * PI) / 2]);
  expect(result.period).toBeNull();
});

test('only the principal root of an unused branch is rejected', () => {
  const result = solveForVariable({ equation: 'sin(x) = 0.5', unknown: 'x', min: 0, max: PI / 2 });
  expectRoots(result.rejectedRoots, [(5 * PI) / 6]);
});

test.each([
  ['sin(x) = 0', 1000, 1e9, listMultiples(319, 338)],
  ['x*sin(x) = 0', 0, null, listMultiples(0, 19)],
])('%s from %d lists the 20 roots nearest zero', (equation, min, max, roots) => {
  const result = solveForVariable({ equation, unknown: 'x', min, max });
  expectRoots(result.roots, roots);
  expect(result.isTruncated).toBe(true);
});

test.each(['sin(1/x) = 0', 'x*sin(1/x) = 0'])('%s lists its 20 outermost roots', equation => {
  const result = solveForVariable({ equation, unknown: 'x', min: 0, max: 10 });
  expectRoots(
    result.roots,
    listMultiples(1, 20)
      .map(phase => 1 / phase)
      .reverse(),
  );
  expect(result.isTruncated).toBe(true);
});

test('finds the first root of a growing oscillation after thousands of periods', () => {
  const { roots } = solveForVariable({ equation: 'x*sin(x) = 100000', unknown: 'x', min: 0 });
  expect(roots[0]).toBeGreaterThan(100000);
  expect(roots[0]).toBeLessThan(100000 + 2 * PI);
});

test('finds a root beside a pole when there are dozens of poles', () => {
  const equation = '3*exp(x)/cos(x^2) = tan(x)';
  const { roots } = solveForVariable({ equation, unknown: 'x', min: -10, max: 10 });
  expect(roots).toContainEqual(expect.closeTo(-6.74981984345334, 10));
});
