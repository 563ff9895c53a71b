export { explainSolution } from './rearrange/explain';
export type { Explanation } from './rearrange/explain';
export type { DisplayHints } from './rearrange/types';
export { solveForVariable, solveParsedEquation } from './solve';
export { canSolveSymbolically } from './symbolic/plan';
export type { Contradiction } from './symbolic/types';
export { createProduct, hasOperator, isSum, listOperands } from './tree';
export type { EquationRequest, SolveResult, VariableRequest } from './types';
