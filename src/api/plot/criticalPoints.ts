import type { RealFunction } from '../expression';
import { findBoundary, type Grid } from './grid';

/** Narrows an interval to 3e-11 of its width. */
const TERNARY_SEARCH_COUNT = 60;
/** A less prominent local minimum is rounding noise on a flat stretch. */
const MIN_RELATIVE_PROMINENCE = 1e-9;

function findMinimum(evaluate: RealFunction, low: number, high: number): number {
  for (let iteration = 0; iteration < TERNARY_SEARCH_COUNT; iteration++) {
    const third = (high - low) / 3;
    if (evaluate(low + third) < evaluate(high - third)) high -= third;
    else low += third;
  }
  return low + (high - low) / 2;
}

function findSignChange(term: RealFunction, start: number, end: number): number {
  const sign = Math.sign(term(start));
  return findBoundary(x => sign * term(x) >= 0, start, end);
}

/** Searches a local minimum of |term| between two samples of one sign, which may touch or cross zero. */
function searchLocalMinimum(term: RealFunction, low: number, high: number): number[] {
  const sign = Math.sign(term(low));
  const minimum = findMinimum(x => sign * term(x), low, high);
  return sign * term(minimum) < 0
    ? [findSignChange(term, low, minimum), minimum, findSignChange(term, high, minimum)]
    : [minimum];
}

/**
 * Returns each x at which `term` is zero or has a local minimum of magnitude. The search extends
 * one step past each end of `grid`, because a pole just outside it also causes a spike. It
 * stops once it has `maxCount` points.
 */
export function findCriticalPoints(
  term: RealFunction,
  { xMin, step, count }: Grid,
  maxCount: number,
): number[] {
  const criticalPoints: number[] = [];
  let beforePrevious = NaN;
  let previous = NaN;
  for (let index = -1; index <= count; index++) {
    const value = term(xMin + index * step);
    // The common case comes first: no change of sign, and no minimum of magnitude at `previous`.
    const isRegular =
      previous > 0
        ? value > 0 && (value < previous || previous >= beforePrevious)
        : value < 0 && previous < 0 && (value > previous || previous <= beforePrevious);
    if (!isRegular) {
      const x = xMin + index * step;
      const signProduct = Math.sign(previous) * Math.sign(value);
      if (value === 0 && previous !== 0) {
        criticalPoints.push(x);
      } else if (signProduct < 0) {
        criticalPoints.push(findSignChange(term, x, x - step));
      } else if (
        signProduct > 0 &&
        beforePrevious / previous > 1 &&
        (beforePrevious + value) / previous > 2 + MIN_RELATIVE_PROMINENCE
      ) {
        criticalPoints.push(...searchLocalMinimum(term, x - 2 * step, x));
      }
      if (criticalPoints.length >= maxCount) break;
    }
    beforePrevious = previous;
    previous = value;
  }
  return criticalPoints;
}
