/**
 * A polynomial of degree n has a root within n·|p(z)/p′(z)| of any z, so n disjoint discs of that
 * radius hold one root each. The coefficients are real, so a disc that meets the real axis holds a
 * real root, and the mirror image of any other disc holds the conjugate root.
 */
import { estimateQuotient, getAbsoluteValue } from '../exact/integers';
import { approximateSmallRoot } from './approximateSmallRoot';
import { getMaxGcdDegree } from './factorize';
import {
  type Complex,
  deflatePolynomial,
  evaluatePolynomial,
  getEvaluationError,
  getNorm,
  subtractComplex,
} from './fixedPoint';
import { differentiatePolynomial, getDegree, type Polynomial } from './polynomial';

/** A disc is this many bits smaller than its distance to every other disc and each axis it misses. */
const SEPARATION_BIT_COUNT = 80n;
const RADIUS_BIT_COUNT = 8;
/** A part below 2 to this power rounds to the double 0. */
const UNDERFLOW_EXPONENT = -1075n;

interface EnclosedRoot {
  /** In the upper half-plane. A part is 0 if the inclusion disc contains a point where it is 0. */
  center: Complex;
  /** The distance that `center` must keep from other roots and from the axes. */
  minDistance: bigint;
}

/** Returns undefined if the inclusion disc around `point` is too large. */
function encloseRoot(
  polynomial: Polynomial,
  point: Complex,
  precision: bigint,
): EnclosedRoot | undefined {
  const degree = getDegree(polynomial);
  const derivative = differentiatePolynomial(polynomial);
  const error = getEvaluationError(degree, point, precision);
  const maxValue = getNorm(evaluatePolynomial(polynomial, point, precision)) + error;
  const minSlope = getNorm(evaluatePolynomial(derivative, point, precision)) / 2n - error;
  if (minSlope <= 0n) return undefined;
  // `minSlope` divides by 2 where √2 suffices, which covers the relative error of the quotient.
  const radius =
    estimateQuotient((BigInt(degree) * maxValue) << precision, minSlope, RADIUS_BIT_COUNT) + 2n;
  const minDistance = radius << SEPARATION_BIT_COUNT;
  const [real, imaginary] = [point.real, getAbsoluteValue(point.imaginary)].map(part =>
    getAbsoluteValue(part) > radius ? part : 0n,
  );
  const nonZeroParts = [real, imaginary].filter(part => part !== 0n).map(getAbsoluteValue);
  const isAccurate = nonZeroParts.length > 0 && nonZeroParts.every(part => part > minDistance);
  return isAccurate ? { center: { real, imaginary }, minDistance } : undefined;
}

function isSeparated(left: EnclosedRoot, right: EnclosedRoot): boolean {
  const distance = getNorm(subtractComplex(left.center, right.center));
  return distance > left.minDistance && distance > right.minDistance;
}

/**
 * A disc can meet the imaginary axis although its root is beside it. A root on the axis is also a
 * root of p(−x), so no more discs may have a mirror image than p(x) and p(−x) have common roots.
 */
function hasFalseImaginaryRoot(
  squareFree: Polynomial,
  roots: readonly EnclosedRoot[],
  precision: bigint,
): boolean {
  const underflowLimit = 1n << (precision + UNDERFLOW_EXPONENT);
  const isDecided = ({ center, minDistance }: EnclosedRoot): boolean =>
    center.real !== 0n || minDistance < underflowLimit;
  if (roots.every(isDecided)) return false;
  const mirroredCount = roots
    .filter(({ center, minDistance }) => {
      const mirrorImage = { center: { ...center, real: -center.real }, minDistance };
      return roots.some(other => !isSeparated(mirrorImage, other));
    })
    .reduce((count, root) => count + (root.center.imaginary === 0n ? 1 : 2), 0);
  const reflection = squareFree.map((value, power) => (power % 2 === 0 ? value : -value));
  return mirroredCount > getMaxGcdDegree(squareFree, reflection);
}

/**
 * The real roots of `squareFree` and one root of each conjugate pair, in fixed point. Each root is
 * verified and divided out, roughly from the smallest to the largest. Returns undefined if
 * `precision` is too low to separate them.
 */
export function isolateRoots(squareFree: Polynomial, precision: bigint): Complex[] | undefined {
  const polynomial: Polynomial = squareFree.map(coefficient => coefficient << precision);
  const roots: EnclosedRoot[] = [];
  let quotient = polynomial;
  while (getDegree(quotient) > 0) {
    const root = encloseRoot(polynomial, approximateSmallRoot(quotient, precision), precision);
    if (!root || !roots.every(other => isSeparated(root, other))) return undefined;
    roots.push(root);
    quotient = deflatePolynomial(quotient, root.center, precision);
  }
  if (hasFalseImaginaryRoot(squareFree, roots, precision)) return undefined;
  return roots.map(root => root.center);
}
