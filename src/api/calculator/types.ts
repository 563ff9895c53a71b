import type { UndefinedCause } from '../algebra';
import type { Quantity } from '../catalog';

export interface FormulaRequest {
  solveFor: string;
  /** One quantity for each variable other than `solveFor`, by symbol. */
  inputs: Record<string, Quantity>;
  resultUnitId: string;
}

/** `bound` is in the unit of the value that violates it. */
export interface BoundViolation {
  reason: 'below-min' | 'above-max';
  bound: Quantity;
}

export type InputError = BoundViolation | { reason: 'missing' | 'unknown-unit' | 'overflow' };

/** A real root outside the bounds of the unknown. `value` is in the result unit. */
export type RejectedRoot = BoundViolation & { value: number };

export interface SolvedFormula {
  status: 'solved';
  /** Distinct and ascending, in the result unit. */
  roots: number[];
  method: 'symbolic' | 'numeric';
  rejectedRoots: RejectedRoot[];
  /** In the result unit, when `roots` lists one period of a repeating set; otherwise null. */
  period: number | null;
  isTruncated: boolean;
  isSearchIncomplete: boolean;
  /** The unknown is an integer variable and at least one root is not an integer. */
  hasNonIntegerRoot: boolean;
}

export type FormulaResult =
  | SolvedFormula
  | { status: 'no-solution'; rejectedRoots: RejectedRoot[] }
  | { status: 'undefined'; cause?: UndefinedCause }
  | { status: 'indeterminate' }
  | { status: 'invalid-input'; errors: Record<string, InputError> };

/** One line of mathematics. `text` is its Unicode form, for screen readers and as a fallback. */
export interface MathLine {
  latex: string;
  text: string;
}

/** One step of the working. The UI derives the heading from `kind`. */
export type SolutionStep =
  | {
      kind:
        | 'convert-inputs'
        | 'rearrange'
        | 'list-constants'
        | 'substitute'
        | 'solve-numerically'
        | 'convert-result';
      lines: MathLine[];
    }
  | ({ kind: 'reject-roots'; lines: MathLine[] } & BoundViolation);
