import { removeRoundingResidue } from '../../expression';

/** The number `mantissa` × 10^`exponent`. */
export interface Decimal {
  mantissa: bigint;
  exponent: number;
}

const SHORT_DIGIT_COUNT = 12;

export function parseDecimal(literal: string): Decimal {
  const [digits, exponent = '0'] = literal.split('e');
  const [integerDigits, fractionDigits = ''] = digits.split('.');
  return {
    mantissa: BigInt(integerDigits + fractionDigits),
    exponent: Number(exponent) - fractionDigits.length,
  };
}

/** The shortest decimal that identifies `value`: 0.1 is exactly one tenth. */
export function convertToDecimal(value: number): Decimal {
  return parseDecimal(String(value));
}

/** Turns 0.49999999999999994 into 0.5, but keeps the last digit of √2. */
export function snapToShortDecimal(value: number): number {
  const rounded = removeRoundingResidue(value);
  return rounded === Number(value.toPrecision(SHORT_DIGIT_COUNT)) ? rounded : value;
}
