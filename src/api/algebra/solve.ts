import { type Expression, getEquation } from '../expression';
import { createInput } from './estimate/arithmetic';
import { createScope } from './estimate/estimateExpression';
import { type SearchOutcome, searchRoots } from './numeric/searchRoots';
import {
  findPeriod,
  hasRootsAccumulatingAtZero,
  listPhases,
  reduceToLeastPeriod,
  restrictToPeriod,
} from './periodicity';
import { hasInaccuratePhase } from './phaseAccuracy';
import {
  isWithinBounds,
  MAX_ROOT_COUNT,
  roundRoot,
  sortDistinct,
  takeByMagnitude,
} from './selectRoots';
import { executePlan } from './symbolic/executePlan';
import { findKnownFailure } from './symbolic/failures';
import { getPlan } from './symbolic/plan';
import type { Branch, Candidate, Contradiction, Failure } from './symbolic/types';
import {
  containsSymbol,
  createNumber,
  createResidual,
  createSymbol,
  listOperands,
  mapOperands,
} from './tree';
import type {
  EquationRequest,
  FailureStatus,
  Problem,
  SolveMethod,
  SolveResult,
  VariableRequest,
} from './types';

/** A result, with what the working needs to explain it. */
interface Solution {
  result: SolveResult;
  /** For a symbolic method, each listed or rejected root with the branches that lead to it. */
  derivations: Derivation[];
  contradictions: Contradiction[];
}

/** How much of the set of roots a method has listed. */
type Coverage = Pick<SearchOutcome, 'hasUnlistedRoots' | 'isComplete'>;

export interface Derivation {
  root: number;
  branches: readonly Branch[];
}

function createFailedResult({ status, cause }: Failure): SolveResult {
  if (status === 'no-solution') return { status, rejectedRoots: [] };
  return status === 'undefined' ? { status, cause } : { status };
}

function createFailedSolution(failure: Failure): Solution {
  const { contradictions } = failure;
  return { result: createFailedResult(failure), derivations: [], contradictions };
}

function createResult(
  values: number[],
  problem: Problem,
  method: SolveMethod,
  { hasUnlistedRoots, isComplete }: Coverage,
): SolveResult {
  const distinctValues = sortDistinct(values);
  const roots = distinctValues.filter(value => isWithinBounds(value, problem));
  const outsideValues = distinctValues.filter(value => !isWithinBounds(value, problem));
  const rejectedRoots = takeByMagnitude(outsideValues, MAX_ROOT_COUNT, 'nearest');
  if (roots.length === 0) return { status: 'no-solution', rejectedRoots };

  const isTruncated = hasUnlistedRoots || roots.length > MAX_ROOT_COUNT;
  const listedEnd = isTruncated && hasRootsAccumulatingAtZero(problem) ? 'farthest' : 'nearest';
  const listedRoots = isTruncated ? takeByMagnitude(roots, MAX_ROOT_COUNT, listedEnd) : roots;
  return {
    status: 'solved',
    roots: listedRoots,
    method,
    rejectedRoots,
    period: null,
    isTruncated,
    isSearchIncomplete: !isComplete,
  };
}

/**
 * A periodic branch has infinitely many roots outside the bounds. Only its principal one is kept as
 * rejected, and only if the branch has no root within the bounds.
 */
function listDerivations(candidates: Candidate[], problem: Problem): Derivation[] {
  const derivations = candidates.map(({ root, branches }) => ({
    root: roundRoot(root, problem),
    branches,
  }));
  const accepted = derivations.filter(({ root }) => isWithinBounds(root, problem));
  const isPrincipalOfRejectedBranch = ({ branches }: Derivation): boolean =>
    branches.every(branch => !branch.periodIndex) &&
    accepted.every(other =>
      other.branches.some(
        ({ template, sign }, index) =>
          template !== branches[index].template || sign !== branches[index].sign,
      ),
    );
  return derivations.filter(
    derivation =>
      isWithinBounds(derivation.root, problem) || isPrincipalOfRejectedBranch(derivation),
  );
}

function solveSymbolically(problem: Problem): Solution | undefined {
  const plan = getPlan(problem.equation, problem.unknown);
  const outcome = plan && executePlan(plan, problem);
  if (!outcome) return undefined;

  const { candidates, failures } = outcome;
  const findFailure = (status: FailureStatus): Failure | undefined =>
    failures.find(failure => failure.status === status);
  const rangeFailure = failures.find(({ cause }) => cause === 'out-of-range');
  const rootlessFailure =
    candidates.length > 0 ? undefined : (rangeFailure ?? findFailure('undefined') ?? failures[0]);
  const failure = findFailure('indeterminate') ?? rootlessFailure;
  if (failure) return createFailedSolution(failure);

  const derivations = listDerivations(candidates, problem);
  const roots = derivations.map(({ root }) => root);
  const coverage = { hasUnlistedRoots: rangeFailure !== undefined, isComplete: true };
  return {
    result: createResult(roots, problem, 'symbolic', coverage),
    derivations,
    contradictions: [],
  };
}

