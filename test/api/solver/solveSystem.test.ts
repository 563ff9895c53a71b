import { solveSystem } from '../../../src/api/solver';

test.each([
  [['2x + 3y = 12', 'x - y = 1'], { x: 3, y: 2 }],
  [['y = 2', 'x = y + 1'], { x: 3, y: 2 }],
  [['x + y = 4.8e-19', 'x - y = 1.6e-19'], { x: 3.2e-19, y: 1.6e-19 }],
  [['x + y = 2', 'x + 1.000000000000001y = 2'], { x: 2, y: 0 }],
  [['I1 = I2 + I3', '12 = 2I_1 + 4I₂', '4I2 = 4I3'], { I1: 3, I2: 1.5, I3: 1.5 }],
  [['a+b+c+d = 10', 'a-b = -1', 'b+2c = 8', 'c-d = -1'], { a: 1, b: 2, c: 3, d: 4 }],
  [['x + y = 3', '2x + 2y = 6', 'x - y = 1'], { x: 2, y: 1 }],
  [['x + y = 3', ' ', '(x - y)/2 = 0.5'], { x: 2, y: 1 }],
  [['T sin(pi/6) = 10', 'T cos(pi/3) = F'], { F: 10, T: 20 }],
  [['sqrt(2)x + y = 2', 'x - y = sqrt(2)'], { x: Math.SQRT2, y: 0 }],
])('solves %j', (equations, values) => {
  expect(solveSystem(equations)).toEqual({ status: 'solved', values });
});

test('orders the unknowns alphabetically, ignoring case', () => {
  expect(Object.keys(solveSystem(['T = 3a', '49 - T = 5a']).values)).toEqual(['a', 'T']);
});

test.each([
  [['x + 2y = 3', '2x + 4y = 6'], 'dependent'],
  [['sqrt(2)x + 2y = sqrt(2)', 'x + sqrt(2)y = 1'], 'dependent'],
  [['x + y = 1', 'x + y = 2'], 'inconsistent'],
  [['x = 1', 'y = 2', 'x + y = 4'], 'inconsistent'],
  [['0.1x+0.2y+0.3z = 1', '0.4x+0.5y+0.6z = 0', '0.7x+0.8y+0.9z = 0'], 'inconsistent'],
  [['x + y + z = 1', 'x - y = 2'], 'too-few-equations'],
])('%j has no unique solution: %s', (equations, reason) => {
  expect(solveSystem(equations)).toEqual({ status: 'no-unique-solution', reason });
});

test.each([
  ['x*y = 1', 'not-linear'],
  ['x^2 = y', 'not-linear'],
  ['1/x = y', 'not-linear'],
  ['sin(x) = y', 'not-linear'],
  ['x/0 = y', 'undefined'],
  ['x/(sqrt(2)^2 - 2) = y', 'undefined'],
  ['x + (y = 1', 'unclosed-bracket'],
  ['constructor = 1', 'unknown-word'],
  ['__proto__ = 1', 'unexpected-character'],
])('reports %s at its index: %s', (equation, reason) => {
  expect(solveSystem(['x + y = 2', equation]).errors).toMatchObject([undefined, { reason }]);
});

test.each([
  [['a + b + c = 1', 'd + f = 2'], 'too-many-unknowns'],
  [['x = 1', 'x = 1', 'x = 1', 'x = 1', 'x = 1'], 'too-many-equations'],
  [['1 = 1', ''], 'no-unknown'],
  [['1e-300x = y', 'y = 1e300'], 'result-out-of-range'],
])('refuses %j: %s', (equations, reason) => {
  expect(solveSystem(equations)).toMatchObject({ status: 'invalid', reason });
});

test('refuses a pasted megabyte', () => {
  expect(solveSystem(['x+'.repeat(500_000), 'y = 1']).errors[0].reason).toBe('too-long');
});
