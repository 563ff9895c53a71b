import type { ParseError } from '../expression';

export interface Root {
  real: number;
  imaginary: number;
  /** Always 1 for an equation that is not polynomial or rational. */
  multiplicity: number;
}

/** Both bounds are inclusive. */
export interface SearchRange {
  min: number;
  max: number;
}

/** Each comment gives an example input. */
export type RefusalReason =
  | 'undefined' // `x/0 = 1`
  | 'not-linear' // `x*y = 1` in a system
  | 'degree-too-high' // `x^21 = 1`
  | 'too-many-digits' // `(x + 1e300)^20 = 1`
  | 'angle-too-large' // `x = sin(1e20)`
  | 'search-truncated' // `sin(3e8x) = x - 5`
  | 'result-out-of-range'; // `1e-300x = 1e300`

/** `position` is 1-based, and is 1 for an error that concerns the whole equation. */
export type EquationError =
  | ParseError
  | { status: 'invalid'; position: number; reason: RefusalReason | 'no-unknown' }
  | { status: 'invalid'; position: number; reason: 'too-many-unknowns'; unknowns: string[] };

export type EquationOutcome =
  | {
      status: 'solved';
      /** The real roots in ascending order, then the conjugate pairs. */
      roots: Root[];
      /** The equation has more roots than `roots` lists. */
      isTruncated: boolean;
      /** Only a numeric search can be incomplete. The equation may then have more roots. */
      isSearchIncomplete?: boolean;
    }
  | { status: 'no-solution'; reason: 'no-root' | 'no-real-root' | 'only-poles' | 'undefined' }
  | { status: 'indeterminate' };

export type EquationResult =
  /** `searchRange` is present only if the search was limited to it. */
  | (EquationOutcome & { unknown: string; searchRange?: SearchRange })
  | EquationError
  | { status: 'invalid'; position: number; reason: 'invalid-range' };

export type SystemResult =
  /** The keys of `values` are in alphabetical order. */
  | { status: 'solved'; values: Record<string, number> }
  | { status: 'no-unique-solution'; reason: 'inconsistent' | 'dependent' | 'too-few-equations' }
  /** `errors` has one element for each input equation. */
  | { status: 'invalid'; reason: 'invalid-equation'; errors: (EquationError | undefined)[] }
  | { status: 'invalid'; reason: 'too-many-unknowns'; unknowns: string[] }
  | { status: 'invalid'; reason: 'too-many-equations' | 'no-unknown' | 'result-out-of-range' };
