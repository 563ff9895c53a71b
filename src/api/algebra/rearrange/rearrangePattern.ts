import { type Expression, listSymbols, PLUS_MINUS_SYMBOL, printText } from '../../expression';
import type { Plan } from '../symbolic/plan';
import { getTemplate } from '../symbolic/templates';
import { type Branch, TARGET_SYMBOL } from '../symbolic/types';
import {
  containsSymbol,
  createNegation,
  createNumber,
  createResidual,
  createSymbol,
  isSum,
  listNodes,
  replaceSymbols,
  serializeExpression,
} from '../tree';
import { containsFraction, selectSimplest } from './complexity';
import { listWrittenProducts } from './order';
import { simplifyWithIdentities } from './trigonometry';
import type { DisplayHints, LayoutContext } from './types';

const PERIOD_INDEX_SYMBOLS = ['k', 'j', 'k_int'];

/** A path through a plan, in which a branch without `sign` or `periodIndex` keeps its symbol. */
export type Pattern = readonly Branch[];

export interface RearrangementOptions {
  patterns: Pattern[];
  negativeSymbols: string[];
}

export function choosePeriodIndexSymbol({ equation }: DisplayHints): string {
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

/** Also tries leaving the equation's own sums of fractions, such as ωL − 1/ωC, as they are written. */
function simplifyInverse(inverse: Expression, context: LayoutContext): Expression {
  const isAtom = (node: Expression): boolean =>
    isSum(node) && containsFraction(node) && context.writtenKeys.has(serializeExpression(node));
  const contexts = listNodes(inverse).some(isAtom)
    ? [context, { ...context, isAtom, functionTerms: new Map() }]
    : [context];
  const forms = contexts.map(candidate => simplifyWithIdentities(inverse, candidate));
  return selectSimplest(forms, form => form);
}

/** The simplified expression for the unknown along each of `patterns`. */
export function rearrangePatterns(
  plan: Plan,
  hints: DisplayHints,
  { patterns, negativeSymbols }: RearrangementOptions,
): Expression[] {
  const periodIndexSymbol = choosePeriodIndexSymbol(hints);
  const residual = createResidual(hints.equation);
  const context: LayoutContext = {
    negativeSymbols,
    typicalValues: { ...hints.typicalValues, [periodIndexSymbol]: 1, [PLUS_MINUS_SYMBOL]: 1 },
    symbolOrder: listSymbols(residual),
    writtenProducts: listWrittenProducts(hints.equation),
    writtenKeys: new Set(listNodes(residual).map(serializeExpression)),
    sumLayouts: new Map(),
    negatedSums: new Map(),
    functionTerms: new Map(),
  };
  const periodIndex = createSymbol(periodIndexSymbol);
  const plusMinus = createSymbol(PLUS_MINUS_SYMBOL);
  return patterns.map(pattern => {
    const simplifyWithSign = (sign: Expression): Expression =>
      simplifyInverse(composeInverses(plan, pattern, { sign, periodIndex }), context);
    const expression = simplifyWithSign(plusMinus);
    // A leading ∓ is rewritten as ±; only the printer resolves nested signs.
    const startsWithMinusPlus =
      containsSymbol(expression, PLUS_MINUS_SYMBOL) && /^[^±]*∓/.test(printText(expression));
    return startsWithMinusPlus ? simplifyWithSign(createNegation(plusMinus)) : expression;
  });
}
