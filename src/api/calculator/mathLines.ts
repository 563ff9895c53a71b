import type { Quantity } from '../catalog';
import {
  type Expression,
  memoize,
  printLatex,
  type PrintOptions,
  printSymbolLatex,
  printSymbolText,
  printText,
  type SymbolValues,
} from '../expression';
import { formatNumber, type NumberFormat } from '../numbers';
import { appendUnitLabel, printUnitLatex } from '../units';
import type { MathLine } from './types';

const MAX_CACHED_UNITS = 16;

const getUnitLatex = memoize(printUnitLatex, MAX_CACHED_UNITS);

export interface LineOptions extends Required<PrintOptions> {
  /** Caches the width of each subexpression, as printed with `values`. */
  widths: Map<Expression, number>;
}

export function joinLines(parts: readonly MathLine[], separator: string): MathLine {
  return {
    latex: parts.map(part => part.latex).join(separator),
    text: parts.map(part => part.text).join(separator),
  };
}

export function printEquality(...sides: MathLine[]): MathLine {
  return joinLines(sides, ' = ');
}

export function printSymbolLine(symbol: string): MathLine {
  return { latex: printSymbolLatex(symbol), text: printSymbolText(symbol) };
}

/** Options that print `values` in place of their symbols. */
export function createPrintOptions(format: NumberFormat, values: SymbolValues = {}): LineOptions {
  const textsByValue = new Map<number, string>();
  const formatValue = (value: number): string => {
    const cachedText = textsByValue.get(value);
    if (cachedText) return cachedText;
    const text = formatNumber(value, format);
    textsByValue.set(value, text);
    return text;
  };
  return { values, formatNumber: formatValue, widths: new Map() };
}

export function printExpressionLine(expression: Expression, options: PrintOptions): MathLine {
  return { latex: printLatex(expression, options), text: printText(expression, options) };
}

export function printNumberLine(value: number, format: NumberFormat): MathLine {
  const digits = formatNumber(Math.abs(value), format);
  return printExpressionLine({ type: 'number', value }, { formatNumber: () => digits });
}

/** `unitText` includes the space that separates it from `number`, if there is one. */
export function appendUnitText(number: MathLine, unitText: string): MathLine {
  if (unitText.trim() === '') return number;
  return { latex: number.latex + getUnitLatex(unitText), text: number.text + unitText };
}

export function printQuantityLine({ value, unitId }: Quantity, format: NumberFormat): MathLine {
  return appendUnitText(printNumberLine(value, format), appendUnitLabel('', unitId));
}
