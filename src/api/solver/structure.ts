// Predicates on the shape of an expression, which select the solving method.
import { hasOperator, listOperands } from '../algebra';
import { evaluateArithmetic, type Expression, removeRoundingResidue } from '../expression';

const PERIODIC_FUNCTIONS = ['sin', 'cos', 'tan'];

/** The nodes of `expression` that satisfy `isMatch`, from left to right. */
export function filterNodes(
  expression: Expression,
  isMatch: (node: Expression) => boolean,
): Expression[] {
  const descendants = listOperands(expression).flatMap(operand => filterNodes(operand, isMatch));
  return isMatch(expression) ? [expression, ...descendants] : descendants;
}

function hasNode(expression: Expression, isMatch: (node: Expression) => boolean): boolean {
  return isMatch(expression) || listOperands(expression).some(operand => hasNode(operand, isMatch));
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
    filterNodes(expression, isUnknown).length === 1 &&
    !hasNode(expression, node => hasOperator(node, '^') && hasUnknown(node))
  );
}

export function hasPeriodicUnknown(expression: Expression): boolean {
  return hasNode(
    expression,
    node => node.type === 'call' && PERIODIC_FUNCTIONS.includes(node.name) && hasUnknown(node),
  );
}
