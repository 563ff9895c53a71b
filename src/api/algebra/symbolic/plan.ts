import { type Equation, type Expression, memoize } from '../../expression';
import { containsSymbol, createNumber, createResidual, createSymbol } from '../tree';
import { collectUnknown } from './collect';
import { isolateOperand } from './isolate';
import { type Step, TARGET_SYMBOL } from './types';

const MAX_CACHED_EQUATIONS = 32;
const MAX_CACHED_UNKNOWNS = 16;

/** Applying the inverse of each step in turn to `target` gives the unknown. */
export interface Plan {
  target: Expression;
  steps: readonly Step[];
}

/** Returns undefined if `unknown` can be found only numerically. */
export function createPlan(equation: Equation, unknown: string): Plan | undefined {
  const { left, right } = equation;
  const isOnLeft = containsSymbol(left, unknown);
  const isOnBothSides = isOnLeft && containsSymbol(right, unknown);
  const [unknownSide, knownSide] = isOnLeft ? [left, right] : [right, left];
  const target = isOnBothSides ? createNumber(0) : knownSide;

  const steps: Step[] = [];
  let expression = isOnBothSides ? createResidual(equation) : unknownSide;
  while (expression.type !== 'symbol') {
    const isolationStep = isolateOperand(expression, unknown);
    const isLiteralTarget = steps.length === 0 && target.type === 'number';
    const nextSteps = isolationStep
      ? [isolationStep]
      : collectUnknown(expression, isLiteralTarget ? target : createSymbol(TARGET_SYMBOL), unknown);
    if (!nextSteps) return undefined;
    steps.push(...nextSteps);
    expression = steps[steps.length - 1].inner;
  }
  return { target, steps };
}

const getPlanner = memoize(
  (equation: Equation) =>
    memoize((unknown: string) => createPlan(equation, unknown), MAX_CACHED_UNKNOWNS),
  MAX_CACHED_EQUATIONS,
);

/** `createPlan`, cached by the identity of `equation`. */
export function getPlan(equation: Equation, unknown: string): Plan | undefined {
  return getPlanner(equation)(unknown);
}

export function canSolveSymbolically(equation: Equation, unknown: string): boolean {
  return getPlan(equation, unknown) !== undefined;
}
