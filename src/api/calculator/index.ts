export { formatInlineName } from './formatInlineName';
export { printFormulaSpeech, printFormulaText } from './printFormula';
export { buildSolutionSteps } from './solutionSteps';
export { solveFormula } from './solveFormula';
export type {
  BoundViolation,
  FormulaRequest,
  FormulaResult,
  InputError,
  MathLine,
  RejectedRoot,
  SolutionStep,
  SolvedFormula,
} from './types';
export { getDefaultUnitId, isUnitOfVariable } from './variables';
