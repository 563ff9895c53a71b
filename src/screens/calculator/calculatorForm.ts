import { getDefaultUnitId, type FormulaRequest } from '../../api/calculator';
import {
  findUnit,
  getUnit,
  getVariable,
  type Formula,
  type FormulaVariable,
  type Quantity,
} from '../../api/catalog';
import type { DecimalSeparator } from '../../api/expression';
import { formatFullNumber, parseNumber } from '../../api/numbers';
import { convertUnit } from '../../api/units';

/** A root this close to the number in its field is that number, solved back with rounding error. */
const ROUND_TRIP_TOLERANCE = 1e-11;

export interface FieldState {
  text: string;
  unitId: string;
  /** The app supplied `text` as a quantity, so changing the unit converts it. */
  isQuantity?: boolean;
}

export interface CalculatorForm {
  formula: Formula;
  decimalSeparator: DecimalSeparator;
  solveFor: string;
  /** By symbol. The unknown keeps its field, whose unit is the result unit. */
  fields: Record<string, FieldState>;
}

function setField(form: CalculatorForm, symbol: string, field: FieldState): CalculatorForm {
  return { ...form, fields: { ...form.fields, [symbol]: field } };
}

/** Writes `quantity` in the unit `unitId`. The text is empty if the conversion is out of range. */
function createQuantityField(
  quantity: Quantity,
  unitId: string,
  separator: DecimalSeparator,
): FieldState {
  const conversion = convertUnit(quantity.value, quantity.unitId, unitId);
  const text = conversion.status === 'ok' ? formatFullNumber(conversion.value, separator) : '';
  return { text, unitId, isQuantity: true };
}

function createDefaultField(variable: FormulaVariable, separator: DecimalSeparator): FieldState {
  const unitId = getDefaultUnitId(variable);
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

export function isFormEmpty(form: CalculatorForm): boolean {
  return listInputVariables(form).every(variable =>
    ['', createDefaultField(variable, form.decimalSeparator).text].includes(
      form.fields[variable.symbol].text,
    ),
  );
}

export function clearForm(form: CalculatorForm): CalculatorForm {
  return { ...createForm(form.formula, form.decimalSeparator), solveFor: form.solveFor };
}

export function changeText(form: CalculatorForm, symbol: string, text: string): CalculatorForm {
  return setField(form, symbol, { text, unitId: form.fields[symbol].unitId });
}

/** A typed number keeps its digits (72, then km/h); a supplied quantity, such as g, is converted. */
export function changeUnit(form: CalculatorForm, symbol: string, unitId: string): CalculatorForm {
  const field = form.fields[symbol];
  const parsed = parseNumber(field.text, form.decimalSeparator);
  if (parsed.status !== 'ok' || !(field.isQuantity || symbol === form.solveFor)) {
    return setField(form, symbol, { ...field, unitId });
  }
  const quantity = { value: parsed.value, unitId: field.unitId };
  return setField(form, symbol, createQuantityField(quantity, unitId, form.decimalSeparator));
}

/** Inserts at full precision, in the quantity's own unit where the variable allows it. */
export function insertQuantity(
  form: CalculatorForm,
  symbol: string,
  quantity: Quantity,
): CalculatorForm {
  const { allowedUnits } = getVariable(form.formula, symbol);
  const unitId = allowedUnits.includes(quantity.unitId)
    ? quantity.unitId
    : form.fields[symbol].unitId;
  return setField(form, symbol, createQuantityField(quantity, unitId, form.decimalSeparator));
}

/** Switches the unknown, and carries one of the previous unknown's `roots` into its field. */
export function changeUnknown(
  form: CalculatorForm,
  solveFor: string,
  roots: readonly number[],
): CalculatorForm {
  const { text, unitId } = form.fields[form.solveFor];
  const parsed = parseNumber(text, form.decimalSeparator);
  const isFieldValueRoot =
    parsed.status === 'ok' &&
    roots.some(root => Math.abs(root - parsed.value) <= ROUND_TRIP_TOLERANCE * Math.abs(root));
  if (roots.length === 0 || isFieldValueRoot) return { ...form, solveFor };
  const value = roots.find(root => root > 0) ?? roots[roots.length - 1];
  return { ...insertQuantity(form, form.solveFor, { value, unitId }), solveFor };
}

/** Fills the fields as if typed. It skips a symbol or unit that has left the catalogue. */
function fillFields(
  form: CalculatorForm,
  quantities: Record<string, Quantity | undefined>,
): CalculatorForm {
  const fields = { ...form.fields };
  for (const { symbol, siUnit } of form.formula.variables) {
    const quantity = quantities[symbol];
    if (quantity && findUnit(quantity.unitId)?.category === getUnit(siUnit).category) {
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

/** Keeps each input whose symbol and kind of quantity the new formula shares. */
export function changeFormula(form: CalculatorForm, formula: Formula): CalculatorForm {
  const nextForm = createForm(formula, form.decimalSeparator);
  const sharedVariables = listInputVariables(form).filter(({ symbol }) => {
    const { text, unitId } = form.fields[symbol];
    return (
      text !== '' &&
      formula.variables.some(
        variable => variable.symbol === symbol && variable.allowedUnits.includes(unitId),
      )
    );
  });
  const sharedFields = Object.fromEntries(
    sharedVariables.map(({ symbol }) => [symbol, form.fields[symbol]]),
  );
  return { ...nextForm, fields: { ...nextForm.fields, ...sharedFields } };
}
