import { requireRecord } from './requireRecord';
import { subtopicFiles } from './subtopicFiles';
import type { Topic } from './topics';
import { getUnit, listUnitsInCategory, type Quantity } from './units';

export interface FormulaVariable {
  symbol: string;
  meaning: string;
  /** The id of a base unit. `min`, `max` and `defaultValue` are in this unit. */
  siUnit: string;
  allowedUnits: readonly string[];
  /** Inclusive, as is `max`. */
  min: number | null;
  max?: number;
  isInteger?: boolean;
  defaultValue?: number;
  defaultUnitId?: string;
}

export interface Formula {
  id: string;
  topic: Topic;
  subtopic: string;
  name: string;
  /** `lhs = rhs` in its textbook form. A symbol that is not a variable is the id of a constant. */
  expression: string;
  /** An equivalent of `expression` for computing, where the textbook form cancels in doubles. */
  numericExpression?: string;
  displayLatex: string;
  explanation: string;
  keywords: readonly string[];
  variables: readonly FormulaVariable[];
  relatedConstantIds: readonly string[];
  defaultSolveFor: string;
  /** `answer` is a root for `defaultSolveFor`, computed independently of the app's solver. */
  example: { inputs: Record<string, Quantity>; answer: Quantity };
}

type VariableRecord = Omit<FormulaVariable, 'allowedUnits'> & { allowedUnits?: string[] };

interface SubtopicFile {
  topic: Topic;
  subtopic: string;
  formulas: (Omit<Formula, 'topic' | 'subtopic' | 'variables'> & { variables: VariableRecord[] })[];
}

const categoryUnitIdsBySiUnit = new Map<string, string[]>();

function listCategoryUnitIds(siUnit: string): string[] {
  const unitIds =
    categoryUnitIdsBySiUnit.get(siUnit) ??
    listUnitsInCategory(getUnit(siUnit).category).map(unit => unit.id);
  categoryUnitIdsBySiUnit.set(siUnit, unitIds);
  return unitIds;
}

function readVariable(record: VariableRecord): FormulaVariable {
  return { ...record, allowedUnits: record.allowedUnits ?? listCategoryUnitIds(record.siUnit) };
}

const formulas: readonly Formula[] = (subtopicFiles as SubtopicFile[]).flatMap(file =>
  file.formulas.map(record => ({
    ...record,
    topic: file.topic,
    subtopic: file.subtopic,
    variables: record.variables.map(readVariable),
  })),
);
const formulasById = new Map(formulas.map(formula => [formula.id, formula]));

export function listFormulas(): readonly Formula[] {
  return formulas;
}

/** Looks up an id from stored data, which may have left the catalogue. */
export function findFormula(formulaId: string): Formula | undefined {
  return formulasById.get(formulaId);
}

export function getFormula(formulaId: string): Formula {
  return requireRecord(findFormula(formulaId), 'formulaId', formulaId);
}

export function getVariable(formula: Formula, symbol: string): FormulaVariable {
  const variable = formula.variables.find(candidate => candidate.symbol === symbol);
  if (!variable) throw new Error(`symbol "${symbol}" is not a variable of formula "${formula.id}"`);
  return variable;
}
