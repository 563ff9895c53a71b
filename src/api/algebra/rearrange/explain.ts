import { type Expression, memoize } from '../../expression';
import { createScope } from '../estimate/estimateExpression';
import { listDistinctBy } from '../lists';
import { sortDistinct } from '../selectRoots';
import { type Derivation, findSolution } from '../solve';
import { findKnownFailure } from '../symbolic/failures';
import { getPlan, type Plan } from '../symbolic/plan';
import type { Contradiction } from '../symbolic/types';
import { createResidual } from '../tree';
import type { EquationRequest } from '../types';
import {
  choosePeriodIndexSymbol,
  type Pattern,
  type RearrangementOptions,
  rearrangePatterns,
} from './rearrangePattern';
import type { DisplayHints } from './types';

const MAX_CACHED_EQUATIONS = 8;
const MAX_CACHED_PLANS = 8;
const MAX_CACHED_REARRANGEMENTS = 32;

export interface Explanation {
  /**
   * Expressions for the unknown that together give every listed and every rejected root, with
   * `PLUS_MINUS_SYMBOL` as 1 and −1. Empty if the equation is solved numerically, or has the
   * unknown alone on one side. The same branches and signs of values give the same array.
   */
  rearrangements: readonly Expression[];
  /** The integer that `rearrangements` contain, if any, and its values at the roots. */
  periodIndex: { symbol: string; values: number[] } | null;
  /** Why there is no root, where a single step shows it. */
  contradictions: Contradiction[];
}

/** `optionsJson` is the cache key, because `memoize` compares keys by identity. */
function createRearranger(
  hints: DisplayHints,
  plan: Plan,
): (optionsJson: string) => readonly Expression[] {
  return memoize(optionsJson => {
    const options: RearrangementOptions = JSON.parse(optionsJson);
    return rearrangePatterns(plan, hints, options);
  }, MAX_CACHED_REARRANGEMENTS);
}

const getRearrangers = memoize(
  (hints: DisplayHints) => memoize((plan: Plan) => createRearranger(hints, plan), MAX_CACHED_PLANS),
  MAX_CACHED_EQUATIONS,
);

/** Merges each pair of `patterns` that differ only in one sign. */
function mergeSignedPatterns(patterns: Pattern[]): Pattern[] {
  const keys = new Set(patterns.map(pattern => JSON.stringify(pattern)));
  const merged = patterns.map(pattern => {
    const replaceSign = (stepIndex: number, sign: number | undefined): Pattern =>
      pattern.map((branch, index) => (index === stepIndex ? { ...branch, sign } : branch));
    for (let index = pattern.length - 1; index >= 0; index -= 1) {
      const { sign } = pattern[index];
      const hasOpposite = sign && keys.has(JSON.stringify(replaceSign(index, -sign)));
      if (hasOpposite) return replaceSign(index, undefined);
    }
    return pattern;
  });
  return listDistinctBy(merged, pattern => JSON.stringify(pattern));
}

/** The step whose period index varies among more than two `derivations`, or -1. */
function findRepeatingStep(derivations: Derivation[]): number {
  if (derivations.length <= 2) return -1;
  return derivations[0].branches.findIndex(({ periodIndex }, index) =>
    derivations.some(({ branches }) => branches[index].periodIndex !== periodIndex),
  );
}

/** Rearranges `hints.equation` for the branches that give a root. Caches by the identity of `hints`. */
export function explainSolution(
  request: Omit<EquationRequest, 'equation'>,
  hints: DisplayHints,
): Explanation {
  const { equation } = hints;
  const { unknown, values = {} } = request;
  const plan = getPlan(equation, unknown);
  if (!plan?.steps.length) {
    const failure = findKnownFailure(createResidual(equation), unknown, createScope(values));
    return { rearrangements: [], periodIndex: null, contradictions: failure?.contradictions ?? [] };
  }

  const { derivations, contradictions } = findSolution({ ...request, equation });
  const repeatingStep = findRepeatingStep(derivations);
  const patterns = derivations.map(({ branches }) =>
    branches.map(({ template, sign, periodIndex }, index) => ({
      template,
      sign,
      periodIndex: index === repeatingStep ? undefined : periodIndex,
    })),
  );
  const negativeSymbols = Object.keys(values).filter(symbol => values[symbol] < 0);
  const options = { patterns: mergeSignedPatterns(patterns), negativeSymbols };
  const rearrangements = getRearrangers(hints)(plan)(JSON.stringify(options));
  if (repeatingStep < 0) return { rearrangements, periodIndex: null, contradictions };

  const indices = derivations.map(({ branches }) => branches[repeatingStep].periodIndex ?? 0);
  const periodIndex = { symbol: choosePeriodIndexSymbol(hints), values: sortDistinct(indices) };
  return { rearrangements, periodIndex, contradictions };
}
