import { findIntegerGcd } from '../exact/integers';

/** Integer coefficients, constant term first, with no leading zero. The zero polynomial is `[]`. */
export type Polynomial = readonly bigint[];

/** The degree of the zero polynomial is -1. */
export function getDegree(polynomial: Polynomial): number {
  return polynomial.length - 1;
}

export function getLeadingCoefficient(polynomial: Polynomial): bigint {
  return polynomial[polynomial.length - 1];
}

export function trimLeadingZeros(coefficients: readonly bigint[]): Polynomial {
  let length = coefficients.length;
  while (length > 0 && coefficients[length - 1] === 0n) length -= 1;
  return coefficients.slice(0, length);
}

export function scalePolynomial(polynomial: Polynomial, nonZeroFactor: bigint): Polynomial {
  return polynomial.map(coefficient => coefficient * nonZeroFactor);
}

export function addPolynomials(left: Polynomial, right: Polynomial): Polynomial {
  if (left.length < right.length) return addPolynomials(right, left);
  return trimLeadingZeros(left.map((coefficient, power) => coefficient + (right[power] ?? 0n)));
}

export function multiplyPolynomials(left: Polynomial, right: Polynomial): Polynomial {
  const product = new Array<bigint>(left.length + right.length).fill(0n);
  left.forEach((leftCoefficient, leftPower) => {
    if (leftCoefficient === 0n) return;
    right.forEach((rightCoefficient, rightPower) => {
      product[leftPower + rightPower] += leftCoefficient * rightCoefficient;
    });
  });
  return trimLeadingZeros(product);
}

/** `divisor` must divide `dividend` over the integers. */
export function divideExactly(dividend: Polynomial, divisor: Polynomial): Polynomial {
  const remainder = [...dividend];
  const quotient: bigint[] = [];
  for (let shift = dividend.length - divisor.length; shift >= 0; shift -= 1) {
    const factor = remainder[shift + getDegree(divisor)] / getLeadingCoefficient(divisor);
    divisor.forEach((coefficient, power) => {
      remainder[shift + power] -= factor * coefficient;
    });
    quotient.unshift(factor);
  }
  return quotient;
}

/**
 * The remainder of `dividend` × c^(d + 1), where c is the leading coefficient of `divisor` and d is
 * the difference of the degrees. The factor keeps every coefficient an integer.
 */
export function getPseudoRemainder(dividend: Polynomial, divisor: Polynomial): Polynomial {
  const divisorLeading = getLeadingCoefficient(divisor);
  let remainder = dividend;
  for (let shift = dividend.length - divisor.length; shift >= 0; shift -= 1) {
    const factor = getLeadingCoefficient(remainder);
    remainder = remainder
      .slice(0, -1)
      .map(
        (coefficient, power) =>
          coefficient * divisorLeading - (power < shift ? 0n : factor * divisor[power - shift]),
      );
  }
  return trimLeadingZeros(remainder);
}

export function differentiatePolynomial(polynomial: Polynomial): Polynomial {
  return polynomial.map((coefficient, power) => coefficient * BigInt(power)).slice(1);
}

/** Divides by the greatest common divisor of the coefficients. */
export function getPrimitivePart(polynomial: Polynomial): Polynomial {
  const content = polynomial.reduceRight(findIntegerGcd, 0n);
  return polynomial.map(coefficient => coefficient / content);
}
