// Decides brackets, signs and multiplication signs for every notation.
import { type BinaryExpression, type Expression, TRIGONOMETRIC_FUNCTIONS } from '../types';
import {
  addBrackets,
  delimitOperand,
  extendFragment,
  findSubstitutedValue,
  type Fragment,
  isLetter,
  listFactors,
  type Placement,
  PRECEDENCE,
  type PrintContext,
  printNumber,
  requirePrecedence,
} from './fragment';
import { findLiteralFraction, findNamedCall, type NamedCall } from './patterns';
import { combineSigns, splitSign } from './signs';

const EULER_NUMBER: Expression = { type: 'constant', name: 'e' };

function printTerm(term: Expression, context: PrintContext): string {
  return requirePrecedence(printNode(term, context), PRECEDENCE.quotient, context).text;
}

function printSum(
  { left, right }: BinaryExpression,
  operator: '+' | '-',
  context: PrintContext,
): Fragment {
  const leftFragment = printNode(left, context);
  const signedRight = splitSign(right);
  const sign = combineSigns(operator, signedRight.sign);
  const rightText = printTerm(sign ? signedRight.operand : right, context);
  const text = context.notation.printSum(leftFragment.text, sign ?? operator, rightText);
  return extendFragment(leftFragment, text, PRECEDENCE.sum);
}

function printProduct(
  product: BinaryExpression,
  context: PrintContext,
  placement: Placement,
): Fragment {
  const factors = listFactors(product);
  const fragments = factors.map((factor, index) => {
    const isLast = index === factors.length - 1;
    const isFollowed = isLast
      ? placement.isFollowed
      : !(findNamedCall(factor) && findNamedCall(factors[index + 1]));
    const fragment = printNode(factor, context, { isFactor: true, isFollowed });
    return requirePrecedence(fragment, PRECEDENCE.factor, context);
  });
  // Juxtaposed, 2 and 3 would read as 23, and 2 and a stacked fraction as a mixed number.
  const groups: string[][] = [];
  fragments.forEach(({ text, startsWithDigit }, index) => {
    if (index === 0 || startsWithDigit) groups.push([text]);
    else groups[groups.length - 1].push(text);
  });
  const { printJuxtaposition, multiplicationSign } = context.notation;
  const text = groups.map(printJuxtaposition).join(multiplicationSign);
  return extendFragment(fragments[0], text, PRECEDENCE.product);
}

function printInlineQuotient({ left, right }: BinaryExpression, context: PrintContext): Fragment {
  const { notation } = context;
  const numerator = requirePrecedence(
    printNode(left, context, { isFollowed: true }),
    PRECEDENCE.product,
    context,
  );
  // In a typeset exponent, textbooks leave a product of letters bare: e^{-t/RC}.
  const isBare =
    notation.isTwoDimensional && listFactors(right).every(factor => isLetter(factor, context));
  const denominator = requirePrecedence(
    printNode(right, context),
    isBare ? PRECEDENCE.product : PRECEDENCE.factor,
    context,
  );
  const text = notation.printQuotient(numerator.text, denominator.text, false);
  return extendFragment(numerator, text, PRECEDENCE.quotient);
}

function printQuotient(quotient: BinaryExpression, context: PrintContext): Fragment {
  const { notation, isExponent } = context;
  const fractionName = notation.fractionNames?.get(findLiteralFraction(quotient) ?? '');
  if (fractionName) return { text: fractionName, precedence: PRECEDENCE.factor };
  if (!notation.isTwoDimensional || isExponent) return printInlineQuotient(quotient, context);
  const numerator = printNode(quotient.left, context);
  const text = notation.printQuotient(
    numerator.text,
    printNode(quotient.right, context).text,
    true,
  );
  return extendFragment(numerator, text, PRECEDENCE.factor);
}

function printRoot(
  radicand: Expression,
  degree: 2 | 3,
  context: PrintContext,
  placement: Placement,
): Fragment {
  const { notation } = context;
  const fragment = printNode(radicand, context);
  const text = notation.isTwoDimensional
    ? fragment.text
    : delimitOperand(fragment, context, placement);
  return { text: notation.printRoot(text, degree), precedence: PRECEDENCE.factor };
}

