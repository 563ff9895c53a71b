import type { ParseErrorCause } from './parseError';
import type { AllowedSymbols } from './parseOptions';
import { normalizeSuperscript, SUPERSCRIPT_INTEGER } from './scriptCharacters';
import { matchAt } from './sourceText';
import type { Leaf } from './tokens';
import type { DecimalSeparator } from './types';

interface NumberContext {
  decimalSeparator: DecimalSeparator;
  symbols: AllowedSymbols;
  /** Directly inside `pow(…)`, a comma separates arguments. */
  isPowArgument: boolean;
  /** After `^`, a number takes no spaces and no `× 10^n`: `3^2 × 10^4` is 90000. */
  isExponent: boolean;
}

type ScannedNumber = { end: number } & ({ leaf: Leaf } | { cause: ParseErrorCause });

/** A double preserves every decimal of up to this many significant digits. */
const MAX_EXACT_DIGIT_COUNT = 15;

const MANTISSA = /(?:[\d.]|,(?=\d| *$))+/y;
const COMMALESS_MANTISSA = /[\d.]+/y;
const GROUP_SPACE = /[ '](?=\d)/y;
const EXPONENT = /e([+-]?\d+)/iy;
const SPACED_EXPONENT = / *e *([+-]?\d+)/iy;
const POWER_OF_TEN = new RegExp(
  ` *[*x] *10(?: *(?:\\^|\\*\\*) *(?:([+-]? *\\d+)(?![.,]?\\d)|\\( *([+-]? *\\d+) *\\))|(${SUPERSCRIPT_INTEGER}))`,
  'iy',
);

const UNGROUPED = /^(\d*)(?:[.,](\d*|(?:\d{3} )+\d{1,4}))?$/;
// Groups of three, or the Indian 12,34,567. The decimal separator differs from the group separator.
const GROUPED =
  /^([1-9]\d{0,2}([ '.,])(?:(?:\d{3}\2)*|(?:\d{2}(?=,)\2)+)\d{3})(?:(?!\2)[.,](\d*|(?:\d{3} )+\d{1,4}))?$/;
const TWO_READINGS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function scanMantissa(text: string, start: number, context: NumberContext): string {
  const pattern = context.isPowArgument ? COMMALESS_MANTISSA : MANTISSA;
  const digits = matchAt(pattern, text, start)?.[0] ?? '';
  const end = start + digits.length;
  return !context.isExponent && matchAt(GROUP_SPACE, text, end)
    ? digits + text[end] + scanMantissa(text, end + 1, context)
    : digits;
}

function scanExponent(
  text: string,
  start: number,
  { symbols, isExponent }: NumberContext,
): { digits: string; end: number } {
  const allowsPowerOfTen = !isExponent && symbols !== 'catalog';
  const match =
    matchAt(symbols === 'none' ? SPACED_EXPONENT : EXPONENT, text, start) ??
    (allowsPowerOfTen ? matchAt(POWER_OF_TEN, text, start) : null);
  if (!match) return { digits: '0', end: start };
  const digits = normalizeSuperscript(match[1] ?? match[2] ?? match[3]).replace(/ /g, '');
  return { digits, end: start + match[0].length };
}

/** Returns `mantissa` without grouping and with a decimal point, or undefined if it is malformed. */
function normalizeMantissa(mantissa: string): string | undefined {
  const match = UNGROUPED.exec(mantissa) ?? GROUPED.exec(mantissa);
  if (!match || !/\d/.test(mantissa)) return undefined;
  const integerAndFraction = [match[1], match[match.length - 1] ?? ''];
  return integerAndFraction.map(part => part.replace(/\D/g, '')).join('.');
}

/** Writes `integer.fraction`, whose fraction has three digits, so that it has one reading. */
function writeDecimal(integer: string, fraction: string, context: NumberContext): string {
  const separator = context.isPowArgument ? '.' : context.decimalSeparator;
  const decimal = String(Number(`${integer}.${fraction}`)).replace('.', separator);
  const isAmbiguous = separator !== context.decimalSeparator && TWO_READINGS.test(decimal);
  return isAmbiguous ? `${decimal}0` : decimal;
}

/** Reads the unsigned number at `start` of normalised `text`, with its `e` or `× 10^n` exponent. */
export function scanNumber(text: string, start: number, context: NumberContext): ScannedNumber {
  const mantissa = scanMantissa(text, start, context);
  const mantissaEnd = start + mantissa.length;
  const { digits: exponent, end } = scanExponent(text, mantissaEnd, context);
  const decimal = normalizeMantissa(mantissa);
  if (decimal === undefined) return { end, cause: { reason: 'malformed-number' } };

  const literal = `${decimal}e${exponent}`;
  const value = Number(literal);
  if (value === Infinity) return { end, cause: { reason: 'overflow' } };
  if (value === 0 && /[1-9]/.test(decimal)) return { end, cause: { reason: 'underflow' } };

  const isRounded = value !== 0 && decimal.replace('.', '').length > MAX_EXACT_DIGIT_COUNT;
  const leaf: Leaf = isRounded ? { type: 'number', value, literal } : { type: 'number', value };
  const match = TWO_READINGS.exec(mantissa);
  if (!match || match[2] === context.decimalSeparator) return { end, leaf };
  const [, integer, , fraction] = match;
  const isScientificNotation = integer.length === 1 && end > mantissaEnd;
  if (isScientificNotation) return { end, leaf };
  const groupedValue = Number(`${integer}${fraction}e${exponent}`);
  if (groupedValue === Infinity) return { end, cause: { reason: 'overflow' } };
  const suffix = text.slice(mantissaEnd, end).replace('**', '^').replace('*', '×');
  return {
    end,
    cause: {
      reason: 'ambiguous-number',
      candidates: [value, groupedValue],
      replacements: [
        writeDecimal(integer, fraction, context) + suffix,
        integer + fraction + suffix,
      ],
    },
  };
}
