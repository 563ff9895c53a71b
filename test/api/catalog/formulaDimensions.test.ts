import { getConstant, getFormula } from '../../../src/api/catalog';
import { evaluateExpression, getEquation } from '../../../src/api/expression';
import {
  DIMENSIONLESS,
  formatDimension,
  multiplyDimensions,
  parseUnitDimension,
} from './dimensions';
import { collectFaults } from './formulaFaults';

/** Stands in for every variable of an exponent, such as γ in P·V^γ. */
const GENERIC_EXPONENT_VALUE = 1.37;

function listDimensionFaults({ variables }, equationText) {
  const faults = [];

  function checkEqual(actual, expected) {
    const [actualText, expectedText] = [actual, expected].map(formatDimension);
    if (actualText !== expectedText) faults.push(`${actualText} is not ${expectedText}`);
    return expected;
  }

  function getPowerDimension(base, exponent) {
    checkEqual(getDimension(exponent), DIMENSIONLESS);
    const baseDimension = getDimension(base);
    if (baseDimension.every(baseExponent => baseExponent === 0)) return DIMENSIONLESS;
    const values = Object.fromEntries(
      variables.map(({ symbol }) => [symbol, GENERIC_EXPONENT_VALUE]),
    );
    return multiplyDimensions(DIMENSIONLESS, baseDimension, evaluateExpression(exponent, values));
  }

  function getBinaryDimension({ operator, left, right }) {
    if (operator === '^') return getPowerDimension(left, right);
    if ('+-'.includes(operator)) return checkEqual(getDimension(left), getDimension(right));
    return multiplyDimensions(getDimension(left), getDimension(right), operator === '*' ? 1 : -1);
  }

  function getCallDimension({ name, argument }) {
    if (name === 'abs') return getDimension(argument);
    if (name === 'sqrt') return multiplyDimensions(DIMENSIONLESS, getDimension(argument), 1 / 2);
    return checkEqual(getDimension(argument), DIMENSIONLESS);
  }

  function getDimension(node) {
    if (node.type === 'binary') return getBinaryDimension(node);
    if (node.type === 'call') return getCallDimension(node);
    if (node.type === 'negation') return getDimension(node.operand);
    if (node.type !== 'symbol') return DIMENSIONLESS;
    const variable = variables.find(({ symbol }) => symbol === node.name);
    return parseUnitDimension(variable ? variable.siUnit : getConstant(node.name).unit);
  }

  const { left, right } = getEquation(equationText);
  checkEqual(getDimension(left), getDimension(right));
  return faults;
}

test.each(['expression', 'numericExpression'])('every %s is dimensionally consistent', field => {
  expect(
    collectFaults(formula =>
      field in formula ? listDimensionFaults(formula, formula[field]) : [],
    ),
  ).toEqual([]);
});

test.each([
  'F = m/a',
  'F = m*a^2',
  'F = m*sqrt(a)',
  'F = m + m*a',
  'F = m*a*sin(m)',
  'F = m*a*2^m',
  'F = m*c',
])('the check rejects %s', equationText => {
  expect(listDimensionFaults(getFormula('newtons-second-law'), equationText)).toHaveLength(1);
});
