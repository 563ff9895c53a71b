import { compileExpression, type Expression, type RealFunction } from '../../expression';
import { createExact, createInput, type Estimate, UNDERFLOW } from '../estimate/arithmetic';
import { compileEstimator, createScope } from '../estimate/estimateExpression';
import {
  containsSymbol,
  createBinary,
  createCall,
  createResidual,
  isSum,
  listNodes,
} from '../tree';
import type { Problem } from '../types';
import type { WorkBudget } from './budget';

const { abs } = Math;

/** A sample that is this small relative to the equation's terms counts as 0. */
const SAMPLE_TOLERANCE = 4 * Number.EPSILON;

/** A residual must exceed its error bound by this factor for the point to be a clear non-root. */
const NON_ROOT_MARGIN = 32;
const CONVERGENCE_RATIO = 1e-6;
/** Relative to the root. A simple root's residual is 1e9 times its rounding at this distance. */
const CONVERGENCE_RADIUS = 1e-7;
/** The relative distance at which the surroundings of a root are tested. */
export const NEIGHBOURHOOD_RADIUS = 0.01;

/** The work of one node in double-double arithmetic. */
const ESTIMATE_WORK = 10;

/** `undefined` includes a point where the equation overflows or underflows. */
export type PointClass = 'root' | 'near-root' | 'non-root' | 'undefined';

/** `left - right` of an equation as a function of its unknown, at several levels of accuracy. */
export interface Residual {
  /** Every evaluation is charged to it. */
  budget: WorkBudget;
  /** In doubles. */
  evaluate: RealFunction;
  /** As `evaluate`, but 0 where the result is only rounding residue of the equation's terms. */
  sample: RealFunction;
  /** In double-double arithmetic, which is much slower. */
  evaluateAccurately: RealFunction;
  /** The sign of `evaluateAccurately`, or 0 if its error bound allows either sign. */
  getProvenSign: (x: number) => number;
  classifyPoint: (x: number) => PointClass;
  /** A negative base to a varying exponent is real at isolated points only. */
  hasNegativeBase: (x: number) => boolean;
  /** True only if interval arithmetic proves that there is no root from `start` to `end`. */
  excludesRoot: (start: number, end: number) => boolean;
}

function listSummands(expression: Expression): Expression[] {
  if (!isSum(expression)) return [expression];
  return [...listSummands(expression.left), ...listSummands(expression.right)];
}

/** Terms that cancel have the same size, so the longest term that varies need not be evaluated. */
function compileTermSize(expression: Expression, { unknown, values }: Problem): RealFunction {
  const summands = listSummands(expression);
  const [longestSummand] = summands
    .filter(summand => containsSymbol(summand, unknown))
    .sort((left, right) => listNodes(right).length - listNodes(left).length);
  const size = summands
    .filter(summand => summand !== longestSummand)
    .map(summand => createCall('abs', summand))
    .reduce((sum, magnitude) => createBinary(sum, '+', magnitude));
  return compileExpression(size, unknown, values);
}

function compileExponentialBases(
  expression: Expression,
  { unknown, values }: Problem,
): RealFunction[] {
  return listNodes(expression).flatMap(node =>
    node.type === 'binary' && node.operator === '^' && containsSymbol(node.right, unknown)
      ? compileExpression(node.left, unknown, values)
      : [],
  );
}

export function compileResidual(problem: Problem, budget: WorkBudget): Residual {
  const { equation, unknown, values } = problem;
  const expression = createResidual(equation);
  const evaluate = compileExpression(expression, unknown, values);
  const getTermSize = compileTermSize(expression, problem);
  const exponentialBases = compileExponentialBases(expression, problem);
  const estimator = compileEstimator(expression, unknown, createScope(values));
  const nodeCount = listNodes(expression).length;
  const estimateAt = (x: Estimate): Estimate => {
    budget.remainingWork -= ESTIMATE_WORK * nodeCount;
    return estimator(x);
  };

  return {
    budget,
    evaluate: x => {
      budget.remainingWork -= nodeCount;
      return evaluate(x);
    },
    sample: x => {
      budget.remainingWork -= nodeCount;
      const value = evaluate(x);
      return abs(value) < SAMPLE_TOLERANCE * getTermSize(x) ? 0 : value;
    },
    evaluateAccurately: x => estimateAt(createExact(x)).value,
    getProvenSign: x => {
      const { value, error } = estimateAt(createExact(x));
      return abs(value) > error ? Math.sign(value) : 0;
    },
    classifyPoint: x => {
      const estimate = estimateAt(createInput(x));
      if (estimate === UNDERFLOW || !Number.isFinite(estimate.value + estimate.error)) {
        return 'undefined';
      }
      if (estimate.value === 0) return 'root';
      return abs(estimate.value) > NON_ROOT_MARGIN * estimate.error ? 'non-root' : 'near-root';
    },
    hasNegativeBase: x => exponentialBases.some(evaluateBase => evaluateBase(x) < 0),
    excludesRoot: (start, end) => {
      const enclosure = estimateAt({ value: (start + end) / 2, low: 0, error: (end - start) / 2 });
      return abs(enclosure.value) > enclosure.error;
    },
  };
}

/**
 * True if `evaluate` falls towards `x` from both sides, as it does at a root and not at a pole or a
 * jump. `start` or `end` can be `x` itself, so each side is also tested at `CONVERGENCE_RADIUS`.
 */
export function isConvergent(
  evaluate: RealFunction,
  x: number,
  start: number,
  end: number,
): boolean {
  const magnitude = abs(evaluate(x));
  const isFarAbove = (point: number): boolean => {
    const outerMagnitude = abs(evaluate(point));
    return outerMagnitude < Infinity && magnitude < CONVERGENCE_RATIO * outerMagnitude;
  };
  const radius = CONVERGENCE_RADIUS * abs(x);
  return [start, x - radius].some(isFarAbove) && [end, x + radius].some(isFarAbove);
}

/**
 * True if `x` is a root and the equation clearly fails, or ends, on both sides of it: at `start` and
 * `end`, or close by. An asymptote also holds within rounding, but not at an isolated point.
 */
export function isIsolatedRoot(
  { classifyPoint, evaluate }: Residual,
  x: number,
  start = x,
  end = x,
): boolean {
  const pointClass = classifyPoint(x);
  // Beside a pole the error bound is as large as the residual too, but the residual does not fall.
  const isRoot =
    pointClass === 'root' || (pointClass === 'near-root' && isConvergent(evaluate, x, start, end));
  if (!isRoot) return false;

  const classifySide = (limit: number, neighbour: number): PointClass =>
    classifyPoint(limit) === 'non-root' ? 'non-root' : classifyPoint(neighbour);
  const radius = NEIGHBOURHOOD_RADIUS * abs(x);
  const sides = [classifySide(start, x - radius), classifySide(end, x + radius)];
  return sides.includes('non-root') && !sides.includes('root') && !sides.includes('near-root');
}

/** True if the equation also holds within rounding beside `x`, as x + 1 = x does at 1e20. */
export function isCancellationArtifact({ classifyPoint }: Residual, x: number): boolean {
  // An irrational factor keeps the neighbours off other roots.
  const radius = Math.SQRT1_2 * NEIGHBOURHOOD_RADIUS * abs(x);
  return x !== 0 && [x - radius, x + radius].some(point => classifyPoint(point) === 'root');
}
