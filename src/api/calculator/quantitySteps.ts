/** The lines of the working that state quantities with their units. */
import { type Formula, type FormulaVariable, type Quantity } from '../catalog';
import type { NumberFormat } from '../numbers';
import { listFormulaConstants } from './knownValues';
import {
  appendUnitText,
  printEquality,
  printNumberLine,
  printQuantityLine,
  printSymbolLine,
} from './mathLines';
import type { FormulaRequest, FormulaResult, MathLine, RejectedRoot, SolutionStep } from './types';
import { convertValue } from './variables';
import { createSegment, wrapSegments } from './wrapLines';

interface StepContext {
  formula: Formula;
  /** The unknown. */
  variable: FormulaVariable;
  request: FormulaRequest;
  result: FormulaResult;
  format: NumberFormat;
}

/** Equates `symbol` with `quantity` in each of `unitIds`. */
function printInUnits(
  symbol: string,
  quantity: Quantity,
  unitIds: string[],
  format: NumberFormat,
): MathLine[] {
  const sides = unitIds.map(unitId => {
    const value = convertValue(quantity.value, quantity.unitId, unitId);
    return printQuantityLine({ value, unitId }, format);
  });
  return wrapSegments([printSymbolLine(symbol), ...sides].map(side => createSegment('=', side)));
}

function listRoots(result: FormulaResult): number[] {
  return result.status === 'solved' ? result.roots : [];
}

function listRejectedRoots(result: FormulaResult): RejectedRoot[] {
  return 'rejectedRoots' in result ? result.rejectedRoots : [];
}

export function listInputConversionLines({ formula, request, format }: StepContext): MathLine[] {
  const { inputs, solveFor } = request;
  return formula.variables
    .filter(({ symbol, siUnit }) => symbol !== solveFor && inputs[symbol].unitId !== siUnit)
    .flatMap(({ symbol, siUnit }) =>
      printInUnits(symbol, inputs[symbol], [inputs[symbol].unitId, siUnit], format),
    );
}

export function listConstantLines({ formula, format }: StepContext): MathLine[] {
  return listFormulaConstants(formula).map(({ id, value, unit }) =>
    printEquality(printSymbolLine(id), appendUnitText(printNumberLine(value, format), ` ${unit}`)),
  );
}

/** Every root in SI, the rejected ones last. */
export function listRootLines({ variable, request, result, format }: StepContext): MathLine[] {
  const unitId = request.resultUnitId;
  return [...listRoots(result), ...listRejectedRoots(result).map(root => root.value)].flatMap(
    value => printInUnits(variable.symbol, { value, unitId }, [variable.siUnit], format),
  );
}

export function listRejectionSteps({ variable, result, format }: StepContext): SolutionStep[] {
  return (['below-min', 'above-max'] as const).flatMap(reason => {
    const roots = listRejectedRoots(result).filter(root => root.reason === reason);
    if (roots.length === 0) return [];
    const { bound } = roots[0];
    const lines = roots.flatMap(({ value }) =>
      wrapSegments([
        createSegment('=', printSymbolLine(variable.symbol)),
        createSegment('=', printQuantityLine({ ...bound, value }, format)),
        createSegment(reason === 'below-min' ? '<' : '>', printQuantityLine(bound, format)),
      ]),
    );
    return { kind: 'reject-roots', reason, bound, lines };
  });
}

export function listResultConversionLines(context: StepContext): MathLine[] {
  const { variable, request, result, format } = context;
  const unitId = request.resultUnitId;
  if (unitId === variable.siUnit) return [];
  return listRoots(result).flatMap(value =>
    printInUnits(variable.symbol, { value, unitId }, [variable.siUnit, unitId], format),
  );
}
