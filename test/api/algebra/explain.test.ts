import { explainSolution } from '../../../src/api/algebra';
import { getEquation, printText } from '../../../src/api/expression';

function explainEquation(text, unknown, values, bounds = {}) {
  const hints = { equation: getEquation(text), typicalValues: values };
  return explainSolution({ unknown, values, ...bounds }, hints);
}

function printRearrangements(...parameters) {
  return explainEquation(...parameters).rearrangements.map(expression => printText(expression));
}

test.each([
  ['F = m*a', 'a', { F: 10, m: 2 }, 'F/m'],
  ['K = m*v^2/2', 'v', { K: 9, m: 2 }, '±√(2K/m)'],
  ['x = v_0*t + a*t^2/2', 't', { x: 15, v_0: 20, a: -9.8 }, '(−v₀ ± √(v₀² + 2ax))/a'],
  ['x = v_0*t + a*t^2/2', 't', { x: 15, v_0: 20, a: 0 }, 'x/v₀'],
  ['1/R = 1/R_1 + 1/R_2', 'R', { R_1: 2, R_2: 3 }, 'R₁R₂/(R₁ + R₂)'],
  ['T = 2*pi*sqrt(L/g)', 'L', { T: 2, g: 9.8 }, 'gT²/(4π²)'],
  ['gamma = 1/sqrt(1 - v^2/c^2)', 'v', { gamma: 2, c: 3 }, '±c√(1 − 1/γ²)'],
  ['p = m*v/sqrt(1 - v^2/c^2)', 'v', { p: 2, m: 1, c: 3 }, 'pc/√(p² + m²c²)'],
  ['p = m*v/sqrt(1 - v^2/c^2)', 'v', { p: -2, m: 1, c: 3 }, 'pc/√(p² + m²c²)'],
  ['v = v_0 - g*t', 't', { v: 1, v_0: 5, g: 9.8 }, '(v₀ − v)/g'],
  ['eta = 1 - T_2/T_1', 'T_1', { eta: 0.4, T_2: 300 }, 'T₂/(1 − η)'],
  ['N = N_0*exp(-lambda*t)', 't', { N: 1, N_0: 4, lambda: 2 }, '(1/λ) ln(N₀/N)'],
  ['N = N_0*exp(-lambda*t)', 'N_0', { N: 1, t: 4, lambda: 2 }, 'Ne^(λt)'],
  ['sin(theta) = m*N', 'theta', { m: 2, N: 0.5 }, 'arcsin(mN)'],
  ['F = abs(q)*v*B', 'v', { F: 1, q: -2, B: 3 }, 'F/(|q|B)'],
  ['v = A*sqrt(k/m)', 'A', { v: 1, k: 4, m: 2 }, 'v√(m/k)'],
  ['1/f = (n - 1)*(1/R_1 - 1/R_2)', 'f', { n: 1.5, R_1: 1, R_2: 2 }, 'R₁R₂/((n − 1)(R₂ − R₁))'],
  ['a = (Z_2 - Z_1)^2/(Z_2 + Z_1)^2', 'Z_2', { a: 0.25, Z_1: 2 }, 'Z₁(1 ± √a)/(1 ∓ √a)'],
  ['c^2 = a^2 + b^2 - 2*a*b*cos(C)', 'a', { c: 3, b: 2, C: 1 }, 'b cos C ± √(c² − b² sin² C)'],
  ['T = a + (T_0 - a)*exp(-k*t)', 'T_0', { T: 2, a: 1, k: 1, t: 1 }, 'a + (T − a)e^(kt)'],
  ['P = 1/(a - x) - 1/b', 'a', { P: 1, x: 1, b: 2 }, 'x + b/(1 + Pb)'],
  ['Z^2 = R^2 + (a*L - 1/(a*C))^2', 'R', { Z: 9, a: 2, L: 2, C: 1 }, '±√(Z² − (aL − 1/(aC))²)'],
  ['(x - a)*(x - b) = c', 'x', { a: 1, b: 2, c: 3 }, '(a + b ± √(4c + (a − b)²))/2'],
])('%s for %s with %j is %s', (text, unknown, values, expected) => {
  expect(printRearrangements(text, unknown, values)).toEqual([expected]);
});

test('a root in a later period has that period in its expression', () => {
  const printed = printRearrangements('y = cos(x)', 'x', { y: 0.5 }, { min: 0, max: 2 * Math.PI });
  expect(printed).toEqual(['arccos y', '2π − arccos y']);
});

test('roots in several periods share an expression with a period index', () => {
  const explanation = explainEquation('y = tan(x)', 'x', { y: 1 }, { min: 0, max: 10 });
  expect(printText(explanation.rearrangements[0])).toBe('arctan y + πk');
});

test('the period index lists its value at each root', () => {
  const explanation = explainEquation('y = tan(x)', 'x', { y: 1 }, { min: 0, max: 10 });
  expect(explanation.periodIndex).toEqual({ symbol: 'k', values: [0, 1, 2] });
});

test('the period index avoids a symbol of the equation', () => {
  const explanation = explainEquation('y = tan(k*x)', 'x', { y: 1, k: 1 }, { min: 0, max: 10 });
  expect(explanation.periodIndex.symbol).toBe('j');
});
