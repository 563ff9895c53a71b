/**
 * Double-double arithmetic with a running error bound. The extra digits survive cancellations such
 * as 1/√(1 − v²/c²) − 1, and the bound tells a true zero from a small value at any magnitude.
 */

/** The number `value + low`, where `low` is below one ulp of `value`, known to within `error`. */
export interface Estimate {
  value: number;
  low: number;
  error: number;
}

const { abs, max } = Math;
const { EPSILON } = Number;

/** Covers decimal-to-binary rounding and one unit conversion. */
export const INPUT_TOLERANCE = 2 * EPSILON;
/** The largest relative difference that counts as rounding, whatever the error bound says. */
export const MAX_ROUNDING_TOLERANCE = 1e-7;
/** Below this magnitude a double loses digits. */
export const MIN_NORMAL = 2 ** -1022;
/** 2^27 + 1, which splits a double into two halves whose products are exact. */
const SPLIT_FACTOR = 134217729;

// `UNDEFINED`, `NOT_REAL` and `UNDERFLOW` are sentinels: compare them by identity and never copy them.
/** A division by zero or a pole. */
export const UNDEFINED: Estimate = { value: NaN, low: 0, error: NaN };
/** An argument outside the real domain of its function. */
export const NOT_REAL: Estimate = { value: NaN, low: 0, error: NaN };
/** A non-zero number that is too small for a double. */
export const UNDERFLOW: Estimate = { value: 0, low: 0, error: 0 };

export function createExact(value: number): Estimate {
  return { value, low: 0, error: 0 };
}

export function createInput(value: number): Estimate {
  return { value, low: 0, error: INPUT_TOLERANCE * abs(value) };
}

function getSumRemainder(left: number, right: number, sum: number): number {
  const rightPart = sum - left;
  return left - (sum - rightPart) + (right - rightPart);
}

/** Normalises `high + low`. A `low` that overflowed is dropped. */
export function createEstimate(high: number, low: number, error: number): Estimate {
  const value = high + low;
  if (!Number.isFinite(value))
    return Number.isNaN(high) ? UNDEFINED : { value: high, low: 0, error };
  return { value, low: getSumRemainder(high, low, value), error: error + 2 * EPSILON * abs(low) };
}

function getProductRemainder(left: number, right: number, product: number): number {
  const leftHigh = SPLIT_FACTOR * left - (SPLIT_FACTOR * left - left);
  const rightHigh = SPLIT_FACTOR * right - (SPLIT_FACTOR * right - right);
  const leftLow = left - leftHigh;
  const rightLow = right - rightHigh;
  return (
    leftHigh * rightHigh - product + leftHigh * rightLow + leftLow * rightHigh + leftLow * rightLow
  );
}

/** Returns 0 for a `result` that is only the rounding residue of operands of size `magnitude`. */
export function cancelResidue(result: Estimate, magnitude: number): Estimate {
  const size = abs(result.value);
  const isResidue = size <= result.error && size < MAX_ROUNDING_TOLERANCE * magnitude;
  return isResidue ? { value: 0, low: 0, error: result.error + size } : result;
}

export function negateEstimate(operand: Estimate): Estimate {
  if (operand.value === 0 || Number.isNaN(operand.value)) return operand;
  return { value: -operand.value, low: -operand.low, error: operand.error };
}

export function addEstimates(left: Estimate, right: Estimate): Estimate {
  const high = left.value + right.value;
  const error = left.error + right.error;
  if (high === 0 && error === 0 && (left === UNDERFLOW || right === UNDERFLOW)) return UNDERFLOW;
  const low = getSumRemainder(left.value, right.value, high) + left.low + right.low;
  const sum = createEstimate(high, low, error);
  return cancelResidue(sum, max(abs(left.value), abs(right.value)));
}

export function subtractEstimates(left: Estimate, right: Estimate): Estimate {
  return addEstimates(left, negateEstimate(right));
}

function isTrueZero(estimate: Estimate): boolean {
  return estimate.value === 0 && estimate !== UNDERFLOW;
}

export function multiplyEstimates(left: Estimate, right: Estimate): Estimate {
  const high = left.value * right.value;
  if (abs(high) < MIN_NORMAL && !isTrueZero(left) && !isTrueZero(right)) return UNDERFLOW;
  const crossTerms = left.value * right.low + left.low * right.value;
  const error = abs(left.value) * right.error + (abs(right.value) + right.error) * left.error;
  const low = getProductRemainder(left.value, right.value, high) + crossTerms;
  return createEstimate(high, low, error);
}

export function divideEstimates(dividend: Estimate, divisor: Estimate): Estimate {
  if (divisor.value === 0) return UNDEFINED;
  const high = dividend.value / divisor.value;
  if (abs(high) < MIN_NORMAL && !isTrueZero(dividend)) return UNDERFLOW;
  const product = high * divisor.value;
  const highRemainder =
    dividend.value - product - getProductRemainder(high, divisor.value, product);
  const low = (highRemainder + dividend.low - high * divisor.low) / divisor.value;
  const minDivisor = abs(divisor.value) - divisor.error;
  const error = (dividend.error + abs(high) * divisor.error) / minDivisor;
  return createEstimate(high, low, minDivisor > 0 ? error : Infinity);
}

/** The sign of `estimate - limit`, which is 0 when they are equal within rounding. */
export function compareEstimate(estimate: Estimate, limit: number): number {
  return Math.sign(subtractEstimates(estimate, createExact(limit)).value);
}
