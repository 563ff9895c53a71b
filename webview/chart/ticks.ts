import type { DecimalSeparator } from '../../src/api/expression';
import type { AxisRange } from '../../src/api/plot';
import { containsValue, getSpan } from '../../src/components/math/viewport';

export interface Tick {
  value: number;
  label: string;
}

const STEP_MANTISSAS = [1, 2, 5];
// An axis whose largest tick is outside these magnitudes has an exponent in every label.
const MIN_PLAIN_MAGNITUDE = 1e-3;
const MAX_PLAIN_MAGNITUDE = 1e6;

function formatTick(value: number, hasExponent: boolean, separator: DecimalSeparator): string {
  if (value === 0) return '0';
  const text = hasExponent ? value.toExponential().replace('e+', 'e') : String(value);
  return text.replace('.', separator).replace(/^-/, '−');
}

/**
 * Lists the multiples within `range` of the smallest step, 1, 2 or 5 times a power of ten, that
 * divides it into at most `maxIntervalCount` intervals.
 */
export function listTicks(
  range: AxisRange,
  maxIntervalCount: number,
  separator: DecimalSeparator,
): Tick[] {
  const minStep = getSpan(range) / maxIntervalCount;
  const [minMantissa, exponent] = minStep.toExponential(3).split('e').map(Number);
  const mantissa = STEP_MANTISSAS.find(candidate => candidate >= minMantissa) ?? 10;
  // Parsing decimal text gives 3e-34, where multiplication gives 2.9999999999999996e-34.
  const getMultiple = (index: number): number => Number(`${index * mantissa}e${exponent}`);

  const firstIndex = Math.floor(range.min / getMultiple(1));
  const values = Array.from({ length: maxIntervalCount + 2 }, (_, offset) =>
    getMultiple(firstIndex + offset),
  ).filter(value => containsValue(range, value));
  const magnitude = Math.max(...values.map(Math.abs));
  const hasExponent = magnitude < MIN_PLAIN_MAGNITUDE || magnitude >= MAX_PLAIN_MAGNITUDE;
  return values.map(value => ({ value, label: formatTick(value, hasExponent, separator) }));
}
