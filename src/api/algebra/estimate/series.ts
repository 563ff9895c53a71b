/**
 * Functions that are x plus a small remainder near 0. The math library rounds most of the remainder
 * away, and it is all that is left of a difference such as x − sin x.
 */
import { createEstimate, type Estimate } from './arithmetic';

const { abs } = Math;

/** Below this argument, the terms that `COEFFICIENTS` omits are within the remainder's rounding. */
const MAX_SERIES_ARGUMENT = 1 / 128;
const REMAINDER_TOLERANCE = 4 * Number.EPSILON;

/** The Taylor coefficients of x² to x⁹. */
const COEFFICIENTS = {
  sin: [0, -1 / 6, 0, 1 / 120, 0, -1 / 5040, 0, 1 / 362880],
  asin: [0, 1 / 6, 0, 3 / 40, 0, 5 / 112, 0, 35 / 1152],
  atan: [0, -1 / 3, 0, 1 / 5, 0, -1 / 7, 0, 1 / 9],
  expm1: [1 / 2, 1 / 6, 1 / 24, 1 / 120, 1 / 720, 1 / 5040, 1 / 40320, 1 / 362880],
  log1p: [-1 / 2, 1 / 3, -1 / 4, 1 / 5, -1 / 6, 1 / 7, -1 / 8, 1 / 9],
};

export function isSeriesArgument(value: number, error: number): boolean {
  return abs(value) + error < MAX_SERIES_ARGUMENT;
}

/** `argument` must satisfy `isSeriesArgument`. */
export function estimateSeries(name: keyof typeof COEFFICIENTS, argument: Estimate): Estimate {
  const { value, low, error } = argument;
  const polynomial = COEFFICIENTS[name].reduceRight(
    (sum, coefficient) => sum * value + coefficient,
  );
  const remainder = value * value * polynomial;
  const maxSlope = 1 + 2 * (abs(value) + error);
  const remainderError = REMAINDER_TOLERANCE * abs(remainder);
  return createEstimate(value, low + remainder, maxSlope * error + remainderError);
}
