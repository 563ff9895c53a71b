import { type Expression, removeRoundingResidue } from '../../expression';
import { filterNodes } from '../structure';

/** The number `mantissa` × 10^`exponent`. */
export interface Decimal {
  mantissa: bigint;
  exponent: number;
}

const PLAIN_LITERAL = /\d*[.,]?\d+(?:e[+-]?\d+)?/gi;
/** A double preserves every decimal of up to 15 significant digits. */
const LONG_DIGIT_SEQUENCE = /[\d.,]{16}/;
const SHORT_DIGIT_COUNT = 12;

function parseDecimal(literal: string): Decimal {
  const [digits, exponent = '0'] = literal.split(/e/i);
  const [integerDigits, fractionDigits = ''] = digits.split(/[.,]/);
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

/**
 * Recovers the digits that the parser rounded away, by pairing each number node of `expression`
 * with the next literal of `text` that rounds to its value.
 */
export function readLongLiterals(text: string, expression: Expression): Map<Expression, Decimal> {
  const decimals = new Map<Expression, Decimal>();
  if (!LONG_DIGIT_SEQUENCE.test(text)) return decimals;
  const nodes = filterNodes(expression, node => node.type === 'number' && node.value !== 0);
  for (const literal of text.match(PLAIN_LITERAL) ?? []) {
    const value = Number(literal.replace(',', '.'));
    const match = nodes.find(
      node => node.type === 'number' && node.value === value && !decimals.has(node),
    );
    if (match) decimals.set(match, parseDecimal(literal));
  }
  return decimals;
}
