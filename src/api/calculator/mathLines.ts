import type { Quantity } from '../catalog';
import {
  type Expression,
  printLatex,
  printSymbolLatex,
  printSymbolText,
  printText,
  type SymbolValues,
} from '../expression';
import { formatNumber, type NumberFormat } from '../numbers';
import { appendUnitLabel } from '../units';
import type { MathLine } from './types';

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

export function joinLines(parts: readonly MathLine[], separator: string | MathLine): MathLine {
  const { latex, text } =
    typeof separator === 'string' ? { latex: separator, text: separator } : separator;
  return {
    latex: parts.map(part => part.latex).join(latex),
    text: parts.map(part => part.text).join(text),
  };
}

export function printEquality(...sides: MathLine[]): MathLine {
  return joinLines(sides, ' = ');
}

export function printSymbolLine(symbol: string): MathLine {
  return { latex: printSymbolLatex(symbol), text: printSymbolText(symbol) };
}

export function printExpressionLine(
  expression: Expression,
  format: NumberFormat,
  values?: SymbolValues,
): MathLine {
  const options = { values, formatNumber: (value: number) => formatNumber(value, format) };
  return { latex: printLatex(expression, options), text: printText(expression, options) };
}

export function printNumberLine(value: number, format: NumberFormat): MathLine {
  return printExpressionLine({ type: 'number', value }, format);
}

/** `unitText` includes the space that separates it from `number`, if there is one. */
export function appendUnitText(number: MathLine, unitText: string): MathLine {
  if (unitText.trim() === '') return number;
  const unitLatex = Array.from(unitText, character => UNIT_CHARACTER_LATEX[character] ?? character)
    .join('')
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
