/** Chooses between a − b and b − a in each factor of a product. */
import { evaluateExpression, PLUS_MINUS_SYMBOL } from '../../expression';
import { writeTerm } from '../terms/convertTerm';
import {
  createAtom,
  createTerm,
  type Factor,
  negateTerm,
  type Sum,
  type Term,
} from '../terms/term';
import { createBinary, createCall, hasOperator } from '../tree';
import type { LayoutContext } from './types';

export function isPlusMinus({ base }: Factor): boolean {
  if (base.kind !== 'radical' || base.expression.type !== 'symbol') return false;
  return base.expression.name === PLUS_MINUS_SYMBOL;
}

function negateSum(sum: Sum, { negatedSums }: LayoutContext): Sum {
  const cachedSum = negatedSums.get(sum);
  if (cachedSum) return cachedSum;
  const negated = { ...sum, terms: sum.terms.map(negateTerm), isNegated: !sum.isNegated };
  negatedSums.set(sum, negated).set(negated, sum);
  return negated;
}

/** A sum such as n − 1 or 1 − cos θ is always written in the order that makes it positive. */
function hasFixedOrder({ terms }: Sum): boolean {
  return (
    terms.some(({ factors }) => factors.length === 0) &&
    !terms.some(({ factors }) => factors.some(isPlusMinus))
  );
}

/** The sign with which each term of `sum` is written, or 0 if it can be written with either. */
function listWrittenSigns(sum: Sum, context: LayoutContext): number[] {
  return sum.terms.map(term => {
    const { numerator, factors } = orientSums(term, context);
    const isFree = factors.some(factor => isPlusMinus(factor) || findOpposite(factor, context));
    return isFree ? 0 : Math.sign(numerator);
  });
}

/** The negative of `factor`, if it can be written without a leading minus: b − a, or ln(b/a). */
function findOpposite({ base, exponent }: Factor, context: LayoutContext): Factor | undefined {
  if (exponent % 2 === 0 || base.kind === 'radical') return undefined;
  if (base.kind === 'sum') {
    const isFixed = hasFixedOrder(base) || listWrittenSigns(base, context).every(sign => sign > 0);
    return isFixed ? undefined : { base: negateSum(base, context), exponent };
  }
  const { expression } = base;
  if (expression.type !== 'call' || expression.name !== 'ln') return undefined;
  if (!hasOperator(expression.argument, '/')) return undefined;
  const { left, right } = expression.argument;
  return { ...createAtom(createCall('ln', createBinary(right, '/', left))).factors[0], exponent };
}

function shouldNegateSum(sum: Sum, exponent: number, context: LayoutContext): boolean {
  const signs = listWrittenSigns(sum, context);
  const balance = signs.reduce((total, sign) => total + sign);
  if (Math.abs(balance) < signs.length && (exponent === -1 || hasFixedOrder(sum))) {
    const expression = writeTerm(createTerm(1, 1, [{ base: sum, exponent: 1 }]));
    return evaluateExpression(expression, context.typicalValues) < 0;
  }
  return balance === 0 ? sum.isNegated : balance < 0;
}

function orientSums(term: Term, context: LayoutContext): Term {
  if (!term.factors.some(({ base }) => base.kind === 'sum')) return term;
  let { numerator } = term;
  const factors = term.factors.map(({ base, exponent }): Factor => {
    if (base.kind !== 'sum' || !shouldNegateSum(base, exponent, context)) return { base, exponent };
    numerator *= (-1) ** exponent;
    return { base: negateSum(base, context), exponent };
  });
  return { numerator, denominator: term.denominator, factors };
}

/** Orients the sums of `term` and moves a minus sign into a factor that can absorb it. */
export function distributeSigns(term: Term, context: LayoutContext): Term {
  const oriented = orientSums(term, context);
  if (oriented.numerator > 0) return oriented;
  const numeratorFirst = [...oriented.factors].sort(
    (left, right) => right.exponent - left.exponent,
  );
  for (const factor of numeratorFirst) {
    const opposite = findOpposite(factor, context);
    if (!opposite) continue;
    const factors = oriented.factors.map(other => (other === factor ? opposite : other));
    return { ...negateTerm(oriented), factors };
  }
  return oriented;
}
