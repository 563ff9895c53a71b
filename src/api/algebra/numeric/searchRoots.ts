/**
 * The numeric root finder: scans a signed logarithmic grid for sign changes, local minima and
 * domain edges, rescans closely around each find, and checks every root against the equation.
 */
import { listPhases } from '../periodicity';
import { sortDistinct } from '../selectRoots';
import type { Problem } from '../types';
import { findBreakpoints } from './breakpoints';
import { createGrid, createLocalGrids } from './grid';
import { scanOscillatingGrid } from './oscillation';
import { compileResidual, type Residual } from './residual';
import { scanGrid } from './scan';

const IDENTITY_SAMPLE_COUNT = 48;
/** Roots farther apart than this, relative to their size, are distinct. */
const NEIGHBOURHOOD_RADIUS = 0.01;
/** The neighbourhood of 0, which has no size to be relative to. Its cube does not underflow. */
const ZERO_NEIGHBOUR = 1e-100;
/** An irrational fraction, so that a point between two roots is not a third root by symmetry. */
const INTERIOR_FRACTION = Math.SQRT1_2;

export type SearchOutcome = { roots: number[]; isTruncated: boolean } | 'indeterminate';

function isIdentity(residual: Residual, points: readonly number[]): boolean {
  const stride = Math.ceil(points.length / IDENTITY_SAMPLE_COUNT);
  let rootCount = 0;
  for (let index = 0; index < points.length; index += 1) {
    const sample = residual.sample(points[index]);
    if (!Number.isFinite(sample) || (sample === 0 && index % stride !== 0)) continue;
    const classification = residual.classifyPoint(points[index]);
    if (classification === 'non-root') return false;
    if (classification === 'root') rootCount += 1;
  }
  return rootCount > 1;
}

function classifyNeighbours(residual: Residual, x: number): string[] {
  const radius = x === 0 ? ZERO_NEIGHBOUR : NEIGHBOURHOOD_RADIUS * x;
  return [x - radius, x + radius].map(residual.classifyPoint);
}

/** True if a whole interval of roots ends at `x`, as 0 does for |x| = x. */
function isIntervalEnd(residual: Residual, x: number): boolean {
  const neighbours = classifyNeighbours(residual, x);
  return neighbours.includes('root') && neighbours.includes('non-root');
}

/** The roots among 0, `breakpoints` and `bounds`, which a scan cannot bracket or find exactly. */
function findExactRoots(residual: Residual, breakpoints: number[], bounds: number[]): number[] {
  const isRoot = (x: number): boolean => Number.isFinite(x) && residual.classifyPoint(x) === 'root';
  const rootsOnBounds = bounds.filter(
    bound => isRoot(bound) && !classifyNeighbours(residual, bound).includes('root'),
  );
  return sortDistinct([...[0, ...breakpoints].filter(isRoot), ...rootsOnBounds]);
}

/** Neighbouring roots are one root if the equation holds within rounding between them. */
function mergeRoots(residual: Residual, exactRoots: number[], scannedRoots: number[]): number[] {
  const roots: number[] = [];
  for (const root of sortDistinct([...exactRoots, ...scannedRoots])) {
    const previous = roots[roots.length - 1];
    const isDistinct =
      roots.length === 0 ||
      residual.classifyPoint(previous + INTERIOR_FRACTION * (root - previous)) !== 'root';
    if (isDistinct) roots.push(root);
    else if (exactRoots.includes(root) && previous !== 0) roots[roots.length - 1] = root;
  }
  return roots;
}

/** Searches the range of `problem`. `bounds` are the unknown's own, which may be narrower. */
export function searchRoots(problem: Problem, bounds: number[]): SearchOutcome {
  const residual = compileResidual(problem);
  const breakpoints = findBreakpoints(problem);
  const points = createGrid(problem, breakpoints);
  if (isIdentity(residual, points)) return 'indeterminate';

  const { features, isComplete } =
    listPhases(problem).length > 0
      ? scanOscillatingGrid(residual, points, problem)
      : { features: scanGrid(residual, points), isComplete: true };
  const nearbyFeatures = features
    .flatMap(createLocalGrids)
    .flatMap(localPoints => scanGrid(residual, localPoints));
  const scannedRoots = [...features, ...nearbyFeatures]
    .filter(feature => feature.kind === 'root')
    .map(feature => feature.x);

  const exactRoots = findExactRoots(residual, breakpoints, bounds);
  return {
    roots: mergeRoots(residual, exactRoots, scannedRoots),
    isTruncated: !isComplete || exactRoots.some(root => isIntervalEnd(residual, root)),
  };
}
