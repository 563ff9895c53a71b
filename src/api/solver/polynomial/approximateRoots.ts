/**
 * Newton's method with a line search on |p|, which has no local minimum other than the roots. Each
 * root is divided out, roughly from the smallest to the largest.
 */
import { estimateBitLength } from '../exact/integers';
import {
  addComplex,
  type Complex,
  divideComplex,
  evaluatePolynomial,
  getEvaluationError,
  getNorm,
  getSquaredModulus,
  listDerivativeCoefficients,
  multiplyComplex,
  scaleComplex,
  subtractComplex,
} from './fixedPoint';

const MAX_ITERATION_COUNT = 60;
const MAX_SPIRAL_STEP_COUNT = 40;
/** In units of the last place. */
const MIN_STEP_NORM = 4n;
/** In hundredths: shrinks to 0.8 and rotates by the golden angle, so that no direction repeats. */
const SPIRAL_FACTOR: Complex = { real: -59n, imaginary: 54n };

interface Sample {
  point: Complex;
  value: Complex;
  squaredModulus: bigint;
}

function advanceSpiral(offset: Complex): Complex {
  return scaleComplex(multiplyComplex(offset, SPIRAL_FACTOR, 0n), 1n, 100n);
}

/** Divides by x − `point`. Returns the remainder, followed by the coefficients of the quotient. */
function divideSynthetically(
  coefficients: readonly Complex[],
  point: Complex,
  precision: bigint,
): Complex[] {
  const result = [...coefficients];
  for (let power = result.length - 2; power >= 0; power -= 1) {
    result[power] = addComplex(result[power], multiplyComplex(result[power + 1], point, precision));
  }
  return result;
}

function listTaylorCoefficients(
  coefficients: readonly Complex[],
  center: Complex,
  precision: bigint,
): Complex[] {
  if (coefficients.length === 0) return [];
  const [remainder, ...quotient] = divideSynthetically(coefficients, center, precision);
  return [remainder, ...listTaylorCoefficients(quotient, center, precision)];
}

/** A non-real number whose modulus, the minimum of |a₀/aₖ|^(1/k), is near the smallest root's. */
function estimateSmallestRoot(coefficients: readonly Complex[], precision: bigint): Complex {
  const [constantLength, ...bitLengths] = coefficients.map(getNorm).map(estimateBitLength);
  const exponents = bitLengths.map((length, index) => (constantLength - length) / (index + 1));
  const modulus = 1n << (precision + BigInt(Math.ceil(Math.min(...exponents) + 0.5)));
  return advanceSpiral({ real: modulus, imaginary: 0n });
}

function approximateSmallRoot(coefficients: readonly Complex[], precision: bigint): Complex {
  const degree = coefficients.length - 1;
  const derivative = listDerivativeCoefficients(coefficients);

  function samplePoint(point: Complex): Sample {
    const value = evaluatePolynomial(coefficients, point, precision);
    return { point, value, squaredModulus: getSquaredModulus(value) };
  }

  /** Repeats `step` while |p| falls, because a cluster of m roots is m Newton steps away. */
  function searchLine(start: Sample, step: Complex): Sample | undefined {
    let best = start;
    for (let stepCount = 0; stepCount < degree; stepCount += 1) {
      const next = samplePoint(subtractComplex(best.point, step));
      if (next.squaredModulus >= best.squaredModulus) break;
      best = next;
    }
    return best === start ? undefined : best;
  }

  /** Leaves a saddle point, where a Newton step overshoots, from the distance of the nearest root. */
  function searchSpiral(start: Sample): Sample | undefined {
    const taylorCoefficients = listTaylorCoefficients(coefficients, start.point, precision);
    let offset = estimateSmallestRoot(taylorCoefficients, precision);
    for (let stepCount = 0; stepCount < MAX_SPIRAL_STEP_COUNT; stepCount += 1) {
      const next = samplePoint(addComplex(start.point, offset));
      if (next.squaredModulus < start.squaredModulus) return next;
      offset = advanceSpiral(offset);
    }
    return undefined;
  }

  /** Returns undefined once `precision` allows no further progress. */
  function findLowerSample(start: Sample): Sample | undefined {
    if (getNorm(start.value) <= getEvaluationError(degree, start.point, precision))
      return undefined;
    const slope = evaluatePolynomial(derivative, start.point, precision);
    if (getNorm(slope) === 0n) return searchSpiral(start);
    const step = divideComplex(start.value, slope, precision);
    if (getNorm(step) <= MIN_STEP_NORM) return undefined;
    return searchLine(start, step) ?? searchSpiral(start);
  }

  let current = samplePoint(estimateSmallestRoot(coefficients, precision));
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const next = findLowerSample(current);
    if (!next) break;
    current = next;
  }
  return current.point;
}

/** One approximation for each root. The caller must verify their accuracy. */
export function approximateRoots(coefficients: readonly Complex[], precision: bigint): Complex[] {
  if (coefficients.length < 2) return [];
  const root = approximateSmallRoot(coefficients, precision);
  const quotient = divideSynthetically(coefficients, root, precision).slice(1);
  return [root, ...approximateRoots(quotient, precision)];
}
