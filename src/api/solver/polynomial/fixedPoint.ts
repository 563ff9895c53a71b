import { getAbsoluteValue } from '../exact/integers';

/** A complex number in binary fixed point: each part counts units of 2^-precision. */
export interface Complex {
  real: bigint;
  imaginary: bigint;
}

export function addComplex(left: Complex, right: Complex): Complex {
  return { real: left.real + right.real, imaginary: left.imaginary + right.imaginary };
}

export function subtractComplex(left: Complex, right: Complex): Complex {
  return { real: left.real - right.real, imaginary: left.imaginary - right.imaginary };
}

export function multiplyComplex(left: Complex, right: Complex, precision: bigint): Complex {
  return {
    real: (left.real * right.real - left.imaginary * right.imaginary) >> precision,
    imaginary: (left.real * right.imaginary + left.imaginary * right.real) >> precision,
  };
}

/** Multiplies by the ratio of two integers. */
export function scaleComplex(value: Complex, numerator: bigint, denominator: bigint): Complex {
  return {
    real: (value.real * numerator) / denominator,
    imaginary: (value.imaginary * numerator) / denominator,
  };
}

export function getSquaredModulus({ real, imaginary }: Complex): bigint {
  return real * real + imaginary * imaginary;
}

/** |real| + |imaginary|, which is between 1 and √2 times the modulus. */
export function getNorm({ real, imaginary }: Complex): bigint {
  return getAbsoluteValue(real) + getAbsoluteValue(imaginary);
}

export function divideComplex(dividend: Complex, divisor: Complex, precision: bigint): Complex {
  const conjugate = { real: divisor.real, imaginary: -divisor.imaginary };
  const product = multiplyComplex(dividend, conjugate, 0n);
  return scaleComplex(product, 1n << precision, getSquaredModulus(divisor));
}

/** Horner's rule. `coefficients` starts with the constant term. */
export function evaluatePolynomial(
  coefficients: readonly Complex[],
  point: Complex,
  precision: bigint,
): Complex {
  return coefficients.reduceRight((sum, coefficient) =>
    addComplex(multiplyComplex(sum, point, precision), coefficient),
  );
}

/** An upper bound on the norm of the truncation error of `evaluatePolynomial`. */
export function getEvaluationError(degree: number, point: Complex, precision: bigint): bigint {
  const modulusBound = (getNorm(point) >> precision) + 1n;
  return BigInt(2 * degree) * modulusBound ** BigInt(degree - 1);
}

export function listDerivativeCoefficients(coefficients: readonly Complex[]): Complex[] {
  return coefficients.slice(1).map((value, index) => scaleComplex(value, BigInt(index + 1), 1n));
}
