import { transliterateText } from './transliterate';

/**
 * A symbol or an equation is indexed whole, under keys that discard more and more of how it was
 * typed. Each key starts with its type, so that only keys of the same type are compared and a
 * word's prefix search never visits one.
 *
 *   #exact:F=ma   without spaces, brackets, hyphens, multiplication signs and markup
 *   #lower:f=ma   also without case
 *   #letters:afm  its sorted letters, which the rearranged a = F/m shares
 *   #right:ma     the letters of its right side, then a 2 if it has one: ½mv² and mv²/2 agree
 */

const SUBSCRIPT_OR_DELTA = /Delta_|_[A-Za-z0-9]+/g;
const INITIAL_VELOCITY = /\bv_0\b/g;
const DISPLACEMENT = /\b(Delta_)?x\b/g;
const MIN_RIGHT_SIDE_LETTER_COUNT = 2;

function compactSymbol(text: string): string {
  return transliterateText(text).replace(/abs\(|[\s*^_{}()|-]/g, '');
}

function listLetters(text: string): string[] {
  return text.toLowerCase().match(/[a-z]/g) ?? [];
}

/** Returns the keys that keep the order of the characters of `text`, strictest first. */
export function listLiteralKeys(text: string): string[] {
  const compactText = compactSymbol(text);
  return compactText ? [`#exact:${compactText}`, `#lower:${compactText.toLowerCase()}`] : [];
}

/** Returns the keys that keep only the letters of an equation or its right side, strictest first. */
export function listLetterKeys(text: string): string[] {
  const compactText = compactSymbol(text);
  const equalsIndex = compactText.indexOf('=');
  const rightSide = compactText.slice(equalsIndex + 1);
  const rightLetters = listLetters(rightSide).join('');
  const keys: string[] = [];
  if (equalsIndex >= 0) keys.push(`#letters:${listLetters(compactText).sort().join('')}`);
  if (rightLetters.length >= MIN_RIGHT_SIDE_LETTER_COUNT) {
    keys.push(`#right:${rightLetters}${rightSide.includes('2') ? '2' : ''}`);
  }
  return keys;
}

/** Returns the keys of `expression` as printed, without subscripts, and in suvat notation. */
export function listExpressionKeys(expression: string): string[] {
  const suvatExpression = expression.replace(INITIAL_VELOCITY, 'u').replace(DISPLACEMENT, 's');
  const notations = new Set([
    expression,
    expression.replace(SUBSCRIPT_OR_DELTA, ''),
    suvatExpression.replace(SUBSCRIPT_OR_DELTA, ''),
  ]);
  return Array.from(notations).flatMap(text => [...listLiteralKeys(text), ...listLetterKeys(text)]);
}
