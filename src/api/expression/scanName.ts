import { findGreekCharacter, findGreekName } from './greekLetters';
import { type SourceSpan, throwParseError } from './parseError';
import type { AllowedSymbols } from './parseOptions';
import { normalizeSubscript, SUBSCRIPTS } from './scriptCharacters';
import { matchAt, type SourceText } from './sourceText';
import type { Token } from './tokens';
import { FUNCTION_NAMES } from './types';

const CATALOG_NAME = /[A-Za-z]\w*/y;
// A Greek character is a name by itself (`2πx`, `sinθ`), except for the Δ of a difference (`Δt`).
const TYPED_NAME = new RegExp(
  `(Δ)?([A-Za-z]+|[Α-Ωα-ω])(\\d+|[${SUBSCRIPTS}]+|_\\d+|_[A-Za-z]+\\d*|_\\{[A-Za-z\\d]+\\})?`,
  'y',
);

function findReservedToken(name: string, span: SourceSpan): Token | undefined {
  if (name === 'pi' || name === 'e')
    return { kind: 'leaf', leaf: { type: 'constant', name }, span };
  const functionName = name === 'pow' ? name : FUNCTION_NAMES.find(known => known === name);
  return functionName && { kind: 'function', name: functionName, span };
}

function createSymbolToken(name: string, span: SourceSpan): Token {
  return { kind: 'leaf', leaf: { type: 'symbol', name }, span };
}

/** Plain digits stay (`I2`); every other form of subscript becomes `_subscript`. */
function normalizeSuffix(suffix: string): string {
  return /^\d*$/.test(suffix) ? suffix : `_${normalizeSubscript(suffix).replace(/[_{}]/g, '')}`;
}

function createTypedToken(
  [, delta, letters, suffix = '']: RegExpExecArray,
  span: SourceSpan,
  symbols: Exclude<AllowedSymbols, 'catalog'>,
): Token {
  const base = findGreekName(letters) ?? letters;
  const name = (delta ? 'Delta_' : '') + base + normalizeSuffix(suffix);
  if (symbols === 'none' && name === 'e') throwParseError('unknown-symbol', span);
  const reservedToken = findReservedToken(name === 'E' ? name : name.toLowerCase(), span);
  if (reservedToken) return reservedToken;

  if (!/^[A-Za-z]$/.test(base) && !findGreekCharacter(base)) throwParseError('unknown-word', span);
  if (symbols === 'typed') return createSymbolToken(name, span);
  const allowedNames = symbols === 'none' ? [] : symbols;
  const allowedName = allowedNames.includes(name)
    ? name
    : allowedNames.find(allowed => allowed.toLowerCase() === name.toLowerCase());
  return createSymbolToken(allowedName ?? throwParseError('unknown-symbol', span), span);
}

/** Reads the function, constant or symbol at `start`; undefined if no name starts there. */
export function scanName(
  source: SourceText,
  start: number,
  symbols: AllowedSymbols,
): { token: Token; end: number } | undefined {
  const match = matchAt(symbols === 'catalog' ? CATALOG_NAME : TYPED_NAME, source.text, start);
  if (!match) return undefined;
  const end = start + match[0].length;
  const span = source.getSpan(start, end);
  const token =
    symbols === 'catalog'
      ? (findReservedToken(match[0], span) ?? createSymbolToken(match[0], span))
      : createTypedToken(match, span, symbols);
  return { token, end };
}
