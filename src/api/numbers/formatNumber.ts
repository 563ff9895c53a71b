import { type DecimalSeparator, formatSuperscript } from '../expression';

export interface NumberFormat {
  sigFigs: number;
  decimalSeparator: DecimalSeparator;
}

interface Decimal {
  sign: '' | '-';
  /** The significant digits, without trailing zeros. */
  digits: string;
  /** The power of ten of the first digit. */
  exponent: number;
}

const MIN_PLAIN_EXPONENT = -4;
/** Full and reference values are plain below 10 to this power. */
const FULL_PLAIN_DIGIT_COUNT = 10;
/** SI style leaves up to four digits ungrouped. */
const MAX_UNGROUPED_DIGIT_COUNT = 4;
const NO_BREAK_SPACE = '\u00a0';

/** The shortest decimal digits that identify `value`. */
function splitDecimal(value: number): Decimal {
  if (!Number.isFinite(value)) throw new RangeError(`value must be finite, got ${value}`);
  const [mantissa, exponent] = Math.abs(value).toExponential().split('e');
  return {
    sign: value < 0 ? '-' : '',
    digits: mantissa.replace('.', ''),
    exponent: Number(exponent),
  };
}

/** Rounds the decimal digits half up. `toPrecision` rounds the binary value: 2.675 gives 2.67. */
function roundDecimal(decimal: Decimal, sigFigs: number): Decimal {
  const { sign, digits, exponent } = decimal;
  if (digits.length <= sigFigs) return decimal;
  const rounded = String(Number(digits.slice(0, sigFigs)) + (digits[sigFigs] >= '5' ? 1 : 0));
  return {
    sign,
    digits: rounded.replace(/0+$/, ''),
    exponent: exponent + rounded.length - sigFigs,
  };
}

function insertDecimalPoint(digits: string, integerDigitCount: number): string {
  if (integerDigitCount <= 0) return `0.${'0'.repeat(-integerDigitCount)}${digits}`;
  if (integerDigitCount >= digits.length) return digits.padEnd(integerDigitCount, '0');
  return `${digits.slice(0, integerDigitCount)}.${digits.slice(integerDigitCount)}`;
}

function printDecimal({ sign, digits, exponent }: Decimal, maxPlainDigitCount: number): string {
  return exponent >= MIN_PLAIN_EXPONENT && exponent < maxPlainDigitCount
    ? sign + insertDecimalPoint(digits, exponent + 1)
    : `${sign}${insertDecimalPoint(digits, 1)}e${exponent}`;
}

/** Rounds to `sigFigs`. Plain from 1e-4 up to 10^sigFigs, otherwise in the form `1.60218e-19`. */
export function formatNumber(value: number, { sigFigs, decimalSeparator }: NumberFormat): string {
  return printDecimal(roundDecimal(splitDecimal(value), sigFigs), sigFigs).replace(
    '.',
    decimalSeparator,
  );
}

/** Prints the fewest digits that parse back to exactly `value`. */
export function formatFullNumber(value: number, decimalSeparator: DecimalSeparator): string {
  return printDecimal(splitDecimal(value), FULL_PLAIN_DIGIT_COUNT).replace('.', decimalSeparator);
}

function groupDigits(integerDigits: string): string {
  return integerDigits.length > MAX_UNGROUPED_DIGIT_COUNT
    ? integerDigits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE)
    : integerDigits;
}

/**
 * Prints a value for a reference table, with no-break spaces. A string keeps all its digits:
 * `'6.67430e-11'` gives `6.67430 × 10⁻¹¹`, and `299792458` gives `299 792 458`.
 */
export function formatReferenceNumber(
  digits: string | number,
  decimalSeparator: DecimalSeparator,
): string {
  const text = typeof digits === 'number' ? formatFullNumber(digits, '.') : digits;
  const [mantissa, exponentText = '0'] = text.split(/e/i);
  const formattedMantissa = mantissa
    .replace(/\d+/, groupDigits)
    .replace('.', decimalSeparator)
    .replace('-', '−');
  const exponent = Number(exponentText);
  if (exponent === 0) return formattedMantissa;
  return [formattedMantissa, '×', `10${formatSuperscript(String(exponent))}`].join(NO_BREAK_SPACE);
}
