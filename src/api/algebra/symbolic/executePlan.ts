import { createExact, type Estimate, UNDERFLOW } from '../estimate/arithmetic';
import {
  compileEstimator,
  createScope,
  estimateExpression,
  extendScope,
  type Scope,
} from '../estimate/estimateExpression';
import { listPeriodIndices } from '../periodicity';
import { isWithinBounds } from '../selectRoots';
import type { Problem } from '../types';
import { explainInversionFailure, fillTemplate } from './failures';
import { INVERTERS } from './inverses';
import type { Plan } from './plan';
import { getTemplate } from './templates';
import { type Branch, type Candidate, type Failure, type Step, TARGET_SYMBOL } from './types';

/** Nested trigonometric functions and absolute values multiply the number of branches. */
export const MAX_BRANCH_COUNT = 2000;

const OUT_OF_RANGE: Failure = { status: 'undefined', cause: 'out-of-range', contradictions: [] };

interface PlanOutcome {
  /** Not yet filtered by the bounds. */
  candidates: Candidate[];
  /** One for each branch that ended without a root. */
  failures: Failure[];
}

interface Execution {
  plan: Plan;
  problem: Problem;
  scope: Scope;
  failures: Failure[];
  branchCount: number;
}

interface EvaluatedBranch {
  branch: Branch;
  /** The value of the step's `inner` expression on `branch`. */
  inner: Estimate;
}

function createTemplateScope(step: Step, target: Estimate, scope: Scope): Scope {
  const operandScope = extendScope(scope, TARGET_SYMBOL, target);
  const estimates: Record<string, Estimate> = { t: target };
  return name => (estimates[name] ??= estimateExpression(step.operands[name], operandScope));
}

/** Evaluates `branch`, once for each of `periodIndices` if it is periodic. */
function evaluateBranch(
  branch: Branch,
  templateScope: Scope,
  periodIndices: number[] | undefined,
): EvaluatedBranch[] {
  const { template, stableTemplate = template, sign = 1 } = branch;
  const expression = getTemplate(stableTemplate);
  const scope = extendScope(templateScope, 's', createExact(sign));
  if (!periodIndices) return [{ branch, inner: estimateExpression(expression, scope) }];
  const estimateAt = compileEstimator(expression, 'k', scope);
  return periodIndices.map(periodIndex => ({
    branch: { ...branch, periodIndex },
    inner: estimateAt(createExact(periodIndex)),
  }));
}

function findPeriodIndices(branches: Branch[], step: Step, problem: Problem): number[] | undefined {
  if (branches[0].periodIndex === undefined) return undefined;
  const period = step.kind === 'tan' ? Math.PI : 2 * Math.PI;
  return listPeriodIndices(step.inner, period, branches.length, problem);
}

/**
 * Inverts the steps that follow `path`, the first of which has the value `target`.
 * `followsOverflow` is true if the target of an earlier step was infinite.
 */
function followBranches(
  execution: Execution,
  target: Estimate,
  path: Branch[],
  followsOverflow = false,
): Candidate[] {
  const { plan, problem, scope, failures } = execution;
  execution.branchCount += 1;
  if (execution.branchCount > MAX_BRANCH_COUNT) return [];
  const hasOverflowed = followsOverflow || !Number.isFinite(target.value);
  const hasUnderflowed = target === UNDERFLOW && path.length > 0;
  if (path.length === plan.steps.length) {
    if (!hasOverflowed && !hasUnderflowed) return [{ root: target, branches: path }];
    failures.push(
      isWithinBounds(target.value, problem)
        ? OUT_OF_RANGE
        : { status: 'undefined', contradictions: [] },
    );
    return [];
  }

  // A contradiction cannot print a target that is out of range.
  const addFailure = (failure: Failure): void => {
    if (hasUnderflowed) failures.push(OUT_OF_RANGE);
    else failures.push(hasOverflowed ? { ...failure, contradictions: [] } : failure);
  };

  const step = plan.steps[path.length];
  const templateScope = createTemplateScope(step, target, scope);
  const inversion = INVERTERS[step.kind]({ step, target, templateScope, scope });
  if (!Array.isArray(inversion)) {
    const contradictions = explainInversionFailure(step, target, templateScope, inversion.limit);
    addFailure({ status: inversion.status, contradictions });
    return [];
  }

  const periodIndices = findPeriodIndices(inversion, step, problem);
  const branches = inversion.flatMap(branch =>
    evaluateBranch(branch, templateScope, periodIndices),
  );
  const candidates = branches.flatMap(({ branch, inner }) => {
    if (!Number.isNaN(inner.value)) {
      return followBranches(execution, inner, path.concat(branch), hasOverflowed);
    }
    const names = ['t', ...Object.keys(step.operands)];
    const right = fillTemplate(branch.template, names, templateScope);
    addFailure({ status: 'undefined', contradictions: [{ left: step.inner, right }] });
    return [];
  });
  return candidates.filter(
    ({ root }) => !step.isExtraneous?.(extendScope(scope, problem.unknown, root), target),
  );
}

/** Follows every branch of `plan`. Returns undefined if there are too many to enumerate. */
export function executePlan(plan: Plan, problem: Problem): PlanOutcome | undefined {
  const scope = createScope(problem.values);
  const execution: Execution = { plan, problem, scope, failures: [], branchCount: 0 };
  const candidates = followBranches(execution, estimateExpression(plan.target, scope), []);
  const { failures, branchCount } = execution;
  return branchCount > MAX_BRANCH_COUNT ? undefined : { candidates, failures };
}
