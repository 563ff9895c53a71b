import type { Equation, Expression } from '../../expression';
import { isWithinBounds, MAX_ROOT_COUNT, sortDistinct, takeByMagnitude } from '../selectRoots';
import { executePlan } from '../symbolic/executePlan';
import { createPlan } from '../symbolic/plan';
import {
  containsSymbol,
  createCall,
  createNumber,
  createResidual,
  listNodes,
  serializeExpression,
} from '../tree';
import type { Problem } from '../types';

const MAX_BREAKPOINT_COUNT = MAX_ROOT_COUNT + 4;

function equateWith(left: Expression, ...values: number[]): Equation[] {
  return values.map(value => ({ left, right: createNumber(value) }));
}

/** The sums among the factors of `expression`, and its calls too if `includeCalls` is true. */
function listZeroConditions(expression: Expression, includeCalls: boolean): Equation[] {
  if (expression.type === 'negation') return listZeroConditions(expression.operand, includeCalls);
  if (expression.type === 'call') return includeCalls ? equateWith(expression, 0) : [];
  if (expression.type !== 'binary') return [];
  const { operator, left, right } = expression;
  if (operator === '+' || operator === '-') return equateWith(expression, 0);
  const factors = operator === '*' ? [left, right] : [left];
  return factors.flatMap(factor => listZeroConditions(factor, includeCalls));
}

/** The conditions under which `node` has a pole, a domain edge, a corner or a zero factor. */
function listConditions(node: Expression): Equation[] {
  if (node.type === 'call') {
    if (node.name === 'asin' || node.name === 'acos') return equateWith(node.argument, -1, 1);
    if (node.name === 'tan') return equateWith(createCall('cos', node.argument), 0);
    if (node.name === 'sin' || node.name === 'cos') return [];
    return listZeroConditions(node.argument, true);
  }
  if (node.type !== 'binary' || node.operator === '+' || node.operator === '-') return [];
  const poleConditions = node.operator === '/' ? listZeroConditions(node.right, true) : [];
  return [...listZeroConditions(node, false), ...poleConditions];
}

/** The points within the bounds, found symbolically, where the residual can change abruptly. */
export function findBreakpoints(problem: Problem): number[] {
  const conditions = listNodes(createResidual(problem.equation))
    .flatMap(listConditions)
    .filter(({ left }) => containsSymbol(left, problem.unknown));
  const conditionsByKey = new Map(
    conditions.map(condition => [serializeExpression(createResidual(condition)), condition]),
  );
  const points = Array.from(conditionsByKey.values()).flatMap(equation => {
    const plan = createPlan(equation, problem.unknown);
    const candidates = (plan && executePlan(plan, { ...problem, equation })?.candidates) ?? [];
    return candidates.map(({ root }) => root.value + 0);
  });
  const boundedPoints = sortDistinct(points.filter(point => isWithinBounds(point, problem)));
  return takeByMagnitude(boundedPoints, MAX_BREAKPOINT_COUNT, 'nearest');
}
