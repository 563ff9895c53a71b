/** The error that a few consecutive operations accumulate, as a multiple of one rounding error. */
const ACCUMULATED_ERROR_FACTOR = 4;

// The longer a decimal, the likelier that it matches by coincidence, and the closer it must be.
const ROUNDINGS = [
  { droppedDigitCount: 5, errorFactor: ACCUMULATED_ERROR_FACTOR },
  { droppedDigitCount: 3, errorFactor: 2 },
  { droppedDigitCount: 1, errorFactor: 1 },
];

/**
 * Returns the short decimal (or 0) that `value` differs from only by rounding, otherwise `value`.
 * `operandMagnitude` is the largest term that `value` was summed from, which scales the error.
 */
export function removeRoundingResidue(value: number, operandMagnitude = 0): number {
  if (!Number.isFinite(value)) return value;
  const magnitude = Math.abs(value);
  const scale = Math.max(magnitude, operandMagnitude);
  const roundingError = Number.EPSILON * scale;
  if (magnitude <= ACCUMULATED_ERROR_FACTOR * roundingError) return 0;
  const reliableDigitCount = Math.floor(Math.log10(magnitude / scale / Number.EPSILON));
  for (const { droppedDigitCount, errorFactor } of ROUNDINGS) {
    const rounded = Number(value.toPrecision(Math.max(1, reliableDigitCount - droppedDigitCount)));
    if (Math.abs(rounded - value) <= errorFactor * roundingError) return rounded;
  }
  return value;
}

/** Adds as decimals do: 273.25 + -273.15 is 0.1, not 0.10000000000002274. */
export function addWithoutResidue(left: number, right: number): number {
  if (Number.isSafeInteger(left) && Number.isSafeInteger(right)) return left + right;
  return removeRoundingResidue(left + right, Math.max(Math.abs(left), Math.abs(right)));
}
