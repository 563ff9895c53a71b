import { compileExpression, type Expression } from '../expression';
import { createGrid, type Grid } from './grid';

const MIN_SEARCH_COUNT = 8;
const SEARCH_COUNT_PER_RADIAN = 2;

/** An upper bound on the polynomial degree of `expression`; Infinity if it is no polynomial. */
function getDegreeBound(expression: Expression): number {
  if (expression.type === 'negation') return getDegreeBound(expression.operand);
  if (expression.type === 'call') return getDegreeBound(expression.argument) === 0 ? 0 : Infinity;
  if (expression.type !== 'binary') return expression.type === 'symbol' ? 1 : 0;
  const { operator, right } = expression;
  const leftDegree = getDegreeBound(expression.left);
  const rightDegree = getDegreeBound(right);
  if (operator === '*') return leftDegree + rightDegree;
  if (operator === '/') return rightDegree === 0 ? leftDegree : Infinity;
  if (operator === '^')
    return right.type === 'number' && right.value === 2 ? 2 * leftDegree : Infinity;
  return Math.max(leftDegree, rightDegree);
}

function getSufficientCount(term: Expression, { xMin, xMax }: Grid): number {
  if (getDegreeBound(term) <= 2) return MIN_SEARCH_COUNT;
  const isSinusoid = term.type === 'call' && (term.name === 'sin' || term.name === 'cos');
  if (!isSinusoid || getDegreeBound(term.argument) > 1) return Infinity;
  const getPhase = compileExpression(term.argument, 'x');
  return (
    MIN_SEARCH_COUNT +
    Math.ceil(SEARCH_COUNT_PER_RADIAN * Math.abs(getPhase(xMax) - getPhase(xMin)))
  );
}

/**
 * The grid on which to search for the zeros of `term`. A quadratic has one turning point and a
 * sinusoid a known period, so a grid coarser than the plot's misses none of their zeros.
 */
export function getSearchGrid(term: Expression, grid: Grid, maxCount: number): Grid {
  const count = Math.min(getSufficientCount(term, grid), maxCount);
  return count < grid.count ? createGrid(grid.xMin, grid.xMax, count) : grid;
}
