import { printSymbolSpeech } from '../symbols';
import type { Equation, Expression } from '../types';
import type { PrintOptions } from './fragment';
import { LATEX_NOTATION } from './latexNotation';
import type { Notation } from './notation';
import { printNode } from './printNode';
import { SPEECH_NOTATION } from './speechNotation';
import { TEXT_NOTATION } from './textNotation';

export interface SpeechOptions extends PrintOptions {
  /** The words for a symbol, such as "net force". If undefined, the symbol is spelt out. */
  getSymbolName?: (symbol: string) => string | undefined;
}

function printExpression(
  expression: Expression,
  notation: Notation,
  { formatNumber = String, values = {} }: PrintOptions = {},
): string {
  return printNode(expression, { notation, formatNumber, values, isExponent: false }).text;
}

function printEquation(
  { left, right }: Equation,
  notation: Notation,
  options?: PrintOptions,
): string {
  return [left, right]
    .map(side => printExpression(side, notation, options))
    .join(notation.equalsSign);
}

function createSpeechNotation({ getSymbolName }: SpeechOptions = {}): Notation {
  return {
    ...SPEECH_NOTATION,
    printSymbol: name => {
      const isConstant = name === 'pi' || name === 'e';
      return (isConstant ? undefined : getSymbolName?.(name)) ?? printSymbolSpeech(name);
    },
  };
}

export function printLatex(expression: Expression, options?: PrintOptions): string {
  return printExpression(expression, LATEX_NOTATION, options);
}

/** Prints plain Unicode on one line, such as `±√(2K/m)`. */
export function printText(expression: Expression, options?: PrintOptions): string {
  return printExpression(expression, TEXT_NOTATION, options);
}

/** Prints words for a screen reader, such as "mass times acceleration". */
export function printSpeech(expression: Expression, options?: SpeechOptions): string {
  return printExpression(expression, createSpeechNotation(options), options);
}

export function printEquationLatex(equation: Equation, options?: PrintOptions): string {
  return printEquation(equation, LATEX_NOTATION, options);
}

export function printEquationText(equation: Equation, options?: PrintOptions): string {
  return printEquation(equation, TEXT_NOTATION, options);
}

export function printEquationSpeech(equation: Equation, options?: SpeechOptions): string {
  return printEquation(equation, createSpeechNotation(options), options);
}
