import { RefusalException } from '../refusal';

/** Bounds the cost of exact arithmetic. It is about 1,230 decimal digits. */
const MAX_INTEGER = 1n << 4096n;
/** Enough digits for the decimal-to-double conversion to round correctly. */
const QUOTIENT_DIGIT_COUNT = 40;
const QUOTIENT_GUARD_BIT_COUNT = 12;
const CHUNK_BIT_COUNT = 128;
const CHUNK_SHIFT = BigInt(CHUNK_BIT_COUNT);
const CHUNK_LIMIT = 1n << CHUNK_SHIFT;

export function getAbsoluteValue(value: bigint): bigint {
  return value < 0n ? -value : value;
}

/** The bit length of `value`, rounded up to a multiple of 4. */
export function estimateBitLength(value: bigint): number {
  // On Hermes, the time of `toString` is quadratic in the length, even for radix 16.
  let leadingBits = getAbsoluteValue(value);
  let droppedBitCount = 0;
  while (leadingBits >= CHUNK_LIMIT) {
    leadingBits >>= CHUNK_SHIFT;
    droppedBitCount += CHUNK_BIT_COUNT;
  }
  return droppedBitCount + 4 * leadingBits.toString(16).length;
}

/**
 * The quotient to within 1 + |quotient|·2^-`bitCount`. Hermes divides one bit at a time, so the
 * operands lose the bits that do not affect that accuracy.
 */
export function estimateQuotient(dividend: bigint, divisor: bigint, bitCount: number): bigint {
  const divisorLength = estimateBitLength(divisor);
  const quotientLength = Math.max(0, estimateBitLength(dividend) - divisorLength);
  const keptBitCount = bitCount + QUOTIENT_GUARD_BIT_COUNT;
  const divisorShift = BigInt(divisorLength - keptBitCount);
  const quotientShift = BigInt(Math.max(0, quotientLength - keptBitCount));
  const quotient = (dividend >> (divisorShift + quotientShift)) / (divisor >> divisorShift);
  return quotient << quotientShift;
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
  const scaledDivisor = divisor * getPowerOfTen(exponent);
  // 7e22 is halfway between two doubles, so truncating an approximation could select the other one.
  const half = getAbsoluteValue(scaledDivisor) >> 1n;
  const digits =
    (dividend * getPowerOfTen(-exponent) + (dividend < 0n ? -half : half)) / scaledDivisor;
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