/** Widens the bounds so that rejected roots are found too, unless there are infinitely many. */
function widenBounds(problem: Problem): Problem {
  if (listPhases(problem).length === 0) return { ...problem, min: -Infinity, max: Infinity };
  const margin = Math.max(((findPeriod(problem) ?? 0) - (problem.max - problem.min)) / 2, 0);
  return { ...problem, min: problem.min - margin, max: problem.max + margin };
}

/** `expression` with its smallest part that holds every `unknown` replaced by `unknown` itself. */
function collapseUnknownPart(expression: Expression, unknown: string): Expression {
  const operands = listOperands(expression).filter(operand => containsSymbol(operand, unknown));
  if (operands.length > 1) return createSymbol(unknown);
  return mapOperands(expression, operand => collapseUnknownPart(operand, unknown));
}

/** True if the outer operations alone rule out a root, as in sin(x·cos x) = 4. */
function hasUnreachableTarget({ equation, unknown, values }: Problem): boolean {
  const left = collapseUnknownPart(createResidual(equation), unknown);
  const outerEquation = { left, right: createNumber(0) };
  const outerProblem = { equation: outerEquation, unknown, values, min: -Infinity, max: Infinity };
  return solveSymbolically(outerProblem)?.result.status === 'no-solution';
}

function solveNumerically(problem: Problem): Solution {
  const outcome = searchRoots(widenBounds(problem), [problem.min, problem.max]);
  if (outcome === 'indeterminate') {
    return createFailedSolution({ status: outcome, contradictions: [] });
  }
  const roots = outcome.roots.map(root => roundRoot(createInput(root), problem));
  const result = createResult(roots, problem, 'numeric', outcome);
  if (result.status === 'no-solution' && !outcome.isComplete && !hasUnreachableTarget(problem)) {
    return createFailedSolution({
      status: 'undefined',
      cause: 'search-truncated',
      contradictions: [],
    });
  }
  return { result, derivations: [], contradictions: [] };
}

/** A root outside the listed period is a repetition of one inside it, so none is rejected. */
function listOnePeriod(result: SolveResult, period: number): SolveResult {
  if (result.status !== 'solved') return result;
  return { ...result, ...reduceToLeastPeriod(result.roots, period), rejectedRoots: [] };
}

export function findSolution({
  equation,
  unknown,
  values = {},
  min,
  max,
}: EquationRequest): Solution {
  const residual = createResidual(equation);
  if (hasInaccuratePhase(residual, { ...values, [unknown]: 0 })) {
    return createFailedSolution({
      status: 'undefined',
      cause: 'angle-too-large',
      contradictions: [],
    });
  }
  const knownFailure = findKnownFailure(residual, unknown, createScope(values));
  if (knownFailure) return createFailedSolution(knownFailure);

  const problem = { equation, unknown, values, min: min ?? -Infinity, max: max ?? Infinity };
  const period = Number.isFinite(problem.max - problem.min) ? undefined : findPeriod(problem);
  const boundedProblem = period ? restrictToPeriod(problem, period) : problem;
  const solution = solveSymbolically(boundedProblem) ?? solveNumerically(boundedProblem);
  const result = period ? listOnePeriod(solution.result, period) : solution.result;
  const shownRoots = [
    ...('roots' in result ? result.roots : []),
    ...('rejectedRoots' in result ? result.rejectedRoots : []),
  ];
  const derivations = shownRoots.flatMap(root =>
    solution.derivations.filter(derivation => derivation.root === root),
  );
  return { ...solution, result, derivations };
}

/**
 * Finds the real roots of `equation` for `unknown`: by isolation or collection where possible,
 * otherwise numerically. Lists at most `MAX_ROOT_COUNT`. Throws if `values` lacks a symbol.
 */
export function solveParsedEquation(request: EquationRequest): SolveResult {
  return findSolution(request).result;
}

/**
 * `solveParsedEquation` for the text of a catalogue equation.
 *
 * @example
 * solveForVariable({ equation: 'K = m*v^2/2', unknown: 'v', values: { K: 9, m: 2 }, min: 0 });
 * // { status: 'solved', roots: [3], rejectedRoots: [-3], method: 'symbolic', … }
 */
export function solveForVariable(request: VariableRequest): SolveResult {
  return solveParsedEquation({ ...request, equation: getEquation(request.equation) });
}
