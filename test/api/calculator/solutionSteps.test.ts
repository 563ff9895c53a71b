import { getFormula } from '../../../src/api/catalog';
import { buildSolutionSteps, solveFormula } from '../../../src/api/calculator';
import { createRequest } from './createRequest';

const FORMAT = { sigFigs: 4, decimalSeparator: '.' };

/** The text lines of each step, by kind. */
function printWorking(formulaId, request, format = FORMAT) {
  const formula = getFormula(formulaId);
  const steps = buildSolutionSteps(formula, request, solveFormula(formula, request), format);
  return Object.fromEntries(steps.map(({ kind, lines }) => [kind, lines.map(line => line.text)]));
}

test('a quadratic is converted, rearranged, substituted and converted back', () => {
  const request = createRequest('t', 'ms', { x: '15 m', v_0: '72 km/h', a: '-9.8 m/s2' });
  expect(Object.entries(printWorking('displacement-with-constant-acceleration', request))).toEqual([
    ['convert-inputs', ['v₀ = 72 km/h = 20 m/s']],
    ['rearrange', ['t = (−v₀ ± √(v₀² + 2ax))/a']],
    ['substitute', ['t = (−20 ± √(20² + 2(−9.8)(15)))/(−9.8)', 't = 0.9902 s', 't = 3.091 s']],
    ['convert-result', ['t = 0.9902 s = 990.2 ms', 't = 3.091 s = 3091 ms']],
  ]);
});

test('an unknown that is alone on the left needs no rearrangement', () => {
  const request = createRequest('F', 'N', { m: '2 kg', a: '5 m/s2' });
  expect(printWorking('newtons-second-law', request)).toEqual({
    substitute: ['F = (2)(5)', 'F = 10 N'],
  });
});

test('numbers use the decimal separator of the format', () => {
  const request = createRequest('a', 'm/s2', { F: '1.5 N', m: '2 kg' });
  const working = printWorking('newtons-second-law', request, { ...FORMAT, decimalSeparator: ',' });
  expect(working.substitute).toEqual(['a = 1,5/2', 'a = 0,75 m/s²']);
});

test('a rejected root is compared with its bound', () => {
  const request = createRequest('v', 'm/s', { K: '9 J', m: '2 kg' });
  expect(printWorking('kinetic-energy', request)['reject-roots']).toEqual(['v = −3 m/s < 0 m/s']);
});

describe('the force between the Earth and the Moon', () => {
  const request = createRequest('F', 'N', {
    m_1: '5.972e24 kg',
    m_2: '7.346e22 kg',
    r: '3.844e8 m',
  });

  test('lists the constant with its unit', () => {
    const working = printWorking('newtons-law-of-gravitation', request);
    expect(working['list-constants']).toEqual(['G = 6.674 × 10⁻¹¹ m³/(kg·s²)']);
  });

  test('breaks the wide fraction into two', () => {
    const working = printWorking('newtons-law-of-gravitation', request);
    expect(working.substitute.slice(0, 2)).toEqual([
      'F = (6.674 × 10⁻¹¹)(5.972 × 10²⁴)/(3.844 × 10⁸)²',
      '× 7.346 × 10²²',
    ]);
  });
});

test('a numeric solution shows the substituted equation and its roots', () => {
  const request = createRequest('theta', 'rad', { a: '0 m/s2', g: '9.8 m/s2', mu: '1 one' });
  expect(
    printWorking('acceleration-down-an-incline', request)['solve-numerically'].slice(0, 2),
  ).toEqual(['0 = (9.8)(sin θ − (1) cos θ)', 'θ = 0.7854 rad']);
});

test.each([
  [
    'projectile-range',
    'theta',
    'deg',
    { R: '80 m', v_0: '20 m/s', g: '10 m/s2' },
    'sin 2θ = 2 > 1',
  ],
  [
    'displacement-with-constant-acceleration',
    't',
    's',
    { x: '3 m', v_0: '2 m/s', a: '-2 m/s2' },
    '2² − 4(−1)(−3) = −8 < 0',
  ],
  [
    'critical-angle',
    'theta_c',
    'deg',
    { n_1: '1 one', n_2: '1.5 one' },
    'arcsin(n₂/n₁) = arcsin 1.5',
  ],
  ['thin-lens-and-mirror-equation', 'd_i', 'm', { f: '5 m', d_o: '5 m' }, 'dᵢ = 1/0'],
  ['density', 'rho', 'kg/m3', { m: '2 kg', V: '0 m3' }, 'm/V = 2/0'],
])('%s without a root for %s ends with the cause', (formulaId, solveFor, unitId, inputs, cause) => {
  const { substitute } = printWorking(formulaId, createRequest(solveFor, unitId, inputs));
  expect(substitute.at(-1)).toBe(cause);
});

test('a cause with a number that overflows is omitted', () => {
  const request = createRequest('t', 's', { x: '1e268 m', v: '1 m/s', a: '1e126 m/s2' });
  expect(printWorking('displacement-from-final-velocity-and-acceleration', request)).toEqual({
    substitute: ['1 × 10²⁶⁸ = (1)t − (1 × 10¹²⁶)t²/2'],
  });
});

test('invalid input has no working', () => {
  expect(printWorking('newtons-second-law', createRequest('F', 'N', { m: '2 kg' }))).toEqual({});
});
