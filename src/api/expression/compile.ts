import {
  combineOperands,
  type Compiled,
  composeFunction,
  IDENTITY_FUNCTION,
  negateOperand,
} from './closures';
import { findOddRootPower, FUNCTIONS, type RealFunction } from './scalars';
import type { BinaryExpression, Expression } from './types';

export type SymbolValues = Readonly<Record<string, number>>;

interface CompileContext {
  variable?: string;
  values: SymbolValues;
}

function isOne(expression: Expression): boolean {
  return expression.type === 'number' && expression.value === 1;
}

/** Returns `u` if `expression` is `exp(u)` or `e^u`. */
function findNaturalExponent(expression: Expression): Expression | undefined {
  if (expression.type === 'call' && expression.name === 'exp') return expression.argument;
  if (expression.type !== 'binary' || expression.operator !== '^') return undefined;
  const { left, right } = expression;
  return left.type === 'constant' && left.name === 'e' ? right : undefined;
}

/** `exp(u) - 1` and `1 - exp(u)` lose every digit for a tiny `u` unless they use expm1. */
function compileExponentialMinusOne(
  { left, right }: BinaryExpression,
  context: CompileContext,
): Compiled | undefined {
  if (!isOne(left) && !isOne(right)) return undefined;
  const exponent = findNaturalExponent(isOne(left) ? right : left);
  if (!exponent) return undefined;
  const difference = composeFunction(Math.expm1, compileNode(exponent, context));
  return isOne(left) ? negateOperand(difference) : difference;
}

/** `ln(1 + u)`, `ln(u + 1)` and `ln(1 - u)` need log1p for the same reason. */
function compileLogarithmOfOnePlus(
  argument: Expression,
  context: CompileContext,
): Compiled | undefined {
  if (argument.type !== 'binary') return undefined;
  const { operator, left, right } = argument;
  if (operator === '-' && isOne(left)) {
    return composeFunction(Math.log1p, negateOperand(compileNode(right, context)));
  }
  if (operator !== '+' || (!isOne(left) && !isOne(right))) return undefined;
  return composeFunction(Math.log1p, compileNode(isOne(left) ? right : left, context));
}

function compileSpecialPower(
  power: BinaryExpression,
  context: CompileContext,
): Compiled | undefined {
  const naturalExponent = findNaturalExponent(power);
  if (naturalExponent) return composeFunction(FUNCTIONS.exp, compileNode(naturalExponent, context));
  const raiseBase = findOddRootPower(power.right);
  return raiseBase && composeFunction(raiseBase, compileNode(power.left, context));
}

/** Compiles the forms that plain IEEE 754 operations would evaluate inaccurately or as NaN. */
function compileSpecialForm(expression: Expression, context: CompileContext): Compiled | undefined {
  if (expression.type === 'call' && expression.name === 'ln') {
    return compileLogarithmOfOnePlus(expression.argument, context);
  }
  if (expression.type !== 'binary') return undefined;
  if (expression.operator === '-') return compileExponentialMinusOne(expression, context);
  return expression.operator === '^' ? compileSpecialPower(expression, context) : undefined;
}

function compileSymbol(name: string, { variable, values }: CompileContext): Compiled {
  if (name === variable) return IDENTITY_FUNCTION;
  const value = values[name];
  if (typeof value !== 'number') throw new Error(`values has no entry for symbol "${name}"`);
  return value;
}

function compileNode(expression: Expression, context: CompileContext): Compiled {
  switch (expression.type) {
    case 'number':
      return expression.value;
    case 'constant':
      return expression.name === 'pi' ? Math.PI : Math.E;
    case 'symbol':
      return compileSymbol(expression.name, context);
    case 'negation':
      return negateOperand(compileNode(expression.operand, context));
    case 'call':
      return (
        compileSpecialForm(expression, context) ??
        composeFunction(FUNCTIONS[expression.name], compileNode(expression.argument, context))
      );
    case 'binary':
      return (
        compileSpecialForm(expression, context) ??
        combineOperands(
          expression.operator,
          compileNode(expression.left, context),
          compileNode(expression.right, context),
        )
      );
  }
}

/**
 * Compiles `expression` to a function of `variable`, evaluating constant subtrees once. The
 * function returns NaN outside its domain and an infinity for a division by zero. Throws if
 * `values` lacks any other symbol.
 */
export function compileExpression(
  expression: Expression,
  variable: string,
  values: SymbolValues = {},
): RealFunction {
  const compiled = compileNode(expression, { variable, values });
  return typeof compiled === 'number' ? () => compiled : compiled;
}

/** Evaluates `expression` by the rules of `compileExpression`. */
export function evaluateExpression(expression: Expression, values: SymbolValues = {}): number {
  // With no variable in scope, the whole tree folds to a constant.
  return compileNode(expression, { values }) as number;
}
