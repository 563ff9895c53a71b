import fc from 'fast-check';
import { getEquation, parseEquation, parseExpression } from '../../../src/api/expression';
import { FUZZ_PARAMETERS, randomText } from './arbitraries';
import { getExpression } from './getExpression';

describe('parseExpression', () => {
  test('builds a tree in which a power binds more tightly than a negation', () => {
    const power = {
      type: 'binary',
      operator: '^',
      left: { type: 'symbol', name: 'x' },
      right: { type: 'number', value: 2 },
    };
    expect(parseExpression('-x^2')).toEqual({
      status: 'ok',
      expression: { type: 'negation', operand: power },
    });
  });

  test.each([
    ['1/2x', '(1/2)*x'],
    ['x(x-2)', 'x*(x-2)'],
    ['(x+1)2', '(x+1)*2'],
    ['2e^x', '2*(e^x)'],
    ['2e-3x', '0.002*x'],
    ['x^2^3', 'x^(2^3)'],
    ['2^-x*3', '(2^(-x))*3'],
    ['x**2', 'x^2'],
    ['x⁻¹²', 'x^(-12)'],
    ['2πx', '2*pi*x'],
    ['2[x+{x-1}]', '2*(x+(x-1))'],
    ['SIN(x)', 'sin(x)'],
    ['2 sin 3x', '2*sin(3*x)'],
    ['sin x + 1', 'sin(x)+1'],
    ['sin x cos x', 'sin(x)*cos(x)'],
    ['sin x / x', 'sin(x)/x'],
    ['sin x²', 'sin(x^2)'],
    ['sinθ', 'sin(theta)'],
    ['sin^2(x)', '(sin(x))^2'],
    ['cos²x', '(cos(x))^2'],
    ['tan⁻¹x', 'atan(x)'],
    ['sin^(-1)(x)', 'asin(x)'],
    ['√x+1', 'sqrt(x)+1'],
    ['2√(x+1)', '2*sqrt(x+1)'],
    ['√3/2', 'sqrt(3)/2'],
    ['√2 x', 'sqrt(2)*x'],
    ['2,5x', '2.5*x'],
    ['pow(2,5)', '2^5'],
    ['pow((2,5),2)', '2.5^2'],
    ['x/2×10^3', 'x/2000'],
    ['3x10^8', '3e8'],
    ['3^2×10^4', '(3^2)*(10^4)'],
    ['2*10^3.5', '2*(10^3.5)'],
    ['2*10^x', '2*(10^x)'],
    ['x – 1 − 2', 'x-1-2'],
    ['x\u00a0÷\u202f2·π', 'x/2*pi'],
    ['２ｘ＋１', '2*x+1'],
    ['\u200f٣٫٥x', '3.5*x'],
    ['𝑥²', 'x^2'],
    ['θ', 'theta'],
    ['µ', 'mu'],
    ['v₀', 'v_0'],
    ['v_{0}t', 'v_0*t'],
    ['I2', 'I2'],
    ['Δt', 'Delta_t'],
    ['E', 'E'],
  ])('reads %s as %s', (text, explicitText) => {
    expect(parseExpression(text)).toEqual({
      status: 'ok',
      expression: getExpression(explicitText),
    });
  });

  test.each([
    ['', 'empty', 1, ''],
    ['5!', 'unexpected-character', 2, '!'],
    ['x+😀', 'unexpected-character', 3, '😀'],
    ['x²^3', 'unexpected-character', 3, '^'],
    ['x.5', 'unexpected-character', 2, '.'],
    ['__proto__', 'unexpected-character', 1, '_'],
    ['2+sinx', 'unknown-word', 3, 'sinx'],
    ['log2(8)', 'unknown-word', 1, 'log2'],
    ['constructor', 'unknown-word', 1, 'constructor'],
    ['\u200b𝑥+ｆｏｏ', 'unknown-word', 5, 'ｆｏｏ'],
    ['1.2.3', 'malformed-number', 1, '1.2.3'],
    ['2 3', 'malformed-number', 1, '2 3'],
    ['1e999', 'overflow', 1, '1e999'],
    ['x+9^9^9', 'overflow', 3, '9'],
    ['1e-999', 'underflow', 1, '1e-999'],
    ['2+', 'missing-operand', 3, ''],
    ['2+×3', 'missing-operand', 3, '×'],
    ['sin()', 'missing-operand', 5, ')'],
    ['x 3', 'missing-operator', 3, '3'],
    ['sin(x', 'unclosed-bracket', 6, ''],
    ['x)', 'unmatched-bracket', 2, ')'],
    ['(x]', 'unmatched-bracket', 3, ']'],
    ['log(x,2)', 'unexpected-comma', 6, ','],
    ['x=1', 'unexpected-equals', 2, '='],
    ['pow(2,5,2)', 'pow-arguments', 1, 'pow'],
    ['sin π/2', 'ambiguous-argument', 1, 'sin'],
    ['sin 2*x', 'ambiguous-argument', 1, 'sin'],
    ['sin 1/x', 'ambiguous-argument', 1, 'sin'],
    ['sin 2(x+1)', 'ambiguous-argument', 1, 'sin'],
    ['√2x', 'ambiguous-argument', 1, '√'],
    ['ln^-1(x)', 'ambiguous-function-power', 1, 'ln'],
  ])('refuses "%s" with %s at position %i', (input, reason, position, text) => {
    expect(parseExpression(input)).toEqual({ status: 'invalid', reason, position, text });
  });

  test.each([
    ['1,500x', '.', [1.5, 1500], ['1.5', '1500']],
    ['1.234x', ',', [1.234, 1234], ['1,234', '1234']],
    ['pow(1.234,x)', ',', [1.234, 1234], ['1.2340', '1234']],
  ] as const)(
    'gives both readings of %s with the separator "%s"',
    (text, decimalSeparator, candidates, replacements) => {
      expect(parseExpression(text, { decimalSeparator })).toMatchObject({
        reason: 'ambiguous-number',
        candidates,
        replacements,
      });
    },
  );

  test('refuses a symbol that is not listed', () => {
    expect(parseExpression('2h', { symbols: ['x'] })).toMatchObject({
      reason: 'unknown-symbol',
      text: 'h',
    });
  });

  test.each([
    ['50 levels', '('.repeat(50) + 'x' + ')'.repeat(50), { status: 'ok' }],
    ['51 levels', '('.repeat(51) + 'x' + ')'.repeat(51), { reason: 'too-deep', position: 51 }],
    ['a tower of 200 powers', 'x^'.repeat(200) + 'x', { reason: 'too-deep' }],
    ['500 characters', '-x'.repeat(250), { status: 'ok' }],
    ['a megabyte', 'x+'.repeat(500_000), { reason: 'too-long', position: 501 }],
  ])('applies the limits to %s', (_, text, expected) => {
    expect(parseExpression(text)).toMatchObject(expected);
  });
});

