import type { RealFunction } from '../expression';
import { findBoundary } from './grid';
import type { PlotPoint } from './types';

export interface Edge {
  /** The points that extend a line, in order towards the edge. */
  points: PlotPoint[];
  /** The curve diverges, so `points` stops short of the edge. */
  isPole: boolean;
}

const APPROACH_RATIO = 4;
const MAX_APPROACH_COUNT = 16;
/** The curve converges once its variation falls to this fraction of the largest variation seen… */
const CONVERGED_VARIATION_RATIO = 1e-3;
/** …or to this fraction of its value, below which cancellation noise can dominate. */
const NEGLIGIBLE_RELATIVE_VARIATION = 1e-6;
/** Within this relative distance of a double root, a polynomial evaluates to rounding noise. */
const CANCELLATION_RADIUS = 1e-7;

/** An edge value further than this many times the last change in y indicates divergence. */
const MAX_EDGE_EXTRAPOLATION = 4;
const ADJACENT_FRACTION = 1e-10;
/** As a fraction of the step, the closest that a line comes to a pole. */
export const POLE_CLEARANCE = 1 / 64;
/** The distances from an edge, as fractions of the step, of the points added beside it. */
const EDGE_OFFSETS = [1 / 8, POLE_CLEARANCE, 0];

/**
 * Approaches `x` from both sides. Returns the common limit, or NaN at a pole, a jump or an edge of
 * the domain. `evaluate(x)` itself is not used, because 0/0 there may be any rounding noise.
 */
export function findLimit(evaluate: RealFunction, x: number, step: number): number {
  let offset = step;
  let outerLeft = evaluate(x - offset);
  let outerRight = evaluate(x + offset);
  let maxVariation = 0;
  let previousVariation = 0;
  for (let iteration = 0; iteration < MAX_APPROACH_COUNT; iteration++) {
    offset /= APPROACH_RATIO;
    const left = evaluate(x - offset);
    const right = evaluate(x + offset);
    const variation =
      Math.max(outerLeft, left, right, outerRight) - Math.min(outerLeft, left, right, outerRight);
    // Growth that stops abruptly is a denominator at its rounding floor, not convergence.
    const hasSaturated = variation === 0 && previousVariation > 0;
    if (hasSaturated && offset < CANCELLATION_RADIUS * Math.abs(x)) return NaN;
    if (Number.isFinite(variation)) {
      maxVariation = Math.max(maxVariation, variation);
      const tolerance = Math.max(
        CONVERGED_VARIATION_RATIO * maxVariation,
        NEGLIGIBLE_RELATIVE_VARIATION * Math.abs(left),
      );
      if (variation <= tolerance) return left + (right - left) / 2;
    }
    previousVariation = variation;
    outerLeft = left;
    outerRight = right;
  }
  return NaN;
}

function sampleEdge(evaluate: RealFunction, insideX: number, edgeX: number, step: number): Edge {
  const direction = Math.sign(edgeX - insideX);
  const [far, near, edge] = EDGE_OFFSETS.map(fraction => {
    const x = edgeX - direction * fraction * step;
    return { x, y: evaluate(x) };
  });
  const isPole = Math.abs(edge.y - near.y) > MAX_EDGE_EXTRAPOLATION * Math.abs(near.y - far.y);
  const points = (isPole ? [far, near] : [far, near, edge]).filter(
    ({ x, y }) => direction * (x - insideX) > 0 && Number.isFinite(y),
  );
  return { points, isPole };
}

/** Extends a line from `insideX` towards the non-finite point at `outsideX`. */
export function approachEdge(
  evaluate: RealFunction,
  insideX: number,
  outsideX: number,
  step: number,
): Edge {
  const isInDomain = (x: number): boolean => Number.isFinite(evaluate(x));
  // Most breaks are poles at `outsideX` itself, which need no search.
  const adjacentX = outsideX + (insideX - outsideX) * ADJACENT_FRACTION;
  const adjacentEdge = sampleEdge(evaluate, insideX, adjacentX, step);
  if (adjacentEdge.isPole && isInDomain(adjacentX)) return adjacentEdge;
  return sampleEdge(evaluate, insideX, findBoundary(isInDomain, insideX, outsideX), step);
}
