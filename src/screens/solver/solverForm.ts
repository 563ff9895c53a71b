import type { DecimalSeparator } from '../../api/expression';
import { formatFullNumber } from '../../api/numbers';
import { DEFAULT_SEARCH_RANGE } from '../../api/solver';
import type { SolverEntry } from '../../api/storage';

export type SolverMode = SolverEntry['mode'];
export type SolverInput = Pick<SolverEntry, 'mode' | 'input' | 'decimalSeparator' | 'searchRange'>;

export const MIN_SYSTEM_SIZE = 2;

export interface EquationRow {
  fieldId: string;
  text: string;
}

/** The equations of one mode. Each mode keeps its own while the other is shown. */
interface Draft {
  rows: readonly EquationRow[];
  /** Set for a reloaded entry until it is edited, because the device's separator may differ now. */
  decimalSeparator?: SolverEntry['decimalSeparator'];
}

export interface SolverForm {
  mode: SolverMode;
  drafts: Record<SolverMode, Draft>;
  rangeTexts: { min: string; max: string };
}

function appendRow(rows: readonly EquationRow[], mode: SolverMode, text = ''): EquationRow[] {
  let suffix = rows.length;
  while (rows.some(row => row.fieldId === `${mode}-${suffix}`)) suffix += 1;
  return [...rows, { fieldId: `${mode}-${suffix}`, text }];
}

function createRows(mode: SolverMode, texts: readonly string[]): EquationRow[] {
  return texts.reduce<EquationRow[]>((rows, text) => appendRow(rows, mode, text), []);
}

export const EMPTY_FORM: SolverForm = {
  mode: 'algebraic',
  drafts: {
    algebraic: { rows: createRows('algebraic', ['']) },
    system: { rows: createRows('system', new Array<string>(MIN_SYSTEM_SIZE).fill('')) },
  },
  rangeTexts: { min: String(DEFAULT_SEARCH_RANGE.min), max: String(DEFAULT_SEARCH_RANGE.max) },
};

export function getRows(form: SolverForm): readonly EquationRow[] {
  return form.drafts[form.mode].rows;
}

export function listEnteredTexts(form: SolverForm): string[] {
  return getRows(form)
    .map(row => row.text.trim())
    .filter(text => text !== '');
}

function replaceDraft(form: SolverForm, draft: Draft): SolverForm {
  return { ...form, drafts: { ...form.drafts, [form.mode]: draft } };
}

/** A pasted line break becomes a space, because line breaks separate the rows of a stored entry. */
export function changeRowText(form: SolverForm, fieldId: string, typedText: string): SolverForm {
  const text = typedText.replace(/[\r\n]/g, ' ');
  return replaceDraft(form, {
    rows: getRows(form).map(row => (row.fieldId === fieldId ? { fieldId, text } : row)),
  });
}

export function addRow(form: SolverForm): SolverForm {
  return replaceDraft(form, { rows: appendRow(getRows(form), form.mode) });
}

export function removeRow(form: SolverForm, fieldId: string): SolverForm {
  return replaceDraft(form, { rows: getRows(form).filter(row => row.fieldId !== fieldId) });
}

export function clearRows(form: SolverForm): SolverForm {
  return replaceDraft(form, EMPTY_FORM.drafts[form.mode]);
}

export function loadInput(
  form: SolverForm,
  { mode, input, decimalSeparator, searchRange = DEFAULT_SEARCH_RANGE }: SolverInput,
  deviceSeparator: DecimalSeparator,
): SolverForm {
  const rangeTexts = {
    min: formatFullNumber(searchRange.min, deviceSeparator),
    max: formatFullNumber(searchRange.max, deviceSeparator),
  };
  return replaceDraft(
    { ...form, mode, rangeTexts },
    { rows: createRows(mode, input.split('\n')), decimalSeparator },
  );
}
