import { listSymbols } from '../../../src/api/expression';
import { getExpression } from './getExpression';

test('listSymbols lists each symbol once, in order of appearance', () => {
  expect(listSymbols(getExpression('v*t - pi*sin(-a)*t'))).toEqual(['v', 't', 'a']);
});
