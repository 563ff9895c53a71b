import { transliterateText } from './transliterate';

/**
 * A symbol or an equation is indexed whole, under keys that discard more and more of how it was
 * typed. Each key starts with its type, so that only keys of the same type are compared.
 *
 *   exact:F=ma   without spaces, brackets, multiplication signs and markup
 *   lower:f=ma   also without case
 *   letters:afm  its sorted letters, which the rearranged a = F/m shares
 *   right:ma     the letters of its right-hand side
 */

const SUBSCRIPT_OR_DELTA = /Delta_|_[A-Za-z0-9]+/g;
const MIN_RIGHT_SIDE_LETTER_COUNT = 2;

function compactSymbol(text: string): string {
  return transliterateText(text).replace(/[\s*^_{}()]/g, '');
}

function listLetters(text: string): string[] {
  return text.toLowerCase().match(/[a-z]/g) ?? [];
}

/** Returns the keys that keep the order of the characters of `text`, strictest first. */
export function listLiteralKeys(text: string): string[] {
  const compactText = compactSymbol(text);
  return compactText ? [`exact:${compactText}`, `lower:${compactText.toLowerCase()}`] : [];
}

/** Returns the keys of an equation or of its right-hand side alone, strictest first. */
export function listEquationKeys(text: string): string[] {
  const compactText = compactSymbol(text);
  const equalsIndex = compactText.indexOf('=');
  const rightLetters = listLetters(compactText.slice(equalsIndex + 1));
  const keys = listLiteralKeys(compactText);
  if (equalsIndex >= 0) keys.push(`letters:${listLetters(compactText).sort().join('')}`);
  if (rightLetters.length >= MIN_RIGHT_SIDE_LETTER_COUNT)
    keys.push(`right:${rightLetters.join('')}`);
  return keys;
}

/** Returns the keys of a formula's `expression`, with and without its subscripts and deltas. */
export function listExpressionKeys(expression: string): string[] {
  return [expression, expression.replace(SUBSCRIPT_OR_DELTA, '')].flatMap(listEquationKeys);
}
