import type { SourceSpan } from './parseError';

/** Typed text with one spelling for each character, and the way back to the text as typed. */
export interface SourceText {
  text: string;
  /** Maps the range [start, end) of `text` to the text as typed. */
  getSpan: (start: number, end: number) => SourceSpan;
}

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Zero-width and bidirectional formatting characters, which pasted text often contains.
  [/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/, ''],
  [/[\s\u2061\u2062]/, ' '],
  [/[\u2010-\u2015−]/, '-'],
  [/[×·⋅∙•∗✕]/, '*'],
  [/[÷∕⁄]/, '/'],
  [/\u066b/, '.'], // Arabic decimal separator
  [/[\u066c’]/, "'"], // Arabic and Swiss group separators
  [/\u2206/, 'Δ'], // increment sign
];
// Full-width forms, mathematical alphabets, and variants of Greek letters such as the micro sign.
const COMPATIBILITY_FORM = /[\uff01-\uff5e\u00b5\u2126\u210eϑϕϵϱ]|^\ud835/;
// The code point of the digit 0 in the Arabic-Indic, Persian, Devanagari and Bengali scripts.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

function normalizeCharacter(character: string): string {
  if (character >= ' ' && character <= '~') return character;
  if (COMPATIBILITY_FORM.test(character)) return character.normalize('NFKC');
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(zero => codePoint >= zero && codePoint <= zero + 9);
  if (zeroCodePoint !== undefined) return String(codePoint - zeroCodePoint);
  return REPLACEMENTS.find(([pattern]) => pattern.test(character))?.[1] ?? character;
}

export function normalizeText(typedText: string): SourceText {
  let text = '';
  let typedIndex = 0;
  const typedIndices: number[] = [];
  for (const character of typedText) {
    text += normalizeCharacter(character);
    while (typedIndices.length < text.length) typedIndices.push(typedIndex);
    typedIndex += character.length;
  }
  typedIndices.push(typedIndex);
  return {
    text,
    getSpan: (start, end) => ({
      position: typedIndices[start] + 1,
      text: typedText.slice(typedIndices[start], typedIndices[end]),
    }),
  };
}

/** Matches `stickyPattern`, which must have the `y` flag, exactly at `index`. */
export function matchAt(
  stickyPattern: RegExp,
  text: string,
  index: number,
): RegExpExecArray | null {
  stickyPattern.lastIndex = index;
  return stickyPattern.exec(text);
}
