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
  /** Set for the formulas that every first course teaches. Search prefers them to their variants. */
  isCommon?: boolean;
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

const files = subtopicFiles as SubtopicFile[];
const formulasByFile = new Map<SubtopicFile, Formula[]>();
const filesByFormulaId = new Map<string, SubtopicFile>();
files.forEach(file => file.formulas.forEach(({ id }) => filesByFormulaId.set(id, file)));
let allFormulas: readonly Formula[] | undefined;

/** Completes a file's records on first use. Completing every file takes longer than a frame. */
function listFileFormulas(file: SubtopicFile): Formula[] {
  const formulas =
    formulasByFile.get(file) ??
    file.formulas.map(record => ({
      ...record,
      topic: file.topic,
      subtopic: file.subtopic,
      variables: record.variables.map(readVariable),
    }));
  formulasByFile.set(file, formulas);
  return formulas;
}

/** As `listFormulas`, for a caller that spreads its work over several frames. */
export function* generateFormulas(): Generator<Formula, void> {
  for (const file of files) yield* listFileFormulas(file);
}

export function listFormulas(): readonly Formula[] {
  allFormulas ??= Array.from(generateFormulas());
  return allFormulas;
}

/** Looks up an id from stored data, which may have left the catalogue. */
export function findFormula(formulaId: string): Formula | undefined {
  const file = filesByFormulaId.get(formulaId);
  return file && listFileFormulas(file).find(formula => formula.id === formulaId);
}

export function getFormula(formulaId: string): Formula {
  return requireRecord(findFormula(formulaId), 'formulaId', formulaId);
}

export function getVariable(formula: Formula, symbol: string): FormulaVariable {
  const variable = formula.variables.find(candidate => candidate.symbol === symbol);
  if (!variable) throw new Error(`symbol "${symbol}" is not a variable of formula "${formula.id}"`);
  return variable;
}
