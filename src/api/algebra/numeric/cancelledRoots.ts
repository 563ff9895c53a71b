/** Finds roots in double-double arithmetic, where the terms of the residual cancel in doubles. */
import { isInDenseRange } from './grid';
import { findSignChange } from './refine';
import { isConvergent, type Residual } from './residual';

const { sign } = Math;

/** Cancelling terms leave a power of x, for which every nth point of a grid is enough. */
const POINT_STRIDE = 8;

/** The root at which the accurate residual changes sign between `start` and `end`, if it does. */
export function findAccurateRoot(
  { evaluateAccurately, classifyPoint }: Residual,
  start: number,
  end: number,
): number | undefined {
  if (sign(evaluateAccurately(start)) * sign(evaluateAccurately(end)) !== -1) return undefined;
  const root = findSignChange(evaluateAccurately, start, end);
  // Outside the dense range, the residual can also fall to 0 because a part of it underflows.
  const hasConverged = isInDenseRange(root) && isConvergent(evaluateAccurately, root, start, end);
  return hasConverged || classifyPoint(root) === 'root' ? root : undefined;
}

/** The `points` of each run of zeros in `samples`, with one more point beyond each end. */
export function listZeroRuns(points: readonly number[], samples: readonly number[]): number[][] {
  const runs: number[][] = [];
  for (let startIndex = samples.indexOf(0); startIndex >= 0;) {
    let endIndex = startIndex + 1;
    while (samples[endIndex] === 0) endIndex += 1;
    runs.push(points.slice(Math.max(startIndex - 1, 0), endIndex + 1));
    startIndex = samples.indexOf(0, endIndex);
  }
  return runs;
}

/** The roots among the ascending `points`, at which the residual in doubles may be only noise. */
export function findCancelledRoots(residual: Residual, points: readonly number[]): number[] {
  const samples = points
    .filter((_, index) => index % POINT_STRIDE === 0 || index === points.length - 1)
    .map(x => ({ x, provenSign: residual.getProvenSign(x) }))
    .filter(({ provenSign }) => provenSign !== 0);
  return samples.slice(1).flatMap((end, index) => {
    const start = samples[index];
    if (start.provenSign === end.provenSign) return [];
    return findAccurateRoot(residual, start.x, end.x) ?? [];
  });
}
