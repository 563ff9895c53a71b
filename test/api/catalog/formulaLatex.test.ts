import katex from 'katex';
import { FUNCTION_NAMES, printSymbolLatex } from '../../../src/api/expression';
import { collectFaults, listDifferences, listEquationSymbols } from './formulaFaults';

const LAYOUT_COMMANDS =
  'frac tfrac dfrac left right big bigl bigr lvert rvert cdot times quad'.split(' ');
const NON_SYMBOL_COMMANDS = [
  ...LAYOUT_COMMANDS,
  ...FUNCTION_NAMES,
  'arcsin',
  'arccos',
  'arctan',
  'pi',
];
const NON_SYMBOL_COMMAND = new RegExp(
  String.raw`\\(${NON_SYMBOL_COMMANDS.join('|')})(?![A-Za-z])`,
  'g',
);
const ENVIRONMENT_MARKUP = /\\(begin|end)\{\w+\}|\\\\(\[\w+\])?/g;

const BASE = String.raw`\\math(?:rm|cal)\{\w+\}|\\[A-Za-z]+|[A-Za-z]`;
const SUBSCRIPT = String.raw`_(?:\{(?:[^{}]|\{[^{}]*\})*\}|${BASE}|\d)`;
const SYMBOL = new RegExp(String.raw`(?:\\Delta ?)?(?:${BASE})'?(?:${SUBSCRIPT})?'?`, 'g');

/** Removes the differences that do not show: optional braces and the position of a prime. */
function normalizeSymbol(latex) {
  return latex.replace(/[{} ']/g, '') + (latex.includes("'") ? "'" : '');
}

function listLatexSymbols(latex) {
  const symbols = latex
    .replace(ENVIRONMENT_MARKUP, ' ')
    .replace(NON_SYMBOL_COMMAND, '()')
    .match(SYMBOL)
    .map(normalizeSymbol);
  return symbols.filter(symbol => symbol !== 'e');
}

test('KaTeX renders every displayLatex', () => {
  const errorMessages = collectFaults(({ displayLatex }) => {
    try {
      katex.renderToString(displayLatex, { displayMode: true, strict: 'error' });
      return [];
    } catch (error) {
      return [error.message];
    }
  });
  expect(errorMessages).toEqual([]);
});

test('displayLatex has the symbols of expression, as the working prints them', () => {
  const differences = collectFaults(({ displayLatex, expression }) =>
    listDifferences(
      listLatexSymbols(displayLatex),
      listEquationSymbols(expression).map(printSymbolLatex).map(normalizeSymbol),
    ),
  );
  expect(differences).toEqual([]);
});
