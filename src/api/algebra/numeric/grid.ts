import { listIntegers } from '../lists';
import type { Problem } from '../types';
import type { Feature } from './scan';

/** Every quantity of physics in SI units has a decimal exponent within this range. */
const MAX_DENSE_EXPONENT = 45;
const DENSE_POINTS_PER_DECADE = 4;
const MAX_EXPONENT = 300;
const SPARSE_DECADES_PER_POINT = 15;
const UNIFORM_CELL_COUNT = 64;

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
const CLUSTER_RATIOS = [1, ...SINGULARITY_OFFSETS.flatMap(offset => [1 - offset, 1 + offset])];

export function isInDenseRange(x: number): boolean {
  return Math.abs(Math.log10(Math.abs(x))) <= MAX_DENSE_EXPONENT;
}

export function createUniformGrid(start: number, end: number, cellCount: number): number[] {
  const cellWidth = end / cellCount - start / cellCount;
  return [...listIntegers(0, cellCount - 1).map(index => start + index * cellWidth), end];
}

/** `center`, and points that close in on it from both sides. */
export function createCluster(center: number): number[] {
  return CLUSTER_RATIOS.map(ratio => center * ratio);
}

/** A signed logarithmic grid over the bounds, with clusters of points at them and `breakpoints`. */
export function createGrid({ min, max }: Problem, breakpoints: readonly number[]): number[] {
  logarithmicGrid ??= createLogarithmicGrid();
  const isBounded = Number.isFinite(min) && Number.isFinite(max);
  const points = logarithmicGrid.concat(
    isBounded ? createUniformGrid(min, max, UNIFORM_CELL_COUNT) : [],
    ...[min, max, ...breakpoints].filter(x => x !== 0 && Number.isFinite(x)).map(createCluster),
  );
  // A typed array sorts numerically without calling a comparator.
  const sortedPoints = new Float64Array(points).sort();
  const grid: number[] = [];
  for (let index = 0; index < sortedPoints.length; index += 1) {
    const point = sortedPoints[index];
    if (point >= min && point <= max && point !== sortedPoints[index + 1]) grid.push(point);
  }
  return grid;
}

/** The two ascending grids that close in on `feature` from below and from above. */
export function createLocalGrids({ kind, x, start, end }: Feature): number[][] {
  if (start === end) return [];
  const offsets = kind === 'root' ? ROOT_OFFSETS : SINGULARITY_OFFSETS;
  return [
    offsets.map(offset => x - offset * (x - start)),
    offsets.map(offset => x + offset * (end - x)).reverse(),
  ];
}
