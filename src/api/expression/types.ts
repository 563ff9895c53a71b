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

export const TRIGONOMETRIC_FUNCTIONS: readonly string[] = ['sin', 'cos', 'tan'];

export type BinaryOperator = '+' | '-' | '*' | '/' | '^';
export type DecimalSeparator = '.' | ',';

/** An immutable syntax tree. The parser reads `pow(a, b)` as the binary operator `^`. */
export type Expression =
  /** `literal` is the exact value, as `1.5e3`, of a number typed with more digits than `value` holds. */
  | { type: 'number'; value: number; literal?: string }
  | { type: 'constant'; name: 'pi' | 'e' }
  | { type: 'symbol'; name: string }
  | { type: 'negation'; operand: Expression }
  | { type: 'binary'; operator: BinaryOperator; left: Expression; right: Expression }
  | { type: 'call'; name: FunctionName; argument: Expression };

export type BinaryExpression = Extract<Expression, { type: 'binary' }>;

export interface Equation {
  left: Expression;
  right: Expression;
}
