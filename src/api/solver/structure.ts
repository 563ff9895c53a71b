// Predicates on the shape of an expression, which select the solving method.
import { hasOperator, listNodes } from '../algebra';
import {
  evaluateArithmetic,
  type Expression,
  removeRoundingResidue,
  TRIGONOMETRIC_FUNCTIONS,
} from '../expression';

function hasNode(expression: Expression, isMatch: (node: Expression) => boolean): boolean {
  return listNodes(expression).some(isMatch);
}

function isUnknown(node: Expression): boolean {
  return node.type === 'symbol';
}

export function hasUnknown(expression: Expression): boolean {
  return hasNode(expression, isUnknown);
}

export function findIntegerValue(expression: Expression): number | undefined {
  const result = evaluateArithmetic(expression);
  if (result.status !== 'ok') return undefined;
  return [result.value, removeRoundingResidue(result.value)].find(Number.isInteger);
}

/** True for π, e, a function call, and a power whose exponent is not an integer. */
function isIrrationalNode(node: Expression): boolean {
  if (node.type === 'constant' || node.type === 'call') return true;
  return hasOperator(node, '^') && findIntegerValue(node.right) === undefined;
}

/** True if `expression` is a ratio of polynomials in its unknowns, with any real coefficients. */
export function isRationalInUnknowns(expression: Expression): boolean {
  return !hasNode(expression, node => isIrrationalNode(node) && hasUnknown(node));
}

export function hasIrrationalNode(expression: Expression): boolean {
  return hasNode(expression, isIrrationalNode);
}

/** True if the unknown occurs once and outside every power. */
export function hasSingleFirstPower(expression: Expression): boolean {
  return (
    listNodes(expression).filter(isUnknown).length === 1 &&
    !hasNode(expression, node => hasOperator(node, '^') && hasUnknown(node))
  );
}

export function hasPeriodicUnknown(expression: Expression): boolean {
  return hasNode(
    expression,
    node => node.type === 'call' && TRIGONOMETRIC_FUNCTIONS.includes(node.name) && hasUnknown(node),
  );
}
