// Every operator and function is continuous inside its domain. A curve can therefore only break or
// end where a "critical term" is zero: a denominator, a radicand, the cosine under a tangent.
import {
  type BinaryExpression,
  evaluateArithmetic,
  type Expression,
  listSymbols,
} from '../expression';

interface CriticalTerm {
  expression: Expression;
  /** A zero may be a pole or a jump. Otherwise it can only be an edge of the domain. */
  isSingular: boolean;
}

const ONE: Expression = { type: 'number', value: 1 };

/** Reduces `term` to simpler terms with the same zeros: `x·|x - 1|²` gives `x` and `x - 1`. */
function listZeroFactors(term: Expression): Expression[] {
  switch (term.type) {
    case 'negation':
      return listZeroFactors(term.operand);
    case 'call':
      if (term.name === 'exp') return [];
      return term.name === 'abs' || term.name === 'sqrt' ? listZeroFactors(term.argument) : [term];
    case 'binary':
      if (term.operator === '*') return [term.left, term.right].flatMap(listZeroFactors);
      return term.operator === '/' || term.operator === '^' ? listZeroFactors(term.left) : [term];
    default:
      return [term];
  }
}

function createTerms(term: Expression, isSingular: boolean): CriticalTerm[] {
  return listZeroFactors(term)
    .filter(factor => listSymbols(factor).length > 0)
    .map(expression => ({ expression, isSingular }));
}

function listCallTerms({ name, argument }: Extract<Expression, { type: 'call' }>): CriticalTerm[] {
  switch (name) {
    case 'tan':
      return createTerms({ type: 'call', name: 'cos', argument }, true);
    case 'ln':
    case 'log':
      return createTerms(argument, true);
    case 'sqrt':
      return createTerms(argument, false);
    case 'asin':
    case 'acos':
      return (['+', '-'] as const).flatMap(operator =>
        createTerms({ type: 'binary', operator, left: ONE, right: argument }, false),
      );
    default:
      return [];
  }
}

function listOperatorTerms({ operator, left, right }: BinaryExpression): CriticalTerm[] {
  if (operator === '/') return createTerms(right, true);
  if (operator !== '^') return [];
  const exponent = evaluateArithmetic(right);
  if (exponent.status !== 'ok' || exponent.value < 0) return createTerms(left, true);
  return Number.isInteger(exponent.value) ? [] : createTerms(left, false);
}

function collectTerms(expression: Expression): CriticalTerm[] {
  switch (expression.type) {
    case 'negation':
      return collectTerms(expression.operand);
    case 'call':
      return collectTerms(expression.argument).concat(listCallTerms(expression));
    case 'binary':
      return collectTerms(expression.left).concat(
        collectTerms(expression.right),
        listOperatorTerms(expression),
      );
    default:
      return [];
  }
}

/** The distinct critical terms of `expression`, innermost first. */
export function listCriticalTerms(expression: Expression): CriticalTerm[] {
  const termsByKey = new Map(collectTerms(expression).map(term => [JSON.stringify(term), term]));
  return Array.from(termsByKey.values());
}
