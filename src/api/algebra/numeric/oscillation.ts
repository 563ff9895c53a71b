/** Subdivides the cells of a grid in which a trigonometric function turns too far to be sampled. */
import { compileExpression } from '../../expression';
import { hasRootsAccumulatingAtZero, listPhases } from '../periodicity';
import { isWithinBounds, MAX_ROOT_COUNT, sortDistinct } from '../selectRoots';
import type { Problem } from '../types';
import { createUniformGrid } from './grid';
import type { Residual } from './residual';
import { type Feature, scanGrid } from './scan';

const { abs, ceil, max, min } = Math;

const MAX_PHASE_STEP = Math.PI / 6;
/** A cell with a larger phase change is halved before it is sampled. */
const MAX_SAMPLED_PHASE_CHANGE = 8 * Math.PI;
/** Beyond this phase, a double has too few digits left to tell neighbouring roots apart. */
const MAX_PHASE = 1e10;
const MAX_CELL_COUNT = 400;

interface Cell {
  start: number;
  end: number;
  phaseChange: number;
}

export interface ScanOutcome {
  features: Feature[];
  /** False if the limit on cells ended the search. */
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
): { smoothSegments: number[][]; oscillatingCells: Cell[] } {
  const phaseChanges = listPhaseChanges(phases, points);
  const smoothSegments: number[][] = [];
  const oscillatingCells: Cell[] = [];
  let segmentStart = 0;
  for (let index = 0; index < points.length; index += 1) {
    const phaseChange = index < phaseChanges.length ? phaseChanges[index] : Infinity;
    if (phaseChange <= MAX_PHASE_STEP) continue;
    if (index > segmentStart) smoothSegments.push(points.slice(segmentStart, index + 1));
    if (phaseChange < Infinity) {
      oscillatingCells.push({ start: points[index], end: points[index + 1], phaseChange });
    }
    segmentStart = index + 1;
  }
  return { smoothSegments, oscillatingCells };
}

/** A uniform grid with one more point beyond each end, so that a root on an end is bracketed. */
function createCellGrid({ start, end, phaseChange }: Cell, problem: Problem): number[] {
  const cellCount = max(ceil(phaseChange / MAX_PHASE_STEP), 2);
  const step = (end - start) / cellCount;
  const points = [start - step, ...createUniformGrid(start, end, cellCount), end + step];
  return points.filter(point => isWithinBounds(point, problem));
}

/** Scans `points`, visiting oscillating cells in listing order until enough roots are found. */
export function scanOscillatingGrid(
  residual: Residual,
  points: readonly number[],
  problem: Problem,
): ScanOutcome {
  const { unknown, values } = problem;
  const phases = listPhases(problem).map(phase => compileExpression(phase, unknown, values));
  const createCell = (start: number, end: number): Cell => {
    return { start, end, phaseChange: listPhaseChanges(phases, [start, end])[0] };
  };
  const { smoothSegments, oscillatingCells: pendingCells } = partitionGrid(phases, points);
  const features = smoothSegments.flatMap(segment => scanGrid(residual, segment));

  const direction = hasRootsAccumulatingAtZero(problem) ? -1 : 1;
  const getRank = (x: number): number => direction * abs(x);
  const getCellRank = (cell: Cell): number => min(getRank(cell.start), getRank(cell.end));
  const countRootsBefore = (cell: Cell): number => {
    const rank = getCellRank(cell);
    const roots = features.filter(({ kind, x }) => kind === 'root' && getRank(x) < rank);
    return sortDistinct(roots.map(root => root.x)).length;
  };

  pendingCells.sort((left, right) => getCellRank(left) - getCellRank(right));
  for (let cellCount = 0; cellCount < MAX_CELL_COUNT; cellCount += 1) {
    const cell = pendingCells.shift();
    if (!cell || (features.length > MAX_ROOT_COUNT && countRootsBefore(cell) > MAX_ROOT_COUNT)) {
      return { features, isComplete: true };
    }
    if (cell.phaseChange === Infinity || residual.excludesRoot(cell.start, cell.end)) continue;
    if (cell.phaseChange <= MAX_SAMPLED_PHASE_CHANGE) {
      features.push(...scanGrid(residual, createCellGrid(cell, problem)));
      continue;
    }
    const middle = (cell.start + cell.end) / 2;
    for (const half of [createCell(cell.start, middle), createCell(middle, cell.end)]) {
      const nextIndex = pendingCells.findIndex(other => getCellRank(other) > getCellRank(half));
      pendingCells.splice(nextIndex < 0 ? pendingCells.length : nextIndex, 0, half);
    }
  }
  return { features, isComplete: false };
}
