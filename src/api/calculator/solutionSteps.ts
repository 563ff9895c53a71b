import {
  canSolveSymbolically,
  type Contradiction,
  type DisplayHints,
  explainSolution,
  type Explanation,
  listNodes,
} from '../algebra';
import { type Formula, type FormulaVariable, getVariable } from '../catalog';
import { type Expression, getEquation, memoize, type SymbolValues } from '../expression';
import type { NumberFormat } from '../numbers';
import { printEqualities } from './equalityLines';
import { readKnownValues } from './knownValues';
import {
  createPrintOptions,
  joinLines,
  printEquality,
  printNumberLine,
  printSymbolLine,
} from './mathLines';
import {
  listConstantLines,
  listInputConversionLines,
  listRejectionSteps,
  listResultConversionLines,
  listRootLines,
} from './quantitySteps';
import { splitEquality } from './splitEquality';
import type { FormulaRequest, FormulaResult, MathLine, SolutionStep } from './types';
import { getRootBounds } from './variables';
import { createSegment, wrapSegments } from './wrapLines';

const MAX_CACHED_FORMULAS = 8;
const MAX_LISTED_INDEX_COUNT = 4;
const ELLIPSIS: MathLine = { latex: '\\dots', text: '…' };

const getDisplayHints = memoize((formula: Formula): DisplayHints => {
  const { example, defaultSolveFor } = formula;
  const exampleQuantities = { ...example.inputs, [defaultSolveFor]: example.answer };
  return {
    equation: getEquation(formula.expression),
    typicalValues: readKnownValues(formula, exampleQuantities).values,
  };
}, MAX_CACHED_FORMULAS);

/** Rearranges the textbook form of `formula` for `variable`. `values` are in SI. */
export function explainFormula(
  formula: Formula,
  variable: FormulaVariable,
  values: SymbolValues,
): Explanation {
  return explainSolution(
    { unknown: variable.symbol, values, ...getRootBounds(variable) },
    getDisplayHints(formula),
  );
}

/** The rearranged formula is the same from one keystroke to the next, so it is printed once. */
const getRearrangementPrinter = memoize(
  (rearrangements: readonly Expression[]) =>
    memoize((optionsJson: string): MathLine[] => {
      const { unknown, format }: { unknown: Expression; format: NumberFormat } =
        JSON.parse(optionsJson);
      const equalities = rearrangements.map(expression => [unknown, expression]);
      return printEqualities(equalities, createPrintOptions(format));
    }, 1),
  MAX_CACHED_FORMULAS,
);

function listPeriodIndexLines({ periodIndex }: Explanation, format: NumberFormat): MathLine[] {
  if (!periodIndex) return [];
  const indices = periodIndex.values.map(index => printNumberLine(index, format));
  const [first, second] = indices;
  const last = indices[indices.length - 1];
  const listedIndices =
    indices.length > MAX_LISTED_INDEX_COUNT ? [first, second, ELLIPSIS, last] : indices;
  return [printEquality(printSymbolLine(periodIndex.symbol), joinLines(listedIndices, ', '))];
}

function printContradiction(
  { left, right, limit }: Contradiction,
  format: NumberFormat,
): MathLine[] {
  const hasOverflowed = [left, right]
    .flatMap(listNodes)
    .some(node => node.type === 'number' && !Number.isFinite(node.value));
  if (hasOverflowed) return [];
  const segments = splitEquality([left, right], createPrintOptions(format));
  if (limit) segments.push(createSegment(limit.relation, printNumberLine(limit.value, format)));
  return wrapSegments(segments);
}

/** The working for `result`, which is what `solveFormula` returned for `formula` and `request`. */
export function buildSolutionSteps(
  formula: Formula,
  request: FormulaRequest,
  result: FormulaResult,
  format: NumberFormat,
): SolutionStep[] {
  if (result.status === 'invalid-input') return [];
  const variable = getVariable(formula, request.solveFor);
  const context = { formula, variable, request, result, format };
  const { values } = readKnownValues(formula, request.inputs, request.solveFor);
  const explanation = explainFormula(formula, variable, values);
  const equation = getEquation(formula.expression);
  const unknown: Expression = { type: 'symbol', name: variable.symbol };

  const rearranged = explanation.rearrangements.map(expression => [unknown, expression]);
  const substituted = rearranged.length > 0 ? rearranged : [[equation.left, equation.right]];
  const isNumeric =
    !canSolveSymbolically(equation, variable.symbol) && explanation.contradictions.length === 0;

  const steps: SolutionStep[] = [
    { kind: 'convert-inputs', lines: listInputConversionLines(context) },
    {
      kind: 'rearrange',
      lines: [
        ...(rearranged.length > 0
          ? getRearrangementPrinter(explanation.rearrangements)(JSON.stringify({ unknown, format }))
          : []),
        ...listPeriodIndexLines(explanation, format),
      ],
    },
    { kind: 'list-constants', lines: listConstantLines(context) },
    {
      kind: isNumeric ? 'solve-numerically' : 'substitute',
      lines: [
        ...printEqualities(substituted, createPrintOptions(format, values)),
        ...explanation.contradictions.flatMap(contradiction =>
          printContradiction(contradiction, format),
        ),
        ...listRootLines(context),
      ],
    },
    ...listRejectionSteps(context),
    { kind: 'convert-result', lines: listResultConversionLines(context) },
  ];
  return steps.filter(step => step.lines.length > 0);
}
