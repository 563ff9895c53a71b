/** Multiplies polynomials with BigInt coefficients, constant term first. */
export function multiplyFactors(factors: bigint[][]) {
  return factors.reduce((left, right) =>
    Array.from({ length: left.length + right.length - 1 }, (_, power) =>
      left.reduce(
        (sum, coefficient, index) => sum + coefficient * (right[power - index] ?? 0n),
        0n,
      ),
    ),
  );
}

/** Prints the expanded polynomial whose roots are those of `coefficients` times 10^`exponent`. */
export function printPolynomial(coefficients: bigint[], exponent = 0) {
  const degree = coefficients.length - 1;
  return coefficients
    .map((coefficient, power) => {
      const suffix = exponent === 0 ? '' : `e${exponent * (degree - power)}`;
      return `${coefficient}${suffix}x^${power}`;
    })
    .join('+')
    .replaceAll('+-', '-');
}
