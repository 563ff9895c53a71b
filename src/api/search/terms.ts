import { transliterateText } from './transliterate';

export const MAX_QUERY_LENGTH = 200;

const STOP_WORDS = new Set(
  `a about after an and are as at be between by calculate calculating calculation calculator can
  compute determine do does due equals equation equations find finding for formula formulae formulas from
  get given has how i if in into is it its many me much my need needed of on or please required show
  solve that the their this through times to use using what whats when which why with you`.split(
    /\s+/,
  ),
);

const SYNONYMS = new Map([
  ['1st', 'first'],
  ['2nd', 'second'],
  ['3rd', 'third'],
  ['2', 'two'],
  ['3', 'three'],
  ['feet', 'foot'],
  ['nuclei', 'nucleus'],
  ['radii', 'radius'],
  ['micron', 'micrometre'],
  ['amu', 'dalton'],
  ['avg', 'average'],
]);

/** Applied in order to indexed and typed words alike, so a result need not be a real word. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/(..)ies$/, '$1y'],
  [/(ss|x|ch|sh|^gas|^lens)es$/, '$1'],
  [/^(?!lens$|mars$)(..+[^isu])s$/, '$1'],
  [/(...[iy])z(?=[aei]|$)/, '$1s'],
  [/(met|cent|lit|fib|diopt)er$/, '$1re'],
  [/^(col|vap)or$/, '$1our'],
];
const SPELLING_RULE_TRIGGER = /[rs]$|z/;

function normalizeWord(word: string): string {
  if (!SPELLING_RULE_TRIGGER.test(word)) return SYNONYMS.get(word) ?? word;
  return SPELLING_RULES.reduce((term, rule) => term.replace(rule[0], rule[1]), word);
}

function splitWords(text: string): string[] {
  const plainText = transliterateText(text)
    .toLowerCase()
    .replace(/['`]s\b|['`_]/g, '');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** Returns the index terms of `text`: "Newton’s 2nd law of motion" is newton, second, law, motion. */
export function listTerms(text: string): string[] {
  return splitWords(text)
    .filter(word => !STOP_WORDS.has(word))
    .map(normalizeWord);
}

/** As `listTerms`, but keeps a lone stop word, which may be a prefix: "for" of "force". */
export function listQueryTerms(query: string): string[] {
  const words = splitWords(query);
  return words.length === 1 ? words.map(normalizeWord) : listTerms(query);
}

/** Keeps the case and punctuation of the other words: "what is the value of G?" becomes "G". */
export function removeStopWords(query: string): string {
  const words = query.split(/[\s?]+|value of/i).filter(word => !STOP_WORDS.has(word.toLowerCase()));
  return words.join(' ').trim() || query;
}

/** Returns the prefix that `term` shares with related words: "rotat" for "rotating". */
export function getStem(term: string): string {
  return term.replace(/^(.{4,}?)(ing|ed|ion|ional|al|[ae]nce|[ae]nt|[eo]r|ive|ity)$/, '$1');
}
