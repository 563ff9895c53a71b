import type { Quantity } from '../../api/catalog';

const MAX_RESULT_COUNT = 10;

export interface RecentResult {
  /** The unknown and its formula: "Mass · Density". */
  title: string;
  inputs: Record<string, Quantity>;
  roots: readonly number[];
  unitId: string;
}

/** The calculator's last results, newest first. */
export interface RecentResults {
  listResults: () => readonly RecentResult[];
  /** Replaces the live result, which changes with each keystroke and is not listed yet. */
  setPendingResult: (result: RecentResult | undefined) => void;
  commitPendingResult: () => void;
  clearResults: () => void;
}

/** Ignores the result unit, so that one result is not listed once per unit. */
function getResultKey({ title, inputs }: RecentResult): string {
  return JSON.stringify([title, inputs]);
}

export function createRecentResults(): RecentResults {
  let results: RecentResult[] = [];
  let pendingResult: RecentResult | undefined;
  return {
    listResults: () => results,
    setPendingResult: result => {
      pendingResult = result;
    },
    commitPendingResult: () => {
      if (!pendingResult) return;
      const pendingKey = getResultKey(pendingResult);
      const otherResults = results.filter(result => getResultKey(result) !== pendingKey);
      results = [pendingResult, ...otherResults].slice(0, MAX_RESULT_COUNT);
      pendingResult = undefined;
    },
    clearResults: () => {
      results = [];
    },
  };
}
