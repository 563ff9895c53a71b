import type { FunctionName } from '../../expression';
import {
  addEstimates,
  cancelResidue,
  createEstimate,
  createExact,
  createInput,
  divideEstimates,
  type Estimate,
  MAX_ROUNDING_TOLERANCE,
  MIN_NORMAL,
  multiplyEstimates,
  negateEstimate,
  NOT_REAL,
  subtractEstimates,
  UNDEFINED,
  UNDERFLOW,
} from './arithmetic';
import { estimateSeries, isSeriesArgument } from './series';

const { abs, cos, max, min, sin, sqrt } = Math;
const { EPSILON } = Number;

const ONE = createExact(1);
const TWO = createExact(2);
const UNIT_INTERVAL: Estimate = { value: 0, low: 0, error: 1 };
/** Below this argument, exp and cos are computed as 1 plus an accurate small part. */
const SMALL_ARGUMENT = 0.5;
const MAX_MULTIPLIED_EXPONENT = 64;

/** For a `value` from the math library, which is accurate to one ulp. */
function createRounded(value: number, correction: number, error: number): Estimate {
  return createEstimate(value, correction, error + EPSILON * abs(value));
}

function estimateSquareRoot(argument: Estimate): Estimate {
  const { value, error } = argument;
  if (value < 0) return NOT_REAL;
  if (argument === UNDERFLOW) return UNDERFLOW;
  if (value === 0) return createEstimate(0, 0, sqrt(error));
  const root = sqrt(value);
  const square = multiplyEstimates(createExact(root), createExact(root));
  const correction = (value - square.value - square.low + argument.low) / (2 * root);
  return createEstimate(root, correction, error / (root + sqrt(max(value - error, 0))));
}

function estimateExponential(argument: Estimate): Estimate {
  const { value, low, error } = argument;
  if (isSeriesArgument(value, error)) return addEstimates(ONE, estimateSeries('expm1', argument));
  const power = Math.exp(value);
  if (abs(power) < MIN_NORMAL) return UNDERFLOW;
  const powerError = power * Math.expm1(error);
  return abs(value) < SMALL_ARGUMENT
    ? createEstimate(1, Math.expm1(value), powerError)
    : createRounded(power, power * low, powerError);
}

function estimateLogarithm(
  argument: Estimate,
  getLogarithm: (value: number) => number,
  slopeAtOne: Estimate,
): Estimate {
  const { value, low, error } = argument;
  if (isSeriesArgument(value - 1, error)) {
    return multiplyEstimates(slopeAtOne, estimateSeries('log1p', subtractEstimates(argument, ONE)));
  }
  if (value <= 0) return value === 0 ? UNDEFINED : NOT_REAL;
  const naturalError = error < value ? -Math.log1p(-error / value) : Infinity;
  const correction = (slopeAtOne.value * low) / value;
  return cancelResidue(
    createRounded(getLogarithm(value), correction, slopeAtOne.value * naturalError),
    1,
  );
}

function estimateSinusoid(angle: Estimate, value: number, slope: number): Estimate {
  if (angle.error > 1 && Number.isFinite(angle.value)) return UNIT_INTERVAL;
  const error = (abs(slope) + angle.error / 2) * angle.error;
  return cancelResidue(createRounded(value, slope * angle.low, error), min(abs(angle.value), 1));
}

function estimateSine(angle: Estimate): Estimate {
  if (angle === UNDERFLOW) return angle;
  if (isSeriesArgument(angle.value, angle.error)) return estimateSeries('sin', angle);
  return estimateSinusoid(angle, sin(angle.value), cos(angle.value));
}

function estimateCosine(angle: Estimate): Estimate {
  const { value, error } = angle;
  if (isSeriesArgument(value, error)) {
    const halfSine = estimateSine(divideEstimates(angle, TWO));
    return subtractEstimates(ONE, multiplyEstimates(TWO, multiplyEstimates(halfSine, halfSine)));
  }
  return abs(value) < SMALL_ARGUMENT
    ? createEstimate(1, -2 * sin(value / 2) ** 2, (abs(value) + error / 2) * error)
    : estimateSinusoid(angle, cos(value), -sin(value));
}

