import { ParseException, throwParseError } from './parseError';
import type { ParseOptions } from './parseOptions';
import { scanName } from './scanName';
import { scanNumber } from './scanNumber';
import { normalizeSuperscript, SUPERSCRIPT_INTEGER } from './scriptCharacters';
import { matchAt, normalizeText, type SourceText } from './sourceText';
import type { Punctuation, Token } from './tokens';

interface Lexer {
  source: SourceText;
  options: Required<ParseOptions>;
  index: number;
  tokens: Token[];
  /** For each open bracket, whether it holds the arguments of `pow`. */
  bracketStack: boolean[];
}

const DEFINITION_PREFIX = /^ *(?:y|[a-z] *\( *x *\)) *=/i;
const SUPERSCRIPT = new RegExp(SUPERSCRIPT_INTEGER, 'y');
const PUNCTUATION_PATTERN = /\*\*|[-+*/^()[\]{},=]/y;
const PUNCTUATION: Readonly<Record<string, Punctuation>> = {
  '+': '+',
  '-': '-',
  '*': '*',
  '/': '/',
  '^': '^',
  '**': '^',
  '(': '(',
  '[': '(',
  '{': '(',
  ')': ')',
  ']': ')',
  '}': ')',
  ',': ',',
  '=': '=',
};

function consumeSpan(lexer: Lexer, length: number): Token['span'] {
  lexer.index += length;
  return lexer.source.getSpan(lexer.index - length, lexer.index);
}

function getPreviousKind({ tokens }: Lexer, distance = 1): Token['kind'] | undefined {
  return tokens[tokens.length - distance]?.kind;
}

function isInExponent(lexer: Lexer, distance = 1): boolean {
  const kind = getPreviousKind(lexer, distance);
  return kind === '+' || kind === '-' ? isInExponent(lexer, distance + 1) : kind === '^';
}

function isInPowArguments({ bracketStack }: Lexer): boolean {
  return bracketStack[bracketStack.length - 1] ?? false;
}

function isAtNumber(lexer: Lexer): boolean {
  const nextCharacters = lexer.source.text.slice(lexer.index, lexer.index + 2);
  if (/^\d/.test(nextCharacters)) return true;
  // After an operand, a separator starts no number: `log(x,2)` is not log(x × 0.2).
  const previousKind = getPreviousKind(lexer);
  if (previousKind === 'leaf' || previousKind === ')' || previousKind === 'superscript')
    return false;
  return (isInPowArguments(lexer) ? /^\.\d/ : /^[.,]\d/).test(nextCharacters);
}

function readNumber(lexer: Lexer): Token {
  const scanned = scanNumber(lexer.source.text, lexer.index, {
    decimalSeparator: lexer.options.decimalSeparator,
    symbols: lexer.options.symbols,
    isPowArgument: isInPowArguments(lexer),
    isExponent: isInExponent(lexer),
  });
  const span = consumeSpan(lexer, scanned.end - lexer.index);
  if ('cause' in scanned) throw new ParseException(scanned.cause, span);
  return { kind: 'leaf', leaf: scanned.leaf, span };
}

function readPunctuation(lexer: Lexer, character: string): Token {
  const kind = PUNCTUATION[character];
  const previous: Token | undefined = lexer.tokens[lexer.tokens.length - 1];
  if (kind === '(')
    lexer.bracketStack.push(previous?.kind === 'function' && previous.name === 'pow');
  if (kind === ')') lexer.bracketStack.pop();
  return { kind, character, span: consumeSpan(lexer, character.length) };
}

function readSuperscript(lexer: Lexer, superscript: string): Token {
  const span = consumeSpan(lexer, superscript.length);
  const value = Number(normalizeSuperscript(superscript));
  if (!Number.isFinite(value)) throwParseError('overflow', span);
  return { kind: 'superscript', value, span };
}

function readToken(lexer: Lexer): Token {
  const { source, index } = lexer;
  const name = scanName(source, index, lexer.options.symbols);
  if (name) {
    lexer.index = name.end;
    return name.token;
  }
  if (isAtNumber(lexer)) return readNumber(lexer);
  const punctuation = matchAt(PUNCTUATION_PATTERN, source.text, index);
  if (punctuation) return readPunctuation(lexer, punctuation[0]);
  const superscript = matchAt(SUPERSCRIPT, source.text, index);
  if (superscript) return readSuperscript(lexer, superscript[0]);

  const [character] = Array.from(source.text.slice(index, index + 2));
  const span = consumeSpan(lexer, character.length);
  if (character !== '√') throwParseError('unexpected-character', span);
  return { kind: 'function', name: 'sqrt', span };
}

/** Splits `typedText` into tokens, the last of kind `end`. Throws ParseException. */
export function tokenize(typedText: string, options: Required<ParseOptions>): Token[] {
  const source = normalizeText(typedText);
  const prefix = options.allowsDefinition ? DEFINITION_PREFIX.exec(source.text) : null;
  const index = prefix?.[0].length ?? 0;
  const lexer: Lexer = { source, options, index, tokens: [], bracketStack: [] };
  while (lexer.index < source.text.length) {
    if (source.text[lexer.index] === ' ') lexer.index += 1;
    else lexer.tokens.push(readToken(lexer));
  }
  lexer.tokens.push({ kind: 'end', span: consumeSpan(lexer, 0) });
  return lexer.tokens;
}
