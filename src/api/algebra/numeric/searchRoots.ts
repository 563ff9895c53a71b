/**
 * The numeric root finder: scans a signed logarithmic grid for sign changes, local minima and
 * domain edges, rescans closely around each find, and checks every root against the equation.
 */
import { listPhases } from '../periodicity';
import { sortDistinct } from '../selectRoots';
import type { Problem } from '../types';
import { findBreakpoints, MAX_BREAKPOINT_COUNT } from './breakpoints';
import { createBudget } from './budget';
import { createGrid, createLocalGrids, isInDenseRange } from './grid';
import { scanOscillatingGrid } from './oscillation';
import {
  compileResidual,
  isCancellationArtifact,
  isIsolatedRoot,
  NEIGHBOURHOOD_RADIUS,
  type PointClass,
  type Residual,
} from './residual';
import { listRoots, scanGrid } from './scan';

const INTERVAL_SAMPLE_COUNT = 16;
const MULTIPLE_ROOT_DIGITS = 4;
/** An irrational fraction, so that a point between two roots is not a third root by symmetry. */
const INTERIOR_FRACTION = Math.SQRT1_2;

export interface SearchOutcome {
  roots: number[];
  /** The equation holds on an interval, which `roots` only represents. */
  hasUnlistedRoots: boolean;
  /** False if a part of the range was left unsearched. */
  isComplete: boolean;
}

/** The points strictly between neighbouring `separators`, which ascend and are among them. */
function splitGrid(points: readonly number[], separators: readonly number[]): number[][] {
  const intervals: number[][] = [];
  let startIndex = 0;
  for (const separator of separators) {
    const index = points.indexOf(separator, startIndex);
    if (index < 0) continue;
    intervals.push(points.slice(startIndex, index));
    startIndex = index + 1;
  }
  return [...intervals, points.slice(startIndex)];
}

/**
 * Between breakpoints the residual is analytic, so it is 0 either throughout or at isolated points.
 * `root` means throughout, as for x > 0 in |x| = x.
 */
function classifyInterval(residual: Residual, points: readonly number[]): PointClass {
  const stride = Math.ceil(points.length / INTERVAL_SAMPLE_COUNT);
  const middleIndex = Math.floor(points.length / 2);
  let rootCount = 0;
  for (let offset = 0; offset < points.length; offset += 1) {
    const point = points[(middleIndex + offset) % points.length];
    const sample = isInDenseRange(point) ? residual.sample(point) : NaN;
    if (!Number.isFinite(sample) || (sample === 0 && offset % stride !== 0)) continue;
    const pointClass = residual.classifyPoint(point);
    if (pointClass === 'non-root') return pointClass;
    if (pointClass === 'root' && !residual.hasNegativeBase(point)) rootCount += 1;
  }
  return rootCount > 1 ? 'root' : 'undefined';
}

/** The roots among `breakpoints` and `bounds`, which a scan cannot bracket or find exactly. */
function findExactRoots(residual: Residual, breakpoints: number[], bounds: number[]): number[] {
  return [
    ...breakpoints.filter(point => residual.classifyPoint(point) === 'root'),
    ...bounds.filter(bound => Number.isFinite(bound) && isIsolatedRoot(residual, bound)),
  ];
}

/** True if the equation holds within rounding between the roots `start` and `end`. */
function isSameRoot(residual: Residual, start: number, end: number): boolean {
  const interiorPoint = start + INTERIOR_FRACTION * (end - start);
  // `classifyPoint` allows for the rounding of x, which explains only a small distance.
  return end - start < NEIGHBOURHOOD_RADIUS * Math.abs(end)
    ? ['root', 'near-root'].includes(residual.classifyPoint(interiorPoint))
    : residual.evaluateAccurately(interiorPoint) === 0;
}

function mergeRoots(residual: Residual, exactRoots: number[], scannedRoots: number[]): number[] {
  const roots: number[] = [];
  for (const root of sortDistinct([...exactRoots, ...scannedRoots])) {
    const previous = roots[roots.length - 1];
    const isExact = exactRoots.includes(root);
    const isDistinct =
      roots.length === 0 ||
      (isExact && exactRoots.includes(previous)) ||
      !isSameRoot(residual, previous, root);
    if (isDistinct) roots.push(root);
    else if (isExact) roots[roots.length - 1] = root;
  }
  return roots;
}

/** A triple root satisfies the equation within rounding whatever its last ten digits are. */
function roundMultipleRoot({ classifyPoint, evaluateAccurately }: Residual, x: number): number {
  const rounded = Number(x.toPrecision(MULTIPLE_ROOT_DIGITS));
  const interiorPoint = x + INTERIOR_FRACTION * (rounded - x);
  return evaluateAccurately(rounded) === 0 && classifyPoint(interiorPoint) === 'root' ? rounded : x;
}

/** Searches the range of `problem`. `bounds` are the unknown's own, which may be narrower. */
export function searchRoots(problem: Problem, bounds: number[]): SearchOutcome | 'indeterminate' {
  const residual = compileResidual(problem, createBudget());
  // A separate budget, so that an equation with countless poles is still scanned for roots.
  const breakpoints = sortDistinct([0, ...findBreakpoints(problem, createBudget())]);
  const points = createGrid(problem, breakpoints);

  const intervals = splitGrid(points, breakpoints);
  const classes = intervals.map(interval => classifyInterval(residual, interval));
  const rootIntervals = intervals.filter((_, index) => classes[index] === 'root');
  if (rootIntervals.length > 0 && !classes.includes('non-root')) return 'indeterminate';

  const hasOmittedBreakpoints = breakpoints.length >= MAX_BREAKPOINT_COUNT;
  const { features, isComplete: isScanComplete } =
    listPhases(problem).length > 0
      ? scanOscillatingGrid(residual, points, problem, bounds, hasOmittedBreakpoints)
      : { features: scanGrid(residual, points), isComplete: true };
  const nearbyFeatures = features
    .flatMap(createLocalGrids)
    .flatMap(localPoints => scanGrid(residual, localPoints));
  const isInRootInterval = (x: number): boolean =>
    rootIntervals.some(interval => x >= interval[0] && x <= interval[interval.length - 1]);
  const scannedRoots = listRoots([...features, ...nearbyFeatures]).filter(
    x => !isInRootInterval(x),
  );
  const representatives = rootIntervals.map(interval => interval[Math.floor(interval.length / 2)]);

  const isComplete = isScanComplete && residual.budget.remainingWork > 0;
  const exactRoots = findExactRoots(residual, breakpoints, bounds).filter(
    x => rootIntervals.length > 0 || !isCancellationArtifact(residual, x),
  );
  const roots = mergeRoots(residual, exactRoots, [...scannedRoots, ...representatives]);
  return {
    roots: roots.map(root => roundMultipleRoot(residual, root)),
    hasUnlistedRoots: rootIntervals.length > 0,
    isComplete,
  };
}
