/** Limits the duration of a search. The unit of work is one node evaluated in doubles. */
export interface WorkBudget {
  remainingWork: number;
}

const MAX_WORK = 2_000_000;

export function createBudget(): WorkBudget {
  return { remainingWork: MAX_WORK };
}
