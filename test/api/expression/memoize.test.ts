import { memoize } from '../../../src/api/expression';

describe('memoize', () => {
  test.each([
    ['computes each key once', 'aaba', 'ab'],
    ['evicts the least recently used key', 'abacab', 'abcb'],
  ])('%s', (_, requestedKeys, expectedKeys) => {
    const compute = jest.fn();
    const getValue = memoize(compute, 2);
    for (const key of requestedKeys) getValue(key);
    expect(compute.mock.calls.join('')).toBe(expectedKeys);
  });
});
