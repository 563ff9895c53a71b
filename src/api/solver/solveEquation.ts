import { solveParsedEquation } from '../algebra';
import { compileExpression, type DecimalSeparator } from '../expression';
import { solveRationalEquation } from './polynomial/solveRationalEquation';
import { readEquation, type TypedEquation } from './readEquation';
import { catchRefusal } from './refusal';
import {
  hasIrrationalNode,
  hasPeriodicUnknown,
  hasSingleFirstPower,
  isRationalInUnknowns,
} from './structure';
import type { EquationError, EquationOutcome, EquationResult, SearchRange } from './types';

export const DEFAULT_SEARCH_RANGE: SearchRange = { min: -10, max: 10 };
/** Arbitrary values of the unknown, used to test whether `residual` is defined anywhere. */
const PROBE_POINTS = [-3.7e9, -37, -0.37, 0.37, 37, 3.7e9];
const REFUSAL_REASONS = {
  'out-of-range': 'result-out-of-range',
  'angle-too-large': 'angle-too-large',
  'search-truncated': 'search-truncated',
} as const;

interface EquationOptions {
  /** Applies only if the unknown is inside sin, cos or tan. */
  searchRange?: SearchRange;
  decimalSeparator?: DecimalSeparator;
}

function findRealRoots(
  { equation, residual }: TypedEquation,
  unknown: string,
  searchRange?: SearchRange,
): EquationOutcome | EquationError {
  const result = solveParsedEquation({ equation, unknown, ...searchRange });
  switch (result.status) {
    case 'solved': {
      const roots = result.roots.map(real => ({ real, imaginary: 0, multiplicity: 1 }));
      const { isTruncated, isSearchIncomplete } = result;
      return { status: 'solved', roots, isTruncated, isSearchIncomplete };
    }
    case 'no-solution':
      return { status: 'no-solution', reason: 'no-real-root' };
    case 'undefined': {
      if (result.cause)
        return { status: 'invalid', reason: REFUSAL_REASONS[result.cause], position: 1 };
      // The division by zero may be in the rearrangement only, as it is for 0·eˣ = 1.
      const values = PROBE_POINTS.map(compileExpression(residual, unknown));
      return {
        status: 'no-solution',
        reason: values.some(Number.isFinite) ? 'no-real-root' : 'undefined',
      };
    }
    case 'indeterminate':
      return { status: 'indeterminate' };
  }
}

/**
 * Expansion rounds irrational constants to doubles, which loses x = 1/√(1 − 1e-20) − 1. Isolation
 * keeps more digits, and misses no root if the unknown occurs once, to the first power.
 */
function findIsolatedRoot(equation: TypedEquation, unknown: string): EquationOutcome | undefined {
  const { residual } = equation;
  if (!hasIrrationalNode(residual) || !hasSingleFirstPower(residual)) return undefined;
  const outcome = findRealRoots(equation, unknown);
  // A root of 0 may be an underflow, which exact arithmetic detects.
  return outcome.status === 'solved' && outcome.roots[0].real !== 0 ? outcome : undefined;
}

function addContext(
  outcome: EquationOutcome | EquationError,
  context: { unknown: string; searchRange?: SearchRange },
): EquationResult {
  return outcome.status === 'invalid' ? outcome : { ...outcome, ...context };
}

/**
 * Solves a typed equation in one unknown. A polynomial or rational equation gives every complex
 * root; any other gives its real roots. Text without `=` is read as `input = 0`.
 *
 * @example
 * solveEquation('(t - 2)^2 = 0');
 * // { status: 'solved', unknown: 't', roots: [{ real: 2, imaginary: 0, multiplicity: 2 }], … }
 */
export function solveEquation(
  input: string,
  { searchRange = DEFAULT_SEARCH_RANGE, decimalSeparator }: EquationOptions = {},
): EquationResult {
  const unknowns: string[] = [];
  const equation = readEquation(input, decimalSeparator, unknowns);
  if (equation.status === 'invalid') return equation;
  if (unknowns.length === 0) return { status: 'invalid', reason: 'no-unknown', position: 1 };
  if (unknowns.length > 1) {
    return { status: 'invalid', reason: 'too-many-unknowns', position: 1, unknowns };
  }

  const [unknown] = unknowns;
  if (hasPeriodicUnknown(equation.residual)) {
    const width = searchRange.max - searchRange.min;
    return width > 0 && Number.isFinite(width)
      ? addContext(findRealRoots(equation, unknown, searchRange), { unknown, searchRange })
      : { status: 'invalid', reason: 'invalid-range', position: 1 };
  }
  if (!isRationalInUnknowns(equation.residual)) {
    return addContext(findRealRoots(equation, unknown), { unknown });
  }

  const outcome =
    findIsolatedRoot(equation, unknown) ?? catchRefusal(() => solveRationalEquation(equation));
  if (outcome.status !== 'invalid') return { ...outcome, unknown };
  return outcome.reason === 'undefined'
    ? { status: 'no-solution', reason: 'undefined', unknown }
    : outcome;
}