describe('parseEquation', () => {
  test('reads text without an equals sign as equal to zero', () => {
    expect(parseEquation('x-4')).toEqual({ status: 'ok', equation: getEquation('x-4 = 0') });
  });

  test.each([
    ['x=1=2', 'unexpected-equals', 4],
    ['=2', 'missing-operand', 1],
    ['x=', 'missing-operand', 3],
    ['(x=2)', 'unclosed-bracket', 3],
  ])('refuses %s with %s', (text, reason, position) => {
    expect(parseEquation(text)).toMatchObject({ reason, position });
  });

  test('quotes the text as typed at the position of every error', () => {
    fc.assert(
      fc.property(randomText, text => {
        const result = parseEquation(text);
        return (
          result.status === 'ok' ||
          (result.position <= text.length + 1 && text.startsWith(result.text, result.position - 1))
        );
      }),
      FUZZ_PARAMETERS,
    );
  });
});

describe('getEquation', () => {
  test.each(['Delta_x', 'kB', 'in', 'mod', 'true', 'E', 'gamma', 'constructor'])(
    'reads %s as a symbol',
    name => {
      expect(getEquation(`y = ${name}`).right).toEqual({ type: 'symbol', name });
    },
  );

  test('throws an error that names invalid text', () => {
    expect(() => getEquation('F = m*')).toThrow('"F = m*" is invalid: missing-operand');
  });
});
