import { MAX_EXPRESSION_LENGTH, MAX_NESTING_DEPTH, type ParseError } from '../../api/expression';

const MAX_QUOTED_LENGTH = 20;

/** What to write instead of a common notation that the parser refuses. */
const NOTATION_HINTS = new Map([
  ['°', 'Angles are in radians: write 30° as 30π/180'],
  ['|', 'Write abs(x)'],
  ['arcsin', 'Write asin'],
  ['arccos', 'Write acos'],
  ['arctan', 'Write atan'],
  ['log10', 'Write log, which has base 10'],
  ['lg', 'Write log, which has base 10'],
]);

function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Says what is wrong in the user's words, without the position. */
export function describeParseError(error: ParseError): string {
  const quoted = quoteText(error.text);
  const hint = NOTATION_HINTS.get(error.text.toLowerCase());
  if (hint) return `${quoted} can’t be used here. ${hint}`;

  switch (error.reason) {
    case 'empty':
      return 'Enter an expression';
    case 'too-long':
      return `Use ${MAX_EXPRESSION_LENGTH} characters or fewer`;
    case 'too-deep':
      return `This is nested more than ${MAX_NESTING_DEPTH} levels deep`;
    case 'unexpected-character':
      return `${quoted} can’t be used here`;
    case 'unknown-word':
      return `${quoted} isn’t a known name. Write functions as sin(x) and products as a×b`;
    case 'unknown-symbol':
      return `${quoted} has no value. The only variable here is x`;
    case 'malformed-number':
      return `${quoted} isn’t a number`;
    case 'overflow':
      return 'This value is too large';
    case 'underflow':
      return 'This value is too close to zero';
    case 'missing-operand':
      return error.text === '' ? 'A value is missing' : `A value is missing before ${quoted}`;
    case 'missing-operator':
      return `An operator is missing before ${quoted}`;
    case 'unclosed-bracket':
      return 'A closing bracket is missing';
    case 'unmatched-bracket':
      return `${quoted} has no matching opening bracket`;
    case 'unexpected-comma':
      return 'A comma can only mark decimals, or separate the two values of pow';
    case 'unexpected-equals':
      return 'An equals sign can’t go here';
    case 'pow-arguments':
      return 'pow needs two values, as in pow(x, 2)';
    case 'ambiguous-argument':
      return `Add brackets to show what ${quoted} applies to`;
    case 'ambiguous-function-power':
      return `A negative power of ${quoted} could mean two things. Write 1/${error.text}(…) for the reciprocal`;
    case 'ambiguous-number':
      return `${quoted} has two readings. Write ${error.replacements[0]} for the decimal, or ${error.replacements[1]} for the whole number`;
  }
}
