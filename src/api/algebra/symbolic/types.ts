import type { Equation, Expression, FunctionName } from '../../expression';
import type { Estimate } from '../estimate/arithmetic';
import type { Scope } from '../estimate/estimateExpression';
import type { FailureStatus, UndefinedCause } from '../types';

/** In the operands of a step, the value of the step's `expression`. */
export const TARGET_SYMBOL = '#target';

/** The role of the unknown part in the operation that a step inverts. */
export type StepKind =
  | FunctionName
  | 'negation'
  | 'summand'
  | 'minuend'
  | 'subtrahend'
  | 'factor'
  | 'dividend'
  | 'divisor'
  | 'base'
  | 'exponent'
  | 'polynomial';

/** Solves `expression = target` for `inner`, which contains every occurrence of the unknown. */
export interface Step {
  kind: StepKind;
  expression: Expression;
  inner: Expression;
  /** The known expressions that the step's templates refer to, by their name in a template. */
  operands: Readonly<Record<string, Expression>>;
  /** Detects a root that clearing denominators or squaring introduced. */
  isExtraneous?: (rootScope: Scope, target: Estimate) => boolean;
  /** `inner = 0` is a root in addition to those of the polynomial. */
  hasZeroRoot?: boolean;
}

/**
 * One inverse of a step. A template is an expression in the step's operands, the target `t`, the
 * sign `s` and the period index `k`. The same template computes the root and prints the working.
 */
export interface Branch {
  template: string;
  /** An equivalent of `template` that is evaluated in its place. */
  stableTemplate?: string;
  sign?: number;
  periodIndex?: number;
}

/** A root, with the branch taken at each step of the plan. */
export interface Candidate {
  root: Estimate;
  branches: readonly Branch[];
}

/** An equality that cannot hold. Its right side is beyond `limit`, if that is the cause. */
export interface Contradiction extends Equation {
  limit?: { relation: '<' | '>'; value: number };
}

export interface Failure {
  status: FailureStatus;
  cause?: UndefinedCause;
  contradictions: Contradiction[];
}
