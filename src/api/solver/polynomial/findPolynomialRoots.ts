import { divideToDouble, divideWithinRange, estimateBitLength } from '../exact/integers';
import { RefusalException } from '../refusal';
import type { Root } from '../types';
import { factorizeSquareFree } from './factorize';
import type { Complex } from './fixedPoint';
import { isolateRoots } from './isolateRoots';
import { getDegree, type Polynomial } from './polynomial';

const GUARD_BIT_COUNT = 192;
/** Bounds the running time, which grows with the square of both the precision and the degree. */
const MAX_PRECISION_TIMES_DEGREE = 50_000n;

type SimpleRoot = Omit<Root, 'multiplicity'>;

/** A non-real root yields both conjugates. */
function roundRoot(root: Complex, precision: bigint): SimpleRoot[] {
  const scale = 1n << precision;
  if (root.imaginary === 0n) return [{ real: divideWithinRange(root.real, scale), imaginary: 0 }];
  const real = divideToDouble(root.real, scale);
  if (!Number.isFinite(real)) throw new RefusalException('result-out-of-range');
  const imaginary = divideWithinRange(root.imaginary, scale);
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
    const roots = isolateRoots(squareFree, precision);
    if (roots) return roots.flatMap(root => roundRoot(root, precision));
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
