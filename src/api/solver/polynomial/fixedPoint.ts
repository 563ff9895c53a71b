/** Binary fixed point: a number, a part of a `Complex` or a coefficient counts units of 2^-precision. */
import { estimateQuotient, getAbsoluteValue } from '../exact/integers';
import type { Polynomial } from './polynomial';

export interface Complex<Part = bigint> {
  real: Part;
  imaginary: Part;
}

export function addComplex(left: Complex, right: Complex): Complex {
  return { real: left.real + right.real, imaginary: left.imaginary + right.imaginary };
}

export function subtractComplex(left: Complex, right: Complex): Complex {
  return { real: left.real - right.real, imaginary: left.imaginary - right.imaginary };
}

/** In units of 2^(-2·precision). */
export function getSquaredModulus({ real, imaginary }: Complex): bigint {
  return real * real + imaginary * imaginary;
}

/** |real| + |imaginary|, which is between 1 and √2 times the modulus. */
export function getNorm({ real, imaginary }: Complex): bigint {
  return getAbsoluteValue(real) + getAbsoluteValue(imaginary);
}

/** Only the leading `bitCount` bits of each part are accurate. */
export function divideComplex(
  dividend: Complex,
  divisor: Complex,
  precision: bigint,
  bitCount: number,
): Complex {
  const real = dividend.real * divisor.real + dividend.imaginary * divisor.imaginary;
  const imaginary = dividend.imaginary * divisor.real - dividend.real * divisor.imaginary;
  const squaredModulus = getSquaredModulus(divisor);
  return {
    real: estimateQuotient(real << precision, squaredModulus, bitCount),
    imaginary: estimateQuotient(imaginary << precision, squaredModulus, bitCount),
  };
}

/** Divides by x − `root`. Returns the remainder, followed by the coefficients of the quotient. */
function divideByLinearFactor(polynomial: Polynomial, root: bigint, precision: bigint): bigint[] {
  const result = [...polynomial];
  for (let power = result.length - 2; power >= 0; power -= 1) {
    result[power] += (root * result[power + 1]) >> precision;
  }
  return result;
}

/**
 * Divides by (x − `root`)(x − its conjugate), which needs only real arithmetic. Returns the two
 * coefficients of the remainder, followed by those of the quotient.
 */
function divideByConjugateFactors(
  polynomial: Polynomial,
  root: Complex,
  precision: bigint,
): bigint[] {
  const productPrecision = 2n * precision;
  const rootSum = (2n * root.real) << precision;
  const rootProduct = getSquaredModulus(root);
  const result = [...polynomial];
  let previous = 0n;
  let current = 0n;
  for (let power = result.length - 1; power >= 1; power -= 1) {
    result[power] += (rootSum * current - rootProduct * previous) >> productPrecision;
    previous = current;
    current = result[power];
  }
  result[0] -= (rootProduct * previous) >> productPrecision;
  return result;
}

/** Divides out `root`, and its conjugate unless it is real. */
export function deflatePolynomial(
  polynomial: Polynomial,
  root: Complex,
  precision: bigint,
): Polynomial {
  return root.imaginary === 0n
    ? divideByLinearFactor(polynomial, root.real, precision).slice(1)
    : divideByConjugateFactors(polynomial, root, precision).slice(2);
}

/** A polynomial equals its remainder wherever the divisor is 0. */
export function evaluatePolynomial(
  polynomial: Polynomial,
  point: Complex,
  precision: bigint,
): Complex {
  if (point.imaginary === 0n) {
    return { real: divideByLinearFactor(polynomial, point.real, precision)[0], imaginary: 0n };
  }
  const [constant, slope = 0n] = divideByConjugateFactors(polynomial, point, precision);
  return {
    real: constant + ((slope * point.real) >> precision),
    imaginary: (slope * point.imaginary) >> precision,
  };
}

/**
 * An upper bound on the norm of the truncation error of `evaluatePolynomial`. The divisor is exact,
 * so each truncation is the same as changing one coefficient by less than one unit.
 */
export function getEvaluationError(degree: number, point: Complex, precision: bigint): bigint {
  const modulusBound = (getNorm(point) >> precision) + 1n;
  // On Hermes this loop is several times faster than `**`.
  let error = BigInt(2 * degree + 1);
  for (let power = 1; power < degree; power += 1) error *= modulusBound;
  return error;
}
