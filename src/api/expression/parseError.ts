export const MAX_EXPRESSION_LENGTH = 500;
export const MAX_NESTING_DEPTH = 50;

/** Each comment gives an example input, then the `text` of its error. */
type PlainReason =
  | 'empty'
  | 'too-long' // more than MAX_EXPRESSION_LENGTH characters
  | 'too-deep' // more than MAX_NESTING_DEPTH levels
  | 'unexpected-character' // `5!` → `!`
  | 'unknown-word' // `sinx` → `sinx`
  | 'unknown-symbol' // `2h` where only x is allowed → `h`
  | 'malformed-number' // `1.2.3` → `1.2.3`
  | 'overflow' // `1e999` → `1e999`; `9^9^9` → `9`, the first operand
  | 'underflow' // `1e-999` → `1e-999`
  | 'missing-operand' // `2+*3` → `*`; `2+` → empty, at the end of the input
  | 'missing-operator' // `x 3` → `3`
  | 'unclosed-bracket' // `sin(x` → empty, at the position where `)` is expected
  | 'unmatched-bracket' // `x)` → `)`
  | 'unexpected-comma' // `log(x, 2)` → `,`
  | 'unexpected-equals' // `x=1=2` → `=`
  | 'pow-arguments' // `pow(2)` → `pow`
  | 'ambiguous-argument' // `sin x/2` or `√2x`, which need brackets → `sin`, `√`
  | 'ambiguous-function-power'; // `ln^-1(x)` → `ln`

export interface SourceSpan {
  /** 1-based index in the text as typed, in UTF-16 code units. */
  position: number;
  /** The characters as typed. */
  text: string;
}

export type ParseErrorCause =
  | { reason: PlainReason }
  | {
      reason: 'ambiguous-number';
      /** The decimal reading, then the grouped reading: 1.5 and 1500. */
      candidates: [number, number];
      /** For each candidate, unambiguous text to substitute for `text`. */
      replacements: [string, string];
    };

export type ParseError = { status: 'invalid' } & SourceSpan & ParseErrorCause;

/** Unwinds the parser's recursion. The public functions catch it and return `parseError`. */
export class ParseException extends Error {
  readonly parseError: ParseError;

  constructor(cause: ParseErrorCause, { position, text }: SourceSpan) {
    super(`${cause.reason} at position ${position}: "${text}"`);
    this.parseError = { status: 'invalid', ...cause, position, text };
  }
}

export function throwParseError(reason: PlainReason, span: SourceSpan): never {
  throw new ParseException({ reason }, span);
}
