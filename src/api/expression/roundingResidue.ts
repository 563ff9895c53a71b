const RELATIVE_ROUNDING_ERROR = 2 * Number.EPSILON;

/**
 * Returns the short decimal (or 0) that `value` differs from only by rounding, otherwise `value`.
 * `operandMagnitude` is the largest term that `value` was summed from, which scales the error.
 */
export function removeRoundingResidue(value: number, operandMagnitude = 0): number {
  if (!Number.isFinite(value)) return value;
  const magnitude = Math.abs(value);
  const scale = Math.max(magnitude, operandMagnitude);
  const tolerance = RELATIVE_ROUNDING_ERROR * scale;
  if (magnitude <= tolerance) return 0;
  // Rounding to one digit fewer than are reliable makes a match by coincidence rare.
  const reliableDigitCount = Math.floor(Math.log10(magnitude / scale / RELATIVE_ROUNDING_ERROR));
  const rounded = Number(value.toPrecision(Math.max(1, reliableDigitCount - 1)));
  return Math.abs(rounded - value) <= tolerance ? rounded : value;
}

/** Adds as decimals do: 273.25 + -273.15 is 0.1, not 0.10000000000002274. */
export function addWithoutResidue(left: number, right: number): number {
  if (Number.isSafeInteger(left) && Number.isSafeInteger(right)) return left + right;
  return removeRoundingResidue(left + right, Math.max(Math.abs(left), Math.abs(right)));
}
