import { getDefaultUnitId, isUnitOfVariable, type FormulaRequest } from '../../api/calculator';
import { type Formula, type FormulaVariable, type Quantity } from '../../api/catalog';
import type { DecimalSeparator } from '../../api/expression';
import { formatFullNumber } from '../../api/numbers';
import { convertUnit } from '../../api/units';
import type {
  CalculatorDraft,
  FieldState,
} from '../../components/providers/CalculatorMemoryProvider';

export interface CalculatorForm extends CalculatorDraft {
  formula: Formula;
  decimalSeparator: DecimalSeparator;
}

/** Writes `quantity` in the unit `unitId`. The text is empty if the conversion is out of range. */
export function createQuantityField(
  quantity: Quantity,
  unitId: string,
  separator: DecimalSeparator,
): FieldState {
  const conversion = convertUnit(quantity.value, quantity.unitId, unitId);
  const text = conversion.status === 'ok' ? formatFullNumber(conversion.value, separator) : '';
  return { text, unitId, isQuantity: true };
}

function createDefaultField(
  variable: FormulaVariable,
  separator: DecimalSeparator,
  unitId = getDefaultUnitId(variable),
): FieldState {
  if (variable.defaultValue === undefined) return { text: '', unitId };
  return createQuantityField(
    { value: variable.defaultValue, unitId: variable.siUnit },
    unitId,
    separator,
  );
}

export function createForm(formula: Formula, decimalSeparator: DecimalSeparator): CalculatorForm {
  const fields = formula.variables.map(variable => [
    variable.symbol,
    createDefaultField(variable, decimalSeparator),
  ]);
  return {
    formula,
    decimalSeparator,
    solveFor: formula.defaultSolveFor,
    fields: Object.fromEntries(fields),
  };
}

export function listInputVariables({ formula, solveFor }: CalculatorForm): FormulaVariable[] {
  return formula.variables.filter(variable => variable.symbol !== solveFor);
}

export function hasUnitPicker({ allowedUnits }: FormulaVariable): boolean {
  return allowedUnits.some(unitId => unitId !== 'one');
}

/** Resets the values, and keeps the unknown and the units. */
export function clearForm(form: CalculatorForm): CalculatorForm {
  const fields = form.formula.variables.map(variable => [
    variable.symbol,
    createDefaultField(variable, form.decimalSeparator, form.fields[variable.symbol].unitId),
  ]);
  return { ...form, fields: Object.fromEntries(fields) };
}

export function isFormEmpty(form: CalculatorForm): boolean {
  const { fields: defaultFields } = clearForm(form);
  return listInputVariables(form).every(({ symbol }) =>
    ['', defaultFields[symbol].text].includes(form.fields[symbol].text),
  );
}

/** Fills the fields as if typed. It skips a symbol or unit that has left the catalogue. */
function fillFields(
  form: CalculatorForm,
  quantities: Record<string, Quantity | undefined>,
): CalculatorForm {
  const fields = { ...form.fields };
  for (const variable of form.formula.variables) {
    const { symbol } = variable;
    const quantity = quantities[symbol];
    if (quantity && isUnitOfVariable(quantity.unitId, variable)) {
      fields[symbol] = {
        text: formatFullNumber(quantity.value, form.decimalSeparator),
        unitId: quantity.unitId,
      };
    } else if (quantity) {
      fields[symbol] = { text: '', unitId: fields[symbol].unitId };
    }
  }
  return { ...form, fields };
}

export function fillExample(form: CalculatorForm): CalculatorForm {
  const { example, defaultSolveFor } = form.formula;
  return fillFields(form, { ...example.inputs, [defaultSolveFor]: example.answer });
}

export function restoreCalculation(
  form: CalculatorForm,
  calculation: FormulaRequest & { result: number },
): CalculatorForm {
  const { solveFor, inputs, result, resultUnitId } = calculation;
  const restoredForm = fillFields(form, {
    ...inputs,
    [solveFor]: { value: result, unitId: resultUnitId },
  });
  return Object.hasOwn(form.fields, solveFor) ? { ...restoredForm, solveFor } : restoredForm;
}
