import { compileExpression, countNodes, type Expression, type RealFunction } from '../expression';
import { approachEdge, type Edge, findLimit, POLE_CLEARANCE } from './continuity';
import { findCriticalPoints } from './criticalPoints';
import { listCriticalTerms } from './criticalTerms';
import type { Grid } from './grid';
import { getSearchGrid } from './searchGrid';
import type { PlotPoint } from './types';

export interface Segment {
  points: PlotPoint[];
  startsAtPole: boolean;
  endsAtPole: boolean;
}

/** Consecutive finite points, with the x of the break on each side that has one. */
interface Run {
  points: PlotPoint[];
  breakBefore?: number;
  breakAfter?: number;
}

// These two budgets bound the running time.
/** The count of critical points, or of runs extended to their breaks, times the count of nodes. */
const REFINEMENT_BUDGET = 20_000;
/** The count of samples in each search for critical points, times the count of nodes searched. */
const SEARCH_BUDGET = 400_000;
const NO_EDGE: Edge = { points: [], isPole: false };

/** Samples the curve at each critical point within a step of `grid`. A break has a non-finite y. */
function sampleCriticalPoints(
  expression: Expression,
  evaluate: RealFunction,
  grid: Grid,
  maxCount: number,
): PlotPoint[] {
  const { xMin, xMax, step } = grid;
  const terms = listCriticalTerms(expression);
  const termNodeCount = terms.reduce((sum, term) => sum + countNodes(term.expression), 0);
  const points: PlotPoint[] = [];
  for (const { expression: term, isSingular } of terms) {
    const remainingCount = maxCount - points.length;
    if (remainingCount <= 0) break;
    const searchGrid = getSearchGrid(term, grid, Math.ceil(SEARCH_BUDGET / termNodeCount));
    for (const x of findCriticalPoints(compileExpression(term, 'x'), searchGrid, remainingCount)) {
      if (xMin - x <= step && x - xMax <= step) {
        points.push({ x, y: isSingular ? findLimit(evaluate, x, step) : evaluate(x) });
      }
    }
  }
  return points.sort((first, second) => first.x - second.x);
}

/** Merges the samples of `grid` with the ascending `criticalPoints`, splitting at each break. */
function listRuns(
  evaluate: RealFunction,
  { xMin, xMax, step, count }: Grid,
  criticalPoints: readonly PlotPoint[],
): Run[] {
  const runs: Run[] = [];
  const buffer = new Array<PlotPoint>(count + criticalPoints.length);
  let length = 0;
  let breakBefore: number | undefined;
  let criticalIndex = 0;
  let criticalX = criticalPoints[0]?.x ?? Infinity;
  // This is the hot loop: it makes no call other than `evaluate`, and compares with local values.
  const lastIndex = count - 1;
  const maxY = Number.MAX_VALUE;
  const minY = -maxY;
  for (let index = 0; index < count || criticalX < Infinity;) {
    let x = index < lastIndex ? xMin + index * step : xMax;
    let y: number;
    if (x < criticalX && index < count) {
      y = evaluate(x);
      index++;
    } else {
      ({ x, y } = criticalPoints[criticalIndex++]);
      criticalX = criticalPoints[criticalIndex]?.x ?? Infinity;
    }
    if (y >= minY && y <= maxY) {
      buffer[length++] = { x, y };
      continue;
    }
    if (length > 0) {
      runs.push({ points: buffer.slice(0, length), breakBefore, breakAfter: x });
      length = 0;
    }
    breakBefore = x;
  }
  return [...runs, { points: buffer.slice(0, length), breakBefore }];
}

/** Removes, in place, the points at either end of `points` that lie outside [minX, maxX]. */
function trimPoints(points: PlotPoint[], minX: number, maxX: number): void {
  while (points.length > 0 && points[points.length - 1].x > maxX) points.pop();
  while (points.length > 0 && points[0].x < minX) points.shift();
}

function buildSegment(
  { points, breakBefore, breakAfter }: Run,
  evaluate: RealFunction,
  { xMin, xMax, step }: Grid,
  isExtended: boolean,
): Segment {
  const minX = breakBefore ?? -Infinity;
  const maxX = breakAfter ?? Infinity;
  const scale = Math.min(step, maxX - minX);
  // A sample that misses a pole only by rounding has a meaningless value, such as 1e17.
  trimPoints(points, minX + POLE_CLEARANCE * scale, maxX - POLE_CLEARANCE * scale);
  const extendLine = (end: PlotPoint | undefined, breakX: number | undefined): Edge =>
    isExtended && end && breakX !== undefined
      ? approachEdge(evaluate, end.x, breakX, scale)
      : NO_EDGE;
  const head = extendLine(points[0], breakBefore);
  const tail = extendLine(points[points.length - 1], breakAfter);
  const extendedPoints = [...head.points].reverse().concat(points, tail.points);
  trimPoints(extendedPoints, xMin, xMax);
  return { points: extendedPoints, startsAtPole: head.isPole, endsAtPole: tail.isPole };
}

/** Samples `expression`, a function of x, as polylines that never cross a discontinuity. */
export function traceCurve(expression: Expression, grid: Grid): Segment[] {
  const evaluate = compileExpression(expression, 'x');
  const maxRefinedCount = Math.ceil(REFINEMENT_BUDGET / countNodes(expression));
  const criticalPoints = sampleCriticalPoints(expression, evaluate, grid, maxRefinedCount);
  return listRuns(evaluate, grid, criticalPoints)
    .map((run, index) => buildSegment(run, evaluate, grid, index <= maxRefinedCount))
    .filter(segment => segment.points.length > 0);
}
