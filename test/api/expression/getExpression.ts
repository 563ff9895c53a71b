import { getEquation } from '../../../src/api/expression';

/** Parses trusted `text`, in which any identifier is a symbol. */
export function getExpression(text: string) {
  return getEquation(text).left;
}
