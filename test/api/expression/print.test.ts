import fc from 'fast-check';
import katex from 'katex';
import {
  evaluateExpression,
  type Expression,
  getEquation,
  parseExpression,
  PLUS_MINUS_SYMBOL,
  printEquationLatex,
  printEquationSpeech,
  printEquationText,
  printLatex,
  printSpeech,
  printText,
} from '../../../src/api/expression';
import { formatNumber } from '../../../src/api/numbers';
import { createExpressionText, FUZZ_PARAMETERS } from './arbitraries';
import { getExpression } from './getExpression';

/** Parses `text`, in which the symbol `PM` stands for ±. */
function getSignedExpression(text: string): Expression {
  return JSON.parse(JSON.stringify(getExpression(text)).replaceAll('PM', PLUS_MINUS_SYMBOL));
}

describe.each([
  ['PM*sqrt(2*K/m)', '\\pm\\sqrt{\\frac{2K}{m}}', '±√(2K/m)'],
  ['a + PM*sqrt(d)', 'a \\pm \\sqrt{d}', 'a ± √d'],
  ['a - PM*d', 'a \\mp d', 'a ∓ d'],
  ['a - (b - c)', 'a - (b - c)', 'a − (b − c)'],
  ['a + (-b)*c', 'a - bc', 'a − bc'],
  ['a - (-b)', 'a - (-b)', 'a − (−b)'],
  ['1/2*m*v^2', '\\frac{1}{2}mv^2', '(1/2)mv²'],
  ['a/(b*c)', '\\frac{a}{bc}', 'a/(bc)'],
  ['2*3^x', '2 \\times 3^x', '2 × 3^x'],
  ['2*(1/3)', '2 \\times \\frac{1}{3}', '2(1/3)'],
  ['(-x)^2', '(-x)^2', '(−x)²'],
  ['(a/b)^2', '\\left(\\frac{a}{b}\\right)^2', '(a/b)²'],
  ['(x^2)^3', '(x^2)^3', '(x²)³'],
  ['sin(2*theta)', '\\sin 2\\theta', 'sin 2θ'],
  ['cos(theta)^2', '\\cos^2\\theta', 'cos² θ'],
  ['sin(x)*y', '\\sin(x)y', 'sin(x) y'],
  ['asin(x)', '\\arcsin x', 'arcsin x'],
  ['log(x + 1)', '\\log_{10}(x + 1)', 'log₁₀(x + 1)'],
  ['exp(-t/(R*C))', 'e^{-t/RC}', 'e^(−t/(RC))'],
  ['exp(t/R*C)', 'e^{(t/R)C}', 'e^((t/R)C)'],
  ['(2*V)^(1/3)', '\\sqrt[3]{2V}', '∛(2V)'],
  ['abs(x)', '\\left|x\\right|', '|x|'],
  ['6.67e-11', '6.67 \\times 10^{-11}', '6.67 × 10⁻¹¹'],
])('%s', (source, latex, text) => {
  test(`prints the LaTeX ${latex}`, () =>
    expect(printLatex(getSignedExpression(source))).toBe(latex));
  test(`prints the text ${text}`, () => expect(printText(getSignedExpression(source))).toBe(text));
});

describe('printLatex', () => {
  test.each([
    ['F/m', { F: 10, m: 2 }, '\\frac{10}{2}'],
    ['m*a', { m: 2, a: 5 }, '(2)(5)'],
    ['c^2', { c: 3e8 }, '(3 \\times 10^{8})^2'],
    ['v - u', { v: 1, u: -2 }, '1 - (-2)'],
    ['v^2', { v: -2 }, '(-2)^2'],
    [
      '(-u + PM*sqrt(u^2 + 2*a*s))/a',
      { u: 20, a: -9.8, s: 15 },
      '\\frac{-20 \\pm \\sqrt{20^2 + 2(-9{,}8)(15)}}{-9{,}8}',
    ],
  ])('substitutes values in %s', (source, values, expected) => {
    const formatValue = (value: number) =>
      formatNumber(value, { sigFigs: 6, decimalSeparator: ',' });
    expect(printLatex(getSignedExpression(source), { values, formatNumber: formatValue })).toBe(
      expected,
    );
  });

  test('prints only LaTeX that KaTeX accepts', () => {
    const leaves = [
      'x',
      'theta',
      'u_1_prime',
      'M_sun',
      'Delta_t',
      'COP',
      'pi',
      '2',
      '1e-30',
      '(PM*x)',
    ];
    fc.assert(
      fc.property(createExpressionText(leaves), source => {
        const latex = printLatex(getSignedExpression(source));
        return katex.renderToString(latex, { strict: true, output: 'mathml' }).includes('<math');
      }),
      FUZZ_PARAMETERS,
    );
  });
});

describe('printText', () => {
  test('prints text that parses back to the same value', () => {
    const sources = createExpressionText(
      ['theta', 'theta', 'pi', '2', '3', '0.5'],
      ['sin', 'ln', 'sqrt'],
    );
    fc.assert(
      fc.property(sources, source => {
        const original = parseExpression(source);
        fc.pre(original.status === 'ok');
        const expected = evaluateExpression(original.expression, { theta: 0.75 });
        fc.pre(Number.isFinite(expected));
        const reparsed = parseExpression(printText(original.expression));
        const actual =
          reparsed.status === 'ok' ? evaluateExpression(reparsed.expression, { theta: 0.75 }) : NaN;
        return Math.abs(actual - expected) <= 1e-9 * Math.abs(expected);
      }),
      FUZZ_PARAMETERS,
    );
  });
});

describe('printSpeech', () => {
  test.each([
    ['1/2*m*v_0^2', 'one half times m times v sub 0 squared'],
    ['PM*sqrt(a + b)', 'plus or minus the square root of open bracket a plus b close bracket'],
    ['cos(theta)^2', 'cosine squared of theta'],
    ['2e-11', '2 times 10 to the power of minus 11'],
  ])('speaks %s', (source, expected) => {
    expect(printSpeech(getSignedExpression(source))).toBe(expected);
  });
});

describe('an equation', () => {
  const equation = getEquation('F = m*a');

  test('prints as LaTeX', () => expect(printEquationLatex(equation)).toBe('F = ma'));
  test('prints as text', () => expect(printEquationText(equation)).toBe('F = ma'));

  test('is spoken with the names of its symbols', () => {
    const names = new Map([
      ['F', 'net force'],
      ['m', 'mass'],
      ['a', 'acceleration'],
    ]);
    expect(printEquationSpeech(equation, { getSymbolName: symbol => names.get(symbol) })).toBe(
      'net force equals mass times acceleration',
    );
  });
});
