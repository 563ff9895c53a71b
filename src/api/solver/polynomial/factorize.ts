import { estimateBitLength } from '../exact/integers';
import { RefusalException } from '../refusal';
import {
  differentiatePolynomial,
  divideExactly,
  getDegree,
  getLeadingCoefficient,
  getPrimitivePart,
  getPseudoRemainder,
  type Polynomial,
  scalePolynomial,
  trimLeadingZeros,
} from './polynomial';

const PRIME = 2147483629n;
/** Hermes throws RangeError for a BigInt of about 65,536 bits. */
const MAX_REMAINDER_BIT_LENGTH = 65_000;

function reduceModuloPrime(polynomial: Polynomial): Polynomial {
  return trimLeadingZeros(polynomial.map(coefficient => coefficient % PRIME));
}

/**
 * An upper bound on the degree of the gcd, which needs only small integers. It is that degree unless
 * `PRIME` happens to divide a subresultant. The degree of `right` must not exceed that of `left`.
 */
export function getMaxGcdDegree(left: Polynomial, right: Polynomial): number {
  let dividend = reduceModuloPrime(left);
  let divisor = reduceModuloPrime(right);
  if (dividend.length < left.length) return getDegree(right);
  while (getDegree(divisor) > 0) {
    [dividend, divisor] = [divisor, reduceModuloPrime(getPseudoRemainder(dividend, divisor))];
  }
  return getDegree(divisor.length > 0 ? divisor : dividend);
}

function getMaxBitLength(polynomial: Polynomial): number {
  return Math.max(...polynomial.map(estimateBitLength));
}

/** As `getPseudoRemainder`, but throws RefusalException if its integers could be too long. */
function getBoundedRemainder(dividend: Polynomial, divisor: Polynomial): Polynomial {
  const stepCount = dividend.length - divisor.length + 1;
  const bitLength = getMaxBitLength(dividend) + stepCount * getMaxBitLength(divisor);
  if (bitLength > MAX_REMAINDER_BIT_LENGTH) throw new RefusalException('too-many-digits');
  return getPseudoRemainder(dividend, divisor);
}

/**
 * The last non-zero term of the subresultant remainder sequence: a multiple of the gcd. For coprime
 * polynomials it is a constant, which tends to 0 as a root of one approaches a root of the other.
 */
export function getLastSubresultant(left: Polynomial, right: Polynomial): Polynomial {
  if (left.length < right.length) return getLastSubresultant(right, left);
  let dividend = left;
  let divisor = right;
  let leading = 1n;
  let subresultant = 1n;
  let remainder = getBoundedRemainder(dividend, divisor);
  while (remainder.length > 0) {
    const degreeGap = BigInt(dividend.length - divisor.length);
    dividend = divisor;
    divisor = divideExactly(remainder, [leading * subresultant ** degreeGap]);
    leading = getLeadingCoefficient(dividend);
    subresultant = (subresultant * leading ** degreeGap) / subresultant ** degreeGap;
    remainder = getBoundedRemainder(dividend, divisor);
  }
  return divisor;
}

/** The primitive gcd of two non-zero polynomials. */
export function findPolynomialGcd(left: Polynomial, right: Polynomial): Polynomial {
  if (left.length < right.length) return findPolynomialGcd(right, left);
  if (getDegree(right) === 0 || getMaxGcdDegree(left, right) === 0) return [1n];
  const divisor = getLastSubresultant(left, right);
  // Rescaling to the leading coefficient of `left` removes most of the content without a gcd.
  const multiple = scalePolynomial(divisor, getLeadingCoefficient(left));
  return getPrimitivePart(divideExactly(multiple, [getLeadingCoefficient(divisor)]));
}

/** Removes from `polynomial` every root of `excluded`, whatever its multiplicity. */
export function removeCommonRoots(polynomial: Polynomial, excluded: Polynomial): Polynomial {
  const commonFactor = findPolynomialGcd(polynomial, excluded);
  if (getDegree(commonFactor) === 0) return polynomial;
  return removeCommonRoots(divideExactly(polynomial, commonFactor), commonFactor);
}

/**
 * Musser's square-free factorisation. The factor at index i has, as simple roots, the roots of
 * multiplicity i + 1.
 *
 * @example factorizeSquareFree(x³ − x²) // [x − 1, x]
 */
export function factorizeSquareFree(polynomial: Polynomial): Polynomial[] {
  if (getDegree(polynomial) < 1) return [];
  const factors: Polynomial[] = [];
  let repeatedPart = findPolynomialGcd(polynomial, differentiatePolynomial(polynomial));
  let distinctPart = divideExactly(polynomial, repeatedPart);
  while (getDegree(distinctPart) > 0) {
    const nextDistinctPart = findPolynomialGcd(distinctPart, repeatedPart);
    factors.push(getPrimitivePart(divideExactly(distinctPart, nextDistinctPart)));
    repeatedPart = divideExactly(repeatedPart, nextDistinctPart);
    distinctPart = nextDistinctPart;
  }
  return factors;
}
