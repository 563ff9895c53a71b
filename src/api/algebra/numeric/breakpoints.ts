import { type Equation, type Expression, memoize } from '../../expression';
import { listDistinctBy } from '../lists';
import { isWithinBounds, MAX_ROOT_COUNT, sortDistinct, takeByMagnitude } from '../selectRoots';
import { executePlan, MAX_BRANCH_COUNT } from '../symbolic/executePlan';
import { createPlan, type Plan } from '../symbolic/plan';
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
import type { WorkBudget } from './budget';
import { createGrid } from './grid';
import { compileResidual } from './residual';
import { listRoots, scanGrid } from './scan';

const MAX_CONDITION_COUNT = 8;
/** One for each listed root, plus a margin for those just beyond each end of the list. */
export const MAX_BREAKPOINT_COUNT = MAX_ROOT_COUNT + 4;
const MAX_CACHED_EQUATIONS = 4;
const MAX_CACHED_UNKNOWNS = 4;
/** The work of following one branch of a plan. */
const BRANCH_WORK = 200;
/** The work of creating and sorting one grid. */
const GRID_WORK = 5000;

interface Condition {
  equation: Equation;
  plan: Plan | undefined;
}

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

/** Plans each distinct condition on `unknown` that `listConditions` gives. */
function planConditions(
  nodes: readonly Expression[],
  unknown: string,
  listConditions: (node: Expression) => Equation[],
): Condition[] {
  const conditions = nodes
    .flatMap(listConditions)
    .filter(({ left }) => containsSymbol(left, unknown));
  return listDistinctBy(conditions, condition => serializeExpression(createResidual(condition)))
    .slice(0, MAX_CONDITION_COUNT)
    .map(equation => ({ equation, plan: createPlan(equation, unknown) }));
}

const getConditionPlanner = memoize((equation: Equation) => {
  const nodes = listNodes(createResidual(equation));
  return memoize(
    (unknown: string) => ({
      singularConditions: planConditions(nodes, unknown, listSingularConditions),
      zeroFactorConditions: planConditions(nodes, unknown, listZeroFactorConditions),
    }),
    MAX_CACHED_UNKNOWNS,
  );
}, MAX_CACHED_EQUATIONS);

function findSymbolicRoots(
  { equation, plan }: Condition,
  problem: Problem,
  budget: WorkBudget,
): number[] | undefined {
  if (!plan) return undefined;
  const outcome = executePlan(plan, { ...problem, equation });
  const branchCount = outcome
    ? outcome.candidates.length + outcome.failures.length
    : MAX_BRANCH_COUNT;
  budget.remainingWork -= BRANCH_WORK * branchCount;
  return outcome?.candidates.map(({ root }) => root.value);
}

function findScannedRoots({ equation }: Condition, problem: Problem, budget: WorkBudget): number[] {
  budget.remainingWork -= GRID_WORK;
  const residual = compileResidual({ ...problem, equation }, budget);
  return listRoots(scanGrid(residual, createGrid(problem, [])));
}

/** The points within the bounds where the residual can change abruptly. */
export function findBreakpoints(problem: Problem, budget: WorkBudget): number[] {
  const { equation, unknown } = problem;
  const { singularConditions, zeroFactorConditions } = getConditionPlanner(equation)(unknown);
  const singularities = singularConditions.flatMap(
    condition =>
      findSymbolicRoots(condition, problem, budget) ?? findScannedRoots(condition, problem, budget),
  );
  const factorZeros = zeroFactorConditions.flatMap(
    condition => findSymbolicRoots(condition, problem, budget) ?? [],
  );
  const points = [...singularities, ...factorZeros].filter(point => isWithinBounds(point, problem));
  return takeByMagnitude(sortDistinct(points), MAX_BREAKPOINT_COUNT, 'nearest');
}
