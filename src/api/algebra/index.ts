export { hasInaccuratePhase } from './phaseAccuracy';
export { explainSolution } from './rearrange/explain';
export type { Explanation } from './rearrange/explain';
export type { DisplayHints } from './rearrange/types';
export { solveForVariable, solveParsedEquation } from './solve';
export { canSolveSymbolically } from './symbolic/plan';
export type { Contradiction } from './symbolic/types';
export {
  createProduct,
  createResidual,
  hasOperator,
  isSum,
  listNodes,
  listOperands,
  replaceNodes,
} from './tree';
export type { UndefinedCause } from './types';
