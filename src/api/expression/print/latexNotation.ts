import { groupLatexScript, printSymbolLatex } from '../symbols';
import type { NamedFunction, Notation, Sign } from './notation';

const SIGNS: Readonly<Record<Sign, string>> = { '+': '+', '-': '-', '±': '\\pm', '∓': '\\mp' };
const FUNCTION_COMMANDS: Readonly<Record<NamedFunction, string>> = {
  sin: '\\sin',
  cos: '\\cos',
  tan: '\\tan',
  asin: '\\arcsin',
  acos: '\\arccos',
  atan: '\\arctan',
  ln: '\\ln',
  log: '\\log_{10}',
};

/** Inserts a space only where a letter would otherwise extend a command or follow a script. */
function concatenateLatex(left: string, right: string): string {
  return /^\w/.test(right) && /(\\[A-Za-z]+|_\w)$/.test(left) ? `${left} ${right}` : left + right;
}

function printDelimited(opening: string, content: string, closing: string): string {
  return content.includes('\\frac')
    ? `\\left${opening}${content}\\right${closing}`
    : opening + content + closing;
}

/** The braces stop LaTeX from spacing a decimal comma as punctuation. */
function printDecimal(digits: string): string {
  return digits.replace(',', '{,}');
}

function isUprightWord(factor: string): boolean {
  return factor.startsWith('\\mathrm');
}

function printJuxtaposition(factors: readonly string[]): string {
  return factors.reduce((text, factor, index) =>
    isUprightWord(factor) || isUprightWord(factors[index - 1])
      ? `${text}\\,${factor}`
      : concatenateLatex(text, factor),
  );
}

export const LATEX_NOTATION: Notation = {
  isTwoDimensional: true,
  hasAbsoluteValueBars: true,
  multiplicationSign: ' \\times ',
  equalsSign: ' = ',
  printDecimal,
  printScientific: (mantissa, exponent) => `${printDecimal(mantissa)} \\times 10^{${exponent}}`,
  printSymbol: printSymbolLatex,
  printBrackets: content => printDelimited('(', content, ')'),
  printSigned: (sign, operand) => concatenateLatex(SIGNS[sign], operand),
  printSum: (left, sign, right) => `${left} ${SIGNS[sign]} ${right}`,
  printJuxtaposition,
  printQuotient: (numerator, denominator, isStacked) =>
    isStacked ? `\\frac{${numerator}}{${denominator}}` : `${numerator}/${denominator}`,
  printPower: (base, exponent) => `${base}^${groupLatexScript(exponent)}`,
  printRoot: (radicand, degree) => `\\sqrt${degree === 2 ? '' : `[${degree}]`}{${radicand}}`,
  printAbsoluteValue: operand => `\\left|${operand}\\right|`,
  printFunctionName: name => FUNCTION_COMMANDS[name],
  printCall: concatenateLatex,
};
