import katex from 'katex';
import { findUnit, getConstant, getUnit, listConstants } from '../../../src/api/catalog';
import { getEquation } from '../../../src/api/expression';
import { getRelativeError, listDuplicates } from './assertionHelpers';

const constants = listConstants();
const values = Object.fromEntries(constants.map(constant => [constant.id, constant.value]));
const { G, c, h, hbar, k_B, q_e, epsilon_0, mu_0, N_A, m_e, m_p, R_inf, alpha } = values;
const { PI } = Math;

function listIdsWhere(predicate) {
  return constants.filter(predicate).map(constant => constant.id);
}

/** Two standard uncertainties of each constant, and a few roundings of a double. */
function getTolerance(...constantIds) {
  return constantIds
    .map(getConstant)
    .reduce(
      (sum, { uncertainty, value }) => sum + (2 * (uncertainty ?? 0)) / Math.abs(value),
      2e-15,
    );
}

function getSiValue(constantId) {
  const { value, unitId } = getConstant(constantId);
  return value * getUnit(unitId).factorToBase;
}

describe('relations between constants', () => {
  test.each([
    ['hbar', h / (2 * PI)],
    ['R', N_A * k_B],
    ['F', N_A * q_e],
    ['sigma', (2 * PI ** 5 * k_B ** 4) / (15 * h ** 3 * c ** 2)],
    ['K_J', (2 * q_e) / h],
    ['R_K', h / q_e ** 2],
    ['V_m_atm', (N_A * k_B * 273.15) / values.p_atm],
    ['epsilon_0', 1 / (mu_0 * c ** 2)],
    ['Z_0', mu_0 * c],
    ['k_e', 1 / (4 * PI * epsilon_0)],
    ['alpha', q_e ** 2 / (2 * epsilon_0 * h * c)],
    ['a_0', alpha / (4 * PI * R_inf)],
    ['m_e', (2 * h * R_inf) / (c * alpha ** 2)],
    ['E_R', h * c * R_inf],
    ['R_H', R_inf / (1 + m_e / m_p)],
    ['lambda_C', h / (m_e * c)],
    ['mu_B', (q_e * hbar) / (2 * m_e)],
    ['mu_N', (q_e * hbar) / (2 * m_p)],
    ['l_Planck', Math.sqrt((hbar * G) / c ** 3)],
    ['d_pc', (648000 / PI) * values.r_AU],
    ['d_ly', c * 365.25 * 86400],
  ])('%s follows from other constants within its uncertainty', (constantId, expected) => {
    expect(getRelativeError(values[constantId], expected)).toBeLessThan(getTolerance(constantId));
  });

  const quotients = constants
    .map(({ id }) => [id, ...id.split('_over_')])
    .filter(([, numeratorId, denominatorId]) => numeratorId in values && denominatorId in values)
    .filter(([constantId]) => getConstant(constantId).unitId === 'one');

  test.each(quotients)('%s is %s divided by %s', (constantId, numeratorId, denominatorId) => {
    expect(
      getRelativeError(values[constantId], values[numeratorId] / values[denominatorId]),
    ).toBeLessThan(getTolerance(constantId, numeratorId, denominatorId));
  });

  const restEnergyIds = listIdsWhere(({ id }) => /_c2(_MeV)?$/.test(id));

  test.each(restEnergyIds)('%s is its mass times c²', energyId => {
    const [massId] = energyId.split('_c2');
    expect(getRelativeError(getSiValue(energyId), values[massId] * c ** 2)).toBeLessThan(
      getTolerance(energyId, massId),
    );
  });

  test.each([
    ['c', 'c'],
    ['q_e', 'e'],
    ['eV', 'eV'],
    ['m_e', 'm_e'],
    ['m_u', 'u'],
    ['E_R', 'Ry'],
    ['E_h', 'hartree'],
    ['g_0', 'g0'],
    ['p_atm', 'atm'],
    ['r_AU', 'au'],
    ['d_pc', 'pc'],
    ['M_sun', 'M_sun'],
    ['M_earth', 'M_earth'],
  ])('%s agrees with the unit %s', (constantId, unitId) => {
    expect(getRelativeError(values[constantId], getUnit(unitId).factorToBase)).toBeLessThan(
      getTolerance(constantId),
    );
  });
});

describe('uncertainties', () => {
  test.each(['Delta_nu_Cs', 'c', 'h', 'q_e', 'k_B', 'N_A', 'K_cd'])(
    '%s, which defines the SI, is exact',
    constantId => {
      expect(getConstant(constantId).uncertainty).toBeNull();
    },
  );

  test.each([
    ['k_e', 'epsilon_0'],
    ['R_H', 'R_inf'],
    ['M_sun', 'G'],
    ['M_earth', 'G'],
  ])('%s has the relative uncertainty of %s, to two digits', (derivedId, measuredId) => {
    expect(getRelativeError(getTolerance(derivedId), getTolerance(measuredId))).toBeLessThan(0.05);
  });

  test('an uncertainty spans the last one or two of the digits', () => {
    const mismatchedIds = listIdsWhere(({ digits, uncertainty }) => {
      if (uncertainty === null) return false;
      const [, decimals = '', exponent = '0'] = /^-?\d+(?:\.(\d+))?(?:e(-?\d+))?$/.exec(digits);
      const lastDigitValue = 10 ** (Number(exponent) - decimals.length);
      return !/^[1-9]\d?\.000$/.test((uncertainty / lastDigitValue).toFixed(3));
    });
    expect(mismatchedIds).toEqual([]);
  });
});

describe('constant records', () => {
  test.each(['id', 'name'])('each %s is unique', field => {
    expect(listDuplicates(constants.map(constant => constant[field]))).toEqual([]);
  });

  test('each id parses as one symbol', () => {
    expect(listIdsWhere(({ id }) => getEquation(`x = ${id}`).right.name !== id)).toEqual([]);
  });

  test('each unitId is in the catalogue', () => {
    expect(listIdsWhere(({ unitId }) => unitId !== null && !findUnit(unitId))).toEqual([]);
  });

  test('each symbol is markup without nested groups', () => {
    const symbolMarkup = /^([^_^{}\\]|[_^]\{[^_^{}\\]+\})+$/;
    expect(listIdsWhere(({ symbol }) => !symbolMarkup.test(symbol))).toEqual([]);
  });

  test('names and units have no abbreviation or ASCII exponent', () => {
    expect(listIdsWhere(({ name, unit }) => /[a-z]\.|[_^]/.test(name + unit))).toEqual([]);
  });

  test('KaTeX renders the latex of every constant', () => {
    for (const { latex } of constants) {
      expect(() => katex.renderToString(latex, { strict: 'error' })).not.toThrow();
    }
  });

  test('the constants of a group are adjacent', () => {
    const groupStarts = constants.filter(
      ({ group }, index) => group !== constants[index - 1]?.group,
    );
    expect(listDuplicates(groupStarts.map(({ group }) => group))).toEqual([]);
  });

  test('the common constants come first', () => {
    const commonConstants = constants.filter(constant => constant.isCommon);
    expect(constants.slice(0, commonConstants.length)).toEqual(commonConstants);
  });
});
