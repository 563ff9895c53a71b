/** Refines an estimate in doubles to the full `precision`, by Newton's method with a line search. */
import { estimateSmallestRoot } from './estimateSmallestRoot';
import {
  addComplex,
  type Complex,
  divideComplex,
  evaluatePolynomial,
  getEvaluationError,
  getNorm,
  getSquaredModulus,
  subtractComplex,
} from './fixedPoint';
import { differentiatePolynomial, getDegree, type Polynomial } from './polynomial';

const MAX_ITERATION_COUNT = 60;
const FIRST_STEP_BIT_COUNT = 64;
/** In units of the last place. */
const MIN_STEP_NORM = 4n;
/** A step towards a cluster divides |p|² by 7 to 16. A far larger ratio marks a simple root. */
const SIMPLE_ROOT_RATIO = 256n;

interface Sample {
  point: Complex;
  value: Complex;
  squaredModulus: bigint;
}

/** The coefficients of n!·p(`center` + x), where n is the degree. The factor avoids divisions. */
function listTaylorCoefficients(
  polynomial: Polynomial,
  center: Complex,
  precision: bigint,
): Complex[] {
  const degree = getDegree(polynomial);
  const derivatives = [polynomial];
  for (let order = 0; order < degree; order += 1) {
    derivatives.push(differentiatePolynomial(derivatives[order]));
  }
  const coefficients: Complex[] = [];
  let factor = 1n;
  for (let order = degree; order >= 0; order -= 1) {
    const { real, imaginary } = evaluatePolynomial(derivatives[order], center, precision);
    coefficients.unshift({ real: real * factor, imaginary: imaginary * factor });
    factor *= BigInt(order);
  }
  return coefficients;
}

/** One of the smallest roots of a `polynomial` in fixed point. The caller must verify its accuracy. */
export function approximateSmallRoot(polynomial: Polynomial, precision: bigint): Complex {
  const degree = getDegree(polynomial);
  const derivative = differentiatePolynomial(polynomial);

  function samplePoint(point: Complex): Sample {
    const value = evaluatePolynomial(polynomial, point, precision);
    return { point, value, squaredModulus: getSquaredModulus(value) };
  }

  /** Repeats `step` while |p| falls, because a cluster of m roots is m Newton steps away. */
  function searchLine(start: Sample, step: Complex): Sample | undefined {
    let best = start;
    for (let stepCount = 0; stepCount < degree; stepCount += 1) {
      const next = samplePoint(subtractComplex(best.point, step));
      if (next.squaredModulus >= best.squaredModulus) break;
      if (best === start && next.squaredModulus * SIMPLE_ROOT_RATIO < start.squaredModulus)
        return next;
      best = next;
    }
    return best === start ? undefined : best;
  }

  /** Inside a cluster a Newton step overshoots, but doubles resolve the roots relative to `start`. */
  function searchCluster(start: Sample): Sample | undefined {
    const taylorCoefficients = listTaylorCoefficients(polynomial, start.point, precision);
    const offset = estimateSmallestRoot(taylorCoefficients, precision);
    const next = samplePoint(addComplex(start.point, offset));
    return next.squaredModulus < start.squaredModulus ? next : undefined;
  }

  /** Returns undefined once `precision` allows no further progress. */
  function findLowerSample(start: Sample, stepBitCount: number): Sample | undefined {
    if (getNorm(start.value) <= getEvaluationError(degree, start.point, precision))
      return undefined;
    const slope = evaluatePolynomial(derivative, start.point, precision);
    if (getNorm(slope) === 0n) return searchCluster(start);
    const step = divideComplex(start.value, slope, precision, stepBitCount);
    if (getNorm(step) <= MIN_STEP_NORM) return undefined;
    return searchLine(start, step) ?? searchCluster(start);
  }

  const coefficients = polynomial.map(real => ({ real, imaginary: 0n }));
  let current = samplePoint(estimateSmallestRoot(coefficients, precision));
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    // A Newton step at most doubles the number of accurate bits.
    const stepBitCount = Math.min(FIRST_STEP_BIT_COUNT * 2 ** iteration, Number(precision) / 2);
    const next = findLowerSample(current, stepBitCount);
    if (!next) break;
    current = next;
  }
  return current.point;
}
