import type { Expression } from '../../expression';
import { hasOperator, listOperands } from '../tree';

const SYMBOL_COST = 10;
const NUMBER_COST = 4;
const FRACTION_COST = 7;
const NESTED_FRACTION_COST = 100;

/** True if `expression` prints with a fraction bar, which an exponent never has. */
export function containsFraction(expression: Expression): boolean {
  if (hasOperator(expression, '^')) return containsFraction(expression.left);
  return hasOperator(expression, '/') || listOperands(expression).some(containsFraction);
}

export function measureComplexity(expression: Expression): number {
  const operands = listOperands(expression);
  if (operands.length === 0) return expression.type === 'number' ? NUMBER_COST : SYMBOL_COST;
  const cost = operands.reduce((total, operand) => total + measureComplexity(operand), 0);
  if (!hasOperator(expression, '/')) return cost;
  return cost + (operands.some(containsFraction) ? NESTED_FRACTION_COST : FRACTION_COST);
}

/** The first of `candidates` whose expression has the least complexity. */
export function selectSimplest<Candidate>(
  candidates: readonly Candidate[],
  getExpression: (candidate: Candidate) => Expression,
): Candidate {
  if (candidates.length === 1) return candidates[0];
  const costs = candidates.map(candidate => measureComplexity(getExpression(candidate)));
  return candidates[costs.indexOf(Math.min(...costs))];
}
