import { solveParsedEquation } from '../algebra';
import type { DecimalSeparator } from '../expression';
import { solveRationalEquation } from './polynomial/solveRationalEquation';
import { readEquation, type TypedEquation } from './readEquation';
import { catchRefusal } from './refusal';
import {
  hasIrrationalNode,
  hasPeriodicUnknown,
  hasSingleFirstPower,
  isRationalInUnknowns,
} from './structure';
import type { EquationOutcome, EquationResult, SearchRange } from './types';

export const DEFAULT_SEARCH_RANGE: SearchRange = { min: -10, max: 10 };

interface EquationOptions {
  /** Applies only if the unknown is inside sin, cos or tan. */
  searchRange?: SearchRange;
  decimalSeparator?: DecimalSeparator;
}

function findRealRoots(
  { equation }: TypedEquation,
  unknown: string,
  searchRange?: SearchRange,
): EquationOutcome {
  const result = solveParsedEquation({ equation, unknown, ...searchRange });
  switch (result.status) {
    case 'solved': {
      const roots = result.roots.map(real => ({ real, imaginary: 0, multiplicity: 1 }));
      return { status: 'solved', roots, isTruncated: result.isTruncated };
    }
    case 'no-solution':
      return { status: 'no-solution', reason: 'no-real-root' };
    case 'undefined':
      return { status: 'no-solution', reason: 'undefined' };
    case 'indeterminate':
      return { status: 'indeterminate' };
  }
}

/**
 * Expansion rounds irrational constants to doubles, which loses x = 1/√(1 − 1e-20) − 1. Isolation
 * keeps more digits, and misses no root if the unknown occurs once, to the first power.
 */
function shouldExpand({ residual }: TypedEquation): boolean {
  if (!isRationalInUnknowns(residual)) return false;
  return !(hasIrrationalNode(residual) && hasSingleFirstPower(residual));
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
      ? { ...findRealRoots(equation, unknown, searchRange), unknown, searchRange }
      : { status: 'invalid', reason: 'invalid-range', position: 1 };
  }
  if (!shouldExpand(equation)) return { ...findRealRoots(equation, unknown), unknown };

  const outcome = catchRefusal(() => solveRationalEquation(equation));
  if (outcome.status !== 'invalid') return { ...outcome, unknown };
  return outcome.reason === 'undefined'
    ? { status: 'no-solution', reason: 'undefined', unknown }
    : outcome;
}
