import { findGreekCharacter } from './greekLetters';
import { memoize } from './memoize';
import { findSubscriptForm } from './scriptCharacters';

/** As the left factor of a product, this symbol is the sign ±; its value is 1 or -1. */
export const PLUS_MINUS_SYMBOL = '±';

export interface SymbolMarkupPart {
  text: string;
  position: 'base' | 'subscript' | 'superscript';
}

/** A symbol name has the form `[Delta_]base[digits][_subscript…][_prime]`. */
interface SymbolParts {
  isDifference: boolean;
  base: string;
  subscripts: string[];
  isPrimed: boolean;
}

interface Glyph {
  text: string;
  latex: string;
  speech: string;
}

const MAX_CACHED_SYMBOLS = 64;

const BASE_GLYPHS = new Map<string, Glyph>([
  ['emf', { text: 'ℰ', latex: '\\mathcal{E}', speech: 'EMF' }],
  ['hbar', { text: 'ℏ', latex: '\\hbar', speech: 'h bar' }],
  ['ell', { text: 'ℓ', latex: '\\ell', speech: 'l' }],
  [PLUS_MINUS_SYMBOL, { text: '±', latex: '\\pm', speech: 'plus or minus' }],
]);
const SUBSCRIPT_GLYPHS = new Map<string, Glyph>([
  ['half', { text: '1/2', latex: '1/2', speech: 'one half' }],
  ['inf', { text: '∞', latex: '\\infty', speech: 'infinity' }],
  ['sun', { text: '☉', latex: '\\odot', speech: 'Sun' }],
  ['earth', { text: '⊕', latex: '\\oplus', speech: 'Earth' }],
  ['perp', { text: '⊥', latex: '\\perp', speech: 'perpendicular' }],
  ['parallel', { text: '∥', latex: '\\parallel', speech: 'parallel' }],
]);

function splitSymbolName(name: string): SymbolParts {
  const isDifference = /^Delta_[A-Za-z]/.test(name);
  const words = name.split('_').slice(isDifference ? 1 : 0);
  const [base, ...digits] = words[0].split(/(\d+)$/);
  const suffixes = [...digits, ...words.slice(1)];
  const subscripts = suffixes.filter(suffix => suffix !== '' && suffix !== 'prime');
  return { isDifference, base, subscripts, isPrimed: suffixes.includes('prime') };
}

function getGlyph(word: string, specialGlyphs: ReadonlyMap<string, Glyph>): Glyph {
  const specialGlyph = specialGlyphs.get(word);
  if (specialGlyph) return specialGlyph;
  const letter = findGreekCharacter(word);
  if (letter) {
    return { text: letter, latex: word === 'epsilon' ? '\\varepsilon' : `\\${word}`, speech: word };
  }
  return { text: word, latex: /^(.|\d+)$/.test(word) ? word : `\\mathrm{${word}}`, speech: word };
}

function spellSymbol(name: string, notation: keyof Glyph): SymbolParts {
  const parts = splitSymbolName(name);
  return {
    ...parts,
    base: getGlyph(parts.base, BASE_GLYPHS)[notation],
    subscripts: parts.subscripts.map(word => getGlyph(word, SUBSCRIPT_GLYPHS)[notation]),
  };
}

function printUnicode(name: string, printSubscript: (subscript: string) => string): string {
  const { isDifference, base, subscripts, isPrimed } = spellSymbol(name, 'text');
  const subscript = subscripts.length > 0 ? printSubscript(subscripts.join(',')) : '';
  return (isDifference ? 'Δ' : '') + base + (isPrimed ? '′' : '') + subscript;
}

/** Returns symbol markup, which is Unicode text with `_{…}` and `^{…}` groups: `θ_{1}`. */
export const formatSymbol = memoize(
  (name: string): string => printUnicode(name, subscript => `_{${subscript}}`),
  MAX_CACHED_SYMBOLS,
);

export function splitSymbolMarkup(markup: string): SymbolMarkupPart[] {
  return markup
    .split(/([_^]\{[^{}]*\})/)
    .map((text, index): SymbolMarkupPart => {
      // `split` puts the captured groups at the odd indices.
      if (index % 2 === 0) return { text, position: 'base' };
      return { text: text.slice(2, -1), position: text[0] === '_' ? 'subscript' : 'superscript' };
    })
    .filter(part => part.text !== '');
}

/** Plain Unicode: `v₀`, `vᵣₘₛ`. A subscript that Unicode lacks stays on the line: `kB`, `R(eq)`. */
export const printSymbolText = memoize((name: string): string => {
  return printUnicode(name, subscript => {
    if (subscript === '1/2') return '½';
    return findSubscriptForm(subscript) ?? (subscript.length === 1 ? subscript : `(${subscript})`);
  });
}, MAX_CACHED_SYMBOLS);

/** Wraps a LaTeX subscript or superscript in braces unless it is a single token. */
export function groupLatexScript(latex: string): string {
  return /^(\w|\\[A-Za-z]+)$/.test(latex) ? latex : `{${latex}}`;
}

export const printSymbolLatex = memoize((name: string): string => {
  const { isDifference, base, subscripts, isPrimed } = spellSymbol(name, 'latex');
  const subscript = subscripts.length > 0 ? `_${groupLatexScript(subscripts.join(','))}` : '';
  return (isDifference ? '\\Delta ' : '') + base + subscript + (isPrimed ? "'" : '');
}, MAX_CACHED_SYMBOLS);

/** `Delta_t_0` → "delta t sub 0". */
export function printSymbolSpeech(name: string): string {
  const { isDifference, base, subscripts, isPrimed } = spellSymbol(name, 'speech');
  const subscript = subscripts.length > 0 ? ` sub ${subscripts.join(' ')}` : '';
  return (isDifference ? 'delta ' : '') + base + subscript + (isPrimed ? ' prime' : '');
}
