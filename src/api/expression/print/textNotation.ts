import { memoize } from '../memoize';
import { formatSuperscript } from '../scriptCharacters';
import { printSymbolText } from '../symbols';
import type { NamedFunction, Notation, Sign } from './notation';

const MAX_CACHED_EXPONENTS = 32;

const SIGNS: Readonly<Record<Sign, string>> = { '+': '+', '-': '−', '±': '±', '∓': '∓' };
const FUNCTION_WORDS: Readonly<Record<NamedFunction, string>> = {
  sin: 'sin',
  cos: 'cos',
  tan: 'tan',
  asin: 'arcsin',
  acos: 'arccos',
  atan: 'arctan',
  ln: 'ln',
  log: 'log₁₀',
};

const printSuperscript = memoize(formatSuperscript, MAX_CACHED_EXPONENTS);

/** Whether `factor` starts with a function name or a symbol such as `kB` or `R(eq)`. */
function isWord(factor: string): boolean {
  return /^Δ?[A-Za-zΑ-ΓΕ-Ωα-ωℰ]′?[A-Za-zα-ω(]/.test(factor);
}

function printJuxtaposition(factors: readonly string[]): string {
  return factors.reduce((text, factor, index) =>
    isWord(factor) || isWord(factors[index - 1]) ? `${text} ${factor}` : text + factor,
  );
}

export const TEXT_NOTATION: Notation = {
  isTwoDimensional: false,
  hasAbsoluteValueBars: true,
  multiplicationSign: ' × ',
  equalsSign: ' = ',
  printDecimal: digits => digits,
  printScientific: (mantissa, exponent) => `${mantissa} × 10${printSuperscript(exponent)}`,
  printSymbol: printSymbolText,
  printBrackets: content => `(${content})`,
  printSigned: (sign, operand) => SIGNS[sign] + operand,
  printSum: (left, sign, right) => `${left} ${SIGNS[sign]} ${right}`,
  printJuxtaposition,
  printQuotient: (numerator, denominator) => `${numerator}/${denominator}`,
  printPower: (base, exponent) =>
    /^−?\d+$/.test(exponent) ? base + printSuperscript(exponent) : `${base}^${exponent}`,
  printRoot: (radicand, degree) => (degree === 2 ? '√' : '∛') + radicand,
  printAbsoluteValue: operand => `|${operand}|`,
  printFunctionName: name => FUNCTION_WORDS[name],
  printCall: (functionName, argument) =>
    argument.startsWith('(') ? functionName + argument : `${functionName} ${argument}`,
};
