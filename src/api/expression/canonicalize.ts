// Validates the order of tokens and rewrites them as text that mathjs reads in only one way: every
// product is explicit, every argument is bracketed, and every leaf is a placeholder, so that no
// symbol collides with a mathjs keyword such as `in` or `mod`.
import { MAX_NESTING_DEPTH, throwParseError } from './parseError';
import type { FunctionToken, Token } from './tokens';
import { TRIGONOMETRIC_FUNCTIONS } from './types';

export interface TokenCursor {
  tokens: readonly Token[];
  index: number;
  depth: number;
}

/** A placeholder is this prefix followed by the index of its leaf's token. */
export const PLACEHOLDER_PREFIX = 't';

const BRACKET_PAIRS = ['()', '[]', '{}'];

function peekToken(cursor: TokenCursor, offset = 0): Token {
  return cursor.tokens[cursor.index + offset];
}

function consumeToken(cursor: TokenCursor): Token {
  cursor.index += 1;
  return peekToken(cursor, -1);
}

function isNumber(token: Token): boolean {
  return token.kind === 'leaf' && token.leaf.type === 'number';
}

function isNamedLeaf(token: Token): boolean {
  return token.kind === 'leaf' && !isNumber(token);
}

function readNested(cursor: TokenCursor, read: (cursor: TokenCursor) => string): string {
  cursor.depth += 1;
  if (cursor.depth > MAX_NESTING_DEPTH) throwParseError('too-deep', peekToken(cursor, -1).span);
  const text = read(cursor);
  cursor.depth -= 1;
  return text;
}

function consumeClosingBracket(cursor: TokenCursor, opening: Token): void {
  const token = consumeToken(cursor);
  if (token.kind === ',') throwParseError('unexpected-comma', token.span);
  if (token.kind !== ')') throwParseError('unclosed-bracket', token.span);
  if (opening.kind === '(' && !BRACKET_PAIRS.includes(opening.character + token.character)) {
    throwParseError('unmatched-bracket', token.span);
  }
}

function readBrackets(cursor: TokenCursor): string {
  const opening = consumeToken(cursor);
  const content = readNested(cursor, readCanonicalText);
  consumeClosingBracket(cursor, opening);
  return `(${content})`;
}

function readPowArguments(cursor: TokenCursor, { span }: FunctionToken): string {
  const opening = consumeToken(cursor);
  if (opening.kind !== '(') throwParseError('pow-arguments', span);
  const operands = [readNested(cursor, readCanonicalText)];
  while (peekToken(cursor).kind === ',') {
    consumeToken(cursor);
    operands.push(readNested(cursor, readCanonicalText));
  }
  consumeClosingBracket(cursor, opening);
  if (operands.length !== 2) throwParseError('pow-arguments', span);
  return `((${operands[0]})^(${operands[1]}))`;
}

/** `√` takes one factor. `√2x` could be √(2x) or x√2; the space in `√2 x` decides it. */
function readRadicand(cursor: TokenCursor, { span }: FunctionToken): string {
  const radicand = readNested(cursor, readFactor);
  const lastSpan = peekToken(cursor, -1).span;
  const next = peekToken(cursor);
  const isAdjacent = next.span.position === lastSpan.position + lastSpan.text.length;
  if (isNamedLeaf(next) && isAdjacent) throwParseError('ambiguous-argument', span);
  return radicand;
}

/** Reads the `3x` of `sin 3x`. `sin x/2`, `sin 1/x`, `sin 2*x` and `sin 2(x+1)` are ambiguous. */
function readBareArgument(cursor: TokenCursor, { span }: FunctionToken): string {
  let argument = readNested(cursor, readFactor);
  while (isNamedLeaf(peekToken(cursor))) argument += `*${readNested(cursor, readFactor)}`;
  const { kind } = peekToken(cursor);
  const isAmbiguous =
    kind === '(' ||
    isRadical(peekToken(cursor)) ||
    (kind === '/' && isNumber(peekToken(cursor, 1))) ||
    (kind === '/' && isNumber(peekToken(cursor, -1)) && peekToken(cursor, 1).kind === 'leaf') ||
    (kind === '*' && peekToken(cursor, 1).kind === 'leaf');
  if (isAmbiguous) throwParseError('ambiguous-argument', span);
  return argument;
}

