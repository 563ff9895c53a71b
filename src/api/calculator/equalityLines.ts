import type { Expression } from '../expression';
import { type ExtractedPart, extractWideParts } from './extractWideParts';
import { type LineOptions, joinLines, printSymbolLine } from './mathLines';
import { splitEquality } from './splitEquality';
import type { MathLine } from './types';
import { createSegment, wrapSegments } from './wrapLines';

/** The part in symbols, with its values substituted, and as one number, each from a new line. */
function printEvaluation(
  { symbol, original, expression }: ExtractedPart,
  options: LineOptions,
): MathLine[] {
  const segments = [
    ...splitEquality([original], { ...options, values: {}, widths: new Map() }),
    ...splitEquality([expression, { type: 'symbol', name: symbol }], options),
  ];
  return wrapSegments(
    segments.map(segment => ({ ...segment, startsLine: segment.operator === '=' })),
  );
}

function printDefinition(
  conjunction: 'where' | 'and',
  { symbol, expression }: ExtractedPart,
  options: LineOptions,
): MathLine[] {
  const word = { latex: `\\text{${conjunction} }`, text: conjunction };
  const subject = createSegment('=', joinLines([word, printSymbolLine(symbol)], ' '));
  return wrapSegments([subject, ...splitEquality([expression], options)]);
}

/**
 * Prints `equalities`, each a list of sides, in lines that fit a phone. A part that is too wide is
 * evaluated before them or, if it has no value, named and defined after them.
 */
export function printEqualities(equalities: Expression[][], inputOptions: LineOptions): MathLine[] {
  const extraction = extractWideParts(equalities, inputOptions);
  const { parts, options } = extraction;
  const evaluatedParts = parts.filter(({ symbol }) => symbol in options.values);
  const namedParts = parts.filter(part => !evaluatedParts.includes(part)).reverse();
  return [
    ...evaluatedParts.flatMap(part => printEvaluation(part, options)),
    ...extraction.equalities.flatMap(sides => wrapSegments(splitEquality(sides, options))),
    ...namedParts.flatMap((part, index) =>
      printDefinition(index === 0 ? 'where' : 'and', part, options),
    ),
  ];
}
