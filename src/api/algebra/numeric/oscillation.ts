/** Subdivides the cells of a grid in which a trigonometric function turns too far to be sampled. */
import { compileExpression, type RealFunction } from '../../expression';
import { hasRootsAccumulatingAtZero, listPhases } from '../periodicity';
import { isWithinBounds, MAX_ROOT_COUNT, sortDistinct } from '../selectRoots';
import type { Problem } from '../types';
import { findBreakpoints } from './breakpoints';
import { createCluster, createUniformGrid } from './grid';
import type { Residual } from './residual';
import { type Feature, listRoots, scanGrid } from './scan';

const { abs, ceil, max, min } = Math;

const MAX_PHASE_STEP = Math.PI / 6;
/** A cell with a larger phase change is halved before it is sampled. */
const MAX_SAMPLED_PHASE_CHANGE = 8 * Math.PI;
/** Beyond this phase, a double has too few digits left to confirm a root. */
const MAX_PHASE = 1e7;
const MAX_CELL_COUNT = 200;
const DISTINCT_ROOT_DIGITS = 10;

interface Cell {
  start: number;
  end: number;
  phaseChange: number;
}

interface ScanOutcome {
  features: Feature[];
  /** False if cells were left unsearched. */
  isComplete: boolean;
}

/** The largest change of any of `phases` across each cell, or Infinity beyond `MAX_PHASE`. */
function listPhaseChanges(
  phases: readonly RealFunction[],
  points: readonly number[],
): Float64Array {
  const changes = new Float64Array(max(points.length - 1, 0));
  for (const evaluatePhase of phases) {
    let startPhase = evaluatePhase(points[0]);
    for (let index = 0; index < changes.length; index += 1) {
      const endPhase = evaluatePhase(points[index + 1]);
      const isUnresolved = startPhase * startPhase + endPhase * endPhase > MAX_PHASE * MAX_PHASE;
      const change = isUnresolved ? Infinity : abs(endPhase - startPhase);
      if (change > changes[index]) changes[index] = change;
      startPhase = endPhase;
    }
  }
  return changes;
}

function partitionGrid(
  phases: readonly RealFunction[],
  points: readonly number[],
): { smoothSegments: number[][]; oscillatingCells: Cell[]; unresolvedCells: Cell[] } {
  const phaseChanges = listPhaseChanges(phases, points);
  const smoothSegments: number[][] = [];
  const oscillatingCells: Cell[] = [];
  const unresolvedCells: Cell[] = [];
  let segmentStart = 0;
  for (let index = 0; index < points.length; index += 1) {
    const phaseChange = index < phaseChanges.length ? phaseChanges[index] : Infinity;
    if (phaseChange <= MAX_PHASE_STEP) continue;
    if (index > segmentStart) smoothSegments.push(points.slice(segmentStart, index + 1));
    if (index < phaseChanges.length) {
      const cells = phaseChange < Infinity ? oscillatingCells : unresolvedCells;
      cells.push({ start: points[index], end: points[index + 1], phaseChange });
    }
    segmentStart = index + 1;
  }
  return { smoothSegments, oscillatingCells, unresolvedCells };
}

/** A uniform grid with one more point beyond each end, so that a root on an end is bracketed. */
function createCellGrid({ start, end, phaseChange }: Cell): number[] {
  const cellCount = max(ceil(phaseChange / MAX_PHASE_STEP), 2);
  const step = (end - start) / cellCount;
  return createUniformGrid(start - step, end + step, cellCount + 2);
}

/** The grids of neighbouring cells overlap, so a root can be found twice. */
function countDistinct(roots: readonly number[]): number {
  return new Set(roots.map(root => root.toPrecision(DISTINCT_ROOT_DIGITS))).size;
}

/**
 * Scans `points`, visiting oscillating cells in listing order until enough roots are found within
 * `bounds`, which are the unknown's own and may be narrower than those of `problem`.
 */
export function scanOscillatingGrid(
  residual: Residual,
  points: readonly number[],
  problem: Problem,
  [lowerBound, upperBound]: readonly number[],
  hasOmittedBreakpoints: boolean,
): ScanOutcome {
  const { unknown, values } = problem;
  const phases = listPhases(problem).map(phase => compileExpression(phase, unknown, values));
  const {
    smoothSegments,
    oscillatingCells: pendingCells,
    unresolvedCells,
  } = partitionGrid(phases, points);
  const features = smoothSegments.flatMap(segment => scanGrid(residual, segment));

  const direction = hasRootsAccumulatingAtZero(problem) ? -1 : 1;
  const getRank = (x: number): number => direction * abs(x);
  const getCellRank = (cell: Cell): number => min(getRank(cell.start), getRank(cell.end));

  function enqueueCell(start: number, end: number): void {
    const cell = { start, end, phaseChange: listPhaseChanges(phases, [start, end])[0] };
    const nextIndex = pendingCells.findIndex(other => getCellRank(other) > getCellRank(cell));
    pendingCells.splice(nextIndex < 0 ? pendingCells.length : nextIndex, 0, cell);
  }

  function scanCell(cell: Cell): Feature[] {
    const grid = createCellGrid(cell);
    if (hasOmittedBreakpoints && grid.some(point => Number.isFinite(residual.evaluate(point)))) {
      const breakpoints = findBreakpoints(
        { ...problem, min: cell.start, max: cell.end },
        residual.budget,
      );
      grid.push(...breakpoints.flatMap(createCluster));
    }
    const boundedGrid = sortDistinct(grid).filter(point => isWithinBounds(point, problem));
    return scanGrid(residual, boundedGrid);
  }

  function hasEndInDomain({ start, end }: Cell): boolean {
    return [start, end].map(residual.evaluate).some(Number.isFinite);
  }

  function hasSignChange({ start, end }: Cell): boolean {
    const ratio = residual.evaluate(start) / residual.evaluate(end);
    return ratio < 0 && Number.isFinite(ratio);
  }

  function hasEnoughRootsBefore(cell: Cell): boolean {
    if (features.length <= MAX_ROOT_COUNT) return false;
    const earlierRoots = listRoots(features).filter(
      root => root >= lowerBound && root <= upperBound && getRank(root) < getCellRank(cell),
    );
    return earlierRoots.length > MAX_ROOT_COUNT && countDistinct(earlierRoots) > MAX_ROOT_COUNT;
  }

  pendingCells.sort((left, right) => getCellRank(left) - getCellRank(right));
  for (let cellCount = 0; cellCount < MAX_CELL_COUNT; cellCount += 1) {
    const cell = pendingCells.shift();
    if (!cell) break;
    if (residual.budget.remainingWork <= 0 || hasEnoughRootsBefore(cell)) {
      return { features, isComplete: false };
    }

    const { start, end, phaseChange } = cell;
    if (phaseChange === Infinity || residual.excludesRoot(start, end)) continue;
    if (phaseChange <= MAX_SAMPLED_PHASE_CHANGE) {
      features.push(...scanCell(cell));
    } else {
      enqueueCell(start, (start + end) / 2);
      enqueueCell((start + end) / 2, end);
    }
  }
  const isComplete = !pendingCells.some(hasEndInDomain) && !unresolvedCells.some(hasSignChange);
  return { features, isComplete };
}
