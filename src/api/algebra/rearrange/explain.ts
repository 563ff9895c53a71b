import {
  type Expression,
  listSymbols,
  memoize,
  PLUS_MINUS_SYMBOL,
  printText,
} from '../../expression';
import { type Derivation, findSolution } from '../solve';
import { getPlan, type Plan } from '../symbolic/plan';
import { getTemplate } from '../symbolic/templates';
import { type Branch, type Contradiction, TARGET_SYMBOL } from '../symbolic/types';
import {
  createNegation,
  createNumber,
  createResidual,
  createSymbol,
  replaceSymbols,
} from '../tree';
import type { EquationRequest } from '../types';
import { simplifyExpression } from './simplify';
import type { DisplayHints } from './types';

const MAX_CACHED_EQUATIONS = 8;
const MAX_CACHED_REARRANGEMENTS = 64;
const PERIOD_INDEX_SYMBOLS = ['k', 'j', 'k_int'];

export interface Explanation {
  /**
   * Expressions for the unknown that together give every listed and every rejected root, with
   * `PLUS_MINUS_SYMBOL` as 1 and −1. Empty if the equation is solved numerically, or has the
   * unknown alone on one side.
   */
  rearrangements: Expression[];
  /** The integer that `rearrangements` contain, if any, and its values at the roots. */
  periodIndex: { symbol: string; values: number[] } | null;
  /** Why there is no root, where a single step shows it. */
  contradictions: Contradiction[];
}

/** A path through a plan, in which a branch without `sign` or `periodIndex` keeps its symbol. */
type Pattern = readonly Branch[];

function choosePeriodIndexSymbol({ equation }: DisplayHints): string {
  const usedSymbols = listSymbols(createResidual(equation));
  return PERIOD_INDEX_SYMBOLS.filter(symbol => !usedSymbols.includes(symbol))[0];
}

function composeInverses(
  { target, steps }: Plan,
  pattern: Pattern,
  symbols: { sign: Expression; periodIndex: Expression },
): Expression {
  return pattern.reduce((stepTarget, { template, sign, periodIndex }, index) => {
    const replacements = new Map([
      ['t', stepTarget],
      ['s', sign === undefined ? symbols.sign : createNumber(sign)],
      ['k', periodIndex === undefined ? symbols.periodIndex : createNumber(periodIndex)],
    ]);
    for (const [name, operand] of Object.entries(steps[index].operands)) {
      replacements.set(name, replaceSymbols(operand, new Map([[TARGET_SYMBOL, stepTarget]])));
    }
    return replaceSymbols(getTemplate(template), replacements);
  }, target);
}

function rearrangePattern(plan: Plan, pattern: Pattern, hints: DisplayHints): Expression {
  const periodIndexSymbol = choosePeriodIndexSymbol(hints);
  const context = {
    ...hints,
    typicalValues: { ...hints.typicalValues, [periodIndexSymbol]: 1 },
    symbolOrder: [periodIndexSymbol, ...listSymbols(createResidual(hints.equation))],
  };
  const periodIndex = createSymbol(periodIndexSymbol);
  const simplifyWithSign = (sign: Expression): Expression =>
    simplifyExpression(composeInverses(plan, pattern, { sign, periodIndex }), context);

  const plusMinus = createSymbol(PLUS_MINUS_SYMBOL);
  const expression = simplifyWithSign(plusMinus);
  const startsWithMinusPlus = /^[^±]*∓/.test(printText(expression));
  return startsWithMinusPlus ? simplifyWithSign(createNegation(plusMinus)) : expression;
}

const getRearranger = memoize(
  (hints: DisplayHints) =>
    memoize(
      (plan: Plan) =>
        memoize(
          (patternJson: string) => rearrangePattern(plan, JSON.parse(patternJson), hints),
          MAX_CACHED_REARRANGEMENTS,
        ),
      MAX_CACHED_EQUATIONS,
    ),
  MAX_CACHED_EQUATIONS,
);

function serializePattern(pattern: Pattern): string {
  return JSON.stringify(pattern, ['template', 'sign', 'periodIndex']);
}

/** Merges each pair of `patterns` that differ only in one sign, and serialises the result. */
function mergeSignedPatterns(patterns: Pattern[]): string[] {
  const keys = new Set(patterns.map(serializePattern));
  const mergedKeys = patterns.map(pattern => {
    const serializeWithSign = (stepIndex: number, sign: number | undefined): string =>
      serializePattern(
        pattern.map((branch, index) => (index === stepIndex ? { ...branch, sign } : branch)),
      );
    for (let index = pattern.length - 1; index >= 0; index -= 1) {
      const { sign } = pattern[index];
      if (sign && keys.has(serializeWithSign(index, -sign))) {
        return serializeWithSign(index, undefined);
      }
    }
    return serializePattern(pattern);
  });
  return Array.from(new Set(mergedKeys));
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
  const plan = getPlan(hints.equation, request.unknown);
  if (!plan) return { rearrangements: [], periodIndex: null, contradictions: [] };
  const { derivations, contradictions } = findSolution({ ...request, equation: hints.equation });
  if (plan.steps.length === 0) return { rearrangements: [], periodIndex: null, contradictions };

  const repeatingStep = findRepeatingStep(derivations);
  const patterns = derivations.map(({ branches }) =>
    branches.map((branch, index) =>
      index === repeatingStep ? { ...branch, periodIndex: undefined } : branch,
    ),
  );
  const indices = derivations.flatMap(({ branches }) => branches[repeatingStep]?.periodIndex ?? []);
  const values = Array.from(new Set(indices)).sort((left, right) => left - right);
  return {
    rearrangements: mergeSignedPatterns(patterns).map(getRearranger(hints)(plan)),
    periodIndex: values.length > 0 ? { symbol: choosePeriodIndexSymbol(hints), values } : null,
    contradictions,
  };
}
