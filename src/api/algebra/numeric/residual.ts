import { compileExpression, type Expression, type RealFunction } from '../../expression';
import { createInput, type Estimate, UNDERFLOW } from '../estimate/arithmetic';
import { createScope, estimateExpression, extendScope } from '../estimate/estimateExpression';
import { containsSymbol, createResidual, isSum } from '../tree';
import type { Problem } from '../types';

const { abs } = Math;

/** A sample that is this small relative to the equation's terms counts as 0. */
const SAMPLE_TOLERANCE = 4 * Number.EPSILON;

/** `left - right` of an equation as a function of its unknown, at several levels of accuracy. */
export interface Residual {
  /** In doubles. */
  evaluate: RealFunction;
  /** As `evaluate`, but 0 where the result is only rounding residue of the equation's terms. */
  sample: RealFunction;
  /** In double-double arithmetic, which is much slower. */
  evaluateAccurately: RealFunction;
  /** `unknown` is for a point where the equation is undefined, overflows or underflows. */
  classifyPoint: (x: number) => 'root' | 'non-root' | 'unknown';
  /** True only if interval arithmetic proves that there is no root from `start` to `end`. */
  excludesRoot: (start: number, end: number) => boolean;
}

function listSummands(expression: Expression): Expression[] {
  if (!isSum(expression)) return [expression];
  return [...listSummands(expression.left), ...listSummands(expression.right)];
}

/** Terms that cancel have the same size, so the last term that varies need not be evaluated. */
function compileTermSize(expression: Expression, { unknown, values }: Problem): RealFunction {
  const summands = listSummands(expression);
  const lastVaryingSummand = summands.filter(summand => containsSymbol(summand, unknown)).pop();
  const terms = summands
    .filter(summand => summand !== lastVaryingSummand)
    .map(summand => compileExpression(summand, unknown, values));
  return terms.reduce<RealFunction>(
    (getSize, evaluateTerm) => x => getSize(x) + abs(evaluateTerm(x)),
    () => 0,
  );
}

export function compileResidual(problem: Problem): Residual {
  const { equation, unknown, values } = problem;
  const expression = createResidual(equation);
  const scope = createScope(values);
  const evaluate = compileExpression(expression, unknown, values);
  const getTermSize = compileTermSize(expression, problem);
  const estimateAt = (x: Estimate): Estimate =>
    estimateExpression(expression, extendScope(scope, unknown, x));

  return {
    evaluate,
    sample: x => {
      const value = evaluate(x);
      return abs(value) < SAMPLE_TOLERANCE * getTermSize(x) ? 0 : value;
    },
    evaluateAccurately: x => estimateAt(createInput(x)).value,
    classifyPoint: x => {
      const estimate = estimateAt(createInput(x));
      if (estimate === UNDERFLOW || !Number.isFinite(estimate.value + estimate.error)) {
        return 'unknown';
      }
      return estimate.value === 0 ? 'root' : 'non-root';
    },
    excludesRoot: (start, end) => {
      const enclosure = estimateAt({ value: (start + end) / 2, low: 0, error: (end - start) / 2 });
      return abs(enclosure.value) > enclosure.error;
    },
  };
}
