import { solveFormula, type FormulaRequest, type FormulaResult } from '../../api/calculator';
import type { FormulaVariable } from '../../api/catalog';
import { parseNumber } from '../../api/numbers';
import { listInputVariables, type CalculatorForm } from './calculatorForm';

export interface Evaluation {
  /** Holds the inputs that parse; `result` reports the others as missing. */
  request: FormulaRequest;
  result: FormulaResult;
  /** Empty unless `result` is solved. */
  roots: number[];
  /** The first variable without a valid input. */
  blockingVariable?: FormulaVariable;
}

export function evaluateCalculatorForm(form: CalculatorForm): Evaluation {
  const { formula, solveFor, fields, decimalSeparator } = form;
  const request: FormulaRequest = { solveFor, inputs: {}, resultUnitId: fields[solveFor].unitId };
  const variables = listInputVariables(form);
  for (const { symbol } of variables) {
    const parsed = parseNumber(fields[symbol].text, decimalSeparator);
    if (parsed.status === 'ok')
      request.inputs[symbol] = { value: parsed.value, unitId: fields[symbol].unitId };
  }

  const result = solveFormula(formula, request);
  return {
    request,
    result,
    roots: result.status === 'solved' ? result.roots : [],
    blockingVariable: variables.find(
      ({ symbol }) => result.status === 'invalid-input' && result.errors[symbol],
    ),
  };
}
