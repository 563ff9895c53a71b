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

/** Returns the largest change of any phase across a cell, or Infinity beyond `MAX_PHASE`. */
function compilePhaseChange(problem: Problem): (start: number, end: number) => number {
  const { unknown, values } = problem;
  const phases = listPhases(problem).map(phase => compileExpression(phase, unknown, values));
  return (start, end) => {
    let largestChange = 0;
    for (let index = 0; index < phases.length; index += 1) {
      const startPhase = phases[index](start);
      const endPhase = phases[index](end);
      if (abs(startPhase) > MAX_PHASE || abs(endPhase) > MAX_PHASE) return Infinity;
      const change = abs(endPhase - startPhase);
      if (change > largestChange) largestChange = change;
    }
    return largestChange;
  };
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
  const getPhaseChange = compilePhaseChange(problem);
  const createCell = (start: number, end: number): Cell => {
    return { start, end, phaseChange: getPhaseChange(start, end) };
  };
  const features: Feature[] = [];
  const pendingCells: Cell[] = [];

  let segmentStart = 0;
  for (let index = 1; index <= points.length; index += 1) {
    const phaseChange =
      index < points.length ? getPhaseChange(points[index - 1], points[index]) : Infinity;
    if (phaseChange <= MAX_PHASE_STEP) continue;
    if (phaseChange < Infinity) pendingCells.push(createCell(points[index - 1], points[index]));
    if (index - segmentStart > 1) {
      features.push(...scanGrid(residual, points.slice(segmentStart, index)));
    }
    segmentStart = index;
  }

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
