import { getVariable, type Quantity } from '../../api/catalog';
import { parseNumber } from '../../api/numbers';
import type { FieldState } from '../../components/providers/CalculatorMemoryProvider';
import { createQuantityField, type CalculatorForm } from './calculatorForm';

/** A root this close to the number in its field is that number, solved back with rounding error. */
const ROUND_TRIP_TOLERANCE = 1e-11;

function setField(form: CalculatorForm, symbol: string, field: FieldState): CalculatorForm {
  return { ...form, fields: { ...form.fields, [symbol]: field } };
}

export function changeText(form: CalculatorForm, symbol: string, text: string): CalculatorForm {
  return setField(form, symbol, { text, unitId: form.fields[symbol].unitId });
}

/** A typed number keeps its digits (72, then km/h); a supplied quantity, such as g, is converted. */
function changeFieldUnit(form: CalculatorForm, symbol: string, unitId: string): CalculatorForm {
  const field = form.fields[symbol];
  const parsed = parseNumber(field.text, form.decimalSeparator);
  if (parsed.status !== 'ok' || !(field.isQuantity || symbol === form.solveFor)) {
    return setField(form, symbol, { ...field, unitId });
  }
  const quantity = { value: parsed.value, unitId: field.unitId };
  return setField(form, symbol, createQuantityField(quantity, unitId, form.decimalSeparator));
}

function removeSubscript(symbol: string): string {
  return symbol.replace(/^((Delta_)?[^_]+).*/, '$1');
}

/** Also changes the empty fields that differ only by subscript, so that T₂ follows T₁. */
export function changeUnit(form: CalculatorForm, symbol: string, unitId: string): CalculatorForm {
  const fields = { ...changeFieldUnit(form, symbol, unitId).fields };
  for (const variable of form.formula.variables) {
    const field = form.fields[variable.symbol];
    const isSibling =
      removeSubscript(variable.symbol) === removeSubscript(symbol) &&
      field.unitId === form.fields[symbol].unitId &&
      variable.allowedUnits.includes(unitId);
    if (isSibling && field.text === '') fields[variable.symbol] = { text: '', unitId };
  }
  return { ...form, fields };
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

/** Copies each input, and a single root, whose symbol and kind of quantity `nextForm` shares. */
export function carryValues(
  form: CalculatorForm,
  nextForm: CalculatorForm,
  roots: readonly number[],
): CalculatorForm {
  const { solveFor } = form;
  const { fields: sourceFields } =
    roots.length === 1
      ? insertQuantity(form, solveFor, { value: roots[0], unitId: form.fields[solveFor].unitId })
      : changeText(form, solveFor, '');
  const sharedFields = Object.entries(sourceFields).filter(
    ([symbol, { text, unitId }]) =>
      text !== '' &&
      nextForm.formula.variables.some(
        variable => variable.symbol === symbol && variable.allowedUnits.includes(unitId),
      ),
  );
  return { ...nextForm, fields: { ...nextForm.fields, ...Object.fromEntries(sharedFields) } };
}
