import { removeRoundingResidue } from '../expression';
import { compareEstimate, type Estimate, INPUT_TOLERANCE } from './estimate/arithmetic';
import type { Problem } from './types';

export const MAX_ROOT_COUNT = 20;

const SHORT_DECIMAL_DIGITS = 8;
/** Small enough that a root rarely comes this close to a short decimal by coincidence. */
const SHORT_DECIMAL_TOLERANCE = 1e-11;

/** The decimal of at most `SHORT_DECIMAL_DIGITS` digits within `error` of `value`, if there is one. */
export function findShortDecimal(value: number, error: number): number | undefined {
  const rounded = Number(value.toPrecision(SHORT_DECIMAL_DIGITS));
  return Math.abs(rounded - value) <= error ? rounded : undefined;
}

/** The value of `root` without rounding residue, or the bound that it equals within rounding. Never -0. */
export function roundRoot(root: Estimate, { min, max }: Problem): number {
  const widened = { ...root, error: root.error + INPUT_TOLERANCE * Math.abs(root.value) };
  const bound = [min, max].find(limit => compareEstimate(widened, limit) === 0);
  const error = Math.min(widened.error, SHORT_DECIMAL_TOLERANCE * Math.abs(root.value));
  return bound ?? findShortDecimal(root.value, error) ?? removeRoundingResidue(root.value);
}

export function isWithinBounds(value: number, { min, max }: Problem): boolean {
  return value >= min && value <= max;
}

/** Sorts `values` in ascending order and merges those that differ only by rounding. */
export function sortDistinct(values: readonly number[]): number[] {
  return [...values]
    .sort((left, right) => left - right)
    .filter(
      (value, index, sorted) =>
        index === 0 || value - sorted[index - 1] > INPUT_TOLERANCE * Math.abs(value),
    );
}

/** The `count` values nearest to 0, or farthest from it, in ascending order. */
export function takeByMagnitude(
  values: readonly number[],
  count: number,
  end: 'nearest' | 'farthest',
): number[] {
  const direction = end === 'nearest' ? 1 : -1;
  const ranked = [...values].sort((left, right) => direction * (Math.abs(left) - Math.abs(right)));
  return sortDistinct(ranked.slice(0, count));
}
