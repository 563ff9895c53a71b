// Grammar, from the lowest precedence to the highest:
//
//   equation   = sum ["=" sum]
//   sum        = product {("+" | "-") product}
//   product    = factor {["*" | "/"] factor}        left to right, so 1/2x is (1/2)x
//   factor     = ("+" | "-") factor | primary ["^" factor | superscript]
//   primary    = number | constant | symbol | "(" sum ")" | call
//   call       = "pow(" sum "," sum ")" | function [exponent] argument
//   argument   = "(" sum ")" | factor {factor}      sin 3x; √ takes one factor
import type {
  ConstantNode,
  FunctionNode,
  MathNode,
  OperatorNode,
  ParenthesisNode,
  SymbolNode,
} from 'mathjs';
import { parseSyntaxTree } from '../../../generated/mathjsParser';
import { PLACEHOLDER_PREFIX, readCanonicalText, type TokenCursor } from './canonicalize';
import { evaluateArithmetic } from './evaluateArithmetic';
import { memoize } from './memoize';
import {
  MAX_EXPRESSION_LENGTH,
  type ParseError,
  ParseException,
  throwParseError,
} from './parseError';
import type { ParseOptions } from './parseOptions';
import { tokenize } from './tokenize';
import type { LeafToken, Token } from './tokens';
import { listLeaves } from './traverse';
import type { BinaryOperator, Equation, Expression, FunctionName } from './types';

export type ParsedExpression = { status: 'ok'; expression: Expression } | ParseError;
export type ParsedEquation = { status: 'ok'; equation: Equation } | ParseError;

/** The only nodes that mathjs builds from canonical text. */
type CanonicalNode = ConstantNode | SymbolNode | ParenthesisNode | FunctionNode | OperatorNode;

interface Parser extends TokenCursor {
  /** Catalogue text is trusted, so its constant subtrees are not evaluated while parsing. */
  isTrusted: boolean;
}

const EQUATION_CACHE_SIZE = 128;

function convertNode(mathNode: MathNode, tokens: readonly Token[]): Expression {
  const node = mathNode as CanonicalNode;
  switch (node.type) {
    case 'ConstantNode':
      return { type: 'number', value: node.value };
    case 'SymbolNode':
      return (tokens[Number(node.name.slice(PLACEHOLDER_PREFIX.length))] as LeafToken).leaf;
    case 'ParenthesisNode':
      return convertNode(node.content, tokens);
    case 'FunctionNode':
      return {
        type: 'call',
        name: node.fn.name as FunctionName,
        argument: convertNode(node.args[0], tokens),
      };
    case 'OperatorNode': {
      const left = convertNode(node.args[0], tokens);
      if (node.args.length === 1) return { type: 'negation', operand: left };
      const right = convertNode(node.args[1], tokens);
      return { type: 'binary', operator: node.op as BinaryOperator, left, right };
    }
  }
}

/** Refuses a constant subtree, such as `9^9^9`, whose value a double cannot hold. */
function assertRepresentable(expression: Expression, tokens: readonly Token[]): void {
  const result = evaluateArithmetic(expression);
  if (result.status !== 'overflow' && result.status !== 'underflow') return;
  const [firstLeaf] = listLeaves(result.subtree);
  const token = tokens.find(candidate => candidate.kind === 'leaf' && candidate.leaf === firstLeaf);
  throwParseError(result.status, (token ?? tokens[0]).span);
}

function readExpression(parser: Parser): Expression {
  const expression = convertNode(parseSyntaxTree(readCanonicalText(parser)), parser.tokens);
  if (!parser.isTrusted) assertRepresentable(expression, parser.tokens);
  return expression;
}

function readEquation(parser: Parser): Equation {
  const left = readExpression(parser);
  if (parser.tokens[parser.index].kind !== '=')
    return { left, right: { type: 'number', value: 0 } };
  parser.index += 1;
  return { left, right: readExpression(parser) };
}

function assertAtEnd({ tokens, index }: TokenCursor): void {
  const { kind, span } = tokens[index];
  if (kind === ')') throwParseError('unmatched-bracket', span);
  if (kind === ',') throwParseError('unexpected-comma', span);
  if (kind === '=') throwParseError('unexpected-equals', span);
}

function parseText<Result>(
  text: string,
  { decimalSeparator = '.', symbols = 'typed', allowsDefinition = false }: ParseOptions,
  read: (parser: Parser) => Result,
): Result | ParseError {
  try {
    if (text.length > MAX_EXPRESSION_LENGTH) {
      throwParseError('too-long', { position: MAX_EXPRESSION_LENGTH + 1, text: '' });
    }
    const tokens = tokenize(text, { decimalSeparator, symbols, allowsDefinition });
    if (tokens[0].kind === 'end') throwParseError('empty', tokens[0].span);
    const parser = { tokens, index: 0, depth: 0, isTrusted: symbols === 'catalog' };
    const result = read(parser);
    assertAtEnd(parser);
    return result;
  } catch (error) {
    if (error instanceof ParseException) return error.parseError;
    throw error;
  }
}

export function parseExpression(text: string, options: ParseOptions = {}): ParsedExpression {
  return parseText<ParsedExpression>(text, options, parser => ({
    status: 'ok',
    expression: readExpression(parser),
  }));
}

/** Text without `=` is read as `text = 0`. */
export function parseEquation(text: string, options: ParseOptions = {}): ParsedEquation {
  return parseText<ParsedEquation>(text, options, parser => ({
    status: 'ok',
    equation: readEquation(parser),
  }));
}

/** Parses trusted catalogue text, in which any identifier is a symbol. Throws if it is invalid. */
export const getEquation = memoize((text: string): Equation => {
  const result = parseEquation(text, { symbols: 'catalog' });
  if (result.status === 'ok') return result.equation;
  throw new Error(`equation "${text}" is invalid: ${result.reason} at position ${result.position}`);
}, EQUATION_CACHE_SIZE);
