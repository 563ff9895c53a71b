import {
  divideToDouble,
  divideWithinRange,
  estimateBitLength,
  getAbsoluteValue,
} from '../exact/integers';
import { RefusalException } from '../refusal';
import type { Root } from '../types';
import { approximateRoots } from './approximateRoots';
import { factorizeSquareFree } from './factorize';
import {
  type Complex,
  evaluatePolynomial,
  getEvaluationError,
  getNorm,
  listDerivativeCoefficients,
  subtractComplex,
} from './fixedPoint';
import { getDegree, type Polynomial } from './polynomial';

const GUARD_BIT_COUNT = 192;
/** Bounds the running time, which grows with the square of both the precision and the degree. */
const MAX_PRECISION_TIMES_DEGREE = 50_000n;
/** A disc is this many bits smaller than its distance to every other disc and each axis it misses. */
const SEPARATION_BIT_COUNT = 80n;

type SimpleRoot = Omit<Root, 'multiplicity'>;

/** A disc that is proven to contain a root. */
interface InclusionDisc {
  center: Complex;
  radius: bigint;
}

/**
 * A polynomial of degree n has a root within n·|p(z)/p′(z)| of any z, so n disjoint discs of that
 * radius hold one root each. Returns undefined if `precision` is too low to separate them.
 */
function isolateRoots(polynomial: Polynomial, precision: bigint): InclusionDisc[] | undefined {
  const degree = getDegree(polynomial);
  const coefficients = polynomial.map(value => ({ real: value << precision, imaginary: 0n }));
  const derivative = listDerivativeCoefficients(coefficients);
  const centers = approximateRoots(coefficients, precision);
  const discs: InclusionDisc[] = [];
  for (const center of centers) {
    const error = getEvaluationError(degree, center, precision);
    const maxValue = getNorm(evaluatePolynomial(coefficients, center, precision)) + error;
    const minSlope = getNorm(evaluatePolynomial(derivative, center, precision)) / 2n - error;
    if (minSlope <= 0n) return undefined;
    const radius = ((BigInt(degree) * maxValue) << precision) / minSlope + 1n;
    const minDistance = radius << SEPARATION_BIT_COUNT;
    const isSeparated = centers.every(
      other => other === center || getNorm(subtractComplex(other, center)) > minDistance,
    );
    const nonZeroParts = [center.real, center.imaginary]
      .map(getAbsoluteValue)
      .filter(part => part > radius);
    const isAccurate = nonZeroParts.length > 0 && nonZeroParts.every(part => part > minDistance);
    if (!isSeparated || !isAccurate) return undefined;
    discs.push({ center, radius });
  }
  return discs;
}

/** A disc that meets an axis yields a root on it. Each upper disc yields both conjugates. */
function roundDisc({ center, radius }: InclusionDisc, precision: bigint): SimpleRoot[] {
  const scale = 1n << precision;
  if (getAbsoluteValue(center.imaginary) <= radius) {
    return [{ real: divideWithinRange(center.real, scale), imaginary: 0 }];
  }
  if (center.imaginary < 0n) return [];
  const real = getAbsoluteValue(center.real) <= radius ? 0 : divideToDouble(center.real, scale);
  if (!Number.isFinite(real)) throw new RefusalException('result-out-of-range');
  const imaginary = divideWithinRange(center.imaginary, scale);
  return [
    { real, imaginary: -imaginary },
    { real, imaginary },
  ];
}

/**
 * The ratio of the largest coefficient to the smallest bounds the moduli of the roots. It counts
 * twice, because the real part of a root can be smaller than its modulus by the same ratio.
 */
function getInitialPrecision(polynomial: Polynomial): bigint {
  const bitLengths = polynomial.filter(value => value !== 0n).map(estimateBitLength);
  return BigInt(GUARD_BIT_COUNT + 2 * (Math.max(...bitLengths) - Math.min(...bitLengths)));
}

function findSimpleRoots(squareFree: Polynomial): SimpleRoot[] {
  if (getDegree(squareFree) === 0) return [];
  if (getDegree(squareFree) === 1) {
    return [{ real: divideWithinRange(-squareFree[0], squareFree[1]), imaginary: 0 }];
  }
  if (squareFree[0] === 0n) {
    return [{ real: 0, imaginary: 0 }, ...findSimpleRoots(squareFree.slice(1))];
  }
  const maxPrecision = MAX_PRECISION_TIMES_DEGREE / BigInt(getDegree(squareFree));
  for (
    let precision = getInitialPrecision(squareFree);
    precision <= maxPrecision;
    precision *= 2n
  ) {
    const discs = isolateRoots(squareFree, precision);
    if (discs) return discs.flatMap(disc => roundDisc(disc, precision));
  }
  throw new RefusalException('too-many-digits');
}

/**
 * Every complex root, rounded to doubles, in no particular order. Throws RefusalException.
 *
 * @example findPolynomialRoots([1n, -2n, 1n]) // [{ real: 1, imaginary: 0, multiplicity: 2 }]
 */
export function findPolynomialRoots(polynomial: Polynomial): Root[] {
  return factorizeSquareFree(polynomial).flatMap((factor, index) =>
    findSimpleRoots(factor).map(root => ({ ...root, multiplicity: index + 1 })),
  );
}