function estimateMagnitude(argument: Estimate): Estimate {
  return argument.value < 0 ? negateEstimate(argument) : argument;
}

/** asin and acos as atan2 of `ratio` and √(1 − ratio²), which stays accurate next to ±1. */
function estimateAngle(ratio: Estimate, name: 'asin' | 'acos'): Estimate {
  if (name === 'asin' && isSeriesArgument(ratio.value, ratio.error))
    return estimateSeries(name, ratio);
  const complement = estimateSquareRoot(subtractEstimates(ONE, multiplyEstimates(ratio, ratio)));
  if (complement === NOT_REAL) return NOT_REAL;
  const [sine, cosine] = name === 'asin' ? [ratio, complement] : [complement, ratio];
  return createRounded(
    Math.atan2(sine.value, cosine.value),
    cosine.value * sine.low - sine.value * cosine.low,
    abs(cosine.value) * sine.error + abs(sine.value) * cosine.error,
  );
}

function estimateArctangent(ratio: Estimate): Estimate {
  const { value, low, error } = ratio;
  if (isSeriesArgument(value, error)) return estimateSeries('atan', ratio);
  const maxSlope = 1 / (1 + max(abs(value) - error, 0) ** 2);
  return createRounded(Math.atan(value), maxSlope * low, maxSlope * error);
}

export const FUNCTION_ESTIMATORS: Record<FunctionName, (argument: Estimate) => Estimate> = {
  sin: estimateSine,
  cos: estimateCosine,
  tan: angle => divideEstimates(estimateSine(angle), estimateCosine(angle)),
  asin: ratio => (ratio === UNDERFLOW ? ratio : estimateAngle(ratio, 'asin')),
  acos: ratio => estimateAngle(ratio, 'acos'),
  atan: ratio => (ratio === UNDERFLOW ? ratio : estimateArctangent(ratio)),
  exp: estimateExponential,
  ln: argument => estimateLogarithm(argument, Math.log, ONE),
  log: argument => estimateLogarithm(argument, Math.log10, createInput(Math.LOG10E)),
  sqrt: estimateSquareRoot,
  abs: estimateMagnitude,
};

function estimateIntegerPower(base: Estimate, exponent: number): Estimate {
  if (exponent < 0) return divideEstimates(ONE, estimateIntegerPower(base, -exponent));
  if (exponent <= 1) return exponent === 0 ? ONE : base;
  const evenPower = estimateIntegerPower(multiplyEstimates(base, base), Math.floor(exponent / 2));
  return exponent % 2 === 0 ? evenPower : multiplyEstimates(evenPower, base);
}

/** A negative `base` needs an integer `exponent`. */
export function estimatePower(base: Estimate, exponent: Estimate): Estimate {
  if (base.value === 0 && exponent.value <= 0) return UNDEFINED;
  const isInteger = Number.isInteger(exponent.value) && abs(exponent.low % 1) <= exponent.error;
  const isPrecise = exponent.error < MAX_ROUNDING_TOLERANCE;
  if (isPrecise) {
    if (exponent.value === 0.5) return estimateSquareRoot(base);
    if (isInteger && abs(exponent.value) <= MAX_MULTIPLIED_EXPONENT) {
      return estimateIntegerPower(base, exponent.value);
    }
  }
  if (base.value < 0 && !(isInteger && isPrecise)) return NOT_REAL;
  if (base.value === 0) {
    return base === UNDERFLOW ? base : createEstimate(0, 0, base.error ** exponent.value);
  }

  const baseLogarithm = FUNCTION_ESTIMATORS.ln(estimateMagnitude(base));
  const logarithm = multiplyEstimates(exponent, baseLogarithm);
  const power = base.value ** exponent.value;
  if (abs(power) < MIN_NORMAL) return UNDERFLOW;
  if (power > 0 && abs(logarithm.value) < SMALL_ARGUMENT) return estimateExponential(logarithm);
  const correction = (exponent.value * base.low) / base.value + exponent.low * baseLogarithm.value;
  const error = abs(power) * Math.expm1(logarithm.error);
  return createRounded(power, power * Math.expm1(correction), error);
}
