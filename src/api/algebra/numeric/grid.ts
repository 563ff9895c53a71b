import type { Problem } from '../types';
import type { Feature } from './scan';

/** Every quantity of physics in SI units has a decimal exponent within this range. */
const MAX_DENSE_EXPONENT = 45;
const DENSE_POINTS_PER_DECADE = 4;
const MAX_EXPONENT = 300;
const SPARSE_DECADES_PER_POINT = 5;
const UNIFORM_CELL_COUNT = 64;

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

let logarithmicGrid: number[] | undefined;

function createLogarithmicGrid(): number[] {
  const magnitudes: number[] = [];
  for (let exponent = -MAX_EXPONENT; exponent <= MAX_EXPONENT;) {
    magnitudes.push(10 ** exponent);
    const isDense = exponent >= -MAX_DENSE_EXPONENT && exponent < MAX_DENSE_EXPONENT;
    exponent += isDense ? 1 / DENSE_POINTS_PER_DECADE : SPARSE_DECADES_PER_POINT;
  }
  return [...magnitudes.map(magnitude => -magnitude).reverse(), 0, ...magnitudes];
}

/** Descending fractions of a distance, at which a grid closes in on a root. */
const ROOT_OFFSETS = listIntegers(0, 13).map(exponent => 2 ** -exponent);
/** A root can lie arbitrarily close to a singularity, so these continue to the last digits. */
const SINGULARITY_OFFSETS = [...ROOT_OFFSETS, ...listIntegers(5, 14).map(digits => 10 ** -digits)];

/** Merges two ascending arrays, keeping the distinct points from `min` to `max`. */
function mergePoints(left: number[], right: number[], { min, max }: Problem): number[] {
  const points: number[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  let previous = -Infinity;
  while (leftIndex < left.length || rightIndex < right.length) {
    const isLeftNext = rightIndex === right.length || left[leftIndex] < right[rightIndex];
    const point = isLeftNext ? left[leftIndex++] : right[rightIndex++];
    if (point >= min && point <= max && point > previous) points.push(point);
    previous = point;
  }
  return points;
}

export function createUniformGrid(start: number, end: number, cellCount: number): number[] {
  const cellWidth = end / cellCount - start / cellCount;
  return [...listIntegers(0, cellCount - 1).map(index => start + index * cellWidth), end];
}

/** A signed logarithmic grid over the bounds, with clusters of points at `breakpoints`. */
export function createGrid(problem: Problem, breakpoints: readonly number[]): number[] {
  const { min, max } = problem;
  const extraPoints = [min, max, ...createUniformGrid(min, max, UNIFORM_CELL_COUNT)];
  for (const breakpoint of breakpoints.filter(x => x !== 0)) {
    extraPoints.push(breakpoint);
    for (const offset of SINGULARITY_OFFSETS) {
      extraPoints.push(breakpoint * (1 - offset), breakpoint * (1 + offset));
    }
  }
  const sortedPoints = extraPoints.filter(Number.isFinite).sort((left, right) => left - right);
  logarithmicGrid ??= createLogarithmicGrid();
  return mergePoints(logarithmicGrid, sortedPoints, problem);
}

/** The two ascending grids that close in on `feature` from below and from above. */
export function createLocalGrids({ kind, x, start, end }: Feature): number[][] {
  const offsets = kind === 'root' ? ROOT_OFFSETS : SINGULARITY_OFFSETS;
  return [
    offsets.map(offset => x - offset * (x - start)),
    offsets.map(offset => x + offset * (end - x)).reverse(),
  ];
}
