import {
  type DecimalSeparator,
  evaluateArithmetic,
  FUNCTION_NAMES,
  MAX_EXPRESSION_LENGTH,
  type ParsedExpression,
  type ParseError,
  parseExpression,
} from '../expression';

export type InvalidNumberReason =
  'incomplete' | 'not-a-number' | 'overflow' | 'underflow' | 'undefined' | 'too-long';

export type AmbiguityReason = 'separator' | 'exponent';

type UnambiguousNumber =
  | { status: 'ok'; value: number; isArithmetic: boolean }
  | { status: 'empty' }
  | { status: 'invalid'; reason: InvalidNumberReason };

export type ParsedNumber =
  | UnambiguousNumber
  /** `candidates` ascend; `replacements` holds the unambiguous field text for each. */
  | { status: 'ambiguous'; reason: AmbiguityReason; candidates: number[]; replacements: string[] };

interface Reading {
  text: string;
  parsed: ParsedExpression;
}

// Indices into the `replacements` of an ambiguous-number error.
const DECIMAL_READING = 0;
const GROUPED_READING = 1;

/** Suffixes that finish a digit group or an exponent: `299 79`, `6.67e-`, `2⁻`, `3x1`. */
const NUMBER_COMPLETIONS = ['', '1', '00', '000', '¹', '^1', '0^1', '10^1', '1)'];
/** `2×10-6`, which is also what a copied superscript often becomes. */
const FLAT_EXPONENT = /^(\s*[-−]?[\d.,]+)\s*[×*·]\s*10[-−–](\d+)\s*$/;
const WORDS = ['pi', ...FUNCTION_NAMES];

/** Suffixes that could finish the last token of `text`. */
function listCompletions(text: string): string[] {
  const wordPrefix = /[a-z]+$/.exec(text.toLowerCase())?.[0];
  if (!wordPrefix) return NUMBER_COMPLETIONS;
  const words = WORDS.filter(word => word.startsWith(wordPrefix));
  return NUMBER_COMPLETIONS.concat(words.map(word => word.slice(wordPrefix.length)));
}

function parseArithmetic(text: string, decimalSeparator: DecimalSeparator): ParsedExpression {
  return parseExpression(text, { decimalSeparator, symbols: 'none' });
}

function isValidPrefix(parsed: ParsedExpression): boolean {
  if (parsed.status === 'ok') return true;
  const isAtEnd = parsed.reason === 'missing-operand' && parsed.text === '';
  return isAtEnd || parsed.reason === 'unclosed-bracket';
}

/** Rewrites every ambiguous number of `text` with its reading at `readingIndex`. */
function resolveAmbiguities(
  text: string,
  decimalSeparator: DecimalSeparator,
  readingIndex: 0 | 1,
): Reading {
  const parsed = parseArithmetic(text, decimalSeparator);
  if (parsed.status === 'ok' || parsed.reason !== 'ambiguous-number') return { text, parsed };
  const start = parsed.position - 1;
  const resolvedText =
    text.slice(0, start) +
    parsed.replacements[readingIndex] +
    text.slice(start + parsed.text.length);
  return resolveAmbiguities(resolvedText, decimalSeparator, readingIndex);
}

function classifyError(
  { reason }: ParseError,
  text: string,
  decimalSeparator: DecimalSeparator,
): UnambiguousNumber {
  if (reason === 'empty') return { status: 'empty' };
  if (reason === 'overflow' || reason === 'underflow') return { status: 'invalid', reason };
  if (reason === 'too-long' || reason === 'too-deep')
    return { status: 'invalid', reason: 'too-long' };
  const isIncomplete = listCompletions(text).some(suffix =>
    isValidPrefix(resolveAmbiguities(text + suffix, decimalSeparator, DECIMAL_READING).parsed),
  );
  return { status: 'invalid', reason: isIncomplete ? 'incomplete' : 'not-a-number' };
}

function evaluateReading(
  { text, parsed }: Reading,
  decimalSeparator: DecimalSeparator,
): UnambiguousNumber {
  if (parsed.status === 'invalid') return classifyError(parsed, text, decimalSeparator);
  const { expression } = parsed;
  const result = evaluateArithmetic(expression);
  if (result.status !== 'ok') return { status: 'invalid', reason: result.status };
  const unsigned = expression.type === 'negation' ? expression.operand : expression;
  return { status: 'ok', value: result.value, isArithmetic: unsigned.type !== 'number' };
}

function createAmbiguity(
  reason: AmbiguityReason,
  readings: { value: number; text: string }[],
): ParsedNumber {
  const ascendingReadings = [...readings].sort((first, second) => first.value - second.value);
  return {
    status: 'ambiguous',
    reason,
    candidates: ascendingReadings.map(reading => reading.value),
    replacements: ascendingReadings.map(reading => reading.text),
  };
}

function findExponentAmbiguity(
  text: string,
  decimalSeparator: DecimalSeparator,
): ParsedNumber | undefined {
  const match = text.length <= MAX_EXPRESSION_LENGTH && FLAT_EXPONENT.exec(text);
  if (!match) return undefined;
  const [, mantissa, digits] = match;
  const readings = [`${mantissa}e−${digits}`, `${mantissa}×10 − ${digits}`].flatMap(readingText => {
    const reading = resolveAmbiguities(readingText, decimalSeparator, DECIMAL_READING);
    const result = evaluateReading(reading, decimalSeparator);
    return result.status === 'ok' ? { value: result.value, text: reading.text } : [];
  });
  return readings.length === 2 ? createAmbiguity('exponent', readings) : undefined;
}

/**
 * Reads the text of a number field: a number in any accepted notation, or arithmetic. If several
 * numbers in it are ambiguous, the two candidates read all of them the same way.
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): ParsedNumber {
  const exponentAmbiguity = findExponentAmbiguity(text, decimalSeparator);
  if (exponentAmbiguity) return exponentAmbiguity;

  const decimalReading = resolveAmbiguities(text, decimalSeparator, DECIMAL_READING);
  const decimal = evaluateReading(decimalReading, decimalSeparator);
  if (decimalReading.text === text || decimal.status !== 'ok') return decimal;

  const groupedReading = resolveAmbiguities(text, decimalSeparator, GROUPED_READING);
  const grouped = evaluateReading(groupedReading, decimalSeparator);
  if (grouped.status !== 'ok' || grouped.value === decimal.value) return grouped;

  return createAmbiguity('separator', [
    { value: decimal.value, text: decimalReading.text },
    { value: grouped.value, text: groupedReading.text },
  ]);
}

export function parseNumberOrNaN(text: string, decimalSeparator: DecimalSeparator): number {
  const parsed = parseNumber(text, decimalSeparator);
  return parsed.status === 'ok' ? parsed.value : NaN;
}
