import type { RealFunction } from '../../expression';
import { findShortDecimal } from '../selectRoots';

const { abs, max, sign, sqrt } = Math;

const MAX_ITERATIONS = 200;
const MAX_SECANT_ITERATIONS = 14;
const GOLDEN_SECTION = (3 - sqrt(5)) / 2;
const MINIMIZER_TOLERANCE = 1e-12;
/** From this iteration on, a minimum that is flat and far from 0 is abandoned. */
const MIN_SECTION_ITERATIONS = 10;
const FLATNESS_RATIO = 1.1;
/** A minimum this far below the ends of its bracket may be flat only because of rounding. */
const DEEP_MINIMUM_RATIO = 1e-4;
/** About the cube root of the machine epsilon, which balances rounding and truncation error. */
const VERTEX_STEP = 4e-6;
const VERTEX_TOLERANCE = 1e-10;

/** Halves an interval, by magnitude where its ends are far apart. */
function getMidpoint(start: number, end: number): number {
  const ratio = start / end;
  if (ratio > 0.25 && ratio < 4) return start + (end - start) / 2;
  if (sign(start) * sign(end) < 0) return 0;
  const getRootMagnitude = (x: number): number => sqrt(max(abs(x), Number.MIN_VALUE));
  return sign(start + end) * getRootMagnitude(start) * getRootMagnitude(end);
}

/**
 * Bisects from `inside`, where `predicate` holds, and `outside`, where it does not, down to
 * adjacent doubles. Returns them in the same order.
 */
export function bisectBoundary(
  predicate: (x: number) => boolean,
  inside: number,
  outside: number,
): [number, number] {
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration += 1) {
    const midpoint = getMidpoint(inside, outside);
    if (midpoint === inside || midpoint === outside) break;
    if (predicate(midpoint)) inside = midpoint;
    else outside = midpoint;
  }
  return [inside, outside];
}

/** Narrows a bracket by false position (the Illinois variant), which saves most bisections. */
function narrowBracket(evaluate: RealFunction, start: number, end: number): [number, number] {
  let startValue = evaluate(start);
  let endValue = evaluate(end);
  for (let iteration = 0; iteration < MAX_SECANT_ITERATIONS; iteration += 1) {
    const probe = end + (start - end) * (endValue / (endValue - startValue));
    const probeValue = evaluate(probe);
    if (probe === start || probe === end || !Number.isFinite(probeValue)) break;
    if (probeValue === 0) return [probe, probe];
    if (sign(probeValue) === sign(endValue)) {
      startValue /= 2;
    } else {
      start = end;
      startValue = endValue;
    }
    end = probe;
    endValue = probeValue;
  }
  return [start, end];
}

/** The point between `start` and `end` where `evaluate` changes sign. */
export function findSignChange(evaluate: RealFunction, start: number, end: number): number {
  const [inside, outside] = narrowBracket(evaluate, start, end);
  const insideSign = sign(evaluate(inside));
  const [before, after] = bisectBoundary(x => insideSign * evaluate(x) > 0, inside, outside);
  return abs(evaluate(before)) < abs(evaluate(after)) ? before : after;
}

/**
 * Golden-section search for the minimum of `evaluate`, which is least at `middle` of the three
 * given points. Returns undefined once the minimum is clearly positive.
 */
export function findMinimumNearZero(
  evaluate: RealFunction,
  [start, middle, end]: readonly number[],
): number | undefined {
  let startValue = evaluate(start);
  let middleValue = evaluate(middle);
  let endValue = evaluate(end);
  const deepValue = DEEP_MINIMUM_RATIO * max(startValue, endValue);
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration += 1) {
    if (end - start <= MINIMIZER_TOLERANCE * abs(middle)) break;
    const isFlat =
      middleValue > deepValue && max(startValue, endValue) < FLATNESS_RATIO * middleValue;
    if (isFlat && iteration >= MIN_SECTION_ITERATIONS) return undefined;

    const isProbeAbove = end - middle > middle - start;
    const probe = middle + GOLDEN_SECTION * ((isProbeAbove ? end : start) - middle);
    const probeValue = evaluate(probe);
    const isProbeLower = probeValue < middleValue;
    const limit = isProbeLower ? middle : probe;
    const limitValue = isProbeLower ? middleValue : probeValue;
    if (isProbeAbove === isProbeLower) {
      start = limit;
      startValue = limitValue;
    } else {
      end = limit;
      endValue = limitValue;
    }
    if (isProbeLower) {
      middle = probe;
      middleValue = probeValue;
    }
  }
  return middle;
}

/** Values locate an extremum near `x` to 8 digits; the vertex of a parabola gives about 11. */
export function refineExtremum(evaluate: RealFunction, x: number): number {
  const step = VERTEX_STEP * x;
  const before = evaluate(x - step);
  const after = evaluate(x + step);
  const offset = (step * (before - after)) / (2 * (before - 2 * evaluate(x) + after));
  const vertex = abs(offset) < abs(step) ? x + offset : x;
  return findShortDecimal(vertex, VERTEX_TOLERANCE * abs(vertex)) ?? vertex;
}
