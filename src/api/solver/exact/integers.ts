import { RefusalException } from '../refusal';

/** Bounds the cost of exact arithmetic. It is about 1,230 decimal digits. */
const MAX_INTEGER = 1n << 4096n;
/** Enough digits for the decimal-to-double conversion to round correctly. */
const QUOTIENT_DIGIT_COUNT = 40;

export function getAbsoluteValue(value: bigint): bigint {
  return value < 0n ? -value : value;
}

/** The bit length of `value`, rounded up to a multiple of 4. */
export function estimateBitLength(value: bigint): number {
  return 4 * getAbsoluteValue(value).toString(16).length;
}

/** 10^`exponent`, or 1 if `exponent` is negative. */
export function getPowerOfTen(exponent: number): bigint {
  return BigInt('1'.padEnd(exponent + 1, '0'));
}

export function findIntegerGcd(left: bigint, right: bigint): bigint {
  let dividend = left;
  let divisor = right;
  while (divisor !== 0n) {
    const remainder = dividend % divisor;
    dividend = divisor;
    divisor = remainder;
  }
  return getAbsoluteValue(dividend);
}

export function assertWithinSizeLimit(value: bigint): void {
  if (getAbsoluteValue(value) > MAX_INTEGER) throw new RefusalException('too-many-digits');
}

/** The double nearest to the quotient, which is 0 or an infinity outside the range of doubles. */
export function divideToDouble(dividend: bigint, divisor: bigint): number {
  const bitLengthDifference = estimateBitLength(dividend) - estimateBitLength(divisor);
  const exponent = Math.round(bitLengthDifference * Math.log10(2)) - QUOTIENT_DIGIT_COUNT;
  const digits = (dividend * getPowerOfTen(-exponent)) / (divisor * getPowerOfTen(exponent));
  // Adding 0 turns -0 into 0.
  return Number(`${digits}e${exponent}`) + 0;
}

/** As `divideToDouble`, but throws RefusalException if the quotient overflows or underflows. */
export function divideWithinRange(dividend: bigint, divisor: bigint): number {
  const quotient = divideToDouble(dividend, divisor);
  if (!Number.isFinite(quotient) || (quotient === 0 && dividend !== 0n)) {
    throw new RefusalException('result-out-of-range');
  }
  return quotient;
}
