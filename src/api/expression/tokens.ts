import type { SourceSpan } from './parseError';
import type { BinaryOperator, Expression, FunctionName } from './types';

export type Leaf = Extract<Expression, { type: 'number' | 'constant' | 'symbol' }>;
export type Punctuation = BinaryOperator | '(' | ')' | ',' | '=';

export type Token = { span: SourceSpan } & (
  | { kind: 'leaf'; leaf: Leaf }
  | { kind: 'function'; name: FunctionName | 'pow' }
  | { kind: 'superscript'; value: number }
  /** `character` distinguishes the shapes of bracket. */
  | { kind: Punctuation; character: string }
  | { kind: 'end' }
);

export type LeafToken = Extract<Token, { kind: 'leaf' }>;
export type FunctionToken = Extract<Token, { kind: 'function' }>;
