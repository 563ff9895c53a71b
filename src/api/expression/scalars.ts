import type { BinaryOperator, Expression, FunctionName } from './types';

export type RealFunction = (x: number) => number;

const { abs, cbrt, cos, pow, sin } = Math;

/** An angle within this relative distance of a non-zero multiple of π/2 is that multiple. */
const ANGLE_TOLERANCE = 3 * Number.EPSILON;
/** Above this magnitude the tolerance would cover a noticeable part of each period. */
const MAX_EXACT_ANGLE = 1e9;
/** A value outside these bounds cannot pass `isResidue`, which saves the call in most cases. */
const MAX_RESIDUE = ANGLE_TOLERANCE * MAX_EXACT_ANGLE;
const MIN_RESIDUE = -MAX_RESIDUE;

/** Beside one of its zeros, the `value` of sin, cos, tan or cot is the distance to that zero. */
function isResidue(value: number, angle: number): boolean {
  return abs(value) < ANGLE_TOLERANCE * abs(angle) && abs(angle) < MAX_EXACT_ANGLE;
}

function createExactAtZeros(evaluate: RealFunction): RealFunction {
  return angle => {
    const value = evaluate(angle);
    return value < MAX_RESIDUE && value > MIN_RESIDUE && isResidue(value, angle) ? 0 : value;
  };
}

function evaluateTangent(angle: number): number {
  // In some C libraries, Math.tan is 400 times slower beside a zero or a pole.
  const tangent = sin(angle) / cos(angle);
  const isNearerPole = tangent > 1 || tangent < -1;
  const value = isNearerPole ? 1 / tangent : tangent;
  if (value > MAX_RESIDUE || value < MIN_RESIDUE || !isResidue(value, angle)) return tangent;
  return isNearerPole ? Infinity : 0;
}

/** NaN outside a function's domain. sin π and cos π/2 are 0, and tan π/2 is Infinity. */
export const FUNCTIONS: Readonly<Record<FunctionName, RealFunction>> = {
  sin: createExactAtZeros(sin),
  cos: createExactAtZeros(cos),
  tan: evaluateTangent,
  asin: Math.asin,
  acos: Math.acos,
  atan: Math.atan,
  exp: Math.exp,
  ln: Math.log,
  log: Math.log10,
  sqrt: Math.sqrt,
  abs,
};

/** IEEE 754 arithmetic. A negative base to a fraction is NaN here; see `findOddRootPower`. */
export function applyOperator(operator: BinaryOperator, left: number, right: number): number {
  switch (operator) {
    case '+':
      return left + right;
    case '-':
      return left - right;
    case '*':
      return left * right;
    case '/':
      return left / right;
    case '^':
      return pow(left, right);
  }
}

function findLiteralInteger(expression: Expression): number | undefined {
  if (expression.type === 'negation') {
    const value = findLiteralInteger(expression.operand);
    return value === undefined ? undefined : -value;
  }
  const isInteger = expression.type === 'number' && Number.isSafeInteger(expression.value);
  return isInteger ? expression.value : undefined;
}

/** The literal fraction that `exponent` spells, if its reduced denominator is odd. */
export function findOddDenominatorFraction(
  exponent: Expression,
): { numerator: number; denominator: number } | undefined {
  if (exponent.type === 'negation') {
    const fraction = findOddDenominatorFraction(exponent.operand);
    return fraction && { ...fraction, numerator: -fraction.numerator };
  }
  if (exponent.type !== 'binary' || exponent.operator !== '/') return undefined;
  let numerator = findLiteralInteger(exponent.left);
  let denominator = findLiteralInteger(exponent.right);
  if (numerator === undefined || !denominator) return undefined;
  while (numerator % 2 === 0 && denominator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  if (denominator % 2 === 0) return undefined;
  return { numerator: numerator * Math.sign(denominator), denominator: abs(denominator) };
}

/**
 * If `exponent` is a literal fraction with an odd denominator, returns the function that raises a
 * base of either sign to it: (-8)^(1/3) is -2.
 */
export function findOddRootPower(exponent: Expression): RealFunction | undefined {
  const fraction = findOddDenominatorFraction(exponent);
  if (!fraction) return undefined;
  const { numerator, denominator } = fraction;
  if (denominator === 3) return base => pow(cbrt(base), numerator);
  const negativeBaseSign = numerator % 2 === 0 ? 1 : -1;
  const power = numerator / denominator;
  return base => (base < 0 ? negativeBaseSign * pow(-base, power) : pow(base, power));
}
