import type { Expression } from '../../expression';

const SYMBOL_COST = 10;
const NUMBER_COST = 4;
const FRACTION_COST = 7;
const NESTED_FRACTION_COST = 100;

/** True if `expression` prints with a fraction bar, which an exponent never has. */
export function containsFraction(expression: Expression): boolean {
  if (expression.type === 'negation') return containsFraction(expression.operand);
  if (expression.type === 'call') return containsFraction(expression.argument);
  if (expression.type !== 'binary') return false;
  const { operator, left, right } = expression;
  return (
    operator === '/' || containsFraction(left) || (operator !== '^' && containsFraction(right))
  );
}

export function measureComplexity(expression: Expression): number {
  if (expression.type === 'negation') return measureComplexity(expression.operand);
  if (expression.type === 'call') return measureComplexity(expression.argument);
  if (expression.type !== 'binary') return expression.type === 'number' ? NUMBER_COST : SYMBOL_COST;
  const { operator, left, right } = expression;
  const cost = measureComplexity(left) + measureComplexity(right);
  if (operator !== '/') return cost;
  const isNested = containsFraction(left) || containsFraction(right);
  return cost + (isNested ? NESTED_FRACTION_COST : FRACTION_COST);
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
