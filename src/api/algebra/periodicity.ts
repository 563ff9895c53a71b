import {
  compileExpression,
  evaluateExpression,
  type Expression,
  TRIGONOMETRIC_FUNCTIONS,
} from '../expression';
import { listDistinctBy, listIntegers } from './lists';
import { MAX_ROOT_COUNT } from './selectRoots';
import {
  containsSymbol,
  createResidual,
  listNodes,
  listOperands,
  serializeExpression,
} from './tree';
import type { Problem } from './types';

const { abs, floor, ceil, round } = Math;

/** Periods whose ratio needs a larger denominator are treated as incommensurable. */
const MAX_PERIOD_MULTIPLE = 12;
const PERIOD_TOLERANCE = 1e-9;

/** The argument of `expression` if it is a call of sin, cos or tan. */
export function findPhase(expression: Expression): Expression | undefined {
  const isPeriodic =
    expression.type === 'call' && TRIGONOMETRIC_FUNCTIONS.includes(expression.name);
  return isPeriodic ? expression.argument : undefined;
}

/** The distinct arguments of sin, cos and tan that contain the unknown. */
export function listPhases({ equation, unknown }: Problem): Expression[] {
  const phases = listNodes(createResidual(equation))
    .flatMap(node => findPhase(node) ?? [])
    .filter(phase => containsSymbol(phase, unknown));
  return listDistinctBy(phases, serializeExpression);
}

/** The derivative of `expression` by the unknown if it is linear in it, otherwise NaN. */
function getSlope(expression: Expression, problem: Problem): number {
  const { unknown, values } = problem;
  if (!containsSymbol(expression, unknown)) return 0;
  if (expression.type === 'symbol') return 1;
  if (expression.type === 'negation') return -getSlope(expression.operand, problem);
  if (expression.type !== 'binary' || expression.operator === '^') return NaN;

  const { operator, left, right } = expression;
  if (operator === '+') return getSlope(left, problem) + getSlope(right, problem);
  if (operator === '-') return getSlope(left, problem) - getSlope(right, problem);
  if (!containsSymbol(right, unknown)) {
    const slope = getSlope(left, problem);
    const value = evaluateExpression(right, values);
    return operator === '*' ? slope * value : slope / value;
  }
  if (operator === '/' || containsSymbol(left, unknown)) return NaN;
  return evaluateExpression(left, values) * getSlope(right, problem);
}

/** A period for each occurrence of the unknown, or NaN for one outside a linear phase. */
function listPeriods(expression: Expression, problem: Problem): number[] {
  if (expression.type === 'symbol') return expression.name === problem.unknown ? [NaN] : [];
  const phase = findPhase(expression);
  const slope = phase ? getSlope(phase, problem) : NaN;
  if (slope === 0) return [];
  if (Number.isFinite(slope)) return [(2 * Math.PI) / abs(slope)];
  return listOperands(expression).flatMap(operand => listPeriods(operand, problem));
}

function isNearInteger(value: number): boolean {
  return abs(value - round(value)) < PERIOD_TOLERANCE;
}

/** A period of the equation in its unknown, which need not be the least one. */
export function findPeriod(problem: Problem): number | undefined {
  const periods = listPeriods(createResidual(problem.equation), problem);
  const longestPeriod = Math.max(...periods);
  if (!Number.isFinite(longestPeriod)) return undefined;
  for (let multiple = 1; multiple <= MAX_PERIOD_MULTIPLE; multiple += 1) {
    const commonPeriod = multiple * longestPeriod;
    if (periods.every(period => isNearInteger(commonPeriod / period))) return commonPeriod;
  }
  return undefined;
}

/** Narrows a problem that lacks a bound to one `period`, from its other bound or from 0. */
export function restrictToPeriod(problem: Problem, period: number): Problem {
  if (Number.isFinite(problem.max)) return { ...problem, min: problem.max - period };
  const min = Number.isFinite(problem.min) ? problem.min : 0;
  return { ...problem, min, max: min + period };
}

/**
 * Reduces the ascending roots of a closed interval of length `period` to their least period.
 *
 * @example reduceToLeastPeriod([0, π, 2π], 2π) // { roots: [0], period: π }
 */
export function reduceToLeastPeriod(
  closedRoots: number[],
  period: number,
): { roots: number[]; period: number } {
  const isShiftedBy = (shift: number, from: number, to: number): boolean =>
    abs(to - from - shift) < PERIOD_TOLERANCE * period;
  const roots = closedRoots.filter(root => !isShiftedBy(period, closedRoots[0], root));
  for (let count = 1; count < roots.length; count += 1) {
    const shift = (period * count) / roots.length;
    const repeats = roots
      .slice(count)
      .every((root, index) => isShiftedBy(shift, roots[index], root));
    if (repeats && roots.length % count === 0)
      return { roots: roots.slice(0, count), period: shift };
  }
  return { roots, period };
}

/** True if a phase is infinite at 0, as in sin(1/x), so that no root is the nearest to 0. */
export function hasRootsAccumulatingAtZero(problem: Problem): boolean {
  const { unknown, values, min, max } = problem;
  const isInfiniteAtZero = (phase: Expression): boolean =>
    abs(compileExpression(phase, unknown, values)(0)) === Infinity;
  return min <= 0 && max >= 0 && listPhases(problem).some(isInfiniteAtZero);
}

/**
 * The indices of the periods of `phase` that can hold a listed root: enough for more than
 * `MAX_ROOT_COUNT` on each side of the phase at the point of the bounds that is nearest to 0.
 */
export function listPeriodIndices(
  phase: Expression,
  period: number,
  rootsPerPeriod: number,
  problem: Problem,
): number[] {
  const { unknown, values, min, max } = problem;
  const evaluatePhase = compileExpression(phase, unknown, values);
  const getIndex = (x: number): number => evaluatePhase(x) / period;
  const nearestToZero = Math.min(Math.max(0, min), max);
  const center = [nearestToZero, min, max].map(getIndex).find(Number.isFinite) ?? 0;

  const periodCount = ceil((MAX_ROOT_COUNT + 1) / rootsPerPeriod);
  let firstIndex = floor(center) - periodCount;
  let lastIndex = ceil(center) + periodCount;
  const boundIndices = [min, max].map(getIndex);
  const isMonotonic = Number.isFinite(getSlope(phase, problem)) && !boundIndices.some(Number.isNaN);
  if (isMonotonic) {
    firstIndex = Math.max(firstIndex, floor(Math.min(...boundIndices)));
    lastIndex = Math.min(lastIndex, ceil(Math.max(...boundIndices)));
  }
  return listIntegers(firstIndex, lastIndex);
}
