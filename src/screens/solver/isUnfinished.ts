import type { EquationError } from '../../api/solver';

/** True if `error` is an ordinary stage of typing `text`, such as `2x +` or the `si` of `sin(x)`. */
export function isUnfinished(error: EquationError, text: string): boolean {
  switch (error.reason) {
    case 'unclosed-bracket':
      return true;
    case 'no-unknown':
      return !/=\s*\S/.test(text);
    case 'missing-operand':
      return ['', '=', ')'].includes(error.text);
    case 'unknown-word':
    case 'malformed-number':
    case 'pow-arguments':
      return error.position + error.text.length > text.length;
    case 'unexpected-character':
      return error.position === text.length && /[_.]/.test(error.text);
    case 'too-many-unknowns':
      // The last letter may be the start of a function name.
      return error.unknowns.length === 2 && text.endsWith(error.unknowns[1]);
    default:
      return false;
  }
}
