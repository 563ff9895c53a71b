import { type Arithmetic, evaluateExactly } from '../exact/evaluateExactly';
import { assertWithinSizeLimit, getPowerOfTen } from '../exact/integers';
import type { ConstantReader } from '../exact/perturbation';
import type { TypedEquation } from '../readEquation';
import { RefusalException } from '../refusal';
import { findPolynomialGcd } from './factorize';
import {
  addPolynomials,
  divideExactly,
  getDegree,
  multiplyPolynomials,
  type Polynomial,
  scalePolynomial,
} from './polynomial';

export const MAX_DEGREE = 20;
/** Leaves room for leading terms and common factors that cancel later. */
const MAX_INTERMEDIATE_DEGREE = 2 * MAX_DEGREE;
const MAX_DECIMAL_EXPONENT = 10_000;

/**
 * The exact fraction 10^`exponent` × `numerator` / `denominator`. The coefficients share one
 * denominator, which saves an integer gcd for each operation on a coefficient.
 */
interface RationalFunction {
  numerator: Polynomial;
  denominator: Polynomial;
  exponent: number;
  /** False if an irrational constant was rounded. */
  isExact: boolean;
}

/** The roots of an equation are the roots of `numerator` at which none of `divisors` is 0. */
export interface Expansion {
  numerator: Polynomial;
  divisors: Polynomial[];
  isExact: boolean;
}

function checkLimits(value: RationalFunction): RationalFunction {
  for (const polynomial of [value.numerator, value.denominator]) {
    if (getDegree(polynomial) > MAX_INTERMEDIATE_DEGREE) {
      throw new RefusalException('degree-too-high');
    }
    polynomial.forEach(assertWithinSizeLimit);
  }
  if (Math.abs(value.exponent) > MAX_DECIMAL_EXPONENT) {
    throw new RefusalException('too-many-digits');
  }
  return value;
}

function addFunctions(left: RationalFunction, right: RationalFunction): RationalFunction {
  const isExact = left.isExact && right.isExact;
  // Rounded denominators could share a factor in only one of the nominal and perturbed variants,
  // whose coefficients must stay comparable.
  const commonFactor = isExact ? findPolynomialGcd(left.denominator, right.denominator) : [1n];
  const leftMultiplier = divideExactly(right.denominator, commonFactor);
  const rightMultiplier = divideExactly(left.denominator, commonFactor);
  const exponent = Math.min(left.exponent, right.exponent);
  const extendNumerator = (term: RationalFunction, multiplier: Polynomial): Polynomial =>
    multiplyPolynomials(
      term.numerator,
      scalePolynomial(multiplier, getPowerOfTen(term.exponent - exponent)),
    );
  return checkLimits({
    numerator: addPolynomials(
      extendNumerator(left, leftMultiplier),
      extendNumerator(right, rightMultiplier),
    ),
    denominator: multiplyPolynomials(left.denominator, leftMultiplier),
    exponent,
    isExact,
  });
}

function multiplyFunctions(left: RationalFunction, right: RationalFunction): RationalFunction {
  return checkLimits({
    numerator: multiplyPolynomials(left.numerator, right.numerator),
    denominator: multiplyPolynomials(left.denominator, right.denominator),
    exponent: left.exponent + right.exponent,
    isExact: left.isExact && right.isExact,
  });
}

/** Brings a rational equation in one unknown over a common denominator. Throws RefusalException. */
export function expandEquation(equation: TypedEquation, readConstant: ConstantReader): Expansion {
  const divisors: Polynomial[] = [];
  const arithmetic: Arithmetic<RationalFunction> = {
    createConstant: ({ mantissa, exponent }, isExact) => ({
      numerator: mantissa === 0n ? [] : [mantissa],
      denominator: [1n],
      exponent,
      isExact,
    }),
    createUnknown: () => ({ numerator: [0n, 1n], denominator: [1n], exponent: 0, isExact: true }),
    negate: operand => ({ ...operand, numerator: scalePolynomial(operand.numerator, -1n) }),
    invert: ({ numerator, denominator, exponent, isExact }) => {
      if (numerator.length === 0) throw new RefusalException('undefined');
      divisors.push(numerator);
      return { numerator: denominator, denominator: numerator, exponent: -exponent, isExact };
    },
    add: addFunctions,
    multiply: multiplyFunctions,
  };
  const { numerator, isExact } = evaluateExactly(equation, arithmetic, readConstant);
  return { numerator, divisors, isExact };
}