function isRadical(token: Token): boolean {
  return token.span.text.startsWith('√');
}

function readArgument(cursor: TokenCursor, token: FunctionToken): string {
  if (peekToken(cursor).kind === '(') return readBrackets(cursor);
  return `(${isRadical(token) ? readRadicand(cursor, token) : readBareArgument(cursor, token)})`;
}

/** Reads the exponent of `sin²x`, `sin^2 x` or `sin^(-1) x`; NaN if it is not a literal. */
function readFunctionExponent(cursor: TokenCursor): number {
  const marker = consumeToken(cursor);
  if (marker.kind === 'superscript') return marker.value;
  const opening = peekToken(cursor).kind === '(' ? consumeToken(cursor) : undefined;
  const minus = peekToken(cursor).kind === '-' ? consumeToken(cursor) : undefined;
  const token = consumeToken(cursor);
  if (token.kind === 'end') throwParseError('missing-operand', token.span);
  if (token.kind !== 'leaf' || token.leaf.type !== 'number') return NaN;
  if (opening && consumeToken(cursor).kind !== ')') return NaN;
  return minus ? -token.leaf.value : token.leaf.value;
}

function readCall(cursor: TokenCursor, token: FunctionToken): string {
  if (token.name === 'pow') return readPowArguments(cursor, token);
  if (!isAtExponent(cursor)) return token.name + readArgument(cursor, token);
  const exponent = readFunctionExponent(cursor);
  if (exponent === -1 && TRIGONOMETRIC_FUNCTIONS.includes(token.name)) {
    return `a${token.name}${readArgument(cursor, token)}`;
  }
  if (!Number.isInteger(exponent) || exponent < 1) {
    throwParseError('ambiguous-function-power', token.span);
  }
  return `(${token.name}${readArgument(cursor, token)}^${exponent})`;
}

function readPrimary(cursor: TokenCursor): string {
  if (peekToken(cursor).kind === '(') return readBrackets(cursor);
  const token = consumeToken(cursor);
  if (token.kind === 'function') return readCall(cursor, token);
  if (token.kind !== 'leaf') throwParseError('missing-operand', token.span);
  return PLACEHOLDER_PREFIX + (cursor.index - 1);
}

function isAtExponent(cursor: TokenCursor): boolean {
  const { kind } = peekToken(cursor);
  return kind === '^' || kind === 'superscript';
}

function readFactor(cursor: TokenCursor): string {
  const { kind } = peekToken(cursor);
  if (kind === '+' || kind === '-') {
    consumeToken(cursor);
    return (kind === '-' ? kind : '') + readNested(cursor, readFactor);
  }
  const base = readPrimary(cursor);
  if (!isAtExponent(cursor)) return base;
  const marker = consumeToken(cursor);
  if (marker.kind !== 'superscript') return `${base}^${readNested(cursor, readFactor)}`;
  if (isAtExponent(cursor)) throwParseError('unexpected-character', peekToken(cursor).span);
  return `${base}^(${marker.value})`;
}

/** Consumes tokens up to the next `)`, `,`, `=` or the end. Throws ParseException. */
export function readCanonicalText(cursor: TokenCursor): string {
  let text = readFactor(cursor);
  for (;;) {
    const token = peekToken(cursor);
    const { kind } = token;
    if (kind === '+' || kind === '-' || kind === '*' || kind === '/') {
      consumeToken(cursor);
      text += kind + readFactor(cursor);
    } else if (kind === 'leaf' || kind === 'function' || kind === '(') {
      if (isNumber(token) && peekToken(cursor, -1).kind !== ')') {
        throwParseError('missing-operator', token.span);
      }
      text += `*${readFactor(cursor)}`;
    } else {
      return text;
    }
  }
}
