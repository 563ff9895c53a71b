export { MAX_DEGREE } from './polynomial/rationalFunction';
export { DEFAULT_SEARCH_RANGE, solveEquation } from './solveEquation';
export { MAX_SYSTEM_SIZE, solveSystem } from './solveSystem';
export type { EquationError, EquationResult, Root, SystemResult } from './types';
