/**
 * Narrows equalities that line breaks alone cannot fit, by replacing a radicand, an argument or a
 * bracketed sum with a symbol: r = √(GMm/F) becomes r = √u, with the part u = GMm/F.
 */
import { hasOperator, replaceNodes, solveParsedEquation } from '../algebra';
import { type Expression, listSymbols, type SymbolValues } from '../expression';
import { areEqual, findWidePart } from './findWidePart';
import type { LineOptions } from './mathLines';

const ONE: Expression = { type: 'number', value: 1 };
const PART_NAMES = ['u', 'w', 'z', 'X', 'Y', 'W'];

export interface ExtractedPart {
  /** Replaces the part. It has a value in the options if the part evaluates to a number. */
  symbol: string;
  /** The part, with the symbol of each earlier part in place of that part. */
  expression: Expression;
  /** The part as it is written in the equalities. */
  original: Expression;
}

interface Extraction {
  equalities: Expression[][];
  /** Each part follows those that it contains. */
  parts: ExtractedPart[];
  options: LineOptions;
}

/** Evaluates with the solver, so that a sum that cancels keeps its digits or is exactly 0. */
function evaluatePart(part: Expression, unknown: string, values: SymbolValues): number | undefined {
  if (!listSymbols(part).every(symbol => symbol in values)) return undefined;
  const left: Expression = { type: 'symbol', name: unknown };
  const result = solveParsedEquation({ equation: { left, right: part }, unknown, values });
  return result.status === 'solved' ? result.roots[0] : undefined;
}

/** The first of `PART_NAMES` that is not the letter of a symbol in `extraction`. */
function choosePartName({ equalities, parts, options }: Extraction): string | undefined {
  const expressions = [...equalities.flat(), ...parts.map(part => part.expression)];
  const symbols = [...expressions.flatMap(listSymbols), ...Object.keys(options.values)];
  return PART_NAMES.find(name => symbols.every(symbol => symbol.split('_')[0] !== name));
}

/** Replaces each occurrence of `part` with `symbol`, and writes (1/a)·part as symbol/a. */
function replacePart(side: Expression, part: Expression, symbol: Expression): Expression {
  return replaceNodes(side, node => {
    if (areEqual(node, part)) return symbol;
    if (!hasOperator(node, '*') || !areEqual(node.right, part)) return undefined;
    const { left } = node;
    return hasOperator(left, '/') && areEqual(left.left, ONE)
      ? { ...left, left: symbol }
      : undefined;
  });
}

function restoreParts(expression: Expression, parts: ExtractedPart[]): Expression {
  return replaceNodes(expression, node =>
    node.type === 'symbol' ? parts.find(part => part.symbol === node.name)?.original : undefined,
  );
}

function extractNextPart(extraction: Extraction): Extraction {
  const { equalities, parts, options } = extraction;
  const expression = findWidePart(equalities.flat(), options);
  if (!expression) return extraction;

  const original = parts.length === 0 ? expression : restoreParts(expression, parts);
  const valueSymbol = `#${parts.length}`;
  const value = evaluatePart(original, valueSymbol, options.values);
  const symbol = value === undefined ? choosePartName(extraction) : valueSymbol;
  if (!symbol) return extraction;

  const replacement: Expression = { type: 'symbol', name: symbol };
  const values = value === undefined ? options.values : { ...options.values, [symbol]: value };
  return extractNextPart({
    equalities: equalities.map(sides =>
      sides.map(side => replacePart(side, expression, replacement)),
    ),
    parts: [...parts, { symbol, expression, original }],
    options: { ...options, values },
  });
}

/** `equalities` is a list of sides for each equality. A part that they share is extracted once. */
export function extractWideParts(equalities: Expression[][], options: LineOptions): Extraction {
  return extractNextPart({ equalities, parts: [], options });
}
