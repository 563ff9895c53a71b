import {
  type BinaryExpression,
  type BinaryOperator,
  type Expression,
  findOddDenominatorFraction,
  type SymbolValues,
} from '../../expression';
import { containsSymbol, createSymbol, replaceNodes } from '../tree';
import {
  addEstimates,
  createExact,
  createInput,
  divideEstimates,
  type Estimate,
  multiplyEstimates,
  negateEstimate,
  subtractEstimates,
} from './arithmetic';
import { estimatePower, FUNCTION_ESTIMATORS } from './functions';

/** Resolves a symbol to its value. */
export type Scope = (symbol: string) => Estimate;

const OPERATOR_ESTIMATORS: Record<BinaryOperator, (left: Estimate, right: Estimate) => Estimate> = {
  '+': addEstimates,
  '-': subtractEstimates,
  '*': multiplyEstimates,
  '/': divideEstimates,
  '^': estimatePower,
};

/** `low` is π − `Math.PI`, which a root millions of periods from 0 needs. */
const CONSTANT_ESTIMATES = {
  pi: { ...createInput(Math.PI), low: 1.2246467991473532e-16 },
  e: createInput(Math.E),
};

export function createScope(values: SymbolValues): Scope {
  return symbol => {
    const value = values[symbol];
    if (typeof value !== 'number') throw new Error(`values has no entry for symbol "${symbol}"`);
    return createInput(value);
  };
}

export function extendScope(scope: Scope, name: string, estimate: Estimate): Scope {
  return symbol => (symbol === name ? estimate : scope(symbol));
}

function estimateBinary(expression: BinaryExpression, scope: Scope): Estimate {
  const left = estimateExpression(expression.left, scope);
  if (Number.isNaN(left.value)) return left;
  const right = estimateExpression(expression.right, scope);
  if (Number.isNaN(right.value)) return right;

  const oddRoot =
    expression.operator === '^' && left.value < 0 && findOddDenominatorFraction(expression.right);
  if (!oddRoot) return OPERATOR_ESTIMATORS[expression.operator](left, right);
  const magnitude = estimatePower(negateEstimate(left), right);
  return oddRoot.numerator % 2 === 0 ? magnitude : negateEstimate(magnitude);
}

/** Evaluates `expression` with an error bound. The first `UNDEFINED` or `NOT_REAL` propagates. */
export function estimateExpression(expression: Expression, scope: Scope): Estimate {
  switch (expression.type) {
    case 'number':
      return (Number.isSafeInteger(expression.value) ? createExact : createInput)(expression.value);
    case 'constant':
      return CONSTANT_ESTIMATES[expression.name];
    case 'symbol':
      return scope(expression.name);
    case 'negation':
      return negateEstimate(estimateExpression(expression.operand, scope));
    case 'binary':
      return estimateBinary(expression, scope);
    case 'call': {
      const argument = estimateExpression(expression.argument, scope);
      if (Number.isNaN(argument.value)) return argument;
      return FUNCTION_ESTIMATORS[expression.name](argument);
    }
  }
}

/** `estimateExpression` as a function of `variable`, with every other part evaluated once. */
export function compileEstimator(
  expression: Expression,
  variable: string,
  scope: Scope,
): (x: Estimate) => Estimate {
  const estimates: Record<string, Estimate> = {};
  const folded = replaceNodes(expression, node => {
    if (containsSymbol(node, variable)) return undefined;
    // As an exponent, only a literal fraction gives a negative base a real power.
    if (findOddDenominatorFraction(node)) return node;
    const name = `#${Object.keys(estimates).length}`;
    estimates[name] = estimateExpression(node, scope);
    return createSymbol(name);
  });
  return x => estimateExpression(folded, symbol => (symbol === variable ? x : estimates[symbol]));
}
