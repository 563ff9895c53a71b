import { findAccurateRoot, findCancelledRoots, listZeroRuns } from './cancelledRoots';
import { bisectBoundary, findSignChange, findMinimumNearZero, refineExtremum } from './refine';
import { isIsolatedRoot, type Residual } from './residual';

const { abs, max, sign } = Math;

/** A sample must be below a neighbour by this ratio to be a local minimum rather than noise. */
const MIN_PROMINENCE_RATIO = 1 + 1e-12;
/** A root with a larger estimated relative error is refined in double-double arithmetic. */
const ROOT_TOLERANCE = 1e-12;

/** A point that needs a finer grid around it, out to `start` and `end`. */
export interface Feature {
  /** `noise` is a sign change that only rounding causes. */
  kind: 'root' | 'singularity' | 'noise';
  x: number;
  start: number;
  end: number;
}

type FoundPoint = Pick<Feature, 'kind' | 'x'>;

function refineRoot(residual: Residual, x: number, start: number, end: number): number {
  const slope = (residual.evaluate(end) - residual.evaluate(start)) / (end - start);
  const isAccurate = abs(residual.evaluateAccurately(x)) <= ROOT_TOLERANCE * abs(slope * x);
  return isAccurate ? x : (findAccurateRoot(residual, start, end) ?? x);
}

function resolveSignChange(residual: Residual, start: number, end: number): FoundPoint[] {
  const { evaluate } = residual;
  const x = findSignChange(evaluate, start, end);
  if (isIsolatedRoot(residual, x, start, end)) {
    return [{ kind: 'root', x: refineRoot(residual, x, start, end) }];
  }
  const isConverging = abs(evaluate(x)) <= Math.min(abs(evaluate(start)), abs(evaluate(end)));
  if (!isConverging) return [{ kind: 'singularity', x }];

  // Cancellation in doubles may have moved or invented the sign change.
  const root = findAccurateRoot(residual, start, end);
  if (root === undefined) return [{ kind: 'noise', x }];
  // A wide error bound makes `evaluateAccurately` 0 on an interval, in which `x` is more precise.
  return [{ kind: 'root', x: residual.evaluateAccurately(x) === 0 ? x : root }];
}

/** Finds a double root, or two close roots, where the residual approaches 0 and turns back. */
function resolveMinimum(residual: Residual, bracket: readonly number[]): FoundPoint[] {
  const { evaluate } = residual;
  const [start, , end] = bracket;
  const outerSign = sign(evaluate(start));
  const minimum = findMinimumNearZero(x => outerSign * evaluate(x), bracket);
  if (minimum === undefined) return [];

  const candidates = [refineExtremum(evaluate, minimum), minimum];
  const doubleRoot = candidates.find(x => isIsolatedRoot(residual, x, start, end));
  if (doubleRoot !== undefined) return [{ kind: 'root', x: doubleRoot }];
  if (outerSign * evaluate(minimum) >= 0) return [];
  return [
    ...resolveSignChange(residual, start, minimum),
    ...resolveSignChange(residual, minimum, end),
  ];
}

function resolveDomainEdge(residual: Residual, inside: number, outside: number): FoundPoint[] {
  const [x] = bisectBoundary(point => !Number.isNaN(residual.evaluate(point)), inside, outside);
  return [{ kind: isIsolatedRoot(residual, x) ? 'root' : 'singularity', x }];
}

/** Replaces the `noise` among `features`, and the zeros among `samples`, with the roots they hide. */
function replaceNoise(
  residual: Residual,
  features: Feature[],
  points: readonly number[],
  samples: readonly number[],
): Feature[] {
  const reliableFeatures = features.filter(feature => feature.kind !== 'noise');
  const hasNoise = reliableFeatures.length < features.length;
  const roots = (hasNoise ? [points] : listZeroRuns(points, samples)).flatMap(noisyPoints =>
    findCancelledRoots(residual, noisyPoints),
  );
  return reliableFeatures.concat(roots.map(x => ({ kind: 'root', x, start: x, end: x })));
}

/** Finds the roots, poles and domain edges that the ascending `points` reveal, within the budget. */
export function scanGrid(residual: Residual, points: readonly number[]): Feature[] {
  const { budget } = residual;
  if (budget.remainingWork <= 0) return [];
  const samples = points.map(residual.sample);
  const lastIndex = points.length - 1;
  const features: Feature[] = [];
  const addFeatures = (found: FoundPoint[], firstIndex: number, endIndex: number): void => {
    const start = points[max(firstIndex - 1, 0)];
    const end = points[Math.min(endIndex + 1, lastIndex)];
    features.push(...found.map(point => ({ ...point, start, end })));
  };

  // Zero samples are skipped, so a run of them is one root between its non-zero neighbours.
  let previousIndex = samples.findIndex(sample => sample !== 0);
  for (let index = previousIndex + 1; index <= lastIndex && budget.remainingWork > 0; index += 1) {
    const sample = samples[index];
    if (sample === 0) continue;
    const previous = samples[previousIndex];
    const start = points[previousIndex];
    const end = points[index];
    const hasSameSign = sample > 0 ? previous > 0 : sample < 0 && previous < 0;

    if (start < 0 && end > 0 && residual.classifyPoint(0) === 'root') {
      addFeatures([{ kind: 'root', x: 0 }], previousIndex, index);
    } else if (hasSameSign && index - previousIndex > 1) {
      const middle = points[Math.floor((previousIndex + index) / 2)];
      addFeatures(resolveMinimum(residual, [start, middle, end]), previousIndex, index);
    } else if (hasSameSign) {
      const previousRatio = previous / sample;
      const nextRatio = index < lastIndex ? samples[index + 1] / sample : 0;
      if (
        previousRatio > 1 &&
        nextRatio >= 1 &&
        max(previousRatio, nextRatio) > MIN_PROMINENCE_RATIO
      ) {
        const bracket = [start, end, points[index + 1]];
        addFeatures(resolveMinimum(residual, bracket), previousIndex, index + 1);
      }
    } else if (sign(previous) === -sign(sample)) {
      addFeatures(resolveSignChange(residual, start, end), previousIndex, index);
    } else if (index - previousIndex === 1 && Number.isFinite(previous)) {
      addFeatures(resolveDomainEdge(residual, start, end), previousIndex, index);
    } else if (index - previousIndex === 1 && Number.isFinite(sample)) {
      addFeatures(resolveDomainEdge(residual, end, start), previousIndex, index);
    }
    previousIndex = index;
  }
  return replaceNoise(residual, features, points, samples);
}

export function listRoots(features: readonly Feature[]): number[] {
  return features.filter(feature => feature.kind === 'root').map(feature => feature.x);
}
