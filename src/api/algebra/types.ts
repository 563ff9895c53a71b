import type { Equation, SymbolValues } from '../expression';

export interface EquationRequest {
  equation: Equation;
  unknown: string;
  /** A value for every symbol other than `unknown`. */
  values?: SymbolValues;
  /** Inclusive, as is `max`. Null or absent means unbounded. */
  min?: number | null;
  max?: number | null;
}

export interface VariableRequest extends Omit<EquationRequest, 'equation'> {
  /** `lhs = rhs` in the notation of the catalogue. */
  equation: string;
}

export type SolveMethod = 'symbolic' | 'numeric';
export type FailureStatus = 'no-solution' | 'undefined' | 'indeterminate';

/** Why an equation that may have a root has no result. */
export type UndefinedCause =
  /** A root, or a step towards it, overflows or underflows. */
  | 'out-of-range'
  /** An argument of sin, cos or tan is so large that its rounding changes the result. */
  | 'angle-too-large'
  /** The numeric search found no root, but did not cover the whole range. */
  | 'search-truncated';

export type SolveResult =
  | {
      status: 'solved';
      /** Distinct, ascending and within the bounds. */
      roots: number[];
      method: SolveMethod;
      /** Real roots outside the bounds, ascending. */
      rejectedRoots: number[];
      /** Set when `roots` lists one period of a repeating set. */
      period: number | null;
      /** There are more roots within the bounds than `roots` lists. */
      isTruncated: boolean;
      /** A part of the bounds was left unsearched, so there may be more roots. */
      isSearchIncomplete: boolean;
    }
  | { status: 'no-solution'; rejectedRoots: number[] }
  | { status: 'undefined'; cause?: UndefinedCause }
  | { status: 'indeterminate' };

/** An `EquationRequest` with its defaults applied. A missing bound is an infinity. */
export interface Problem {
  equation: Equation;
  unknown: string;
  values: SymbolValues;
  min: number;
  max: number;
}
