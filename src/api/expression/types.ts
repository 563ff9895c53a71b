export const FUNCTION_NAMES = [
  'sin',
  'cos',
  'tan',
  'asin',
  'acos',
  'atan',
  'exp',
  'ln',
  'log',
  'sqrt',
  'abs',
] as const;

export type FunctionName = (typeof FUNCTION_NAMES)[number];
export type BinaryOperator = '+' | '-' | '*' | '/' | '^';
export type DecimalSeparator = '.' | ',';

/** An immutable syntax tree. The parser reads `pow(a, b)` as the binary operator `^`. */
export type Expression =
  | { type: 'number'; value: number }
  | { type: 'constant'; name: 'pi' | 'e' }
  | { type: 'symbol'; name: string }
  | { type: 'negation'; operand: Expression }
  | { type: 'binary'; operator: BinaryOperator; left: Expression; right: Expression }
  | { type: 'call'; name: FunctionName; argument: Expression };

export interface Equation {
  left: Expression;
  right: Expression;
}
