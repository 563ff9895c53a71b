import fc from 'fast-check';
import katex from 'katex';
import { getVariable, listFormulas, listUnits } from '../../../src/api/catalog';
import { buildSolutionSteps, printFormulaSpeech, solveFormula } from '../../../src/api/calculator';
import { extractWideParts } from '../../../src/api/calculator/extractWideParts';
import { readKnownValues } from '../../../src/api/calculator/knownValues';
import { createPrintOptions, printQuantityLine } from '../../../src/api/calculator/mathLines';
import { explainFormula } from '../../../src/api/calculator/solutionSteps';
import { evaluateExpression, PLUS_MINUS_SYMBOL } from '../../../src/api/expression';

const FORMAT = { sigFigs: 6, decimalSeparator: ',' };
const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 2 };

function containsValue(values, expected, tolerance) {
  return values.some(value => Math.abs(value - expected) <= tolerance * Math.abs(expected));
}

function getExampleQuantities({ example, defaultSolveFor }) {
  return { ...example.inputs, [defaultSolveFor]: example.answer };
}

function solveInSi(formula, solveFor, values) {
  const inputs = Object.fromEntries(
    formula.variables.map(({ symbol, siUnit }) => [
      symbol,
      { value: values[symbol], unitId: siUnit },
    ]),
  );
  const resultUnitId = getVariable(formula, solveFor).siUnit;
  return solveFormula(formula, { solveFor, inputs, resultUnitId });
}

/** The symbols whose value in `values` is not a root when the formula is solved for them. */
function listUnrecoveredSymbols(formula, values, tolerance) {
  const isRecovered = symbol => {
    const { roots = [], period } = solveInSi(formula, symbol, values);
    const shiftToExpectedPeriod = root =>
      period ? root + period * Math.round((values[symbol] - root) / period) : root;
    return containsValue(roots.map(shiftToExpectedPeriod), values[symbol], tolerance);
  };
  return formula.variables.map(({ symbol }) => symbol).filter(symbol => !isRecovered(symbol));
}

/** SI values that satisfy `formula`, with each input between half and twice that of its example. */
function createSolutionArbitrary(formula) {
  const { variables, defaultSolveFor } = formula;
  const scale = fc
    .noBias(fc.integer({ min: 500_000, max: 2_000_000 }))
    .map(millionths => millionths / 1e6);
  return fc
    .tuple(...variables.map(() => scale))
    .map(scales => {
      const { values } = readKnownValues(formula, getExampleQuantities(formula));
      variables.forEach(({ symbol }, index) => (values[symbol] *= scales[index]));
      return {
        ...values,
        [defaultSolveFor]: solveInSi(formula, defaultSolveFor, values).roots?.[0],
      };
    })
    .filter(values => values[defaultSolveFor] !== undefined);
}

function evaluateRearrangements({ rearrangements, periodIndex }, values) {
  const indexScopes = periodIndex?.values.map(index => ({ [periodIndex.symbol]: index })) ?? [{}];
  const scopes = indexScopes.flatMap(indexScope =>
    [1, -1].map(sign => ({ ...values, ...indexScope, [PLUS_MINUS_SYMBOL]: sign })),
  );
  return rearrangements.flatMap(expression =>
    scopes.map(scope => evaluateExpression(expression, scope)),
  );
}

function renderLines(lines) {
  const distinctLatex = Array.from(new Set(lines.map(line => line.latex)));
  return katex.renderToString(distinctLatex.map(latex => `{${latex}}`).join(''), {
    output: 'html',
    strict: 'error',
  });
}

describe.each(listFormulas())('$id', formula => {
  const quantities = getExampleQuantities(formula);

  test('the example gives its answer', () => {
    const { inputs, answer } = formula.example;
    const request = { solveFor: formula.defaultSolveFor, inputs, resultUnitId: answer.unitId };
    const ratios = solveFormula(formula, request).roots.map(root => root / answer.value);
    expect(ratios).toContainEqual(expect.closeTo(1, 8));
  });

  test('every variable solves back from the example', () => {
    const { values } = readKnownValues(formula, quantities);
    expect(listUnrecoveredSymbols(formula, values, 1e-6)).toEqual([]);
  });

  test('every variable solves back from random values', () => {
    const property = fc.property(createSolutionArbitrary(formula), values => {
      expect(listUnrecoveredSymbols(formula, values, 1e-8)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the rearrangements evaluate to every root shown', () => {
    const property = fc.property(createSolutionArbitrary(formula), values => {
      for (const variable of formula.variables) {
        const evaluated = evaluateRearrangements(explainFormula(formula, variable, values), values);
        if (evaluated.length === 0) continue;
        const { roots, rejectedRoots } = solveInSi(formula, variable.symbol, values);
        const shownRoots = [...roots, ...rejectedRoots.map(root => root.value)];
        expect(shownRoots.filter(root => !containsValue(evaluated, root, 1e-8))).toEqual([]);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('extracting wide parts preserves the value of each rearrangement', () => {
    const { values } = readKnownValues(formula, quantities);
    for (const variable of formula.variables) {
      const explanation = explainFormula(formula, variable, values);
      const { equalities, options } = extractWideParts(
        [explanation.rearrangements],
        createPrintOptions(FORMAT, values),
      );
      const narrowed = { ...explanation, rearrangements: equalities[0] };
      const evaluated = evaluateRearrangements(narrowed, options.values);
      const expected = evaluateRearrangements(explanation, values);
      expect(expected.filter(value => !containsValue(evaluated, value, 1e-8))).toEqual([]);
    }
  });

  test('KaTeX renders the working for every variable', () => {
    const steps = formula.variables.flatMap(({ symbol }) => {
      const request = {
        solveFor: symbol,
        inputs: quantities,
        resultUnitId: quantities[symbol].unitId,
      };
      return buildSolutionSteps(formula, request, solveFormula(formula, request), FORMAT);
    });
    expect(() => renderLines(steps.flatMap(step => step.lines))).not.toThrow();
  });

  test('its speech has no mathematical notation', () => {
    expect(printFormulaSpeech(formula)).not.toMatch(/[=*^_\\]/);
  });
});

test('KaTeX renders every unit', () => {
  const lines = listUnits().map(unit =>
    printQuantityLine({ value: 1.5e-7, unitId: unit.id }, FORMAT),
  );
  expect(() => renderLines(lines)).not.toThrow();
});
