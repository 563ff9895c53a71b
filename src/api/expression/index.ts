export { compileExpression, evaluateExpression } from './compile';
export type { SymbolValues } from './compile';
export { evaluateArithmetic } from './evaluateArithmetic';
export { memoize } from './memoize';
export { getEquation, parseEquation, parseExpression } from './parse';
export type { ParsedExpression } from './parse';
export { MAX_EXPRESSION_LENGTH, MAX_NESTING_DEPTH } from './parseError';
export type { ParseError } from './parseError';
export { listFactors } from './print/fragment';
export type { PrintOptions } from './print/fragment';
export {
  printEquationLatex,
  printEquationSpeech,
  printEquationText,
  printLatex,
  printSpeech,
  printText,
} from './print/printers';
export { addWithoutResidue, removeRoundingResidue } from './roundingResidue';
export { findOddDenominatorFraction } from './scalars';
export type { RealFunction } from './scalars';
export { formatSuperscript } from './scriptCharacters';
export {
  formatSymbol,
  PLUS_MINUS_SYMBOL,
  printSymbolLatex,
  printSymbolSpeech,
  printSymbolText,
  splitSymbolMarkup,
} from './symbols';
export { countNodes, listSymbols } from './traverse';
export { FUNCTION_NAMES, TRIGONOMETRIC_FUNCTIONS } from './types';
export type {
  BinaryExpression,
  BinaryOperator,
  DecimalSeparator,
  Equation,
  Expression,
  FunctionName,
} from './types';
