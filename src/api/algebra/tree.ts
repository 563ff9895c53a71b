import type {
  BinaryExpression,
  BinaryOperator,
  Equation,
  Expression,
  FunctionName,
} from '../expression';

export function createNumber(value: number): Expression {
  return value < 0 ? createNegation({ type: 'number', value: -value }) : { type: 'number', value };
}

export function createSymbol(name: string): Expression {
  return { type: 'symbol', name };
}

export function createNegation(operand: Expression): Expression {
  return { type: 'negation', operand };
}

export function createBinary(
  left: Expression,
  operator: BinaryOperator,
  right: Expression,
): Expression {
  return { type: 'binary', operator, left, right };
}

export function createCall(name: FunctionName, argument: Expression): Expression {
  return { type: 'call', name, argument };
}

/** The product of `factors` from left to right, or 1 if there are none. */
export function createProduct(factors: readonly Expression[]): Expression {
  if (factors.length === 0) return createNumber(1);
  return factors.reduce((product, factor) => createBinary(product, '*', factor));
}

/** `left - right`, which is 0 at a root of `equation`. */
export function createResidual({ left, right }: Equation): Expression {
  return createBinary(left, '-', right);
}

export function hasOperator<Operator extends BinaryOperator>(
  expression: Expression,
  operator: Operator,
): expression is BinaryExpression & { operator: Operator } {
  return expression.type === 'binary' && expression.operator === operator;
}

export function isSum(
  expression: Expression,
): expression is BinaryExpression & { operator: '+' | '-' } {
  return hasOperator(expression, '+') || hasOperator(expression, '-');
}

export function listOperands(expression: Expression): Expression[] {
  switch (expression.type) {
    case 'negation':
      return [expression.operand];
    case 'call':
      return [expression.argument];
    case 'binary':
      return [expression.left, expression.right];
    default:
      return [];
  }
}

export function mapOperands(
  expression: Expression,
  transform: (operand: Expression) => Expression,
): Expression {
  switch (expression.type) {
    case 'negation':
      return createNegation(transform(expression.operand));
    case 'call':
      return createCall(expression.name, transform(expression.argument));
    case 'binary':
      return {
        ...expression,
        left: transform(expression.left),
        right: transform(expression.right),
      };
    default:
      return expression;
  }
}

function collectNodes(expression: Expression, nodes: Expression[]): Expression[] {
  nodes.push(expression);
  for (const operand of listOperands(expression)) collectNodes(operand, nodes);
  return nodes;
}

/** `expression` and all of its subexpressions, in pre-order. */
export function listNodes(expression: Expression): Expression[] {
  return collectNodes(expression, []);
}

export function containsSymbol(expression: Expression, name: string): boolean {
  switch (expression.type) {
    case 'binary':
      return containsSymbol(expression.left, name) || containsSymbol(expression.right, name);
    case 'negation':
      return containsSymbol(expression.operand, name);
    case 'call':
      return containsSymbol(expression.argument, name);
    default:
      return expression.type === 'symbol' && expression.name === name;
  }
}

/** Replaces each outermost node for which `findReplacement` returns an expression. */
export function replaceNodes(
  expression: Expression,
  findReplacement: (node: Expression) => Expression | undefined,
): Expression {
  return (
    findReplacement(expression) ??
    mapOperands(expression, operand => replaceNodes(operand, findReplacement))
  );
}

export function replaceSymbols(
  expression: Expression,
  replacements: ReadonlyMap<string, Expression>,
): Expression {
  return replaceNodes(expression, node =>
    node.type === 'symbol' ? replacements.get(node.name) : undefined,
  );
}

/** A string that is equal for two expressions exactly when their trees are equal. */
export function serializeExpression(expression: Expression): string {
  switch (expression.type) {
    case 'number':
      return String(expression.value);
    case 'negation':
      return `(-${serializeExpression(expression.operand)})`;
    case 'call':
      return `${expression.name}(${serializeExpression(expression.argument)})`;
    case 'binary':
      return `(${serializeExpression(expression.left)}${expression.operator}${serializeExpression(expression.right)})`;
    default:
      return expression.name;
  }
}
