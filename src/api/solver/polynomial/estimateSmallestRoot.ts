/**
 * Newton's method in doubles, damped so that every step lowers |p|, which has no local minimum
 * other than the roots. The unknown is scaled so that the smallest root is near the unit circle and
 * the constant term is the largest. Coefficients of any magnitude then fit in doubles.
 */
import { estimateBitLength } from '../exact/integers';
import { type Complex, getNorm } from './fixedPoint';

const MAX_EVALUATION_COUNT = 200;
/** The bits kept between BigInt and doubles. On Hermes 0.12, `Number(value)` is wrong from 2^63. */
const CONVERSION_BIT_COUNT = 60;
/** In radians. The golden angle, whose multiples never repeat a direction. */
const ROTATION_ANGLE = Math.PI * (3 - Math.sqrt(5));
const DAMPING_FACTOR = 0.7;

interface Sample {
  point: Complex<number>;
  modulus: number;
  roundingError: number;
  /** The Newton step −p/p′, in polar form. */
  stepLength: number;
  stepAngle: number;
}

/** Evaluates p and p′ by Horner's rule. `coefficients` starts with the constant term. */
function samplePoint(coefficients: readonly Complex<number>[], point: Complex<number>): Sample {
  const { real, imaginary } = point;
  const pointModulus = Math.hypot(real, imaginary);
  let valueReal = 0;
  let valueImaginary = 0;
  let slopeReal = 0;
  let slopeImaginary = 0;
  let partialSumBound = 0;
  for (let power = coefficients.length - 1; power >= 0; power -= 1) {
    const nextSlopeReal = slopeReal * real - slopeImaginary * imaginary + valueReal;
    slopeImaginary = slopeReal * imaginary + slopeImaginary * real + valueImaginary;
    slopeReal = nextSlopeReal;
    const nextValueReal = valueReal * real - valueImaginary * imaginary + coefficients[power].real;
    valueImaginary = valueReal * imaginary + valueImaginary * real + coefficients[power].imaginary;
    valueReal = nextValueReal;
    partialSumBound = partialSumBound * pointModulus + Math.hypot(valueReal, valueImaginary);
  }
  const modulus = Math.hypot(valueReal, valueImaginary);
  return {
    point,
    modulus,
    roundingError: 2 * Number.EPSILON * partialSumBound,
    stepLength: modulus / Math.hypot(slopeReal, slopeImaginary),
    stepAngle: Math.atan2(-valueImaginary, -valueReal) - Math.atan2(slopeImaginary, slopeReal),
  };
}

function movePoint(point: Complex<number>, length: number, angle: number): Complex<number> {
  return {
    real: point.real + length * Math.cos(angle),
    imaginary: point.imaginary + length * Math.sin(angle),
  };
}

/** Descends from a non-real point of modulus `startModulus`. A step at most doubles the modulus. */
function descendToRoot(
  coefficients: readonly Complex<number>[],
  startModulus: number,
): Complex<number> {
  const start = movePoint({ real: 0, imaginary: 0 }, startModulus, ROTATION_ANGLE);
  let best = samplePoint(coefficients, start);
  let failureCount = 0;
  for (let count = 0; count < MAX_EVALUATION_COUNT && best.modulus > best.roundingError; count++) {
    // Near a saddle point the Newton step overshoots, so failed steps spiral inwards.
    const maxLength = Math.max(startModulus, Math.hypot(best.point.real, best.point.imaginary));
    const length = Math.min(best.stepLength, maxLength) * DAMPING_FACTOR ** failureCount;
    const angle = best.stepAngle + ROTATION_ANGLE * failureCount;
    const next = samplePoint(coefficients, movePoint(best.point, length, angle));
    if (next.modulus < best.modulus) {
      best = next;
      failureCount = 0;
    } else {
      failureCount += 1;
    }
  }
  // The caller refines a real point in half as many operations.
  const projection = samplePoint(coefficients, { real: best.point.real, imaginary: 0 });
  return projection.modulus <= projection.roundingError ? projection.point : best.point;
}

/**
 * One of the smallest roots, in fixed point, as accurate as doubles allow. `coefficients` starts
 * with the constant term.
 */
export function estimateSmallestRoot(coefficients: readonly Complex[], precision: bigint): Complex {
  const bitLengths = coefficients.map(getNorm).map(estimateBitLength);
  // The minimum of |a₀/aₖ|^(1/k) is near the modulus of the smallest root.
  const logModulus = Math.min(
    ...bitLengths.slice(1).map((length, index) => (bitLengths[0] - length) / (index + 1)),
  );
  const exponent = Math.floor(logModulus);
  const scaledCoefficients = coefficients.map(({ real, imaginary }, power) => {
    const shift = BigInt(bitLengths[power] - CONVERSION_BIT_COUNT);
    const scale = 2 ** (bitLengths[power] - bitLengths[0] + exponent * power);
    return { real: Number(real >> shift) * scale, imaginary: Number(imaginary >> shift) * scale };
  });
  const root = descendToRoot(scaledCoefficients, 2 ** (logModulus - exponent));
  const convertPart = (part: number): bigint =>
    BigInt(Math.round(part * 2 ** CONVERSION_BIT_COUNT)) <<
    (precision + BigInt(exponent - CONVERSION_BIT_COUNT));
  return { real: convertPart(root.real), imaginary: convertPart(root.imaginary) };
}
