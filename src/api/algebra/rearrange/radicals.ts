import { listDistinctBy } from '../lists';
import { hasSumInNumerator, serializeFactors } from '../terms/sums';
import {
  createRadical,
  createTerm,
  divideTerms,
  type Factor,
  isReciprocal,
  multiplyTerms,
  raiseTerm,
  type Term,
} from '../terms/term';
import { selectSimplest } from './complexity';
import { layOutTerm } from './layout';
import { isPlusMinus } from './signs';
import type { LayoutContext } from './types';

function isNonNegative(factor: Factor, context: LayoutContext): boolean {
  const { base } = factor;
  if (base.kind === 'radical') return base.index % 2 === 0 && !isPlusMinus(factor);
  if (base.kind === 'sum') {
    return base.terms.every(
      ({ numerator, factors }) =>
        numerator > 0 &&
        factors.every(part => part.exponent % 2 === 0 || isNonNegative(part, context)),
    );
  }
  const { expression } = base;
  if (expression.type === 'symbol') return !context.negativeSymbols.includes(expression.name);
  return expression.type === 'number' || expression.type === 'constant';
}

/** The greatest integer whose power `index` divides `value`. */
function findIntegerRootFactor(value: number, index: number): number {
  let root = Math.round(Math.abs(value) ** (1 / index));
  while (root > 1 && value % root ** index !== 0) root -= 1;
  return root;
}

/** The greatest term whose power `index` divides `radicand` and whose sign is known. */
function findExtractableRoot(radicand: Term, index: number, context: LayoutContext): Term {
  const factors: Factor[] = [];
  let sign = 1;
  for (const { base, exponent } of radicand.factors) {
    const factor = { base, exponent: exponent / index };
    if (!Number.isInteger(factor.exponent)) continue;
    if (index % 2 !== 0 || factor.exponent % 2 === 0 || isNonNegative(factor, context)) {
      factors.push(factor);
    } else if (context.negativeSymbols.includes(base.key)) {
      factors.push(factor);
      sign = -sign;
    }
  }
  return createTerm(
    sign * findIntegerRootFactor(radicand.numerator, index),
    findIntegerRootFactor(radicand.denominator, index),
    factors,
  );
}

/** Writes √(1/x) as 1/√x. */
function createRoot(radicand: Term, index: number, context: LayoutContext): Term {
  if (!isReciprocal(radicand)) return createRadical(layOutTerm(radicand, context), radicand, index);
  if (radicand.denominator === 1 && radicand.factors.length === 0) return radicand;
  return raiseTerm(createRoot(raiseTerm(radicand, -1), index, context), -1);
}

/** The root of degree `index`, with perfect powers taken out of it where that reads better. */
export function takeRoot(radicand: Term, index: number, context: LayoutContext): Term {
  if (radicand.numerator === 0) return radicand;
  const extractable = findExtractableRoot(radicand, index, context);
  const numeratorFactors = extractable.factors.filter(factor => factor.exponent > 0);
  const extractions = [extractable, createTerm(extractable.numerator, 1, numeratorFactors)];
  // Of equally simple forms, the root of a monomial stays whole and the root of a sum does not.
  const hasSum = hasSumInNumerator(radicand);
  const outerTerms = hasSum ? [...extractions, createTerm(1)] : [createTerm(1), ...extractions];
  const distinctTerms = listDistinctBy(
    outerTerms,
    outer => `${outer.numerator}/${outer.denominator}*${serializeFactors(outer)}`,
  );
  const roots = distinctTerms.map(outer =>
    multiplyTerms(
      outer,
      createRoot(divideTerms(radicand, raiseTerm(outer, index)), index, context),
    ),
  );
  return selectSimplest(roots, root => layOutTerm(root, context));
}
