import type { FunctionName } from '../types';

export type Sign = '+' | '-' | '±' | '∓';
/** The functions that print as a word before their argument. */
export type NamedFunction = Exclude<FunctionName, 'exp' | 'sqrt' | 'abs'>;

/** Spells each construct in one output format. Operands arrive printed and already bracketed. */
export interface Notation {
  /** Whether layout delimits fractions, exponents and radicands, so that they need no brackets. */
  isTwoDimensional: boolean;
  /** Whether an absolute value has an opening and a closing mark. */
  hasAbsoluteValueBars: boolean;
  /** Fractions that print as one term, keyed by `numerator/denominator`. */
  fractionNames?: ReadonlyMap<string, string>;
  printDecimal: (digits: string) => string;
  printScientific: (mantissa: string, exponent: string) => string;
  printSymbol: (name: string) => string;
  printBrackets: (content: string) => string;
  printSigned: (sign: Sign, operand: string) => string;
  printSum: (left: string, sign: Sign, right: string) => string;
  /** Prints a product without multiplication signs, where the format allows. */
  printJuxtaposition: (factors: readonly string[]) => string;
  /** The explicit multiplication sign, with its spacing. */
  multiplicationSign: string;
  equalsSign: string;
  printQuotient: (numerator: string, denominator: string, isStacked: boolean) => string;
  printPower: (base: string, exponent: string) => string;
  printRoot: (radicand: string, degree: 2 | 3) => string;
  printAbsoluteValue: (operand: string) => string;
  printFunctionName: (name: NamedFunction) => string;
  printCall: (functionName: string, argument: string) => string;
}
