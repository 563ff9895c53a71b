import fc from 'fast-check';
import { compileExpression, evaluateExpression } from '../../../src/api/expression';
import { createExpressionText, FUZZ_PARAMETERS } from './arbitraries';
import { getExpression } from './getExpression';

describe('compileExpression', () => {
  test.each([
    ['3*x^2 - 8/x + 1', 2, 9],
    ['log(x)', 1000, 3],
    ['exp(x) - 1', 1e-20, 1e-20],
    ['1 - e^(-x)', 1e-20, 1e-20],
    ['ln(1 + x)', 1e-20, 1e-20],
    ['ln(x + 1)', 1e-20, 1e-20],
    ['ln(1 - x)', 1e-20, -1e-20],
    ['x^(1/3)', -8, -2],
    ['x^(2/3)', -8, 4],
    ['x^(-1/3)', -8, -0.5],
    ['x^(2/6)', -8, -2],
    ['x^(1/5)', -32, -2],
    ['x^(1/2)', -4, NaN],
    ['sin(x)', Math.PI, 0],
    ['cos(x)', 1.5 * Math.PI, 0],
    ['tan(x)', -3 * Math.PI, 0],
    ['tan(x)', Math.PI / 2, Infinity],
    ['sin(x)', 6.6e-34, 6.6e-34],
    ['sin(x)', Math.PI + 1e-13, Math.sin(Math.PI + 1e-13)],
    ['sin(x)', 1e20, Math.sin(1e20)],
    ['tan(x)', 1e20, Math.tan(1e20)],
  ])('evaluates %s at %d as %d', (text, x, expected) => {
    expect(compileExpression(getExpression(text), 'x')(x)).toBe(expected);
  });

  test('takes every symbol but the variable from values', () => {
    expect(compileExpression(getExpression('m*a'), 'a', { m: 2, a: 100 })(5)).toBe(10);
  });

  test('agrees with evaluateExpression, which folds the whole tree', () => {
    fc.assert(
      fc.property(createExpressionText(['x', 'x', '1', '2', '0.5', 'pi']), text => {
        const compiledValue = compileExpression(getExpression(text), 'x')(0.75);
        return (
          String(compiledValue) === String(evaluateExpression(getExpression(text), { x: 0.75 }))
        );
      }),
      FUZZ_PARAMETERS,
    );
  });
});

describe('evaluateExpression', () => {
  test.each(['m', 'constructor'])('throws if values lacks %s', name => {
    expect(() => evaluateExpression(getExpression(name), {})).toThrow(`symbol "${name}"`);
  });
});
