/** Writes a normal form as the simplest of the ways in which a textbook might print it. */
import { type Expression, PLUS_MINUS_SYMBOL } from '../../expression';
import { writeFactor } from '../terms/convertTerm';
import { addTerms, expandTerm } from '../terms/sums';
import type { Factor, Term } from '../terms/term';
import { createBinary, createNegation, createNumber, createProduct, createSymbol } from '../tree';
import { containsFraction, measureComplexity, selectSimplest } from './complexity';
import { type SignedExpression, sortFactors, sortSummands } from './order';
import { distributeSigns, isPlusMinus } from './signs';
import type { LayoutContext } from './types';

/** Grouping tries every pair of summands, so a longer expansion is not considered. */
const MAX_DISTRIBUTED_TERM_COUNT = 6;

function writeFactors(
  coefficient: number,
  factors: Factor[],
  context: LayoutContext,
): Expression[] {
  const expressions = sortFactors(factors, context).map(factor =>
    writeFactor(factor, terms => layOutSum(terms, context)),
  );
  return coefficient === 1 ? expressions : [createNumber(coefficient), ...expressions];
}

function layOutProduct(term: Term, context: LayoutContext): SignedExpression {
  const { numerator, denominator, factors: signedFactors } = distributeSigns(term, context);
  const factors = signedFactors.filter(factor => !isPlusMinus(factor));
  const upperFactors = factors.filter(factor => factor.exponent > 0);
  const lowerFactors = factors
    .filter(factor => factor.exponent < 0)
    .map(({ base, exponent }) => ({ base, exponent: -exponent }));
  const upper = writeFactors(Math.abs(numerator), upperFactors, context);
  const lower = writeFactors(denominator, lowerFactors, context);

  // A factor with a fraction of its own follows the main fraction: ½ arcsin(gR/v²).
  const flatUpper = upper.filter(factor => !containsFraction(factor));
  const fraction = createBinary(createProduct(flatUpper), '/', createProduct(lower));
  return {
    isNegative: numerator < 0,
    hasPlusMinus: factors.length < signedFactors.length,
    magnitude: createProduct(
      lower.length > 0 ? [fraction, ...upper.filter(containsFraction)] : upper,
    ),
  };
}

interface Summand extends SignedExpression {
  term: Term;
  cost: number;
}

function createSummand(term: Term, context: LayoutContext): Summand {
  const product = layOutProduct(term, context);
  return { ...product, term, cost: measureComplexity(product.magnitude) };
}

function haveCommonBase(left: Term, right: Term): boolean {
  return left.factors.some(({ base }) => right.factors.some(other => other.base.key === base.key));
}

/** Repeatedly merges the pair of summands that gains most from a common factor. */
function groupSummands(summands: Summand[], context: LayoutContext): Summand[] {
  if (summands.length <= 2) return summands;
  let best = { saving: 0, summands };
  summands.forEach((left, leftIndex) => {
    for (const right of summands.slice(leftIndex + 1)) {
      if (!haveCommonBase(left.term, right.term)) continue;
      const merged = createSummand(addTerms([left.term, right.term]), context);
      const saving = left.cost + right.cost - merged.cost;
      if (saving <= best.saving) continue;
      const others = summands.filter(summand => summand !== right);
      best = { saving, summands: others.map(summand => (summand === left ? merged : summand)) };
    }
  });
  return best.saving > 0 ? groupSummands(best.summands, context) : summands;
}

function joinSummands(summands: readonly SignedExpression[]): Expression {
  const getOperand = ({ hasPlusMinus, magnitude }: SignedExpression): Expression =>
    hasPlusMinus ? createBinary(createSymbol(PLUS_MINUS_SYMBOL), '*', magnitude) : magnitude;
  const [first, ...rest] = sortSummands(summands);
  return rest.reduce(
    (sum, summand) => createBinary(sum, summand.isNegative ? '-' : '+', getOperand(summand)),
    first.isNegative ? createNegation(getOperand(first)) : getOperand(first),
  );
}

function layOutSum(terms: readonly Term[], context: LayoutContext): Expression {
  const summands = terms.map(term => createSummand(term, context));
  return joinSummands(groupSummands(summands, context));
}

/** Compares the factored form of `term` with the one whose outermost sum is multiplied out. */
export function layOutTerm(term: Term, context: LayoutContext): Expression {
  const sums = term.factors.filter(({ base, exponent }) => base.kind === 'sum' && exponent === 1);
  const distributedForms = sums
    .map(({ base }) => expandTerm(term, sum => sum === base))
    .filter(terms => terms.length <= MAX_DISTRIBUTED_TERM_COUNT);
  const expressions = [[term], ...distributedForms].map(terms => layOutSum(terms, context));
  return selectSimplest(expressions, expression => expression);
}
