import { printEqualities } from '../../../src/api/calculator/equalityLines';
import { createPrintOptions } from '../../../src/api/calculator/mathLines';
import { getEquation, PLUS_MINUS_SYMBOL } from '../../../src/api/expression';
import { replaceSymbols } from '../../../src/api/algebra/tree';

const FORMAT = { sigFigs: 7, decimalSeparator: '.' };
const PLUS_MINUS = new Map([['s', { type: 'symbol', name: PLUS_MINUS_SYMBOL }]]);
/** With these values, ab + cd is too wide for a line. */
const VALUES = { a: 1.111111, b: 2.222222, c: 3.333333, d: 4.444444 };

/** In `equations`, the factor `s` is the sign ±. */
function printLines(equations, values = VALUES) {
  const equalities = equations
    .map(text => getEquation(text))
    .map(({ left, right }) => [left, replaceSymbols(right, PLUS_MINUS)]);
  return printEqualities(equalities, createPrintOptions(FORMAT, values));
}

function printTexts(...parameters) {
  return printLines(...parameters).map(line => line.text);
}

test('a radicand that fits stays in place', () => {
  expect(printTexts(['x = sqrt(a*b)'])).toEqual(['x = √((1.111111)(2.222222))']);
});

test('a fraction that is only a little too wide stays whole', () => {
  expect(printTexts(['x = a*b*c*y/2'], { ...VALUES, y: 1.2345 })).toEqual([
    'x = (1.111111)(2.222222)(3.333333)(1.2345)/2',
  ]);
});

test('a wide radicand is evaluated before the equality', () => {
  expect(printLines(['x = sqrt(a*b + c*d)'])).toEqual([
    { text: 'ab + cd', latex: 'ab + cd' },
    { text: '= (1.111111)(2.222222)', latex: '\\quad {} = (1.111111)(2.222222)' },
    { text: '+ (3.333333)(4.444444)', latex: '\\quad {} + (3.333333)(4.444444)' },
    { text: '= 17.28395', latex: '\\quad {} = 17.28395' },
    { text: 'x = √17.28395', latex: 'x = \\sqrt{17.28395}' },
  ]);
});

test.each([
  ['an argument', 'x = ln(a*b + c*d)', 'x = ln(17.28395)'],
  ['a numerator', 'x = (a*b + c*d)/2', 'x = 17.28395/2'],
  ['a denominator', 'x = 2/(a*b + c*d)', 'x = 2/17.28395'],
  ['a negative base', 'x = (a*b - c*d)^2', 'x = (−12.34568)²'],
  ['a sum after a reciprocal', 'x = (1/a)*(a*b + c*d)', 'x = 17.28395/1.111111'],
  ['the radicand of a sum with ±', 'x = (1 + s*sqrt(a*b + c*d))/2', 'x = (1 ± √17.28395)/2'],
])('%s is replaced with its value', (_, equation, expected) => {
  expect(printTexts([equation]).at(-1)).toBe(expected);
});

test('a part that two equalities share is evaluated once', () => {
  const texts = printTexts(['x = sqrt(a*b + c*d)', 'x = 1 - sqrt(a*b + c*d)']);
  expect(texts.slice(3)).toEqual(['= 17.28395', 'x = √17.28395', 'x = 1 − √17.28395']);
});

test('a part that cancels within rounding is 0', () => {
  const values = { a: 0.100001, b: 3.00003, c: 0.300003, d: 1.00001 };
  expect(printTexts(['x = sqrt(a*b - c*d)'], values).at(-1)).toBe('x = √0');
});

test('a part with the unknown is named after the equality', () => {
  expect(printLines(['2 = sqrt(a*b*x + c*d)'])).toEqual([
    { text: '2 = √u', latex: '2 = \\sqrt{u}' },
    { text: 'where u = (1.111111)(2.222222)x', latex: '\\text{where } u = (1.111111)(2.222222)x' },
    { text: '+ (3.333333)(4.444444)', latex: '\\quad {} + (3.333333)(4.444444)' },
  ]);
});

test('a part that divides by zero is named', () => {
  const texts = printTexts(['x = sqrt(a*b + c*d + 1/y)'], { ...VALUES, y: 0 });
  expect(texts[0]).toBe('x = √u');
});

test('the name of a part avoids the letters of the equation', () => {
  expect(printTexts(['2 = sqrt(a*b*u_1 + c*d)'])[0]).toBe('2 = √w');
});
