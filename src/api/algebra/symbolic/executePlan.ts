import { createExact, type Estimate } from '../estimate/arithmetic';
import {
  createScope,
  estimateExpression,
  extendScope,
  type Scope,
} from '../estimate/estimateExpression';
import { listPeriodIndices } from '../periodicity';
import type { Problem } from '../types';
import { explainInversionFailure, fillTemplate } from './failures';
import { INVERTERS } from './inverses';
import type { Plan } from './plan';
import { getTemplate } from './templates';
import { type Branch, type Candidate, type Failure, type Step, TARGET_SYMBOL } from './types';

/** Nested trigonometric functions and absolute values multiply the number of branches. */
const MAX_BRANCH_COUNT = 2000;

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

function createTemplateScope(step: Step, target: Estimate, scope: Scope): Scope {
  const operandScope = extendScope(scope, TARGET_SYMBOL, target);
  const estimates: Record<string, Estimate> = { t: target };
  return name => (estimates[name] ??= estimateExpression(step.operands[name], operandScope));
}

function estimateBranch(branch: Branch, templateScope: Scope): Estimate {
  const { template, stableTemplate = template, sign = 1, periodIndex = 0 } = branch;
  const signScope = extendScope(templateScope, 's', createExact(sign));
  const branchScope = extendScope(signScope, 'k', createExact(periodIndex));
  return estimateExpression(getTemplate(stableTemplate), branchScope);
}

function repeatPeriodicBranches(branches: Branch[], step: Step, problem: Problem): Branch[] {
  if (branches[0].periodIndex === undefined) return branches;
  const period = step.kind === 'tan' ? Math.PI : 2 * Math.PI;
  const periodIndices = listPeriodIndices(step.inner, period, branches.length, problem);
  return branches.flatMap(branch => periodIndices.map(periodIndex => ({ ...branch, periodIndex })));
}

/** Inverts the steps that follow `path`, the first of which has the value `target`. */
function followBranches(execution: Execution, target: Estimate, path: Branch[]): Candidate[] {
  const { plan, problem, scope, failures } = execution;
  execution.branchCount += 1;
  if (execution.branchCount > MAX_BRANCH_COUNT) return [];
  if (!Number.isFinite(target.value)) {
    failures.push({ status: 'undefined', contradictions: [] });
    return [];
  }
  if (path.length === plan.steps.length) return [{ root: target, branches: path }];

  const step = plan.steps[path.length];
  const templateScope = createTemplateScope(step, target, scope);
  const inversion = INVERTERS[step.kind]({ step, target, templateScope, scope });
  if (!Array.isArray(inversion)) {
    const contradictions = explainInversionFailure(step, target, templateScope, inversion.limit);
    failures.push({ status: inversion.status, contradictions });
    return [];
  }

  const candidates = repeatPeriodicBranches(inversion, step, problem).flatMap(branch => {
    const inner = estimateBranch(branch, templateScope);
    if (!Number.isNaN(inner.value)) return followBranches(execution, inner, [...path, branch]);
    const names = ['t', ...Object.keys(step.operands)];
    const right = fillTemplate(branch.template, names, templateScope);
    failures.push({ status: 'undefined', contradictions: [{ left: step.inner, right }] });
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
