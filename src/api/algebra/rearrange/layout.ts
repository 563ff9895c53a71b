/** Writes a normal form as the simplest of the ways in which a textbook might print it. */
import { type Expression, PLUS_MINUS_SYMBOL } from '../../expression';
import { writeFactor } from '../terms/convertTerm';
import { addTerms, expandTerm } from '../terms/sums';
import {
  createTerm,
  divideTerms,
  type Factor,
  getExponent,
  getGreatestCommonDivisor,
  type Term,
} from '../terms/term';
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

/** A factor with a fraction of its own follows the main fraction: ½ arcsin(gR/v²). */
function createFraction(
  numeratorExpressions: Expression[],
  denominatorExpressions: Expression[],
): Expression {
  if (denominatorExpressions.length === 0) return createProduct(numeratorExpressions);
  const trailing = denominatorExpressions.some(containsFraction)
    ? []
    : numeratorExpressions.filter(containsFraction);
  const numerator = createProduct(
    numeratorExpressions.filter(factor => !trailing.includes(factor)),
  );
  return createProduct([
    createBinary(numerator, '/', createProduct(denominatorExpressions)),
    ...trailing,
  ]);
}

function layOutProduct(term: Term, context: LayoutContext): SignedExpression {
  const { numerator, denominator, factors: signedFactors } = distributeSigns(term, context);
  const factors = signedFactors.filter(factor => !isPlusMinus(factor));
  const numeratorFactors = factors.filter(factor => factor.exponent > 0);
  const denominatorFactors = factors
    .filter(factor => factor.exponent < 0)
    .map(({ base, exponent }) => ({ base, exponent: -exponent }));
  const numeratorExpressions = writeFactors(Math.abs(numerator), numeratorFactors, context);
  const denominatorExpressions = writeFactors(denominator, denominatorFactors, context);

  return {
    isNegative: numerator < 0,
    hasPlusMinus: factors.length < signedFactors.length,
    magnitude: createFraction(numeratorExpressions, denominatorExpressions),
  };
}

interface Summand extends SignedExpression {
  term: Term;
  cost: number;
}

function createSummand(term: Term, context: LayoutContext): Summand {
  const { isNegative, hasPlusMinus, magnitude } = layOutProduct(term, context);
  return { isNegative, hasPlusMinus, magnitude, term, cost: measureComplexity(magnitude) };
}

function haveCommonFactor(left: Term, right: Term): boolean {
  if (getGreatestCommonDivisor(left.numerator, right.numerator) > 1) return true;
  return left.factors.some(({ base }) => getExponent(right, base.key) !== 0);
}

/** Repeatedly merges the pair of summands that gains most from a common factor. */
function groupSummands(summands: Summand[], context: LayoutContext): Summand[] {
  if (summands.length <= 2) return summands;
  let best = { saving: 0, summands };
  summands.forEach((left, leftIndex) => {
    for (const right of summands.slice(leftIndex + 1)) {
      if (!haveCommonFactor(left.term, right.term)) continue;
      const merged = createSummand(addTerms([left.term, right.term]), context);
      const saving = left.cost + right.cost - merged.cost;
      if (saving <= best.saving) continue;
      const others = summands.filter(summand => summand !== right);
      best = { saving, summands: others.map(summand => (summand === left ? merged : summand)) };
    }
  });
  return best.saving > 0 ? groupSummands(best.summands, context) : summands;
}

function joinSummands([first, ...rest]: readonly SignedExpression[]): Expression {
  const getOperand = ({ hasPlusMinus, magnitude }: SignedExpression): Expression =>
    hasPlusMinus ? createBinary(createSymbol(PLUS_MINUS_SYMBOL), '*', magnitude) : magnitude;
  return rest.reduce(
    (sum, summand) => createBinary(sum, summand.isNegative ? '-' : '+', getOperand(summand)),
    first.isNegative ? createNegation(getOperand(first)) : getOperand(first),
  );
}

export function layOutSum(terms: readonly Term[], context: LayoutContext): Expression {
  const cachedSum = context.sumLayouts.get(terms);
  if (cachedSum) return cachedSum;
  const summands = terms.map(term => createSummand(term, context));
  const sum = joinSummands(sortSummands(groupSummands(summands, context), context));
  context.sumLayouts.set(terms, sum);
  return sum;
}

/** Writes a(b − c)/b as a − ac/b and as a(1 − c/b), where `sum` is the factor b − c. */
function listDistributedForms(term: Term, sum: Factor, context: LayoutContext): Expression[] {
  const distribute = (part: Term): Term[] => expandTerm(part, base => base === sum.base);
  const summands = distribute(term);
  if (summands.length > MAX_DISTRIBUTED_TERM_COUNT) return [];
  const forms = [layOutSum(summands, context)];

  const outerFactors = term.factors.filter(factor => factor !== sum && factor.exponent > 0);
  if (outerFactors.length === 0 || term.factors.some(isPlusMinus)) return forms;
  const coefficient = Math.abs(term.numerator);
  const innerSummands = distribute(divideTerms(term, createTerm(coefficient, 1, outerFactors)));
  if (innerSummands.every(summand => summand.factors.length > 0)) return forms;
  const outer = writeFactors(coefficient, outerFactors, context);
  return [...forms, createProduct([...outer, layOutSum(innerSummands, context)])];
}

export function layOutTerm(term: Term, context: LayoutContext): Expression {
  const distributedForms = term.factors
    .filter(({ base, exponent }) => base.kind === 'sum' && exponent === 1)
    .flatMap(sum => listDistributedForms(term, sum, context));
  return selectSimplest([layOutSum([term], context), ...distributedForms], form => form);
}
