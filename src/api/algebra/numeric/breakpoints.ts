import type { Equation, Expression } from '../../expression';
import { isWithinBounds, MAX_ROOT_COUNT, sortDistinct, takeByMagnitude } from '../selectRoots';
import { executePlan } from '../symbolic/executePlan';
import { createPlan } from '../symbolic/plan';
import {
  containsSymbol,
  createCall,
  createNumber,
  createResidual,
  hasOperator,
  listNodes,
  serializeExpression,
} from '../tree';
import type { Problem } from '../types';
import { createGrid } from './grid';
import { compileResidual } from './residual';
import { listRoots, scanGrid } from './scan';

const MAX_CONDITION_COUNT = 8;
export const MAX_BREAKPOINT_COUNT = MAX_ROOT_COUNT + 4;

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

/** The conditions under which `node` has a pole, a domain edge or a corner. */
function listSingularConditions(node: Expression): Equation[] {
  if (hasOperator(node, '/')) return listZeroConditions(node.right, true);
  if (hasOperator(node, '^')) return listZeroConditions(node.left, node.right.type !== 'number');
  if (node.type !== 'call' || node.name === 'sin' || node.name === 'cos') return [];
  if (node.name === 'asin' || node.name === 'acos') return equateWith(node.argument, -1, 1);
  if (node.name === 'tan') return equateWith(createCall('cos', node.argument), 0);
  return listZeroConditions(node.argument, true);
}

function listZeroFactorConditions(node: Expression): Equation[] {
  return hasOperator(node, '*') || hasOperator(node, '/') ? listZeroConditions(node, false) : [];
}

/** A problem for each distinct condition on the unknown that `listConditions` gives. */
function listSubproblems(
  problem: Problem,
  listConditions: (node: Expression) => Equation[],
): Problem[] {
  const conditions = listNodes(createResidual(problem.equation))
    .flatMap(listConditions)
    .filter(({ left }) => containsSymbol(left, problem.unknown));
  const conditionsByKey = new Map(
    conditions.map(condition => [serializeExpression(createResidual(condition)), condition]),
  );
  const equations = Array.from(conditionsByKey.values()).slice(0, MAX_CONDITION_COUNT);
  return equations.map(equation => ({ ...problem, equation }));
}

function findSymbolicRoots(problem: Problem): number[] | undefined {
  const plan = createPlan(problem.equation, problem.unknown);
  return plan && executePlan(plan, problem)?.candidates.map(({ root }) => root.value);
}

function findScannedRoots(problem: Problem): number[] {
  return listRoots(scanGrid(compileResidual(problem), createGrid(problem, [])));
}

/** The points within the bounds where the residual can change abruptly. */
export function findBreakpoints(problem: Problem): number[] {
  const singularities = listSubproblems(problem, listSingularConditions).flatMap(
    subproblem => findSymbolicRoots(subproblem) ?? findScannedRoots(subproblem),
  );
  const factorZeros = listSubproblems(problem, listZeroFactorConditions).flatMap(
    subproblem => findSymbolicRoots(subproblem) ?? [],
  );
  const points = [...singularities, ...factorZeros].filter(point => isWithinBounds(point, problem));
  return takeByMagnitude(sortDistinct(points), MAX_BREAKPOINT_COUNT, 'nearest');
}
