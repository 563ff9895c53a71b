import { printSymbolSpeech } from '../symbols';
import type { NamedFunction, Notation, Sign } from './notation';

const SIGNS: Readonly<Record<Sign, string>> = {
  '+': 'plus',
  '-': 'minus',
  '±': 'plus or minus',
  '∓': 'minus or plus',
};
const FUNCTION_WORDS: Readonly<Record<NamedFunction, string>> = {
  sin: 'sine',
  cos: 'cosine',
  tan: 'tangent',
  asin: 'inverse sine',
  acos: 'inverse cosine',
  atan: 'inverse tangent',
  ln: 'the natural logarithm',
  log: 'the base 10 logarithm',
};
const POWER_WORDS = new Map([
  ['2', 'squared'],
  ['3', 'cubed'],
]);

export const SPEECH_NOTATION: Notation = {
  isTwoDimensional: false,
  hasAbsoluteValueBars: false,
  fractionNames: new Map([
    ['1/2', 'one half'],
    ['3/2', 'three halves'],
    ['1/3', 'one third'],
    ['2/3', 'two thirds'],
    ['4/3', 'four thirds'],
    ['1/4', 'one quarter'],
    ['2/5', 'two fifths'],
  ]),
  multiplicationSign: ' times ',
  equalsSign: ' equals ',
  printDecimal: digits => digits,
  printScientific: (mantissa, exponent) =>
    `${mantissa} times 10 to the power of ${exponent.replace('-', 'minus ')}`,
  printSymbol: printSymbolSpeech,
  printBrackets: content => `open bracket ${content} close bracket`,
  printSigned: (sign, operand) => `${SIGNS[sign]} ${operand}`,
  printSum: (left, sign, right) => `${left} ${SIGNS[sign]} ${right}`,
  printJuxtaposition: factors => factors.join(' times '),
  printQuotient: (numerator, denominator) => `${numerator} divided by ${denominator}`,
  printPower: (base, exponent) =>
    `${base} ${POWER_WORDS.get(exponent) ?? `to the power of ${exponent}`}`,
  printRoot: (radicand, degree) => `the ${degree === 2 ? 'square' : 'cube'} root of ${radicand}`,
  printAbsoluteValue: operand => `the absolute value of ${operand}`,
  printFunctionName: name => FUNCTION_WORDS[name],
  printCall: (functionName, argument) => `${functionName} of ${argument}`,
};
