import { evaluateExpression, PLUS_MINUS_SYMBOL } from '../../expression';
import { writeTerm } from '../terms/convertTerm';
import { createAtom, createTerm, type Factor, negateTerm, type Term } from '../terms/term';
import { createBinary, createCall, hasOperator } from '../tree';
import type { LayoutContext } from './types';

export function isPlusMinus({ base }: Factor): boolean {
  if (base.kind !== 'radical' || base.expression.type !== 'symbol') return false;
  return base.expression.name === PLUS_MINUS_SYMBOL;
}

/** The negative of `factor`, if it can be written without a leading minus: b − a, or ln(b/a). */
function findOppositeFactor(factor: Factor): Factor | undefined {
  const { base, exponent } = factor;
  if (exponent % 2 === 0 || base.kind === 'radical') return undefined;
  if (base.kind === 'sum') {
    return base.terms.every(term => getWrittenSign(term) > 0) ? undefined : negateSum(factor);
  }
  const { expression } = base;
  if (expression.type !== 'call' || expression.name !== 'ln') return undefined;
  if (!hasOperator(expression.argument, '/')) return undefined;
  const { left, right } = expression.argument;
  return { ...createAtom(createCall('ln', createBinary(right, '/', left))).factors[0], exponent };
}

/** 0 for a term that can be written with either sign. */
function getWrittenSign({ numerator, factors }: Term): number {
  const isFree = factors.some(factor => isPlusMinus(factor) || findOppositeFactor(factor));
  return isFree ? 0 : Math.sign(numerator);
}

function negateSum(factor: Factor): Factor {
  const { base } = factor;
  if (base.kind !== 'sum') return factor;
  const terms = base.terms.map(negateTerm);
  return { ...factor, base: { ...base, terms, isNegated: !base.isNegated } };
}

function shouldNegateSum({ base, exponent }: Factor, { typicalValues }: LayoutContext): boolean {
  if (base.kind !== 'sum') return false;
  const signs = base.terms.map(getWrittenSign);
  if (exponent === -1 && signs.some(sign => sign <= 0)) {
    const sum = writeTerm(createTerm(1, 1, [{ base, exponent: 1 }]));
    return evaluateExpression(sum, { ...typicalValues, [PLUS_MINUS_SYMBOL]: 1 }) < 0;
  }
  const balance = signs.reduce((total, sign) => total + sign);
  return balance === 0 ? base.isNegated : balance < 0;
}

/** Chooses between a − b and b − a in each factor, so that few minus signs remain. */
export function distributeSigns(term: Term, context: LayoutContext): Term {
  let { numerator } = term;
  const factors = term.factors.map(factor => {
    if (!shouldNegateSum(factor, context)) return factor;
    numerator *= (-1) ** factor.exponent;
    return negateSum(factor);
  });
  if (numerator > 0) return { ...term, numerator, factors };

  const candidates = factors.filter(findOppositeFactor);
  const absorbingFactor = candidates.find(factor => factor.exponent > 0) ?? candidates[0];
  const opposite = absorbingFactor && findOppositeFactor(absorbingFactor);
  if (!opposite) return { ...term, numerator, factors };
  const absorbed = factors.map(factor => (factor === absorbingFactor ? opposite : factor));
  return { ...term, numerator: -numerator, factors: absorbed };
}