function printAbsoluteValue(
  operand: Expression,
  context: PrintContext,
  placement: Placement,
): Fragment {
  const { notation } = context;
  const fragment = printNode(operand, context);
  const text = notation.hasAbsoluteValueBars
    ? fragment.text
    : delimitOperand(fragment, context, placement);
  return {
    text: notation.printAbsoluteValue(text),
    precedence: notation.hasAbsoluteValueBars ? PRECEDENCE.atom : PRECEDENCE.factor,
  };
}

function printExponent(exponent: Expression, context: PrintContext, placement: Placement): string {
  // Most exponents are a number, which prints the same at either level.
  const exponentContext = exponent.type === 'number' ? context : { ...context, isExponent: true };
  const fragment = printNode(exponent, exponentContext);
  if (context.notation.isTwoDimensional) return fragment.text;
  const { sign, operand } = splitSign(exponent);
  const isInteger =
    (sign === '+' || sign === '-') &&
    operand.type === 'number' &&
    /^\d+$/.test(context.formatNumber(operand.value));
  return isInteger ? fragment.text : delimitOperand(fragment, context, placement);
}

function printPower(
  base: Expression,
  exponent: Expression,
  context: PrintContext,
  placement: Placement,
): Fragment {
  if (findLiteralFraction(exponent) === '1/3') return printRoot(base, 3, context, placement);
  const baseFragment = requirePrecedence(
    printNode(base, context, { isFactor: placement.isFactor }),
    PRECEDENCE.atom,
    context,
  );
  const text = context.notation.printPower(
    baseFragment.text,
    printExponent(exponent, context, placement),
  );
  return extendFragment(baseFragment, text, PRECEDENCE.factor);
}

function printNamedCall(
  { name, argument, power }: NamedCall,
  context: PrintContext,
  { isFollowed }: Placement,
): Fragment {
  const { notation } = context;
  const fragment = printNode(argument, context);
  // Textbooks leave a product bare only as an angle: sin ωt, but arcsin(mNλ).
  const isMonomial = (
    TRIGONOMETRIC_FUNCTIONS.includes(name) ? listFactors(argument) : [argument]
  ).every(
    (factor, index) => isLetter(factor, context) || (index === 0 && factor.type === 'number'),
  );
  const isBare = isMonomial && !isFollowed && fragment.precedence >= PRECEDENCE.product;
  const word = notation.printFunctionName(name);
  const text = notation.printCall(
    power ? notation.printPower(word, String(power)) : word,
    isBare ? fragment.text : addBrackets(fragment, context).text,
  );
  return { text, precedence: PRECEDENCE.factor };
}

function printBinary(
  expression: BinaryExpression,
  context: PrintContext,
  placement: Placement,
): Fragment {
  switch (expression.operator) {
    case '*':
      return printProduct(expression, context, placement);
    case '/':
      return printQuotient(expression, context);
    case '^':
      return printPower(expression.left, expression.right, context, placement);
    default:
      return printSum(expression, expression.operator, context);
  }
}

export function printNode(
  expression: Expression,
  context: PrintContext,
  placement: Placement = {},
): Fragment {
  const { sign, operand } = splitSign(expression);
  if (sign !== '+' || expression.type === 'negation') {
    return {
      text: context.notation.printSigned(sign, printTerm(operand, context)),
      precedence: PRECEDENCE.signed,
    };
  }
  const namedCall = findNamedCall(expression);
  if (namedCall) return printNamedCall(namedCall, context, placement);
  const value = findSubstitutedValue(expression, context);
  if (value !== undefined) {
    const fragment = printNumber(value, context);
    return placement.isFactor ? addBrackets(fragment, context) : fragment;
  }
  switch (expression.type) {
    case 'number':
      return printNumber(expression.value, context);
    case 'binary':
      return printBinary(expression, context, placement);
    case 'call': {
      const { name, argument } = expression;
      if (name === 'exp') return printPower(EULER_NUMBER, argument, context, placement);
      return name === 'sqrt'
        ? printRoot(argument, 2, context, placement)
        : printAbsoluteValue(argument, context, placement);
    }
    default:
      return { text: context.notation.printSymbol(expression.name), precedence: PRECEDENCE.atom };
  }
}
