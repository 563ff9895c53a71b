/**
 * The factored normal form of an expression: a rational coefficient times integer powers of bases.
 * Equal bases have equal keys, so multiplying terms cancels common factors.
 */
import type { Expression } from '../../expression';
import { serializeExpression } from '../tree';

/** A symbol, a decimal number, a function call or a power with a symbolic exponent. */
interface Atom {
  kind: 'atom';
  key: string;
  expression: Expression;
}

/** The root of degree `index` of `expression`, whose normal form is `radicand`. */
interface Radical {
  kind: 'radical';
  key: string;
  expression: Expression;
  radicand: Term;
  index: number;
}

/** Two or more terms without a denominator or a common factor. */
export interface Sum {
  kind: 'sum';
  key: string;
  terms: readonly Term[];
  /** a − b and b − a share one base. This is true if `terms` negates the sum as it was written. */
  isNegated: boolean;
}

export type Base = Atom | Radical | Sum;

export interface Factor {
  base: Base;
  exponent: number;
}

export interface Term {
  numerator: number;
  /** Positive, and coprime to `numerator`. */
  denominator: number;
  factors: readonly Factor[];
}

export function getGreatestCommonDivisor(left: number, right: number): number {
  return Math.abs(right) > 0 ? getGreatestCommonDivisor(right, left % right) : Math.abs(left);
}

export function createTerm(
  numerator: number,
  denominator = 1,
  factors: readonly Factor[] = [],
): Term {
  const divisor =
    denominator === 1
      ? 1
      : getGreatestCommonDivisor(numerator, denominator) * (denominator < 0 ? -1 : 1);
  return {
    numerator: numerator / divisor,
    denominator: denominator / divisor,
    factors: numerator === 0 ? [] : factors,
  };
}

export function createAtom(expression: Expression): Term {
  const base: Atom = { kind: 'atom', key: serializeExpression(expression), expression };
  return createTerm(1, 1, [{ base, exponent: 1 }]);
}

export function createRadical(expression: Expression, radicand: Term, index: number): Term {
  const key = `root${index}(${serializeExpression(expression)})`;
  const base: Radical = { kind: 'radical', key, expression, radicand, index };
  return createTerm(1, 1, [{ base, exponent: 1 }]);
}

export function getExponent(term: Term, key: string): number {
  for (const factor of term.factors) if (factor.base.key === key) return factor.exponent;
  return 0;
}

/** Drops zero exponents and replaces (√x)² with x. */
function reduceFactors(numerator: number, denominator: number, factors: Factor[]): Term {
  const remainingFactors: Factor[] = [];
  const radicands: Term[] = [];
  for (const factor of factors) {
    const { base, exponent } = factor;
    if (exponent === 0) continue;
    if (base.kind === 'radical' && exponent % base.index === 0) {
      radicands.push(raiseTerm(base.radicand, exponent / base.index));
    } else {
      remainingFactors.push(factor);
    }
  }
  return radicands.reduce(multiplyTerms, createTerm(numerator, denominator, remainingFactors));
}

export function multiplyTerms(left: Term, right: Term): Term {
  const numerator = left.numerator * right.numerator;
  const denominator = left.denominator * right.denominator;
  if (left.factors.length === 0) return createTerm(numerator, denominator, right.factors);
  if (right.factors.length === 0) return createTerm(numerator, denominator, left.factors);
  const factors: Factor[] = [];
  for (const factor of left.factors) {
    const { base, exponent } = factor;
    const addedExponent = getExponent(right, base.key);
    factors.push(addedExponent === 0 ? factor : { base, exponent: exponent + addedExponent });
  }
  for (const factor of right.factors) {
    if (getExponent(left, factor.base.key) === 0) factors.push(factor);
  }
  return reduceFactors(numerator, denominator, factors);
}

/** `power` is an integer. */
export function raiseTerm({ numerator, denominator, factors }: Term, power: number): Term {
  return reduceFactors(
    (power < 0 ? denominator : numerator) ** Math.abs(power),
    (power < 0 ? numerator : denominator) ** Math.abs(power),
    factors.map(({ base, exponent }) => ({ base, exponent: exponent * power })),
  );
}

export function divideTerms(dividend: Term, divisor: Term): Term {
  return multiplyTerms(dividend, raiseTerm(divisor, -1));
}

export function negateTerm({ numerator, denominator, factors }: Term): Term {
  return { numerator: -numerator, denominator, factors };
}

export function filterFactors(term: Term, predicate: (factor: Factor) => boolean): Term {
  return { ...term, factors: term.factors.filter(predicate) };
}

/** True if the numerator of `term` is 1 or −1. */
export function isReciprocal({ numerator, factors }: Term): boolean {
  return Math.abs(numerator) === 1 && factors.every(factor => factor.exponent < 0);
}
