import { getFormula } from '../../../src/api/catalog';
import { solveFormula } from '../../../src/api/calculator';
import { createRequest } from './createRequest';

function solveById(formulaId, ...requestParameters) {
  return solveFormula(getFormula(formulaId), createRequest(...requestParameters));
}

test('converts the inputs to SI and the root to the result unit', () => {
  const result = solveById('newtons-second-law', 'F', 'kN', { m: '2000 g', a: '500 m/s2' });
  expect(result).toMatchObject({ status: 'solved', roots: [1], method: 'symbolic' });
});

test('reports every invalid input by symbol', () => {
  expect(solveById('newtons-second-law', 'F', 'kg', { m: '-2 g' })).toEqual({
    status: 'invalid-input',
    errors: {
      F: { reason: 'unknown-unit' },
      m: { reason: 'below-min', bound: { value: 0, unitId: 'g' } },
      a: { reason: 'missing' },
    },
  });
});

test('a projectile fired at 90° has range 0', () => {
  const inputs = { v_0: '20 m/s', theta: '90 deg', g: '9.8 m/s2' };
  expect(solveById('projectile-range', 'R', 'm', inputs).roots).toEqual([0]);
});

test('lists both launch angles in degrees', () => {
  const inputs = { R: '20 m', v_0: '20 m/s', g: '10 m/s2' };
  expect(solveById('projectile-range', 'theta', 'deg', inputs).roots).toEqual([15, 75]);
});

test('a root below 0 K is rejected in the result unit', () => {
  const inputs = { Q: '-400 J', m: '1 kg', c: '1 J/(kg*K)', T_i: '0 degC' };
  expect(solveById('heat-from-initial-and-final-temperature', 'T_f', 'degC', inputs)).toEqual({
    status: 'no-solution',
    rejectedRoots: [
      { reason: 'below-min', bound: { value: -273.15, unitId: 'degC' }, value: -400 },
    ],
  });
});

test('gives the period in the result unit', () => {
  const result = solveById('alternating-voltage', 't', 'ms', { V: '5 V', V_0: '5 V', f: '50 Hz' });
  expect(result).toMatchObject({ roots: [5], period: 20 });
});

test('finds all three volumes of a van der Waals gas below its critical point', () => {
  const result = solveById('van-der-waals-equation', 'V', 'L', {
    p: '5e6 Pa',
    a: '0.364 Pa*m6/mol2',
    n: '1 mol',
    b: '4.27e-5 m3/mol',
    T: '280 K',
  });
  expect(result.method).toBe('numeric');
  expect(result.roots).toHaveLength(3);
});

test('relativistic kinetic energy is classical at walking speed', () => {
  const result = solveById('relativistic-kinetic-energy', 'v', 'm/s', { K: '35 J', m: '70 kg' });
  expect(result.roots).toEqual([1]);
});

test.each([
  ['3.204353268e-19 C', false],
  ['3.2e-19 C', true],
])('for a charge of %s, hasNonIntegerRoot is %s', (Q, expected) => {
  expect(solveById('quantisation-of-charge', 'N', 'one', { Q }).hasNonIntegerRoot).toBe(expected);
});

test.each([
  ['10 N', 'undefined'],
  ['0 N', 'indeterminate'],
])('the acceleration of zero mass under %s is %s', (F, status) => {
  expect(solveById('newtons-second-law', 'a', 'm/s2', { F, m: '0 kg' })).toEqual({ status });
});

test('a root that underflows in the result unit is undefined', () => {
  const result = solveById('newtons-second-law', 'm', 'M_sun', { F: '1e-300 N', a: '1 m/s2' });
  expect(result).toEqual({ status: 'undefined', cause: 'out-of-range' });
});

describe('a light wave', () => {
  const wave = { A: '2 m', k: '1e7 1/m', x: '0 m', omega: '3e15 rad/s', phi: '0 rad' };

  test('has a displacement after 10 ns', () => {
    const { roots } = solveById('travelling-wave', 'y', 'm', { ...wave, t: '1e-8 s' });
    expect(roots[0]).toBeCloseTo(-2 * Math.sin(3e7), 6);
  });

  test.each(['y', 'A', 'x', 'phi'])('has too large a phase after 10 s to give %s', symbol => {
    const unitId = symbol === 'phi' ? 'rad' : 'm';
    const result = solveById('travelling-wave', symbol, unitId, { ...wave, y: '1 m', t: '10 s' });
    expect(result).toEqual({ status: 'undefined', cause: 'angle-too-large' });
  });
});

describe('rejected angles do not count towards the limit of 20 roots', () => {
  const light = { I_0: '45 W/m2', lambda: '633 nm' };

  test('a wide slit lists 20 minima', () => {
    const inputs = { ...light, I: '0 W/m2', a: '1000 um' };
    expect(solveById('single-slit-intensity', 'theta', 'deg', inputs)).toMatchObject({
      roots: { length: 20 },
      isTruncated: true,
    });
  });

  test('a narrow slit is searched completely', () => {
    const inputs = { ...light, I: '1e-4 W/m2', a: '2.5 um' };
    expect(solveById('single-slit-intensity', 'theta', 'deg', inputs)).toMatchObject({
      roots: { length: 6 },
      isSearchIncomplete: false,
    });
  });
});
