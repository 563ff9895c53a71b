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
import { appendUnitLabel } from '../units';
import type { MathLine } from './types';

const MAX_CACHED_NUMBERS = 32;
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻';
const PLAIN_CHARACTERS = '0123456789-';
const UNIT_CHARACTER_LATEX: Record<string, string> = {
  ' ': '\\ ',
  '%': '\\%',
  '·': '{\\cdot}',
  '°': '{}^{\\circ}',
  '′': "{}'",
  '″': "{}''",
  µ: '{\\mu}',
  Ω: '{\\Omega}',
  Å: '\\mathring{A}',
  '⊕': '_{\\oplus}',
  '☉': '_{\\odot}',
  '₀': '_0',
  ₑ: '_e',
  ₕ: '_h',
};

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
export function createPrintOptions(
  format: NumberFormat,
  values: SymbolValues = {},
): Required<PrintOptions> {
  const formatValue = (value: number): string => formatNumber(value, format);
  return { values, formatNumber: memoize(formatValue, MAX_CACHED_NUMBERS) };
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
  const unitLatex = unitText
    .replace(/[^\w/]/g, character => UNIT_CHARACTER_LATEX[character] ?? character)
    .replace(/[⁰¹²³⁴-⁹⁻]+/g, superscript => {
      const indices = Array.from(superscript, character =>
        SUPERSCRIPT_CHARACTERS.indexOf(character),
      );
      return `^{${indices.map(index => PLAIN_CHARACTERS[index]).join('')}}`;
    });
  return { latex: `${number.latex}\\mathrm{${unitLatex}}`, text: number.text + unitText };
}

export function printQuantityLine({ value, unitId }: Quantity, format: NumberFormat): MathLine {
  return appendUnitText(printNumberLine(value, format), appendUnitLabel('', unitId));
}
